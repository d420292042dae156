import type { PhotoEdit, PixelSize } from '@event-photo-sales/contract';

export interface PickedPhoto {
  name: string;
  /** Puts the original's bytes on the shelf. */
  keepAs(file: string): Promise<void>;
}

/** The queue's files, by name: the folder's own path changes when iOS updates the app. */
export interface Shelf {
  names(): Promise<string[]>;
  readText(name: string): Promise<string>;
  /** Whole or not at all. */
  writeText(name: string, text: string): Promise<void>;
  sha256(name: string): Promise<string>;
  /** An address for an image view, good until it is released. */
  link(name: string): Promise<{ uri: string; release(): void }>;
  remove(name: string): Promise<void>;
}

export interface JpegOrder extends PhotoEdit {
  /** After the edit. */
  size: PixelSize;
  quality: number;
}

/** A decoded, upright photo. It is large: close it before opening the next. */
export interface OpenImage extends PixelSize {
  saveJpeg(name: string, order: JpegOrder): Promise<void>;
  close(): void;
}
