import {
  addDays,
  dayBounds,
  dayOf,
  type FeedQuery,
  QUARTER_MS,
  sameTimeYesterday,
  type TodayFeedPage,
  type TodayView,
  toInstant,
  toMoney,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { BooksService } from '../ledger/books.service';
import { LiveLog } from '../live/live-log';
import { Settings } from '../settings/settings';
import { DayFeed } from './day-feed';
import { netBetween, toCurve, toTotals } from './day-figures';
import { TodayRepository } from './today.repository';

@Injectable()
export class TodayService {
  constructor(
    private readonly db: Database,
    private readonly books: BooksService,
    private readonly figures: TodayRepository,
    private readonly feed: DayFeed,
    private readonly live: LiveLog,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  view(userId: string, query: FeedQuery): Promise<TodayView> {
    const { timeZone } = query;
    const currency = this.settings.CURRENCY;
    const { now, date, day } = this.dayAsked(query);
    const dayBefore = dayBounds(addDays(date, -1), timeZone);
    // A phone whose clock runs a little fast asks for a day that has not begun.
    const sameTime =
      now < day.start
        ? dayBefore.start
        : now < day.end
          ? sameTimeYesterday(now, timeZone)
          : undefined;
    return this.db.snapshot(async () => {
      const books = await this.books.of(userId);
      const races = await this.figures.races(books, day);
      const quarters = await this.figures.quarters(books, {
        start: dayBefore.start,
        end: day.end,
      });
      const wholeUntil =
        sameTime === undefined
          ? dayBefore.end
          : sameTime - (sameTime % QUARTER_MS);
      const rest =
        sameTime === undefined
          ? 0
          : await this.figures.partOfQuarter(books, wholeUntil, sameTime);
      return {
        date,
        timeZone,
        currency,
        startsAt: toInstant(day.start),
        endsAt: toInstant(day.end),
        asOf: toInstant(now),
        seq: await this.live.lastSeq(),
        ...toTotals(races, currency),
        curve: toCurve(quarters, day, now, currency),
        yesterday: {
          curve: toCurve(quarters, dayBefore, now, currency),
          netAtSameTime: toMoney(
            netBetween(quarters, dayBefore.start, wholeUntil) + rest,
            currency,
          ),
        },
        topPhotos: await this.feed.topPhotos(books, day, races),
        ...(await this.feed.page(books, day, races, query)),
      };
    });
  }

  feedPage(userId: string, query: FeedQuery): Promise<TodayFeedPage> {
    const { day } = this.dayAsked(query);
    return this.db.snapshot(async () => {
      const books = await this.books.of(userId);
      const page = await this.feed.page(
        books,
        day,
        await this.figures.races(books, day),
        query,
      );
      return { ...page, seq: await this.live.lastSeq() };
    });
  }

  private dayAsked(query: FeedQuery) {
    const now = this.clock.now();
    const date = query.date ?? dayOf(now, query.timeZone);
    return { now, date, day: dayBounds(date, query.timeZone) };
  }
}
