import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module';
import { SalesDays } from './sales-days';
import { SalesScope } from './sales-scope';
import { SalesTotals } from './sales-totals';
import { SalesController } from './sales.controller';

@Module({
  imports: [EventsModule],
  controllers: [SalesController],
  providers: [SalesDays, SalesScope, SalesTotals],
})
export class SalesModule {}
