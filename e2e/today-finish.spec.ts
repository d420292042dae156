import { expect, openSignedIn, restingBox, test } from './support/fixtures';
import { scaleText } from './support/large-text';
import { netting, NOON_ZONE, scrollFeedTo } from './support/today';

test.use({ timezoneId: NOON_ZONE });

/** An organizer with a six-figure day, a refund and a long race name. */
async function bigDay({ website }) {
  const [userId, mate] = [await website.user(), await website.user()];
  const eventId = await website.event(
    { [userId]: 'organizer', [mate]: 'photographer' },
    { name: 'Ultra-Trail International du Massif des Aiguilles Rouges' },
  );
  const photos = [
    await website.photo(eventId, userId),
    await website.photo(eventId, mate),
  ];
  await website.refund(
    await website.order(eventId, photos, netting('90000.00', 2)),
    '1234.56',
  );
  await website.order(eventId, photos, netting('90000.00', 1));
  await website.bravo(photos[0]);
  return userId;
}

/** Texts that leave the screen sideways, and amounts that are cut or broken over lines. */
const misfits = (scope) =>
  scope.locator('[dir="auto"]').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right, height } = text.getBoundingClientRect();
        const broken =
          /^[−+]?[\d\s,]+€$/.test(text.textContent) &&
          (text.scrollWidth > text.clientWidth + 1 ||
            height > 1.5 * parseFloat(getComputedStyle(text).lineHeight));
        return left < 0 || right > innerWidth || broken;
      })
      .map((text) => text.textContent),
  );

test.describe('in French on a 320-point screen', () => {
  test.use({ locale: 'fr-FR', viewport: { width: 320, height: 640 } });

  for (const scale of [1, 2])
    test(`six figures fit with text at ${scale * 100}%`, async ({
      page,
      api,
    }) => {
      await scaleText(page, scale);
      await openSignedIn(page, api, await bigDay(api));
      await expect(page.getByTestId('net-today')).toHaveText('178 765,44 €');
      await expect(page.getByText('Net du jour de l’équipe')).toHaveCSS(
        'font-size',
        `${14 * scale}px`,
      );
      const feed = page.getByTestId('day-feed');
      await scrollFeedTo(page, 700 * scale, page.getByText('Remboursement'));
      await expect.poll(() => misfits(feed)).toEqual([]);
      const sides = await feed
        .locator('[role="button"], [role="radio"]')
        .evaluateAll((targets) =>
          targets.flatMap((target) => [
            target.offsetWidth,
            target.offsetHeight,
          ]),
        );
      expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);

      await page.getByText('Remboursement').click();
      await page.getByText('Net après remboursement').waitFor();
      await expect.poll(() => misfits(page.getByRole('dialog'))).toEqual([]);
    });
});

test('nothing moves when the skeleton gives way to the day', async ({
  page,
  api,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/today?*', (route) =>
    released.then(() => route.continue()),
  );
  await openSignedIn(page, api, await bigDay(api));
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  const places = () =>
    Promise.all(
      ['Most applauded today', 'Activity'].map((name) =>
        restingBox(page.getByRole('heading', { name })),
      ),
    );
  const before = await places();
  release();
  await expect(page.getByTestId('money-row')).toHaveCount(3);
  expect(await places()).toEqual(before);
});

test('a wide screen has two columns, and with reduced motion the total does not count', async ({
  page,
  api,
}) => {
  await page.setViewportSize({ width: 1_100, height: 800 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { userId, eventId, photoId } = await api.race();
  await openSignedIn(page, api, userId);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  const total = page.getByTestId('net-today');
  const shown = await total.evaluateHandle((node) => {
    const texts = new Set();
    new MutationObserver(() => texts.add(node.textContent)).observe(node, {
      characterData: true,
      childList: true,
      subtree: true,
    });
    return texts;
  });
  await api.website.order(eventId, [photoId]);
  await expect(total).toHaveText('€20.62');
  expect(await shown.evaluate((texts) => [...texts])).toEqual(['€20.62']);

  const chart = await restingBox(page.getByTestId('day-chart'));
  const row = await restingBox(page.getByTestId('money-row'));
  expect(row.x).toBeGreaterThan(chart.x + chart.width);
  expect(row.y).toBeLessThan(chart.y);
});
