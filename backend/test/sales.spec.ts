import {
  addDays,
  dayOf,
  MINUTE_MS,
  sum,
  toMinor,
  toMoney,
} from '@event-photo-sales/contract';
import fc from 'fast-check';
import { ok } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi({}, '2026-10-27T10:00:00Z');
const timeZone = 'Europe/Paris';
const read = (app, path, query = {}) =>
  ok(app.get(path).query({ timeZone, ...query }));
const cents = (money) => toMinor(money, 'EUR');
const netOf = (rows) => sum(rows.map((row) => cents(row.net)));
const register = (eventId, count) =>
  ok(
    api.website.put(`/website/events/${eventId}/runners`, {
      runners: Array.from({ length: count }, (_, bib) => ({ bib })),
    }),
  );

test('the average, the conversion and the breakdowns', async () => {
  const { app, eventId, photoId, userId } = await api.race();
  expect(await read(app, '/sales')).toMatchObject({
    net: '0.00',
    averageOrder: '0.00',
    conversion: 0,
    byType: [],
  });
  const order = (fields) =>
    api.website.order(eventId, [photoId], {
      gross: '10.00',
      commission: '1.00',
      fees: '0',
      ...fields,
    });
  await order({ bib: 1, buyerId: 'a' });
  await order({ bib: 1, buyerId: 'b', type: 'pack', gross: '20.03' });
  await order({ buyerId: 'c', source: 'search' });
  await order({ buyerId: 'c', paymentMethod: 'paypal' });
  await order({});
  await api.website.refund(await order({ source: 'invite' }), '9.50');
  expect((await read(app, '/sales')).conversion).toBe(0);

  await register(eventId, 16);
  await register(
    await api.website.event(
      { [userId]: 'photographer' },
      { startDate: '2026-12-01', endDate: '2026-12-01' },
    ),
    50,
  );
  const summary = await read(app, '/sales', { eventId });
  expect(summary).toMatchObject({
    gross: '70.03',
    commission: '6.00',
    refunds: '9.50',
    net: '54.53',
    averageOrder: '11.67',
    buyerCount: 4,
    runnerCount: 16,
    conversion: 0.25,
    byType: [
      { key: 'single', salesCount: 5, net: '35.50' },
      { key: 'pack', salesCount: 1, net: '19.03' },
    ],
    byPaymentMethod: [
      { key: 'card', salesCount: 5 },
      { key: 'paypal', net: '9.00' },
    ],
    bySource: [
      { key: 'gallery', salesCount: 4 },
      { key: 'search' },
      { key: 'invite', net: '-0.50' },
    ],
  });
  expect(await read(app, '/sales')).toEqual(summary);
  const stranger = (await api.race()).app;
  for (const path of ['/sales', '/sales/days', '/sales/orders'])
    await stranger.get(path).query({ timeZone, eventId }).expect(404);
});

test("bars follow the phone's zone, and step over weeks without money", async () => {
  const { app, eventId, photoId } = await api.race();
  for (const createdAt of [
    '2026-06-13T22:30:00Z',
    '2026-10-25T00:30:00Z',
    '2026-10-25T01:30:00Z',
  ])
    await api.website.order(eventId, [photoId], { createdAt });

  const latest = await read(app, '/sales/days');
  expect(latest.earlier).toBe('2026-06-14');
  expect(latest.days.at(-1)).toEqual({
    date: '2026-10-25',
    net: '41.24',
    salesCount: 2,
  });
  const june = await read(app, '/sales/days', { until: latest.earlier });
  expect(june.earlier).toBeNull();
  expect(june.days.map((day) => day.salesCount)).toEqual([0, 0, 0, 0, 0, 0, 1]);
  expect(
    (await read(app, '/sales/orders', { date: '2026-06-14' })).feed,
  ).toHaveLength(1);
  expect(
    (await read(app, '/sales/orders', { date: '2026-06-13' })).feed,
  ).toEqual([]);
});

test('orders of one instant are paged without loss', async () => {
  const { app, eventId, photoId } = await api.race();
  for (let count = 0; count < 32; count++)
    await api.website.order(eventId, [photoId], {
      createdAt: '2026-10-01T10:00:00Z',
    });
  const first = await read(app, '/sales/orders');
  const second = await read(app, '/sales/orders', { cursor: first.nextCursor });
  expect(
    new Set([...first.feed, ...second.feed].map((item) => item.id)).size,
  ).toBe(32);
  expect(second.nextCursor).toBeNull();
});

const START = Date.parse('2026-10-23T20:00:00Z');
const anOrder = fc.record({
  race: fc.nat(1),
  photos: fc.subarray([0, 1, 2]),
  minute: fc.nat(2 * 24 * 60),
  gross: fc.integer({ min: 1, max: 9_999 }),
  fees: fc.nat(300),
  refundPercent: fc.constantFrom(0, 0, 35, 100),
  source: fc.constantFrom('gallery', 'search', 'invite'),
});
const aZone = fc.constantFrom(
  'Europe/Paris',
  'Asia/Kathmandu',
  'America/St_Johns',
  'Pacific/Kiritimati',
);

/** Two races of one team. Its last photographer leaves the first race after the sales. */
async function playSeason(orders) {
  const [boss, ana, ben] = [
    await api.website.user(),
    await api.website.user(),
    await api.website.user(),
  ];
  const staying = { [boss]: 'organizer', [ana]: 'photographer' };
  const races = [];
  for (const roles of [
    staying,
    { [boss]: 'photographer', [ana]: 'photographer' },
  ]) {
    const eventId = await api.website.event({
      ...roles,
      [ben]: 'photographer',
    });
    races.push({
      eventId,
      net: 0,
      photoIds: await Promise.all(
        [boss, ana, ben].map((id) => api.website.photo(eventId, id)),
      ),
    });
  }
  for (const {
    photos,
    minute,
    gross,
    fees,
    refundPercent,
    source,
    ...order
  } of orders) {
    const race = races[order.race];
    const at = (minutes) => new Date(START + minutes * MINUTE_MS).toISOString();
    const orderId = await api.website.order(
      race.eventId,
      photos.map((index) => race.photoIds[index]),
      {
        createdAt: at(minute),
        gross: toMoney(gross, 'EUR'),
        commission: '0.41',
        fees: toMoney(fees, 'EUR'),
        source,
      },
    );
    const refund = Math.floor((gross * refundPercent) / 100);
    if (refund)
      await api.website.refund(orderId, toMoney(refund, 'EUR'), {
        createdAt: at(minute + 600),
      });
    race.net += gross - 41 - fees - refund;
  }
  await api.website.event(staying, { id: races[0].eventId });
  return { races, apps: await Promise.all([boss, ana, ben].map(api.signIn)) };
}

test("Today, the day's bar, the race's line and the lifetime total always agree", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anOrder, { minLength: 3, maxLength: 12 }),
      aZone,
      async (orders, timeZone) => {
        const { races, apps } = await playSeason(orders);
        const until = addDays(dayOf(START, timeZone), 5);
        for (const app of apps) {
          const { lifetime, events } = await read(app, '/events');
          const { days } = await read(app, '/sales/days', { timeZone, until });
          const todayByRace = [];
          for (const { date, net, salesCount } of days.slice(1, 6)) {
            const today = await read(app, '/today', { timeZone, date });
            expect(today).toMatchObject({ net, salesCount });
            expect(
              netOf(
                (await read(app, '/sales/orders', { timeZone, date })).feed,
              ),
            ).toBe(cents(net));
            todayByRace.push(...today.races);
          }
          const summary = await read(app, '/sales');
          expect(summary).toMatchObject({
            net: lifetime.net,
            ownNet: lifetime.ownNet,
            salesCount: lifetime.salesCount,
          });
          for (const parts of [
            days,
            lifetime.races,
            summary.byType,
            summary.byPaymentMethod,
            summary.bySource,
          ])
            expect(netOf(parts)).toBe(cents(lifetime.net));
          for (const { eventId, net } of lifetime.races)
            expect(
              netOf(todayByRace.filter((race) => race.eventId === eventId)),
            ).toBe(cents(net));
          for (const { id: eventId, net } of events)
            expect(
              netOf(
                (await read(app, '/sales/days', { timeZone, until, eventId }))
                  .days,
              ),
            ).toBe(cents(net));
        }
        for (const { eventId, net } of races) {
          const team = await read(apps[1], `/events/${eventId}/team`);
          expect([
            cents(team.net),
            sum(team.members.map((member) => cents(member.shareNet))),
          ]).toEqual([net, net]);
        }
        expect(
          cents((await read(apps[0], `/events/${races[0].eventId}`)).net),
        ).toBe(races[0].net);
      },
    ),
    { numRuns: 8 },
  ));
