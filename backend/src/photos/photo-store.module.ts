import { Global, Module } from '@nestjs/common';
import { provideSettings } from '../settings/read-settings';
import { PhotoFiles } from './photo-files';
import { PhotoReader } from './photo-reader';
import { PhotoSettings } from './photo-settings';
import { PhotoTagsService } from './photo-tags.service';
import { SignedPhotoSender } from './signed-photo-sender';

/** Files, reads and tags: what nearly every feature needs of photos. */
@Global()
@Module({
  providers: [
    provideSettings(PhotoSettings),
    PhotoFiles,
    PhotoReader,
    PhotoTagsService,
    SignedPhotoSender,
  ],
  exports: [
    PhotoSettings,
    PhotoFiles,
    PhotoReader,
    PhotoTagsService,
    SignedPhotoSender,
  ],
})
export class PhotoStoreModule {}
