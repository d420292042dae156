import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAIN, spawnApi } from './api-process';
import { runCommand } from './command-line';
import { createSandbox } from './sandbox';

/** As cron runs it: with no setting but where the data is. `printed` resolves at those words. */
export function startBackup(file, { DATA_DIR, DATABASE_URL }) {
  const child = fork(MAIN, ['backup', file], {
    env: { DATA_DIR, DATABASE_URL },
    execArgv: [],
    silent: true,
  });
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, stderr }));
  const printed = (words) =>
    new Promise((resolve, reject) => {
      child.stderr.on('data', () => stderr.includes(words) && resolve(words));
      ended.then(() => reject(new Error(stderr)));
    });
  return { child, ended, printed };
}

export const SAVED = { code: 0, stderr: expect.not.stringMatching(/warning/) };

/** Makers of folders, databases and APIs, which go when each test ends. */
export function useInstallations() {
  const cleanups = [];
  afterEach(async () => {
    while (cleanups.length) await cleanups.pop()();
  });
  const sandbox = async (options?) => {
    const { env, remove } = await createSandbox(options);
    cleanups.push(remove);
    return env;
  };
  const start = async (env) => {
    const api = await spawnApi(env);
    cleanups.push(() => api.kill('SIGKILL'));
    return api;
  };
  return {
    sandbox,
    start,
    atEnd: (cleanup) => cleanups.push(cleanup),
    folder() {
      const path = mkdtempSync(join(tmpdir(), 'backups-'));
      cleanups.push(() => rmSync(path, { recursive: true, force: true }));
      return path;
    },
    /** A running API, on what that backup holds. */
    async restored(file) {
      const env = await sandbox();
      expect(await runCommand(['restore', file], env)).toMatchObject({
        code: 0,
      });
      return { ...(await start({ ...env, RUN_JOBS: 'false' })), env };
    },
  };
}
