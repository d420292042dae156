import { create } from 'zustand';

export interface SavedArea {
  /** Tiles of the area that are still to fetch, and their likely size. */
  missing: number;
  missingBytes: number;
  savedBytes: number;
  /** `incomplete` and `full` say why the last download stopped early. */
  status: 'idle' | 'saving' | 'incomplete' | 'full';
}

/** By event. The saved tiles are the only lasting record: this is counted from them. */
export const useSavedAreas = create<Record<string, SavedArea | undefined>>(
  () => ({}),
);

export const updateSavedArea = (
  eventId: string,
  change: (area: SavedArea) => Partial<SavedArea>,
): void =>
  useSavedAreas.setState(({ [eventId]: known }) => {
    const area: SavedArea = known ?? {
      missing: 0,
      missingBytes: 0,
      savedBytes: 0,
      status: 'idle',
    };
    return { [eventId]: { ...area, ...change(area) } };
  });
