import { HOUR_MS, MINUTE_MS, sum, toMinor } from '@event-photo-sales/contract';
import sharp from 'sharp';
import { DemoKeeper } from '../src/demo/demo-keeper';
import { DemoPulse, PACE } from '../src/demo/demo-pulse';
import { galleryPage } from '../src/demo/sample-gallery-page';
import { ok } from './support/clients';
import { count } from './support/count';
import { eventually } from './support/eventually';
import { openLive } from './support/live-client';
import { useApi } from './support/test-api';

const AFTERNOON = '2027-06-13T15:00:00Z';
const today = (app, zone = 'Europe/Paris') =>
  ok(app.get('/today').query({ timeZone: zone }));
const eventsOf = async (app) => (await ok(app.get('/events'))).events;

describe('the demo', () => {
  const api = useApi({ DEMO: 'true' }, AFTERNOON);
  const goTo = (at) => (api.clock.set(at), api.get(DemoKeeper).catchUp());

  test('one tap gives a race day, with shares, bravos and pictures', async () => {
    const app = await api.demo();
    const day = await today(app);
    expect(day.races.map((race) => race.name)).toEqual(
      expect.arrayContaining(['Trail des Crêtes', 'Ronde des Alpages']),
    );
    expect(day.salesCount).toBeGreaterThan(30);
    expect(day.bravoCount).toBeGreaterThan(20);
    expect(Number(day.yesterday.netAtSameTime)).toBeGreaterThan(200);
    const share = day.feed.find(
      (item) => item.scope === 'share' && item.type === 'pack',
    );
    const picture = await ok(api.nobody.get(share.photos[0].thumbnailUrl));
    expect(await sharp(picture).metadata()).toMatchObject({
      format: 'jpeg',
      width: 360,
    });
  });

  test('the season has something for every screen', async () => {
    await api.get(DemoKeeper).catchUp();
    const app = await api.demo();
    const events = await eventsOf(app);
    expect(events.filter((event) => event.salesCount)).toHaveLength(10);
    expect(
      events.some((event) => event.role === 'organizer' && event.salesCount),
    ).toBe(true);
    expect(events.some((event) => event.visibility === 'unlisted')).toBe(true);
    for (const filter of [
      `bibs = '{}'`,
      'sold',
      'not sold',
      'likes > 0',
      'bravos > 0',
      `tag_source = 'hand'`,
      `tag_source = 'ai'`,
    ])
      expect(
        await count(
          api,
          `photos where event_id = 'demo.daily-2027-06-13' and ${filter}`,
        ),
      ).toBeGreaterThan(0);
    expect(await count(api, 'refunds')).toBeGreaterThan(0);
    const [topUp] = (
      await api.db.execute(
        `select id from orders join ledger using (id) where type = 'topup' and owner = 'demo.user'`,
      )
    ).rows;
    const order = await ok(app.get(`/orders/${topUp.id}`));
    expect(order).toMatchObject({ photoIds: [], toReview: true });
    expect(order.photos.length).toBeGreaterThan(0);
  });

  test("one visitor's sign-out leaves another in", async () => {
    const [leaving, staying] = [await api.demo(), await api.demo()];
    await ok(leaving.post('/auth/logout'));
    expect((await leaving.get('/events')).status).toBe(401);
    expect((await staying.get('/events')).status).toBe(200);
  });

  test("a race's link opens a sample page, in the reader's language", async () => {
    const app = await api.demo();
    const { galleryUrl } = await ok(app.get('/events/demo.daily-2027-06-13'));
    const english = await api.nobody
      .get(galleryUrl)
      .expect('content-type', /html/);
    expect(english.text).toContain('<h1>Trail des Crêtes</h1><p>June 13, 2027');
    const [, source] = /<img src="([^"]+)"/.exec(english.text);
    await api.nobody.get(source.replaceAll('&amp;', '&')).expect(200);
    const french = await api.nobody
      .get(galleryUrl)
      .set('accept-language', 'de, fr-CH;q=0.8, en;q=0.5');
    expect(french.text).toContain('Dossard');
    expect(
      (await api.nobody.get('/demo/galleries/demo.daily-2020-01-01')).text,
    ).toContain('Trail des Crêtes');
  });

  test('the sample page shows no real event, and keeps text as text', async () => {
    const { eventId } = await api.race();
    expect((await api.nobody.get(`/demo/galleries/${eventId}`)).status).toBe(
      404,
    );
    const gallery = {
      name: '<b>10 & 20',
      startDate: '2027-01-01',
      endDate: '2027-01-02',
      photos: [],
    };
    expect(galleryPage(gallery, 'en')).toContain(
      '<h1>&lt;b&gt;10 &amp; 20</h1>',
    );
  });

  test('a visitor who opens the stream gets a sale and a bravo, which stay', async () => {
    const app = await api.demo();
    const stream = await openLive(api.url, app.token);
    const extras = (type) =>
      stream.idsOf(type).filter((id) => id.includes('.live-'));
    await eventually(() =>
      expect([extras('sale').length, extras('bravo').length]).toEqual([1, 1]),
    );
    stream.close();
    const { feed } = await today(app);
    expect(feed.map((item) => item.id)).toEqual(
      expect.arrayContaining([...extras('sale'), ...extras('bravo')]),
    );
  });

  test('visitors who come together share one sale', async () => {
    const opened = api.clock.now();
    api.clock.set(opened + 3_000);
    const before = await count(api, `orders where id like '%.live-%'`);
    await Promise.all(
      [1, 2, 3].map(() => api.get(DemoPulse).beat('sale', opened, true)),
    );
    expect(await count(api, `orders where id like '%.live-%'`)).toBe(
      before + 1,
    );
  });

  test('a crowd cannot pass the cap, and a watcher leaves some for newcomers', async () => {
    const made = () => count(api, `orders where id like '%.live-%'`);
    const crowd = async (welcome) => {
      for (let visit = 0; visit < PACE.sale.burst; visit++) {
        api.clock.set(api.clock.now() + 1_000);
        await api.get(DemoPulse).beat('sale', api.clock.now(), welcome);
      }
      return made();
    };
    expect(await crowd(false)).toBe(PACE.sale.burst / 2);
    expect(await crowd(true)).toBe(PACE.sale.burst);
    await goTo(api.clock.now() + HOUR_MS);
    expect(await crowd(true)).toBe(PACE.sale.burst + 4);
  });

  test('catching up raises no alerts, and what happens on time does', async () => {
    const alerts = () =>
      count(
        api,
        `live_events where type in ('sale', 'refund', 'bravo') and subject_id like 'demo.%'`,
      );
    const [before, orders] = [await alerts(), await count(api, 'orders')];
    await goTo('2027-06-13T20:59:00Z');
    expect(await count(api, 'orders')).toBeGreaterThan(orders + 10);
    expect(await alerts()).toBe(before);
    const [{ next }] = (
      await api.db.execute('select min(next_at) as next from demo_races')
    ).rows;
    await goTo(next);
    expect(await alerts()).toBeGreaterThan(before);
  });

  test("the total of a visitor in New York survives the demo's midnight", async () => {
    await goTo('2027-06-13T21:59:00Z');
    const app = await api.demo();
    const netBefore = async (at) => {
      const { curve } = await today(app, 'America/New_York');
      return curve.find((point) => point.at === at).net;
    };
    const net = await netBefore('2027-06-13T20:00:00.000Z');
    await goTo('2027-06-13T22:01:00Z');
    expect(await netBefore('2027-06-13T20:00:00.000Z')).toBe(net);
    expect(await ok(app.get('/events/demo.daily-2027-06-14'))).toMatchObject({
      name: 'Trail des Crêtes',
    });
    expect(await ok(app.get('/events/demo.daily-2027-06-13'))).toMatchObject({
      name: 'Ronde des Alpages',
    });
  });

  test.each([
    ['Asia/Katmandu', '2027-06-15T19:15:00Z'],
    ['Pacific/Pago_Pago', '2027-06-17T12:00:00Z'],
    ['Pacific/Kiritimati', '2027-07-02T11:00:00Z'],
    ['Europe/Paris', '2031-10-26T23:59:00Z'],
  ])(
    'after downtime, %s has sales by 01:00 and a yesterday, and nothing has piled up',
    async (zone, at) => {
      await goTo(Date.parse(at) + MINUTE_MS);
      const day = await today(await api.demo(), zone);
      expect(day.curve).toHaveLength(2);
      expect(day.salesCount).toBeGreaterThan(0);
      expect(Number(day.yesterday.curve.at(-1).net)).toBeGreaterThan(200);
      expect(sum(day.feed.map((item) => toMinor(item.net ?? '0', 'EUR')))).toBe(
        toMinor(day.net, 'EUR'),
      );
      expect(await count(api, `events where id like 'demo.%'`)).toBe(11);
      const limits = {
        photos: 6_500,
        runners: 1_800,
        orders: 600,
        ledger: 2_200,
        ledger_quarters: 2_500,
        bravos: 400,
        requests: 200,
      };
      for (const [table, most] of Object.entries(limits))
        expect([table, (await count(api, table)) < most]).toEqual([
          table,
          true,
        ]);
    },
  );
});
