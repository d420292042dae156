import {
  addDays,
  addEarnings,
  cursorAfter,
  DAY_MS,
  dayBounds,
  dayOf,
  type FeedPage,
  type MoneyItem,
  phaseOf,
  type SalesOrdersQuery,
  type SalesSummary,
  type SalesWeek,
  type SalesWeekQuery,
  toMoney,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { toPage } from '../common/to-page';
import { Database } from '../database/database';
import { RaceEarningsRepository } from '../events/race-earnings.repository';
import { BooksService } from '../ledger/books.service';
import { readCursor } from '../ledger/feed-cursor';
import { FeedReader } from '../ledger/feed-reader';
import { Settings } from '../settings/settings';
import { toConversion, toTotals } from './sales-figures';
import { SalesRepository, type Scope } from './sales.repository';

const WEEK = 7;
const PAGE_ROWS = 30;

/** Days are those of the phone's zone, as on Today. */
@Injectable()
export class SalesService {
  constructor(
    private readonly db: Database,
    private readonly sales: SalesRepository,
    private readonly books: BooksService,
    private readonly earnings: RaceEarningsRepository,
    private readonly reader: FeedReader,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  summary(userId: string, eventId?: string): Promise<SalesSummary> {
    const currency = this.settings.CURRENCY;
    return this.read(userId, eventId, async (scope) => {
      const { books } = scope;
      // Over all events, conversion leaves out start lists that the user has lost, and runners who could not buy yet.
      const races = await this.sales.turnout(
        books,
        eventId ? [eventId] : books.joined,
      );
      const now = this.clock.now();
      const counted = races.filter(
        (race) => eventId || race.buyers || phaseOf(race, now) !== 'upcoming',
      );
      return {
        currency,
        ...addEarnings(await this.earnings.of(books, eventId), currency),
        ...toTotals(await this.sales.totals(scope), currency),
        ...toConversion(counted),
      };
    });
  }

  week(
    userId: string,
    { eventId, timeZone, until }: SalesWeekQuery,
  ): Promise<SalesWeek> {
    return this.read(userId, eventId, async (scope) => {
      const lastDayWithMoney = async (before: Date | 'infinity') => {
        const entry = await this.sales.lastEntry(scope, before);
        return entry ? dayOf(entry.at.getTime(), timeZone) : null;
      };
      const last =
        until ??
        (await lastDayWithMoney('infinity')) ??
        dayOf(this.clock.now(), timeZone);
      const dates = Array.from({ length: WEEK }, (_, index) =>
        addDays(last, index + 1 - WEEK),
      );
      const starts = dates.map(
        (date) => new Date(dayBounds(date, timeZone).start),
      );
      const end = new Date(dayBounds(last, timeZone).end);
      const sums = await this.sales.days(scope, starts, end);
      const currency = this.settings.CURRENCY;
      return {
        currency,
        days: dates.map((date, index) => {
          const { net = 0, sales = 0 } =
            sums.find((sum) => sum.day === index) ?? {};
          return { date, net: toMoney(net, currency), salesCount: sales };
        }),
        earlier: await lastDayWithMoney(starts[0]!),
      };
    });
  }

  orders(
    userId: string,
    { eventId, timeZone, date, cursor }: SalesOrdersQuery,
  ): Promise<FeedPage<MoneyItem>> {
    return this.read(userId, eventId, async ({ books, eventIds }) => {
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
    });
  }

  /** Reads, at one moment, one of the user's events, or else all of them and those that they left with earnings. */
  private read<T>(
    userId: string,
    eventId: string | undefined,
    work: (scope: Scope) => Promise<T>,
  ): Promise<T> {
    return this.db.snapshot(async () => {
      const books = await this.books.of(userId);
      if (eventId !== undefined) {
        if (!books.joined.includes(eventId)) throw notFound('event');
        return work({ books, eventIds: [eventId] });
      }
      const left = await this.sales.eventsLeftWithEarnings(books);
      return work({
        books,
        eventIds: [...books.joined, ...left.map((event) => event.id)],
      });
    });
  }
}
