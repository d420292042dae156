import type {
  FeedPage,
  MoneyItem,
  SalesSummary,
  SalesWeek,
} from '@event-photo-sales/contract';
import { Controller, Get, Query } from '@nestjs/common';
import { Access, CurrentViewer, type Viewer } from '../access/access.decorator';
import {
  SalesOrdersQueryDto,
  SalesQueryDto,
  SalesWeekQueryDto,
} from './dto/sales-queries.dto';
import { SalesDays } from './sales-days';
import { SalesScope } from './sales-scope';
import { SalesTotals } from './sales-totals';

@Controller('sales')
export class SalesController {
  constructor(
    private readonly scope: SalesScope,
    private readonly totals: SalesTotals,
    private readonly days: SalesDays,
  ) {}

  @Get()
  @Access('account')
  summary(
    @CurrentViewer() viewer: Viewer,
    @Query() { eventId }: SalesQueryDto,
  ): Promise<SalesSummary> {
    return this.scope.read(viewer.id, eventId, (scope) =>
      this.totals.of(scope, eventId),
    );
  }

  @Get('days')
  @Access('account')
  week(
    @CurrentViewer() viewer: Viewer,
    @Query() query: SalesWeekQueryDto,
  ): Promise<SalesWeek> {
    return this.scope.read(viewer.id, query.eventId, (scope) =>
      this.days.week(scope, query),
    );
  }

  @Get('orders')
  @Access('account')
  orders(
    @CurrentViewer() viewer: Viewer,
    @Query() query: SalesOrdersQueryDto,
  ): Promise<FeedPage<MoneyItem>> {
    return this.scope.read(viewer.id, query.eventId, (scope) =>
      this.days.orders(scope, query),
    );
  }
}
