import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import sql from 'sql-template-tag';
import { logFailure } from '../common/log';
import { Settings } from '../settings/settings';
import { Database } from './database';

const EVERY_MS = 10_000;

/** Stands in for autovacuum, which the embedded database lacks. */
@Injectable()
export class HousekeepingService
  implements OnApplicationBootstrap, OnModuleDestroy
{
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  onApplicationBootstrap(): void {
    if (this.settings.DATABASE_URL) return;
    this.timer = setInterval(
      () =>
        void this.tidy().catch((error) => logFailure('Vacuum failed', error)),
      EVERY_MS,
    );
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async tidy(): Promise<void> {
    const changed = await this.db.rows<{ name: string }>(sql`
      select relid::regclass::text as name
      from pg_stat_user_tables join pg_class on pg_class.oid = relid
      where n_mod_since_analyze > 200 + 0.2 * greatest(reltuples, 0)`);
    for (const { name } of changed)
      await this.db.execute(`vacuum analyze ${name}`);
    // Keeps the replay after a kill short.
    if (changed.length) await this.db.execute('checkpoint');
  }
}
