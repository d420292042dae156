import {
  type FaceTagging,
  MAX_BIB,
  MAX_FACE_MATCHES,
} from '@event-photo-sales/contract';
import { IdField, IntegerField } from '../../common/fields';
import { IdParams } from '../../common/id-params.dto';

export class FaceParams extends IdParams {
  @IdField() faceId!: string;
}

export class BibQuery {
  @IntegerField(0, MAX_BIB) bib!: number;
}

export class FaceTaggingDto extends BibQuery implements FaceTagging {
  @IdField({ list: MAX_FACE_MATCHES }) photoIds!: string[];
}
