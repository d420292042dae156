import {
  type ChangeTopic,
  DAY_MS,
  type LiveType,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';

export interface LiveEntry {
  seq: number;
  type: LiveType;
  topic: ChangeTopic | null;
  eventId: string;
  id: string;
  at: Date;
}

export const MAX_REPLAY = 2_000;
/** How far back in everyone's log a replay looks. */
const MAX_REPLAY_SCAN = 200_000;
const KEPT_SECONDS = (2 * DAY_MS) / 1000;

const COLUMNS = sql`seq, type, topic, event_id as "eventId", subject_id as id, logged_at as at`;

/** Reads the log, and purges its old rows. */
@Injectable()
export class LiveEntriesRepository {
  constructor(
    private readonly db: Database,
    jobs: Jobs,
  ) {
    jobs.define('live-purge', { cron: '17 * * * *' }, () => this.purge());
  }

  after(seq: number, limit: number): Promise<LiveEntry[]> {
    return this.db.rows(sql`
      select ${COLUMNS} from live_events where seq > ${seq} order by seq limit ${limit}`);
  }

  /** What may concern a user between two places, or undefined if it cannot all be sent. */
  async missed(
    userId: string,
    after: number,
    upTo: number,
  ): Promise<LiveEntry[] | undefined> {
    if (after === upTo) return [];
    if (after > upTo || upTo - after > MAX_REPLAY_SCAN) return undefined;
    const purged = !(await this.db.row(sql`
      select from live_events where seq <= ${after + 1} limit 1`));
    if (purged) return undefined;
    // Of several changes to one topic of an event, the last says it all.
    const entries = await this.db.rows<LiveEntry>(sql`
      select * from (
        select distinct on (event_id, topic, case when topic is null then seq end) ${COLUMNS}
        from live_events
        where seq > ${after} and seq <= ${upTo} and case
          when topic = 'account' then subject_id = ${userId}
          else event_id in (
            select event_id from members where user_id = ${userId}
            union select event_id from ledger_totals where owner <> '*' and owner = ${userId}) end
        order by event_id, topic, case when topic is null then seq end, seq desc
      ) missed order by seq limit ${MAX_REPLAY + 1}`);
    return entries.length > MAX_REPLAY ? undefined : entries;
  }

  /** The last row stays, since snapshots take their `seq` from it. */
  async purge(): Promise<void> {
    await this.db.run(sql`
      delete from live_events where seq < coalesce(
        (select min(seq) from live_events where logged_at > now() - make_interval(secs => ${KEPT_SECONDS})),
        (select max(seq) from live_events))`);
  }
}
