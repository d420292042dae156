import {
  type EventTiles,
  type LatLng,
  tilesAlong,
} from '@event-photo-sales/contract';
import { useEffect, useMemo } from 'react';
import { type Area, checkArea } from '@/services/maps/saved-area';
import { showFailure } from '@/stores/toast.store';

/** What there is to save along the courses, if anything. `useSavedAreas` says how much of it is. */
export function useArea(
  eventId: string,
  lines: LatLng[][],
  tiles: EventTiles | null | undefined,
): Area | undefined {
  const { sourceId, maxZooms } = tiles ?? {};
  const area = useMemo(() => {
    if (!sourceId || !maxZooms) return undefined;
    const wanted = tilesAlong(lines, maxZooms);
    return wanted.length ? { eventId, sourceId, tiles: wanted } : undefined;
  }, [eventId, sourceId, maxZooms, lines]);
  useEffect(() => {
    if (area) checkArea(area).catch(showFailure);
  }, [area]);
  return area;
}
