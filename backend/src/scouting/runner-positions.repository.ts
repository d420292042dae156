import type { RunnerPosition } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';

@Injectable()
export class RunnerPositionsRepository {
  constructor(private readonly db: Database) {}

  /** One of the bibs that is not on the event's start list. */
  stranger(
    eventId: string,
    bibs: number[],
  ): Promise<{ bib: number } | undefined> {
    return this.db.row(sql`
      select unnest(${bibs}::integer[]) as bib except select bib from runners where event_id = ${eventId} limit 1`);
  }

  /** In key order, so that two callers cannot deadlock. */
  async save(eventId: string, reports: RunnerPosition[]): Promise<void> {
    await this.db.run(sql`
      insert into runner_positions
      select ${eventId}, * from json_to_recordset(${JSON.stringify(reports)}::json)
        as sent (bib integer, at timestamptz, lat float8, lng float8)
      order by bib, at
      on conflict (event_id, bib, at) do update set lat = excluded.lat, lng = excluded.lng`);
  }

  /** Each runner's report that is closest to the instant, timed in milliseconds. */
  nearest(
    eventId: string,
    at: Date,
  ): Promise<(Omit<RunnerPosition, 'at'> & { at: number })[]> {
    const reports = sql`select at, lat, lng from runner_positions where event_id = r.event_id and bib = r.bib`;
    return this.db.rows(sql`
      select r.bib, p.lat, p.lng, date_part('epoch', p.at) * 1000 as at
      from runners r, lateral (
        select * from (
          (${reports} and at <= ${at} order by at desc limit 1)
          union all (${reports} and at > ${at} order by at limit 1)
        ) sides order by greatest(at - ${at}, ${at} - at) limit 1
      ) p
      where r.event_id = ${eventId} and exists (select from runner_positions where event_id = ${eventId})
      order by r.bib`);
  }
}
