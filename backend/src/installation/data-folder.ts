// What DATA_DIR says of itself.
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { OperatorError } from '../common/operator-error';
import { unlessMissing } from '../common/unless-missing';
import { writeDurably } from '../common/write-durably';
import { PHOTOS_FOLDER, secretPath } from '../settings/places';

export const MARK_FILE = 'installation.json';

/** Names the folder's database. A folder of 0.1.0 has none. */
export interface Mark {
  id: string;
  database: 'embedded' | 'server';
}

export async function readMark(dataDir: string): Promise<Mark | undefined> {
  const path = resolve(dataDir, MARK_FILE);
  const text = await unlessMissing(readFile(path, 'utf8'));
  if (text === undefined) return undefined;
  try {
    return JSON.parse(text) as Mark;
  } catch {
    throw new OperatorError(
      `${path} is damaged. Check DATA_DIR and DATABASE_URL, then run \`event-photo-sales pair\` to write it again.`,
    );
  }
}

export async function writeMark(dataDir: string, mark: Mark): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeDurably(resolve(dataDir, MARK_FILE), `${JSON.stringify(mark)}\n`);
}

/** A volume that is not mounted leaves an empty folder of that name. */
export const hasEmbeddedDatabase = (dataDir: string): boolean =>
  existsSync(resolve(dataDir, 'database/PG_VERSION'));

export async function photoKeysIn(dataDir: string): Promise<string[]> {
  const photos = resolve(dataDir, PHOTOS_FOLDER);
  if (!existsSync(photos)) return [];
  return (await readdir(photos, { recursive: true }))
    .filter((path) => path.endsWith('.full.jpg'))
    .map((path) => basename(path, '.full.jpg'));
}

/** Whether an API has run on a folder that has no mark. */
export const wasUsed = async (dataDir: string): Promise<boolean> =>
  existsSync(secretPath(dataDir, 'token-secret')) ||
  (await photoKeysIn(dataDir)).length > 0;
