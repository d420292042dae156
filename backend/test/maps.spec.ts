import { DAY_MS, fillTemplate } from '@event-photo-sales/contract';
import { pointToTile } from '@mapbox/tilebelt';
import {
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { MapSettings } from '../src/maps/map-settings';
import { TileSources } from '../src/maps/tile-sources';
import { ok, plainJpeg } from './support/clients';
import { drawHeights, heightAt } from './support/drawn-land';
import { eventually } from './support/eventually';
import { startApi } from './support/test-api';
import {
  addLoop,
  ANNECY,
  GENEVA,
  OFFENBURG,
  startTileServer,
} from './support/tile-server';

const folder = mkdtempSync(join(tmpdir(), 'tile-sources-'));
const MADRID = [40.42, -3.7];
const PATIENT_SECONDS = 15;
let api, upstream, race;

function sourcesFile(sources) {
  const path = join(folder, 'sources.json');
  writeFileSync(path, JSON.stringify(sources));
  return path;
}

async function raceAt(place, degrees?) {
  const made = await api.race();
  await addLoop(api.website, made.eventId, place, degrees);
  const { tiles } = await ok(made.app.get(`/events/${made.eventId}/map`));
  const get = (tile) => api.nobody.get(fillTemplate(tiles.template, tile));
  return { ...made, tiles, get };
}

function tileAt([lat, lng], layer, z, tilesEast = 0) {
  const [x, y] = pointToTile(lng, lat, z);
  return { layer, z, x: x + tilesEast, y };
}

let used = 0;
const unseenTile = () => tileAt(ANNECY, 'aerial', 19, ++used);

async function heightsOf(png) {
  const pixels = await sharp(png).raw().toBuffer();
  return (column, row) =>
    pixels.readUIntBE((row * 256 + column) * 3, 3) / 256 - 32_768;
}

beforeAll(async () => {
  upstream = await startTileServer();
  api = await startApi({
    ...upstream.env,
    TILE_CACHE_MB: '2',
    TILE_TIMEOUT_SECONDS: String(PATIENT_SECONDS),
    TILE_SOURCES_FILE: sourcesFile([
      {
        id: 'spain',
        credit: '© Spain',
        countries: ['ES'],
        aerial: { url: `${upstream.url}/es/{z}/{x}/{y}.jpg`, maxZoom: 17 },
      },
    ]),
  });
  race = await raceAt(ANNECY);
});
beforeEach(() => {
  Object.assign(upstream, { asked: [], answer: undefined });
  api.clock.set(Date.now());
});
afterAll(async () => {
  upstream.stop();
  await api.stop();
  rmSync(folder, { recursive: true });
});

test("a French course gets IGN's map and aerial photos, credited, with no token", async () => {
  expect(race.tiles).toMatchObject({
    credit: expect.stringContaining('IGN'),
    partial: false,
    maxZooms: { standard: 19, aerial: 19, relief: 13 },
  });
  await race
    .get(tileAt(ANNECY, 'standard', 15))
    .expect(200)
    .expect('content-type', 'image/png');
  await race
    .get(tileAt(ANNECY, 'aerial', 15))
    .expect(200)
    .expect('content-type', 'image/jpeg');
});

test.each([
  ['Geneva', GENEVA, undefined],
  ['Brussels', [50.85, 4.35], undefined],
  ['Nouméa', [-22.27, 166.45], undefined],
  ['Corsica', [42.3, 9.15], 'ign'],
  ['Réunion', [-21.1, 55.5], 'ign'],
])('France means its borders: %s', async (_, place, sourceId) => {
  expect((await raceAt(place)).tiles?.sourceId).toBe(sourceId);
});

test('a course that leaves France says so, and an event with no course has no tiles', async () => {
  expect((await raceAt([45.95, 6.8], 0.2)).tiles).toMatchObject({
    partial: true,
    mostlyOutside: false,
  });
  const { app, eventId } = await api.race();
  expect(await ok(app.get(`/events/${eventId}/map`))).toEqual({ tiles: null });
});

test('a course that is mostly abroad still gets the tiles that exist', async () => {
  const { tiles, get } = await raceAt(OFFENBURG, 0.2);
  expect(tiles).toMatchObject({ sourceId: 'ign', mostlyOutside: true });
  await get(tileAt([48.47, 7.7], 'standard', 15)).expect(200);
});

test("an operator's source serves its country, and only its layers", async () => {
  const photo = await plainJpeg();
  upstream.answer = (response) => response.end(photo);
  const { tiles, get } = await raceAt(MADRID);
  const tile = tileAt(MADRID, 'aerial', 17);
  expect(tiles.maxZooms).toEqual({ aerial: 17 });
  expect((await get(tile)).body).toEqual(photo);
  await get({ ...tile, layer: 'standard' }).expect(404);
  expect(upstream.asked).toEqual([`/es/17/${tile.x}/${tile.y}.jpg`]);
});

test('a bad source stops the start, naming the field', () => {
  const TILE_SOURCES_FILE = sourcesFile([
    {
      id: 'a',
      credit: 'A',
      countries: ['CH'],
      aerial: { url: 'tiles', maxZoom: 9 },
    },
  ]);
  expect(
    () => new TileSources({ ...new MapSettings(), TILE_SOURCES_FILE }),
  ).toThrow('sources.0.aerial.url must be');
});

test("relief holds the land's heights, the right way up", async () => {
  const tile = tileAt(ANNECY, 'relief', 13);
  const height = await heightsOf((await race.get(tile).expect(200)).body);
  const metres = (pixel) => ((pixel + 0.5) / 2 ** 20 - 1) * Math.PI * 6_378_137;
  for (const [column, row] of [
    [0, 0],
    [250, 10],
    [30, 200],
  ]) {
    const expected = heightAt(
      metres(tile.x * 256 + column),
      -metres(tile.y * 256 + row),
    );
    expect(Math.abs(height(column, row) - expected)).toBeLessThan(0.13);
  }
});

test('land with no data makes no pit, and a tile of none is absent', async () => {
  const reply = (read) => (response) =>
    response.end(drawHeights([0, 0, 256, 256], read));
  upstream.answer = reply((east) => (east < 100 ? 800 : -99_999));
  const border = await race.get(tileAt(ANNECY, 'relief', 13, 1));
  expect((await heightsOf(border.body))(200, 5)).toBe(800);
  upstream.answer = reply(() => -9999);
  await race.get(tileAt(ANNECY, 'relief', 13, 2)).expect(204);
});

test('a tile that is not valid, or is far from the courses, never reaches the source', async () => {
  const near = tileAt(ANNECY, 'standard', 15);
  for (const fault of [
    { layer: 'cadastre' },
    { z: 20 },
    { z: 1.5 },
    { x: -1 },
    { x: 'a' },
    { z: 2, x: 4, y: 1 },
  ])
    await race.get({ ...near, ...fault }).expect(400);
  await race.get(tileAt([48.85, 2.35], 'standard', 15)).expect(404);
  expect(upstream.asked).toEqual([]);
});

test('a template is for one member of one event, and expires', async () => {
  const { userId, eventId, tiles, get } = await raceAt(ANNECY);
  const tile = unseenTile();
  await race.app.get(`/events/${eventId}/map`).expect(404);
  await api.nobody
    .get(
      fillTemplate(
        tiles.template
          .replace(eventId, race.eventId)
          .replace(userId, race.userId),
        tile,
      ),
    )
    .expect(403);
  await api.website.event({ [race.userId]: 'organizer' }, { id: eventId });
  await get(tile).expect(404);
  api.clock.set(Date.now() + 2 * DAY_MS);
  await race.get(tile).expect(403);
  expect(upstream.asked).toEqual([]);
});

test('a tile is fetched once however many ask, and so is its absence', async () => {
  const tile = unseenTile();
  await Promise.all(
    Array.from({ length: 12 }, () => race.get(tile).expect(200)),
  );
  await race.get(tile).expect(200);
  upstream.answer = (response) => response.writeHead(404).end();
  const absent = unseenTile();
  await race.get(absent).expect(204);
  await race.get(absent).expect(204);
  expect(upstream.asked).toHaveLength(2);
});

test('a month-old tile is asked for again, and still served if the source is down', async () => {
  const tile = unseenTile();
  const { body } = await race.get(tile);
  api.clock.set(Date.now() + 31 * DAY_MS);
  upstream.answer = (response) => response.writeHead(500).end();
  expect((await (await raceAt(ANNECY)).get(tile)).body).toEqual(body);
  expect(upstream.asked).toHaveLength(2);
});

test.each([
  ['an error', (response) => response.writeHead(500).end()],
  ['XML with status 200', (response) => response.end('<ServiceException/>')],
  [
    'a redirect',
    (response) => response.writeHead(302, { location: '/moved' }).end(),
  ],
  ['3 MB', (response) => response.end(Buffer.alloc(3e6, '\x89PNG', 'latin1'))],
  [
    'half a tile',
    (response) => response.write('\x89PNG', 'latin1', () => response.destroy()),
  ],
])(
  'a source that sends %s gives a 503, which is not cached',
  async (_, answer) => {
    const tile = unseenTile();
    upstream.answer = answer;
    await race.get(tile).expect(503);
    upstream.answer = undefined;
    await race.get(tile).expect(200);
    expect(upstream.asked).toHaveLength(2);
  },
);

test.each([
  ['before its reply', () => {}],
  ['in its reply', (response) => response.write('RIFF')],
])('a source that hangs %s is given up', async (_, answer) => {
  const settings = api.get(MapSettings);
  settings.TILE_TIMEOUT_SECONDS = 1;
  upstream.answer = answer;
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => race.get(unseenTile())),
  );
  settings.TILE_TIMEOUT_SECONDS = PATIENT_SECONDS;
  expect(replies.map(({ body }) => body.code)).toEqual(
    Array(20).fill('unavailable'),
  );
});

test('the cache stays within its limit, and keeps the newest tiles', async () => {
  upstream.answer = (response) =>
    response.end(Buffer.alloc(150_000, '\x89PNG', 'latin1'));
  const tiles = Array.from({ length: 25 }, unseenTile);
  for (const tile of tiles) await race.get(tile).expect(200);
  const cache = join(api.dataDir, 'cache', 'tiles');
  await eventually(() => {
    const sizes = readdirSync(cache).map(
      (name) => statSync(join(cache, name)).size,
    );
    expect(sizes.reduce((a, b) => a + b)).toBeLessThan(2e6);
  });
  upstream.asked = [];
  await race.get(tiles.at(-1)).expect(200);
  expect(upstream.asked).toEqual([]);
});

// Last, because Passport's one registry then belongs to this second API.
test('the demo gets tiles of its own area only', async () => {
  const withDemo = await startApi(
    { ...upstream.env, DEMO: 'true' },
    '2027-06-13T10:00Z',
  );
  try {
    const demo = await withDemo.demo();
    const { events } = await ok(demo.get('/events'));
    const { id } = events.find(({ name }) => name === 'Trail des Crêtes');
    const { tiles } = await ok(demo.get(`/events/${id}/map`));
    const get = (place) =>
      withDemo.nobody.get(
        fillTemplate(tiles.template, tileAt(place, 'aerial', 15)),
      );
    await get(ANNECY).expect(200);
    await get([48.85, 2.35]).expect(404);
  } finally {
    await withDemo.stop();
  }
});
