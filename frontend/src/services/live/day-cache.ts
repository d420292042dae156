import {
  advanceDay,
  applyToDay,
  comparisonMayMove,
  type Day,
  type LiveEvent,
  type TodayView,
  trimPage,
} from '@event-photo-sales/contract';
import {
  type Query,
  type QueryClient,
  queryOptions,
} from '@tanstack/react-query';
import { useLocalDay } from '@/stores/local-day.store';
import { fetchDay } from '@/services/today/today-service';
import { withOvertaken } from './live-batches';

/** Keeps the stored day small, however long the app stays open. */
const CACHED_ROWS = 100;

export type CachedDay = Query<TodayView>;

export const dayQuery = (timeZone: string, date: Day) =>
  queryOptions({
    queryKey: ['day', timeZone, date],
    queryFn: () =>
      withOvertaken(() => fetchDay({ timeZone, date }), applyToDay),
    meta: { store: 'first', staleOn: ['event'] },
  });

function todayQuery() {
  const { timeZone, today } = useLocalDay.getState();
  return dayQuery(timeZone, today);
}

/** Joins a request that is under way, such as the first screen's. */
export const readToday = (client: QueryClient): Promise<TodayView> =>
  client.fetchQuery({ ...todayQuery(), staleTime: 0 });

export const cachedDays = (client: QueryClient) =>
  client.getQueryCache().findAll({ queryKey: ['day'] }) as CachedDay[];

const cachedToday = (client: QueryClient) =>
  client.getQueryCache().find<TodayView>({ queryKey: todayQuery().queryKey });

/** Unlike `setQueryData`, this leaves a query that is out of date marked so. */
function edit(query: CachedDay, change: (day: TodayView) => TodayView): void {
  const data = query.state.data && change(query.state.data);
  if (data !== query.state.data) query.setState({ data });
}

export function applyToCache(client: QueryClient, events: LiveEvent[]): void {
  for (const query of cachedDays(client))
    edit(query, (day) => trimPage(applyToDay(day, events), CACHED_ROWS));
}

/** Records that today's figures were still true at that time. */
export function confirmToday(client: QueryClient, at: number): void {
  const query = cachedToday(client);
  if (query && !query.state.isInvalidated)
    edit(query, (day) => advanceDay(day, at));
}

/** Each minute: only a request can tell what the stream does not. */
export function passTime(client: QueryClient, connected: boolean): void {
  const query = cachedToday(client);
  const { data, isInvalidated } = query?.state ?? {};
  const now = Date.now();
  if (connected && data && !isInvalidated && !comparisonMayMove(data, now))
    confirmToday(client, now);
  else readToday(client).catch(() => undefined);
}
