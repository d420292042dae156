import {
  type BibChanges,
  type BibCorrection,
  type GalleryQuery,
  MAX_BIB,
  MAX_BIBS_PER_PHOTO,
  MAX_PHOTOS_PER_DELETION,
  PHOTO_FILTERS,
  type PhotoFilter,
  type PhotoSelection,
} from '@event-photo-sales/contract';
import {
  ChoiceField,
  IdField,
  IntegerField,
  patternField,
  WebsiteIdField,
} from '../../common/fields';

const CursorField = patternField(
  'a nextCursor from an earlier reply',
  /^1?\d{1,9}~[\w.-]{1,100}$/,
);

class PageQuery {
  @CursorField({ optional: true }) cursor?: string;
}

export class GalleryQueryDto extends PageQuery implements GalleryQuery {
  @ChoiceField(PHOTO_FILTERS, { optional: true }) filter?: PhotoFilter;
  @IntegerField(0, MAX_BIB, { optional: true }) search?: number;
}

export class OnlinePhotosQuery extends PageQuery {
  @IntegerField(0, MAX_BIB, { optional: true }) bib?: number;
}

export class PhotoSelectionDto implements PhotoSelection {
  @IdField({ list: MAX_PHOTOS_PER_DELETION }) photoIds!: string[];
}

export class BibCorrectionDto implements BibCorrection {
  @IntegerField(0, MAX_BIB, { list: MAX_BIBS_PER_PHOTO }) bibs!: number[];
}

export class BibChangesDto implements BibChanges {
  @IntegerField(0, MAX_BIB, { list: MAX_BIBS_PER_PHOTO, optional: true })
  add?: number[];
  @IntegerField(0, MAX_BIB, { list: MAX_BIBS_PER_PHOTO, optional: true })
  remove?: number[];
}

export class PutLikeDto {
  @WebsiteIdField() photoId!: string;
}
