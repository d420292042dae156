import type {
  EventList,
  RaceEvent,
  TeamShares,
} from '@event-photo-sales/contract';
import { Body, Controller, Get, Param, Put } from '@nestjs/common';
import {
  Access,
  CurrentMembership,
  CurrentViewer,
  type Membership,
  type Viewer,
} from '../access/access.decorator';
import { IdParams } from '../common/id-params.dto';
import { VisibilityDto } from './dto/event-queries.dto';
import { EventsService } from './events.service';
import { TeamSharesService } from './team-shares.service';

@Controller('events')
export class EventsController {
  constructor(
    private readonly events: EventsService,
    private readonly shares: TeamSharesService,
  ) {}

  @Get()
  @Access('account')
  list(@CurrentViewer() viewer: Viewer): Promise<EventList> {
    return this.events.list(viewer.id);
  }

  @Get(':id')
  @Access('event')
  get(
    @Param() { id }: IdParams,
    @CurrentViewer() viewer: Viewer,
  ): Promise<RaceEvent> {
    return this.events.get(viewer.id, id);
  }

  @Get(':id/team')
  @Access('event')
  team(
    @Param() _: IdParams,
    @CurrentMembership() membership: Membership,
  ): Promise<TeamShares> {
    return this.shares.of(membership);
  }

  @Put(':id/visibility')
  @Access('event')
  async setVisibility(
    @Param() { id }: IdParams,
    @Body() { visibility }: VisibilityDto,
    @CurrentViewer() viewer: Viewer,
  ): Promise<RaceEvent> {
    await this.events.setVisibility(id, visibility);
    return this.events.get(viewer.id, id);
  }
}
