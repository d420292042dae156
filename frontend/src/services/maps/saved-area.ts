import {
  estimateBytes,
  type TileId,
  type TileLayer,
} from '@event-photo-sales/contract';
import { reportError } from '@/services/error-reporter';
import { Lane, restAfter, type Task } from '@/services/retry';
import { useConnection } from '@/stores/connection.store';
import {
  type SavedArea,
  updateSavedArea,
  useSavedAreas,
} from '@/stores/maps/saved-area.store';
import { onSessionEnd } from '@/stores/session.store';
import { fetchEventMap, fetchTile } from './map-service';
import { tileShelf } from './tile-shelf';

const AT_ONCE = 4;
const TRIES = 3;
const PACE = { firstMs: 500, longestMs: 500 };
/** After this many tiles in a row, a layer's server is taken to be down. */
const FAILURES_TO_SKIP_LAYER = 4;

export interface Area {
  eventId: string;
  sourceId: string;
  tiles: TileId[];
}

const downloads = new Map<string, AbortController>();

onSessionEnd(() => {
  [...downloads.keys()].forEach(pauseArea);
  useSavedAreas.setState({}, true);
});

const nameOf = (sourceId: string, { layer, z, x, y }: TileId) =>
  [sourceId, layer, z, x, y].join('.');

export const readSavedTile = (
  eventId: string,
  sourceId: string,
  tile: TileId,
) =>
  tileShelf
    .read(eventId, nameOf(sourceId, tile))
    .catch((error) => reportError(error, 'Reading a saved tile') ?? null);

async function countMissing({ eventId, sourceId, tiles }: Area) {
  const { names, bytes } = await tileShelf.contents(eventId);
  const saved = new Set(names);
  const missing = tiles.filter((tile) => !saved.has(nameOf(sourceId, tile)));
  updateSavedArea(eventId, () => ({
    missing: missing.length,
    missingBytes: estimateBytes(missing),
    savedBytes: bytes,
  }));
  return missing;
}

/** Finds out what is saved. A download under way keeps its own count. */
export async function checkArea(area: Area): Promise<void> {
  if (!downloads.has(area.eventId)) await countMissing(area);
}

/** Tries a few times, waiting out a lost connection. */
async function persevere<T>(
  attempt: () => Promise<T>,
  signal: AbortSignal,
): Promise<T | undefined> {
  let result: T | undefined;
  let failures = 0;
  const task: Task = async () => {
    if (failures && !useConnection.getState().online) return PACE.firstMs;
    try {
      result = await attempt();
    } catch (error) {
      reportError(error, 'Saving a map');
      if (++failures < TRIES) return restAfter(error, failures, PACE);
    }
  };
  const lane = new Lane(
    () => (result === undefined && failures < TRIES ? task : undefined),
    signal,
  );
  lane.wake();
  await lane.drained();
  return result;
}

async function download(
  area: Area,
  signal: AbortSignal,
): Promise<SavedArea['status']> {
  const { eventId, sourceId } = area;
  const missing = await countMissing(area);
  // The stored template may have expired.
  const source = (await persevere(() => fetchEventMap(eventId), signal))?.tiles;
  if (source?.sourceId !== sourceId) return 'incomplete';
  const failures: Record<TileLayer, number> = {
    standard: 0,
    aerial: 0,
    relief: 0,
  };
  const queue = [...missing].reverse();
  let saved = 0;

  const work = async () => {
    for (let next; !signal.aborted && (next = queue.pop());) {
      const tile = next;
      if (failures[tile.layer] >= FAILURES_TO_SKIP_LAYER) continue;
      const data = await persevere(
        () => fetchTile(source.template, tile, signal),
        signal,
      );
      failures[tile.layer] = data ? 0 : failures[tile.layer] + 1;
      if (!data || signal.aborted) continue;
      await tileShelf.write(eventId, nameOf(sourceId, tile), data);
      if (signal.aborted) return;
      saved++;
      updateSavedArea(eventId, ({ missingBytes, savedBytes }) => ({
        missing: missing.length - saved,
        missingBytes: missingBytes - estimateBytes([tile]),
        savedBytes: savedBytes + data.length,
      }));
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return saved < missing.length ? 'incomplete' : 'idle';
}

/** Fetches what is missing, so it also resumes. It goes on after the screen is left. */
export async function saveArea(area: Area): Promise<void> {
  const { eventId } = area;
  if (downloads.has(eventId)) return;
  const controller = new AbortController();
  downloads.set(eventId, controller);
  updateSavedArea(eventId, () => ({ status: 'saving' }));
  // Only the device's storage throws.
  const status = await download(area, controller.signal).catch(
    (error) => reportError(error, 'Saving a map') ?? ('full' as const),
  );
  if (controller.signal.aborted) return;
  pauseArea(eventId);
  updateSavedArea(eventId, () => ({ status }));
}

export function pauseArea(eventId: string): void {
  downloads.get(eventId)?.abort();
  downloads.delete(eventId);
  updateSavedArea(eventId, () => ({ status: 'idle' }));
}

export async function deleteArea(area: Area): Promise<void> {
  pauseArea(area.eventId);
  await tileShelf.remove(area.eventId);
  await countMissing(area);
}
