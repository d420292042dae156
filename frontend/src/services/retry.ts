import { toFailure } from './failure';

/** A caller's own delays. */
export interface Pace {
  firstMs: number;
  longestMs: number;
  /** Shortens each rest by up to half, so that a restarted server is not met by every phone at once. */
  jitter?: boolean;
}

/** What the server asked for with a 503 or a 429, or else zero. */
export const askedWaitMs = (error: unknown): number =>
  (toFailure(error).retryAfterSeconds ?? 0) * 1000;

/** A rest doubles with each failure in a row, and is never shorter than the server asked. */
export function restAfter(
  error: unknown,
  failures: number,
  { firstMs, longestMs, jitter }: Pace,
): number {
  const doubled = Math.min(firstMs * 2 ** (failures - 1), longestMs);
  const share = jitter ? 1 - Math.random() / 2 : 1;
  return Math.max(doubled * share, askedWaitMs(error));
}

/** Resolves to the milliseconds to rest before the next, if any. It never rejects. */
export type Task = () => Promise<number | void>;

/** The app's retry loop. Once woken, it runs the tasks that `next` gives, one at a time. */
export class Lane {
  private running?: Promise<void>;
  private endRest?: () => void;

  constructor(
    private readonly next: () => Task | undefined,
    private readonly stopped: AbortSignal,
  ) {}

  wake(): void {
    const task = !this.running && this.take();
    if (task) this.running = Promise.resolve(task).then((it) => this.run(it));
  }

  /** Also cuts a rest short. */
  hurry(): void {
    this.endRest?.();
    this.wake();
  }

  /** Resolves when it has no task left, or is stopped and its last task is over. */
  async drained(): Promise<void> {
    await this.running;
  }

  private take(): Task | undefined {
    return this.stopped.aborted ? undefined : this.next();
  }

  private async run(task?: Task): Promise<void> {
    for (; task && !this.stopped.aborted; task = this.take()) {
      const restMs = await task();
      if (restMs && !this.stopped.aborted) await this.rest(restMs);
    }
    this.running = undefined;
  }

  private rest(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const end = (this.endRest = () => {
        clearTimeout(timer);
        this.stopped.removeEventListener('abort', end);
        resolve();
      });
      const timer = setTimeout(end, ms);
      this.stopped.addEventListener('abort', end);
    });
  }
}
