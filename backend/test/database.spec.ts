import sql from 'sql-template-tag';
import { prepared } from '../src/database/prepared';
import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });
const share = (among) =>
  api.db.row(prepared`select 12 / ${among}::integer as share`);

test('a prepared statement is kept by its connection, and no other is', async () => {
  const kept = await api.db.transaction(async () => {
    for (const among of [1, 2, 3])
      expect(await share(among)).toEqual({ share: 12 / among });
    await api.db.row(sql`select ${1}::integer as share`);
    return api.db.rows(sql`
      select statement from pg_prepared_statements where statement like '%as share'`);
  });
  expect(kept).toEqual([{ statement: 'select 12 / $1::integer as share' }]);
});

test('a statement that fails at any step works the next time', async () => {
  const read = () => api.db.rows(prepared`select n from notes where n = ${1}`);
  await expect(read()).rejects.toThrow('"notes" does not exist');
  await expect(share('two')).rejects.toThrow('invalid input syntax');
  await expect(api.db.transaction(() => share(0))).rejects.toThrow(
    'division by zero',
  );
  await api.db.execute('create table notes as select 1 as n');
  expect([await read(), await share(4)]).toEqual([[{ n: 1 }], { share: 3 }]);
});

test('prepared statements outlive a connection that the pool replaces', async () => {
  await share(1);
  const { client } = api.db.em.getKnex();
  jest.spyOn(client.logger, 'warn').mockImplementation();
  const connection = await client.acquireConnection();
  connection.__knex__disposed = 'As after a lost connection';
  await client.releaseConnection(connection);
  expect(await share(6)).toEqual({ share: 2 });
});
