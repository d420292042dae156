import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module';
import { VisionModule } from '../vision/vision.module';
import { GalleryPages } from './gallery-pages';
import { GalleryController } from './gallery.controller';
import { LikesService } from './likes.service';
import { PhotoEditingService } from './photo-editing.service';
import { PhotoPurgeService } from './photo-purge.service';
import { WebsiteGalleryController } from './website-gallery.controller';

@Module({
  imports: [EventsModule, VisionModule],
  controllers: [GalleryController, WebsiteGalleryController],
  providers: [
    GalleryPages,
    LikesService,
    PhotoEditingService,
    PhotoPurgeService,
  ],
})
export class GalleryModule {}
