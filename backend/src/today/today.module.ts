import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { LedgerModule } from '../ledger/ledger.module';
import { LiveModule } from '../live/live.module';
import { DayFeed } from './day-feed';
import { TodayController } from './today.controller';
import { TodayRepository } from './today.repository';
import { TodayService } from './today.service';

@Module({
  imports: [AccessModule, LedgerModule, LiveModule],
  controllers: [TodayController],
  providers: [DayFeed, TodayRepository, TodayService],
})
export class TodayModule {}
