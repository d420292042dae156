import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { OperatorError } from '../common/operator-error';
import type { Database } from '../database/database';
import type { Settings } from '../settings/settings';
import { copyCluster } from './copy-cluster';
import { withDatabase } from './with-database';

/** The database at one moment. The embedded one has no second connection, so a copy of it is read. */
export async function withSnapshot<T>(
  settings: Settings,
  workFolder: string,
  read: (db: Database) => Promise<T>,
): Promise<T> {
  const inSnapshot = (db: Database) => db.snapshot(() => read(db));
  if (settings.DATABASE_URL) return withDatabase(settings, inSnapshot);
  const cluster = resolve(settings.DATA_DIR, 'database');
  if (!existsSync(cluster))
    throw new OperatorError(
      `${resolve(settings.DATA_DIR)} holds no embedded database. Set the API's own DATABASE_URL.`,
    );
  const copy = join(workFolder, 'database');
  await copyCluster(cluster, copy);
  const result = await withDatabase(
    { ...settings, DATA_DIR: workFolder },
    inSnapshot,
  );
  await rm(copy, { recursive: true });
  return result;
}
