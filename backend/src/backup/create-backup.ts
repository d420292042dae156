import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import sql from 'sql-template-tag';
import { create } from 'tar';
import { OperatorError } from '../common/operator-error';
import { syncToDisk } from '../common/write-durably';
import type { Database } from '../database/database';
import { appliedMigrations } from '../database/migrate';
import { createBoss } from '../jobs/jobs';
import type { Settings } from '../settings/settings';
import {
  BACKUP_FORMAT,
  KEPT_FOLDERS,
  type Manifest,
  type Progress,
  TABLES_FOLDER,
  type Totals,
} from './archive';
import { listTables, saveTable } from './tables';
import { withDatabase } from './with-database';

async function saveDatabase(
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

export async function createBackup(
  settings: Settings,
  file: string,
  progress: Progress,
): Promise<Totals> {
  const { DATA_DIR } = settings;
  if (!existsSync(join(DATA_DIR, 'secrets')))
    throw new OperatorError(
      `${resolve(DATA_DIR)} holds no data. Use the API's own DATA_DIR.`,
    );
  if (existsSync(file))
    throw new OperatorError(`${file} exists already. Choose another name.`);
  const folder = join(DATA_DIR, TABLES_FOLDER);
  const draft = `${file}.partial`;
  const totals = { rows: 0, files: 0 };
  try {
    await writeFile(draft, '', { mode: 0o600 });
    await mkdir(folder, { recursive: true });
    // Rows first: a photo's file is on disk before its row, so every saved row finds its file.
    await withDatabase(settings, (db) =>
      db.snapshot(() =>
        saveDatabase(db, folder, (count) =>
          progress('Rows', (totals.rows += count)),
        ),
      ),
    );
    await create(
      {
        file: draft,
        cwd: DATA_DIR,
        portable: true,
        follow: true,
        filter: (path) => !path.endsWith('.tmp'),
        onWriteEntry: ({ type, path }) =>
          type === 'File' &&
          !path.startsWith(TABLES_FOLDER) &&
          progress('Files', ++totals.files),
      },
      [
        TABLES_FOLDER,
        ...KEPT_FOLDERS.filter((name) => existsSync(join(DATA_DIR, name))),
      ],
    );
    await syncToDisk(draft);
    await rename(draft, file);
    return totals;
  } finally {
    await Promise.all(
      [folder, draft].map((path) => rm(path, { recursive: true, force: true })),
    );
  }
}
