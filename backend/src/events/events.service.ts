import {
  addEarnings,
  type Earnings,
  type EventList,
  milestonesOf,
  type RaceEvent,
  toInstant,
  type Visibility,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
import { BooksService } from '../ledger/books.service';
import { LiveLog } from '../live/live-log';
import { Settings } from '../settings/settings';
import { Webhooks } from '../webhooks/webhooks';
import { RaceEarningsRepository } from './race-earnings.repository';
import { LISTING_COLUMNS } from './website-events.service';

type EventRow = Omit<RaceEvent, keyof Earnings | 'endsAt' | 'currency'> & {
  endsAt: Date;
};

/** Events as their members see them. */
@Injectable()
export class EventsService {
  constructor(
    private readonly db: Database,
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
      const changed = await this.db.run(sql`
        update events set visibility = ${visibility} where id = ${eventId} and visibility <> ${visibility}`);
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
      const rows = await this.db.rows<EventRow>(sql`
        select ${LISTING_COLUMNS}, gallery_url as "qrPayload", ends_at as "endsAt",
          face_matching as "faceMatching", runner_count as "runnerCount", m.role,
          (select count(*) from members where event_id = e.id) as "memberCount",
          (select coalesce(sum(photos), 0) from photo_counts where event_id = e.id) as "photoCount"
        from members m join events e on e.id = m.event_id
        where m.user_id = ${userId} ${eventId ? sql`and e.id = ${eventId}` : empty}
        order by start_date desc, id`);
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
