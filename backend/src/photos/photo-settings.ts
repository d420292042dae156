import { DEFAULT_UPLOAD_SETTINGS } from '@event-photo-sales/contract';
import { IntegerField } from '../common/fields';

export class PhotoSettings {
  @IntegerField(500, 10_000) PHOTO_LONG_EDGE: number =
    DEFAULT_UPLOAD_SETTINGS.longEdge;
  @IntegerField(30, 100) PHOTO_QUALITY: number =
    DEFAULT_UPLOAD_SETTINGS.quality;
}
