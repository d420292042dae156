import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { withDatabase } from '../src/backup/with-database';
import { BibRereadingService } from '../src/vision/bib-rereading.service';
import { ModelProcess } from '../src/vision/model-process';
import { bibPhoto } from './support/bib-photo';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { RELEASED_FORMS } from './support/released';
import { startApi } from './support/test-api';
import {
  holdModels,
  online,
  putStartList,
  upload,
  withScript,
} from './support/vision';

jest.setTimeout(240_000);

/** More photos as 0.1.0 stored them. Each shows 412 and 7093, and the start list has only 412. */
const OLD = {
  late: { bibs: [412], source: 'ai' },
  sent: { bibs: [9, 7093], source: 'ai' },
  corrected: { bibs: [88, 5], source: 'hand' },
  emptied: { bibs: [], source: 'hand' },
  claimed: { bibs: [9], source: 'hand', status: 'processing' },
  gone: { bibs: [412], source: 'ai', status: 'deleted' },
};

async function addOldPhotos(env) {
  const folder = join(env.DATA_DIR, 'photos/00');
  mkdirSync(folder);
  writeFileSync(join(folder, '00.full.jpg'), await bibPhoto([412, 7093]));
  await withDatabase(env, async (db) => {
    for (const [id, { bibs, source, status }] of Object.entries(OLD))
      await db.run(sql`
        insert into photos (id, event_id, photographer_id, number, sha256, file_key, width, height, bibs, tag_source, status, created_at)
        values (${id}, 'cretes', 'lea', 9, ${id}, '00', 64, 48, ${bibs}, ${source}, ${status ?? 'online'}, now())`);
    await db.run(sql`insert into unread_photos values ('claimed')`);
  });
}

describe.each(RELEASED_FORMS)("photos in 0.1.0's %s", (form, open) => {
  let sandbox, api, app;
  beforeAll(async () => {
    sandbox = await open('0.1.0');
    await addOldPhotos(sandbox.env);
    api = await startApi({ ...sandbox.env, LOG_LEVEL: 'silent' });
    app = await api.signIn('lea');
    await online(app, 'claimed');
  });
  afterAll(async () => {
    await api?.stop();
    await sandbox?.remove();
  });

  const tags = async () => {
    const { photos } = await ok(app.get('/events/cretes/photos'));
    return Object.fromEntries(
      photos.map(({ id, bibs, tagSource }) => [id, `${tagSource} ${bibs}`]),
    );
  };
  const waiting = () =>
    api.db.rows(sql`
      select from photos_to_reread join photos on id = photo_id
      where due_at is not null and not failed and status <> 'deleted'`);
  const settled = () =>
    eventually(async () => expect(await waiting()).toEqual([]), 200_000);
  const kept = {
    p1: 'ai 412',
    p2: 'ai 412',
    p3: 'null ',
    late: 'ai 412',
    sent: 'ai 9,7093',
    corrected: 'hand 88,5',
    emptied: 'hand ',
    claimed: 'hand 9,412',
  };

  test('keep their bibs, and are not read for a list that is the same', async () => {
    await putStartList(api, 'cretes', [87, 412]);
    expect(await waiting()).toEqual([]);
    expect(await tags()).toEqual(kept);
  });

  // Once migrated, the two forms are the same, and reading is slow.
  if (form !== 'backup') return;

  test('keep them when the list changes and they cannot be read', async () => {
    await withScript(api, 'process.exit(1)', async () => {
      await putStartList(api, 'cretes', [7093]);
      await settled();
    });
    expect(await tags()).toEqual({ ...kept, claimed: 'hand 9,7093' });
  });

  test('are read at the next start, after new uploads, and then follow the list', async () => {
    const run = jest.spyOn(ModelProcess.prototype, 'run');
    const held = holdModels(api);
    await api.get(BibRereadingService).onApplicationBootstrap();
    await held.reached;
    const uploads = [];
    for (const bib of [7093, 58, 16])
      uploads.push(await upload(app, 'cretes', await bibPhoto([bib])));
    held.release();
    await settled();
    const newKeys = await api.db.rows(
      sql`select file_key as key from photos where id = any(${uploads.map(({ id }) => id)})`,
    );
    const wasNew = run.mock.calls.map(([, path]) =>
      newKeys.some(({ key }) => path.includes(key)),
    );
    run.mockRestore();
    expect(wasNew.slice(-4)).toEqual([false, false, false, false]);
    expect(await tags()).toMatchObject({
      ...kept,
      late: 'ai 7093',
      corrected: 'hand 88,5,7093',
      emptied: 'hand 7093',
      claimed: 'hand 9,7093',
    });

    await putStartList(api, 'cretes', [412, 7093]);
    expect(await waiting()).toEqual([]);
    expect(await tags()).toMatchObject({
      ...kept,
      late: 'ai 7093,412',
      sent: 'ai 9,7093,412',
      corrected: 'hand 88,5,7093',
      emptied: 'hand 7093',
      claimed: 'hand 9,7093,412',
    });
  });

  test("keep the website's bib, which the list of that time did not have", async () => {
    await putStartList(api, 'cretes', [412]);
    expect(await tags()).toMatchObject({
      late: 'ai 412',
      sent: 'ai 9,7093,412',
    });
    await putStartList(api, 'cretes', [412, 7093]);
  });

  test('are read once an order brings them back, if they were deleted', async () => {
    await api.website.order('cretes', ['gone']);
    await settled();
    expect((await tags()).gone).toBe('ai 412,7093');
  });
});
