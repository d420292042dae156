import type { LiveEvent, LiveSignal } from '@event-photo-sales/contract';
import type { NotificationPrefs } from '@/stores/preferences.store';

/** `lost` says when the channel was last heard; it tries again by itself. */
export type Push = LiveEvent | LiveSignal | { type: 'lost'; heardAt: number };

/** `alert` is false for a silent type and for one that is off. The figures take both. */
export type PushHandler = (push: Push, alert: boolean) => void;

export interface PushChannel {
  subscribe(handler: PushHandler): () => void;
  setPrefs(prefs: NotificationPrefs): void;
}

export type AlertType = keyof NotificationPrefs;
export type AlertEvent = Extract<LiveEvent, { type: AlertType }>;

export const isWanted = (
  push: Push,
  prefs?: NotificationPrefs,
): push is AlertEvent => prefs?.[push.type as AlertType] === true;

/** A channel over a source, which runs for as long as anyone is subscribed. */
export function channelOver(
  source: (emit: (push: Push) => void) => () => void,
): PushChannel {
  const handlers = new Set<PushHandler>();
  let prefs: NotificationPrefs | undefined;
  let stop: () => void;
  const emit = (push: Push) =>
    handlers.forEach((handler) => handler(push, isWanted(push, prefs)));
  return {
    setPrefs: (next) => void (prefs = next),
    subscribe(handler) {
      if (handlers.add(handler).size === 1) stop = source(emit);
      return () => {
        if (handlers.delete(handler) && !handlers.size) stop();
      };
    },
  };
}
