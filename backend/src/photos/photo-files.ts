import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { resolve } from 'node:path';
import pLimit from 'p-limit';
import { isDemoId } from '../common/demo-ids';
import { DECODERS } from '../common/thread-pool';
import { writeAllDurably, writeDurably } from '../common/write-durably';
import { Settings } from '../settings/settings';
import { holdBody } from './hold-body';
import { PhotoSettings } from './photo-settings';
import { prepareJpeg } from './prepare-jpeg';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export interface StoredFile {
  fileKey: string;
  width: number;
  height: number;
}

type Painter = (fileKey: string, size: PhotoSize) => Promise<Buffer>;

/** On the photos' own disk, under a name that backups pass over. */
export const draftsFolder = (dataDir: string): string =>
  resolve(dataDir, 'photos/drafts.tmp');

/** The JPEGs under DATA_DIR, by a key of our own making. */
@Injectable()
export class PhotoFiles {
  // Bounds memory: a body on disk is read only in its turn. Two may be writing while the others decode.
  private readonly inTurn = pLimit(DECODERS + 2);
  private painter?: Painter;

  constructor(
    private readonly settings: Settings,
    private readonly photoSettings: PhotoSettings,
  ) {}

  /** Resolves once both sizes are safely on disk. */
  receive(body: IncomingMessage): Promise<StoredFile> {
    return holdBody(body, this.settings.DATA_DIR, (source) =>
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

  async remove(fileKey: string): Promise<void> {
    await Promise.all(
      PHOTO_SIZES.map((size) => rm(this.place(fileKey, size), { force: true })),
    );
  }

  private async store(source: Buffer | string): Promise<StoredFile> {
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
    const { width, height } = await preparing;
    return { fileKey, width, height };
  }

  private place(fileKey: string, size: PhotoSize): string {
    const folder = isDemoId(fileKey)
      ? 'cache/demo'
      : `photos/${fileKey.slice(0, 2)}`;
    return resolve(this.settings.DATA_DIR, folder, `${fileKey}.${size}.jpg`);
  }
}
