import { constants } from 'node:fs';
import {
  chmod,
  copyFile,
  mkdir,
  readdir,
  readFile,
  rm,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OperatorError } from '../common/operator-error';
import { unlessMissing } from '../common/unless-missing';

const CONTROL = 'global/pg_control';
const WAL = 'pg_wal';
const TRIES = 20;

async function copyFolder(from: string, to: string, except?: string) {
  await mkdir(to);
  const entries = await unlessMissing(readdir(from, { withFileTypes: true }));
  for (const entry of entries ?? []) {
    if (entry.name === except) continue;
    const [source, copy] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) await copyFolder(source, copy);
    else
      await unlessMissing(
        copyFile(source, copy, constants.COPYFILE_FICLONE).then(() =>
          chmod(copy, 0o600),
        ),
      );
  }
}

/**
 * Copies the embedded database's files while it may be running, as PostgreSQL's base backups do.
 * The tables are copied first, and may be torn. The write-ahead log is copied after them, and holds
 * a whole image of every page changed since the last checkpoint, so opening the copy replays it to
 * one moment. Only a new checkpoint drops that log, and it first shows in the control file.
 */
export async function copyCluster(from: string, to: string): Promise<void> {
  const readControl = () => readFile(join(from, CONTROL));
  for (let tries = 0; tries < TRIES; tries++) {
    const before = await readControl();
    await copyFolder(from, to, WAL);
    await copyFolder(join(from, WAL), join(to, WAL));
    if (before.equals(await readControl())) return;
    await rm(to, { recursive: true });
  }
  throw new OperatorError(
    `The database changes faster than it can be copied to ${dirname(dirname(to))}. Back up to a faster disk, or at a quieter hour.`,
  );
}
