import { WebsiteIdField } from '../../common/fields';
import { IdParams, WebsiteIdParams } from '../../common/id-params.dto';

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
