import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { resolve } from 'node:path';
import pLimit from 'p-limit';
import { isDemoId } from '../common/demo-ids';
import { writeDurably } from '../common/write-durably';
import { Settings } from '../settings/settings';
import { PhotoSettings } from './photo-settings';
import { prepareJpeg } from './prepare-jpeg';
import { receiveBody } from './receive-body';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export interface StoredFile {
  fileKey: string;
  width: number;
  height: number;
}

type Painter = (fileKey: string, size: PhotoSize) => Promise<Buffer>;

/** The JPEGs under DATA_DIR, by a key of our own making. */
@Injectable()
export class PhotoFiles {
  // Leaves some of Node's four pool threads to files and password checks.
  private readonly decoding = pLimit(2);
  private painter?: Painter;

  constructor(
    private readonly settings: Settings,
    private readonly photoSettings: PhotoSettings,
  ) {}

  /** Resolves once both sizes are safely on disk. */
  receive(body: IncomingMessage): Promise<StoredFile> {
    return receiveBody(body, this.settings.DATA_DIR, async (source) => {
      const { full, thumbnail, width, height } = await this.decoding(() =>
        prepareJpeg(source, this.photoSettings),
      );
      const fileKey = randomUUID();
      const writes = [
        writeDurably(this.place(fileKey, 'full'), full),
        writeDurably(this.place(fileKey, 'thumbnail'), thumbnail),
      ];
      try {
        await Promise.all(writes);
      } catch (error) {
        await Promise.allSettled(writes);
        await this.remove(fileKey);
        throw error;
      }
      return { fileKey, width, height };
    });
  }

  /** Demo keys have no upload behind them: they are drawn when first asked for. */
  paintDemoWith(painter: Painter): void {
    this.painter = painter;
  }

  async path(fileKey: string, size: PhotoSize): Promise<string> {
    const path = this.place(fileKey, size);
    const { painter } = this;
    if (painter && isDemoId(fileKey) && !existsSync(path)) {
      await writeDurably(
        path,
        await this.decoding(() => painter(fileKey, size)),
      );
    }
    return path;
  }

  async remove(fileKey: string): Promise<void> {
    await Promise.all(
      PHOTO_SIZES.map((size) => rm(this.place(fileKey, size), { force: true })),
    );
  }

  private place(fileKey: string, size: PhotoSize): string {
    const folder = isDemoId(fileKey)
      ? 'cache/demo'
      : `photos/${fileKey.slice(0, 2)}`;
    return resolve(this.settings.DATA_DIR, folder, `${fileKey}.${size}.jpg`);
  }
}
