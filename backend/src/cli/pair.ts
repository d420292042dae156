import { resolve } from 'node:path';
import { withDatabase } from '../backup/with-database';
import { appliedMigrations } from '../database/migrate';
import { hasEmbeddedDatabase } from '../installation/data-folder';
import { Mismatch } from '../installation/mismatch';
import { pairAnew } from '../installation/pairing';
import { readSettings } from '../settings/read-settings';
import { Settings } from '../settings/settings';

export async function pair(): Promise<void> {
  const settings = readSettings(Settings, process.env);
  if (!settings.DATABASE_URL && !hasEmbeddedDatabase(settings.DATA_DIR))
    throw new Mismatch('nothingToPair', settings);
  await withDatabase(settings, async (db) => {
    if (!(await appliedMigrations(db)).length)
      throw new Mismatch('nothingToPair', settings);
    await pairAnew(db, settings);
  });
  console.log(`Paired ${resolve(settings.DATA_DIR)} with the database`);
}
