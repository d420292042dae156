import {
  type LocationFix,
  type LocationReceipt,
  type LocationShare,
  type TeamLocations,
  toInstant,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../access/access.decorator';
import { ApiError, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { LiveLog } from '../live/live-log';

/** Each teammate's latest position. No history is kept. */
@Injectable()
export class LocationsService {
  constructor(
    private readonly db: Database,
    private readonly live: LiveLog,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.define('erase-locations', { cron: '*/10 * * * *' }, () =>
      this.eraseLapsed(),
    );
  }

  put(
    eventId: string,
    { id, sessionId, tokenEpoch }: Viewer,
    { lat, lng, at }: LocationFix,
  ): Promise<LocationReceipt> {
    const now = this.clock.now();
    // A phone whose clock runs fast must not outrank its later positions.
    const takenAt = new Date(Math.min(Date.parse(at), now));
    return this.db.transaction(async () => {
      const { endsAt } = await this.holdMember(eventId, id);
      if (endsAt.getTime() <= now)
        throw new ApiError('event_ended', 'The event has ended');
      const stored = await this.db.run(sql`
        insert into location_shares as s values (${eventId}, ${id}, ${lat}, ${lng}, ${takenAt}, ${sessionId}, ${tokenEpoch})
        on conflict (event_id, user_id) do update set
          lat = excluded.lat, lng = excluded.lng, at = excluded.at,
          session_id = excluded.session_id, token_epoch = excluded.token_epoch
        where s.at <= excluded.at`);
      if (stored) this.live.changed('location', eventId, id);
      return { endsAt: toInstant(endsAt) };
    });
  }

  stop(eventId: string, userId: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.holdMember(eventId, userId);
      await this.db.run(sql`
        insert into location_shares (event_id, user_id, at) values (${eventId}, ${userId}, ${new Date(this.clock.now())})
        on conflict (event_id, user_id) do update set lat = null, lng = null, at = excluded.at`);
      this.live.changed('location', eventId, userId);
    });
  }

  async list(eventId: string): Promise<TeamLocations> {
    const rows = await this.db.rows<
      Omit<LocationShare, 'at'> & { at: Date }
    >(sql`
      select user_id as "userId", event_id as "eventId", lat, lng, at, true as active
      from location_shares s
      where event_id = ${eventId} and lat is not null and not ${this.lapsed()}
      order by user_id`);
    return {
      locations: rows.map((row) => ({ ...row, at: toInstant(row.at) })),
    };
  }

  eraseLapsed(): Promise<number> {
    return this.db.run(
      sql`delete from location_shares s where ${this.lapsed()}`,
    );
  }

  /** The website may have removed them since the access check. From here, that waits. */
  private async holdMember(
    eventId: string,
    userId: string,
  ): Promise<{ endsAt: Date }> {
    const event = await this.db.row<{ endsAt: Date }>(sql`
      select e.ends_at as "endsAt" from members m join events e on e.id = m.event_id
      where m.event_id = ${eventId} and m.user_id = ${userId} for key share of m`);
    if (!event) throw notFound('event');
    return event;
  }

  /** The event is over, or the session that shared has ended. */
  private lapsed(): Sql {
    return sql`(
      exists (select from events where id = s.event_id and ends_at <= ${new Date(this.clock.now())})
      or exists (select from revoked_sessions where id = s.session_id)
      or exists (select from users where id = s.user_id and token_epoch <> s.token_epoch))`;
  }
}
