import type {
  SalesOrdersPage,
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
import { SalesService } from './sales.service';

@Controller('sales')
export class SalesController {
  constructor(private readonly sales: SalesService) {}

  @Get()
  @Access('account')
  summary(
    @CurrentViewer() viewer: Viewer,
    @Query() { eventId }: SalesQueryDto,
  ): Promise<SalesSummary> {
    return this.sales.summary(viewer.id, eventId);
  }

  @Get('days')
  @Access('account')
  week(
    @CurrentViewer() viewer: Viewer,
    @Query() query: SalesWeekQueryDto,
  ): Promise<SalesWeek> {
    return this.sales.week(viewer.id, query);
  }

  @Get('orders')
  @Access('account')
  orders(
    @CurrentViewer() viewer: Viewer,
    @Query() query: SalesOrdersQueryDto,
  ): Promise<SalesOrdersPage> {
    return this.sales.orders(viewer.id, query);
  }
}
