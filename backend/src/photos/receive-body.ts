import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { ApiError } from '../common/api-error';

const MAX_MEGABYTES = 60;

export const incomingFolder = (dataDir: string): string =>
  join(dataDir, 'incoming');

async function* chunksOf(body: IncomingMessage): AsyncGenerator<Buffer> {
  const limit = MAX_MEGABYTES * 2 ** 20;
  const tooLarge = () =>
    new ApiError('too_large', `The photo is over ${MAX_MEGABYTES} MB`);
  if (Number(body.headers['content-length']) > limit) throw tooLarge();
  let size = 0;
  try {
    // Left open on a refusal, so that the reply can still be sent.
    const chunks: AsyncIterable<Buffer> = body.iterator({
      destroyOnReturn: false,
    });
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > limit) throw tooLarge();
      yield chunk;
    }
  } catch (error) {
    throw body.readableAborted
      ? new ApiError('invalid', 'The body was cut off')
      : error;
  }
}

/** Streams a request's body to a file that lasts as long as `use`. */
export async function receiveBody<T>(
  body: IncomingMessage,
  dataDir: string,
  use: (path: string) => Promise<T>,
): Promise<T> {
  const folder = incomingFolder(dataDir);
  const path = join(folder, randomUUID());
  await mkdir(folder, { recursive: true });
  try {
    await writeFile(path, chunksOf(body));
    return await use(path);
  } finally {
    body.resume();
    await rm(path, { force: true });
  }
}
