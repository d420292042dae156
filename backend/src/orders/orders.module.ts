import { Module } from '@nestjs/common';
import { MikroOrmModule } from '@mikro-orm/nestjs';
import { PhotosModule } from '../photos/photos.module';
import { RequestsModule } from '../requests/requests.module';
import { OrderDetailService } from './order-detail.service';
import { OrderIntakeService } from './order-intake.service';
import { OrderEntity, RefundEntity } from './order.entity';
import { OrdersController } from './orders.controller';
import { RefundIntakeService } from './refund-intake.service';

@Module({
  imports: [
    MikroOrmModule.forFeature([OrderEntity, RefundEntity]),
    PhotosModule,
    RequestsModule,
  ],
  controllers: [OrdersController],
  providers: [OrderDetailService, OrderIntakeService, RefundIntakeService],
  exports: [OrderIntakeService, RefundIntakeService],
})
export class OrdersModule {}
