import { ok } from '../backend/test/support/clients';
import { expect, openSignedIn, openTab, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });

test('Sales shows one race or all, day by day, in one column or two', async ({
  page,
  api,
}) => {
  const { userId, eventId, photoId } = await api.race();
  const otherId = await api.website.event(
    { [userId]: 'photographer' },
    { name: 'Ultra du Jura' },
  );
  await ok(
    api.website.put(`/website/events/${eventId}/runners`, {
      runners: [1, 2, 3, 4].map((bib) => ({ bib })),
    }),
  );
  await api.website.order(eventId, [photoId], {
    createdAt: '2025-06-13T22:30Z',
    bib: 1,
    source: 'invite',
  });
  await api.website.order(eventId, [photoId], {
    createdAt: '2025-06-12T10:00Z',
    bib: 1,
    gross: '15.00',
  });
  await api.website.order(otherId, [await api.website.photo(otherId, userId)], {
    createdAt: '2025-03-01T10:00Z',
  });
  const summary = page.getByTestId('sales-summary');
  const orders = page.getByTestId('money-row').filter({ visible: true });

  await openSignedIn(page, api, userId);
  await openTab(page, 'Events');
  await button(page, 'Trail des Crêtes').click();
  await button(page, /Sales$/).click();
  await expect(summary).toContainText(
    '€31.242Orders€20.00Average order25%Conversion',
  );
  await expect(button(page, /Thu 12 Jun.*€10.62/)).toBeVisible();
  await expect(button(page, /Wed 11 Jun/)).toHaveCount(0);
  await page.getByRole('radio', { name: 'Breakdown' }).click();
  await expect(page.getByText('Invitation email · 1 sale')).toBeVisible();
  await button(page, /Sat 14 Jun.*€20.62/).click();
  await expect(orders).toHaveText([/14 Jun 00:30/]);
  await expect(orders).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 900, height: 700 });
  await expect(page.getByText('By buyer source')).toBeAttached();
  await expect(orders).toHaveCount(1);
  await expect
    .poll(async () => (await orders.boundingBox())?.x)
    .toBeGreaterThan(450);
  await orders.click();
  await expect(page.getByRole('dialog')).toContainText('Platform commission');
  await button(page, 'Close').click();

  await button(page, 'Show sales of').click();
  await page.getByRole('radio', { name: 'All events' }).click();
  await expect(summary).toContainText('€51.86');
  await expect(orders).toHaveCount(3);
  await button(page, 'Earlier days').click();
  await expect(button(page, /Sat 1 Mar.*€20.62/)).toBeVisible();

  await openTab(page, 'Events');
  await button(page, 'Trail des Crêtes').click();
  await button(page, /Sales$/).click();
  await expect(summary).toContainText('€31.24');
});

test('an open team order shows each share less its part of a refund', async ({
  page,
  api,
}) => {
  const { website } = api;
  const lea = await website.user();
  const hugo = await website.user({ displayName: 'Hugo Perrin' });
  const eventId = await website.event({
    [lea]: 'photographer',
    [hugo]: 'organizer',
  });
  const photos = await Promise.all(
    [lea, lea, hugo].map((userId) => website.photo(eventId, userId)),
  );
  const orderId = await website.order(eventId, photos, {
    gross: '68.30',
    commission: '10.25',
    fees: '1.12',
    paymentMethod: ' CARD ',
  });
  const sheet = page.getByRole('dialog');
  const openOrderAs = async (userId) => {
    await openSignedIn(page, api, userId);
    await page.getByTestId('money-row').filter({ hasText: 'Pack' }).click();
  };

  await openOrderAs(lea);
  await expect(sheet).toContainText('Net€56.93Your share€37.95');
  await website.refund(orderId, '14.00');
  await expect(sheet).toContainText('Net after refunds€42.93Your share€28.62');
  await expect(sheet).toContainText(
    '(you) · 2 photos€28.62Hugo Perrin · 1 photo€14.31PaymentCard',
  );

  await openOrderAs(hugo);
  await expect(sheet).toContainText('Your share€14.31');
});
