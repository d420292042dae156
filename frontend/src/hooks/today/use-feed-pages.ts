import {
  type FeedFilter,
  feedSize,
  type TodayView,
} from '@event-photo-sales/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { dayQuery } from '@/services/live/day-cache';
import { createFeedPager } from '@/services/live/feed-pager';
import { onLiveBatch } from '@/services/live/live-batches';

/** How long the stream has to bring what a refresh saw first. */
const GRACE_MS = 2_000;

const agree = (a: TodayView, b: TodayView) =>
  a.net === b.net && feedSize(a, 'all') === feedSize(b, 'all');

/** Pages outlive a refresh of their day, unless it shows that they missed something. */
export function useFeedPages(day: TodayView | undefined, filter: FeedFilter) {
  const client = useQueryClient();
  const { timeZone = '', date = '' } = day ?? {};
  const pager = useMemo(
    () =>
      createFeedPager(filter, () =>
        client.getQueryData(dayQuery(timeZone, date).queryKey),
      ),
    [client, timeZone, date, filter],
  );
  const { head = day, later, error } = useStore(pager.store);
  useEffect(() => onLiveBatch(pager.apply), [pager]);

  const behind = head && day && !agree(head, day);
  useEffect(() => {
    if (!behind) return;
    const timer = setTimeout(pager.reset, GRACE_MS);
    return () => clearTimeout(timer);
  }, [behind, pager]);

  return { head, later, error, loadMore: pager.loadMore, reset: pager.reset };
}
