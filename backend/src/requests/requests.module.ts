import { Module } from '@nestjs/common';
import { RequestIntakeService } from './request-intake.service';
import { WebsiteRequestsController } from './website-requests.controller';

@Module({
  controllers: [WebsiteRequestsController],
  providers: [RequestIntakeService],
  exports: [RequestIntakeService],
})
export class RequestsModule {}
