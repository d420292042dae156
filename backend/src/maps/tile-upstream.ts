import { fillTemplate, type TileId } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import readBody from 'raw-body';
import { ApiError, unavailable } from '../common/api-error';
import { log } from '../common/log';
import { MapSettings } from './map-settings';
import { toTerrarium } from './terrarium';
import type { TileSource, UpstreamLayer } from './tile-source';

const MAX_REPLY_BYTES = 2_000_000;
const MAX_WAITING = 200;
const HALF_EQUATOR_METRES = 20_037_508.342789244;
const SIGNATURES = {
  'image/png': /^\x89PNG/,
  'image/jpeg': /^\xff\xd8\xff/,
  'image/webp': /^RIFF.{4}WEBP/s,
};

/** By its first bytes: a WMS server sends its errors as XML with status 200. */
export const imageTypeOf = (data: Buffer): string | undefined =>
  Object.entries(SIGNATURES).find(([, start]) =>
    start.test(data.toString('latin1', 0, 12)),
  )?.[0];

function mercatorBox({ z, x, y }: TileId): number[] {
  const metres = (line: number) =>
    ((2 * line) / 2 ** z - 1) * HALF_EQUATOR_METRES;
  return [metres(x), -metres(y + 1), metres(x + 1), -metres(y)];
}

/** Asks a source's server for one tile, politely and within a time limit. */
@Injectable()
export class TileUpstream {
  private readonly inTurn = pLimit(16);
  private readonly nextStart = new Map<UpstreamLayer, number>();
  private waiting = 0;

  constructor(private readonly settings: MapSettings) {}

  /** An empty buffer means that the source has no such tile. */
  async fetch(source: TileSource, tile: TileId): Promise<Buffer> {
    if (this.waiting >= MAX_WAITING)
      throw new ApiError(
        'too_many_requests',
        `${MAX_WAITING} tiles are already on their way`,
        2,
      );
    const layer = source[tile.layer]!;
    const url = fillTemplate(layer.url, { ...tile, bbox: mercatorBox(tile) });
    const signal = AbortSignal.timeout(
      this.settings.TILE_TIMEOUT_SECONDS * 1000,
    );
    this.waiting++;
    try {
      await sleep(this.delayFor(layer), undefined, { signal });
      const data = await this.inTurn(() => this.download(url, signal));
      if (!data.length) return data;
      if (tile.layer === 'relief' && source.relief?.encoding === 'float32')
        return await toTerrarium(data);
      if (!imageTypeOf(data)) throw new Error('The reply is not an image');
      return data;
    } catch (error) {
      // The address may hold an operator's key, so it stays out of the log.
      const reason = (error as Error).message.replace(url, 'its address');
      log.warn({ source: source.id, ...tile, reason }, 'A tile server failed');
      throw unavailable('The tile server did not send this tile');
    } finally {
      this.waiting--;
    }
  }

  private delayFor(layer: UpstreamLayer): number {
    if (!layer.requestsPerSecond) return 0;
    const now = performance.now();
    const start = Math.max(now, this.nextStart.get(layer) ?? 0);
    // A request that will time out before its turn takes none.
    if (start - now < this.settings.TILE_TIMEOUT_SECONDS * 1000)
      this.nextStart.set(layer, start + 1000 / layer.requestsPerSecond);
    return start - now;
  }

  private async download(url: string, signal: AbortSignal): Promise<Buffer> {
    const { status, body } = await fetch(url, {
      signal,
      redirect: 'error',
      headers: { 'user-agent': 'event-photo-sales' },
    });
    if (status !== 200) {
      await body?.cancel();
      if (status === 404 || status === 204) return Buffer.alloc(0);
      throw new Error(`Status ${status}`);
    }
    const stream = Readable.fromWeb(body as ReadableStream);
    return readBody(stream, { limit: MAX_REPLY_BYTES }).finally(() =>
      stream.destroy(),
    );
  }
}
