import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { spawnApi } from './support/api-process';
import { ok, sha256 } from './support/clients';
import { FIXTURES, RELEASED_FORMS } from './support/released';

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
  test.each(RELEASED_FORMS)('its %s opens whole', async (_, open) => {
    const { env, remove } = await open(release);
    await expectWhole(release, env).finally(remove);
  });
});
