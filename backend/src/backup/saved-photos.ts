import { join } from 'node:path';
import sql from 'sql-template-tag';
import { DEMO_PREFIX } from '../common/demo-ids';
import type { Database } from '../database/database';
import { PHOTO_SIZES, photoPath, retiredPath } from '../photos/photo-places';
import { type Entry, openEntry } from './write-tar';

/**
 * Street-level and deleted photos come first: their files may be retired at any moment, and then
 * last an hour. Any other stays for weeks after its deletion.
 */
export async function listFileKeys(db: Database): Promise<string[]> {
  const rows = await db.rows<{ key: string }>(sql`
    select file_key as key from (
      select file_key, true as may_go from street_photos
      union all select file_key, status = 'deleted' from photos where not purged) files
    where not starts_with(file_key, ${DEMO_PREFIX})
    group by file_key order by bool_or(may_go) desc, file_key`);
  return rows.map(({ key }) => key);
}

export async function* photoEntries(
  dataDir: string,
  fileKeys: string[],
  onMissing: (path: string) => void,
): AsyncGenerator<Entry> {
  for (const fileKey of fileKeys)
    for (const size of PHOTO_SIZES) {
      const path = photoPath(fileKey, size);
      const entry =
        (await openEntry(join(dataDir, path), path)) ??
        (await openEntry(join(dataDir, retiredPath(fileKey, size)), path));
      if (entry) yield entry;
      else onMissing(path);
    }
}
