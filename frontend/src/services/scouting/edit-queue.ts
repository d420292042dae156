import type { Plan, PlanEdit } from '@event-photo-sales/contract';
import type { QueryClient } from '@tanstack/react-query';
import { say } from '@/i18n/say';
import { reportError } from '@/services/error-reporter';
import { toFailure } from '@/services/failure';
import { askedWaitMs, Lane, restAfter } from '@/services/retry';
import type { PendingEdit } from '@/services/storage-keys';
import { useConnection } from '@/stores/connection.store';
import {
  pendingEdits,
  usePendingEdits,
} from '@/stores/scouting/scouting.store';
import { showToast } from '@/stores/toast.store';
import { newId } from '@/utils/new-id';
import { isAccountInUse } from '@/services/account-storage';
import { planKey, sendEdit } from './scouting-service';

const PACE = { firstMs: 1_000, longestMs: 60_000 };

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
    reportError(error, 'Sending a plan edit');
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
  const life = new AbortController();
  const lane = new Lane(
    () => (called || failures ? sendAll : undefined),
    life.signal,
  );
  let called = false;
  let failures = 0;

  async function sendAll(): Promise<number | void> {
    called = false;
    try {
      for (;;) {
        const [next] = (await pendingEdits.read(userId)).edits;
        // Sent in another account's name, an edit would be refused, and so lost.
        if (!next || life.signal.aborted || !isAccountInUse(userId)) break;
        await deliver(client, next);
        await pendingEdits.update(userId, ({ edits }) => ({
          edits: edits.filter(({ id }) => id !== next.id),
        }));
        failures = 0;
      }
      failures = 0;
    } catch (error) {
      reportError(error, 'Sending a plan edit');
      const restMs = restAfter(error, ++failures, PACE);
      // A new edit, or a signal that came back meanwhile, waits only for the server.
      return called ? askedWaitMs(error) : restMs;
    }
  }

  function call(): void {
    called = true;
    lane.hurry();
  }

  const unsubscribes = [
    usePendingEdits.subscribe(call),
    useConnection.subscribe(({ online }) => online && call()),
  ];
  call();
  return () => {
    life.abort();
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
