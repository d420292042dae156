import {
  type HashCheck,
  MAX_BIB,
  MAX_HASHES_PER_CHECK,
} from '@event-photo-sales/contract';
import {
  ChoiceField,
  HashField,
  IdField,
  IntegerField,
  patternField,
  TextField,
  WebsiteIdField,
} from '../../common/fields';
import { PHOTO_SIZES, type PhotoSize } from '../photo-places';

const BibListField = patternField(
  `up to 200 bib numbers from 0 to ${MAX_BIB}, separated by commas`,
  /^( *\d{1,9} *(, *\d{1,9} *){0,199})?$/,
);

export class HashCheckDto implements HashCheck {
  @HashField({ list: MAX_HASHES_PER_CHECK }) hashes!: string[];
  @HashField({ list: MAX_HASHES_PER_CHECK, optional: true })
  imageKeys?: string[];
}

export class UploadQuery {
  @HashField() sha256!: string;
  @HashField({ optional: true }) imageKey?: string;
}

export class WebsitePhotoQuery extends UploadQuery {
  @WebsiteIdField() eventId!: string;
  @WebsiteIdField() photographerId!: string;
  @IntegerField(0, 1_000_000_000, { optional: true }) number?: number;
  @BibListField({ optional: true }) bibs?: string;
}

export class PhotoFileParams {
  @IdField() id!: string;
  @ChoiceField(PHOTO_SIZES) size!: PhotoSize;
}

export class SignedLinkQuery {
  @IntegerField(0, 1e11, { optional: true }) expires?: number;
  @TextField(64, { optional: true }) signature?: string;
}
