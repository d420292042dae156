import type {
  Amounts,
  Day,
  OrderSource,
  OrderType,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import type { Books } from '../ledger/books';

export interface Scope {
  books: Books;
  eventIds: string[];
}

export interface TotalRow extends Amounts {
  type: OrderType;
  paymentMethod: string;
  source: OrderSource;
  sales: number;
}

export interface Turnout {
  startDate: Day;
  endDate: Day;
  timeZone: string;
  runners: number;
  buyers: number;
}

/** Sums read from the ledger's running totals. */
@Injectable()
export class SalesRepository {
  constructor(private readonly db: Database) {}

  eventsLeftWithEarnings(books: Books): Promise<{ id: string }[]> {
    return this.db.rows(sql`
      select distinct event_id as id from ${books.rowsOf('ledger_totals')} t where event_id <> all(${books.joined})`);
  }

  totals({ books, eventIds }: Scope): Promise<TotalRow[]> {
    return this.db.rows(sql`
      select type, payment_method as "paymentMethod", source, sum(sales) as sales,
        sum(gross) as gross, sum(commission) as commission, sum(fees) as fees, sum(net) as net
      from ${books.rowsOf('ledger_totals')} t where event_id = any(${eventIds}) group by 1, 2, 3`);
  }

  turnout(books: Books, eventIds: readonly string[]): Promise<Turnout[]> {
    return this.db.rows(sql`
      select start_date as "startDate", end_date as "endDate", time_zone as "timeZone", runner_count as runners,
        coalesce((select buyers from ledger_buyer_counts where event_id = e.id and owner = book.owner), 0) as buyers
      from ${books.table(eventIds)} join events e on e.id = book.event_id`);
  }

  /** `day` is an index of `starts`. */
  days(
    { books, eventIds }: Scope,
    starts: Date[],
    end: Date,
  ): Promise<{ day: number; net: number; sales: number }[]> {
    return this.db.rows(sql`
      select width_bucket(at, ${starts}::timestamptz[]) - 1 as day, sum(net) as net, sum(sales) as sales
      from ${books.table(eventIds)}, lateral (
        select at, net, sales from ledger_quarters
        where event_id = book.event_id and owner = book.owner and at >= ${starts[0]} and at < ${end} offset 0) q
      group by 1`);
  }

  lastEntry(
    { books, eventIds }: Scope,
    before: Date | 'infinity',
  ): Promise<{ at: Date } | undefined> {
    return this.db.row(sql`
      select at from ${books.table(eventIds)}, lateral (
        select at from ledger where event_id = book.event_id and owner = book.owner and at < ${before}
        order by at desc limit 1) l
      order by at desc limit 1`);
  }
}
