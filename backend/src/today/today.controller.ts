import type { TodayFeedPage, TodayView } from '@event-photo-sales/contract';
import { Controller, Get, Query } from '@nestjs/common';
import { Access, CurrentViewer, type Viewer } from '../access/access.decorator';
import { TodayQueryDto } from './dto/today-query.dto';
import { TodayService } from './today.service';

@Controller('today')
export class TodayController {
  constructor(private readonly today: TodayService) {}

  @Get()
  @Access('account')
  view(
    @CurrentViewer() viewer: Viewer,
    @Query() query: TodayQueryDto,
  ): Promise<TodayView> {
    return this.today.view(viewer.id, query);
  }

  @Get('feed')
  @Access('account')
  feed(
    @CurrentViewer() viewer: Viewer,
    @Query() query: TodayQueryDto,
  ): Promise<TodayFeedPage> {
    return this.today.feedPage(viewer.id, query);
  }
}
