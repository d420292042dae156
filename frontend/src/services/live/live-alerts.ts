import { MINUTE_MS } from '@event-photo-sales/contract';
import { AppState } from 'react-native';
import { reported } from '@/services/error-reporter';
import { deviceStorage } from '@/services/storage';
import { usePreferences } from '@/stores/preferences.store';
import { claimAlert, saveMark, setMark } from './alert-mark';
import { describeBurst } from './describe-alert';
import { gather, type Gatherer } from './gather';
import { isToday } from './is-today';
import { askToNotify } from './notification-permission';
import { showAlert } from './notifier';
import type { AlertEvent, AlertType, PushChannel } from './push-channel';

const PACE = { quietMs: 500, longestMs: 3_000, restMs: 4_000 };
const SAVE_PACE = { restMs: 1_000 };
/** Events of one type within this long share one notification, which sounds once. */
const BURST_MS = MINUTE_MS;

const inBackground = () => AppState.currentState === 'background';

let asking: Promise<unknown> | undefined;

/** The app asks by itself only once. Settings can ask again. */
function askOnce(): Promise<unknown> {
  const ask = async () => {
    if (inBackground() || (await deviceStorage.getItem('askedToNotify')))
      return;
    await deviceStorage.setItem('askedToNotify', true);
    await askToNotify();
  };
  return (asking ??= ask().finally(() => (asking = undefined)));
}

/** Raises a notification for today's events, of the types that are on. */
export function followAlerts(
  userId: string,
  channel: PushChannel,
  currencyOf: () => string | undefined,
): () => void {
  const desks = new Map<AlertType, Gatherer<AlertEvent>>();
  const saves = gather(SAVE_PACE, () => void saveMark(userId));
  let stopped = false;

  function openDesk(type: AlertType): Gatherer<AlertEvent> {
    let burst = { since: -Infinity, events: [] as AlertEvent[] };
    const raise = async (events: AlertEvent[]) => {
      const quiet = Date.now() - burst.since < BURST_MS;
      burst = quiet
        ? { ...burst, events: [...burst.events, ...events] }
        : { since: Date.now(), events };
      const id = `${type}-${burst.events[0]!.seq}`;
      const text = describeBurst(burst.events, currencyOf()!);
      await Promise.all([askOnce(), saveMark(userId)]);
      if (!stopped && usePreferences.getState().notifications[type])
        await showAlert({ ...text, id, userId, quiet });
    };
    // A notification that the system refuses costs nothing: the figures have it.
    return gather(
      PACE,
      (events) => void raise(events).catch(reported('Raising an alert')),
    );
  }

  const unsubscribe = channel.subscribe((push, alert) => {
    const currency = currencyOf();
    if (push.type === 'lost' || !currency) return;
    saves.add(push.seq);
    if (!('data' in push)) {
      // Started in the background, the app leaves what it missed to the task's summary.
      if (push.type === 'reload' || !inBackground())
        setMark({ seq: push.seq, currency });
      return;
    }
    if (!claimAlert(push.seq, currency) || !alert || !isToday(push)) return;
    const event = push as AlertEvent;
    if (!desks.has(event.type)) desks.set(event.type, openDesk(event.type));
    const desk = desks.get(event.type)!;
    desk.add(event);
    // Android stops timers in the background.
    if (inBackground()) desk.hurry();
  });
  return () => {
    stopped = true;
    unsubscribe();
    [saves, ...desks.values()].forEach((desk) => desk.stop());
  };
}
