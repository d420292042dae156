// Refuses a folder and a database that are not each other's. Nothing here writes.
import sql from 'sql-template-tag';
import { DEMO_PREFIX } from '../common/demo-ids';
import type { Database } from '../database/database';
import { appliedMigrations } from '../database/migrate';
import type { Storage } from '../settings/settings';
import {
  hasEmbeddedDatabase,
  photoKeysIn,
  readMark,
  wasUsed,
} from './data-folder';
import { Mismatch } from './mismatch';

export const PAIRING_MIGRATION = '015-installation';

async function refuseIfUsed(storage: Storage): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = storage;
  const mark = await readMark(DATA_DIR);
  if (!mark && !(await wasUsed(DATA_DIR))) return;
  if (!DATABASE_URL)
    throw new Mismatch(mark ? 'embeddedMissing' : 'noDatabase', storage);
  const embedded = mark
    ? mark.database === 'embedded'
    : hasEmbeddedDatabase(DATA_DIR);
  throw new Mismatch(embedded ? 'notMoved' : 'serverEmpty', storage);
}

/** Comes before the embedded database is opened, which would make a missing one. */
export async function requireEmbeddedAllowed(storage: Storage): Promise<void> {
  if ((await readMark(storage.DATA_DIR))?.database === 'server')
    throw new Mismatch('urlForgotten', storage);
  if (!hasEmbeddedDatabase(storage.DATA_DIR)) await refuseIfUsed(storage);
}

/** With no mark to go by, as after 0.1.0, photos tell: their keys are random. */
async function couldBeItsFolder(
  db: Database,
  { DATA_DIR, DATABASE_URL }: Storage,
): Promise<boolean> {
  const keys = await photoKeysIn(DATA_DIR);
  if (keys.length)
    return !!(await db.row(sql`
      select from (select file_key from photos union all select file_key from street_photos) files
      where file_key in (select unnest(${keys}::text[])) limit 1`));
  if (!DATABASE_URL) return true;
  const wouldHaveLeftFiles = (await wasUsed(DATA_DIR))
    ? sql`select from photos where status <> 'deleted' and not starts_with(file_key, ${DEMO_PREFIX})`
    : sql`select from installation where currency <> ''`;
  return !(await db.row(sql`${wouldHaveLeftFiles} limit 1`));
}

export async function requirePair(
  db: Database,
  storage: Storage,
): Promise<void> {
  const applied = await appliedMigrations(db);
  if (!applied.length) return refuseIfUsed(storage);
  const mark = await readMark(storage.DATA_DIR);
  const pairing = applied.includes(PAIRING_MIGRATION)
    ? await db.row<{ id: string; hasFolder: boolean }>(
        sql`select id, has_folder as "hasFolder" from pairing`,
      )
    : undefined;
  if (mark) {
    if (mark.id !== pairing?.id)
      throw new Mismatch('otherInstallation', storage);
    return;
  }
  // An embedded database is in its folder, even if the mark was lost.
  const taken = storage.DATABASE_URL && pairing?.hasFolder;
  if (taken || !(await couldBeItsFolder(db, storage)))
    throw new Mismatch('otherFolder', storage);
}
