import { create } from 'zustand';
import {
  accountStorage,
  isAccountInUse,
  onAccountChange,
} from '@/services/account-storage';
import type { AccountValues } from '@/services/storage-keys';
import { createTurns } from '@/utils/in-turn';

/**
 * State that shows only once it is stored. Each change starts from what is
 * stored, since a background task or another browser tab may have written it.
 */
function storedState<Name extends 'edits' | 'sharing'>(
  name: Name,
  empty: AccountValues[Name],
) {
  type State = AccountValues[Name];
  const useStore = create<State>(() => empty);
  const inTurn = createTurns();
  onAccountChange(() => inTurn(async () => useStore.setState(empty, true)));
  /** Shows nothing. */
  const peek = async (userId: string): Promise<State> =>
    (await accountStorage(userId).getItem(name)) ?? empty;
  const update = (userId: string, change?: (state: State) => Partial<State>) =>
    inTurn(async () => {
      const stored = await peek(userId);
      const state = { ...stored, ...change?.(stored) };
      if (change) await accountStorage(userId).setItem(name, state);
      if (
        isAccountInUse(userId) &&
        JSON.stringify(state) !== JSON.stringify(useStore.getState())
      )
        useStore.setState(state, true);
      return state;
    });
  return { useStore, peek, update, read: (userId: string) => update(userId) };
}

/** Edits that the server has not answered yet, oldest first. */
export const pendingEdits = storedState('edits', { edits: [] });
export const usePendingEdits = pendingEdits.useStore;

export const sharing = storedState('sharing', {
  share: null,
  stopsOwed: [],
});
export const useSharing = sharing.useStore;
