import { fillTemplate } from '@event-photo-sales/contract';
import { pointToTile } from '@mapbox/tilebelt';
import { ok, plainJpeg, sha256 } from './clients';
import { FIRST_DAY, placeAt } from './race-plan';
import { online, portrait, putStartList, scanned, upload } from './vision';

const ZONE = 'timeZone=Europe/Paris';

/** Every list and figure that the app shows of an event. */
export async function readEverything(app, eventId) {
  const parts = 'photos plan map locations runner-positions'.split(' ');
  for (const path of [
    '/events',
    `/events/${eventId}`,
    ...parts.map((part) => `/events/${eventId}/${part}`),
    `/today?${ZONE}`,
    `/today/feed?${ZONE}`,
    '/sales',
    `/sales/days?${ZONE}`,
    `/sales/orders?${ZONE}`,
    '/requests',
    '/upload-settings',
  ])
    await ok(app.get(path));
}

export async function scout(api, app, race, tileServer) {
  const { website, nobody } = api;
  const { eventId, site, hugo } = race;
  const event = `/events/${eventId}`;
  const fix = { ...placeAt(2), at: new Date(api.clock.now()).toISOString() };
  await ok(
    website
      .put(`${site}/street-photos/bend`, await plainJpeg())
      .query(placeAt(2)),
  );
  await ok(nobody.get((await race.plan()).streetPhotos[0].url));
  await putStartList(api, eventId, [7, 412]);
  const positions = [{ ...fix, bib: 412 }];
  await ok(website.put(`${site}/runner-positions`, { positions }));
  await ok(website.get(`${site}/runner-positions`));
  await ok(app.put(`${event}/location`, fix));
  const spot = { name: 'Ford', day: FIRST_DAY, assigneeId: hugo, order: 2 };
  await ok(
    app.put(`${event}/plan/edits/first`, {
      add: { id: 'ford', ...spot, ...placeAt(4) },
      moves: [{ id: 'bridge', order: 3, seenDay: FIRST_DAY }],
      removeId: 'chapel',
    }),
  );
  const { tiles } = await ok(app.get(`${event}/map`));
  const [x, y] = pointToTile(fix.lng, fix.lat, 14);
  const tile = (layer) =>
    nobody.get(fillTemplate(tiles.template, { layer, z: 14, x, y }));
  await ok(tile('standard'));
  tileServer.answer = (response) => response.writeHead(404).end();
  await tile('aerial').expect(204);
}

/** Returns a photo that is online, with a face. */
export async function shoot(api, app, { eventId, site, lea }) {
  const { website, nobody } = api;
  const photos = `/events/${eventId}/photos`;
  const jpeg = await portrait(0);
  await ok(app.post(`${photos}/analysis`, jpeg));
  const { id } = await upload(app, eventId, jpeg);
  await ok(nobody.get((await online(app, id)).thumbnailUrl));
  const keys = { hashes: [sha256(jpeg)], imageKeys: [sha256('another')] };
  await ok(app.post(`${photos}/check`, keys));
  await ok(website.post(`${site}/photos/check`, keys));
  await ok(app.put(`/photos/${id}/bibs`, { bibs: [7] }));
  await ok(app.patch(`/photos/${id}/bibs`, { add: [412], remove: [7] }));

  const twinId = await website.photo(eventId, lea, { jpeg, bibs: '' });
  await scanned(app, twinId);
  const face = `/photos/${id}/faces/${(await scanned(app, id))[0].id}`;
  await ok(app.get(`${face}/matches?bib=412`));
  await ok(app.post(`${face}/tags`, { bib: 412, photoIds: [twinId] }));
  return id;
}

export async function sell({ website }, app, { eventId, site, hugo }, photoId) {
  const runners = [{ bib: 412, email: 'zoe@example.com', locale: 'fr' }];
  await ok(website.put(`${site}/runners`, { runners }));
  await ok(
    app.put(`/events/${eventId}/visibility`, { visibility: 'unlisted' }),
  );
  await ok(app.put(`/events/${eventId}/visibility`, { visibility: 'public' }));
  for (const path of ['/website/events', site, `${site}/runners`])
    await ok(website.get(path));
  await ok(website.get(`${site}/photos`));
  await ok(website.put('/website/likes/first', { photoId }));
  await ok(website.delete('/website/likes/first'));
  await website.bravo(photoId);

  const [deletedId, unwantedId, missedId] = [
    await website.photo(eventId, hugo),
    await website.photo(eventId, hugo),
    await website.photo(eventId, hugo, { bibs: '' }),
  ];
  await ok(app.delete(`/photos/${deletedId}`));
  const approved = await website.request(eventId, missedId, {
    kind: 'add_to_pack',
  });
  await ok(app.post(`/requests/${approved}/approve`));
  // It pays for the approval, and brings the deleted photo back.
  const orderId = await website.order(eventId, [photoId, deletedId], {
    bib: 412,
  });
  await website.refund(orderId, '5.00');
  await ok(app.get(`/orders/${orderId}`));
  await ok(app.get(`/events/${eventId}/team`));
  await ok(app.get(`/requests/${approved}`));
  const rejected = await website.request(eventId, photoId, { bib: 8 });
  await ok(app.post(`/requests/${rejected}/reject`));
  await website.request(eventId, photoId, { bib: 9 });
  await app.delete(`/photos/${photoId}`).expect(409);
  await ok(
    app.post(`/events/${eventId}/photos/delete`, {
      photoIds: [photoId, unwantedId],
    }),
  );
}

export async function packUp({ website }, app, { eventId, site }) {
  await ok(app.delete(`/events/${eventId}/location`));
  for (const part of [
    'runner-positions',
    'street-photos/bend',
    'spots/ford',
    'courses/main',
  ])
    await ok(website.delete(`${site}/${part}`));
}
