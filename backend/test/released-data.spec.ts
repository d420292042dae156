import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { extract } from 'tar';
import { spawnApi } from './support/api-process';
import { ok, sha256 } from './support/clients';
import { runCommand } from './support/command-line';
import { createSandbox } from './support/sandbox';

// Each folder holds what a release stored, and what it answered from it. Never rewrite one.
const FIXTURES = join(__dirname, 'fixtures');

async function expectWhole(release, env) {
  const { replies, photos } = JSON.parse(
    readFileSync(join(FIXTURES, release, 'expected.json'), 'utf8'),
  );
  const api = await spawnApi(env);
  try {
    const app = await api.signIn('lea');
    for (const [path, reply] of Object.entries(replies))
      expect(await ok(app.get(path))).toMatchObject(reply);
    for (const [id, hash] of Object.entries(photos)) {
      expect(
        sha256(
          await ok(api.nobody.get((await ok(app.get(`/photos/${id}`))).url)),
        ),
      ).toBe(hash);
    }
    await api.website.order('cretes', ['p1']);
  } finally {
    await api.kill('SIGKILL');
  }
}

describe.each(readdirSync(FIXTURES))('release %s', (release) => {
  test('its data folder opens whole', async () => {
    const { env, remove } = await createSandbox({ embedded: true });
    rmSync(join(env.DATA_DIR, 'database'), { recursive: true, force: true });
    await extract({
      file: join(FIXTURES, release, 'data.tar.br'),
      cwd: env.DATA_DIR,
      preserveOwner: false,
    });
    await expectWhole(release, env).finally(remove);
  });

  test('its backup restores whole', async () => {
    const { env, remove } = await createSandbox();
    expect(
      await runCommand(['restore', join(FIXTURES, release, 'backup.tar')], env),
    ).toMatchObject({ code: 0 });
    await expectWhole(release, env).finally(remove);
  });
});
