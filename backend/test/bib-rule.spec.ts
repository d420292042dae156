import sql from 'sql-template-tag';
import { bibPhoto } from './support/bib-photo';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { startReceiver } from './support/receiver';
import { useApi } from './support/test-api';
import { holdModels, online, putStartList, upload } from './support/vision';

jest.setTimeout(180_000);

let website;
const env = {};
beforeAll(async () => {
  website = await startReceiver();
  Object.assign(env, website.env);
});
const api = useApi(env);
afterAll(() => website.stop());

const approveClaim = async ({ app, eventId }, photoId, bib) =>
  ok(
    app.post(
      `/requests/${await api.website.request(eventId, photoId, { bib })}/approve`,
    ),
  );
const tagsOf = async ({ app }, id) => {
  const { bibs, tagSource } = await ok(app.get(`/photos/${id}`));
  return [bibs, tagSource];
};
const readPhoto = async ({ app, eventId }, bibs) =>
  (await online(app, (await upload(app, eventId, await bibPhoto(bibs))).id)).id;
/** How often the apps and the website were told of a change of bibs. */
const told = ({ eventId }) =>
  api.db.row(sql`
    select (select count(*) from live_events where event_id = ${eventId} and topic = 'photo') as apps,
      (select count(*) from pgboss.job where name = 'webhook' and data ->> 'body' like ${`%photo.tagged%${eventId}%`}) as website`);

describe('a changed start list', () => {
  it("gives a late entrant their photo, tells of that photo alone, and leaves the website's bibs", async () => {
    const race = await api.race();
    const { eventId } = race;
    await putStartList(api, eventId, [7093]);
    const late = await readPhoto(race, [412]);
    await readPhoto(race, [7093]);
    expect(await tagsOf(race, late)).toEqual([[], null]);
    const { apps } = await told(race);

    await putStartList(api, eventId, [7093, 412]);
    expect(await tagsOf(race, late)).toEqual([[412], 'ai']);
    await putStartList(api, eventId, [412, 7093]);
    expect(await told(race)).toEqual({ apps: apps + 1, website: 1 });
    await eventually(() =>
      expect(website.taken).toContainEqual(
        expect.objectContaining({
          type: 'photo.tagged',
          data: { eventId, photoId: late, bibs: [412] },
        }),
      ),
    );

    await putStartList(api, eventId, [7093]);
    expect(await tagsOf(race, late)).toEqual([[], null]);
    expect(await tagsOf(race, race.photoId)).toEqual([[412], 'ai']);
  });

  it('applies to a photo that is being read', async () => {
    const { app, eventId } = await api.race();
    await putStartList(api, eventId, [7093]);
    const held = holdModels(api);
    const { id } = await upload(app, eventId, await bibPhoto([412, 7093]));
    await held.reached;
    await putStartList(api, eventId, [412]);
    held.release();
    expect((await online(app, id)).bibs).toEqual([412]);
  });

  it('neither brings back a removed bib nor drops a claimed one', async () => {
    const race = await api.race();
    const id = await readPhoto(race, [412, 7093]);
    await approveClaim(race, id, 412);
    expect(await tagsOf(race, id)).toEqual([[412, 7093], 'ai']);
    await ok(race.app.put(`/photos/${id}/bibs`, { bibs: [412] }));
    await putStartList(api, race.eventId, [7093]);
    expect(await tagsOf(race, id)).toEqual([[412], 'hand']);
  });

  it('reaches a deleted photo when an order brings it back', async () => {
    const race = await api.race();
    const id = await readPhoto(race, [412, 7093]);
    await ok(race.app.delete(`/photos/${id}`));
    await putStartList(api, race.eventId, [412]);
    expect((await told(race)).website).toBe(0);
    await api.website.order(race.eventId, [id]);
    expect(await tagsOf(race, id)).toEqual([[412], 'ai']);
    expect((await told(race)).website).toBe(1);
  });
});

describe("people's changes", () => {
  it("keeps both a claim approved during the reading and the reader's bibs", async () => {
    const race = await api.race();
    const held = holdModels(api);
    const { id } = await upload(race.app, race.eventId, await bibPhoto([412]));
    await held.reached;
    await approveClaim(race, id, 9).finally(held.release);
    await online(race.app, id);
    expect(await tagsOf(race, id)).toEqual([[9, 412], 'hand']);
  });

  it('changes only what a correction names', async () => {
    const race = await api.race();
    await approveClaim(race, race.photoId, 9);
    expect(
      await ok(
        race.app.patch(`/photos/${race.photoId}/bibs`, {
          add: [7],
          remove: [412],
        }),
      ),
    ).toMatchObject({ bibs: [9, 7], tagSource: 'hand' });
  });

  it.each([
    ['put', { bibs: [412] }],
    ['patch', {}],
    ['patch', { add: [412], remove: [5] }],
  ])('changes nothing on a %s of %j', async (method, body) => {
    const race = await api.race();
    const before = await told(race);
    await ok(race.app[method](`/photos/${race.photoId}/bibs`, body));
    expect(await tagsOf(race, race.photoId)).toEqual([[412], 'ai']);
    expect(await told(race)).toEqual(before);
  });

  it.each([
    [{ add: [7], remove: [7] }, 'add and remove both hold 7'],
    [{ add: Array.from({ length: 200 }, (_, bib) => bib) }, 'at most 200'],
  ])('refuses a correction that cannot be made (%#)', async (body, cause) => {
    const race = await api.race();
    const reply = await race.app.patch(`/photos/${race.photoId}/bibs`, body);
    expect([reply.status, reply.body.message]).toEqual([
      400,
      expect.stringContaining(cause),
    ]);
    expect(await tagsOf(race, race.photoId)).toEqual([[412], 'ai']);
  });
});
