import { rm, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import sharp from 'sharp';
import { bibPhoto } from '../backend/test/support/bib-photo';
import {
  ok,
  PASSWORD,
  plainJpeg,
  sha256,
} from '../backend/test/support/clients';
import { inspectScene, LEVEL } from '../backend/test/support/level-scene';
import { locatedJpeg } from '../backend/test/support/located-jpeg';
import {
  expect,
  openSignedIn,
  openTab,
  restingBox,
  test,
} from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });
const status = (page, text) =>
  page.getByTestId('upload-row').getByText(text, { exact: true });
/** Records as their text, and photos as "[object Blob]". */
const storedFiles = (page): Promise<string[]> =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const open = indexedDB.open('uploads');
        open.onsuccess = () => {
          const files = open.result
            .transaction('files')
            .objectStore('files')
            .getAll();
          files.onsuccess = () => resolve(files.result.map(String));
        };
      }),
  );

async function openUpload(page, api) {
  const race = await api.race();
  await openSignedIn(page, api, race.userId);
  await openTab(page, 'Events');
  await button(page, 'Trail des Crêtes').click();
  await button(page, /Upload$/).click();
  return race;
}

/** From a memory card that is then taken out. */
async function pick(page, files) {
  const paths = Object.keys(files).map((name) => test.info().outputPath(name));
  for (const path of paths) await writeFile(path, files[basename(path)]);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Pick photos').click();
  await (await chooser).setFiles(paths);
  await expect(button(page, 'Add photos')).toBeEnabled();
  for (const path of paths) await rm(path);
}

async function served(api, race, original) {
  const { photos } = await ok(race.app.get(`/events/${race.eventId}/photos`));
  return ok(
    api.nobody.get(
      photos.find((photo) => photo.sha256 === sha256(original)).url,
    ),
  );
}

test('picked files are sent, and one is then found by its bib', async ({
  page,
  api,
}) => {
  test.slow();
  const race = await openUpload(page, api);
  const known = await plainJpeg(80, 60);
  await api.website.photo(race.eventId, race.userId, { sha256: sha256(known) });
  const sideways = await sharp(await bibPhoto([7093], { width: 4200 }))
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await pick(page, {
    'a.jpg': sideways,
    'b.jpg': await bibPhoto([258]),
    'known.jpg': known,
  });
  await expect(status(page, 'Already online')).toHaveCount(1);
  await expect(status(page, '3500 × 2333')).toBeVisible();
  await expect(status(page, '1200 × 800')).toBeVisible();

  await button(page, 'Send 2 photos').click();
  await expect(page.getByText('2 sent · 1 already online')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await button(page, 'See the photos').click();
  await page.getByRole('searchbox').fill('7093');
  await expect(button(page, 'Photo 3, bib 7093')).toBeVisible();
  await expect(button(page, /^Photo \d/)).toHaveCount(1);
});

test("the website's photo is already online, although its position was blanked", async ({
  page,
  api,
}) => {
  const race = await openUpload(page, api);
  const { original, blanked } = await locatedJpeg();
  await api.website.photo(race.eventId, race.userId, { jpeg: original });
  await pick(page, { 'a.jpg': blanked });
  await expect(status(page, 'Already online')).toHaveCount(1);
});

test('the gallery gets the very pixels of the edited preview', async ({
  page,
  api,
}) => {
  test.slow();
  const race = await openUpload(page, api);
  const tilted = await bibPhoto([412], { tilt: 5 });
  await pick(page, {
    'tilted.jpg': tilted,
    'soft.jpg': await bibPhoto([77], { blur: 8 }),
  });
  await page.getByRole('switch', { name: 'Straighten the horizon' }).click();
  await page.getByRole('switch', { name: 'Set blurry photos aside' }).click();
  await expect(status(page, 'Blurry: set aside')).toHaveCount(1);
  await expect(page.getByText(/· Straightened/)).toHaveCount(1);

  await button(page, 'View tilted.jpg').click();
  const preview = await page
    .getByRole('img', { name: 'The photo as it will be sent' })
    .evaluate(async (image: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
    ]);
  await page.keyboard.press('Escape');
  await button(page, 'Send 1 photo').click();
  await expect(page.getByText('1 sent · 1 set aside')).toBeVisible();

  const pixels = async (jpeg) =>
    sha256(await sharp(jpeg, { ignoreIcc: true }).raw().toBuffer());
  const online = await served(api, race, tilted);
  expect(await pixels(online)).toBe(await pixels(Buffer.from(preview)));
  expect(await inspectScene(online)).toEqual(LEVEL);
  await button(page, 'Put back, soft.jpg').click();
  await expect(button(page, 'Send 1 photo')).toBeVisible();
});

test('a queue made offline survives a reload, and only then does the first screen load upload code', async ({
  page,
  api,
}) => {
  const race = await openUpload(page, api);
  await expect(button(page, 'Pick photos')).toBeVisible();
  await page.context().setOffline(true);
  await pick(page, {
    'a.jpg': await plainJpeg(90, 60),
    'b.jpg': await plainJpeg(91, 60),
  });
  await button(page, 'Send 2 photos').click();
  await expect(status(page, 'Queued, waiting for a connection')).toHaveCount(2);
  await expect(status(page, '91 × 60')).toBeVisible();
  // A change shows a moment before it is stored.
  await expect
    .poll(async () => (await storedFiles(page)).join().match(/"queued"/g))
    .toHaveLength(2);
  await page.goto('about:blank');
  await page.context().setOffline(false);

  await page.goto(api.url);
  await expect
    .poll(
      async () =>
        (await ok(race.app.get(`/events/${race.eventId}`))).photoCount,
    )
    .toBe(3);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('uploads-waiting');

  const scripts = [];
  page.on(
    'response',
    (response) =>
      response.url().endsWith('.js') && scripts.push(response.text()),
  );
  await page.reload();
  await expect(page.getByText('No sales yet today')).toBeVisible();
  expect(scripts).not.toEqual([]);
  expect(
    (await Promise.all(scripts)).some((script) =>
      script.includes('/upload-settings'),
    ),
  ).toBe(false);
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });
  const twoPhotos = async () => ({
    'a.jpg': await plainJpeg(90, 60),
    'b.jpg': await plainJpeg(91, 60),
  });

  test("a second tap on Send's place stops nothing, and Stop tells what arrived", async ({
    page,
    api,
  }) => {
    await openUpload(page, api);
    await pick(page, await twoPhotos());
    let arrived = false;
    // The first photo reaches the API, and its reply never comes.
    await page.route(
      /photos\?sha256=/,
      async (route) => {
        await route.fetch({ postData: await plainJpeg(90, 60) });
        arrived = true;
      },
      { times: 1 },
    );
    const send = await restingBox(button(page, 'Send 2 photos'));
    const tapSend = (share) =>
      page.mouse.click(send.x + share * send.width, send.y + send.height / 2);
    await button(page, 'Send 2 photos').click();
    await expect(button(page, 'Sending…')).toBeVisible();
    for (const share of [0.1, 0.5, 0.9]) await tapSend(share);
    expect(await restingBox(button(page, 'Sending…'))).toEqual(send);
    await expect.poll(() => arrived).toBe(true);
    await expect(page.getByText('2 to go')).toBeVisible();

    await button(page, 'Stop sending').click();
    await expect(status(page, 'Sent')).toHaveCount(1);
    await button(page, 'Send 1 photo').click();
    await expect(page.getByText('2 sent')).toBeVisible();
  });

  test('queued photos outlast an expired session, the demo and a cancelled sign-in', async ({
    page,
    api,
  }) => {
    test.slow();
    const race = await openUpload(page, api);
    await pick(page, await twoPhotos());
    await page.route(
      /photos\?sha256=/,
      (route) =>
        route.fulfill({
          status: 401,
          json: { code: 'unauthorized', message: '' },
        }),
      { times: 1 },
    );
    await button(page, 'Send 2 photos').click();
    await button(page, 'Try the demo').click();
    await openTab(page, 'Settings');
    await page.reload();
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Sign out', exact: true }).click();

    async function signIn(userId) {
      await page.getByLabel('Email').fill(`${userId}@example.com`);
      await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    }
    await signIn(await api.website.user());
    await expect(page.getByRole('alertdialog')).toContainText('2 photos');
    await button(page, 'Cancel').click();
    await signIn(race.userId);
    await expect
      .poll(
        async () =>
          (await ok(race.app.get(`/events/${race.eventId}`))).photoCount,
      )
      .toBe(3);
  });
});
