import { type FeedItem, newestFirst } from '@event-photo-sales/contract';

export const feedKey = ({ kind, id }: FeedItem): string => `${kind}:${id}`;

/**
 * What a reader who has scrolled goes on seeing: the rows that they had, in the
 * same places, then any older pages. The rest is counted as unseen.
 */
export function holdFeed(held: FeedItem[], latest: FeedItem[]) {
  const waiting = new Map(latest.map((item) => [feedKey(item), item]));
  const rows = held.map((item) => {
    const current = waiting.get(feedKey(item));
    waiting.delete(feedKey(item));
    return current ?? item;
  });
  const oldest = held.at(-1);
  const older = [...waiting.values()].filter(
    (item) => !oldest || newestFirst(oldest, item) < 0,
  );
  return { rows: [...rows, ...older], unseen: waiting.size - older.length };
}
