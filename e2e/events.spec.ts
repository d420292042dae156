import jsQR from 'jsqr';
import sharp from 'sharp';
import { ok } from '../backend/test/support/clients';
import { expect, openSignedIn, openTab, test } from './support/fixtures';

const WIDE = { width: 900, height: 700 };
const PHONE = { width: 390, height: 844 };
const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

async function scan(page) {
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** An organizer with a past race of two days, on which a teammate sold a photo, and a race to come. */
async function openSeason(page, api, unsoldRaces = []) {
  const boss = await api.website.user();
  const ana = await api.website.user({ displayName: 'Ana Roux' });
  const team = { [boss]: 'organizer', [ana]: 'photographer' };
  const eventId = await api.website.event(team, {
    name: 'Ultra du Jura',
    startDate: '2025-06-13',
    endDate: '2025-06-14',
  });
  await api.website.event(team, {
    name: 'Ronde du Futur',
    startDate: '2999-01-01',
    endDate: '2999-01-01',
  });
  await api.website.order(eventId, [await api.website.photo(eventId, ana)]);
  for (const race of unsoldRaces) await api.website.event(team, race);
  await openSignedIn(page, api, boss);
  await openTab(page, 'Events');
  return eventId;
}

test('Events leads to a race, its team shares, its link and its visibility', async ({
  page,
  api,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const eventId = await openSeason(page, api);
  await expect(page.getByTestId('lifetime')).toContainText(
    'team included€20.62Your share: €0.00Next milestone: €100',
  );
  await expect(page.getByRole('heading')).toContainText(['Upcoming', 'Past']);
  await button(
    page,
    /Ultra du Jura.*13 Jun – 14 Jun 2025.*1 photo · 0 runners · 1 sale/,
  ).click();
  await expect(page.getByTestId('team')).toContainText('Ana Roux1 photo€20.62');

  await button(page, 'Share link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'https://photos.example.com/trail',
  );

  await page.getByRole('radio', { name: 'Unlisted' }).click();
  await expect(page.getByText('Opens only by link or QR code.')).toBeVisible();
  await expect
    .poll(() => ok(api.website.get(`/website/events/${eventId}`)))
    .toMatchObject({ visibility: 'unlisted' });
  await button(page, 'Back').click();
  await expect(button(page, /Ultra du Jura.*Unlisted/)).toBeVisible();
});

test('the QR code scans from a screenshot, offline and in dark mode', async ({
  page,
  api,
  context,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openSeason(page, api);
  await expect(button(page, 'Ultra du Jura')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Ultra du Jura').click();
  await button(page, 'Show QR code').click();
  await expect.poll(() => scan(page)).toBe('https://photos.example.com/trail');
});

test("a demo race's QR code opens a page, and its visibility stays", async ({
  page,
  api,
}) => {
  await openSignedIn(page, api);
  await openTab(page, 'Events');
  await button(page, 'Trail des Crêtes').first().click();
  await page.getByRole('radio', { name: 'Unlisted' }).click();
  await expect(page.getByText('Not available in demo')).toBeVisible();
  const opening = page.context().waitForEvent('page');
  await button(page, /Open$/).click();
  const gallery = await opening;
  await expect(gallery.locator('body')).toContainText('Trail des Crêtes');
  await button(page, 'Show QR code').click();
  await expect.poll(() => scan(page)).toBe(gallery.url());
});

test('folding and unfolding keep the chosen race', async ({ page, api }) => {
  await page.setViewportSize(WIDE);
  await openSeason(page, api);
  await expect(heading(page, 'Ronde du Futur')).toBeVisible();
  await button(page, 'Ultra du Jura').click();
  for (const size of [PHONE, WIDE, PHONE]) {
    await page.setViewportSize(size);
    await expect(button(page, 'Back')).toHaveCount(size === PHONE ? 1 : 0);
    await expect(heading(page, 'Ultra du Jura')).toBeVisible();
  }
  await button(page, 'Back').click();
  await expect(button(page, 'Ronde du Futur')).toBeVisible();
});

test('in December, the season is saved as an image', async ({ page, api }) => {
  await page.clock.install({ time: new Date('2025-11-30T12:00Z') });
  await openSeason(page, api, [
    { startDate: '2025-09-07', endDate: '2025-09-07' },
  ]);
  await expect(page.getByTestId('lifetime')).toContainText('€20.62');
  await expect(button(page, 'season')).toBeHidden();
  await page.clock.fastForward('24:00:00');
  await button(page, 'Share my 2025 season').click();
  await expect(page.getByRole('dialog')).toContainText(
    '2Races1Sale1Photo soldBest race: Ultra du Jura',
  );
  const saving = page.waitForEvent('download');
  await button(page, 'Share the image').click();
  const image = sharp(await (await saving).path());
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 350 });
  // The gradient, with white text on it.
  const [red] = (await image.stats()).channels;
  expect([red.mean < 80, red.max]).toEqual([true, 255]);
});
