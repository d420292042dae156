import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm, utimes } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { resolve } from 'node:path';
import pLimit from 'p-limit';
import { Clock } from '../common/clock';
import { isDemoId } from '../common/demo-ids';
import { DECODERS } from '../common/thread-pool';
import { unlessMissing } from '../common/unless-missing';
import {
  makeFolder,
  writeAllDurably,
  writeDurably,
} from '../common/write-durably';
import { Settings } from '../settings/settings';
import {
  DRAFTS_FOLDER,
  PHOTO_SIZES,
  photoPath,
  type PhotoSize,
  retiredPath,
} from './photo-places';
import { PhotoSettings } from './photo-settings';
import { prepareJpeg } from './prepare-jpeg';
import { receiveBody } from './receive-body';

export interface StoredFile {
  fileKey: string;
  width: number;
  height: number;
  imageKey?: string;
}

type Painter = (fileKey: string, size: PhotoSize) => Promise<Buffer>;

export const draftsFolder = (dataDir: string): string =>
  resolve(dataDir, DRAFTS_FOLDER);

/** The JPEGs under DATA_DIR, by a key of our own making. */
@Injectable()
export class PhotoFiles {
  // Bounds memory: a body is read from disk only in its turn. Two may be writing while the others decode.
  private readonly inTurn = pLimit(DECODERS + 2);
  private painter?: Painter;

  constructor(
    private readonly settings: Settings,
    private readonly photoSettings: PhotoSettings,
    private readonly clock: Clock,
  ) {}

  /** Resolves once both sizes are safely on disk. */
  receive(body: IncomingMessage): Promise<StoredFile> {
    return receiveBody(body, this.settings.DATA_DIR, (source) =>
      this.inTurn(() => this.store(source)),
    );
  }

  /** Demo keys have no upload behind them: they are drawn when first asked for. */
  paintDemoWith(painter: Painter): void {
    this.painter = painter;
  }

  async path(fileKey: string, size: PhotoSize): Promise<string> {
    const path = this.place(fileKey, size);
    const { painter } = this;
    if (painter && isDemoId(fileKey) && !existsSync(path)) {
      await writeDurably(path, await this.inTurn(() => painter(fileKey, size)));
    }
    return path;
  }

  /** For files that a row has named. A backup under way may hold that row, so they last another hour. */
  async retire(fileKey: string): Promise<void> {
    const { DATA_DIR } = this.settings;
    const now = new Date(this.clock.now());
    await makeFolder(draftsFolder(DATA_DIR));
    for (const size of PHOTO_SIZES) {
      const path = this.place(fileKey, size);
      await unlessMissing(utimes(path, now, now));
      await unlessMissing(
        rename(path, resolve(DATA_DIR, retiredPath(fileKey, size))),
      );
    }
  }

  /** For files that no row ever named. */
  async remove(fileKey: string): Promise<void> {
    await Promise.all(
      PHOTO_SIZES.map((size) => rm(this.place(fileKey, size), { force: true })),
    );
  }

  private async store(source: string): Promise<StoredFile> {
    const fileKey = randomUUID();
    const preparing = prepareJpeg(source, this.photoSettings);
    const files = PHOTO_SIZES.map(
      (size) =>
        [
          this.place(fileKey, size),
          preparing.then((jpeg) => jpeg[size]),
        ] as const,
    );
    try {
      await writeAllDurably(
        Object.fromEntries(files),
        draftsFolder(this.settings.DATA_DIR),
      );
    } catch (error) {
      await this.remove(fileKey);
      throw error;
    }
    const { width, height, imageKey } = await preparing;
    return { fileKey, width, height, imageKey };
  }

  private place(fileKey: string, size: PhotoSize): string {
    return resolve(this.settings.DATA_DIR, photoPath(fileKey, size));
  }
}
