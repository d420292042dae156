import { ok } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi({}, '2026-06-14T10:00:00Z');

const member = async (displayName) => {
  const id = await api.website.user({ displayName });
  return { id, app: await api.signIn(id) };
};

test('a new account has no events, a total of 0 and a first milestone', async () => {
  const { app } = await member('Nina');
  expect(await ok(app.get('/events'))).toMatchObject({
    events: [],
    lifetime: {
      net: '0.00',
      races: [],
      milestones: [{ amount: '100.00', reached: false }],
    },
  });
});

test('an event has its counts and its net after refunds, and is hidden from strangers', async () => {
  const { app, eventId, photoId, userId } = await api.race({
    endDate: '2026-06-15',
  });
  await api.website.photo(eventId, userId);
  await ok(
    api.website.put(`/website/events/${eventId}/runners`, {
      runners: [{ bib: 1 }, { bib: 2 }, { bib: 3 }],
    }),
  );
  await api.website.refund(await api.website.order(eventId, [photoId]), '5.00');

  const event = await ok(app.get(`/events/${eventId}`));
  expect(event).toMatchObject({
    startDate: '2026-06-14',
    endDate: '2026-06-15',
    timeZone: 'Europe/Paris',
    endsAt: '2026-06-15T22:00:00.000Z',
    qrPayload: 'https://photos.example.com/trail',
    role: 'photographer',
    faceMatching: false,
    photoCount: 2,
    runnerCount: 3,
    salesCount: 1,
    net: '15.62',
    team: false,
  });
  expect((await ok(app.get('/events'))).events).toEqual([event]);
  await app.get(`/events/${eventId}/team`).expect(403);
  await (await member('Stranger')).app.get(`/events/${eventId}`).expect(404);
});

test('team shares add up after someone leaves, who keeps only their lifetime line', async () => {
  const [boss, ana, ben] = [
    await member('Boss'),
    await member('Ana'),
    await member('Ben'),
  ];
  const staying = { [boss.id]: 'organizer', [ana.id]: 'photographer' };
  const eventId = await api.website.event({
    ...staying,
    [ben.id]: 'photographer',
  });
  const photoIds = [];
  for (const { id } of [ana, ana, ben])
    photoIds.push(await api.website.photo(eventId, id));
  await api.website.order(eventId, photoIds);
  await api.website.event(staying, { id: eventId });

  expect(await ok(ana.app.get(`/events/${eventId}/team`))).toMatchObject({
    net: '20.62',
    unassignedNet: '0.00',
    members: [
      { name: 'Ana', role: 'photographer', photoCount: 2, shareNet: '13.75' },
      { name: 'Ben', role: null, photoCount: 1, shareNet: '6.87' },
      { name: 'Boss', role: 'organizer', photoCount: 0, shareNet: '0.00' },
    ],
  });
  expect((await ok(boss.app.get('/events'))).lifetime).toMatchObject({
    net: '20.62',
    ownNet: '0.00',
    team: true,
  });
  expect((await ok(ana.app.get('/events'))).lifetime).toMatchObject({
    net: '13.75',
    team: false,
  });
  expect(await ok(ben.app.get('/events'))).toMatchObject({
    events: [],
    lifetime: { net: '6.87', races: [{ eventId, net: '6.87' }] },
  });
  await ben.app.get(`/events/${eventId}/team`).expect(404);
});

test('a top-up that had nobody to pay is still in the team total', async () => {
  const eventId = await api.website.event({});
  await api.website.order(eventId, []);
  const boss = await member('Boss');
  await api.website.event({ [boss.id]: 'organizer' }, { id: eventId });
  expect(await ok(boss.app.get(`/events/${eventId}/team`))).toMatchObject({
    net: '20.62',
    unassignedNet: '20.62',
  });
});

test("the website's repeat does not list an event again, but its own change does", async () => {
  const { app, eventId, userId } = await api.race();
  const send = (fields) =>
    api.website.event({ [userId]: 'photographer' }, { id: eventId, ...fields });
  const listed = async () =>
    (await ok(api.website.get('/website/events'))).events.some(
      ({ id }) => id === eventId,
    );
  expect(await listed()).toBe(true);

  await ok(
    app.put(`/events/${eventId}/visibility`, { visibility: 'unlisted' }),
  );
  await send({ visibility: 'public', name: 'Renamed' });
  expect(await listed()).toBe(false);
  expect(await ok(api.website.get(`/website/events/${eventId}`))).toMatchObject(
    { name: 'Renamed', visibility: 'unlisted' },
  );

  await send({ visibility: 'unlisted' });
  await send({ visibility: 'public' });
  expect(await listed()).toBe(true);
});
