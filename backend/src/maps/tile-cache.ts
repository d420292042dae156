import { DAY_MS } from '@event-photo-sales/contract';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createHash } from 'node:crypto';
import { readdir, readFile, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { Clock } from '../common/clock';
import { logFailure } from '../common/log';
import { writeDurably } from '../common/write-durably';
import { Settings } from '../settings/settings';
import { MapSettings } from './map-settings';

const FRESH_MS = 30 * DAY_MS;
const BLOCK_BYTES = 4096;
/** A sweep runs each time this share of the limit has been written, and frees twice as much. */
const SWEEP_SHARE = 0.1;

const onDisk = (bytes: number) =>
  Math.max(1, Math.ceil(bytes / BLOCK_BYTES)) * BLOCK_BYTES;

/** Tiles on disk. It keeps no index, so several processes can share the folder. */
@Injectable()
export class TileCache implements OnApplicationShutdown {
  private readonly folder: string;
  private readonly limit: number;
  private readonly underWay = new Map<string, Promise<Buffer>>();
  private writtenSinceSweep = Infinity;
  private sweeps = Promise.resolve();

  constructor(
    { DATA_DIR }: Settings,
    { TILE_CACHE_MB }: MapSettings,
    private readonly clock: Clock,
  ) {
    this.folder = join(DATA_DIR, 'cache', 'tiles');
    this.limit = TILE_CACHE_MB * 1_000_000;
  }

  /** Callers that want the same tile at once share one fetch. */
  get(key: string, fetch: () => Promise<Buffer>): Promise<Buffer> {
    if (!this.underWay.has(key)) {
      const name = createHash('sha256').update(key).digest('hex');
      this.underWay.set(
        key,
        this.load(join(this.folder, name), fetch).finally(() =>
          this.underWay.delete(key),
        ),
      );
    }
    return this.underWay.get(key)!;
  }

  onApplicationShutdown(): Promise<void> {
    return this.sweeps;
  }

  private async load(
    path: string,
    fetch: () => Promise<Buffer>,
  ): Promise<Buffer> {
    const [kept, facts] = await Promise.all([readFile(path), stat(path)]).catch(
      () => [],
    );
    if (kept && facts && this.clock.now() - facts.mtimeMs < FRESH_MS)
      return kept;
    try {
      const data = await fetch();
      await this.keep(path, data).catch((error) =>
        logFailure('A tile could not be cached', error),
      );
      return data;
    } catch (error) {
      if (kept) return kept;
      throw error;
    }
  }

  private async keep(path: string, data: Buffer): Promise<void> {
    const now = new Date(this.clock.now());
    await writeDurably(path, data);
    await utimes(path, now, now);
    this.writtenSinceSweep += onDisk(data.length);
    if (this.writtenSinceSweep < this.limit * SWEEP_SHARE) return;
    this.writtenSinceSweep = 0;
    this.sweeps = this.sweeps
      .then(() => this.sweep())
      .catch((error) => logFailure('The tile cache could not be swept', error));
  }

  /** Deletes the tiles that were fetched longest ago. */
  private async sweep(): Promise<void> {
    const files = [];
    for (const name of await readdir(this.folder)) {
      const path = join(this.folder, name);
      const facts = await stat(path).catch(() => undefined);
      if (facts) files.push({ path, bytes: facts.size, at: facts.mtimeMs });
    }
    let room = this.limit * (1 - 2 * SWEEP_SHARE);
    for (const { path, bytes } of files.sort((a, b) => b.at - a.at)) {
      room -= onDisk(bytes);
      if (room < 0) await rm(path, { force: true });
    }
  }
}
