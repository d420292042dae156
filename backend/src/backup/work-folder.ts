import { rmSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const WHOLE = { recursive: true, force: true, maxRetries: 3 };
/** With the host, since machines may share a disk. The process id follows. */
const PREFIX = `backup.partial-${hostname()}-`;

function hasEnded(pid: number): boolean {
  try {
    process.kill(pid, 0);
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

async function removeLeftovers(parent: string): Promise<void> {
  for (const name of await readdir(parent)) {
    const pid =
      name.startsWith(PREFIX) &&
      /^(\d+)-\w{6}$/.exec(name.slice(PREFIX.length))?.[1];
    if (pid && hasEnded(Number(pid))) await rm(join(parent, name), WHOLE);
  }
}

/** A private folder that goes when the work ends or, after a kill, with the next backup. */
export async function inWorkFolder<T>(
  parent: string,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  // Another user's leftovers are no reason to fail.
  await removeLeftovers(parent).catch(() => undefined);
  const folder = await mkdtemp(join(parent, `${PREFIX}${process.pid}-`));
  const remove = () => {
    rmSync(folder, WHOLE);
    for (const signal of SIGNALS) process.off(signal, stop);
  };
  const stop = (signal: string) => {
    remove();
    process.kill(process.pid, signal);
  };
  for (const signal of SIGNALS) process.on(signal, stop);
  return work(folder).finally(remove);
}
