import { sum } from '@event-photo-sales/contract';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { extract } from 'tar';
import { countOf } from '../common/count-of';
import { OperatorError } from '../common/operator-error';
import type { Database } from '../database/database';
import { appliedMigrations, migrate, requireKnown } from '../database/migrate';
import { migrations } from '../database/migrations';
import { MARK_FILE } from '../installation/data-folder';
import { pairAnew } from '../installation/pairing';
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
import { inBulk, loadTable } from './tables';
import { withDatabase } from './with-database';

const TAR_END = Buffer.alloc(1024);

/** An archive cut between two files would otherwise unpack without complaint. */
async function requireWhole(file: string): Promise<void> {
  const handle = await open(file);
  const position = Math.max(0, (await handle.stat()).size - TAR_END.length);
  const { buffer } = await handle
    .read({ buffer: Buffer.alloc(TAR_END.length, 1), position })
    .finally(() => handle.close());
  if (!buffer.equals(TAR_END))
    throw new OperatorError(`${file} is cut off, or is not a backup`);
}

async function unpack(
  file: string,
  folder: string,
  onFile: () => void,
): Promise<Manifest> {
  try {
    await extract({
      file,
      cwd: folder,
      strict: true,
      onReadEntry: ({ type, path }) =>
        type === 'File' && !path.startsWith(TABLES_FOLDER) && onFile(),
    });
    return JSON.parse(
      await readFile(join(folder, TABLES_FOLDER, 'manifest.json'), 'utf8'),
    ) as Manifest;
  } catch (error) {
    throw new OperatorError(
      `${file} cannot be unpacked as a backup: ${(error as Error).message}`,
    );
  }
}

/** pg-boss reads an unset option as null, but refuses one. */
const withoutNulls = <T extends object>(options: T) =>
  Object.fromEntries(
    Object.entries(options).filter(([, value]) => value !== null),
  ) as T;

async function loadDatabase(
  db: Database,
  manifest: Manifest,
  folder: string,
  progress: Progress,
): Promise<void> {
  // The schema as it was then. The API's next start applies later migrations.
  await migrate(
    db,
    migrations.filter(({ name }) => manifest.migrations.includes(name)),
  );
  let done = 0;
  await inBulk(db, async () => {
    for (const { name, rows } of manifest.tables) {
      const loaded = await loadTable(
        db,
        name,
        join(folder, `${name}.jsonl.gz`),
        (count) => progress('Rows', (done += count)),
      );
      if (loaded !== rows)
        throw new OperatorError(
          `The backup is damaged: table ${name} has ${loaded} of its ${countOf(rows, 'row')}`,
        );
    }
  });
}

export async function restoreBackup(
  settings: Settings,
  file: string,
  progress: Progress,
): Promise<Totals> {
  const { DATA_DIR } = settings;
  if (
    [MARK_FILE, ...KEPT_FOLDERS].some((name) =>
      existsSync(join(DATA_DIR, name)),
    )
  ) {
    throw new OperatorError(
      `${resolve(DATA_DIR)} holds data already. Restore into a new DATA_DIR.`,
    );
  }
  await requireWhole(file);
  const staging = join(DATA_DIR, 'restoring');
  await mkdir(staging, { recursive: true, mode: 0o700 });
  try {
    let files = 0;
    const manifest = await unpack(file, staging, () =>
      progress('Files', ++files),
    );
    if (manifest.format !== BACKUP_FORMAT)
      throw new OperatorError(
        `${file} has backup format ${manifest.format}. Install the version that wrote it.`,
      );
    requireKnown(manifest.migrations);
    await withDatabase(settings, async (db) => {
      if ((await appliedMigrations(db)).length)
        throw new OperatorError(
          'The database is in use already. Restore into a new one.',
        );
      const boss = await createBoss(db, {
        supervise: false,
        schedule: false,
      }).start();
      for (const queue of manifest.queues)
        await boss.createQueue(queue.name, withoutNulls(queue));
      await db.transaction(async () => {
        await loadDatabase(
          db,
          manifest,
          join(staging, TABLES_FOLDER),
          progress,
        );
        await boss.insert(manifest.jobs);
        for (const name of KEPT_FOLDERS)
          if (existsSync(join(staging, name)))
            await rename(join(staging, name), join(DATA_DIR, name));
        await pairAnew(db, settings);
      });
      await boss.stop({ graceful: false });
      await db.execute('analyze');
    });
    return { rows: sum(manifest.tables.map((table) => table.rows)), files };
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}
