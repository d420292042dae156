import type { Day } from '@event-photo-sales/contract';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { LiveTopic } from '@/services/query-cache';
import {
  fetchSalesOrders,
  fetchSalesSummary,
  fetchSalesWeek,
} from '@/services/sales/sales-service';
import { useLocalDay } from '@/stores/local-day.store';

const staleOn: LiveTopic[] = ['sale', 'refund', 'event', 'account'];

export const useSalesSummary = (eventId?: string) =>
  useQuery({
    queryKey: ['sales', 'summary', { eventId }],
    queryFn: () => fetchSalesSummary({ eventId }),
    meta: { staleOn, eventId },
  });

export function useSalesWeek(eventId?: string, until?: Day) {
  const params = { eventId, until, timeZone: useLocalDay().timeZone };
  return useQuery({
    queryKey: ['sales', 'week', params],
    queryFn: () => fetchSalesWeek(params),
    meta: { staleOn, eventId },
  });
}

export function useSalesOrders(eventId?: string, date?: Day) {
  const params = { eventId, date, timeZone: useLocalDay().timeZone };
  return useInfiniteQuery({
    queryKey: ['sales', 'orders', params],
    queryFn: ({ pageParam }) =>
      fetchSalesOrders({ ...params, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.feed),
    meta: { staleOn, eventId },
  });
}

export function useRefreshSales() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: ['sales'] });
}
