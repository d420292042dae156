import type { RequestReceipt } from '@event-photo-sales/contract';
import { Body, Controller, Param, Put } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { WebsiteIdParams } from '../common/id-params.dto';
import { PutRequestDto } from './dto/put-request.dto';
import { RequestIntakeService } from './request-intake.service';

@Controller('website/requests')
export class WebsiteRequestsController {
  constructor(private readonly intake: RequestIntakeService) {}

  @Put(':id')
  @Access('website')
  async put(
    @Param() { id }: WebsiteIdParams,
    @Body() dto: PutRequestDto,
  ): Promise<RequestReceipt> {
    return { id, state: await this.intake.put(id, dto) };
  }
}
