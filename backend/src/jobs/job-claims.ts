import { randomInt } from 'node:crypto';
import { exhaustMap, type Subscription, timer } from 'rxjs';
import sql, { type Sql } from 'sql-template-tag';
import { logFailure } from '../common/log';
import type { Database } from '../database/database';
import { prepared } from '../database/prepared';

const SWEEP_MS = 5_000;
/** After the database's own restart, a live process needs a sweep to show itself again. */
const SWEEPS_UNHELD = 3;
/** "jobs" in ASCII, to keep these advisory locks apart from any other. */
const LOCK_SPACE = 0x6a6f6273;

/** A job's present run. */
const RUN = sql`(id || started_on::text)`;

interface JobId {
  name: string;
  id: string;
}

/**
 * Which process runs which job. A running job bears its holder's key, and the
 * holder keeps a session lock on that key. So a killed process loses its jobs
 * with its connections, while a slow or paused one keeps them.
 */
export class JobClaims {
  private readonly key = randomInt(2 ** 31);
  private readonly lock = sql`pg_advisory_lock_shared(${LOCK_SPACE}, ${this.key})`;
  /** For how many sweeps in a row each run has had no holder. */
  private unheld = new Map<string, number>();
  private sweeps?: Subscription;
  private lastSweep?: Promise<void>;

  constructor(private readonly db: Database) {}

  start(): void {
    const sweep = () =>
      (this.lastSweep = this.sweep().catch((error) =>
        logFailure('Looking for lost jobs failed', error),
      ));
    this.sweeps = timer(0, SWEEP_MS).pipe(exhaustMap(sweep)).subscribe();
  }

  async stop(): Promise<void> {
    this.sweeps?.unsubscribe();
    await this.lastSweep;
  }

  hold({ name, id }: JobId): Promise<number> {
    return this.db.run(prepared`
      update pgboss.job set output = jsonb_build_object('holder', ${this.key}::integer) from ${this.lock}
      where name = ${name} and id = ${id} and state = 'active'`);
  }

  release({ name, id }: JobId): Promise<number> {
    return this.requeue(
      sql`name = ${name} and id = ${id} and output ->> 'holder' = ${this.key}`,
    );
  }

  /** Shows that this process lives, and requeues the jobs of those that do not. */
  private async sweep(): Promise<void> {
    const earlier = this.unheld;
    // The count starts again if the database does not answer.
    this.unheld = new Map();
    await this.db.run(prepared`select ${this.lock}`);
    const runs = await this.db.rows<{ run: string }>(prepared`
      select ${RUN} as run from pgboss.job
      where state = 'active' and not exists (
        select from pg_locks
        where locktype = 'advisory' and classid = ${LOCK_SPACE} and objid::text = output ->> 'holder')`);
    const lost: string[] = [];
    for (const { run } of runs) {
      const sweeps = (earlier.get(run) ?? 0) + 1;
      this.unheld.set(run, sweeps);
      if (sweeps >= SWEEPS_UNHELD) lost.push(run);
    }
    if (lost.length) await this.requeue(sql`${RUN} = any(${lost})`);
  }

  /** Without `started_on`, pg-boss does not count the next run as another try. */
  private requeue(which: Sql): Promise<number> {
    return this.db.run(sql`
      update pgboss.job
      set state = 'retry', started_on = null, output = null, start_after = now() + interval '1 second'
      where state = 'active' and ${which}`);
  }
}
