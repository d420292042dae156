import { Module } from '@nestjs/common';
import { AnalysisService } from './analysis.service';
import { BibReadingService } from './bib-reading.service';
import { BibRereadingService } from './bib-rereading.service';
import { FaceIndexService } from './face-index.service';
import { FaceMatchService } from './face-match.service';
import { ModelProcess } from './model-process';
import { VisionTriggers } from './vision-triggers';
import { VisionController } from './vision.controller';

@Module({
  controllers: [VisionController],
  providers: [
    ModelProcess,
    AnalysisService,
    BibReadingService,
    BibRereadingService,
    FaceIndexService,
    FaceMatchService,
    VisionTriggers,
  ],
  exports: [VisionTriggers],
})
export class VisionModule {}
