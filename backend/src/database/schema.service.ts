import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { DEMO_PREFIX } from '../common/demo-ids';
import { StartupError } from '../common/startup-error';
import { Settings } from '../settings/settings';
import { Database } from './database';
import { migrations } from './migrations';

@Injectable()
export class SchemaService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  /** One transaction under a lock: processes may start together, or be killed halfway. */
  async bringUpToDate(): Promise<void> {
    await this.db.transaction(async () => {
      await this.db.run(
        sql`select pg_advisory_xact_lock(hashtext('migrations'))`,
      );
      await this.migrate();
      await this.keepCurrency();
    });
  }

  private async migrate(): Promise<void> {
    await this.db.run(
      sql`create table if not exists migrations (name text primary key, executed_at timestamptz not null default now())`,
    );
    const done = new Set(
      (
        await this.db.rows<{ name: string }>(sql`select name from migrations`)
      ).map((row) => row.name),
    );
    for (const migration of migrations) {
      if (done.delete(migration.name)) continue;
      await this.db.execute(migration.sql);
      await this.db.run(
        sql`insert into migrations (name) values (${migration.name})`,
      );
    }
    if (done.size)
      throw new StartupError(
        `This database was written by a later version (migration ${[...done].join(', ')}). Install that version.`,
      );
  }

  /** Amounts are stored without a currency, so another one would relabel them all. */
  private async keepCurrency(): Promise<void> {
    const { CURRENCY } = this.settings;
    const stored = await this.db.row<{ currency: string }>(sql`
      select currency from installation
      where currency <> ${CURRENCY} and exists (select from orders where not starts_with(id, ${DEMO_PREFIX}))`);
    if (stored)
      throw new StartupError(
        `CURRENCY is ${CURRENCY}, but this installation holds orders in ${stored.currency}`,
      );
    await this.db.run(sql`update installation set currency = ${CURRENCY}`);
  }
}
