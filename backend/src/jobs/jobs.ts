import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import PgBoss from 'pg-boss';
import sql from 'sql-template-tag';
import { logFailure } from '../common/log';
import { Database } from '../database/database';
import { Settings } from '../settings/settings';
import { JobClaims } from './job-claims';
import { type Handler, JobWorker } from './job-worker';

/** pg-boss's own queue, through which each scheduled job passes. */
const SCHEDULER_QUEUE = '__pgboss__send-it';

export type QueueOptions = Omit<PgBoss.Queue, 'name'> & {
  /** Jobs that one process runs at once. */
  concurrency?: number;
  /** Also runs on this schedule, in UTC, on one process. */
  cron?: string;
};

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
  private readonly claims: JobClaims;
  private readonly workers: Pick<JobWorker<never>, 'start' | 'stop'>[] = [];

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
    this.claims = new JobClaims(db);
    this.addWorker<PgBoss.JobInsert>(SCHEDULER_QUEUE, (job) =>
      this.boss.insert([job]),
    );
    // pg-boss backs off for up to a day, long after whatever failed is well again.
    this.define('shorten-backoff', { cron: '*/5 * * * *' }, () =>
      this.endWaitsOver('5 minutes'),
    );
  }

  define<Data extends object>(
    name: string,
    { concurrency = 1, cron, ...options }: QueueOptions,
    handle: Handler<Data>,
  ): Queue<Data> {
    const workers = Array.from({ length: concurrency }, () =>
      this.addWorker(name, handle),
    );
    const wake = () => workers.forEach((worker) => worker.wake());
    this.creations.push(async () => {
      await this.boss.createQueue(name, { name, ...options });
      await this.boss.updateQueue(name, { name, ...options });
      if (cron) await this.boss.schedule(name, cron);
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
    // A JobWorker takes its place.
    await this.boss.offWork(SCHEDULER_QUEUE);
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
    if (!this.settings.RUN_JOBS) return;
    // A start often follows the mending of whatever made them fail.
    await this.endWaitsOver('0');
    this.claims.start();
    for (const worker of this.workers) worker.start();
  }

  async onModuleDestroy(): Promise<void> {
    await Promise.all(this.workers.map((worker) => worker.stop()));
    await this.claims.stop();
    await this.boss.stop({ graceful: false });
    // pg-boss does not wait for its upkeep, and the pool closes next.
    while (this.queries.size) await Promise.allSettled(this.queries);
  }

  private addWorker<Data>(name: string, handle: Handler<Data>) {
    const worker = new JobWorker(this.boss, this.claims, name, handle);
    this.workers.push(worker);
    return worker;
  }

  private endWaitsOver(wait: string): Promise<number> {
    return this.db.run(sql`
      update pgboss.job set start_after = now() where state = 'retry' and start_after > now() + ${wait}::interval`);
  }
}
