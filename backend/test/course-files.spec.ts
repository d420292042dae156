import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ok } from './support/clients';
import { runCommand } from './support/command-line';
import { at, gpx, road, route, track } from './support/gpx-files';
import { gpxOf, plannedRace } from './support/race-plan';
import { WEBSITE_KEY } from './support/sandbox';
import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });
let race;
beforeAll(async () => void (race = await plannedRace(api)));

const lengthOf = async (fields) => (await ok(race.putCourse(fields))).lengthKm;
async function refusalOf(fields) {
  const { status, body } = await race.putCourse(fields);
  expect([status, body.code]).toEqual([400, 'invalid']);
  return body.message;
}
function importCourse(content, ...options) {
  const file = join(api.dataDir, 'course.gpx');
  writeFileSync(file, content);
  return runCommand(
    [
      'import-course',
      race.eventId,
      file,
      '--start',
      '2099-06-13T08:00Z',
      '--pace',
      '6',
      '--url',
      api.url,
      ...options,
    ],
    { WEBSITE_KEY },
  );
}

const distances = gpx(
  track('10 km', road(0, 5, 0)),
  track('Crêtes', road(0, 10.5, 0)),
  route('Walk', road(0, 3)),
);
const LISTED =
  '1. "10 km" (10.0 km), 2. "Crêtes" (21.0 km), 3. "Walk" (route, 3.0 km)';

test('separate courses are listed with their lengths, and the stored course stays', async () => {
  const before = await race.plan();
  expect(await refusalOf({ gpx: distances })).toContain(LISTED);
  expect(await refusalOf({ gpx: distances, track: '42 km' })).toContain(
    `no track "42 km". It holds ${LISTED}`,
  );
  expect(await race.plan()).toEqual(before);
});

test.each([
  ['10 km', 10],
  [' CRE\u0302TES ', 21],
  [2, 21],
  ['Walk', 3],
  [['10 km', 'Crêtes', '10 km'], 41],
])('track %j chooses %d km', async (track, km) => {
  expect(await lengthOf({ gpx: distances, track })).toBe(km);
});

test('a track that cannot apply is refused', async () => {
  expect(await refusalOf({ polyline: road(0, 1), track: 'A' })).toMatch(
    'track goes with gpx',
  );
  expect(await refusalOf({ gpx: distances, track: {} })).toMatch(
    'track must be',
  );
});

test('the command lists the tracks, and --track chooses', async () => {
  expect(await importCourse(distances)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(LISTED),
  });
  expect((await importCourse(distances, '--track', 'Crêtes')).stdout).toMatch(
    '21.0 km',
  );
  expect(
    (await importCourse(distances, '--track', '1', '--track', '2')).stdout,
  ).toMatch('31.0 km');
});

test.each([
  '<trkpt lat="0" lon="0"/>',
  '<trkpt lat="0.000000" lon="-0.0"><ele>0</ele></trkpt>',
  '<trkpt lat="" lon=""/>',
  '<trkpt lat="NaN" lon="NaN"/>',
  '<trkpt lat="179.99999991" lon="179.99999991"/>',
  '<trkpt/>',
  '<trkpt lat="44" lon="5"><fix>none</fix></trkpt>',
])('%s has no fix, and is skipped', async (lost) => {
  const points = [lost, gpxOf(road(0, 2)), lost, gpxOf(road(5)), lost].join('');
  expect(await lengthOf({ gpx: gpx(track('', points)) })).toBe(5);
});

test('a point with no fix is skipped in a polyline too', async () => {
  expect(await lengthOf({ polyline: [at(0), [0, 0], at(5)] })).toBe(5);
});

test.each([
  ['Run & Bike', 'Run & Bike'],
  ['R&D', 'R&D'],
  ['Run &amp; Bike &#233;', 'Run & Bike é'],
  ['<![CDATA[Run & Bike]]>', 'Run & Bike'],
])('the name %s is read', async (written, name) => {
  const file = gpx(
    '<link href="/?a=1&b=2"/>',
    track('Other', road(0, 9)),
    track(written, road(0, 5)),
  );
  expect(await lengthOf({ gpx: file, track: name })).toBe(5);
});

test('an entity is read wherever it falls in a long file', async () => {
  const name = '&amp;'.repeat(100);
  const padding = `<!--${' '.repeat(2 ** 16 - 300)}-->`;
  for (const shift of ['', ' '])
    expect(
      await lengthOf({
        gpx: gpx(padding + shift, track(name, road(0, 5))),
        track: '&'.repeat(100),
      }),
    ).toBe(5);
});

test.each([
  [
    'KML',
    Buffer.from(
      '<?xml version="1.0"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document/></kml>',
    ),
  ],
  [
    'TCX',
    Buffer.from(
      '\uFEFF<?xml version="1.0"?>\n<TrainingCenterDatabase><Courses/></TrainingCenterDatabase>',
    ),
  ],
  [
    'KMZ',
    Buffer.from(
      `PK\x03\x04\x14${'\0\xff'.repeat(12)}\0doc.kml\x9c\0`,
      'latin1',
    ),
  ],
  [
    'ZIP',
    Buffer.from(`PK\x03\x04\x14${'\0\xff'.repeat(12)}\0a.gpx\x9c\0`, 'latin1'),
  ],
  ['FIT', Buffer.from('\x0e\x10\xd9\x07\xc3\xa9\0\0.FIT\x91\x33\0', 'latin1')],
])('a %s file is refused by that name', async (format, bytes) => {
  const message = `a ${format} file, not GPX`;
  for (const encoding of ['utf8', 'latin1'] as const)
    expect(await refusalOf({ gpx: bytes.toString(encoding) })).toMatch(message);
  // As JSON, these zeros would be over the API's limit.
  const { code, stderr } = await importCourse(
    Buffer.concat([bytes, Buffer.alloc(4e6)]),
  );
  expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
});

test('too many tracks or segments are refused', async () => {
  const line = road(0, 1);
  expect(await refusalOf({ gpx: gpx(track('', line).repeat(301)) })).toMatch(
    'over 300 tracks',
  );
  expect(
    await refusalOf({ gpx: gpx(track('', ...Array(5001).fill(line))) }),
  ).toMatch('over 5000 segments');
});
