import { createWriteStream, type Stats } from 'node:fs';
import { type FileHandle, open, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Header, Pax } from 'tar';
import { unlessMissing } from '../common/unless-missing';

const BLOCK = 512;
const CHUNK_BYTES = 2 ** 20;

/** A file or a folder. It is open already, so it may be renamed or removed before it is read. */
export interface Entry {
  path: string;
  handle: FileHandle;
  stats: Stats;
}

/** Undefined if nothing is at `source`. */
export async function openEntry(
  source: string,
  path: string,
): Promise<Entry | undefined> {
  const handle = await unlessMissing(open(source));
  return handle && { path, handle, stats: await handle.stat() };
}

/** That file, or that folder with all it holds but drafts. */
export async function* entriesAt(
  root: string,
  path: string,
): AsyncGenerator<Entry> {
  const entry = await openEntry(join(root, path), path);
  if (entry) yield entry;
  if (!entry?.stats.isDirectory()) return;
  for (const name of await readdir(join(root, path)))
    if (!name.endsWith('.tmp')) yield* entriesAt(root, `${path}/${name}`);
}

function* headerOf(path: string, stats: Stats, size: number) {
  const header = new Header({
    path,
    size,
    type: stats.isDirectory() ? 'Directory' : 'File',
    mode: (stats.mode | 0o600) & 0o755,
    mtime: stats.mtime,
  });
  if (header.encode()) yield new Pax({ path, size }).encode();
  yield header.block!;
}

async function* blocksOf({ path, handle, stats }: Entry) {
  try {
    const size = stats.isDirectory() ? 0 : stats.size;
    yield* headerOf(path, stats, size);
    for (let left = size; left;) {
      const { buffer, bytesRead } = await handle.read(
        Buffer.allocUnsafe(Math.min(left, CHUNK_BYTES)),
      );
      if (!bytesRead) throw new Error(`${path} shrank while it was read`);
      left -= bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
    yield Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK);
  } finally {
    await handle.close();
  }
}

/** tar's own packer takes paths, and fails if one goes between its listing and its reading. */
export function writeTar(
  file: string,
  entries: AsyncIterable<Entry>,
): Promise<void> {
  return pipeline(
    async function* () {
      for await (const entry of entries) yield* blocksOf(entry);
      yield Buffer.alloc(2 * BLOCK);
    },
    createWriteStream(file, {
      mode: 0o600,
      highWaterMark: 4 * CHUNK_BYTES,
      flush: true,
    }),
  );
}
