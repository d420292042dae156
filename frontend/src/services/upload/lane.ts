/** Resolves to the milliseconds to rest before the next, if any. It never rejects. */
export type Task = () => Promise<number | void>;

/** Runs the tasks that `next` gives, one at a time, whenever it is woken. */
export class Lane {
  private running?: Promise<void>;
  private rest?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly next: () => Task | undefined,
    private readonly stopped: AbortSignal,
  ) {}

  wake(): void {
    if (this.running || this.rest || this.stopped.aborted) return;
    const task = this.next();
    if (!task) return;
    this.running = Promise.resolve()
      .then(task)
      .then((restMs) => {
        this.running = undefined;
        if (!restMs || this.stopped.aborted) this.wake();
        else this.rest = setTimeout(() => this.hurry(), restMs);
      });
  }

  /** Cuts a rest short. */
  hurry(): void {
    clearTimeout(this.rest);
    this.rest = undefined;
    this.wake();
  }

  /** Once stopped: resolves when the last task is over. */
  async drained(): Promise<void> {
    clearTimeout(this.rest);
    await this.running;
  }
}
