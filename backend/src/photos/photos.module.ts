import { Module } from '@nestjs/common';
import { VisionModule } from '../vision/vision.module';
import { IncomingSweepService } from './incoming-sweep.service';
import { OnlinePhotosService } from './online-photos.service';
import { PhotoFileController } from './photo-file.controller';
import { PhotoIntakeService } from './photo-intake.service';
import { PhotoSalesService } from './photo-sales.service';
import { PhotoStoreModule } from './photo-store.module';
import { PhotosController } from './photos.controller';

@Module({
  imports: [PhotoStoreModule, VisionModule],
  controllers: [PhotosController, PhotoFileController],
  providers: [
    OnlinePhotosService,
    IncomingSweepService,
    PhotoIntakeService,
    PhotoSalesService,
  ],
  exports: [PhotoSalesService],
})
export class PhotosModule {}
