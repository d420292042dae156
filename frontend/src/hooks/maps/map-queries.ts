import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { fetchEventMap } from '@/services/maps/map-service';

/** Well within a template's life. */
const REFRESH_MS = 6 * 3_600_000;

/** Where an event's tiles come from, which is asked again when its `courses` change. */
export function useEventMap(eventId: string, courses: unknown) {
  const query = useQuery({
    queryKey: ['event-map', eventId],
    queryFn: () => fetchEventMap(eventId),
    refetchInterval: REFRESH_MS,
    // Saved tiles cannot be drawn without it.
    meta: { store: 'first' },
  });
  const { refetch } = query;
  const askedFor = useRef(courses);
  useEffect(() => {
    if (askedFor.current !== courses) void refetch();
    askedFor.current = courses;
  }, [courses, refetch]);
  return query;
}
