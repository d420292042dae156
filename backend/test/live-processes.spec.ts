import { Client } from 'pg';
import { launchApi, spawnApi } from './support/api-process';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { openLive } from './support/live-client';
import { startPrivatePostgres } from './support/private-postgres';
import { createSandbox, SERVER_URL } from './support/sandbox';

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

test('SIGTERM ends the streams and the process, cleanly', async () => {
  const api = await launchApi();
  cleanUps.push(api.stop);
  const stream = await openLive(api.url, (await api.race()).app.token);
  await stream.until('ready');
  expect(await api.kill()).toBe(0);
  await stream.closed;
  expect(stream.response.complete).toBe(true);
  expect(api.output()).not.toContain('failed');
});

(SERVER_URL ? describe : describe.skip)('two processes on PostgreSQL', () => {
  async function twoProcesses(env = {}) {
    const sandbox = await createSandbox({ embedded: 'DATABASE_URL' in env });
    cleanUps.push(sandbox.remove);
    const start = async () => {
      const api = await spawnApi({ ...sandbox.env, ...env });
      cleanUps.push(() => api.kill('SIGKILL'));
      return api;
    };
    return [await start(), await start()];
  }

  test('a sale sent to one reaches a phone on the other, which can move between them', async () => {
    const [one, other] = await twoProcesses();
    const { app, eventId, photoId } = await one.race();
    const stream = await openLive(other.url, app.token);
    await stream.until('sale', await one.website.order(eventId, [photoId]));

    await other.kill('SIGKILL');
    const missed = await one.website.order(eventId, [photoId]);
    const moved = await openLive(one.url, app.token, {
      'last-event-id': stream.lastId,
    });
    await moved.until('ready');
    expect(moved.idsOf('sale')).toEqual([missed]);
  });

  test('a sign-out on one ends the stream on the other', async () => {
    const [one, other] = await twoProcesses();
    const { app } = await one.race();
    const stream = await openLive(other.url, app.token);
    await ok(app.post('/auth/logout'));
    await stream.closed;
    expect(stream.response.complete).toBe(true);
  });

  test('PostgreSQL crashes and restarts under a stream, which misses and repeats nothing', async () => {
    const postgres = await startPrivatePostgres();
    cleanUps.push(postgres.remove);
    const [one, other] = await twoProcesses({ DATABASE_URL: postgres.url });
    const { app, eventId, photoId } = await one.race();
    const stream = await openLive(other.url, app.token);
    const ids = Array.from({ length: 20 }, (_, index) => `order-${index}`);
    const createdAt = new Date().toISOString();

    let restart;
    for (const id of ids) {
      if (id === 'order-5') restart = postgres.crashAndRestart();
      if (id === 'order-15') await restart;
      // As the website does: until it is acknowledged.
      await eventually(() =>
        one.website.order(eventId, [photoId], { id, createdAt }),
      );
    }
    await stream.until('sale', ids.at(-1));
    expect(stream.idsOf('sale')).toEqual(ids);

    const admin = new Client(postgres.url);
    await admin.connect();
    cleanUps.push(() => admin.end());
    await eventually(async () => {
      const listeners = await admin.query(
        "select from pg_stat_activity where query = 'listen live_events'",
      );
      expect(listeners.rowCount).toBe(2);
    });
  });
});
