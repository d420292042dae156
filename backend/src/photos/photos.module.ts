import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { EventsModule } from '../events/events.module';
import { LiveModule } from '../live/live.module';
import { provideSettings } from '../settings/read-settings';
import { WebhooksModule } from '../webhooks/webhooks.module';
import { BibMarkEntity } from './bib-mark.entity';
import { BibRuleRepository } from './bib-rule.repository';
import { IncomingSweepService } from './incoming-sweep.service';
import { PhotoCountEntity } from './photo-count.entity';
import { PhotoFileController } from './photo-file.controller';
import { PhotoFiles } from './photo-files';
import { PhotoIntakeRepository } from './photo-intake.repository';
import { PhotoIntakeService } from './photo-intake.service';
import { PhotoLockRepository } from './photo-lock.repository';
import { PhotoPurgeService } from './photo-purge.service';
import { PhotoSalesService } from './photo-sales.service';
import { PhotoSettings } from './photo-settings';
import { PhotoStateService } from './photo-state.service';
import { PhotoTagsService } from './photo-tags.service';
import { PhotoEntity } from './photo.entity';
import { PhotoRepository } from './photo.repository';
import { PhotosController } from './photos.controller';
import { SignedPhotoSender } from './signed-photo-sender';

const shared = [
  PhotoFiles,
  PhotoIntakeService,
  PhotoLockRepository,
  PhotoRepository,
  PhotoSalesService,
  PhotoStateService,
  PhotoTagsService,
  SignedPhotoSender,
];

@Module({
  imports: [
    MikroOrmModule.forFeature([BibMarkEntity, PhotoCountEntity, PhotoEntity]),
    AccessModule,
    EventsModule,
    LiveModule,
    WebhooksModule,
  ],
  controllers: [PhotosController, PhotoFileController],
  providers: [
    ...shared,
    BibRuleRepository,
    IncomingSweepService,
    PhotoIntakeRepository,
    PhotoPurgeService,
    provideSettings(PhotoSettings),
  ],
  exports: shared,
})
export class PhotosModule {}
