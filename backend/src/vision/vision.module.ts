import { Module } from '@nestjs/common';
import { VisionTriggers } from './vision-triggers';

@Module({ providers: [VisionTriggers], exports: [VisionTriggers] })
export class VisionModule {}
