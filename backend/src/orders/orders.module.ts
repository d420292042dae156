import { Module } from '@nestjs/common';
import { MikroOrmModule } from '@mikro-orm/nestjs';
import { AccessModule } from '../access/access.module';
import { LedgerModule } from '../ledger/ledger.module';
import { LiveModule } from '../live/live.module';
import { PhotosModule } from '../photos/photos.module';
import { OrderDetailService } from './order-detail.service';
import { OrderIntakeService } from './order-intake.service';
import { OrderEntity } from './order.entity';
import { OrdersController } from './orders.controller';
import { OrdersRepository } from './orders.repository';
import { RefundIntakeService } from './refund-intake.service';
import { RefundEntity } from './refund.entity';

@Module({
  imports: [
    MikroOrmModule.forFeature([OrderEntity, RefundEntity]),
    AccessModule,
    LedgerModule,
    LiveModule,
    PhotosModule,
  ],
  controllers: [OrdersController],
  providers: [
    OrderDetailService,
    OrderIntakeService,
    OrdersRepository,
    RefundIntakeService,
  ],
  exports: [OrderIntakeService, RefundIntakeService],
})
export class OrdersModule {}
