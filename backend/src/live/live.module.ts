import { Global, Module } from '@nestjs/common';
import { provideSettings } from '../settings/read-settings';
import { LiveAudience } from './live-audience';
import { LiveEntries } from './live-entries';
import { LiveHub } from './live-hub';
import { LiveLog } from './live-log';
import { LivePresence } from './live-presence';
import { LivePump } from './live-pump';
import { LiveSessions } from './live-sessions';
import { LiveSettings } from './live-settings';
import { LiveSubjects } from './live-subjects';
import { LiveController } from './live.controller';

@Global()
@Module({
  controllers: [LiveController],
  providers: [
    LiveAudience,
    LiveEntries,
    LiveHub,
    LiveLog,
    LivePresence,
    LivePump,
    LiveSessions,
    LiveSubjects,
    provideSettings(LiveSettings),
  ],
  exports: [LiveLog, LivePresence],
})
export class LiveModule {}
