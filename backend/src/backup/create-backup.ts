import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { OperatorError } from '../common/operator-error';
import { syncFolder } from '../common/write-durably';
import { PHOTOS_FOLDER } from '../settings/places';
import type { Settings } from '../settings/settings';
import {
  KEPT_FOLDERS,
  type Progress,
  TABLES_FOLDER,
  type Totals,
} from './archive';
import { saveDatabase } from './save-database';
import { listFileKeys, photoEntries } from './saved-photos';
import { withSnapshot } from './with-snapshot';
import { inWorkFolder } from './work-folder';
import { entriesAt, writeTar } from './write-tar';

interface Saved extends Totals {
  /** Files that a row names, and that were lost before the backup. */
  missing: string[];
}

function requireNew(file: string): void {
  if (existsSync(file))
    throw new OperatorError(`${file} exists already. Choose another name.`);
}

async function writeBackup(
  settings: Settings,
  work: string,
  draft: string,
  progress: Progress,
): Promise<Saved> {
  const { DATA_DIR } = settings;
  const saved: Saved = { rows: 0, files: 0, missing: [] };
  const tables = join(work, TABLES_FOLDER);
  await mkdir(tables);
  // Rows first: a photo's file is on disk before its row, so every saved row finds its file.
  const fileKeys = await withSnapshot(settings, work, async (db) => {
    await saveDatabase(db, tables, (count) =>
      progress('Rows', (saved.rows += count)),
    );
    return listFileKeys(db);
  });
  async function* kept() {
    for (const name of KEPT_FOLDERS)
      yield* name === PHOTOS_FOLDER
        ? photoEntries(DATA_DIR, fileKeys, (path) => saved.missing.push(path))
        : entriesAt(DATA_DIR, name);
  }
  async function* entries() {
    yield* entriesAt(work, TABLES_FOLDER);
    for await (const entry of kept()) {
      if (entry.stats.isFile()) progress('Files', ++saved.files);
      yield entry;
    }
  }
  await writeTar(draft, entries());
  return saved;
}

/** Only reads DATA_DIR, and asks nothing of the API, which may be running, paused or stopped. */
export async function createBackup(
  settings: Settings,
  file: string,
  progress: Progress,
): Promise<Saved> {
  requireNew(file);
  const parent = dirname(resolve(file));
  if (!existsSync(parent))
    throw new OperatorError(`There is no folder ${parent}. Make it first.`);
  return inWorkFolder(parent, async (work) => {
    const draft = join(work, 'draft.tar');
    const saved = await writeBackup(settings, work, draft, progress);
    requireNew(file);
    await rename(draft, file);
    await syncFolder(parent);
    return saved;
  });
}
