/** The tiles saved on this device, by event. */
export interface TileShelf {
  contents(eventId: string): Promise<{ names: string[]; bytes: number }>;
  /** As a `data:` address. */
  read(eventId: string, name: string): Promise<string | null>;
  /** A tile is there whole or not at all. */
  write(
    eventId: string,
    name: string,
    data: Uint8Array<ArrayBuffer>,
  ): Promise<void>;
  /** Every event's, when none is named. */
  remove(eventId?: string): Promise<void>;
}
