import {
  DAY_MS,
  HOUR_MS,
  isWithin,
  type LiveEvent,
  rowOf,
} from '@event-photo-sales/contract';
import type { Query, QueryClient } from '@tanstack/react-query';
import { cachedDays } from './day-cache';
import { gather } from './gather';

// A stall in the middle of a burst must not count as its end.
const PACE = { quietMs: 800, longestMs: 3_000, restMs: 1_500 };
const LONGEST_DAY_MS = DAY_MS + HOUR_MS;

/** Has queries read again what live events put out of date: in few requests, and only those on screen. */
export function staleQueries(client: QueryClient) {
  const cache = client.getQueryCache();
  const stale = gather<Query>(PACE, (batch) => {
    const due = new Set<Query>();
    for (const query of new Set(batch)) {
      // A reply on its way may predate the change, and cancelling it would starve a slow network.
      if (query.state.fetchStatus === 'fetching') stale.add(query);
      else due.add(query);
    }
    void client.invalidateQueries({ predicate: (query) => due.has(query) });
  });
  const mark = (queries: readonly object[]) =>
    queries.forEach((query) => stale.add(query as Query));

  function concernedBy({ type, data }: LiveEvent): Query[] {
    const topic = type === 'change' ? data.topic : type;
    return cache
      .getAll()
      .filter(
        ({ meta }) =>
          topic === 'account' ||
          (meta?.staleOn?.includes(topic) &&
            (meta.eventId ?? data.eventId) === data.eventId),
      );
  }

  /** A late row moves the next day's "yesterday", and its own day's top photos. */
  function daysBehind(event: LiveEvent) {
    const row = rowOf(event);
    if (!row) return [];
    const at = Date.parse(row.createdAt);
    return cachedDays(client).filter(({ state: { data: day } }) => {
      if (!day) return false;
      const before = Date.parse(day.startsAt) - at;
      return row.kind === 'bravo'
        ? isWithin(row.createdAt, day) && Date.parse(day.endsAt) < Date.now()
        : before > 0 && before <= LONGEST_DAY_MS;
    });
  }

  return {
    after: (event: LiveEvent) =>
      mark([...concernedBy(event), ...daysBehind(event)]),
    all: () => mark(cache.getAll()),
    /** Rows of earlier days were left out. */
    history: () =>
      mark([
        ...cachedDays(client),
        ...cache.findAll({
          predicate: ({ meta }) =>
            ['sale', 'refund', 'bravo'].some((topic) =>
              (meta?.staleOn as string[] | undefined)?.includes(topic),
            ),
        }),
      ]),
    stop: stale.stop,
  };
}
