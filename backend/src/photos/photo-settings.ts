import { IntegerField } from '../common/fields';

export class PhotoSettings {
  @IntegerField(500, 10_000) PHOTO_LONG_EDGE: number = 3500;
  @IntegerField(30, 100) PHOTO_QUALITY: number = 80;
}
