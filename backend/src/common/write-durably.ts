import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

type Content = Uint8Array | string;

export async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path, 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Makes new names in a folder survive a power cut, once they are `written`. Windows has no such call. */
export async function syncFolder(
  path: string,
  written?: Promise<unknown>,
): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  try {
    await written;
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Like `Promise.all`, but a failure leaves nothing under way. */
async function allFinished(steps: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(steps);
  await Promise.all(steps);
}

/** A new folder's own name is kept by its parent. */
export async function makeFolder(folder: string): Promise<void> {
  const path = resolve(folder);
  // Cheaper than a trip to the thread pool, for what is nearly always so.
  if (existsSync(path)) return;
  const first = await mkdir(path, { recursive: true });
  for (let at = path; first && at.length >= first.length; at = dirname(at))
    await syncFolder(dirname(at));
}

async function writeWhole(
  path: string,
  content: Content | Promise<Content>,
  drafts: string,
): Promise<void> {
  const temporary = join(drafts, `${randomUUID()}.tmp`);
  const file = await open(temporary, 'w');
  try {
    await file.writeFile(await content);
    await file.sync();
    await allFinished([file.close(), rename(temporary, path)]);
  } catch (error) {
    await file.close().finally(() => rm(temporary, { force: true }));
    throw error;
  }
}

/**
 * Files of one folder, by path. Each appears whole or not at all, from a draft
 * in a folder of the same disk. Drafts are opened while their content is still
 * being made, which shortens the wait after it.
 */
export async function writeAllDurably(
  files: Record<string, Content | Promise<Content>>,
  drafts: string,
): Promise<void> {
  const entries = Object.entries(files);
  const folder = dirname(entries[0]![0]);
  const write = async () => {
    await allFinished([...new Set([folder, drafts])].map(makeFolder));
    const written = allFinished(
      entries.map(([path, content]) => writeWhole(path, content, drafts)),
    );
    await allFinished([written, syncFolder(folder, written)]);
  };
  await allFinished([...entries.map(async ([, content]) => content), write()]);
}

export const writeDurably = (path: string, content: Content): Promise<void> =>
  writeAllDurably({ [path]: content }, dirname(path));
