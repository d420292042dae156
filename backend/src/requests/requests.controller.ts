import type {
  RequestDetail,
  RequestPage,
  RunnerRequest,
} from '@event-photo-sales/contract';
import { Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { Access, CurrentViewer, type Viewer } from '../access/access.decorator';
import { IdParams } from '../common/id-params.dto';
import { RequestPageQueryDto } from './dto/request-page-query.dto';
import { RequestDecisionService } from './request-decision.service';
import { RequestViewsRepository } from './request-views.repository';

@Controller('requests')
export class RequestsController {
  constructor(
    private readonly views: RequestViewsRepository,
    private readonly decisions: RequestDecisionService,
  ) {}

  @Get()
  @Access('account')
  pending(
    @Query() { cursor }: RequestPageQueryDto,
    @CurrentViewer() viewer: Viewer,
  ): Promise<RequestPage> {
    return this.views.pending(viewer, cursor);
  }

  @Get(':id')
  @Access('request')
  detail(
    @Param() { id }: IdParams,
    @CurrentViewer() viewer: Viewer,
  ): Promise<RequestDetail> {
    return this.views.detail(id, viewer);
  }

  @Post(':id/approve')
  @HttpCode(200)
  @Access('request')
  approve(
    @Param() { id }: IdParams,
    @CurrentViewer() viewer: Viewer,
  ): Promise<RunnerRequest> {
    return this.decisions.decide(id, 'approved', viewer);
  }

  @Post(':id/reject')
  @HttpCode(200)
  @Access('request')
  reject(
    @Param() { id }: IdParams,
    @CurrentViewer() viewer: Viewer,
  ): Promise<RunnerRequest> {
    return this.decisions.decide(id, 'rejected', viewer);
  }
}
