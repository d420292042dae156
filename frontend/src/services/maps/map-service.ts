import {
  type EventMap,
  fillTemplate,
  type TileId,
} from '@event-photo-sales/contract';
import { http } from '@/services/http';

export const fetchEventMap = async (eventId: string): Promise<EventMap> =>
  (await http.get<EventMap>(`/events/${eventId}/map`)).data;

/** Empty where the source has no such tile, undefined when the API refuses. */
export async function fetchTile(
  template: string,
  tile: TileId,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const { status, data } = await http.get<ArrayBuffer>(
    fillTemplate(template, tile),
    // An error's body is bytes here, which would read as a lost connection.
    { responseType: 'arraybuffer', validateStatus: null, signal },
  );
  if (status === 204) return new Uint8Array();
  return status === 200 ? new Uint8Array(data) : undefined;
}
