import { tryLock } from 'fs-native-extensions';
import { closeSync, mkdirSync, openSync, rmdirSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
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
function clearFormerLock(path: string): boolean {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found?.isDirectory()) return true;
  if (Date.now() - found.mtimeMs < FORMER_LOCK_LIFE_MS) return false;
  rmdirSync(path);
  return true;
}

/**
 * Two processes on one folder would corrupt it. The system holds this lock until it is
 * released or its owner dies, and Node passes no such descriptor on to a child process.
 */
export function lockEmbeddedFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const path = resolve(dataDir, 'database.lock');
  if (!clearFormerLock(path)) throw new DatabaseHeldError(dataDir);
  // Never deleted: two processes could then each lock a file of that name.
  const descriptor = openSync(path, 'a+');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new DatabaseHeldError(dataDir);
}
