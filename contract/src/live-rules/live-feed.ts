import { toInstant } from '../days';
import {
  type FeedFilter,
  type FeedItem,
  type FeedPage,
  foldBravos,
  newestFirst,
} from '../feed';
import type { LiveData, LiveEvent } from '../live';
import type { TodayFeedPage, TodayView } from '../today';

export type DaySpan = Pick<TodayView, 'startsAt' | 'endsAt'>;
export type LiveRow = LiveData['sale' | 'refund' | 'bravo'];

export interface LivePage extends TodayFeedPage {
  /** The cursor that this page was read with. Newer rows belong to earlier pages. */
  cursor?: string;
}

export const isWithin = (at: string, { startsAt, endsAt }: DaySpan): boolean =>
  at >= startsAt && at < endsAt;

export const rowOf = ({ data }: LiveEvent): LiveRow | undefined =>
  'kind' in data ? data : undefined;

/** The day's rows that a snapshot at `seq` lacks, each once, and the `seq` that they bring it to. */
export function rowsAfter(
  seq: number,
  events: readonly LiveEvent[],
  day: DaySpan,
): { seq: number; rows: LiveRow[] } {
  const rows: LiveRow[] = [];
  for (const event of events) {
    const row = rowOf(event);
    if (event.seq <= seq || !row || !isWithin(row.createdAt, day)) continue;
    seq = event.seq;
    rows.push(row);
  }
  return { seq, rows };
}

/** A place in the feed's order. Rows that arrive later cannot shift it. */
export const cursorAfter = ({
  createdAt,
  kind,
  id,
}: Pick<FeedItem, 'createdAt' | 'kind' | 'id'>): string =>
  `${Date.parse(createdAt)}~${kind}~${id}`;

function isPast(cursor: string, row: FeedItem): boolean {
  const [at, kind, id] = cursor.split('~') as [
    string,
    FeedItem['kind'],
    string,
  ];
  return newestFirst(row, { createdAt: toInstant(Number(at)), kind, id }) > 0;
}

function toFeedItem(row: LiveRow): FeedItem {
  if (row.kind !== 'bravo') return row;
  const { applause: _, ...bravo } = row;
  return bravo;
}

/** Each page takes the rows of its own range and after its own `seq`, so pages never overlap. */
export function applyToPage<Page extends LivePage>(
  page: Page,
  events: readonly LiveEvent[],
  day: DaySpan,
): Page {
  const { seq, rows } = rowsAfter(page.seq, events, day);
  if (!rows.length) return page;
  const { cursor, nextCursor } = page;
  const own = rows.filter(
    (row) =>
      (!cursor || isPast(cursor, row)) &&
      !(nextCursor && isPast(nextCursor, row)),
  );
  const feed = own.length
    ? foldBravos([...own.map(toFeedItem), ...page.feed].sort(newestFirst))
    : page.feed;
  return { ...page, seq, feed };
}

/** Leaves the rows past `size` to the next page. It cuts at a sale, which no folded run crosses. */
export function trimPage<Page extends FeedPage>(
  page: Page,
  size: number,
): Page {
  const cut = page.feed.findIndex(
    (row, index) => index >= size - 1 && row.kind !== 'bravo',
  );
  if (cut < 0 || cut === page.feed.length - 1) return page;
  return {
    ...page,
    feed: page.feed.slice(0, cut + 1),
    nextCursor: cursorAfter(page.feed[cut]!),
  };
}

export const joinPages = (
  pages: readonly Pick<FeedPage, 'feed'>[],
  filter: FeedFilter,
): FeedItem[] =>
  foldBravos(
    pages
      .flatMap((page) => page.feed)
      .filter(
        ({ kind }) =>
          filter === 'all' || (kind === 'bravo') === (filter === 'bravos'),
      ),
  );

/** How many sales, refunds and bravos the day's whole feed holds. */
export const feedSize = (day: TodayView, filter: FeedFilter): number =>
  (filter === 'bravos' ? 0 : day.salesCount + day.refundCount) +
  (filter === 'sales' ? 0 : day.bravoCount);
