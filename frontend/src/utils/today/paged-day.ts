import {
  applyToDay,
  applyToPage,
  type FeedFilter,
  feedSize,
  type LiveEvent,
  type LivePage,
  type TodayView,
  trimPage,
} from '@event-photo-sales/contract';
import { feedKey } from './held-feed';

/** Keeps the stored day small, however long the app stays open. */
const FIRST_PAGE_ROWS = 100;

/** The feed past its first page, under one filter. It is never stored. */
export interface OlderRows {
  filter: FeedFilter;
  pages: LivePage[];
  /** Identifies the request under way. */
  loading?: symbol;
  error?: unknown;
}

/** The one copy of a day's figures and rows. While it has `older`, its first page must keep its last row. */
export interface PagedDay extends TodayView {
  older?: OlderRows;
}

export function withoutOlder(day: PagedDay): TodayView {
  const { older, ...first } = day;
  return trimPage(older ? first : day, FIRST_PAGE_ROWS);
}

export function withEvents(day: PagedDay, events: LiveEvent[]): PagedDay {
  const { older } = day;
  const next = applyToDay(day, events);
  if (!older) return withoutOlder(next);
  if (next === day) return day;
  const pages = older.pages.map((page) => applyToPage(page, events, day));
  return { ...next, older: { ...older, pages } };
}

const agree = (a: TodayView, b: TodayView) =>
  a.net === b.net && feedSize(a, 'all') === feedSize(b, 'all');

/** Whether a reply holds rows that the stream has yet to bring to the pages. */
export const isBehind = (day: PagedDay | undefined, reply: TodayView) =>
  !!day?.older && day.seq < reply.seq && !agree(day, reply);

/** Pages outlive a refresh of their day, unless it shows that they missed something. */
export function withReply(
  day: PagedDay | undefined,
  reply: TodayView,
): PagedDay {
  // After a restored backup, numbers start lower.
  if (!day?.older || reply.seq < day.seq || !agree(day, reply)) return reply;
  const reread = new Map(reply.feed.map((row) => [feedKey(row), row]));
  // The end of the reply's page may cut a run of bravos short.
  const feed = day.feed.map(
    (row) => (row.kind !== 'bravo' && reread.get(feedKey(row))) || row,
  );
  return { ...reply, feed, nextCursor: day.nextCursor, older: day.older };
}
