import { Module } from '@nestjs/common';
import { provideSettings } from '../settings/read-settings';
import { WebhookSettings } from './webhook-settings';
import { Webhooks } from './webhooks';

@Module({
  providers: [provideSettings(WebhookSettings), Webhooks],
  exports: [Webhooks],
})
export class WebhooksModule {}
