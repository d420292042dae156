import type {
  Day,
  FeedFilter,
  FeedItem,
  TodayView,
} from '@event-photo-sales/contract';
import { useQuery } from '@tanstack/react-query';
import { http } from '../services/http';
import { useLocalDay } from '../stores/local-day.store';

export interface DayQuery {
  /** Includes every live event received so far. Undefined until that day has been loaded once. */
  data: TodayView | undefined;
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
  refetch: () => Promise<unknown>;
}

/** A day's figures in the phone's zone. */
export function useDay(date: Day): DayQuery {
  const { timeZone } = useLocalDay();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['day', timeZone, date],
    queryFn: async () =>
      (
        await http.get<TodayView>('/today', {
          params: { timeZone, date, fold: true },
        })
      ).data,
  });
  return { data, error, updatedAt: dataUpdatedAt, refetch };
}

export function useDayFeed(date: Day, _filter: FeedFilter): DayFeedQuery {
  const { data, error, refetch } = useDay(date);
  return {
    data: data?.feed,
    error,
    hasMore: false,
    loadMore: () => {},
    refetch,
  };
}
