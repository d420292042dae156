import type { Plan, PlanEdit } from '@event-photo-sales/contract';
import type { QueryClient } from '@tanstack/react-query';
import { say } from '@/i18n/say';
import { useConnection } from '@/stores/connection.store';
import {
  type PendingEdit,
  pendingEdits,
  usePendingEdits,
} from '@/stores/scouting/scouting.store';
import { showToast } from '@/stores/toast.store';
import { newId } from '@/utils/new-id';
import { isAccountInUse } from '@/services/account-storage';
import { toFailure } from '@/services/failure';
import { planKey, sendEdit } from './scouting-service';

const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 60_000;

/** Resolves once the edit is stored. Its id lets the server apply it once, however often it is sent. */
export async function queueEdit(
  userId: string,
  eventId: string,
  edit: PlanEdit,
): Promise<void> {
  const pending = { id: newId(), eventId, edit };
  await pendingEdits.update(userId, ({ edits }) => ({
    edits: [...edits, pending],
  }));
}

/** Resolves once the server has taken or refused the edit, and throws if it must be sent again. */
async function deliver(
  client: QueryClient,
  { id, eventId, edit }: PendingEdit,
): Promise<void> {
  const queryKey = planKey(eventId);
  try {
    const { conflicts, spots, legs } = await sendEdit(eventId, id, edit);
    // A read that began before the edit would bring the old spots back.
    await client.cancelQueries({ queryKey });
    client.setQueryData<Plan>(
      queryKey,
      (plan) => plan && { ...plan, spots, legs },
    );
    const names = spots
      .filter((spot) => conflicts.includes(spot.id))
      .map((spot) => spot.name);
    if (names.length)
      showToast(say('scouting.edits.conflict', { names: names.join(', ') }));
  } catch (error) {
    const { code, transient } = toFailure(error);
    if (transient || code === 'cancelled' || code === 'unauthorized')
      throw error;
    showToast(
      say(
        code === 'unknown_reference' || code === 'not_found'
          ? 'scouting.edits.undoneGone'
          : 'scouting.edits.undone',
      ),
    );
  }
  void client.invalidateQueries({ queryKey });
}

/** Sends the stored edits one at a time, in order, until the returned function is called. */
export function sendEditsInOrder(
  userId: string,
  client: QueryClient,
): () => void {
  let [stopped, sending, calledAgain] = [false, false, false];
  let delay = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function drain() {
    for (;;) {
      const [next] = (await pendingEdits.read(userId)).edits;
      // Sent in another account's name, an edit would be refused, and so lost.
      if (!next || stopped || !isAccountInUse(userId)) return;
      await deliver(client, next);
      await pendingEdits.update(userId, ({ edits }) => ({
        edits: edits.filter(({ id }) => id !== next.id),
      }));
      delay = FIRST_RETRY_MS;
    }
  }

  async function wake() {
    calledAgain = sending;
    if (sending) return;
    sending = true;
    clearTimeout(retry);
    try {
      await drain();
    } catch {
      if (!stopped) retry = setTimeout(wake, delay);
      delay = Math.min(2 * delay, LAST_RETRY_MS);
    }
    sending = false;
    if (calledAgain) void wake();
  }

  const unsubscribes = [
    usePendingEdits.subscribe(wake),
    useConnection.subscribe(({ online }) => online && wake()),
  ];
  void wake();
  return () => {
    stopped = true;
    clearTimeout(retry);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
