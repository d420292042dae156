import {
  blankDay,
  type Day,
  type FeedFilter,
  type FeedItem,
  feedSize,
  joinPages,
  sum,
} from '@event-photo-sales/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { cachedDay, cachedDays, dayQuery } from '@/services/live/day-cache';
import { dropOlder, readOlder } from '@/services/today/feed-pager';
import { useConnection } from '@/stores/connection.store';
import { useLive } from '@/stores/live/live.store';
import { useLocalDay } from '@/stores/local-day.store';
import type { OlderRows, PagedDay } from '@/utils/today/paged-day';

export interface DayQuery {
  /** Includes every live event received so far. Undefined until that day has been loaded once. */
  data: PagedDay | undefined;
  error: unknown;
  /** When `data` was last known to be true. */
  updatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface DayFeedQuery {
  /** Every page loaded so far, newest first, with live rows in place and bravos folded. */
  data: FeedItem[] | undefined;
  error: unknown;
  hasMore: boolean;
  loadMore: () => void;
  /** For a reader who is back at the top: a long feed's later pages are let go, if they can be read again. */
  release: () => void;
  refetch: () => Promise<unknown>;
}

/** Fewer rows than this may not scroll, so the next page is read unasked. */
const SCREENFUL = 10;
/** A feed longer than this is not worth keeping in memory, and in step with every sale, unread. */
const LONG_FEED = 300;
const NOT_PAGED: Omit<OlderRows, 'filter'> = { pages: [] };

/** A day's figures in the phone's zone. */
export function useDay(date: Day): DayQuery {
  const client = useQueryClient();
  const { timeZone, today } = useLocalDay();
  const online = useConnection((connection) => connection.online);
  const connected = useLive((live) => live.connected);
  const query = useQuery(dayQuery(timeZone, date));
  const { data, error, dataUpdatedAt } = query;
  const refetch = () => query.refetch({ cancelRefetch: false });

  // When the day turns, it starts at zero with no wait for a network that may be gone.
  const turned = !data && date === today && (!online || connected);
  const start = useMemo(() => {
    const [earlier] = (turned ? cachedDays(client) : [])
      .flatMap(({ state }) => state.data ?? [])
      .sort((a, b) => Date.parse(b.endsAt) - Date.parse(a.endsAt));
    const blank = earlier && blankDay(date, timeZone, earlier);
    return blank && earlier.endsAt <= blank.startsAt
      ? { data: blank, updatedAt: Date.parse(earlier.asOf) }
      : undefined;
  }, [client, date, timeZone, turned]);

  const updatedAt = data ? Math.max(dataUpdatedAt, Date.parse(data.asOf)) : 0;
  return { data, error, updatedAt, refetch, ...start };
}

/** Derived from the cached day. The first page comes with it, under every filter, and older ones are read on demand. */
export function useDayFeed(date: Day, filter: FeedFilter): DayFeedQuery {
  const client = useQueryClient();
  const { timeZone } = useLocalDay();
  const { data: day, error: dayError, refetch } = useDay(date);
  const { pages, loading, error } =
    day?.older?.filter === filter ? day.older : NOT_PAGED;
  const first = day?.feed;
  const data = useMemo(
    () => first && joinPages([{ feed: first }, ...pages], filter),
    [first, pages, filter],
  );
  const held = sum(data?.map((row) => ('count' in row ? row.count : 1)) ?? []);
  const hasMore =
    !!day && !!(pages.at(-1) ?? day).nextCursor && held < feedSize(day, filter);

  const run = useCallback(
    (step: typeof dropOlder | typeof readOlder) => {
      const query = cachedDay(client, timeZone, date);
      if (query) void step(query, filter);
    },
    [client, timeZone, date, filter],
  );
  useEffect(() => () => run(dropOlder), [run]);
  const short = hasMore && !loading && !error && data!.length < SCREENFUL;
  useEffect(() => {
    if (short) run(readOlder);
  }, [short, pages.length, run]);

  return {
    // No rows yet, with more to come, is not an empty feed.
    data: hasMore && !data!.length ? undefined : data,
    error: day ? error : dayError,
    hasMore,
    loadMore: () => void (hasMore && run(readOlder)),
    release: () => {
      if (data && data.length > LONG_FEED && useConnection.getState().online)
        run(dropOlder);
    },
    refetch: () => {
      if (error) run(readOlder);
      return refetch();
    },
  };
}
