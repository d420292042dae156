import { applyToDay, DAY_MS, HOUR_MS } from '@event-photo-sales/contract';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { LiveEntries, MAX_REPLAY } from '../src/live/live-entries';
import { LiveHub } from '../src/live/live-hub';
import { LiveLog } from '../src/live/live-log';
import { LivePresence } from '../src/live/live-presence';
import { MAX_UNREAD_BYTES, Parcel } from '../src/live/live-stream';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { openLive } from './support/live-client';
import { SERVER_URL } from './support/sandbox';
import { useApi } from './support/test-api';

const NOON = '2026-06-14T10:00:00Z';
const api = useApi({ LIVE_STREAMS_PER_USER: '3' }, NOON);
beforeEach(() => api.clock.set(NOON));

const open = [];
afterEach(() => open.splice(0).forEach((stream) => stream.close()));

async function watch(app, lastId?) {
  const headers = lastId === undefined ? {} : { 'last-event-id': lastId };
  const stream = await openLive(api.url, app.token, headers);
  open.push(stream);
  await stream.until('ready');
  return stream;
}

const today = (app) => ok(app.get('/today?timeZone=Europe/Paris&fold=true'));
const ago = (ms) => new Date(api.clock.now() - ms).toISOString();
const publish = (work) =>
  api.db.transaction(async () => work(api.get(LiveLog)));

async function team() {
  const [boss, lea, tom] = await Promise.all(
    [1, 2, 3].map(() => api.website.user()),
  );
  const roles = {
    [boss]: 'organizer',
    [lea]: 'photographer',
    [tom]: 'photographer',
  };
  const eventId = await api.website.event(roles);
  return {
    ...{ boss, lea, tom, eventId },
    leas: await api.website.photo(eventId, lea),
    toms: await api.website.photo(eventId, tom),
  };
}

describe('who hears what', () => {
  test('each member hears their own, an organizer the whole, a stranger nothing', async () => {
    const { boss, lea, tom, eventId, leas, toms } = await team();
    const stranger = await api.race();
    const [ofBoss, ofLea, ofTom] = await Promise.all(
      [boss, lea, tom].map(async (id) => watch(await api.signIn(id))),
    );
    const ofStranger = await watch(stranger.app);

    const shared = await api.website.order(eventId, [leas, toms]);
    const single = await api.website.order(eventId, [leas]);
    const bravo = await api.website.bravo(toms);
    await publish((log) => log.publish('online', eventId, leas));
    const request = await api.website.request(eventId, leas);
    for (const stream of [ofBoss, ofLea, ofTom])
      await stream.until('request', request);

    const heard = (stream) => ({
      sales: stream.of('sale').map(({ data }) => [data.id, data.net]),
      bravos: stream.idsOf('bravo'),
      online: stream.idsOf('online'),
    });
    expect(heard(ofBoss)).toEqual({
      sales: [
        [shared, '20.62'],
        [single, '20.62'],
      ],
      bravos: [bravo],
      online: [leas],
    });
    expect(heard(ofLea)).toEqual({
      sales: [
        [shared, '10.31'],
        [single, '20.62'],
      ],
      bravos: [],
      online: [leas],
    });
    expect(heard(ofTom)).toEqual({
      sales: [[shared, '10.31']],
      bravos: [bravo],
      online: [],
    });
    expect(JSON.stringify(ofBoss.messages)).not.toContain('runner@');
    await ofStranger.until('bravo', await api.website.bravo(stranger.photoId));
    expect(ofStranger.messages.map(({ type }) => type)).toEqual([
      'ready',
      'bravo',
    ]);
  });

  test('someone removed is told so, and then hears only of their own refunds, live or replayed', async () => {
    const { boss, lea, eventId, leas } = await team();
    const order = await api.website.order(eventId, [leas]);
    const app = await api.signIn(lea);
    const live = await watch(app);
    const from = live.lastId;

    await api.website.event({ [boss]: 'organizer' }, { id: eventId });
    await api.website.bravo(leas);
    await api.website.request(eventId, leas);
    await live.until('refund', await api.website.refund(order, '5.00'));

    for (const stream of [live, await watch(app, from)]) {
      expect(
        stream.messages.filter(({ type }) => type !== 'ready'),
      ).toMatchObject([
        { type: 'change', data: { topic: 'account', id: lea } },
        { type: 'refund', data: { net: '-5.00', photos: [] } },
      ]);
    }
  });

  test('an order sent twice is heard once, and a rolled back change never', async () => {
    const { app, eventId, photoId } = await api.race();
    const stream = await watch(app);
    const fields = { id: 'twice', createdAt: ago(0) };
    await api.website.order(eventId, [photoId], fields);
    await api.website.order(eventId, [photoId], fields);
    await publish((log) => {
      log.publish('request', eventId, 'undone');
      api.db.beforeCommit(() => Promise.reject(new Error('rolled back')));
    }).catch(() => {});
    await stream.until('bravo', await api.website.bravo(photoId));
    expect([stream.idsOf('sale'), stream.idsOf('request')]).toEqual([
      ['twice'],
      [],
    ]);
  });

  test('a snapshot and the events after it make the next snapshot, figure for figure', async () => {
    const { boss, lea, tom, eventId, leas, toms } = await team();
    const other = await api.website.event(
      { [lea]: 'photographer' },
      { name: 'Semi' },
    );
    // More photos than the strip holds, so that some climb into it unseen.
    const photos = [leas, toms];
    while (photos.length < 13)
      photos.push(
        await api.website.photo(eventId, photos.length % 4 ? lea : tom),
      );
    const elsewhere = await api.website.photo(other, lea);
    for (const photo of photos)
      await api.website.bravo(photo, { createdAt: ago(11 * HOUR_MS) });
    const apps = [await api.signIn(boss), await api.signIn(lea)];
    const before = await Promise.all(apps.map(today));
    const streams = await Promise.all(
      apps.map((app, index) => watch(app, before[index].seq)),
    );

    const steps = fc.sample(
      fc.tuple(fc.nat(5), fc.nat(12), fc.nat(13 * HOUR_MS)),
      40,
    );
    for (const [kind, index, age] of steps) {
      const createdAt = ago(age);
      if (kind > 2) await api.website.bravo(photos[index], { createdAt });
      else if (kind === 2)
        await api.website.order(other, [elsewhere], { createdAt });
      else {
        const bought = [...new Set([leas, photos[index]])];
        const order = await api.website.order(eventId, bought, {
          createdAt,
          gross: `${10 + index}.01`,
        });
        if (kind && index > 6)
          await api.website.refund(order, '3.33', { createdAt });
      }
    }
    const last = await api.website.request(eventId, leas);

    const figures = ({
      seq: _s,
      asOf: _a,
      yesterday: _y,
      feed: _f,
      nextCursor: _n,
      ...rest
    }) => rest;
    for (const [index, stream] of streams.entries()) {
      await stream.until('request', last);
      const events = stream.messages.filter(({ type }) => type !== 'ready');
      const reduced = applyToDay(before[index], [...events, ...events]);
      const after = await today(apps[index]);
      expect(figures(reduced)).toEqual(figures(after));
      expect(reduced.feed.slice(0, 10)).toEqual(after.feed.slice(0, 10));
    }
  });
});

describe('coming back', () => {
  test('a client that keeps reconnecting during concurrent orders gets each once, in order', async () => {
    const { app, eventId, photoId } = await api.race();
    let stream = await watch(app);
    const placed = Promise.all(
      Array.from({ length: 30 }, () => api.website.order(eventId, [photoId])),
    );
    const sales = [];
    while (sales.length < 30) {
      await stream.until('sale');
      stream.close();
      await stream.closed;
      sales.push(...stream.of('sale'));
      stream = await watch(app, stream.lastId);
    }
    expect(sales.map(({ data }) => data.id).sort()).toEqual(
      (await placed).sort(),
    );
    const seqs = sales.map(({ seq }) => seq);
    expect(seqs).toEqual(seqs.toSorted((a, b) => a - b));
  });

  // The embedded database runs one transaction at a time.
  (SERVER_URL ? test : test.skip)(
    'a transaction that began first and commits last is not missed',
    async () => {
      const { app, eventId, photoId } = await api.race();
      const stream = await watch(app);
      let commit;
      const held = new Promise((resolve) => (commit = resolve));
      const slow = publish(
        (log) => (log.publish('request', eventId, 'slow'), held),
      );
      await stream.until('bravo', await api.website.bravo(photoId));
      stream.close();
      commit();
      await slow;
      expect((await watch(app, stream.lastId)).idsOf('request')).toEqual([
        'slow',
      ]);
    },
  );

  test('a replay keeps only the last of many like changes', async () => {
    const { app, eventId } = await api.race();
    const { seq } = await today(app);
    await publish((log) =>
      ['a', 'b', 'c'].forEach((id) => log.changed('location', eventId, id)),
    );
    expect((await watch(app, seq)).idsOf('change')).toEqual(['c']);
  });

  test('too far behind, ahead of the log or behind its purge, a client is told to reload', async () => {
    const { app, eventId, photoId } = await api.race();
    const typesFrom = async (seq) => {
      const stream = await watch(app, seq);
      stream.close();
      return stream.messages.map(({ type }) => type);
    };
    const { seq } = await today(app);
    expect(await typesFrom(seq + 1)).toEqual(['reload', 'ready']);
    await api.db.run(sql`
      insert into live_events (type, event_id, subject_id)
      select 'request', ${eventId}, n from generate_series(0, ${MAX_REPLAY}::integer) n`);
    expect(await typesFrom(seq)).toEqual(['reload', 'ready']);

    await api.website.bravo(photoId);
    const { seq: last } = await today(app);
    await api.get(LiveEntries).purge();
    expect(await typesFrom(last - 2)).toEqual(['request', 'bravo', 'ready']);
    await api.db.run(
      sql`update live_events set logged_at = now() - interval '3 days'`,
    );
    await api.get(LiveEntries).purge();
    expect(await typesFrom(last - 2)).toEqual(['reload', 'ready']);
    expect(await typesFrom(last - 1)).toEqual(['bravo', 'ready']);
    expect((await today(app)).seq).toBe(last);
  });
});

describe('a stream', () => {
  test('is uncompressed, unbuffered and open to browsers, and has a heartbeat', async () => {
    const { app } = await api.race();
    const stream = await openLive(api.url, app.token, {
      origin: 'http://app.example',
      'accept-encoding': 'gzip',
    });
    open.push(stream);
    expect(stream.response.headers).toMatchObject({
      'content-type': 'text/event-stream; charset=utf-8',
      'access-control-allow-origin': '*',
      'x-accel-buffering': 'no',
    });
    expect(stream.response.headers['content-encoding']).toBeUndefined();
    for (let tick = 0; tick < 5; tick++) await api.get(LiveHub).tick();
    await eventually(() => expect(stream.heartbeats).toBeGreaterThan(0));
  });

  test('is refused with a bad id, and past the cap until one closes', async () => {
    const { app, userId } = await api.race();
    const bad = await app.get('/live').set('last-event-id', '1; drop');
    expect([bad.status, bad.body.message]).toEqual([
      400,
      expect.stringContaining('Last-Event-ID'),
    ]);
    const streams = [await watch(app), await watch(app), await watch(app)];
    expect((await app.get('/live')).status).toBe(429);
    streams.forEach((stream) => stream.close());
    await eventually(() =>
      expect(api.get(LivePresence).isWatching(userId)).toBe(false),
    );
    await watch(app);
  });

  test.each([
    ['a sign-out', ({ app }) => ok(app.post('/auth/logout'))],
    [
      'a new password',
      ({ userId }) =>
        api.website.user({ id: userId, password: 'another one entirely' }),
    ],
    ["its token's expiry", () => api.clock.set(api.clock.now() + 31 * DAY_MS)],
  ])('ends on %s, and carries nothing after it', async (_, end) => {
    const race = await api.race();
    const stream = await watch(race.app);
    await end(race);
    await api.website.order(race.eventId, [race.photoId]);
    await stream.closed;
    expect(stream.of('sale')).toEqual([]);
  });

  test('ends on its own sign-out even when idle, and leaves the other phone alone', async () => {
    const { app, userId, photoId } = await api.race();
    const [stream, other] = [
      await watch(app),
      await watch(await api.signIn(userId)),
    ];
    await ok(app.post('/auth/logout'));
    await stream.closed;
    await other.until('bravo', await api.website.bravo(photoId));
  });

  test('is dropped when its client stops reading, with little held for it', async () => {
    const { app, userId } = await api.race();
    (await watch(app)).response.pause();
    const presence = api.get(LivePresence);
    const [stream] = presence.streamsOf([userId]);
    const parcel = new Parcel([
      { seq: 1, type: 'request', data: { id: 'x'.repeat(100_000) } },
    ] as never);
    let held = 0;
    for (let sent = 0; presence.isWatching(userId) && sent < 2_000; sent++) {
      stream.send(parcel);
      held = Math.max(held, stream.response.writableLength);
      await new Promise(setImmediate);
    }
    expect(presence.isWatching(userId)).toBe(false);
    expect(held).toBeLessThan(1.2 * MAX_UNREAD_BYTES);
  });

  test("holds back an import of history, and still carries today's sale", async () => {
    const { app, eventId, photoId } = await api.race();
    const stream = await watch(app);
    const old = await api.website.order(eventId, [photoId], {
      createdAt: ago(40 * DAY_MS),
    });
    await stream.until('sale', old);
    await publish((log) =>
      Array.from({ length: 100 }, () => log.publish('sale', eventId, old)),
    );
    const fresh = await api.website.order(eventId, [photoId]);
    await stream.until('sale', fresh);
    await stream.until('history');
    expect(stream.idsOf('sale')).toEqual([old, fresh]);
  });
});
