import {
  type EventList,
  phaseOf,
  type Visibility,
} from '@event-photo-sales/contract';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchEvent,
  fetchEvents,
  fetchTeamShares,
  saveVisibility,
} from '@/services/events/event-service';
import { FRESH_MS, type LiveTopic } from '@/services/query-cache';

/** Every key here starts with it. */
export const EVENTS_KEY = ['events'];
const LIST_KEY = [...EVENTS_KEY, 'list'];
const eventKey = (id: string) => [...EVENTS_KEY, 'event', id];
const staleOn: LiveTopic[] = ['account', 'event', 'photo', 'sale', 'refund'];

const listQuery = queryOptions({
  queryKey: LIST_KEY,
  queryFn: fetchEvents,
  meta: { staleOn, store: 'first' },
});

export const useEvents = () => useQuery(listQuery);

/** Stores the list when the app starts, so that a QR code is there offline even if Events was never opened. */
export function useEventsPrefetch(): void {
  const client = useQueryClient();
  useEffect(() => void client.prefetchQuery(listQuery), [client]);
}

/** The ids of the nearest races that are not past, as far as the stored list knows. */
export const useNextEventIds = (count: number) =>
  useQuery({
    ...listQuery,
    enabled: false,
    select: ({ events }) =>
      events
        .filter((event) => phaseOf(event, Date.now()) !== 'past')
        .slice(-count)
        .map(({ id }) => id),
  }).data;

/** Starts from the list's copy, so that an event never opened before still opens offline. */
export function useEvent(eventId: string) {
  const list = useQueryClient().getQueryState<EventList>(LIST_KEY);
  return useQuery({
    queryKey: eventKey(eventId),
    queryFn: () => fetchEvent(eventId),
    initialData: () => list?.data?.events.find((event) => event.id === eventId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    // That copy may already have missed a sale.
    staleTime: ({ state }) => (state.dataUpdateCount ? FRESH_MS : 0),
    meta: { staleOn, eventId },
  });
}

export const useTeamShares = (eventId: string) =>
  useQuery({
    queryKey: [...EVENTS_KEY, 'team', eventId],
    queryFn: () => fetchTeamShares(eventId),
    meta: { staleOn, eventId },
  });

export function useSetVisibility(eventId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (visibility: Visibility) => saveVisibility(eventId, visibility),
    onSuccess: async (event) => {
      await client.cancelQueries({ queryKey: eventKey(eventId) });
      client.setQueryData(eventKey(eventId), event);
      void client.invalidateQueries({ queryKey: LIST_KEY });
    },
  });
}
