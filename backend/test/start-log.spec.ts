import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { clientFor, ok } from './support/clients';
import { useProcesses } from './support/processes';
import { RELEASED_FORMS } from './support/released';

jest.setTimeout(300_000);
const { newSandbox, spawn, afterTest } = useProcesses();
const OWN_KEYS = {
  WEBSITE_KEY: '',
  WEBHOOK_URL: 'http://127.0.0.1/never-called',
  RUN_JOBS: 'false',
};

async function logOfStart(env) {
  const api = await spawn({ ...env, LOG_LEVEL: 'info' });
  await api.kill();
  return api
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'))
    .map((line) => JSON.parse(line));
}
const lostAtStart = async (env) =>
  (await logOfStart(env)).filter((entry) => entry.lostSecret);
const namesOf = (entries) => entries.map((entry) => entry.lostSecret).sort();

test('the first lines give the absolute folder, and say when it is new', async () => {
  const { env } = await newSandbox();
  const settings = { ...env, DATA_DIR: relative('.', env.DATA_DIR) };
  const first = await logOfStart(settings);
  expect(first[0]).toMatchObject({ dataDir: env.DATA_DIR });
  expect(first[1].msg).toContain(`new installation in ${env.DATA_DIR}`);
  expect(first.filter((entry) => entry.lostSecret)).toEqual([]);

  // Secrets that are needed for the first time were not lost.
  const second = await logOfStart({ ...settings, ...OWN_KEYS });
  expect(second[0]).toMatchObject({ dataDir: env.DATA_DIR });
  expect(JSON.stringify(second)).not.toMatch(/new installation|lostSecret/);
});

test('each lost secret is named with what stops working, and putting it back mends that', async () => {
  const { env } = await newSandbox();
  const first = await spawn({ ...env, RUN_JOBS: 'false' });
  const { app } = await first.race();
  await first.kill();
  const own = { ...env, ...OWN_KEYS };
  await logOfStart(own);
  const [secrets, copy] = ['secrets', 'copy'].map((name) =>
    join(env.DATA_DIR, name),
  );
  cpSync(secrets, copy, { recursive: true });

  rmSync(join(secrets, 'token-secret'));
  expect(await lostAtStart(own)).toMatchObject([
    { msg: expect.stringMatching(/token-secret.*signed out.*backup/) },
  ]);

  rmSync(secrets, { recursive: true });
  // The two that a setting replaces are named once they are needed.
  expect(namesOf(await lostAtStart(env))).toEqual([
    'device-key-secret',
    'link-secret',
    'throttle-secret',
    'token-secret',
  ]);
  expect(namesOf(await lostAtStart(own))).toEqual([
    'webhook-secret',
    'website-key',
  ]);

  cpSync(copy, secrets, { recursive: true });
  const mended = await spawn(own);
  await ok(clientFor(mended.url, app.token).get('/events'));
  expect(mended.output()).not.toContain('lostSecret');
});

test('secrets that 0.1.0 made are missed too', async () => {
  // The fixture was recorded without its secrets.
  const { env, remove } = await RELEASED_FORMS[0][1]('0.1.0');
  afterTest(remove);
  expect(namesOf(await lostAtStart({ ...env, WEBSITE_KEY: '' }))).toEqual(
    expect.arrayContaining(['token-secret', 'link-secret', 'website-key']),
  );
});

test('an emptied secret is refused, not used as a key', async () => {
  const { env } = await newSandbox();
  await logOfStart(env);
  writeFileSync(join(env.DATA_DIR, 'secrets/link-secret'), '\n');
  await expect(spawn(env)).rejects.toThrow(/link-secret is empty/);
});
