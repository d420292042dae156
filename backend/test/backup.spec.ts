import { statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { withDatabase } from '../src/backup/with-database';
import { useInstallations } from './support/backups';
import { clientFor, ok, sha256 } from './support/clients';
import { runCommand } from './support/command-line';
import { eventually } from './support/eventually';
import { startReceiver } from './support/receiver';

const { sandbox, start, atEnd } = useInstallations();

async function readAll(api, token, eventId) {
  const app = clientFor(api.url, token);
  const withoutClock = (text) =>
    text.replace(/"asOf":"[^"]+"|expires=[^"]+/g, '');
  const paths = [
    '/today?timeZone=UTC&date=2026-06-14',
    '/events',
    `/events/${eventId}/photos`,
    '/orders/order',
  ];
  const replies = await Promise.all(
    paths.map(async (path) =>
      withoutClock(JSON.stringify(await ok(app.get(path)))),
    ),
  );
  const { photos } = await ok(app.get('/orders/order'));
  return { replies, photo: sha256(await ok(api.nobody.get(photos[0].url))) };
}

const indexesAndKeys = (env) =>
  withDatabase(env, (db) =>
    db.rows(sql`
      select indexname as name from pg_indexes where schemaname = 'public'
      union all select conname from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
      order by 1`),
  );

test('a backup restores whole: figures, photos, sessions and unsent webhooks', async () => {
  const receiver = await startReceiver();
  atEnd(receiver.stop);
  // The source is always embedded, so the run on a server also tests the move to one.
  const source = await sandbox({ embedded: true });
  const first = await start({ ...source, ...receiver.env, RUN_JOBS: 'false' });
  const { app, eventId, photoId } = await first.race({
    name: 'Crêtes "\\ 山\n\u2028',
  });
  const createdAt = '2026-06-14T10:00Z';
  await first.website.order(eventId, [photoId], { id: 'order', createdAt });
  await first.website.refund('order', '0.62', { createdAt });
  await first.website.bravo(photoId, { createdAt });
  await ok(app.put(`/photos/${photoId}/bibs`, { bibs: [87] }));
  const before = await readAll(first, app.token, eventId);
  await first.kill();

  const file = join(source.DATA_DIR, 'saved.tar');
  expect(await runCommand(['backup', file], source)).toMatchObject({
    code: 0,
    stderr: expect.stringContaining('Rows: '),
  });
  expect(statSync(file).mode & 0o077).toBe(0);
  expect((await runCommand(['backup', file], source)).stderr).toMatch(
    'exists already',
  );
  expect((await runCommand(['restore', file], source)).stderr).toMatch(
    'holds data already',
  );

  const target = await sandbox();
  expect(await runCommand(['restore', file], target)).toMatchObject({
    stderr: expect.not.stringMatching(/error/i),
    code: 0,
  });
  expect(await indexesAndKeys(target)).toEqual(await indexesAndKeys(source));
  const second = await start({ ...target, ...receiver.env });
  expect(await readAll(second, app.token, eventId)).toEqual(before);
  await eventually(() =>
    expect(receiver.taken).toMatchObject([
      { type: 'photo.tagged', data: { bibs: [87] } },
    ]),
  );
  await second.website.order(eventId, [photoId], { createdAt });
  expect(
    (
      await ok(
        clientFor(second.url, app.token).get(
          '/today?timeZone=UTC&date=2026-06-14',
        ),
      )
    ).net,
  ).toBe('40.62');

  truncateSync(file, statSync(file).size - 1024);
  expect(await runCommand(['restore', file], await sandbox())).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('cut off'),
  });
}, 300_000);
