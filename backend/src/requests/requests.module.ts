import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { MailModule } from '../mail/mail.module';
import { PhotosModule } from '../photos/photos.module';
import { WebhooksModule } from '../webhooks/webhooks.module';
import { RequestDecisionService } from './request-decision.service';
import { RequestGrants } from './request-grants';
import { RequestIntakeService } from './request-intake.service';
import { RequestNotices } from './request-notices';
import { RequestPayments } from './request-payments';
import { RequestViewsRepository } from './request-views.repository';
import { RequestEntity } from './request.entity';
import { RequestsController } from './requests.controller';
import { RequestsRepository } from './requests.repository';
import { WebsiteRequestsController } from './website-requests.controller';

@Module({
  imports: [
    MikroOrmModule.forFeature([RequestEntity]),
    LiveModule,
    MailModule,
    PhotosModule,
    WebhooksModule,
  ],
  controllers: [RequestsController, WebsiteRequestsController],
  providers: [
    RequestDecisionService,
    RequestGrants,
    RequestIntakeService,
    RequestNotices,
    RequestPayments,
    RequestViewsRepository,
    RequestsRepository,
  ],
  exports: [RequestIntakeService],
})
export class RequestsModule {}
