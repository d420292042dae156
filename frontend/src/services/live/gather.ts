export interface Pace {
  /** A batch closes after this long with nothing new, */
  quietMs: number;
  /** or this long after its first item, */
  longestMs: number;
  /** but never sooner than this after the batch before. */
  restMs: number;
}

export interface Gatherer<Item> {
  add(item: Item): void;
  /** Closes the batch now, unless it must rest. */
  hurry(): void;
  stop(): void;
}

/** Turns a rush of items into a few batches. */
export function gather<Item>(
  { quietMs, longestMs, restMs }: Pace,
  take: (batch: Item[]) => void,
): Gatherer<Item> {
  let batch: Item[] = [];
  let openedAt = 0;
  let restedAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    clearTimeout(timer);
    restedAt = performance.now() + restMs;
    const items = batch;
    batch = [];
    if (items.length) take(items);
  }

  return {
    add(item) {
      const now = performance.now();
      if (batch.push(item) === 1) openedAt = now;
      else if (!quietMs) return;
      const due = Math.min(now + quietMs, openedAt + longestMs);
      clearTimeout(timer);
      timer = setTimeout(close, Math.max(due, restedAt, now) - now);
    },
    hurry() {
      if (performance.now() >= restedAt) close();
    },
    stop: () => clearTimeout(timer),
  };
}
