import { type LiveEvent, MINUTE_MS } from '@event-photo-sales/contract';
import type { QueryClient } from '@tanstack/react-query';
import { useLive } from '@/stores/live/live.store';
import { applyToCache, confirmToday, passTime } from './day-cache';
import { gather } from './gather';
import { isToday } from './is-today';
import { publishLiveBatch } from './live-batches';
import type { Push, PushChannel } from './push-channel';
import { staleQueries } from './stale-queries';

/** At once, then at most ten times a second. */
const PACE = { restMs: 100 };

/** Keeps an account's cached figures, and `useLive`, in step with a channel. */
export function followFigures(
  client: QueryClient,
  channel: PushChannel,
): () => void {
  const stale = staleQueries(client);
  let lastSeq = 0;

  function take(pushes: Push[]): void {
    const events: LiveEvent[] = [];
    const live = { ...useLive.getState() };
    let trueAt = 0;
    for (const push of pushes) {
      if (push.type === 'lost') {
        if (live.connected) trueAt = push.heardAt;
        live.connected = false;
      } else if ('data' in push) {
        if (push.seq <= lastSeq) continue;
        lastSeq = push.seq;
        events.push(push);
        if (push.type === 'sale' && isToday(push)) live.lastSale = push.data;
        if (push.type === 'bravo' && isToday(push)) live.lastBravo = push.data;
      } else {
        // After a restored backup, numbers start lower.
        lastSeq = push.type === 'reload' ? 0 : push.seq;
        if (push.type === 'ready') live.connected = true;
        else if (push.type === 'reload') stale.all();
        else stale.history();
      }
    }
    applyToCache(client, events);
    publishLiveBatch(events);
    events.forEach(stale.after);
    confirmToday(client, live.connected ? Date.now() : trueAt);
    useLive.setState(live);
  }

  const pushes = gather(PACE, take);
  const unsubscribe = channel.subscribe(pushes.add);
  const stopClock = eachMinute(() =>
    passTime(client, useLive.getState().connected),
  );
  return () => {
    unsubscribe();
    pushes.stop();
    stale.stop();
    stopClock();
    useLive.setState({ connected: false }, true);
  };
}

/** Just after each minute turns, so that a new hour shows on time. */
function eachMinute(run: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        wait();
        run();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS) + Math.random() * 3_000,
    );
  };
  wait();
  return () => clearTimeout(timer);
}
