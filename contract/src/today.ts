import type { Day, Instant } from './days';
import type { FeedFilter, FeedPage } from './feed';
import type { Money } from './money';
import type { PhotoLinks } from './photo';
import type { Amounts } from './split';

export interface TodayQuery {
  timeZone: string;
  date?: Day;
  /** Folds runs of bravos before paging, so that a page holds more sales. */
  fold?: boolean;
}

/** `GET /today/feed`: later pages and filters. */
export interface FeedQuery extends TodayQuery {
  filter?: FeedFilter;
  cursor?: string;
}

export interface CurvePoint {
  /** The hour's start. */
  at: Instant;
  /** The cumulative net at the hour's end. */
  net: Money;
}

export interface RaceEarnings {
  eventId: string;
  name: string;
  net: Money;
  salesCount: number;
}

export interface ApplaudedPhoto extends PhotoLinks {
  number: number;
  /** Bravos on that day. */
  count: number;
}

export interface Snapshot {
  /** The last live event that this reply includes. Later ones are not in it. */
  seq: number;
}

export interface TodayFeedPage extends FeedPage, Snapshot {}

/** `GET /today`. Gross − commission − fees − refunds is the net. */
export interface TodayView extends Amounts<Money>, TodayFeedPage {
  date: Day;
  timeZone: string;
  startsAt: Instant;
  endsAt: Instant;
  /** When these figures were true. */
  asOf: Instant;
  currency: string;
  refunds: Money;
  /** The reader's own share of the net. */
  ownNet: Money;
  /** The figures include other people's money, as an organizer's do. */
  team: boolean;
  salesCount: number;
  refundCount: number;
  photosSold: number;
  bravoCount: number;
  curve: CurvePoint[];
  yesterday: {
    curve: CurvePoint[];
    /** By the time of day of `asOf`; the whole day's when `date` is over. */
    netAtSameTime: Money;
  };
  races: RaceEarnings[];
  topPhotos: ApplaudedPhoto[];
}
