import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { callersOf } from './clients';
import { createSandbox } from './sandbox';

export const MAIN = join(__dirname, '../../dist/main.js');

/** The built API as a process of its own. Rejects with its output if it exits first. */
export async function spawnApi(env, main = MAIN) {
  const child = fork(main, ['serve'], {
    env: { ...process.env, ...env },
    execArgv: [],
    silent: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close');
  const { port } = await new Promise<{ port: number }>((resolve, reject) => {
    child.once('message', resolve);
    exited.then(() => reject(new Error(output)));
  });
  return {
    ...callersOf(`http://127.0.0.1:${port}`),
    port,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    async kill(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** The same in a sandbox of its own, for browser tests, app tests and benchmarks. */
export async function launchApi(env = {}) {
  const sandbox = await createSandbox();
  const api = await spawnApi({ ...sandbox.env, ...env });
  return {
    ...api,
    env: sandbox.env,
    async stop() {
      await api.kill('SIGKILL');
      await sandbox.remove();
    },
  };
}
