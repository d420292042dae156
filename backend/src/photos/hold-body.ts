import type { IncomingMessage } from 'node:http';
import { chunksOf, receiveBody } from './receive-body';

/** Well over what the app sends. */
const MAX_HELD_BYTES = 8 * 2 ** 20;
const MAX_HELD_BYTES_IN_ALL = 32 * 2 ** 20;
let heldBytes = 0;

/** A small body is spared the trip to disk and back, while there is room. Any other is given as a file. */
export async function holdBody<T>(
  body: IncomingMessage,
  dataDir: string,
  use: (source: Buffer | string) => Promise<T>,
): Promise<T> {
  const size = Number(body.headers['content-length']);
  const fits =
    size > 0 &&
    size <= Math.min(MAX_HELD_BYTES, MAX_HELD_BYTES_IN_ALL - heldBytes);
  if (!fits) return receiveBody(body, dataDir, use);
  heldBytes += size;
  try {
    // One block, since a body that trickles in is a great many chunks.
    const whole = Buffer.allocUnsafe(size);
    let filled = 0;
    for await (const chunk of chunksOf(body))
      filled += chunk.copy(whole, filled);
    return await use(whole.subarray(0, filled));
  } finally {
    heldBytes -= size;
  }
}
