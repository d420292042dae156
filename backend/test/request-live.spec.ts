import { clientFor, ok } from './support/clients';
import { openLive } from './support/live-client';
import { LiveLog } from '../src/live/live-log';
import { PACK, useRequestApi } from './support/request-api';

const { api, race } = useRequestApi();

/** A race with a second photographer, who has no photo and so no share in any order. */
async function team() {
  const made = await race();
  const mateId = await api.website.user();
  await api.website.event(
    { [made.userId]: 'photographer', [mateId]: 'photographer' },
    { id: made.eventId },
  );
  return { ...made, mate: await api.signIn(mateId) };
}

test('a decision is only that of the session that took it, even once its token is renewed', async () => {
  const { app, mate, userId, claim, approve } = await team();
  const id = await claim();
  const decidedHere = async (client) =>
    (await ok(client.get(`/requests/${id}`))).decidedHere;
  expect(await decidedHere(app)).toBe(false);
  expect((await ok(approve(id))).decidedHere).toBe(true);
  await approve(id).expect(409);
  const renewed = clientFor(
    api.url,
    (await ok(app.post('/auth/refresh'))).token,
  );
  const clients = [app, renewed, mate, await api.signIn(userId)];
  expect(await Promise.all(clients.map(decidedHere))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('a member with no share hears that clues changed, and nothing of the money', async () => {
  const { mate, eventId, photoId, claim } = await team();
  const id = await claim({ kind: 'add_to_pack' });
  const live = await openLive(api.url, mate.token);
  await live.until('ready');
  const heardOf = async (action) => {
    live.messages.length = 0;
    const result = await action();
    // Events come in order, so this one closes the list.
    await live.until('request', await claim({ bib: 1 }));
    return [live.messages.slice(0, -1).map(({ data }) => data), result];
  };
  const order = (photoIds, fields) =>
    heardOf(() => api.website.order(eventId, photoIds, fields));
  const refund = async (orderId, net) =>
    (await heardOf(() => api.website.refund(orderId, net)))[0];
  const change = [
    { topic: 'request', id, eventId, createdAt: expect.any(String) },
  ];

  expect((await order([photoId], { bib: 412 }))[0]).toEqual([]);
  expect((await order([photoId], { ...PACK, bib: 7 }))[0]).toEqual([]);
  for (const [heard, orderId] of [
    await order([photoId], PACK),
    await order([], { requestIds: [id] }),
  ]) {
    expect(heard).toEqual(change);
    expect(await refund(orderId, '20.00')).toEqual([]);
    expect(await refund(orderId, '0.62')).toEqual(change);
  }
  live.close();
});

test("a teammate's photo that goes online is a silent change", async () => {
  const { mate, eventId, photoId } = await team();
  const live = await openLive(api.url, mate.token);
  await api.db.transaction(async () =>
    api.get(LiveLog).publish('online', eventId, photoId),
  );
  expect((await live.until('change', photoId)).data.topic).toBe('photo');
  expect(live.of('online')).toEqual([]);
  live.close();
});
