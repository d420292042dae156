import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join, resolve } from 'node:path';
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

const nameOf = (fileKey: string, size: PhotoSize) => `${fileKey}.${size}.jpg`;

/** The JPEGs under DATA_DIR, by a key of our own making. */
@Injectable()
export class PhotoFiles {
  // Bounds memory too: a body on disk is read only in its turn.
  private readonly preparing = pLimit(DECODERS);
  private painter?: Painter;

  constructor(
    private readonly settings: Settings,
    private readonly photoSettings: PhotoSettings,
  ) {}

  /** Resolves once both sizes are safely on disk. */
  receive(body: IncomingMessage): Promise<StoredFile> {
    return holdBody(body, this.settings.DATA_DIR, async (source) => {
      const { full, thumbnail, width, height } = await this.preparing(() =>
        prepareJpeg(source, this.photoSettings),
      );
      const fileKey = randomUUID();
      try {
        await writeAllDurably(this.folderOf(fileKey), {
          [nameOf(fileKey, 'full')]: full,
          [nameOf(fileKey, 'thumbnail')]: thumbnail,
        });
      } catch (error) {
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
        await this.preparing(() => painter(fileKey, size)),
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
    return join(this.folderOf(fileKey), nameOf(fileKey, size));
  }

  private folderOf(fileKey: string): string {
    return resolve(
      this.settings.DATA_DIR,
      isDemoId(fileKey) ? 'cache/demo' : `photos/${fileKey.slice(0, 2)}`,
    );
  }
}
