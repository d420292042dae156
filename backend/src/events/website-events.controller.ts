import type {
  EventRunners,
  Receipt,
  StartListReceipt,
  WebsiteEvent,
  WebsiteEventPage,
} from '@event-photo-sales/contract';
import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { WebsiteIdParams } from '../common/id-params.dto';
import { PublicEventsQuery } from './dto/event-queries.dto';
import { PutEventDto } from './dto/put-event.dto';
import { PutRunnersDto } from './dto/put-runners.dto';
import { EventIntakeService } from './event-intake.service';
import { WebsiteEventsService } from './website-events.service';

@Controller('website/events')
export class WebsiteEventsController {
  constructor(
    private readonly intake: EventIntakeService,
    private readonly events: WebsiteEventsService,
  ) {}

  @Get()
  @Access('website')
  listPublic(
    @Query() { cursor }: PublicEventsQuery,
  ): Promise<WebsiteEventPage> {
    return this.events.listPublic(cursor);
  }

  @Get(':id')
  @Access('website')
  get(@Param() { id }: WebsiteIdParams): Promise<WebsiteEvent> {
    return this.events.get(id);
  }

  @Put(':id')
  @Access('website')
  async put(
    @Param() { id }: WebsiteIdParams,
    @Body() dto: PutEventDto,
  ): Promise<Receipt> {
    await this.intake.put(id, dto);
    return { id };
  }

  @Get(':id/runners')
  @Access('website')
  async getRunners(@Param() { id }: WebsiteIdParams): Promise<EventRunners> {
    return { runners: await this.events.runners(id) };
  }

  @Put(':id/runners')
  @Access('website')
  async putRunners(
    @Param() { id }: WebsiteIdParams,
    @Body() { runners }: PutRunnersDto,
  ): Promise<StartListReceipt> {
    return { id, runnerCount: await this.intake.putRunners(id, runners) };
  }
}
