import { sum, toMinor, toMoney } from '@event-photo-sales/contract';
import fc from 'fast-check';
import { ok } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi({}, '2026-06-14T12:00+02:00');
const today = (app, query = {}) =>
  ok(app.get('/today').query({ timeZone: 'Europe/Paris', ...query }));
const netsOf = (...people) =>
  Promise.all(people.map(async ({ app }) => (await today(app)).net));

async function createTeam() {
  const person = async () => {
    const id = await api.website.user();
    return { id, app: await api.signIn(id), photos: [] };
  };
  const [ana, ben, boss] = [await person(), await person(), await person()];
  const eventId = await api.website.event({
    [ana.id]: 'photographer',
    [ben.id]: 'photographer',
    [boss.id]: 'organizer',
  });
  for (const owner of [ana, ana, ben, boss])
    owner.photos.push(await api.website.photo(eventId, owner.id));
  return { ana, ben, boss, eventId };
}

test('an order is split by photo count, and an organizer sees the whole', async () => {
  const { ana, ben, boss, eventId } = await createTeam();
  const id = await api.website.order(eventId, [...ana.photos, ...ben.photos]);
  await api.website.bravo(ben.photos[0]);
  expect(await today(ana.app)).toMatchObject({
    net: '13.75',
    commission: '2.50',
    fees: '0.42',
    gross: '16.67',
    photosSold: 2,
    bravoCount: 0,
    team: false,
    feed: [{ id, net: '13.75', scope: 'share', photoCount: 3 }],
  });
  expect(await today(ben.app)).toMatchObject({
    net: '6.87',
    photosSold: 1,
    bravoCount: 1,
  });
  expect(await today(boss.app)).toMatchObject({
    net: '20.62',
    ownNet: '0.00',
    team: true,
    photosSold: 3,
    bravoCount: 1,
  });
  expect(await ok(ana.app.get(`/orders/${id}`))).toMatchObject({
    gross: '25.00',
    net: '20.62',
    shares: [
      { userId: ana.id, net: '13.75' },
      { userId: ben.id, net: '6.87' },
    ],
  });
});

test("a photographer cannot open a teammate's order", async () => {
  const { ana, ben, boss, eventId } = await createTeam();
  const id = await api.website.order(eventId, ana.photos);
  expect((await ben.app.get(`/orders/${id}`)).status).toBe(404);
  expect((await boss.app.get(`/orders/${id}`)).status).toBe(200);
  expect((await today(ben.app)).feed).toEqual([]);
});

test('a net can be less than zero', async () => {
  const { app, eventId, photoId } = await api.race();
  await api.website.order(eventId, [photoId], {
    gross: '0.20',
    commission: '0.03',
    fees: '0.25',
  });
  expect((await today(app)).net).toBe('-0.08');
});

test("a top-up without photos follows its requests' photos, or else is shared equally", async () => {
  const { ana, ben, boss, eventId } = await createTeam();
  const requestIds = [
    await api.website.request(eventId, ben.photos[0], { kind: 'add_to_pack' }),
  ];
  const id = await api.website.order(eventId, [], { requestIds });
  expect(await netsOf(ana, ben)).toEqual(['0.00', '20.62']);
  expect((await today(ben.app)).feed).toMatchObject([
    { toReview: true, photoCount: 1, photos: [{ id: ben.photos[0] }] },
  ]);
  expect(await ok(ben.app.get(`/orders/${id}`))).toMatchObject({
    toReview: true,
    photos: [{ id: ben.photos[0] }],
  });

  await api.website.order(eventId, []);
  expect(await netsOf(ana, ben, boss)).toEqual(['10.31', '30.93', '41.24']);
});

test('someone removed keeps their earnings and nothing else; a new organizer sees the past', async () => {
  const { ana, ben, eventId } = await createTeam();
  const id = await api.website.order(eventId, [...ana.photos, ...ben.photos]);
  await api.website.bravo(ana.photos[0]);
  await api.website.event({ [ben.id]: 'organizer' }, { id: eventId });

  expect(await today(ana.app)).toMatchObject({
    net: '13.75',
    bravoCount: 0,
    topPhotos: [],
    feed: [{ id, photos: [] }],
  });
  expect(await ok(ana.app.get(`/orders/${id}`))).toMatchObject({
    net: '13.75',
    photos: [],
    shares: [{ userId: ana.id }],
  });
  expect((await ana.app.get(`/photos/${ana.photos[0]}`)).status).toBe(404);
  expect(await today(ben.app)).toMatchObject({
    net: '20.62',
    ownNet: '6.87',
    team: true,
  });
});

test('refunds may pass the net but not the gross, even when sent at once', async () => {
  const { app, eventId, photoId } = await api.race();
  const orderId = await api.website.order(eventId, [photoId]);
  const refund = { orderId, createdAt: '2026-06-14T11:00+02:00', net: '12.50' };
  const replies = await Promise.all(
    [1, 2, 3].map((n) =>
      api.website.put(`/website/refunds/${orderId}-${n}`, refund),
    ),
  );
  expect(replies.map((reply) => reply.body.code ?? 'ok').sort()).toEqual([
    'ok',
    'ok',
    'refund_exceeds_gross',
  ]);
  expect(await today(app)).toMatchObject({ net: '-4.38', refunds: '25.00' });
});

test('for any orders, shares add up to the whole, and refunding the net in parts leaves everyone at zero', async () => {
  const { ana, ben, boss, eventId } = await createTeam();
  const photos = [...ana.photos, ...ben.photos, ...boss.photos];
  const parts = fc.array(fc.integer({ min: 1, max: 999 }), {
    minLength: 1,
    maxLength: 4,
  });
  const euros = (minor) => toMoney(minor, 'EUR');
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(photos, { minLength: 1 }),
      parts,
      fc.nat(300),
      async (bought, refunds, fees) => {
        const id = await api.website.order(eventId, bought, {
          gross: euros(sum(refunds) + 2 * fees),
          commission: euros(fees),
          fees: euros(fees),
        });
        const whole = await today(boss.app);
        expect(whole.net).toBe(euros(sum(refunds)));
        expect(
          sum(
            [...(await netsOf(ana, ben)), whole.ownNet].map((net) =>
              toMinor(net, 'EUR'),
            ),
          ),
        ).toBe(sum(refunds));
        for (const part of refunds) await api.website.refund(id, euros(part));
        expect(await netsOf(ana, ben, boss)).toEqual(['0.00', '0.00', '0.00']);
      },
    ),
    { numRuns: 15 },
  );
});
