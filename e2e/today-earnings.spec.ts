import { expect, openSignedIn, restingBox, test } from './support/fixtures';
import { hoursAgo, netting, NOON_ZONE, scrollFeed } from './support/today';

test.use({ timezoneId: NOON_ZONE });

const button = (page, name) => page.getByRole('button', { name });

async function openWithSales(page, api, sales) {
  const race = await api.race();
  for (const [gross, hours] of sales)
    await api.website.order(
      race.eventId,
      [race.photoId],
      netting(gross, hours),
    );
  await openSignedIn(page, api, race.userId);
  return race;
}

test('today is compared with yesterday at the same time, and earlier days are a tap away', async ({
  page,
  api,
}) => {
  await openWithSales(page, api, [
    ['20.00', 26],
    ['80.00', 20],
    ['30.00', 1],
  ]);
  const total = page.getByTestId('net-today');
  await expect(total).toHaveText('€30.00');
  await expect(
    page.getByText(/^€10\.00 more than yesterday at 1\d:\d\d$/),
  ).toBeVisible();
  await expect(button(page, 'Next day')).toBeDisabled();

  await button(page, 'Previous day').click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(total).toHaveText('€100.00');
  await expect(page.getByTestId('money-row')).toHaveCount(2);
  await expect(page.getByText('Live', { exact: true })).toBeHidden();

  await button(page, 'Pick a day').click();
  await button(page, 'Previous month').click();
  await page.getByRole('dialog').getByText('15', { exact: true }).click();
  await expect(page.getByText('No sales that day')).toBeVisible();

  await button(page, 'Back to today').click();
  await expect(total).toHaveText('€30.00');
});

test('after a negative day the difference is an amount, not a percentage', async ({
  page,
  api,
}) => {
  const { userId, eventId, photoId } = await api.race();
  const old = await api.website.order(eventId, [photoId], netting('50.00', 72));
  await api.website.refund(old, '10.00', { createdAt: hoursAgo(26) });
  await api.website.order(eventId, [photoId], netting('20.00'));
  await openSignedIn(page, api, userId);
  await expect(page.getByText(/^€30\.00 more than yesterday/)).toBeVisible();
  await expect(page.getByText('%')).toHaveCount(0);
});

test('a day with only a refund is drawn below the axis, not as empty', async ({
  page,
  api,
}) => {
  const { userId, eventId, photoId } = await api.race();
  const old = await api.website.order(eventId, [photoId], netting('50.00', 72));
  await api.website.refund(old, '10.00', { createdAt: hoursAgo(2) });
  await openSignedIn(page, api, userId);

  await expect(page.getByTestId('net-today')).toHaveText('−€10.00');
  await expect(page.getByText('No sales yet today')).toBeHidden();
  await expect(async () => {
    const axis = await page.getByTestId('curve-axis').getAttribute('y1');
    const end = await page.getByTestId('curve-marker').getAttribute('cy');
    expect(Number(end)).toBeGreaterThan(Number(axis) + 20);
  }).toPass();

  await page
    .getByTestId('money-row')
    .filter({ hasText: 'Refund−€10.00' })
    .click();
  await expect(page.getByRole('dialog')).toContainText(
    'Refunded−€10.00Net after refunds€40.00',
  );
});

test('12.49 counts up, and is 12.49 in the total, its row, the order and the breakdown', async ({
  page,
  api,
}) => {
  const { eventId, photoId } = await openWithSales(page, api, []);
  const total = page.getByTestId('net-today');
  await expect(page.getByText('No sales yet today')).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  const spoken = await total.evaluateHandle((node) => {
    const labels = new Set();
    new MutationObserver(() => labels.add(node.ariaLabel)).observe(node, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    return labels;
  });

  await api.website.order(eventId, [photoId], {
    gross: '15.00',
    commission: '2.25',
    fees: '0.26',
  });
  await expect(total).toHaveText('€12.49');
  expect(await spoken.evaluate((labels) => [...labels])).toEqual(['€12.49']);

  const sheet = page.getByRole('dialog');
  const sums = 'Gross€15.00Platform commission−€2.25Payment fees−€0.26';
  await page.getByTestId('money-row').filter({ hasText: '+€12.49' }).click();
  await expect(sheet).toContainText(`${sums}Net€12.49`);
  await page.keyboard.press('Escape');
  await total.click();
  await expect(sheet).toContainText(
    `${sums}Refunds€0.00Net€12.49By raceTrail des Crêtes · 1 sale€12.49`,
  );
});

test('a sheet holds the keyboard, and gives it back to the row that opened it', async ({
  page,
  api,
}) => {
  await openWithSales(page, api, [['30.00', 1]]);
  const row = page.getByTestId('money-row');
  await row.press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeFocused();
  await expect(button(sheet, 'Open photo 1 of 1')).toBeVisible();
  for (const [key, name] of [
    ['Tab', 'Close'],
    ['Tab', 'Open photo 1 of 1'],
    ['Tab', 'Close'],
    ['Shift+Tab', 'Open photo 1 of 1'],
  ]) {
    await page.keyboard.press(key);
    await expect(button(sheet, name)).toBeFocused();
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(row).toBeFocused();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 600 } });

  test('the curve reads out an hour while dragged sideways, and scrolls when dragged up', async ({
    page,
    api,
    context,
  }) => {
    await openWithSales(page, api, [
      ['10.00', 9],
      ['5.00', 1],
      ['7.00', 33],
    ]);
    const chart = page.getByTestId('day-chart');
    await expect(chart.getByRole('img').first()).toHaveAccessibleName(
      /€10\.00 by 06:00, €15\.00 by .* Best hour: €10\.00 from 0[34]:00/,
    );
    await expect(page.getByTestId('curve-marker')).toBeVisible();
    const { x, y, width } = await restingBox(chart);
    const screen = await context.newCDPSession(page);
    const touch = (type, hour?, up = 0) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: hour
          ? [{ x: x + (width * hour) / 24, y: y + 60 - up }]
          : [],
      });
    const readout = page.getByTestId('chart-readout');

    await touch('touchStart', 9);
    for (const hour of [8, 7, 6]) await touch('touchMove', hour);
    await expect(readout).toHaveText(
      'Net by 06:00€10.00€0.00 that hour · Yesterday €7.00',
    );
    await touch('touchMove', 2);
    await expect(readout).toContainText('Net by 02:00€0.00');
    await touch('touchEnd');
    await expect(readout).toBeHidden();
    await expect(page.getByRole('dialog')).toBeHidden();

    // A machine that stalls after the first touch makes it a hold, so the finger tries again.
    await expect(async () => {
      await scrollFeed(page, 0);
      await Promise.all([
        touch('touchStart', 9),
        ...[20, 60, 120].map((up) => touch('touchMove', 9, up)),
      ]);
      const moved = y - (await restingBox(chart)).y;
      const readingOut = await readout.isVisible();
      await touch('touchEnd');
      expect(moved).toBeGreaterThan(40);
      expect(readingOut).toBe(false);
    }).toPass();
  });
});

test("an organizer sees the team's money beside their own, a photographer their share", async ({
  page,
  api,
}) => {
  const { website } = api;
  const lea = await website.user();
  const hugo = await website.user({ displayName: 'Hugo Perrin' });
  const eventId = await website.event({
    [lea]: 'organizer',
    [hugo]: 'photographer',
  });
  const photos = await Promise.all(
    [lea, hugo, hugo].map((userId) => website.photo(eventId, userId)),
  );
  await website.order(eventId, photos, {
    ...netting('30.00'),
    paymentMethod: 'twint',
    source: 'invite',
  });

  await openSignedIn(page, api, lea);
  await expect(
    button(page, 'Team net today €30.00. Your share €10.00'),
  ).toBeVisible();
  await page
    .getByTestId('money-row')
    .filter({ hasText: 'Team · you €10.00' })
    .click();
  await expect(
    page.getByRole('dialog', { name: 'Pack · 3 photos' }),
  ).toContainText(
    'Hugo Perrin · 2 photos€20.00Léa Martin (you) · 1 photo€10.00PaymenttwintSourceInvitation email',
  );

  await openSignedIn(page, api, hugo);
  await expect(button(page, /^Net today €20\.00/)).toBeVisible();
  await expect(page.getByTestId('money-row')).toHaveText(
    /\+€20\.00.*Your share/,
  );
});
