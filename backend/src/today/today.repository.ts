import {
  type Amounts,
  type DayBounds,
  TOP_PHOTOS,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import type { Books } from '../ledger/books';
import { IN_BOOK, seesBravosOf } from '../ledger/bravo-audience';
import { IS_TEAM } from '../ledger/is-team';

export interface RaceFigures extends Amounts {
  eventId: string;
  name: string;
  sales: number;
  refundCount: number;
  photos: number;
  bravos: number;
  ownNet: number;
  /** Other people have a share in it. */
  team: boolean;
}

export interface QuarterNet {
  at: Date;
  net: number;
}

const within = ({ start, end }: DayBounds) =>
  sql`at >= ${new Date(start)} and at < ${new Date(end)}`;

/** A day's sums, read from the ledger's quarter hours. */
@Injectable()
export class TodayRepository {
  constructor(private readonly db: Database) {}

  async races(books: Books, day: DayBounds): Promise<RaceFigures[]> {
    const races = await this.db.rows<RaceFigures>(sql`
      select race.*, coalesce(own.net, 0) as "ownNet",
        ${IS_TEAM} as team,
        (select name from events where id = race."eventId")
      from (
        select event_id as "eventId", sum(sales) as sales, sum(refund_count) as "refundCount", sum(photos) as photos,
          sum(bravos) as bravos, sum(gross) as gross, sum(commission) as commission, sum(fees) as fees, sum(net) as net
        from ${books.rowsOf('ledger_quarters')} q where ${within(day)} group by event_id
      ) race, lateral (
        select sum(net) as net, sum(sales) as sales from ledger_quarters
        where event_id = race."eventId" and owner = ${books.userId} and ${within(day)}
      ) own
      order by race.net desc, race."eventId"`);
    return races.map((race) =>
      seesBravosOf(books, race.eventId, books.userId)
        ? race
        : { ...race, bravos: 0 },
    );
  }

  /** The net of each quarter hour that has any. */
  quarters(books: Books, span: DayBounds): Promise<QuarterNet[]> {
    return this.db.rows(sql`
      select at, sum(net) as net from ${books.rowsOf('ledger_quarters')} q where ${within(span)} group by at`);
  }

  /** The net from a quarter hour's start up to an instant inside it. */
  async partOfQuarter(
    books: Books,
    start: number,
    until: number,
  ): Promise<number> {
    const part = await this.db.row<{ net: number | null }>(sql`
      select sum((
        select sum(net) from ledger
        where event_id = q.event_id and owner = q.owner and at >= q.at and at <= ${new Date(until)})) as net
      from ${books.rowsOf('ledger_quarters')} q where at = ${new Date(start)}`);
    return part?.net ?? 0;
  }

  mostApplauded(
    books: Books,
    day: DayBounds,
    eventIds: string[],
  ): Promise<{ id: string; number: number; count: number }[]> {
    return this.db.rows(sql`
      select p.id, p.number, top.count
      from (
        select b.* from ${books.table(eventIds)}, lateral (
          select photo_id, count(*) from bravos
          where ${IN_BOOK}
            and created_at >= ${new Date(day.start)} and created_at < ${new Date(day.end)}
          group by photo_id) b
        order by count desc, photo_id
      ) top, lateral (select id, number from photos where id = top.photo_id and status <> 'deleted' limit 1) p
      order by top.count desc, top.photo_id limit ${TOP_PHOTOS}`);
  }
}
