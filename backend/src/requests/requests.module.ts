import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { PhotosModule } from '../photos/photos.module';
import { RequestDecisionService } from './request-decision.service';
import { RequestGrants } from './request-grants';
import { RequestIntakeService } from './request-intake.service';
import { RequestNotices } from './request-notices';
import { RequestPayments } from './request-payments';
import { RequestReader } from './request-reader';
import { RequestsController } from './requests.controller';
import { WebsiteRequestsController } from './website-requests.controller';

@Module({
  imports: [MailModule, PhotosModule],
  controllers: [RequestsController, WebsiteRequestsController],
  providers: [
    RequestDecisionService,
    RequestGrants,
    RequestIntakeService,
    RequestNotices,
    RequestPayments,
    RequestReader,
  ],
  exports: [RequestPayments],
})
export class RequestsModule {}
