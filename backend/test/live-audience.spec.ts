import { applyToDay, HOUR_MS } from '@event-photo-sales/contract';
import fc from 'fast-check';
import { useLiveApi } from './support/live-api';

const { api, watch, today, ago, publish } = useLiveApi();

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
