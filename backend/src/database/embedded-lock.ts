import { tryLock } from 'fs-native-extensions';
import { closeSync, mkdirSync, openSync, rmdirSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../common/operator-error';

const FORMER_LOCK_LIFE_MS = 8_000;

class DatabaseHeldError extends OperatorError {
  constructor(dataDir: string) {
    super(
      `Another process is using the embedded database in ${resolve(dataDir)}. Stop it, choose another DATA_DIR, or set DATABASE_URL to run several.`,
    );
  }
}

/** 0.1.0's lock is a folder of the same name, which it touches while it runs and leaves when killed. */
function formerLockTouchedAt(path: string): number | undefined {
  const found = statSync(path, { throwIfNoEntry: false });
  return found?.isDirectory() ? found.mtimeMs : undefined;
}

/** A fresh one may be a killed process's: only waiting tells. */
async function clearFormerLock(path: string): Promise<boolean> {
  const before = formerLockTouchedAt(path);
  if (before === undefined) return true;
  const age = Math.max(0, Date.now() - before);
  if (age < FORMER_LOCK_LIFE_MS) await sleep(FORMER_LOCK_LIFE_MS - age);
  const after = formerLockTouchedAt(path);
  if (after === undefined) return true;
  if (after !== before) return false;
  rmdirSync(path);
  return true;
}

/**
 * Two processes on one folder would corrupt it. The system holds this lock until it is
 * released or its owner dies, and Node passes no such descriptor on to a child process.
 */
export async function lockEmbeddedFolder(dataDir: string): Promise<() => void> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const path = resolve(dataDir, 'database.lock');
  if (!(await clearFormerLock(path))) throw new DatabaseHeldError(dataDir);
  // Never deleted: two processes could then each lock a file of that name.
  const descriptor = openSync(path, 'a+');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new DatabaseHeldError(dataDir);
}
