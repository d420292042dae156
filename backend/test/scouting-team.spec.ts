import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { DemoKeeper } from '../src/demo/demo-keeper';
import { LocationsService } from '../src/scouting/locations.service';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import {
  FIRST_DAY,
  placeAt,
  plannedRace,
  SECOND_DAY,
} from './support/race-plan';
import { startReceiver } from './support/receiver';
import { startApi } from './support/test-api';

let api, receiver, race, lea, hugo;
beforeAll(async () => {
  receiver = await startReceiver();
  api = await startApi({ ...receiver.env, DEMO: 'true' }, '2027-06-13T10:00Z');
  await api.get(DemoKeeper).catchUp();
});
afterAll(async () => {
  await api.stop();
  receiver.stop();
});
beforeEach(async () => {
  race = await plannedRace(api);
  [lea, hugo] = await Promise.all([race.lea, race.hugo].map(api.signIn));
});

describe('an edit', () => {
  const send = (app, edit, id = randomUUID()) =>
    app.put(`/events/${race.eventId}/plan/edits/${id}`, edit);
  const move = (fields, id = 'bridge') => ({
    id,
    order: 1,
    seenDay: FIRST_DAY,
    seenAssigneeId: race.lea,
    ...fields,
  });
  const add = (id) => ({
    id,
    name: 'Gate',
    ...placeAt(4),
    day: FIRST_DAY,
    assigneeId: race.lea,
    order: 1,
  });

  test('reaches the website and the live log once, however often it is sent', async () => {
    const announced = async () =>
      (
        await api.db.rows(
          sql`select from live_events where topic = 'plan' and event_id = ${race.eventId}`,
        )
      ).length;
    const before = await announced();
    await Promise.all(
      [1, 2, 3].map(() => ok(send(lea, { add: add('gate') }, 'once'))),
    );
    await ok(race.putSpot('Bridge', 2, { order: 1 }));
    expect(await announced()).toBe(before + 1);
    await ok(send(hugo, { removeId: 'gate' }));
    const hooks = () =>
      receiver.taken.filter(({ data }) => data.eventId === race.eventId);
    await eventually(() => expect(hooks()).toHaveLength(2));
    expect(hooks().find(({ data }) => data.userId === race.lea)).toMatchObject({
      type: 'plan.edited',
      data: { spots: [add('gate')], removedSpotIds: [] },
    });
  });

  test("sent again after a lost reply, leaves a teammate's later change alone", async () => {
    const edit = { moves: [move({ assigneeId: race.hugo })] };
    await ok(send(lea, edit, 'lost'));
    await ok(
      send(hugo, {
        moves: [move({ assigneeId: race.lea, seenAssigneeId: race.hugo })],
      }),
    );
    expect((await ok(send(lea, edit, 'lost'))).conflicts).toEqual([]);
    expect((await race.spot('Bridge')).assigneeId).toBe(race.lea);
  });

  test('wins over an unseen change and says so, but merges with one to another field', async () => {
    await ok(race.putSpot('Bridge', 2, { assigneeId: null }));
    expect(
      (await ok(send(hugo, { moves: [move({ day: SECOND_DAY })] }))).conflicts,
    ).toEqual([]);
    const edit = { moves: [move({ assigneeId: race.hugo })] };
    for (let sent = 0; sent < 2; sent++)
      expect((await ok(send(lea, edit, 'clash'))).conflicts).toEqual([
        'bridge',
      ]);
    expect(await race.spot('Bridge')).toMatchObject({
      assigneeId: race.hugo,
      day: SECOND_DAY,
    });
  });

  test('is refused whole', async () => {
    const before = await race.plan();
    const good = move({ day: SECOND_DAY });
    await send(lea, { moves: [good, move({}, 'gone')] }).expect(422);
    await send(lea, { moves: [good], add: add('summit') }).expect(409);
    await send(lea, { moves: [good, good] }).expect(400);
    await send(lea, {}).expect(400);
    expect(await race.plan()).toEqual(before);
  });
});

describe('a shared location', () => {
  const fix = (km, ago = 0) => ({
    ...placeAt(km),
    at: new Date(api.clock.now() - ago).toISOString(),
  });
  const share = (body) => hugo.put(`/events/${race.eventId}/location`, body);
  const seen = async () =>
    (await ok(lea.get(`/events/${race.eventId}/locations`))).locations;
  const stored = () =>
    api.db.rows(
      sql`select lat from location_shares where event_id = ${race.eventId}`,
    );

  test('is only the latest', async () => {
    const latest = fix(2, 1_000);
    for (const body of [fix(1, 9_000), latest, fix(3, 5_000)])
      await ok(share(body));
    expect(await seen()).toEqual([
      { ...latest, userId: race.hugo, eventId: race.eventId, active: true },
    ]);
    expect(await stored()).toHaveLength(1);
  });

  test('from a fast clock does not hide the next', async () => {
    await ok(share(fix(1, -3_600_000)));
    await ok(share(fix(2)));
    expect(await seen()).toMatchObject([placeAt(2)]);
  });

  test('is erased by the switch, and a late position does not bring it back', async () => {
    const late = fix(1, 1_000);
    await ok(share(fix(1, 2_000)));
    await ok(hugo.delete(`/events/${race.eventId}/location`));
    await ok(share(late));
    expect([await seen(), await stored()]).toEqual([[], [{ lat: null }]]);
    await ok(share(fix(2)));
    expect(await seen()).toHaveLength(1);
  });

  test.each([
    ['sign-out', () => ok(hugo.post('/auth/logout'))],
    [
      'a new password',
      () =>
        api.website.user({ id: race.hugo, password: 'another long password' }),
    ],
    ['leaving the team', () => race.resend({ [race.lea]: 'organizer' })],
  ])('ends with %s', async (_, end) => {
    await ok(share(fix(1)));
    await end();
    expect(await seen()).toEqual([]);
    await api.get(LocationsService).eraseLapsed();
    expect(await stored()).toEqual([]);
  });

  test("acceptance check 9: the API stops sharing when the event's end time passes", async () => {
    const endsAt = new Date(api.clock.now() + 60_000).toISOString();
    api.clock.hold(Date.parse(endsAt) - 1);
    await race.resend(undefined, { endsAt });
    expect(await ok(share(fix(1)))).toEqual({ endsAt });
    api.clock.set(endsAt);
    expect((await share(fix(1)).expect(409)).body.code).toBe('event_ended');
    expect(await seen()).toEqual([]);
  });
});

test('the spots of someone who leaves the team stay, unassigned', async () => {
  await race.resend({ [race.lea]: 'organizer' });
  expect((await race.spot('Chapel')).assigneeId).toBeNull();
});

test("the demo's races have timed spots, street-level photos and teammates", async () => {
  const demo = await api.demo();
  const races = await api.db.rows(sql`
    select event_id as id, count(*) from courses where event_id like 'demo.%' group by 1 order by 2`);
  expect(races.map(({ count }) => count)).toEqual(
    expect.arrayContaining([1, 3]),
  );
  const { id } = races.at(-1);
  for (const each of races) {
    const { spots, streetPhotos } = await ok(
      demo.get(`/events/${each.id}/plan`),
    );
    expect(
      spots.filter((spot) => !spot.passes.length || !spot.assigneeId),
    ).toEqual([]);
    await demo
      .get(streetPhotos[0].thumbnailUrl)
      .expect('content-type', 'image/jpeg');
  }
  expect(
    (await ok(demo.get(`/events/${id}/locations`))).locations,
  ).toHaveLength(2);
});
