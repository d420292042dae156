import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { openEmbeddedPostgres } from '../src/database/embedded-postgres';
import { HousekeepingService } from '../src/database/housekeeping.service';
import { clientFor, ok, plainJpeg, sha256 } from './support/clients';
import { eventually } from './support/eventually';
import { useProcesses } from './support/processes';
import { SERVER_URL } from './support/sandbox';
import { startApi } from './support/test-api';

const onEmbedded = SERVER_URL ? test.skip : test;
const { newSandbox, spawn } = useProcesses();
let sandbox;
const start = (env = {}) => spawn({ ...sandbox.env, ...env });
beforeEach(async () => {
  sandbox = await newSandbox();
});

test('kill -9 amid orders and uploads loses none that was acknowledged, and sending all again changes nothing', async () => {
  const first = await start({ RUN_JOBS: 'false' });
  const { app, eventId, photoId } = await first.race();
  const order = first.website.orderBody(eventId, [photoId], {
    createdAt: '2026-06-14T10:00Z',
  });
  const jpeg = await plainJpeg(800, 600);
  const [sent, orders, photos] = [[], [], []];
  const untilKilled = async (work) => {
    for (;;) await work();
  };
  const sendOrder = async () => {
    const id = `order-${sent.push(null)}`;
    await ok(first.website.put(`/website/orders/${id}`, order));
    orders.push(id);
  };
  const sendPhoto = async () =>
    photos.push(
      await ok(
        app.put(
          `/events/${eventId}/photos?sha256=${sha256(`${photos.length}`)}`,
          jpeg,
        ),
      ),
    );
  const streams = Promise.allSettled(
    [sendOrder, sendOrder, sendOrder, sendPhoto].map(untilKilled),
  );
  await eventually(() =>
    expect(orders.length > 60 && photos.length > 2).toBe(true),
  );
  await first.kill('SIGKILL');
  await streams;

  const second = await start({ RUN_JOBS: 'false' });
  const phone = clientFor(second.url, app.token);
  for (const id of orders) await ok(phone.get(`/orders/${id}`));
  for (const { url } of photos)
    expect(sha256(await ok(second.nobody.get(url)))).toBe(sha256(jpeg));
  for (const index of sent.keys())
    await ok(second.website.put(`/website/orders/order-${index + 1}`, order));
  const day = await ok(phone.get('/today?timeZone=UTC&date=2026-06-14'));
  expect(day).toMatchObject({
    salesCount: sent.length,
    net: ((sent.length * 2062) / 100).toFixed(2),
  });
});

test('SIGTERM stops cleanly, and the log is JSON with no secret in it', async () => {
  const api = await start({ LOG_LEVEL: 'debug', WEBSITE_KEY: '' });
  const key = fs.readFileSync(
    join(sandbox.env.DATA_DIR, 'secrets/website-key'),
    'utf8',
  );
  const account = { email: 'lea@example.com', password: 'a private phrase' };
  await ok(
    clientFor(api.url, key).put('/website/users/lea', {
      ...account,
      displayName: 'Léa',
      locale: 'fr',
    }),
  );
  const { token } = await ok(api.nobody.post('/auth/login', account));
  await ok(clientFor(api.url, token).get('/today?timeZone=UTC'));
  expect(await api.kill('SIGTERM')).toBe(0);

  const entries = api
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'))
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: '/today', status: 200 }),
  );
  for (const secret of [key, token, account.password])
    expect(api.output()).not.toContain(secret);
});

test('a bad setting stops the start with its name', async () => {
  await expect(start({ PORT: 'eighty', CURRENCY: 'euro' })).rejects.toThrow(
    /^error: Bad setting: PORT must .*; CURRENCY must .*\n$/,
  );
});

test('the currency cannot change once there are orders', async () => {
  const api = await start();
  const { eventId, photoId } = await api.race();
  await api.website.order(eventId, [photoId]);
  await api.kill();
  await expect(start({ CURRENCY: 'USD' })).rejects.toThrow(
    'holds orders in EUR',
  );
});

test('a busy port is named, with what to do', async () => {
  const taken = createServer().listen(0, '127.0.0.1');
  await once(taken, 'listening');
  const { port } = taken.address();
  await expect(start({ PORT: String(port) }))
    .rejects.toThrow(`error: Port ${port} is in use`)
    .finally(() => taken.close());
});

onEmbedded('the embedded database syncs each commit to disk', async () => {
  const { pglite, close } = await openEmbeddedPostgres(sandbox.env.DATA_DIR);
  await pglite.exec('create table notes (n integer)');
  const fsync = jest.spyOn(fs, 'fdatasyncSync');
  for (let n = 0; n < 20; n++)
    await pglite.query('insert into notes values ($1)', [n]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(20);
  fsync.mockRestore();
  await close();
});

onEmbedded(
  'the embedded database analyses tables that have changed',
  async () => {
    const api = await startApi();
    try {
      const { eventId } = await api.race();
      await ok(
        api.website.put(`/website/events/${eventId}/runners`, {
          runners: Array.from({ length: 900 }, (_, bib) => ({ bib })),
        }),
      );
      await eventually(async () => {
        await api.get(HousekeepingService).tidy();
        expect(
          await api.db.row(
            sql`select reltuples from pg_class where relname = 'runners'`,
          ),
        ).toEqual({ reltuples: 900 });
      });
    } finally {
      await api.stop();
    }
  },
);
