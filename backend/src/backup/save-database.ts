import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { OperatorError } from '../common/operator-error';
import type { Database } from '../database/database';
import { appliedMigrations } from '../database/migrate';
import { createBoss } from '../jobs/jobs';
import { BACKUP_FORMAT, type Manifest } from './archive';
import { listTables, saveTable } from './tables';

/** Writes the tables and their manifest. Needs an open snapshot. */
export async function saveDatabase(
  db: Database,
  folder: string,
  onRows: (count: number) => void,
): Promise<void> {
  const migrations = await appliedMigrations(db);
  if (!migrations.length)
    throw new OperatorError(
      "The database is empty. Use the API's own DATA_DIR and DATABASE_URL.",
    );
  const tables = [];
  for (const name of await listTables(db))
    tables.push({
      name,
      rows: await saveTable(db, name, join(folder, `${name}.jsonl.gz`), onRows),
    });
  const queues = (await createBoss(db).getQueues()).filter(
    (queue) => !queue.name.startsWith('__'),
  );
  const jobs = await db.rows<Manifest['jobs'][number]>(sql`
    select name, data, priority, singleton_key as "singletonKey" from pgboss.job
    where state < 'completed' and name = any(${queues.map((queue) => queue.name)}) order by created_on`);
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    migrations,
    tables,
    queues,
    jobs,
  };
  await writeFile(join(folder, 'manifest.json'), JSON.stringify(manifest));
}
