import type { PhotoEdit, PixelSize } from '@event-photo-sales/contract';

export interface PickedPhoto {
  name: string;
  /** Puts the original's bytes on the shelf. */
  keepAs: (file: string) => Promise<void>;
}

/** Why a pick may hold fewer photos than the user wanted. */
export type Shortfall =
  | { cause: 'limit'; count: number }
  | { cause: 'cloud'; names: string[] }
  | { cause: 'stopped' | 'stuck' };

export interface PhotoPick {
  photos: PickedPhoto[];
  shortfall?: Shortfall;
}

/** Opens the picker. The signal says that its answer is no longer awaited. */
export type Picker = (unwanted: AbortSignal) => Promise<PhotoPick>;

/** The queue's files, by name: the folder's own path changes when iOS updates the app. */
export interface Shelf {
  names(): Promise<string[]>;
  readText(name: string): Promise<string>;
  /** Whole or not at all. */
  writeText(name: string, text: string): Promise<void>;
  readBytes(name: string): Promise<Uint8Array<ArrayBuffer>>;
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
