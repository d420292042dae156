import { execFile } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { clientFor, ok, plainJpeg } from './support/clients';
import { WEBSITE_KEY } from './support/sandbox';
import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });
const hasCurl = (process.env.PATH ?? '')
  .split(':')
  .some((folder) => existsSync(join(folder, 'curl')));

(hasCurl ? test : test.skip)(
  "the guide's commands put a sale on Today",
  async () => {
    const [, commands] = /```sh\n(.*?)```/s.exec(
      readFileSync(join(__dirname, '../../docs/website.md'), 'utf8'),
    );
    writeFileSync(join(api.dataDir, 'photo.jpg'), await plainJpeg());
    const env = { ...process.env, API: api.url, WEBSITE_KEY };
    await promisify(execFile)('sh', ['-ec', commands], {
      cwd: api.dataDir,
      env,
    });

    const { token } = await ok(
      api.nobody.post('/auth/login', {
        email: 'lea@example.com',
        password: 'change me soon',
      }),
    );
    const app = clientFor(api.url, token);
    const date = (await ok(app.get('/orders/o1'))).createdAt.slice(0, 10);
    expect(await ok(app.get(`/today?timeZone=UTC&date=${date}`))).toMatchObject(
      { net: '20.62', feed: [{ id: 'o1' }] },
    );
  },
);
