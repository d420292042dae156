import type { Day } from './days';
import type { Earnings } from './event';
import type { FeedPage, MoneyItem } from './feed';
import type { Money } from './money';
import type { OrderSource, OrderType } from './order';
import type { Amounts } from './split';

/** One event, or all when it is left out. */
export interface SalesQuery {
  eventId?: string;
}

export interface SalesSlice<Key = string> {
  key: Key;
  salesCount: number;
  net: Money;
}

/** `GET /sales`. Gross − commission − fees − refunds is the net, and each breakdown adds up to it. */
export interface SalesSummary extends Earnings, Amounts<Money> {
  currency: string;
  refunds: Money;
  /** Gross over orders. */
  averageOrder: Money;
  /** No race with a start list counts more buyers than runners. */
  buyerCount: number;
  runnerCount: number;
  /** Buyers over runners, or 0 with no runners. */
  conversion: number;
  byType: SalesSlice<OrderType>[];
  byPaymentMethod: SalesSlice[];
  bySource: SalesSlice<OrderSource>[];
}

export interface SalesWeekQuery extends SalesQuery {
  timeZone: string;
  /** The last of the seven days. By default, the latest with a sale or a refund. */
  until?: Day;
}

export interface SalesDay {
  date: Day;
  net: Money;
  salesCount: number;
}

/** `GET /sales/days`. */
export interface SalesWeek {
  currency: string;
  /** Oldest first, empty ones included. */
  days: SalesDay[];
  /** The `until` of the nearest earlier week that holds money. */
  earlier: Day | null;
}

export interface SalesOrdersQuery extends SalesQuery {
  timeZone: string;
  /** Only that day's. */
  date?: Day;
  cursor?: string;
}

/** `GET /sales/orders`. */
export type SalesOrdersPage = FeedPage<MoneyItem>;
