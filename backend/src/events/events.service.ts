import {
  addEarnings,
  type EventList,
  milestonesOf,
  type RaceEvent,
  toInstant,
  type Visibility,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
import { BooksService } from '../ledger/books.service';
import { LiveLog } from '../live/live-log';
import { Settings } from '../settings/settings';
import { Webhooks } from '../webhooks/webhooks';
import { EventEntity } from './event.entity';
import { EventsRepository } from './events.repository';
import { RaceEarningsRepository } from './race-earnings.repository';

/** Events as their members see them. */
@Injectable()
export class EventsService {
  constructor(
    private readonly db: Database,
    private readonly events: EventsRepository,
    private readonly books: BooksService,
    private readonly earnings: RaceEarningsRepository,
    private readonly live: LiveLog,
    private readonly webhooks: Webhooks,
    private readonly settings: Settings,
  ) {}

  async list(userId: string): Promise<EventList> {
    const currency = this.settings.CURRENCY;
    const { events, races } = await this.read(userId);
    const total = addEarnings(races, currency);
    return {
      currency,
      events,
      lifetime: {
        ...total,
        races,
        milestones: milestonesOf(total.net, currency),
      },
    };
  }

  async get(userId: string, eventId: string): Promise<RaceEvent> {
    const [event] = (await this.read(userId, eventId)).events;
    if (!event) throw notFound('event');
    return event;
  }

  setVisibility(eventId: string, visibility: Visibility): Promise<void> {
    return this.db.transaction(async () => {
      const changed = await this.db.em.nativeUpdate(
        EventEntity,
        { id: eventId, visibility: { $ne: visibility } },
        { visibility },
      );
      if (!changed) return;
      await this.webhooks.send('event.visibility_changed', {
        eventId,
        visibility,
      });
      this.live.changed('event', eventId);
    });
  }

  private read(userId: string, eventId?: string) {
    const currency = this.settings.CURRENCY;
    return this.db.snapshot(async () => {
      const races = await this.earnings.of(
        await this.books.of(userId),
        eventId,
      );
      const rows = await this.events.joinedBy(userId, eventId);
      const earned = new Map(races.map((race) => [race.eventId, [race]]));
      const events = rows.map((row) => ({
        ...row,
        ...addEarnings(earned.get(row.id) ?? [], currency),
        endsAt: toInstant(row.endsAt),
        currency,
      }));
      return { events, races };
    });
  }
}
