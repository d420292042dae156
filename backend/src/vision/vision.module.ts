import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { PhotosModule } from '../photos/photos.module';
import { AnalysisService } from './analysis.service';
import { BibReadingRepository } from './bib-reading.repository';
import { BibReadingService } from './bib-reading.service';
import { BibRereadingService } from './bib-rereading.service';
import { FaceIndexService } from './face-index.service';
import { FaceMatchService } from './face-match.service';
import { FaceScanEntity } from './face-scan.entity';
import { FaceEntity } from './face.entity';
import { FaceRepository } from './face.repository';
import { InheritedStartListEntity } from './inherited-start-list.entity';
import { ModelProcess } from './model-process';
import { PhotoToRereadEntity } from './photo-to-reread.entity';
import { UnreadPhotoEntity } from './unread-photo.entity';
import { VisionController } from './vision.controller';

@Module({
  imports: [
    MikroOrmModule.forFeature([
      FaceEntity,
      FaceScanEntity,
      InheritedStartListEntity,
      PhotoToRereadEntity,
      UnreadPhotoEntity,
    ]),
    LiveModule,
    PhotosModule,
  ],
  controllers: [VisionController],
  providers: [
    ModelProcess,
    AnalysisService,
    BibReadingRepository,
    BibReadingService,
    BibRereadingService,
    FaceIndexService,
    FaceMatchService,
    FaceRepository,
  ],
  exports: [FaceIndexService],
})
export class VisionModule {}
