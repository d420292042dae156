import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import { defer, firstValueFrom, fromEvent, takeUntil, timeout } from 'rxjs';
import { logFailure } from '../common/log';
import { isOutage } from '../common/outage';
import type { JobClaims } from './job-claims';

const POLL_MS = 2_000;
const OUTAGE_RETRY_MS = 1_000;
const STOP_GRACE_MS = 5_000;

export type Handler<Data> = (data: Data) => Promise<unknown>;
type Write = () => Promise<unknown>;

const rest = (ms: number, signal: AbortSignal) =>
  sleep(ms, undefined, { signal }).catch(() => undefined);

/**
 * Runs a queue's jobs, one at a time. pg-boss's own `work` does not await the
 * write of a job's outcome, so a database fault there would end the process.
 */
export class JobWorker<Data> {
  private readonly cutOff = new AbortController();
  private alarm = new AbortController();
  private stopping = false;
  private working?: Promise<void>;

  constructor(
    private readonly boss: PgBoss,
    private readonly claims: JobClaims,
    private readonly name: string,
    private readonly handle: Handler<Data>,
  ) {}

  start(): void {
    this.working ??= this.work();
  }

  wake(): void {
    this.alarm.abort();
  }

  /** A job that does not end soon goes back to its queue. */
  async stop(): Promise<void> {
    this.stopping = true;
    this.wake();
    const grace = setTimeout(() => this.cutOff.abort(), STOP_GRACE_MS);
    await this.working;
    clearTimeout(grace);
  }

  private async work(): Promise<void> {
    while (!this.stopping) {
      this.alarm = new AbortController();
      // Finds nothing if the database does not answer.
      const [job] = await this.boss.fetch<Data>(this.name, { batchSize: 1 });
      if (!job) {
        await rest(POLL_MS, this.alarm.signal);
        continue;
      }
      await this.insist(() => this.claims.hold(job));
      await this.insist(await this.run(job));
    }
  }

  /** Returns the write that records the outcome. An outage or a stop costs the job none of its tries. */
  private async run(job: PgBoss.Job<Data>): Promise<Write> {
    const { signal } = this.cutOff;
    try {
      signal.throwIfAborted();
      await firstValueFrom(
        defer(() => this.handle(job.data)).pipe(
          timeout(job.expireInSeconds * 1000),
          takeUntil(fromEvent(signal, 'abort')),
        ),
      );
      return () => this.boss.complete(this.name, job.id);
    } catch (error) {
      if (signal.aborted) return () => this.claims.release(job);
      logFailure(`The ${this.name} job failed`, error);
      return isOutage(error)
        ? () => this.claims.release(job)
        : () => this.boss.fail(this.name, job.id, error as Error);
    }
  }

  /** Waits out an outage. After any other fault, the job expires or is swept. */
  private async insist(write: Write): Promise<void> {
    const { signal } = this.cutOff;
    for (;;) {
      try {
        return void (await write());
      } catch (error) {
        if (signal.aborted || !isOutage(error))
          return logFailure(`A ${this.name} job's state was not saved`, error);
        await rest(OUTAGE_RETRY_MS, signal);
      }
    }
  }
}
