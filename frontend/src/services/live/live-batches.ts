import type { LiveEvent } from '@event-photo-sales/contract';

type Listener = (events: LiveEvent[]) => void;

const listeners = new Set<Listener>();

function onLiveBatch(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function publishLiveBatch(events: LiveEvent[]): void {
  listeners.forEach((listener) => listener(events));
}

/** Waits for a batch after which `done` holds, at most that long. */
export const untilLive = (done: () => boolean, longestMs: number) =>
  new Promise<void>((resolve) => {
    const finish = () => {
      clearTimeout(timer);
      stop();
      resolve();
    };
    const timer = setTimeout(finish, longestMs);
    const stop = onLiveBatch(() => done() && finish());
  });

/** A reply may be older than events that overtook it on the way. Those are applied to it. */
export async function withOvertaken<Reply, Result>(
  load: () => Promise<Reply>,
  apply: (reply: Reply, events: LiveEvent[]) => Result,
): Promise<Result> {
  const heard: LiveEvent[][] = [];
  const stop = onLiveBatch((events) => heard.push(events));
  try {
    return apply(await load(), heard.flat());
  } finally {
    stop();
  }
}
