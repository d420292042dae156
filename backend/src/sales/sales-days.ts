import {
  cursorAfter,
  addDays,
  type Day,
  dayBounds,
  dayOf,
  type FeedPage,
  type MoneyItem,
  type SalesOrdersQuery,
  type SalesWeek,
  type SalesWeekQuery,
  toMoney,
  DAY_MS,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock } from '../common/clock';
import { toPage } from '../common/to-page';
import { Database } from '../database/database';
import { readCursor } from '../ledger/feed-cursor';
import { FeedReader } from '../ledger/feed-reader';
import { Settings } from '../settings/settings';
import type { Scope } from './sales-scope';

const WEEK = 7;
const PAGE_ROWS = 30;

/** Sales day by day, in the phone's zone as on Today. */
@Injectable()
export class SalesDays {
  constructor(
    private readonly db: Database,
    private readonly reader: FeedReader,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async week(
    scope: Scope,
    { timeZone, until }: SalesWeekQuery,
  ): Promise<SalesWeek> {
    const last =
      until ??
      (await this.lastDayWithMoney(scope, timeZone, 'infinity')) ??
      dayOf(this.clock.now(), timeZone);
    const dates = Array.from({ length: WEEK }, (_, index) =>
      addDays(last, index + 1 - WEEK),
    );
    const starts = dates.map(
      (date) => new Date(dayBounds(date, timeZone).start),
    );
    const end = new Date(dayBounds(last, timeZone).end);
    const sums = await this.db.rows<{
      day: number;
      net: number;
      sales: number;
    }>(sql`
      select width_bucket(at, ${starts}::timestamptz[]) - 1 as day, sum(net) as net, sum(sales) as sales
      from ${scope.books.table(scope.eventIds)}, lateral (
        select at, net, sales from ledger_quarters
        where event_id = book.event_id and owner = book.owner and at >= ${starts[0]} and at < ${end} offset 0) q
      group by 1`);
    const currency = this.settings.CURRENCY;
    return {
      currency,
      days: dates.map((date, index) => {
        const { net = 0, sales = 0 } =
          sums.find((sum) => sum.day === index) ?? {};
        return { date, net: toMoney(net, currency), salesCount: sales };
      }),
      earlier: await this.lastDayWithMoney(scope, timeZone, starts[0]!),
    };
  }

  async orders(
    { books, eventIds }: Scope,
    { timeZone, date, cursor }: SalesOrdersQuery,
  ): Promise<FeedPage<MoneyItem>> {
    // An order may be dated a few minutes ahead.
    const { start, end } = date
      ? dayBounds(date, timeZone)
      : { start: 0, end: this.clock.now() + DAY_MS };
    const rows = await this.reader.money(books, {
      eventIds,
      from: new Date(start),
      before: readCursor(cursor, end),
      limit: PAGE_ROWS + 1,
    });
    const [feed, nextCursor] = toPage(rows, PAGE_ROWS, cursorAfter);
    return { feed, nextCursor };
  }

  private async lastDayWithMoney(
    { books, eventIds }: Scope,
    timeZone: string,
    before: Date | 'infinity',
  ): Promise<Day | null> {
    const row = await this.db.row<{ at: Date }>(sql`
      select at from ${books.table(eventIds)}, lateral (
        select at from ledger where event_id = book.event_id and owner = book.owner and at < ${before}
        order by at desc limit 1) l
      order by at desc limit 1`);
    return row ? dayOf(row.at.getTime(), timeZone) : null;
  }
}
