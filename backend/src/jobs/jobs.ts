import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import PgBoss from 'pg-boss';
import sql from 'sql-template-tag';
import { logFailure } from '../common/log';
import { Database } from '../database/database';
import { Settings } from '../settings/settings';

export type QueueOptions = Omit<PgBoss.Queue, 'name'> & {
  /** Jobs that one process runs at once. */
  concurrency?: number;
  /** Also runs on this schedule, in UTC, on one process. */
  cron?: string;
};

type Handler<Data> = (
  data: Data,
  job: PgBoss.JobWithMetadata<Data>,
) => Promise<unknown>;

export interface Queue<Data> {
  /** Stored with the open transaction, which it needs. */
  send(data: Data, options?: PgBoss.SendOptions): Promise<void>;
  /** The same for many jobs, in one statement. */
  sendAll(all: Data[]): Promise<void>;
}

export const createBoss = (
  db: Pick<Database, 'execute'>,
  options?: PgBoss.ConstructorOptions,
): PgBoss =>
  new PgBoss({
    ...options,
    db: { executeSql: (text, values) => db.execute(text, values) },
  });

/** Background work, on pg-boss. A service defines its queues when it is constructed. */
@Injectable()
export class Jobs implements OnModuleDestroy {
  private readonly boss: PgBoss;
  private readonly queries = new Set<Promise<unknown>>();
  private readonly creations: (() => Promise<void>)[] = [];
  private readonly starts: (() => Promise<void>)[] = [];

  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {
    const execute: Database['execute'] = (text, values) => {
      const query = db.execute(text, values);
      this.queries.add(query);
      return query.finally(() => this.queries.delete(query));
    };
    this.boss = createBoss({ execute }, { maintenanceIntervalSeconds: 15 });
    this.boss.on('error', (error) =>
      logFailure('The job queue failed', error.message),
    );
    // pg-boss backs off for up to a day, long after whatever failed is well again.
    this.define('shorten-backoff', { cron: '*/5 * * * *' }, () =>
      db.run(
        sql`update pgboss.job set start_after = now() where state = 'retry' and start_after > now() + interval '5 minutes'`,
      ),
    );
  }

  define<Data extends object>(
    name: string,
    { concurrency = 1, cron, ...options }: QueueOptions,
    handle: Handler<Data>,
  ): Queue<Data> {
    const workers: string[] = [];
    const wake = () => workers.forEach((id) => this.boss.notifyWorker(id));
    const work = async (batch: PgBoss.JobWithMetadata<Data>[]) => {
      try {
        for (const job of batch) await handle(job.data, job);
      } catch (error) {
        logFailure(`The ${name} job failed`, error);
        throw error;
      } finally {
        // Otherwise a worker rests for a polling interval after each job.
        wake();
      }
    };
    this.creations.push(async () => {
      await this.boss.createQueue(name, { name, ...options });
      await this.boss.updateQueue(name, { name, ...options });
      if (cron) await this.boss.schedule(name, cron);
    });
    this.starts.push(async () => {
      while (workers.length < concurrency) {
        workers.push(
          await this.boss.work<Data>(
            name,
            { includeMetadata: true, pollingIntervalSeconds: 2 },
            work,
          ),
        );
      }
    });
    const preparing: PgBoss.Db = {
      executeSql: (text, values) =>
        this.db.execute(text, values, { prepare: true }),
    };
    return {
      send: async (data, sendOptions = {}) => {
        this.db.afterCommit(wake);
        await this.boss.send(name, data, { ...sendOptions, db: preparing });
      },
      sendAll: async (all) => {
        if (!all.length) return;
        this.db.afterCommit(wake);
        await this.boss.insert(
          all.map((data) => ({ name, data })),
          { db: preparing },
        );
      },
    };
  }

  /** Creates the queues, so that jobs can be sent. */
  async open(): Promise<void> {
    await this.inTurn(async () => {
      const installed = await this.db.row(
        sql`select where to_regclass('pgboss.version') is not null`,
      );
      if (!installed)
        await this.db.execute(PgBoss.getConstructionPlans('pgboss'));
    });
    await this.boss.start();
    await this.inTurn(async () => {
      for (const create of this.creations) await create();
    });
  }

  /** pg-boss's own set-up fails when two processes start together. */
  private inTurn(work: () => Promise<void>): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.run(sql`select pg_advisory_xact_lock(hashtext('jobs'))`);
      await work();
    });
  }

  async startWorking(): Promise<void> {
    if (this.settings.RUN_JOBS) for (const start of this.starts) await start();
  }

  async onModuleDestroy(): Promise<void> {
    await this.boss.stop({ timeout: 5_000 });
    // pg-boss waits neither for a poll nor for a job to be marked done, and the pool closes next.
    while (this.queries.size) await Promise.allSettled(this.queries);
  }
}
