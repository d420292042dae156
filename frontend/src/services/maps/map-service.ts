import {
  type EventMap,
  fillTemplate,
  type TileId,
} from '@event-photo-sales/contract';
import { FailedCall, failureOfReply } from '@/services/failure';
import { http } from '@/services/http';

export const fetchEventMap = async (eventId: string): Promise<EventMap> =>
  (await http.get<EventMap>(`/events/${eventId}/map`)).data;

/** Empty where the source has no such tile. */
export async function fetchTile(
  template: string,
  tile: TileId,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const { status, data, headers } = await http.get<ArrayBuffer>(
    fillTemplate(template, tile),
    // An error's body is bytes here, which would read as a lost connection.
    { responseType: 'arraybuffer', validateStatus: null, signal },
  );
  if (status === 204) return new Uint8Array();
  if (status === 200) return new Uint8Array(data);
  throw new FailedCall(
    `Status ${status}`,
    failureOfReply(undefined, headers['retry-after']),
  );
}
