import { DAY_MS } from '@event-photo-sales/contract';
import sql from 'sql-template-tag';
import {
  LiveEntriesRepository,
  MAX_REPLAY,
} from '../src/live/live-entries.repository';
import { LiveHub } from '../src/live/live-hub';
import { LivePresence } from '../src/live/live-presence';
import { MAX_UNREAD_BYTES, Parcel } from '../src/live/live-stream';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { openLive } from './support/live-client';
import { SERVER_URL } from './support/sandbox';
import { useLiveApi } from './support/live-api';

const { api, open, watch, today, ago, publish } = useLiveApi();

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
    await api.get(LiveEntriesRepository).purge();
    expect(await typesFrom(last - 2)).toEqual(['request', 'bravo', 'ready']);
    await api.db.run(
      sql`update live_events set logged_at = now() - interval '3 days'`,
    );
    await api.get(LiveEntriesRepository).purge();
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
