import { availableParallelism } from 'node:os';

/** Images that one process decodes at once. Each holds one of Node's pool threads. */
export const DECODERS = Math.min(4, availableParallelism());

// The others are for files, their syncs and password checks. Node reads this
// when it first needs a thread, which is after the modules have loaded.
process.env.UV_THREADPOOL_SIZE ??= String(DECODERS + 8);
