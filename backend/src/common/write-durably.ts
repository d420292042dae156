import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';

type Content = Uint8Array | string;

export async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Makes new names in a folder survive a power cut. Windows has no such call. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/** A new folder's name is kept by its parent. */
async function syncNewFolders(first: string, last: string): Promise<void> {
  for (
    let folder = last;
    folder.length >= first.length;
    folder = dirname(folder)
  )
    await syncFolder(dirname(folder));
}

async function writeWhole(path: string, data: Content): Promise<void> {
  const temporary = `${path}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporary, data, { flush: true });
    await rename(temporary, path);
  } catch (error) {
    await rm(temporary, { force: true });
    throw error;
  }
}

/** Each file appears whole or not at all. On a failure too, no write is left under way. */
export async function writeAllDurably(
  folder: string,
  files: Record<string, Content>,
): Promise<void> {
  const path = resolve(folder);
  const created = await mkdir(path, { recursive: true });
  const steps = Object.entries(files).map(([name, data]) =>
    writeWhole(join(path, name), data),
  );
  if (created) steps.push(syncNewFolders(created, path));
  await Promise.allSettled(steps);
  await Promise.all(steps);
  await syncFolder(path);
}

export const writeDurably = (path: string, data: Content): Promise<void> =>
  writeAllDurably(dirname(path), { [basename(path)]: data });
