import sql from 'sql-template-tag';
import { OperatorError } from '../common/operator-error';
import type { Database } from './database';
import { migrations } from './migrations';

export async function appliedMigrations(db: Database): Promise<string[]> {
  if (!(await db.row(sql`select where to_regclass('migrations') is not null`)))
    return [];
  return (
    await db.rows<{ name: string }>(
      sql`select name from migrations order by name`,
    )
  ).map((row) => row.name);
}

export function requireKnown(names: string[]): void {
  const unknown = names.find(
    (name) => !migrations.some((migration) => migration.name === name),
  );
  if (unknown)
    throw new OperatorError(
      `This data was written by a later version (migration ${unknown}). Install that version.`,
    );
}

/** One transaction under a lock: processes may start together, or be killed halfway. */
export function whileMigrating<T>(
  db: Database,
  work: () => Promise<T>,
): Promise<T> {
  return db.transaction(async () => {
    await db.run(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
    return work();
  });
}

export function migrate(db: Database, wanted = migrations): Promise<void> {
  return whileMigrating(db, async () => {
    await db.run(
      sql`create table if not exists migrations (name text primary key, executed_at timestamptz not null default now())`,
    );
    const done = await appliedMigrations(db);
    requireKnown(done);
    for (const migration of wanted.filter(({ name }) => !done.includes(name))) {
      await db.execute(migration.sql);
      await db.run(
        sql`insert into migrations (name) values (${migration.name})`,
      );
    }
  });
}
