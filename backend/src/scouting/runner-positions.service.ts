import {
  type RunnerPosition,
  type RunnerPositions,
  toInstant,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';

@Injectable()
export class RunnerPositionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Adds to what is stored. Of two reports for one bib and instant, the later sent stays. */
  async add(eventId: string, sent: RunnerPosition[]): Promise<void> {
    const reports = new Map(
      sent.map((report) => {
        const at = toInstant(Date.parse(report.at));
        return [`${report.bib} ${at}`, { ...report, at }];
      }),
    );
    await this.requireEvent(eventId);
    const stranger = await this.db.row<{ bib: number }>(sql`
      select unnest(${sent.map((report) => report.bib)}::integer[]) as bib
      except select bib from runners where event_id = ${eventId} limit 1`);
    if (stranger) throw unknownReference('positions.bib', `${stranger.bib}`);
    await this.db.run(sql`
      insert into runner_positions
      select ${eventId}, * from json_to_recordset(${JSON.stringify([...reports.values()])}::json)
        as sent (bib integer, at timestamptz, lat float8, lng float8)
      order by bib, at
      on conflict (event_id, bib, at) do update set lat = excluded.lat, lng = excluded.lng`);
  }

  async nearest(eventId: string, instant?: string): Promise<RunnerPositions> {
    await this.requireEvent(eventId);
    const at = new Date(instant ?? this.clock.now());
    const reports = sql`select at, lat, lng from runner_positions where event_id = r.event_id and bib = r.bib`;
    const rows = await this.db.rows<
      Omit<RunnerPosition, 'at'> & { at: number }
    >(sql`
      select r.bib, p.lat, p.lng, date_part('epoch', p.at) * 1000 as at
      from runners r, lateral (
        select * from (
          (${reports} and at <= ${at} order by at desc limit 1)
          union all (${reports} and at > ${at} order by at limit 1)
        ) sides order by greatest(at - ${at}, ${at} - at) limit 1
      ) p
      where r.event_id = ${eventId} and exists (select from runner_positions where event_id = ${eventId})
      order by r.bib`);
    return {
      positions: rows.map((row) => ({
        ...row,
        at: toInstant(Math.round(row.at)),
      })),
    };
  }

  async clear(eventId: string): Promise<void> {
    await this.requireEvent(eventId);
    await this.db.run(
      sql`delete from runner_positions where event_id = ${eventId}`,
    );
  }

  private async requireEvent(eventId: string): Promise<void> {
    if (!(await this.db.row(sql`select from events where id = ${eventId}`)))
      throw unknownReference('event', eventId);
  }
}
