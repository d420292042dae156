import {
  addDays,
  dayBounds,
  dayOf,
  type FeedQuery,
  QUARTER_MS,
  sameTimeYesterday,
  sum,
  type TodayFeedPage,
  type TodayView,
  toInstant,
  toMoney,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { toWireAmounts } from '../ledger/amounts';
import { BooksService } from '../ledger/books.service';
import { LiveLog } from '../live/live-log';
import { Settings } from '../settings/settings';
import { DayFeed } from './day-feed';
import {
  DayFigures,
  netBetween,
  type RaceFigures,
  toCurve,
} from './day-figures';

@Injectable()
export class TodayService {
  constructor(
    private readonly db: Database,
    private readonly books: BooksService,
    private readonly figures: DayFigures,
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

function toTotals(races: RaceFigures[], currency: string) {
  const total = (
    key: Exclude<keyof RaceFigures, 'eventId' | 'name' | 'team'>,
  ) => sum(races.map((race) => race[key]));
  const amounts = {
    gross: total('gross'),
    commission: total('commission'),
    fees: total('fees'),
    net: total('net'),
  };
  return {
    ...toWireAmounts(amounts, currency),
    refunds: toMoney(
      amounts.gross - amounts.commission - amounts.fees - amounts.net,
      currency,
    ),
    ownNet: toMoney(total('ownNet'), currency),
    team: races.some((race) => race.team),
    salesCount: total('sales'),
    refundCount: total('refundCount'),
    photosSold: total('photos'),
    bravoCount: total('bravos'),
    races: races
      .filter((race) => race.sales || race.refundCount)
      .map(({ eventId, name, net, sales }) => ({
        eventId,
        name,
        net: toMoney(net, currency),
        salesCount: sales,
      })),
  };
}
