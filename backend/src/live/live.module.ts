import { Global, Module } from '@nestjs/common';
import { LiveLog } from './live-log';
import { LivePresence } from './live-presence';

@Global()
@Module({
  providers: [LiveLog, LivePresence],
  exports: [LiveLog, LivePresence],
})
export class LiveModule {}
