import { kmBetween, measureLine, pointAtKm } from '@event-photo-sales/contract';
import fc from 'fast-check';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { thinLine } from '../src/scouting/thin-line';
import { ok, plainJpeg } from './support/clients';
import {
  FIRST_DAY,
  gpxFile,
  gpxOf,
  north,
  placeAt,
  plannedRace,
} from './support/race-plan';
import { useApi } from './support/test-api';

const api = useApi();
let race, app;
beforeAll(async () => {
  race = await plannedRace(api);
  app = await api.signIn(race.lea);
});
const utc = (time) => `${FIRST_DAY}T${time}:00.000Z`;

test('the plan has lengths, both passes of a spot, and legs', async () => {
  const { courses, spots, legs } = await ok(
    app.get(`/events/${race.eventId}/plan`),
  );
  expect(courses).toMatchObject([{ id: 'main', lengthKm: 20 }]);
  expect(spots.find(({ id }) => id === 'bridge')).toMatchObject({
    km: 2,
    passFrom: utc('06:08'),
    passTo: utc('06:16'),
    light: 'harsh',
    passes: [
      { km: 2 },
      { km: 18, from: utc('07:12'), at: utc('07:30'), to: utc('08:24') },
    ],
  });
  expect(legs).toMatchObject([
    { fromSpotId: 'bridge', toSpotId: 'summit', mode: 'drive' },
  ]);
});

describe('a course', () => {
  const two = [north(0), north(3)];
  const route = `<rte>${gpxOf([north(0), north(7)], 'rtept')}</rte>`;
  const put = (fields) => race.putCourse(fields, 'other');
  afterAll(() => api.website.delete(`${race.site}/courses/other`));

  test.each([
    [
      'a track, over its route',
      `<gpx>${route}<trk><trkseg>${gpxOf(two)}</trkseg></trk></gpx>`,
      3,
    ],
    [
      'a route, when the track is empty',
      `<gpx>${route}<trk><trkseg/></trk></gpx>`,
      7,
    ],
    [
      'joined segments',
      gpxFile(two).replace('\n', '</trkseg><trkseg/><trkseg>'),
      3,
    ],
    [
      'a file with a BOM and CRLF',
      `\uFEFF${gpxFile(two).replace('\n', '\r\n')}`,
      3,
    ],
    ['prefixed tags', `<g:gpx xmlns:g="x">${gpxOf(two, 'g:trkpt')}</g:gpx>`, 3],
  ])('is read from %s', async (_, gpx, lengthKm) => {
    expect(await ok(put({ gpx }))).toEqual({ id: 'other', lengthKm });
  });

  test.each([
    ['no track or route', { gpx: '<gpx><wpt lat="1" lon="2"/></gpx>' }],
    ['not valid XML', { gpx: gpxFile(two).slice(0, -20) }],
    ['line 2: a trkpt needs a lat', { gpx: gpxFile([north(0), [91, 6]]) }],
    [
      'entity',
      {
        gpx: `<!DOCTYPE gpx [<!ENTITY a "45">]><gpx>${gpxOf([['&a;', 6], north(1)])}</gpx>`,
      },
    ],
    ['nested over 32', { gpx: '<a>'.repeat(40) }],
    ['over 100000 points', { gpx: gpxFile(Array(100_001).fill([1, 1])) }],
    ['either gpx or polyline', { gpx: gpxFile(two), polyline: two }],
    [
      'polyline must be',
      {
        polyline: [
          [91, 0],
          [0, 0],
        ],
      },
    ],
    [
      'crosses longitude 180° after point 2',
      {
        gpx: gpxFile([
          [-16.8, 179.98],
          [-16.8, 179.99],
          [-16.8, -179.99],
        ]),
      },
    ],
    ['polyline is 0 km', { polyline: [] }],
    ['fastestPaceMinPerKm', { polyline: two, fastestPaceMinPerKm: 6 }],
  ])('is refused with "%s"', async (cause, fields) => {
    const { status, body } = await put(fields);
    expect([status, body.message]).toEqual([
      400,
      expect.stringContaining(cause),
    ]);
  });

  test('is thinned without moving any km', () => {
    const step = fc.integer({ min: -3, max: 3 });
    const runs = fc.array(
      fc.tuple(step, step, fc.integer({ min: 1, max: 200 })),
      { minLength: 8, maxLength: 30 },
    );
    fc.assert(
      fc.property(runs, (stretches) => {
        let [lat, lng] = [45, 6];
        const whole = measureLine(
          stretches.flatMap(([up, right, count]) =>
            Array.from({ length: count }, () => [
              (lat += up * 2e-5),
              (lng += right * 2e-5),
            ]),
          ),
        );
        const thin = thinLine(whole);
        const misses = whole.kms.map((km, index) =>
          kmBetween(pointAtKm(thin, km), whole.polyline[index]),
        );
        expect(Math.max(...misses)).toBeLessThan(0.005);
        expect(thin.kms.at(-1)).toBeCloseTo(whole.kms.at(-1), 2);
        if (whole.kms.length > 300) expect(thin.kms.length).toBeLessThan(100);
      }),
      { numRuns: 40 },
    );
  });

  test('keeps its length in at most 5,000 points, however noisy', () => {
    const whole = measureLine(
      Array.from({ length: 20_000 }, (_, step) => [
        north(step / 100)[0],
        6 + Math.sin(step * step) / 2000,
      ]),
    );
    const { kms } = thinLine(whole);
    expect(kms.length).toBeLessThanOrEqual(5_000);
    expect(kms.at(-1)).toBeCloseTo(whole.kms.at(-1), 2);
  });
});

test("a spot needs one of the event's days and members, and can be deleted", async () => {
  expect(
    (await race.putSpot('Late', 1, { day: '2099-06-15' })).body.message,
  ).toMatch(/^day must be/);
  expect(
    (await race.putSpot('Late', 1, { assigneeId: 'nobody' })).body,
  ).toMatchObject({
    code: 'unknown_reference',
    message: expect.stringContaining('nobody'),
  });
  await ok(race.putSpot('Late', 30, { assigneeId: null }));
  expect(await race.spot('Late')).toMatchObject({
    assigneeId: null,
    km: null,
    passes: [],
  });
  await ok(api.website.delete(`${race.site}/spots/late`));
  expect(await race.spot('Late')).toBeUndefined();
});

test('a street-level photo is served by signed link, and leaves no file behind', async () => {
  const path = `${race.site}/street-photos/view`;
  const put = async (width) =>
    ok(api.website.put(path, await plainJpeg(width)).query(placeAt(2)));
  await put(64);
  const [old] = (await race.plan()).streetPhotos;
  await put(80);
  const [photo] = (await race.plan()).streetPhotos;
  await put(80);
  expect(
    (await sharp(await ok(api.nobody.get(photo.url))).metadata()).width,
  ).toBe(80);
  await api.nobody.get(old.url).expect(404);
  await api.nobody.get(photo.url.split('?')[0]).expect(403);
  await api.website
    .put('/website/events/none/street-photos/view', await plainJpeg())
    .query(placeAt(2))
    .expect(422);
  await ok(api.website.delete(path));
  const files = readdirSync(join(api.dataDir, 'photos'), { recursive: true });
  expect(files.filter((name) => name.endsWith('.jpg'))).toEqual([]);
});

test("each runner's report nearest in time is read, with no email", async () => {
  const path = `${race.site}/runner-positions`;
  const runners = [1, 2, 3].map((bib) => ({
    bib,
    email: 'runner@example.com',
  }));
  await ok(api.website.put(`${race.site}/runners`, { runners }));
  const report = (bib, km, time) => ({ bib, ...placeAt(km), at: utc(time) });
  const positions = [
    report(1, 2, '06:10'),
    report(1, 4, '06:20'),
    report(1, 4, '06:20'),
    report(2, 1, '06:05'),
  ];
  for (let sent = 0; sent < 2; sent++)
    await ok(api.website.put(path, { positions }));
  const refused = await api.website.put(path, {
    positions: [report(3, 1, '06:05'), report(9, 1, '06:05')],
  });
  expect(refused.body.message).toContain('"9"');
  const read = async (time) =>
    (
      await ok(
        app
          .get(`/events/${race.eventId}/runner-positions`)
          .query({ at: utc(time) }),
      )
    ).positions;
  expect(await read('06:12')).toEqual([positions[0], positions[3]]);
  expect(await read('06:18')).toEqual([positions[1], positions[3]]);
  await ok(api.website.delete(path));
  expect(await read('06:18')).toEqual([]);
});
