import debounce from 'lodash/debounce';
import throttle from 'lodash/throttle';

export interface Pace {
  /** A batch closes after this long with nothing new, */
  quietMs?: number;
  /** or this long after its first item, */
  longestMs?: number;
  /** but never sooner than this after the batch before. */
  restMs: number;
}

export interface Gatherer<Item> {
  add: (item: Item) => void;
  /** Closes the batch now, unless it must rest. */
  hurry: () => void;
  stop: () => void;
}

/** Turns a rush of items into a few batches. */
export function gather<Item>(
  { quietMs, longestMs, restMs }: Pace,
  take: (batch: Item[]) => void,
): Gatherer<Item> {
  const batch: Item[] = [];
  const close = throttle(() => {
    const items = batch.splice(0);
    if (!items.length) return;
    // lodash counts a rest from the last call, and this makes it count from the batch.
    close();
    take(items);
  }, restMs);
  const settle = debounce(
    close,
    quietMs,
    longestMs ? { maxWait: longestMs } : {},
  );
  return {
    add(item) {
      batch.push(item);
      settle();
    },
    hurry: close,
    stop() {
      settle.cancel();
      close.cancel();
    },
  };
}
