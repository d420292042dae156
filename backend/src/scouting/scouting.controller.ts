import type {
  LocationReceipt,
  Plan,
  PlanEditReply,
  RunnerPositions,
  TeamLocations,
} from '@event-photo-sales/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Put,
  Query,
} from '@nestjs/common';
import {
  Access,
  CurrentMembership,
  CurrentViewer,
  type Membership,
  type Viewer,
} from '../access/access.decorator';
import { IdParams } from '../common/id-params.dto';
import { EditParams } from './dto/params.dto';
import { LocationFixDto, RunnerPositionsQuery } from './dto/position.dto';
import { PlanEditDto } from './dto/spot.dto';
import { LocationsService } from './locations.service';
import { PlanReader } from './plan-reader';
import { RunnerPositionsService } from './runner-positions.service';
import { SpotsService } from './spots.service';

@Controller('events/:id')
export class ScoutingController {
  constructor(
    private readonly plans: PlanReader,
    private readonly spots: SpotsService,
    private readonly runners: RunnerPositionsService,
    private readonly locations: LocationsService,
  ) {}

  @Get('plan')
  @Access('event')
  plan(@Param() { id }: IdParams): Promise<Plan> {
    return this.plans.read(id);
  }

  @Put('plan/edits/:editId')
  @Access('event')
  async edit(
    @Param() { id, editId }: EditParams,
    @CurrentMembership() editor: Membership,
    @Body() edit: PlanEditDto,
  ): Promise<PlanEditReply> {
    const conflicts = await this.spots.edit(editor, editId, edit);
    const { spots, legs } = await this.plans.read(id);
    return { conflicts, spots, legs };
  }

  @Get('runner-positions')
  @Access('event')
  runnerPositions(
    @Param() { id }: IdParams,
    @Query() { at }: RunnerPositionsQuery,
  ): Promise<RunnerPositions> {
    return this.runners.nearest(id, at);
  }

  @Put('location')
  @Access('event')
  share(
    @Param() { id }: IdParams,
    @CurrentViewer() viewer: Viewer,
    @Body() fix: LocationFixDto,
  ): Promise<LocationReceipt> {
    return this.locations.put(id, viewer, fix);
  }

  @Delete('location')
  @HttpCode(204)
  @Access('event')
  stopSharing(
    @Param() { id }: IdParams,
    @CurrentMembership() { userId }: Membership,
  ): Promise<void> {
    return this.locations.stop(id, userId);
  }

  @Get('locations')
  @Access('event')
  teamLocations(@Param() { id }: IdParams): Promise<TeamLocations> {
    return this.locations.list(id);
  }
}
