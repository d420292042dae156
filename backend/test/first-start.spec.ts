import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAIN } from './support/api-process';
import { useProcesses } from './support/processes';

const { newSandbox, spawn } = useProcesses();

async function killOnceMade(name, env) {
  const child = fork(MAIN, ['serve'], {
    env: { ...process.env, ...env },
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  while (child.exitCode === null && !existsSync(join(env.DATA_DIR, name)))
    await sleep(1);
  child.kill('SIGKILL');
  expect(await exited).toEqual([null, 'SIGKILL']);
}

test('kill -9 at each step of a first start is harmless', async () => {
  const { env } = await newSandbox();
  rmSync(env.DATA_DIR, { recursive: true });
  const steps = env.DATABASE_URL ? [] : ['database.lock', 'database'];
  for (const name of [...steps, 'installation.json', 'secrets'])
    await killOnceMade(name, env);
  const api = await spawn(env);
  await api.race();
  expect(api.output()).not.toContain('lostSecret');
}, 300_000);
