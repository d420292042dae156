import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { OperatorError } from '../common/operator-error';
import type { Database } from '../database/database';
import { hasEmbeddedDatabase } from '../installation/data-folder';
import {
  requireEmbeddedAllowed,
  requirePair,
} from '../installation/require-pair';
import type { Settings } from '../settings/settings';
import { copyCluster } from './copy-cluster';
import { withDatabase } from './with-database';

/** The database at one moment. The embedded one has no second connection, so a copy of it is read. */
export async function withSnapshot<T>(
  settings: Settings,
  workFolder: string,
  read: (db: Database) => Promise<T>,
): Promise<T> {
  const inSnapshot = (db: Database) =>
    db.snapshot(async () => {
      await requirePair(db, settings);
      return read(db);
    });
  if (settings.DATABASE_URL) return withDatabase(settings, inSnapshot);
  await requireEmbeddedAllowed(settings);
  if (!hasEmbeddedDatabase(settings.DATA_DIR))
    throw new OperatorError(
      `${resolve(settings.DATA_DIR)} holds no data. Use the API's own DATA_DIR and DATABASE_URL.`,
    );
  const copy = join(workFolder, 'database');
  await copyCluster(resolve(settings.DATA_DIR, 'database'), copy);
  const result = await withDatabase(
    { ...settings, DATA_DIR: workFolder },
    inSnapshot,
  );
  await rm(copy, { recursive: true });
  return result;
}
