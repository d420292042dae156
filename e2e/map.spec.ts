import sharp from 'sharp';
import { ok } from '../backend/test/support/clients';
import { launchApi } from '../backend/test/support/api-process';
import {
  addLoop,
  ANNECY,
  GENEVA,
  startTileServer,
} from '../backend/test/support/tile-server';
import {
  test as base,
  expect,
  expectStored,
  openSignedIn,
  openTab,
  restingBox,
} from './support/fixtures';

const test = base.extend<object, { upstream }>({
  upstream: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const upstream = await startTileServer();
      await use(upstream);
      upstream.stop();
    },
    { scope: 'worker' },
  ],
  api: [
    async ({ upstream }, use) => {
      const api = await launchApi(upstream.env);
      await use(api);
      await api.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

// Of the test server's landscape, and of the course.
const MAP_GROUND = [
  [205, 228, 185],
  [246, 242, 228],
];
const AERIAL_GROUND = [
  [52, 92, 48],
  [104, 130, 66],
  [150, 144, 134],
];
const COURSE = [[41, 128, 185]];

async function openScouting(page) {
  await openTab(page, 'Events');
  await page
    .getByRole('button', { name: /^Trail des Crêtes/ })
    .last()
    .click();
  await page.getByRole('button', { name: 'Scouting' }).click();
}

async function openRaceAt(page, api, [lat, lng], degrees = 0.002) {
  const day = new Date().toISOString().slice(0, 10);
  const { userId, eventId } = await api.race({ startDate: day, endDate: day });
  await addLoop(api.website, eventId, [lat, lng], degrees);
  await ok(
    api.website.put(`/website/events/${eventId}/spots/bridge`, {
      name: 'Bridge',
      day,
      lat,
      lng: lng + degrees,
      assigneeId: userId,
    }),
  );
  await openSignedIn(page, api, userId);
  await openScouting(page);
}

const mapOf = (page) => page.getByLabel('Map of the course');
const spotOf = (page) =>
  page.locator('.maplibregl-marker').getByLabel(/Bridge/);
const choose = (page, name) => page.getByRole('radio', { name }).click();

async function acceptFlatMap(page) {
  await expect(page.getByText(/3D map could not be drawn/)).toBeVisible();
  await page.getByRole('button', { name: 'Show the flat map' }).click();
}

/** How much of the map's picture is in those colours. */
const expectShare = (page, colors) =>
  expect.poll(async () => {
    const pixels = await sharp(await mapOf(page).screenshot())
      .removeAlpha()
      .raw()
      .toBuffer();
    let found = 0;
    for (let at = 0; at < pixels.length; at += 3)
      if (
        colors.some((color) =>
          color.every(
            (value, index) => Math.abs(pixels[at + index] - value) < 11,
          ),
        )
      )
        found++;
    return (3 * found) / pixels.length;
  });

test('acceptance check 8: a saved area and its spots are drawn after a restart with no network', async ({
  page,
  api,
}) => {
  test.slow();
  // Routing also turns off the browser's own cache.
  let airplaneMode = false;
  const hosts = new Set();
  await page.route(/^http/, (route) => {
    const request = route.request();
    hosts.add(new URL(request.url()).origin);
    const ownFile = /^\/($|_expo|assets)/.test(new URL(request.url()).pathname);
    return airplaneMode && !ownFile
      ? route.abort('internetdisconnected')
      : route.continue();
  });
  await openRaceAt(page, api, ANNECY);
  await expect(page.getByText('© IGN')).toBeVisible();
  await page.getByRole('button', { name: 'Offline map' }).click();
  await page.getByRole('button', { name: 'Save the map' }).click();
  await expect(page.getByText(/Saved on this device/)).toBeVisible({
    timeout: 240_000,
  });
  for (const text of ['IGN', 'Bridge']) await expectStored(page, text);

  airplaneMode = true;
  await page.reload();
  await openScouting(page);
  await expect(
    page.getByRole('alert').filter({ hasText: 'Offline' }).last(),
  ).toBeVisible();
  await expect(spotOf(page)).toBeVisible();
  await expectShare(page, MAP_GROUND).toBeGreaterThan(0.6);
  // Past the saved zooms, wider tiles stand in.
  await mapOf(page).press('Shift+Equal');
  await expect(spotOf(page)).not.toBeInViewport();
  await choose(page, 'Aerial');
  await expectShare(page, AERIAL_GROUND).toBeGreaterThan(0.6);
  expect([...hosts]).toEqual([api.url]);
});

test('when the tile server fails the course and spots still draw, and 3D asks for relief once it is back', async ({
  page,
  api,
  upstream,
}) => {
  upstream.answer = (response) => response.writeHead(500).end();
  await openRaceAt(page, api, [48.11, -1.68]);
  await expectShare(page, COURSE).toBeGreaterThan(0.005);
  await expect(spotOf(page)).toBeVisible();

  await expect(page.getByText(/could not be loaded/)).toBeVisible();

  upstream.answer = undefined;
  const relief = page.waitForResponse(
    (reply) => reply.url().includes('layer=relief') && reply.ok(),
  );
  await choose(page, '3D');
  await relief;
  await expect(page.getByText('© IGN')).toBeVisible();
});

test('where the API has no tiles the map says so, and its spots can be pressed', async ({
  page,
  api,
}) => {
  await openRaceAt(page, api, GENEVA);
  await expect(page.getByText(/no background map for this area/)).toBeVisible();
  await expectShare(page, COURSE).toBeGreaterThan(0.005);
  await spotOf(page).click();
  await expect(page.getByRole('dialog', { name: /Bridge/ })).toBeVisible();
});

test('without WebGL, 3D says so, and the flat map has the ground, the course and its spots', async ({
  page,
  api,
}) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, options) {
      return /webgl/.test(kind) ? null : getContext.call(this, kind, options);
    };
  });
  await openRaceAt(page, api, ANNECY);
  await choose(page, '3D');
  await acceptFlatMap(page);
  await expect(page.getByText(/Fixed view.*© IGN/)).toBeVisible();
  await expectShare(page, MAP_GROUND).toBeGreaterThan(0.5);
  await expectShare(page, COURSE).toBeGreaterThan(0.005);

  const spot = page.getByTestId('still-map').getByLabel(/Bridge/);
  const { x, y, width, height } = await restingBox(spot);
  // The spot is on the course, which passes just above it too.
  await page.mouse.click(x + width / 2, y - 4);
  await expect(
    page.getByRole('dialog', { name: 'On the course' }),
  ).toBeVisible();
  await page.keyboard.press('Escape');
  await spot.click({ position: { x: width / 2, y: height - 4 } });
  await expect(page.getByRole('dialog', { name: /Bridge/ })).toBeVisible();
});

test('a 3D map that loses its graphics says so, and the flat one draws again', async ({
  page,
  api,
}) => {
  await openRaceAt(page, api, ANNECY);
  await expect(spotOf(page)).toBeVisible();
  await choose(page, '3D');
  await mapOf(page).evaluate((canvas) =>
    canvas
      .getContext('webgl2')
      .getExtension('WEBGL_lose_context')
      .loseContext(),
  );
  await acceptFlatMap(page);
  await expect(spotOf(page)).toBeVisible();
  await expectShare(page, MAP_GROUND).toBeGreaterThan(0.6);
});

test("a driver that refuses the relief's shaders still has the flat map", async ({
  page,
  api,
}) => {
  await page.addInitScript(() => {
    const { shaderSource } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.shaderSource = function (shader, text) {
      const refused = text.includes('#define TERRAIN3D');
      shaderSource.call(this, shader, refused ? 'refused' : text);
    };
  });
  await openRaceAt(page, api, ANNECY);
  await expect(spotOf(page)).toBeVisible();
  await choose(page, '3D');
  await acceptFlatMap(page);
  await expect(spotOf(page)).toBeVisible();
});

test('the first screen loads no map or upload code', async ({ page, api }) => {
  const loaded = [];
  page.on('response', (reply) => {
    if (/\.(js|css)$/.test(reply.url())) loaded.push(reply.text());
  });
  const found = async () => {
    const code = (await Promise.all(loaded)).join();
    return ['maplibregl-canvas', 'launchImageLibraryAsync'].filter((name) =>
      code.includes(name),
    );
  };
  const { userId, eventId } = await api.race();
  await addLoop(api.website, eventId, GENEVA);
  await openSignedIn(page, api, userId);
  await expect(
    page.getByRole('heading', { name: 'Today', exact: true }),
  ).toBeVisible();
  expect(await found()).toEqual([]);

  await openScouting(page);
  await expect(mapOf(page)).toBeVisible();
  expect(await found()).toEqual(['maplibregl-canvas']);
});
