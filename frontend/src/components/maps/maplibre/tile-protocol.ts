import {
  fillTemplate,
  type TileId,
  type TileLayer,
} from '@event-photo-sales/contract';
import { addProtocol, removeProtocol } from 'maplibre-gl';
import { reported } from '@/services/error-reporter';

const TIMEOUT_MS = { online: 15_000, offline: 1_500 };

export interface TileSupply {
  tiles: { template: string } | null;
  online: boolean;
  readSaved: (tile: TileId) => Promise<string | null>;
  /** Whether every tile of that layer has failed so far. */
  onBlank: (layer: TileLayer, blank: boolean) => void;
}

let opened = 0;

async function load(tile: TileId, supply: TileSupply, abort: AbortController) {
  const saved = await supply.readSaved(tile);
  // Requests that hang would take up the slots that saved tiles need.
  const stop = new AbortController();
  const giveUp = () => stop.abort();
  const timer = setTimeout(
    giveUp,
    TIMEOUT_MS[saved || supply.online ? 'online' : 'offline'],
  );
  abort.signal.addEventListener('abort', giveUp);
  try {
    const reply = await fetch(
      saved ?? fillTemplate(supply.tiles!.template, tile),
      stop,
    );
    return reply.ok ? await reply.arrayBuffer() : undefined;
  } finally {
    clearTimeout(timer);
  }
}

/** Gives one map its tiles: the saved ones first, then the API's. */
export function openTileProtocol(supply: () => TileSupply) {
  const scheme = `tiles${++opened}`;
  const blanks = new Map<TileLayer, boolean>();
  addProtocol(scheme, async ({ url }, abort) => {
    const [, , layer, ...numbers] = url.split('/');
    const [z, x, y] = numbers.map(Number) as [number, number, number];
    const tile = { layer: layer as TileLayer, z, x, y };
    const data = await load(tile, supply(), abort).catch(
      reported('Loading a tile', { expected: true }),
    );
    const blank = !data?.byteLength && blanks.get(tile.layer) !== false;
    if (!abort.signal.aborted && blank !== blanks.get(tile.layer)) {
      blanks.set(tile.layer, blank);
      supply().onBlank(tile.layer, blank);
    }
    // On a 404, MapLibre stretches a wider tile over the gap.
    if (!data?.byteLength)
      throw Object.assign(new Error('No tile'), { status: 404 });
    return { data };
  });
  return {
    templateOf: (layer: TileLayer) => `${scheme}://${layer}/{z}/{x}/{y}`,
    close: () => removeProtocol(scheme),
  };
}
