import sql from 'sql-template-tag';
import type { Database } from '../database/database';
import { migrate, whileMigrating } from '../database/migrate';
import { migrations } from '../database/migrations';
import type { Storage } from '../settings/settings';
import { type Mark, readMark, writeMark } from './data-folder';
import { PAIRING_MIGRATION, requirePair } from './require-pair';

/** Needs an open transaction: the database claims a folder only once the folder's mark is on disk. */
export async function pairFolder(
  db: Database,
  { DATA_DIR, DATABASE_URL }: Storage,
): Promise<void> {
  const { id } = (await db.row<Pick<Mark, 'id'>>(sql`select id from pairing`))!;
  const database = DATABASE_URL ? 'server' : 'embedded';
  const mark = await readMark(DATA_DIR).catch(() => undefined);
  if (mark?.id !== id || mark.database !== database)
    await writeMark(DATA_DIR, { id, database });
  await db.run(sql`update pairing set has_folder = true where not has_folder`);
}

/** Under a new id, so that the former partner of each is refused from then on. */
export const pairAnew = (db: Database, storage: Storage): Promise<void> =>
  whileMigrating(db, async () => {
    // It needs only the first migration. The others wait for the API's next start.
    await migrate(
      db,
      migrations.filter(({ name }) => name === PAIRING_MIGRATION),
    );
    await db.run(sql`update pairing set id = default`);
    await pairFolder(db, storage);
  });

/**
 * Checks the pair, migrates, and pairs what is not yet paired. The id is committed before the
 * folder holds it, so that a start may be killed at any point.
 */
export async function openInstallation(
  db: Database,
  storage: Storage,
): Promise<{ isNew: boolean }> {
  await whileMigrating(db, async () => {
    await requirePair(db, storage);
    await migrate(db);
  });
  return whileMigrating(db, async () => {
    // A process with another folder may have come in between.
    await requirePair(db, storage);
    await pairFolder(db, storage);
    const neverRan = await db.row(
      sql`select from installation where currency = ''`,
    );
    return { isNew: !!neverRan };
  });
}
