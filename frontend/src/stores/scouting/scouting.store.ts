import type { Instant, PlanEdit } from '@event-photo-sales/contract';
import { create } from 'zustand';
import {
  accountStorage,
  isAccountInUse,
  onAccountChange,
} from '@/services/account-storage';
import { createTurns } from '@/utils/in-turn';

/**
 * State that shows only once it is stored. Each change starts from what is
 * stored, since a background task or another browser tab may have written it.
 */
function storedState<State extends object>(key: string, empty: State) {
  const useStore = create<State>(() => empty);
  const inTurn = createTurns();
  onAccountChange(() => inTurn(async () => useStore.setState(empty, true)));
  /** Shows nothing. */
  const peek = async (userId: string): Promise<State> => {
    const text = await accountStorage(userId).getItem(key);
    return text ? JSON.parse(text) : empty;
  };
  const update = (userId: string, change?: (state: State) => Partial<State>) =>
    inTurn(async () => {
      const stored = await peek(userId);
      const state = { ...stored, ...change?.(stored) };
      const text = JSON.stringify(state);
      if (change) await accountStorage(userId).setItem(key, text);
      if (
        isAccountInUse(userId) &&
        text !== JSON.stringify(useStore.getState())
      )
        useStore.setState(state, true);
      return state;
    });
  return { useStore, peek, update, read: (userId: string) => update(userId) };
}

export interface PendingEdit {
  id: string;
  eventId: string;
  edit: PlanEdit;
}

/** Edits that the server has not answered yet, oldest first. */
export const pendingEdits = storedState<{ edits: PendingEdit[] }>(
  'plan-edits.v1',
  { edits: [] },
);
export const usePendingEdits = pendingEdits.useStore;

/** `always` goes on with the phone locked. */
export type SharingReach = 'always' | 'whileOpen';

export interface SharingState {
  share: { eventId: string; endsAt: Instant; reach: SharingReach } | null;
  /** Events whose server has yet to hear that sharing stopped. */
  stopsOwed: string[];
}

export const sharing = storedState<SharingState>('location-sharing.v1', {
  share: null,
  stopsOwed: [],
});
export const useSharing = sharing.useStore;
