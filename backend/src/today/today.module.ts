import { Module } from '@nestjs/common';
import { DayFeed } from './day-feed';
import { DayFigures } from './day-figures';
import { TodayController } from './today.controller';
import { TodayService } from './today.service';

@Module({
  controllers: [TodayController],
  providers: [DayFeed, DayFigures, TodayService],
})
export class TodayModule {}
