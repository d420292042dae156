import { MikroOrmModule } from '@mikro-orm/nestjs';
import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { LedgerModule } from '../ledger/ledger.module';
import { provideSettings } from '../settings/read-settings';
import { LiveAudience } from './live-audience';
import { LiveEntriesRepository } from './live-entries.repository';
import { LiveEventEntity } from './live-event.entity';
import { LiveHub } from './live-hub';
import { LiveLog } from './live-log';
import { LivePresence } from './live-presence';
import { LivePump } from './live-pump';
import { LiveSettings } from './live-settings';
import { LiveSubjectsRepository } from './live-subjects.repository';
import { LiveController } from './live.controller';

@Module({
  imports: [
    MikroOrmModule.forFeature([LiveEventEntity]),
    AuthModule,
    LedgerModule,
  ],
  controllers: [LiveController],
  providers: [
    LiveAudience,
    LiveEntriesRepository,
    LiveHub,
    LiveLog,
    LivePresence,
    LivePump,
    LiveSubjectsRepository,
    provideSettings(LiveSettings),
  ],
  exports: [LiveLog, LivePresence],
})
export class LiveModule {}
