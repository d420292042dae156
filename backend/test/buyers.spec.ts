import fc from 'fast-check';
import { withDatabase } from '../src/backup/with-database';
import { migrate } from '../src/database/migrate';
import { migrations } from '../src/database/migrations';
import { Secrets } from '../src/settings/secrets';
import { spawnApi } from './support/api-process';
import { aPurchase, buyersIn, METHOD_SPELLINGS } from './support/buyers';
import { ok } from './support/clients';
import { createSandbox } from './support/sandbox';
import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });
const salesOf = (app, eventId?) => ok(app.get('/sales').query({ eventId }));
const register = (eventId, bibs) =>
  ok(
    api.website.put(`/website/events/${eventId}/runners`, {
      runners: bibs.map((bib) => ({ bib })),
    }),
  );

let team;
beforeAll(async () => {
  const ids = await Promise.all([1, 2, 3].map(() => api.website.user()));
  team = { ids, apps: await Promise.all(ids.map(api.signIn)) };
});

/** A race of two photographers and an organizer, whose figures come in that order. */
async function teamRace() {
  const [ana, ben, boss] = team.ids;
  const eventId = await api.website.event({
    [ana]: 'photographer',
    [ben]: 'photographer',
    [boss]: 'organizer',
  });
  const photos = await Promise.all(
    [ana, ben].map((id) => api.website.photo(eventId, id)),
  );
  return {
    buy: ({ sellers = [0], ...fields }) =>
      api.website.order(
        eventId,
        sellers.map((seller) => photos[seller]),
        fields,
      ),
    figures: () => Promise.all(team.apps.map((app) => salesOf(app, eventId))),
  };
}

const countsOf = (figures) => figures.map(({ buyerCount }) => buyerCount);
const expectedOf = (orders) =>
  [0, 1, undefined].map((seller) => buyersIn(orders, seller));

test.each([
  [
    'one runner, by bib, by id and by both',
    [{ bib: 1 }, { buyerId: 'a' }, { bib: 1, buyerId: 'a' }],
    [1, 0, 1],
  ],
  [
    'a parent who buys for two bibs, then with neither',
    [{ bib: 1, buyerId: 'a' }, { bib: 2, buyerId: 'a' }, { buyerId: 'a' }],
    [2, 0, 2],
  ],
  [
    "two accounts, tied to one bib by a teammate's orders",
    [
      { bib: 1, buyerId: 'a' },
      { bib: 1, buyerId: 'b' },
      { buyerId: 'a', sellers: [1] },
      { buyerId: 'b', sellers: [1] },
    ],
    [1, 1, 1],
  ],
  [
    "a parent's order without a bib, beside one for their second child",
    [
      { bib: 1, buyerId: 'a' },
      { buyerId: 'a', sellers: [1] },
      { bib: 2, sellers: [1] },
      { bib: 2, buyerId: 'a' },
    ],
    [2, 1, 2],
  ],
  ['anonymous orders', [{}, { sellers: [0, 1] }], [2, 1, 2]],
])('buyers, in either order: %s', async (_, orders, counts) => {
  for (const sequence of [orders, orders.toReversed()]) {
    const { buy, figures } = await teamRace();
    for (const order of sequence) await buy(order);
    expect(countsOf(await figures())).toEqual(counts);
  }
});

test('buyers and payment methods do not depend on how orders arrive or are spelled', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(aPurchase, { minLength: 4, maxLength: 14 }),
      fc.boolean(),
      async (orders, atOnce) => {
        const { buy, figures } = await teamRace();
        if (atOnce) await Promise.all(orders.map(buy));
        else for (const order of orders) await buy(order);
        const all = await figures();
        expect(countsOf(all)).toEqual(expectedOf(orders));
        const rows = all[2].byPaymentMethod.map(({ key, salesCount }) => [
          key.toLowerCase(),
          salesCount,
        ]);
        const expected = Object.entries(METHOD_SPELLINGS).map(
          ([key, spellings]) => [
            key,
            orders.filter((order) => spellings.includes(order.paymentMethod))
              .length,
          ],
        );
        expect(rows.sort()).toEqual(expected.filter(([, n]) => n).sort());
      },
    ),
    { numRuns: 20 },
  ));

test('no race converts more than its runners, nor lends its excess to another', async () => {
  const { app, userId, eventId, photoId } = await api.race();
  await register(eventId, [1, 2]);
  for (const buyer of [{ bib: 1 }, { bib: 77 }, { buyerId: 'a' }, {}])
    await api.website.order(eventId, [photoId], buyer);
  const quiet = await api.website.event(
    { [userId]: 'photographer' },
    { startDate: '2020-06-14', endDate: '2020-06-14' },
  );
  await register(quiet, [1, 2, 3]);
  expect(await salesOf(app, eventId)).toMatchObject({
    buyerCount: 2,
    conversion: 1,
  });
  expect(await salesOf(app)).toMatchObject({ buyerCount: 2, conversion: 0.4 });
});

test('the buyers and methods that 0.1.0 stored are corrected, and count on from there', async () => {
  const orders = [
    { bib: 1, buyerId: 'a', sellers: [0], paymentMethod: 'Card' },
    { buyerId: 'a', sellers: [0, 1], paymentMethod: 'card' },
    { buyerId: 'late', sellers: [0], paymentMethod: ' CARD ' },
    ...fc.sample(aPurchase, 12),
  ];
  const { env, remove } = await createSandbox();
  // As in any folder that 0.1.0 has run on.
  new Secrets(env as never).text('token-secret');
  await withDatabase(env as never, async (db) => {
    await migrate(db, migrations.slice(0, 10));
    await db.execute(`
      update installation set currency = 'EUR';
      insert into events (id, name, start_date, end_date, time_zone, ends_at, visibility, gallery_url)
      values ('old', 'Old', '2026-06-14', '2026-06-14', 'UTC', '2026-06-15', 'public', 'https://example.com')`);
    await db.execute(
      `with sent as (
         select 'o' || n as id, (o->>'bib')::integer as bib, o->>'buyerId' as buyer_id, o->>'paymentMethod' as method, o->'sellers' as sellers
         from json_array_elements($1) with ordinality as list (o, n)
       ), made as (
         insert into orders
         select id, 'old', '2026-06-14T12:00Z', 'topup', 2500, 375, 63, method, 'gallery', '{}', '{}', bib, buyer_id from sent
       ), line as (
         select *, coalesce('bib:' || bib, 'buyer:' || buyer_id, 'order:' || id) as buyer
         from sent, lateral (select '*' as owner union all select 'u' || json_array_elements_text(sellers)) owners
       ), entries as (
         insert into ledger select 'sale', id, owner, id, 'old', '2026-06-14T12:00Z', 0, 0, 0, 0, 0, 1 from line
       ), buyers as (
         insert into ledger_buyers select distinct 'old', owner, buyer from line
       )
       insert into ledger_totals
       select 'old', owner, 'topup', method, 'gallery', count(*), 0, 0, 0, 0, 0, count(distinct buyer) from line group by owner, method`,
      [JSON.stringify(orders)],
    );
  });
  const { website, signIn, kill } = await spawnApi(env);
  try {
    const ids = ['u0', 'u1', 'boss'];
    for (const id of ids) await website.user({ id });
    await website.event(
      { u0: 'photographer', u1: 'photographer', boss: 'organizer' },
      { id: 'old' },
    );
    const apps = await Promise.all(ids.map(signIn));
    const figures = () => Promise.all(apps.map((app) => salesOf(app)));
    const stored = await figures();
    expect(countsOf(stored)).toEqual(expectedOf(orders));
    expect(
      stored[2].byPaymentMethod.filter(({ key }) => /card/i.test(key)),
    ).toHaveLength(1);

    const tie = { bib: 1, buyerId: 'late' };
    await website.order('old', [await website.photo('old', 'u1')], tie);
    await website.order('old', [], {
      id: 'o3',
      createdAt: '2026-06-14T12:00Z',
      buyerId: 'late',
      paymentMethod: ' CARD ',
    });
    expect(countsOf(await figures())).toEqual(
      expectedOf([...orders, { ...tie, sellers: [1] }]),
    );
  } finally {
    await kill('SIGKILL');
    await remove();
  }
});
