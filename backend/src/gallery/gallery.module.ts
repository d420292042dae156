import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module';
import { LiveModule } from '../live/live.module';
import { PhotosModule } from '../photos/photos.module';
import { GalleryController } from './gallery.controller';
import { GalleryRepository } from './gallery.repository';
import { LikeEntity } from './like.entity';
import { LikesService } from './likes.service';
import { PhotoEditingService } from './photo-editing.service';
import { WebsiteGalleryController } from './website-gallery.controller';

@Module({
  imports: [
    MikroOrmModule.forFeature([LikeEntity]),
    EventsModule,
    LiveModule,
    PhotosModule,
  ],
  controllers: [GalleryController, WebsiteGalleryController],
  providers: [GalleryRepository, LikesService, PhotoEditingService],
})
export class GalleryModule {}
