import { ok } from '../backend/test/support/clients';
import { expect, openSignedIn, openTab, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });
const question = (page, name) => page.getByRole('alertdialog', { name });
const tiles = (page) => button(page, /^Photo \d/);

/** Photo 1 has bib 412 and is sold. Photo n has bib n + 100. */
async function openGrid(page, api, count) {
  const race = await api.race();
  for (let number = 2; number <= count; number++)
    await api.website.photo(race.eventId, race.userId, {
      bibs: String(number + 100),
    });
  await api.website.order(race.eventId, [race.photoId]);
  await openSignedIn(page, api, race.userId);
  await openTab(page, 'Events');
  await button(page, 'Trail des Crêtes').click();
  await button(page, /Photos$/).click();
  return race;
}

test('the grid scrolls past its first page, filters and searches', async ({
  page,
  api,
}) => {
  await openGrid(page, api, 75);
  await button(page, 'Photo 75,').hover();
  expect(await tiles(page).count()).toBeLessThan(60);
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(button(page, 'Photo 1, bib 412, Sold')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await button(page, 'Photo 1,').click();
  await expect(button(page, 'Correct bibs')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Photo 1,')).toBeInViewport();

  await page.getByRole('radio', { name: 'Sold', exact: true }).click();
  await expect(tiles(page)).toHaveCount(1);
  await page.getByRole('radio', { name: 'Liked' }).click();
  await button(page, 'Show all photos').click();
  await page.getByRole('searchbox').fill('0412');
  await expect(tiles(page)).toHaveText(['Sold#1 · 412']);
});

test("the viewer goes on past the grid's first page", async ({ page, api }) => {
  await openGrid(page, api, 62);
  await button(page, 'Photo 62,').click();
  await expect(page.getByText('1 of 60+')).toBeVisible();
  await expect(async () => {
    for (let turn = 0; turn < 20; turn++)
      await page.keyboard.press('ArrowRight');
    await expect(page.getByText('62 of 62')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect(page.getByRole('heading', { name: 'Photo 1' })).toBeVisible();
});

test('a mixed selection loses its unsold photos, and says how many stayed', async ({
  page,
  api,
}) => {
  await openGrid(page, api, 4);
  await button(page, 'Select').click();
  const tick = (number) =>
    page.getByRole('checkbox', { name: `Photo ${number},` }).click();
  await tick(1);
  await button(page, 'Delete').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Sold photos stay in the gallery',
  );
  await tick(2);
  await tick(3);
  await button(page, 'Delete').click();
  await button(question(page, 'Delete the 2 unsold photos?'), 'Delete').click();
  await expect(
    page.getByText(
      '2 photos deleted. Sold photos stay in the gallery: 1 stayed.',
    ),
  ).toBeVisible();
  await expect(tiles(page)).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(page.getByTestId('event-detail')).toContainText('2Photos');
});

test('the viewer corrects bibs and deletes', async ({ page, api }) => {
  const { app, eventId } = await openGrid(page, api, 2);
  await button(page, 'Photo 2,').click();
  await button(page, 'Correct bibs').click();
  await button(page, 'Remove bib 102').click();
  await page.getByLabel('Bib number').fill('07');
  await button(page, 'Add this bib').click();
  await page.getByLabel('Bib number').fill('88');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  expect(
    (await ok(app.get(`/events/${eventId}/photos?filter=hand`))).photos,
  ).toMatchObject([{ bibs: [7, 88] }]);

  await button(page, 'Delete').click();
  await expect(question(page, 'Delete this photo?')).toBeFocused();
  // The viewer's own keys rest while the question is open.
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Delete')).toBeFocused();
  await expect(page.getByRole('heading', { name: 'Photo 2' })).toBeVisible();
  await page.keyboard.press('Enter');
  await button(question(page, 'Delete this photo?'), 'Delete').click();
  await expect(page.getByText('1 photo deleted.')).toBeVisible();
  expect((await ok(app.get(`/events/${eventId}`))).photoCount).toBe(1);
});

test('Correct bibs saves only what the user changed', async ({ page, api }) => {
  const { app, eventId, photoId } = await openGrid(page, api, 1);
  const stored = () => ok(app.get(`/photos/${photoId}`));
  const claim = async (bib) => {
    const id = await api.website.request(eventId, photoId, { bib });
    await ok(app.post(`/requests/${id}/approve`));
  };
  await button(page, 'Photo 1,').click();
  await button(page, 'Correct bibs').click();
  await button(page, 'Remove bib 412').click();
  await button(page, 'Put bib 412 back').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  expect(await stored()).toMatchObject({ bibs: [412], tagSource: 'ai' });

  await button(page, 'Correct bibs').click();
  await button(page, 'Remove bib 412').click();
  await claim(9);
  await expect(page.getByText('Bibs 412, 9')).toBeAttached();
  await page.getByLabel('Bib number').fill('7');
  await button(page, 'Save').click();
  await expect(page.getByText('Bibs 9, 7')).toBeVisible();
  expect(await stored()).toMatchObject({ bibs: [9, 7], tagSource: 'hand' });
});

test('a photo of a pack shows all its bibs', async ({ page, api }) => {
  const bibs = [1208, 4127, 7093, 15816, 2290, 3341];
  const { eventId, userId } = await openGrid(page, api, 1);
  await api.website.photo(eventId, userId, { bibs: bibs.join() });
  const caption = button(page, `Photo 2, bibs ${bibs.join(', ')}`).getByText(
    `#2 · ${bibs.join(', ')}`,
  );
  await expect(caption).toBeInViewport({ ratio: 1 });
  expect(
    await caption.evaluate((text) => text.scrollWidth - text.clientWidth),
  ).toBe(0);
  await caption.click();
  await expect(page.getByText(`Bibs ${bibs.join(', ')}`)).toBeInViewport();
  await button(page, 'Correct bibs').click();
  for (const bib of bibs)
    await expect(button(page, `Remove bib ${bib}`)).toBeInViewport({
      ratio: 0.99,
    });
});
