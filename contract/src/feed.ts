import type { Instant } from './days';
import type { Money } from './money';
import type { OrderType } from './order';
import type { PhotoLinks } from './photo';
import type { Amounts } from './split';

interface FeedEntry {
  id: string;
  createdAt: Instant;
  eventId: string;
  eventName: string;
}

/**
 * A sale, or a refund with a negative net and its other amounts at zero.
 * Amounts are the reader's: their share, or the whole order for an organizer.
 */
export interface MoneyItem extends FeedEntry, Amounts<Money> {
  kind: 'sale' | 'refund';
  orderId: string;
  type: OrderType;
  /** The reader's own share of `net`. */
  ownNet: Money;
  /** `team`: includes other people's money. `share`: part of a larger order. */
  scope: 'own' | 'share' | 'team';
  /** What this adds to the reader's photos sold. */
  photosSold: number;
  /** The photos in the order, or its photos to review. */
  photoCount: number;
  toReview: boolean;
  /** The first three. */
  photos: PhotoLinks[];
}

export interface BravoItem extends FeedEntry {
  kind: 'bravo';
  photo: PhotoLinks & { number: number };
  /** More than 1 once a run is folded; `id` and `createdAt` are then the newest's. */
  count: number;
}

export type FeedItem = MoneyItem | BravoItem;

export const FEED_FILTERS = ['all', 'sales', 'bravos'] as const;
export type FeedFilter = (typeof FEED_FILTERS)[number];

export interface FeedPage<Item = FeedItem> {
  feed: Item[];
  nextCursor: string | null;
}

type FeedPosition = Pick<FeedItem, 'createdAt' | 'kind' | 'id'>;

/** The feed's one order, which the API's cursors follow. Instants are in UTC. */
export function newestFirst(a: FeedPosition, b: FeedPosition): number {
  for (const key of ['createdAt', 'kind', 'id'] as const) {
    if (a[key] !== b[key]) return a[key] < b[key] ? 1 : -1;
  }
  return 0;
}

/** Between two sales, each photo's bravos become one row. */
export function foldBravos(feed: readonly FeedItem[]): FeedItem[] {
  const rows: FeedItem[] = [];
  const run = new Map<string, BravoItem>();
  for (const item of feed) {
    if (item.kind !== 'bravo') {
      run.clear();
      rows.push(item);
      continue;
    }
    const row = run.get(item.photo.id) ?? { ...item, count: 0 };
    if (row.count === 0) rows.push(row);
    row.count += item.count;
    run.set(item.photo.id, row);
  }
  return rows;
}
