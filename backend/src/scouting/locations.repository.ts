import type { LocationShare } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { SESSION_ENDED } from '../auth/sessions.repository';
import { Database } from '../database/database';
import type { LocationShareEntity } from './location-share.entity';

/** Of a share `s`: the event is over, or the session that shared has ended. */
const lapsed = (now: number) => sql`(
  exists (select from events where id = s.event_id and ends_at <= ${new Date(now)})
  or ${SESSION_ENDED})`;

@Injectable()
export class LocationsRepository {
  constructor(private readonly db: Database) {}

  /** When the member's event ends. They cannot leave it until the transaction does. */
  holdMember(
    eventId: string,
    userId: string,
  ): Promise<{ endsAt: Date } | undefined> {
    return this.db.row(sql`
      select e.ends_at as "endsAt" from members m join events e on e.id = m.event_id
      where m.event_id = ${eventId} and m.user_id = ${userId} for key share of m`);
  }

  /** Returns 0 if a later one is stored. */
  save(share: LocationShareEntity): Promise<number> {
    return this.db.run(sql`
      insert into location_shares as s
      values (${share.eventId}, ${share.userId}, ${share.lat}, ${share.lng}, ${share.at}, ${share.sessionId}, ${share.tokenEpoch})
      on conflict (event_id, user_id) do update set
        lat = excluded.lat, lng = excluded.lng, at = excluded.at,
        session_id = excluded.session_id, token_epoch = excluded.token_epoch
      where s.at <= excluded.at`);
  }

  active(
    eventId: string,
    now: number,
  ): Promise<(Omit<LocationShare, 'at'> & { at: Date })[]> {
    return this.db.rows(sql`
      select user_id as "userId", event_id as "eventId", lat, lng, at, true as active
      from location_shares s
      where event_id = ${eventId} and lat is not null and not ${lapsed(now)}
      order by user_id`);
  }

  eraseLapsed(now: number): Promise<number> {
    return this.db.run(sql`delete from location_shares s where ${lapsed(now)}`);
  }
}
