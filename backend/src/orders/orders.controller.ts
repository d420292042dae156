import type { OrderDetail, Receipt } from '@event-photo-sales/contract';
import { Body, Controller, Get, Param, Put } from '@nestjs/common';
import { Access, CurrentViewer, type Viewer } from '../access/access.decorator';
import { IdParams, WebsiteIdParams } from '../common/id-params.dto';
import { PutOrderDto, PutRefundDto } from './dto/put-order.dto';
import { OrderDetailService } from './order-detail.service';
import { OrderIntakeService } from './order-intake.service';
import { RefundIntakeService } from './refund-intake.service';

@Controller()
export class OrdersController {
  constructor(
    private readonly details: OrderDetailService,
    private readonly orders: OrderIntakeService,
    private readonly refunds: RefundIntakeService,
  ) {}

  @Get('orders/:id')
  @Access('account')
  get(
    @Param() { id }: IdParams,
    @CurrentViewer() viewer: Viewer,
  ): Promise<OrderDetail> {
    return this.details.get(id, viewer.id);
  }

  @Put('website/orders/:id')
  @Access('website')
  async putOrder(
    @Param() { id }: WebsiteIdParams,
    @Body() dto: PutOrderDto,
  ): Promise<Receipt> {
    await this.orders.put(id, dto);
    return { id };
  }

  @Put('website/refunds/:id')
  @Access('website')
  async putRefund(
    @Param() { id }: WebsiteIdParams,
    @Body() dto: PutRefundDto,
  ): Promise<Receipt> {
    await this.refunds.put(id, dto);
    return { id };
  }
}
