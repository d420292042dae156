import { ok } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi();
const today = (app, query = {}) =>
  ok(app.get('/today').query({ timeZone: 'Europe/Paris', ...query }));
const netOf = (gross, createdAt) => ({
  gross,
  commission: '0',
  fees: '0',
  createdAt,
});

async function raceAt(now) {
  api.clock.set(now);
  const race = await api.race();
  const sell = (gross, createdAt) =>
    api.website.order(race.eventId, [race.photoId], netOf(gross, createdAt));
  return { ...race, sell };
}

test('a new account is at zero, with one point for each hour begun', async () => {
  const { app } = await raceAt('2026-06-14T10:30+02:00');
  const view = await today(app);
  expect(view).toMatchObject({
    date: '2026-06-14',
    currency: 'EUR',
    net: '0.00',
    salesCount: 0,
    bravoCount: 0,
    feed: [],
    nextCursor: null,
  });
  expect(view.curve).toHaveLength(11);
});

test('a sale at 22:30 UTC belongs to the next day in Paris', async () => {
  const { app, sell } = await raceAt('2026-06-14T10:30+02:00');
  const id = await sell('12.49', '2026-06-13T22:30Z');
  const view = await today(app);
  expect(view).toMatchObject({
    net: '12.49',
    salesCount: 1,
    feed: [{ kind: 'sale', id, net: '12.49' }],
  });
  expect(view.curve[0]).toEqual({
    at: '2026-06-13T22:00:00.000Z',
    net: '12.49',
  });
  expect((await today(app, { date: '2026-06-13' })).net).toBe('0.00');
  expect((await today(app, { timeZone: 'UTC' })).net).toBe('0.00');
});

test('days when the clocks change have 23 and 25 points, and both 02:30 sales count', async () => {
  const { app, sell } = await raceAt('2026-10-26T10:00Z');
  await sell('1.00', '2026-10-25T00:30Z');
  await sell('2.00', '2026-10-25T01:30Z');
  const { curve } = await today(app, { date: '2026-10-25' });
  expect(curve).toHaveLength(25);
  expect(curve.slice(1, 5).map((point) => point.net)).toEqual([
    '0.00',
    '1.00',
    '3.00',
    '3.00',
  ]);
  expect((await today(app, { date: '2026-03-29' })).curve).toHaveLength(23);
  expect(
    (await today(app, { date: '2026-09-06', timeZone: 'America/Santiago' }))
      .curve,
  ).toHaveLength(23);
});

test('old zone names and quarter-hour offsets are exact at midnight', async () => {
  const { app, sell } = await raceAt('2026-06-14T08:00Z');
  await sell('1.00', '2026-06-13T23:59:59.999+05:45');
  await sell('2.00', '2026-06-14T00:00+05:45');
  expect((await today(app, { timeZone: 'Asia/Katmandu' })).net).toBe('2.00');
});

test('a day that holds only a refund is negative', async () => {
  const { app, sell } = await raceAt('2026-06-14T10:30+02:00');
  await api.website.refund(await sell('25.00', '2026-06-10T10:00Z'), '10.00');
  const view = await today(app);
  expect(view).toMatchObject({
    net: '-10.00',
    refunds: '10.00',
    salesCount: 0,
    feed: [{ kind: 'refund', net: '-10.00' }],
  });
  expect(view.curve.at(-1).net).toBe('-10.00');
});

test('yesterday is compared at the same time of day', async () => {
  const { app, sell } = await raceAt('2026-06-14T10:05+02:00');
  await sell('15.00', '2026-06-13T09:00+02:00');
  await sell('5.00', '2026-06-13T10:02+02:00');
  await sell('80.00', '2026-06-13T10:12+02:00');
  const { yesterday } = await today(app);
  expect(yesterday.netAtSameTime).toBe('20.00');
  expect(yesterday.curve.at(-1).net).toBe('100.00');
});

test('the curve ends on the total when an order is dated just into the next hour', async () => {
  const { app, sell } = await raceAt('2026-06-14T10:57+02:00');
  await sell('5.00', '2026-06-14T11:01+02:00');
  expect((await today(app)).curve.at(-1).net).toBe('5.00');
});

test.each([false, true])(
  'pages have no gap or repeat while rows arrive (fold: %s)',
  async (fold) => {
    const { app, sell, photoId } = await raceAt('2026-06-14T18:00+02:00');
    const sales = [];
    for (let index = 0; index < 70; index++) {
      // Many rows share an instant, so the cursor must break ties.
      const createdAt = `2026-06-14T1${index % 3}:00+02:00`;
      sales.push(await sell('1.00', createdAt));
      await api.website.bravo(photoId, { createdAt });
    }
    let page = await today(app, { fold });
    expect(page.topPhotos).toMatchObject([{ id: photoId, count: 70 }]);
    const rows = [...page.feed];
    while (page.nextCursor) {
      await sell('1.00', '2026-06-14T17:00+02:00');
      page = await ok(
        app
          .get('/today/feed')
          .query({ timeZone: 'Europe/Paris', fold, cursor: page.nextCursor }),
      );
      rows.push(...page.feed);
    }
    expect(
      rows
        .filter((row) => row.kind === 'sale')
        .map((row) => row.id)
        .sort(),
    ).toEqual(sales.sort());
    expect(rows.reduce((count, row) => count + (row.count ?? 0), 0)).toBe(70);
    expect(rows.map((row) => row.createdAt)).toEqual(
      rows
        .map((row) => row.createdAt)
        .sort()
        .reverse(),
    );
  },
);

test.each([
  [{ timeZone: 'Paris' }, 'timeZone'],
  [{ timeZone: 'UTC', date: '2026-02-30' }, 'date'],
  [{ timeZone: 'UTC', cursor: 'next' }, 'cursor'],
])('%j is refused by name', async (query, field) => {
  const { app } = await api.race();
  const { status, body } = await app.get('/today').query(query);
  expect([status, body.code]).toEqual([400, 'invalid']);
  expect(body.message).toMatch(new RegExp(`^${field} must`));
});
