import { DAY_MS } from '@event-photo-sales/contract';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { withDatabase } from '../src/backup/with-database';
import { PhotoPurgeService } from '../src/photos/photo-purge.service';
import { IncomingSweepService } from '../src/photos/incoming-sweep.service';
import { SAVED, startBackup, useInstallations } from './support/backups';
import { clientFor, ok, plainJpeg } from './support/clients';
import { eventually } from './support/eventually';
import { SERVER_URL } from './support/sandbox';
import { startApi } from './support/test-api';

const { sandbox, start, folder, restored, atEnd } = useInstallations();
const createdAt = '2026-06-14T10:00Z';

const filesIn = (dataDir) =>
  readdirSync(join(dataDir, 'photos'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();

const putStreetPhoto = async ({ website }, eventId, width) =>
  ok(
    website
      .put(
        `/website/events/${eventId}/street-photos/view`,
        await plainJpeg(width),
      )
      .query({ lat: 45, lng: 6 }),
  );

/** Stops that API. Returns its orders' ids. */
async function expectFilesOfRows(api, atLeast) {
  await api.kill();
  return withDatabase(api.env, async (db) => {
    const files = await db.rows<{ name: string }>(sql`
      select file_key || size as name from unnest(array['.full.jpg', '.thumbnail.jpg']) size,
        (select file_key from photos where not purged union all select file_key from street_photos) keys`);
    expect(files.length).toBeGreaterThanOrEqual(atLeast);
    expect(filesIn(api.env.DATA_DIR)).toEqual(
      files.map(({ name }) => name).sort(),
    );
    const orders = await db.rows<{ id: string }>(sql`select id from orders`);
    return orders.map(({ id }) => id);
  });
}

test('backups taken under uploads, deletions and orders each restore one moment', async () => {
  const env = await sandbox();
  const api = await start(env);
  const { app, eventId, userId, photoId } = await api.race();
  await putStreetPhoto(api, eventId, 63);
  const acknowledged = [];
  let running = true;
  atEnd(() => (running = false));
  const repeat = async (step) => {
    for (let turn = 0; running; turn++) await step(turn);
  };
  const load = Promise.all([
    repeat(async (turn) => {
      const order = { id: `order-${turn}`, createdAt };
      acknowledged.push(await api.website.order(eventId, [photoId], order));
    }),
    repeat(async () => {
      const photoIds = [await api.website.photo(eventId, userId)];
      await api.website.photo(eventId, userId);
      await ok(app.post(`/events/${eventId}/photos/delete`, { photoIds }));
    }),
    repeat((turn) => putStreetPhoto(api, eventId, 64 + (turn % 2))),
  ]);
  load.catch(() => undefined);
  await eventually(() => expect(acknowledged.length).toBeGreaterThan(5));

  const backups = await Promise.all(
    ['one.tar', 'two.tar'].map(async (name) => {
      const file = join(folder(), name);
      const before = acknowledged.length;
      return { file, before, result: await startBackup(file, env).ended };
    }),
  );
  running = false;
  await load;

  for (const { file, before, result } of backups) {
    expect(result).toEqual(SAVED);
    const copy = await restored(file);
    const { salesCount, net } = await ok(
      clientFor(copy.url, app.token).get('/today?timeZone=UTC&date=2026-06-14'),
    );
    expect(salesCount).toBeGreaterThanOrEqual(before);
    expect(net).toBe(((salesCount * 2062) / 100).toFixed(2));
    expect((await expectFilesOfRows(copy, 4)).sort()).toEqual(
      acknowledged.slice(0, salesCount).sort(),
    );
  }
}, 300_000);

test('a photo purged or replaced after the snapshot is saved, and its files then go', async () => {
  const api = await startApi({ RUN_JOBS: 'false' });
  atEnd(api.stop);
  const { app, eventId, photoId } = await api.race();
  await putStreetPhoto(api, eventId, 64);
  await ok(
    app.post(`/events/${eventId}/photos/delete`, { photoIds: [photoId] }),
  );
  const { name } = await api.db.row<{ name: string }>(
    sql`select current_database() as name`,
  );
  const file = join(folder(), 'saved.tar');
  const backup = startBackup(file, {
    DATA_DIR: api.dataDir,
    DATABASE_URL: SERVER_URL ? new URL(name, SERVER_URL).href : '',
  });
  atEnd(() => backup.child.kill('SIGKILL'));
  await backup.printed('Rows: ');
  backup.child.kill('SIGSTOP');

  api.clock.set(Date.now() + 31 * DAY_MS);
  await api.get(PhotoPurgeService).purge();
  await putStreetPhoto(api, eventId, 80);
  await api.get(IncomingSweepService).sweep();
  backup.child.kill('SIGCONT');
  expect(await backup.ended).toEqual(SAVED);
  await expectFilesOfRows(await restored(file), 4);

  api.clock.set(api.clock.now() + DAY_MS);
  await api.get(IncomingSweepService).sweep();
  expect(filesIn(api.dataDir)).toHaveLength(2);
}, 300_000);
