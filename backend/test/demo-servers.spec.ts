import { HOUR_MS } from '@event-photo-sales/contract';
import { Database } from '../src/database/database';
import { DemoKeeper } from '../src/demo/demo-keeper';
import { DemoPulse } from '../src/demo/demo-pulse';
import { startServer } from '../src/server';
import { count } from './support/count';
import { createSandbox, SERVER_URL } from './support/sandbox';
import { startApi } from './support/test-api';

const AFTERNOON = '2027-06-13T15:00:00Z';

test('with the demo off, nothing is made or shown', async () => {
  const api = await startApi();
  try {
    expect((await api.nobody.post('/auth/demo')).body.code).toBe('demo_off');
    expect(
      (await api.nobody.get('/demo/galleries/demo.daily-2027-06-13')).status,
    ).toBe(404);
    expect([await count(api, 'users'), await count(api, 'events')]).toEqual([
      0, 0,
    ]);
  } finally {
    await api.stop();
  }
});

(SERVER_URL ? test : test.skip)(
  'two servers on one database make one demo, and share its pace',
  async () => {
    const sandbox = await createSandbox();
    const clock = { now: () => Date.parse(AFTERNOON) };
    const env = { ...sandbox.env, DEMO: 'true' };
    const servers = [
      await startServer(env, clock),
      await startServer(env, clock),
    ];
    const alone = await startApi(
      { DEMO: 'true' },
      Date.parse(AFTERNOON) - HOUR_MS,
    );
    try {
      alone.clock.set(AFTERNOON);
      await Promise.all(
        [
          alone.get(DemoKeeper),
          ...servers.map(({ app }) => app.get(DemoKeeper)),
        ].map((keeper) => keeper.catchUp()),
      );
      const shared = { db: servers[0].app.get(Database) };
      const scripted = `ledger where at <= '${AFTERNOON}'`;
      expect(await count(shared, scripted)).toBe(await count(alone, scripted));
      await Promise.all(
        servers.map(({ app }) =>
          app.get(DemoPulse).beat('sale', clock.now() - 3_000, true),
        ),
      );
      expect(await count(shared, `orders where id like '%.live-%'`)).toBe(1);
    } finally {
      await Promise.all([
        alone.stop(),
        ...servers.map((server) => server.close()),
      ]);
      await sandbox.remove();
    }
  },
);
