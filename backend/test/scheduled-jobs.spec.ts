import { count } from './support/count';
import { eventually } from './support/eventually';
import { useApi } from './support/test-api';

const api = useApi();

test('a job runs on its schedule', async () => {
  await api.db.execute(`
    update pgboss.schedule set cron = '* * * * *' where name = 'live-purge';
    update pgboss.version set cron_on = null`);
  await eventually(
    async () =>
      expect(
        await count(
          api,
          `pgboss.job where name = 'live-purge' and state = 'completed'`,
        ),
      ).toBeGreaterThan(0),
    100_000,
  );
});
