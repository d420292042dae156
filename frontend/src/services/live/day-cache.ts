import {
  advanceDay,
  applyToDay,
  comparisonMayMove,
  type Day,
  type LiveEvent,
  type TodayView,
} from '@event-photo-sales/contract';
import {
  type Query,
  type QueryClient,
  queryOptions,
  replaceEqualDeep,
} from '@tanstack/react-query';
import { reported } from '@/services/error-reporter';
import { useLocalDay } from '@/stores/local-day.store';
import { fetchDay } from '@/services/today/today-service';
import {
  isBehind,
  type PagedDay,
  withEvents,
  withReply,
} from '@/utils/today/paged-day';
import { untilLive, withOvertaken } from './live-batches';

/** How long the stream has to bring to the pages what a refresh saw first. */
const GRACE_MS = 2_000;

export type CachedDay = Query<PagedDay>;

export const dayQuery = (timeZone: string, date: Day) =>
  queryOptions({
    queryKey: ['day', timeZone, date],
    queryFn: ({ client, queryKey }): Promise<PagedDay> =>
      withOvertaken(async () => {
        const reply = await fetchDay({ timeZone, date });
        const caughtUp = () => !isBehind(client.getQueryData(queryKey), reply);
        if (!caughtUp()) await untilLive(caughtUp, GRACE_MS);
        return reply;
      }, applyToDay),
    structuralSharing: (day, reply) =>
      replaceEqualDeep(
        day,
        withReply(day as PagedDay | undefined, reply as TodayView),
      ),
    meta: { store: 'first', staleOn: ['event'] },
  });

/** Joins a request that is under way, such as the first screen's. */
export function readToday(client: QueryClient): Promise<TodayView> {
  const { timeZone, today } = useLocalDay.getState();
  return client.fetchQuery({ ...dayQuery(timeZone, today), staleTime: 0 });
}

export const cachedDays = (client: QueryClient) =>
  client.getQueryCache().findAll({ queryKey: ['day'] }) as CachedDay[];

export const cachedDay = (client: QueryClient, timeZone: string, date: Day) =>
  client
    .getQueryCache()
    .find<PagedDay>({ queryKey: dayQuery(timeZone, date).queryKey });

function cachedToday(client: QueryClient) {
  const { timeZone, today } = useLocalDay.getState();
  return cachedDay(client, timeZone, today);
}

/** Unlike `setQueryData`, this leaves a query that is out of date marked so. */
export function editDay(
  query: CachedDay,
  change: (day: PagedDay) => PagedDay,
): void {
  const data = query.state.data && change(query.state.data);
  if (data !== query.state.data) query.setState({ data });
}

export function applyToCache(client: QueryClient, events: LiveEvent[]): void {
  for (const query of cachedDays(client))
    editDay(query, (day) => withEvents(day, events));
}

/** Records that today's figures were still true at that time. */
export function confirmToday(client: QueryClient, at: number): void {
  const query = cachedToday(client);
  if (query && !query.state.isInvalidated)
    editDay(query, (day) => advanceDay(day, at));
}

/** Each minute: only a request can tell what the stream does not. */
export function passTime(client: QueryClient, connected: boolean): void {
  const query = cachedToday(client);
  const { data, isInvalidated } = query?.state ?? {};
  const now = Date.now();
  if (connected && data && !isInvalidated && !comparisonMayMove(data, now))
    confirmToday(client, now);
  else readToday(client).catch(reported('Reading the day'));
}
