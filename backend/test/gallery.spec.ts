import { DAY_MS } from '@event-photo-sales/contract';
import { existsSync } from 'node:fs';
import sql from 'sql-template-tag';
import { PhotoPurgeService } from '../src/photos/photo-purge.service';
import { PhotoFiles } from '../src/photos/photo-files';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { addPhotos } from './support/many-photos';
import { startReceiver } from './support/receiver';
import { useApi } from './support/test-api';

let receiver;
const env = {};
beforeAll(async () => {
  receiver = await startReceiver();
  Object.assign(env, receiver.env);
});
const api = useApi(env);
afterAll(() => receiver.stop());

const grid = async ({ app, eventId }, query = {}) =>
  (await ok(app.get(`/events/${eventId}/photos`).query(query))).photos;
const numbers = async (race, query) =>
  (await grid(race, query)).map((photo) => photo.number);
const photoCount = async ({ app, eventId }) =>
  (await ok(app.get(`/events/${eventId}`))).photoCount;
const like = (id, photoId) =>
  api.website.put(`/website/likes/${id}`, { photoId });

test('each filter and a search find their photos, in this event only', async () => {
  await api.race();
  const race = await api.race();
  const { app, eventId, userId, photoId } = race;
  const add = (number, bibs) =>
    api.website.photo(eventId, userId, { number, bibs });
  await ok(like('first', await add(2, '')));
  await api.website.bravo(await add(412, '7'));
  await ok(
    app.put(`/photos/${await add(4, '41')}/bibs`, { bibs: [9, 412, 9] }),
  );
  await ok(app.delete(`/photos/${await add(5, '412')}`));
  await api.website.order(eventId, [photoId]);

  const expected = {
    all: [412, 4, 2, 1],
    no_bib: [2],
    sold: [1],
    unsold: [412, 4, 2],
    liked: [2],
    applauded: [412],
    hand: [4],
    ai: [412, 1],
  };
  for (const [filter, found] of Object.entries(expected))
    expect([filter, await numbers(race, { filter })]).toEqual([filter, found]);
  expect(await numbers(race, { search: '0412' })).toEqual([412, 4, 1]);
  expect(await numbers(race, { search: '412', filter: 'unsold' })).toEqual([
    412, 4,
  ]);
  expect(await numbers(race, { search: '41' })).toEqual([]);
  expect(await photoCount(race)).toBe(4);
});

test('pages hold each photo once, even when numbers repeat and photos go', async () => {
  const race = await api.race();
  await addPhotos(api.db.execute.bind(api.db), race, 130);
  await api.db.run(
    sql`update photos set number = number / 7 where event_id = ${race.eventId}`,
  );
  expect(await photoCount(race)).toBe(131);
  const seen = [];
  for (let cursor; cursor !== null;) {
    const page = await ok(
      race.app.get(`/events/${race.eventId}/photos`).query({ cursor }),
    );
    seen.push(...page.photos.map((photo) => photo.id));
    await race.app.delete(`/photos/${seen.at(-1)}`);
    cursor = page.nextCursor;
  }
  expect([seen.length, new Set(seen).size]).toEqual([131, 131]);
  await race.app
    .get(`/events/${race.eventId}/photos?cursor=9999999999~a`)
    .expect(400);
});

test('a selection loses only the unsold photos that the user may delete', async () => {
  const [ana, boss] = [await api.website.user(), await api.website.user()];
  const eventId = await api.website.event({
    [ana]: 'photographer',
    [boss]: 'organizer',
  });
  const [own, sold, theirs] = [
    await api.website.photo(eventId, ana),
    await api.website.photo(eventId, ana),
    await api.website.photo(eventId, boss),
  ];
  await api.website.order(eventId, [sold]);
  const app = await api.signIn(ana);
  const remove = (photoIds) =>
    app.post(`/events/${eventId}/photos/delete`, { photoIds });

  await app.delete(`/photos/${sold}`).expect(409, {
    code: 'photo_sold',
    message: 'Sold photos stay in the gallery',
  });
  await app.delete(`/photos/${theirs}`).expect(403);
  await app.put(`/photos/${theirs}/bibs`, { bibs: [] }).expect(403);
  await remove([own, (await api.race()).photoId]).expect(422);
  expect(await photoCount({ app, eventId })).toBe(3);

  await remove([own, sold, theirs]).expect(200, {
    deleted: [own],
    sold: [sold],
    forbidden: [theirs],
  });
  await app.put(`/photos/${own}/bibs`, { bibs: [1] }).expect(404);
  await ok(
    (await api.signIn(boss)).delete(
      `/photos/${await api.website.photo(eventId, ana)}`,
    ),
  );
  expect(await photoCount({ app, eventId })).toBe(2);
});

test('an order that races a deletion always keeps its photo', async () => {
  const race = await api.race();
  for (let round = 0; round < 10; round++) {
    const id = await api.website.photo(race.eventId, race.userId);
    const calls = [
      () => race.app.delete(`/photos/${id}`),
      () => api.website.order(race.eventId, [id]),
    ];
    await Promise.all(
      (round % 2 ? calls : calls.toReversed()).map((call) => call()),
    );
    const photo = await ok(race.app.get(`/photos/${id}`));
    expect(photo).toMatchObject({ sold: true, status: 'online' });
    await api.nobody.get(photo.url).expect(200);
  }
  expect(await photoCount(race)).toBe(11);
});

test('a like counts once, however often it is sent or withdrawn', async () => {
  const { app, photoId } = await api.race();
  const likes = async () => (await ok(app.get(`/photos/${photoId}`))).likes;
  await Promise.all(['a', 'a', 'b', 'a'].map((id) => ok(like(id, photoId))));
  expect(await likes()).toBe(2);
  await Promise.all(
    [1, 2].map(() => ok(api.website.delete('/website/likes/a'))),
  );
  await ok(like('a', photoId));
  expect(await likes()).toBe(1);
  await like('b', (await api.race()).photoId).expect(409);
  await like('c', 'nothing').expect(422);
  await api.website.delete('/website/likes/c').expect(422);
});

test('the website reads only online photos, with their bibs', async () => {
  const { app, eventId, userId, photoId } = await api.race();
  await api.website.photo(eventId, userId, { bibs: '7,8' });
  await ok(app.delete(`/photos/${await api.website.photo(eventId, userId)}`));
  const waiting = await api.website.photo(eventId, userId);
  await api.db.run(
    sql`update photos set status = 'processing' where id = ${waiting}`,
  );
  const read = async (query) =>
    (
      await ok(
        api.website.get(`/website/events/${eventId}/photos`).query(query),
      )
    ).photos;

  expect((await read({})).map((photo) => photo.bibs)).toEqual([[7, 8], [412]]);
  expect(await read({ bib: 412 })).toMatchObject([{ id: photoId }]);
  await api.website.get('/website/events/nothing/photos').expect(404);
});

test('each change made in the app sends one webhook, and a repeat sends none', async () => {
  const { app, eventId, photoId } = await api.race();
  await ok(app.put(`/photos/${photoId}/bibs`, { bibs: [7] }));
  for (let round = 0; round < 2; round++) {
    await ok(
      app.put(`/events/${eventId}/visibility`, { visibility: 'unlisted' }),
    );
    await ok(app.delete(`/photos/${photoId}`));
  }
  await api.website.order(eventId, [photoId]);
  await eventually(() => {
    const sent = receiver.taken
      .filter(({ data }) => data.eventId === eventId)
      .sort((a, b) => (a.type < b.type ? -1 : 1));
    expect(sent).toMatchObject([
      { type: 'event.visibility_changed', data: { visibility: 'unlisted' } },
      { type: 'photo.restored', data: { photoId } },
      { type: 'photo.tagged', data: { photoId, bibs: [7] } },
      { type: 'photos.deleted', data: { photoIds: [photoId] } },
    ]);
  });
});

test('files go 30 days after a deletion, and a later order is still taken', async () => {
  const { app, eventId, userId, photoId } = await api.race();
  const bought = await api.website.photo(eventId, userId);
  const pathOf = async (id) =>
    api
      .get(PhotoFiles)
      .path(
        (await api.db.row(sql`select file_key from photos where id = ${id}`))[
          'file_key'
        ],
        'full',
      );
  const paths = [await pathOf(photoId), await pathOf(bought)];
  const purgeAfter = async (days) => {
    api.clock.set(api.clock.now() + days * DAY_MS);
    await api.get(PhotoPurgeService).purge();
    return paths.map(existsSync);
  };
  await ok(
    app.post(`/events/${eventId}/photos/delete`, {
      photoIds: [photoId, bought],
    }),
  );

  expect(await purgeAfter(29)).toEqual([true, true]);
  await api.website.order(eventId, [bought]);
  expect(await purgeAfter(2)).toEqual([false, true]);
  await api.website.order(eventId, [photoId]);
  const later = await api.signIn(userId);
  expect(await ok(later.get(`/events/${eventId}`))).toMatchObject({
    salesCount: 2,
    photoCount: 1,
  });
});
