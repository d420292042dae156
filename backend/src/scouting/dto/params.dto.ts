import { ChoiceField, IdField, WebsiteIdField } from '../../common/fields';
import { IdParams, WebsiteIdParams } from '../../common/id-params.dto';
import { PHOTO_SIZES, type PhotoSize } from '../../photos/photo-files';

export class CourseParams extends WebsiteIdParams {
  @WebsiteIdField() courseId!: string;
}

export class SpotParams extends WebsiteIdParams {
  @WebsiteIdField() spotId!: string;
}

export class StreetPhotoParams extends WebsiteIdParams {
  @WebsiteIdField() photoId!: string;
}

export class EditParams extends IdParams {
  @WebsiteIdField() editId!: string;
}

export class StreetFileParams {
  @IdField() fileKey!: string;
  @ChoiceField(PHOTO_SIZES) size!: PhotoSize;
}
