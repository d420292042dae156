import { Module } from '@nestjs/common';
import { MikroOrmModule } from '@mikro-orm/nestjs';
import { LedgerModule } from '../ledger/ledger.module';
import { LiveModule } from '../live/live.module';
import { WebhooksModule } from '../webhooks/webhooks.module';
import { EventIntakeService } from './event-intake.service';
import { EventEntity } from './event.entity';
import { EventsController } from './events.controller';
import { EventsRepository } from './events.repository';
import { EventsService } from './events.service';
import { MemberEntity } from './member.entity';
import { RaceEarningsRepository } from './race-earnings.repository';
import { RunnerEntity } from './runner.entity';
import { RunnersRepository } from './runners.repository';
import { TeamSharesService } from './team-shares.service';
import { WebsiteEventsController } from './website-events.controller';
import { WebsiteEventsService } from './website-events.service';

@Module({
  imports: [
    MikroOrmModule.forFeature([EventEntity, MemberEntity, RunnerEntity]),
    LedgerModule,
    LiveModule,
    WebhooksModule,
  ],
  controllers: [EventsController, WebsiteEventsController],
  providers: [
    EventIntakeService,
    EventsRepository,
    EventsService,
    RaceEarningsRepository,
    RunnersRepository,
    TeamSharesService,
    WebsiteEventsService,
  ],
  exports: [
    EventIntakeService,
    EventsRepository,
    RaceEarningsRepository,
    WebsiteEventsService,
  ],
})
export class EventsModule {}
