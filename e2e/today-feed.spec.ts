import { expect, openSignedIn, restingBox, test } from './support/fixtures';
import {
  hoursAgo,
  netting,
  NOON_ZONE,
  rowTexts,
  scrollFeed,
  scrollFeedTo,
} from './support/today';

test.use({ timezoneId: NOON_ZONE });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });
const eurosIn = (texts) =>
  texts.map((text) => Number(/€(\d+)\.00/.exec(text)[1]));

test('the feed holds still and offers "3 new", and pages without gaps or repeats', async ({
  page,
  api,
}) => {
  const { userId, eventId, photoId } = await api.race();
  const sell = (euros, hours = 0) =>
    api.website.order(eventId, [photoId], netting(`${euros}.00`, hours));
  for (let euros = 1; euros <= 70; euros++) await sell(euros, 2 - euros / 100);
  await openSignedIn(page, api, userId);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  const watched = page.getByTestId('money-row').filter({ hasText: '+€58.00' });
  await scrollFeedTo(page, 1_200, watched);
  await expect(watched).toBeInViewport();
  const place = await restingBox(watched);
  for (const euros of [71, 72, 73]) await sell(euros);
  await expect(button(page, '3 new')).toBeVisible();
  await expect(page.getByTestId('title-cover')).toHaveText('€2,701.00');
  expect(await watched.boundingBox()).toEqual(place);

  const seen = new Set();
  let top = 0;
  await expect(async () => {
    await scrollFeed(page, (top += 500));
    const euros = eurosIn(await rowTexts(page));
    expect(new Set(euros).size).toBe(euros.length);
    euros.forEach((amount) => seen.add(amount));
    if (top > 9_000) top = 0;
    expect(seen.size).toBe(70);
  }).toPass({ intervals: [50] });
  expect(seen.has(71)).toBe(false);

  await button(page, '3 new').click();
  await expect(
    page.getByTestId('money-row').filter({ hasText: '+€73.00' }),
  ).toBeInViewport();
  await expect
    .poll(async () => eurosIn(await rowTexts(page)).slice(0, 5))
    .toEqual([73, 72, 71, 70, 69]);
  await expect(button(page, '3 new')).toBeHidden();
  await scrollFeed(page, 0);
  await expect(page.getByTestId('title-cover')).toBeHidden();
});

test('bravos fold under "No sales yet today", arrive with a burst, and can be filtered', async ({
  page,
  api,
}) => {
  const { userId, eventId } = await api.race();
  const photoId = await api.website.photo(eventId, userId, {
    number: 1208,
    bibs: '87,236',
  });
  for (const hours of [3, 2])
    await api.website.bravo(photoId, { createdAt: hoursAgo(hours) });
  await openSignedIn(page, api, userId);
  await expect(page.getByText('No sales yet today')).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  const bravos = page.getByTestId('bravo-row');
  // The burst is brief, so the page itself watches for it.
  await page.evaluate(`new MutationObserver(() => {
    window.burst ||= !!document.querySelector('[data-testid=bravo-row] [data-testid=applause-burst]');
  }).observe(document, { childList: true, subtree: true })`);
  await api.website.bravo(photoId);
  await page.waitForFunction('window.burst');
  await expect(bravos).toHaveText([/3 bravos on photo\s1208/]);

  await api.website.order(eventId, [photoId]);
  const sales = page.getByTestId('money-row');
  for (const [filter, saleRows, bravoRows] of [
    ['Sales', 1, 0],
    ['Bravos', 0, 1],
    ['All', 1, 1],
  ] as const) {
    await page.getByRole('radio', { name: filter }).click();
    await expect(sales).toHaveCount(saleRows);
    await expect(bravos).toHaveCount(bravoRows);
  }

  await page.getByTestId('applauded-photo').click();
  await expect(heading(page, 'Photo 1208')).toBeVisible();
  for (const fact of ['Trail des Crêtes', 'Bibs 87, 236', 'Sold', '3 bravos'])
    await expect(page.getByText(fact, { exact: true })).toBeVisible();
});

test("an order's photos open in the viewer, which swipes, steps and zooms", async ({
  page,
  api,
}) => {
  const { userId, eventId } = await api.race();
  const photos = await Promise.all(
    [11, 12, 13].map((number) =>
      api.website.photo(eventId, userId, {
        id: `${eventId}-${number}`,
        number,
      }),
    ),
  );
  await api.website.order(eventId, photos);
  await openSignedIn(page, api, userId);
  await page.getByTestId('money-row').click();
  await button(page, 'Open photo 1 of 3').click();
  await expect(heading(page, 'Photo 11')).toBeVisible();
  await expect(button(page, 'Previous photo')).toBeDisabled();

  const swipeLeft = async () => {
    await page.mouse.move(330, 350);
    await page.mouse.down();
    await page.mouse.move(60, 350, { steps: 6 });
    await page.mouse.up();
  };
  await button(page, 'Zoom in').hover();
  await swipeLeft();
  await expect(heading(page, 'Photo 12')).toBeVisible();

  const image = page.locator(`img[src*="${photos[1]}/full"]`);
  await button(page, 'Zoom in').click();
  await expect
    .poll(async () => (await image.boundingBox())?.width)
    .toBeGreaterThan(900);
  await swipeLeft();
  await expect(button(page, 'Zoom out')).toBeVisible();
  await button(page, 'Next photo').click();
  await expect(heading(page, 'Photo 13')).toBeVisible();
  await expect(button(page, 'Zoom in')).toBeVisible();

  await button(page, 'Back').click();
  await expect(
    page.getByRole('dialog', { name: 'Pack · 3 photos' }),
  ).toBeVisible();
});

test.describe('with fingers', () => {
  test.use({ hasTouch: true });

  test('a photo is pinched up to 5x, dragged, and double-tapped out and in', async ({
    page,
    api,
  }) => {
    const { userId, eventId, photoId } = await api.race();
    await api.website.order(eventId, [photoId]);
    await openSignedIn(page, api, userId);
    await page.getByTestId('money-row').click();
    await button(page, 'Open photo 1 of 1').click();
    const image = page.locator(`img[src*="${photoId}/full"]`).last();
    const { width } = await restingBox(image);
    const zoom = async () => (await restingBox(image)).width / width;

    const screen = await page.context().newCDPSession(page);
    const touch = (type, xs = []) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: xs.map((x, id) => ({ x, y: 350, id })),
      });
    const slide = async (fingersAt) => {
      await touch('touchStart', fingersAt(0));
      for (let step = 1; step <= 16; step++)
        await touch('touchMove', fingersAt(step * 10));
      await touch('touchEnd');
    };
    // Sent together, so that a busy machine cannot part the taps.
    const doubleTap = () =>
      Promise.all(
        [1, 2].flatMap(() => [touch('touchStart', [195]), touch('touchEnd')]),
      );

    await slide((by) => [185 - by, 205 + by]);
    expect(await zoom()).toBeCloseTo(5, 1);
    await expect(button(page, 'Zoom out')).toBeVisible();
    const { x } = await restingBox(image);
    await slide((by) => [100 + by]);
    expect((await restingBox(image)).x - x).toBeGreaterThan(100);

    await doubleTap();
    await expect.poll(zoom).toBeCloseTo(1, 1);
    await doubleTap();
    await expect.poll(zoom).toBeCloseTo(2.5, 1);
  });
});

test('a top-up lists the photos to review, and never "0 photos"', async ({
  page,
  api,
}) => {
  const { userId, eventId, photoId } = await api.race();
  const requestId = await api.website.request(eventId, photoId, {
    kind: 'add_to_pack',
  });
  await api.website.order(eventId, [], { createdAt: hoursAgo(1) });
  await api.website.order(eventId, [], { requestIds: [requestId] });
  await openSignedIn(page, api, userId);
  await expect
    .poll(() => rowTexts(page))
    .toEqual([
      expect.stringContaining('Top-up · 1 photo to review+'),
      expect.stringContaining('Top-up+'),
    ]);
  await page.getByText('1 photo to review').click();
  await expect(button(page, 'Open photo 1 of 1')).toBeVisible();
  await button(page, 'Review requests').click();
  await expect(heading(page, 'Requests')).toBeVisible();
});

test('offline, "Live" goes, and a sale and a photo still open with what the feed knew', async ({
  page,
  api,
  context,
}) => {
  const { userId, eventId, photoId } = await api.race();
  await api.website.order(eventId, [photoId]);
  await api.website.bravo(photoId);
  await openSignedIn(page, api, userId);
  const live = page.getByText('Live', { exact: true });
  await expect(live).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/^As of \d\d:\d\d$/)).toBeVisible();
  await expect(live).toBeHidden();
  await page.getByTestId('money-row').click();
  await expect(
    page.getByRole('dialog', { name: 'Single photo' }),
  ).toContainText('Net€20.62');
  await button(page, 'Close').click();
  await page.getByTestId('bravo-row').click();
  await expect(heading(page, 'Photo 1')).toBeVisible();
  await expect(
    page.getByText('Trail des Crêtes', { exact: true }),
  ).toBeVisible();
});
