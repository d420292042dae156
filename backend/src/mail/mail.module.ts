import { Module } from '@nestjs/common';
import { provideSettings } from '../settings/read-settings';
import { MailSettings } from './mail-settings';
import { Mailer } from './mailer';

@Module({
  providers: [provideSettings(MailSettings), Mailer],
  exports: [Mailer],
})
export class MailModule {}
