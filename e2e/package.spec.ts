import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnApi } from '../backend/test/support/api-process';
import { bibPhoto } from '../backend/test/support/bib-photo';
import { ok, sha256 } from '../backend/test/support/clients';
import { WEBSITE_KEY } from '../backend/test/support/sandbox';

const ROOT = join(__dirname, '..');
// As in a user's shell, with nothing of the npm that runs this test.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^npm_(package|lifecycle|command|config_local_prefix)/.test(name),
  ),
);
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env, encoding: 'utf8' });

test('installed outside the checkout, the package serves the app and the demo, and reads bibs', async ({
  page,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'installed-'));
  writeFileSync(join(folder, 'package.json'), '{}');
  // PACKAGE_SOURCE=git+file://… tries a git address in place of the packed file.
  const source =
    process.env.PACKAGE_SOURCE ??
    join(
      folder,
      npm(ROOT, 'pack', '--silent', '--pack-destination', folder).trim(),
    );
  npm(folder, 'install', '--no-audit', '--no-fund', source);

  // No package may fetch anything when installed. Scarf's report is turned off in package.json.
  const { packages } = JSON.parse(
    readFileSync(join(folder, 'package-lock.json'), 'utf8'),
  );
  expect(
    Object.keys(packages).filter((name) => packages[name].hasInstallScript),
  ).toEqual(['node_modules/@scarf/scarf']);

  const settings = {
    PORT: '0',
    HOST: '127.0.0.1',
    DATA_DIR: join(folder, 'data'),
    IGN_TILES: 'false',
    WEBSITE_KEY,
  };
  const api = await spawnApi(
    settings,
    join(folder, 'node_modules/.bin/event-photo-sales'),
  );
  try {
    await page.goto(api.url);
    await page.getByRole('button', { name: 'Try the demo' }).click();
    await expect(page.getByTestId('net-today')).toContainText('€');
    expect((await api.nobody.get('/api')).text).toContain('swagger');
    const { paths } = (await api.nobody.get('/api-json')).body;
    expect(paths['/today'].get.responses[200]).toHaveProperty('content');

    const { app, eventId } = await api.race();
    const jpeg = await bibPhoto([1208]);
    const { id } = await ok(
      app.put(`/events/${eventId}/photos?sha256=${sha256(jpeg)}`, jpeg),
    );
    await expect
      .poll(() => ok(app.get(`/photos/${id}`)), { timeout: 120_000 })
      .toMatchObject({ status: 'online', bibs: [1208] });
  } finally {
    await api.kill();
    rmSync(folder, { recursive: true });
  }
});
