import { expect, openSignedIn, openTab, test } from './support/fixtures';
import { NOON_ZONE } from './support/today';

test.use({ timezoneId: NOON_ZONE });

const live = (page) => page.getByText('Live', { exact: true });

test('Today moves with no request, and catches up after a tunnel', async ({
  page,
  context,
  api,
}) => {
  const { userId, eventId, photoId } = await api.race();
  const reads = [];
  page.on(
    'request',
    (request) => request.url().includes('/today') && reads.push(request),
  );
  await openSignedIn(page, api, userId);
  const total = page.getByTestId('net-today');
  await expect(live(page)).toBeVisible();

  await api.website.order(eventId, [photoId]);
  await api.website.bravo(photoId);
  await expect(total).toHaveText('€20.62');
  await expect(page.getByTestId('bravo-row')).toHaveCount(1);
  // One more may come from the minute turning before the stream was open.
  expect(reads.length).toBeLessThanOrEqual(2);

  await context.setOffline(true);
  await expect(page.getByText(/^Offline/).first()).toBeVisible();
  await expect(live(page)).toBeHidden();
  await api.website.order(eventId, [photoId]);
  await context.setOffline(false);
  await expect(live(page)).toBeVisible();
  await expect(total).toHaveText('€41.24');
  await expect(page.getByTestId('money-row')).toHaveCount(2);
});

test('a race opened just after a sale agrees with the list beside it', async ({
  page,
  api,
}) => {
  await page.setViewportSize({ width: 900, height: 700 });
  const { userId, eventId, photoId } = await api.race();
  const listed = page.waitForResponse('**/events');
  await openSignedIn(page, api, userId);
  await listed;
  await expect(live(page)).toBeVisible();
  await api.website.order(eventId, [photoId]);
  await expect(page.getByTestId('net-today')).toHaveText('€20.62');
  await openTab(page, 'Events');
  await expect(page.getByTestId('lifetime')).toContainText('€20.62');
  await expect(page.getByTestId('event-detail')).toContainText('€20.62');
});

test("a sale raises the browser's notification, and a click opens the order", async ({
  page,
  api,
}) => {
  // A headless browser has no notification tray.
  await page.addInitScript(() => {
    const shown = [];
    class Notification {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      close() {}
    }
    const recorded = new Proxy(Notification, {
      construct: (_, [title]) => {
        shown.push(Object.assign(new Notification(), { title }));
        return shown.at(-1);
      },
    });
    Object.assign(window, { Notification: recorded, shown });
  });
  const { userId, eventId, photoId } = await api.race();
  await openSignedIn(page, api, userId);
  await expect(live(page)).toBeVisible();
  await openTab(page, 'Settings');
  await api.website.order(eventId, [photoId]);
  await expect
    .poll(() => page.evaluate('shown[0]?.title'))
    .toBe('New sale: €20.62');
  await page.evaluate('shown[0].onclick()');
  await expect(page.getByText('Commission')).toBeVisible();
});
