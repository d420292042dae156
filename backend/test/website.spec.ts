import { ok } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi({}, '2026-06-14T12:00Z');
const today = (app) => ok(app.get('/today?timeZone=UTC'));
let race;
beforeAll(async () => void (race = await api.race()));

test('the same call many times, at once, counts once', async () => {
  const { app, eventId, photoId } = await api.race();
  const createdAt = '2026-06-14T10:00:00.123456Z';
  const repeat = (path, body) =>
    Promise.all([1, 2, 3, 4].map(() => ok(api.website.put(path, body))));
  await repeat(
    '/website/orders/once',
    api.website.orderBody(eventId, [photoId], { createdAt }),
  );
  await repeat('/website/refunds/once', {
    orderId: 'once',
    createdAt,
    net: '0.62',
  });
  await repeat('/website/bravos/once', { photoId, createdAt });
  expect(await today(app)).toMatchObject({
    net: '20.00',
    salesCount: 1,
    bravoCount: 1,
  });
  expect(await ok(app.get(`/photos/${photoId}`))).toMatchObject({
    sold: true,
    bravos: 1,
  });
});

test('an id sent again with other content gets 409, but another spelling is the same content', async () => {
  const order = api.website.orderBody(race.eventId, [race.photoId], {
    createdAt: '2026-06-01T10:00Z',
  });
  const put = (changes) =>
    api.website.put('/website/orders/twice', { ...order, ...changes });
  await ok(put({}));
  await ok(
    put({ gross: '25', createdAt: '2026-06-01T12:00:00+02:00', bib: null }),
  );
  expect(await put({ fees: '0.64' })).toMatchObject({
    status: 409,
    body: { code: 'conflict', message: expect.stringContaining('fees') },
  });

  const bravo = await api.website.bravo(race.photoId, {
    createdAt: '2026-06-01T10:00Z',
  });
  await expect(api.website.bravo(race.photoId, { id: bravo })).rejects.toThrow(
    '409',
  );
  const refund = await api.website.refund('twice', '1.00', {
    createdAt: order.createdAt,
  });
  await expect(
    api.website.refund('twice', '2.00', {
      id: refund,
      createdAt: order.createdAt,
    }),
  ).rejects.toThrow('409');
  await expect(
    api.website.refund('no-order', '1.00', { id: refund }),
  ).rejects.toThrow('409');
});

test('an unknown reference is named, and stores nothing', async () => {
  const { website } = api;
  const { app, eventId, photoId } = await api.race();
  await expect(website.order('no-event', [photoId])).rejects.toThrow(
    /422.*eventId.*no-event/,
  );
  await expect(
    website.order(eventId, [photoId, race.photoId], { id: 'early' }),
  ).rejects.toThrow(race.photoId);
  await expect(
    website.order(eventId, [], { requestIds: ['no-request'] }),
  ).rejects.toThrow('no-request');
  await expect(website.refund('no-order', '1.00')).rejects.toThrow('no-order');
  await expect(website.bravo('no-photo')).rejects.toThrow('no-photo');
  await expect(website.event({ 'no-user': 'organizer' })).rejects.toThrow(
    'no-user',
  );
  await expect(website.photo(eventId, 'no-user')).rejects.toThrow('no-user');
  expect((await ok(app.get(`/photos/${photoId}`))).sold).toBe(false);

  await website.order(eventId, [photoId], { id: 'early' });
  expect((await today(app)).salesCount).toBe(1);
});

test('years of history are welcome and leave today alone', async () => {
  const { app, eventId, photoId } = await api.race();
  await api.website.order(eventId, [photoId], {
    createdAt: '2014-04-06T09:00+02:00',
  });
  expect((await today(app)).net).toBe('0.00');
  expect((await ok(app.get('/today?timeZone=UTC&date=2014-04-06'))).net).toBe(
    '20.62',
  );
});

test.each([
  ['gross', 25],
  ['gross', '25.001'],
  ['fees', '-1.00'],
  ['createdAt', '2026-06-14T10:00'],
  ['createdAt', '2026-02-30T10:00Z'],
  ['createdAt', '2026-06-14T13:00Z'],
  ['type', 'gift'],
  ['photoIds', []],
  ['photoIds', ['demo.photo']],
  ['paymentMethod', 'card\0'],
])(
  'an order with %s %j gets a 400 that names the field',
  async (field, value) => {
    const order = api.website.orderBody(race.eventId, [race.photoId], {
      [field]: value,
    });
    const { status, body } = await api.website.put(
      '/website/orders/bad',
      order,
    );
    expect([status, body.code]).toEqual([400, 'invalid']);
    expect(body.message).toMatch(new RegExp(`^${field}`));
  },
);

test('a fault in a list names its place', async () => {
  const path = `/website/events/${race.eventId}/runners`;
  const { body } = await api.website.put(path, {
    runners: [{ bib: 1 }, { bib: 2, email: 'nobody' }],
  });
  expect(body.message).toMatch(/^runners.1.email must be an email address/);
});

test('bodies that are broken, too deep or too large are refused', async () => {
  const send = (text) => api.nobody.post('/auth/login').type('json').send(text);
  expect((await send('{}').type('form')).body.message).toMatch(
    'Content-Type: application/json',
  );
  expect((await send('{"email":')).body.message).toBe(
    'The body is not valid JSON',
  );
  expect(
    (await send(`{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`)).body
      .message,
  ).toMatch('nested over 8');
  expect(
    await send(JSON.stringify({ email: 'a'.repeat(1_100_000) })),
  ).toMatchObject({ status: 413, body: { code: 'too_large' } });
});

test('text in any script comes back as it was sent', async () => {
  const name = `Crêtes 山 🏃 '; drop table events; -- $1 ?`;
  const { app, eventId, photoId } = await api.race({ name });
  await api.website.order(eventId, [photoId]);
  expect((await today(app)).feed[0].eventName).toBe(name);
});
