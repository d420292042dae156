import { Client } from 'pg';
import sql from 'sql-template-tag';
import { isOutage } from '../src/common/outage';
import { spawnApi } from './support/api-process';
import { bibPhoto } from './support/bib-photo';
import { ok, PASSWORD, plainJpeg, sha256 } from './support/clients';
import { eventually } from './support/eventually';
import { openLive } from './support/live-client';
import { startPrivatePostgres } from './support/private-postgres';
import { startReceiver } from './support/receiver';
import { idFor, listRoutes, raceWithEverything } from './support/routes';
import { createSandbox, SERVER_URL } from './support/sandbox';
import { startApi } from './support/test-api';
import { online, upload } from './support/vision';

(SERVER_URL ? describe : describe.skip)('PostgreSQL goes away', () => {
  const cleanUps = [];
  let postgres, env;
  beforeEach(async () => {
    postgres = await startPrivatePostgres();
    const sandbox = await createSandbox({ embedded: true });
    env = { ...sandbox.env, DATABASE_URL: postgres.url };
    cleanUps.push(postgres.remove, sandbox.remove);
  });
  afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  });

  async function start(settings = {}) {
    const api = await spawnApi({ ...env, ...settings });
    cleanUps.push(() => api.kill('SIGKILL'));
    return api;
  }

  async function query(text) {
    const client = new Client(postgres.url);
    await client.connect();
    return (await client.query(text).finally(() => client.end())).rows;
  }

  const summary = ({ status, body, headers }) =>
    `${status} ${body.code}, again in ${headers['retry-after']}`;
  const UNAVAILABLE = '503 unavailable, again in 5';

  test('six times while photos are read: both processes stay up, and no job spends a try', async () => {
    const receiver = await startReceiver();
    cleanUps.push(receiver.stop);
    const api = await start({ ...receiver.env, RUN_JOBS: 'false' });
    const worker = await start(receiver.env);
    const { app, eventId } = await api.race();
    const stream = await openLive(api.url, app.token);
    const bibs = [412, 7093, 865, 58, 2741, 930];
    const ids = [];
    for (const [index, bib] of bibs.entries()) {
      const jpeg = await bibPhoto([bib]);
      const { id } = await eventually(() => upload(app, eventId, jpeg));
      ids.push(id);
      await eventually(async () =>
        expect(
          await query(
            `select from pgboss.job where data ->> 'photoId' = '${id}' and state >= 'active'`,
          ),
        ).toHaveLength(1),
      );
      const failures = () => worker.output().split('ECONNREFUSED').length;
      await postgres.stop(index % 2 ? 'fast' : 'immediate');
      const before = failures();
      expect(summary(await worker.nobody.get('/health'))).toBe(UNAVAILABLE);
      // Until the worker itself has met the outage.
      await eventually(() => expect(failures()).toBeGreaterThan(before + 1));
      await postgres.start();
    }
    for (const [index, id] of ids.entries()) {
      expect((await online(app, id)).bibs).toEqual([bibs[index]]);
      await stream.until('online', id);
    }
    await eventually(async () =>
      expect(
        await query(
          `select distinct state, retry_count from pgboss.job where name in ('read-bibs', 'publish-unread', 'webhook')`,
        ),
      ).toEqual([{ state: 'completed', retry_count: 0 }]),
    );
    expect(stream.idsOf('online').sort()).toEqual(ids.toSorted());
    expect(new Set(receiver.taken.map(({ data }) => data.photoId))).toEqual(
      new Set(ids),
    );
    expect(await Promise.all([api.kill(), worker.kill()])).toEqual([0, 0]);
  }, 300_000);

  test('every route answers 503 with Retry-After, the log stays JSON, and a stop is clean', async () => {
    const api = await start({ LOG_LEVEL: 'warn' });
    const race = await raceWithEverything(api);
    const { app, eventId, userId, photoId } = race;
    const { routes } = await listRoutes(api);
    const { url } = await ok(app.get(`/photos/${photoId}`));
    const jpeg = await plainJpeg();
    await postgres.stop('fast');

    const replies = await Promise.all([
      ...routes
        .filter(({ rule }) => rule !== 'public' && rule !== 'website')
        .map((route) =>
          app[route.method](
            route.path
              .replace('{id}', idFor(route, race))
              .replace(/\{\w+\}/g, '1'),
          ),
        ),
      api.nobody.get('/health'),
      api.nobody.get(url),
      api.nobody.post('/auth/login', {
        email: `${userId}@example.com`,
        password: PASSWORD,
      }),
      app.put(`/events/${eventId}/photos?sha256=${sha256(jpeg)}`, jpeg),
      api.website
        .put('/website/photos/new', jpeg)
        .query({ eventId, photographerId: userId, sha256: sha256(jpeg) }),
      api.website.put(
        '/website/orders/new',
        api.website.orderBody(eventId, [photoId]),
      ),
    ]);
    expect([...new Set(replies.map(summary))]).toEqual([UNAVAILABLE]);
    expect(await api.kill()).toBe(0);
    expect(api.output()).not.toMatch(/^[^{].*Connection Error/m);
  });

  test('calls that a crash cuts off answer 503 too', async () => {
    const api = await start();
    const { app, eventId, photoId, orderId } = await raceWithEverything(api);
    const blocker = new Client(postgres.url).on('error', () => undefined);
    await blocker.connect();
    await blocker.query('begin; lock orders, revoked_sessions');
    const replies = Promise.all([
      app.get('/today?timeZone=UTC'),
      api.website.put(
        '/website/orders/new',
        api.website.orderBody(eventId, [photoId]),
      ),
      api.website.put('/website/refunds/new', {
        orderId,
        createdAt: '2026-06-14T10:00Z',
        net: '1.00',
      }),
    ]);
    await eventually(async () =>
      expect(
        (await query('select from pg_locks where not granted')).length,
      ).toBeGreaterThanOrEqual(3),
    );
    await postgres.crashAndRestart();
    expect([...new Set((await replies).map(summary))]).toEqual([UNAVAILABLE]);
    await eventually(() => ok(app.get('/today?timeZone=UTC')));
  });
});

test('a wait for a pooled connection that runs out is an outage, and a faulty query is not', async () => {
  const api = await startApi({ RUN_JOBS: 'false' });
  try {
    const faulty = await api.db.run(sql`select 1 / 0`).catch((error) => error);
    const { client } = api.db.em.getKnex();
    const held = await Promise.all(
      Array.from({ length: client.pool.max }, () => client.acquireConnection()),
    );
    const { acquireTimeoutMillis } = client.pool;
    client.pool.acquireTimeoutMillis = 1;
    const { status, headers } = await api.nobody.get('/health');
    Object.assign(client.pool, { acquireTimeoutMillis });
    for (const connection of held) await client.releaseConnection(connection);
    expect([status, headers['retry-after']]).toEqual([503, '5']);
    expect(isOutage(faulty)).toBe(false);
  } finally {
    await api.stop();
  }
});
