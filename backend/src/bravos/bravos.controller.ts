import type { Receipt } from '@event-photo-sales/contract';
import { Body, Controller, Param, Put } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { WebsiteIdParams } from '../common/id-params.dto';
import { BravoIntakeService } from './bravo-intake.service';
import { PutBravoDto } from './dto/put-bravo.dto';

@Controller('website/bravos')
export class BravosController {
  constructor(private readonly bravos: BravoIntakeService) {}

  @Put(':id')
  @Access('website')
  async put(
    @Param() { id }: WebsiteIdParams,
    @Body() dto: PutBravoDto,
  ): Promise<Receipt> {
    await this.bravos.put(id, dto);
    return { id };
  }
}
