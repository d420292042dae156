import { Body, Controller, Param, Put } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { WebsiteIdParams } from '../common/id-params.dto';
import { PutEventDto } from './dto/put-event.dto';
import { PutRunnersDto } from './dto/put-runners.dto';
import { EventIntakeService } from './event-intake.service';

@Controller('website/events')
export class WebsiteEventsController {
  constructor(private readonly intake: EventIntakeService) {}

  @Put(':id')
  @Access('website')
  async put(@Param() { id }: WebsiteIdParams, @Body() dto: PutEventDto) {
    await this.intake.put(id, dto);
    return { id };
  }

  @Put(':id/runners')
  @Access('website')
  async putRunners(
    @Param() { id }: WebsiteIdParams,
    @Body() { runners }: PutRunnersDto,
  ) {
    await this.intake.putRunners(id, runners);
    return { id, runnerCount: runners.length };
  }
}
