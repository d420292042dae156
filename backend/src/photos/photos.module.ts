import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Global, Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { LiveModule } from '../live/live.module';
import { provideSettings } from '../settings/read-settings';
import { VisionModule } from '../vision/vision.module';
import { WebhooksModule } from '../webhooks/webhooks.module';
import { BibMarkEntity } from './bib-mark.entity';
import { IncomingSweepService } from './incoming-sweep.service';
import { PhotoCountEntity } from './photo-count.entity';
import { PhotoFileController } from './photo-file.controller';
import { PhotoFiles } from './photo-files';
import { PhotoIntakeRepository } from './photo-intake.repository';
import { PhotoIntakeService } from './photo-intake.service';
import { PhotoPurgeService } from './photo-purge.service';
import { PhotoSalesService } from './photo-sales.service';
import { PhotoSettings } from './photo-settings';
import { PhotoTagsService } from './photo-tags.service';
import { PhotoEntity } from './photo.entity';
import { PhotoRepository } from './photo.repository';
import { PhotosController } from './photos.controller';
import { SignedPhotoSender } from './signed-photo-sender';

const shared = [
  PhotoFiles,
  PhotoRepository,
  PhotoSalesService,
  PhotoTagsService,
  SignedPhotoSender,
];

@Global()
@Module({
  imports: [
    MikroOrmModule.forFeature([BibMarkEntity, PhotoCountEntity, PhotoEntity]),
    AccessModule,
    LiveModule,
    VisionModule,
    WebhooksModule,
  ],
  controllers: [PhotosController, PhotoFileController],
  providers: [
    ...shared,
    IncomingSweepService,
    PhotoIntakeRepository,
    PhotoIntakeService,
    PhotoPurgeService,
    provideSettings(PhotoSettings),
  ],
  exports: shared,
})
export class PhotosModule {}
