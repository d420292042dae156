import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { PhotoFiles } from '../src/photos/photo-files';
import { Settings } from '../src/settings/settings';
import { BibReadingService } from '../src/vision/bib-reading.service';
import { ModelProcess } from '../src/vision/model-process';
import { bibPhoto } from './support/bib-photo';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { startReceiver } from './support/receiver';
import { useApi } from './support/test-api';
import { holdModels, online, upload, withScript } from './support/vision';

jest.setTimeout(180_000);

let website;
const env = {};
beforeAll(async () => {
  website = await startReceiver();
  Object.assign(env, website.env, { LOG_LEVEL: 'silent' });
});
const api = useApi(env);
afterAll(() => website.stop());

const onlineEvents = (id) =>
  api.db.rows(
    sql`select from live_events where type = 'online' and subject_id = ${id}`,
  );

describe('reading bibs', () => {
  it('takes an upload from processing to online with its bibs, and tells the app and the website', async () => {
    const { app, eventId } = await api.race();
    const photo = await upload(
      app,
      eventId,
      await bibPhoto([412, 7093, 58, 16]),
    );
    expect(photo).toMatchObject({ status: 'processing', bibs: [] });
    const bibs = [16, 58, 412, 7093];
    expect(await online(app, photo.id)).toMatchObject({
      bibs,
      tagSource: 'ai',
    });
    expect(await onlineEvents(photo.id)).toHaveLength(1);
    await eventually(() =>
      expect(website.taken).toContainEqual(
        expect.objectContaining({
          type: 'photo.online',
          data: { eventId, photoId: photo.id, bibs },
        }),
      ),
    );
  });

  it('puts a photo without a bib online, untagged', async () => {
    const { app, eventId } = await api.race();
    const { id } = await upload(app, eventId, await bibPhoto([]));
    expect(await online(app, id)).toMatchObject({ bibs: [], tagSource: null });
  });

  it('takes no lone digit for a bib where it finds nobody', async () => {
    const path = join(api.get(Settings).DATA_DIR, 'marker.jpg');
    await sharp(await bibPhoto([5], { width: 3600 }))
      .extract({ left: 1575, top: 1005, width: 450, height: 270 })
      .extend({
        top: 400,
        bottom: 100,
        left: 400,
        right: 400,
        background: '#6f8f5a',
      })
      .toFile(path);
    expect(await api.get(ModelProcess).run('bibs', path)).toEqual([]);
  });

  it('keeps only the bibs that are on the start list', async () => {
    const { app, eventId } = await api.race();
    const runners = [412, 413].map((bib) => ({
      bib,
      email: `${bib}@example.com`,
    }));
    await ok(
      api.website.put(`/website/events/${eventId}/runners`, { runners }),
    );
    const { id } = await upload(app, eventId, await bibPhoto([412, 7093]));
    expect((await online(app, id)).bibs).toEqual([412]);
  });

  it('obeys a correction made during the reading', async () => {
    const { app, eventId } = await api.race();
    const held = holdModels(api);
    const { id } = await upload(app, eventId, await bibPhoto([412, 7093]));
    await held.reached;
    await ok(app.patch(`/photos/${id}/bibs`, { add: [9], remove: [412] }));
    held.release();
    expect(await online(app, id)).toMatchObject({
      bibs: [9, 7093],
      tagSource: 'hand',
    });
  });

  it('leaves a photo deleted during the reading deleted, and reads it when an order brings it back', async () => {
    const { app, eventId } = await api.race();
    const held = holdModels(api);
    const { id } = await upload(app, eventId, await bibPhoto([412]));
    await held.reached;
    await ok(app.delete(`/photos/${id}`));
    held.release();
    await online(app, (await upload(app, eventId, await bibPhoto([413]))).id);
    expect(
      await api.db.row(sql`select status, bibs from photos where id = ${id}`),
    ).toEqual({ status: 'deleted', bibs: [] });
    expect(await onlineEvents(id)).toHaveLength(0);

    await api.website.order(eventId, [id]);
    await eventually(async () =>
      expect((await online(app, id)).bibs).toEqual([412]),
    );
  });

  it('puts a photo whose file is damaged online without bibs', async () => {
    const { app, eventId } = await api.race();
    const held = holdModels(api);
    const { id } = await upload(app, eventId, await bibPhoto([412]));
    await held.reached;
    const { key } = await api.db.row(
      sql`select file_key as key from photos where id = ${id}`,
    );
    writeFileSync(await api.get(PhotoFiles).path(key, 'full'), 'damaged');
    held.release();
    expect((await online(app, id)).bibs).toEqual([]);
    await ok(app.delete(`/photos/${id}`));
  });

  it('keeps working when the reader cannot load, and reads what it missed at the next start', async () => {
    const { app, eventId } = await api.race();
    const jpeg = await bibPhoto([412]);
    const id = await withScript(api, 'process.exit(1)', async () => {
      const { id } = await upload(app, eventId, jpeg);
      expect((await online(app, id)).bibs).toEqual([]);
      const analysis = await app.post(
        `/events/${eventId}/photos/analysis`,
        jpeg,
      );
      expect([analysis.status, analysis.body.code]).toEqual([
        503,
        'unavailable',
      ]);
      return id;
    });
    await api.get(BibReadingService).onApplicationBootstrap();
    await eventually(async () =>
      expect((await online(app, id)).bibs).toEqual([412]),
    );
    expect(await onlineEvents(id)).toHaveLength(1);
  });
});
