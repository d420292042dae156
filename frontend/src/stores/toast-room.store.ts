import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** From the last resort to the first choice. */
const KINDS = ['app', 'screen', 'chosen', 'modal'] as const;
export type RoomKind = (typeof KINDS)[number];

/** The places now on offer to a toast. It takes the last. */
const useRooms = create<{ rooms: { id: string; kind: RoomKind }[] }>(() => ({
  rooms: [],
}));

/** Offers a room while mounted, and says whether it is the one in use. */
export function useToastRoom(kind: RoomKind, offered = true): boolean {
  const id = useId();
  useLayoutEffect(() => {
    if (!offered) return;
    useRooms.setState(({ rooms }) => ({
      rooms: [...rooms, { id, kind }].sort(
        (a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind),
      ),
    }));
    return () =>
      useRooms.setState(({ rooms }) => ({
        rooms: rooms.filter((room) => room.id !== id),
      }));
  }, [id, kind, offered]);
  return useRooms(({ rooms }) => rooms.at(-1)?.id === id);
}

/** The id of the topmost sheet or dialog, if one is open. */
export const useTopModal = (): string | undefined =>
  useRooms(({ rooms }) => rooms.findLast(({ kind }) => kind === 'modal')?.id);
