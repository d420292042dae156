import {
  cameraJpeg,
  colourError,
  STORED_RED,
  TRUE_RED,
} from '../backend/test/support/camera-jpeg';
import { ok, sha256 } from '../backend/test/support/clients';
import { expect, openSignedIn, openTab, test } from './support/fixtures';

test("a camera's photos keep their true colours when the browser prepares them", async ({
  page,
  api,
}) => {
  test.slow();
  const button = (name) => page.getByRole('button', { name });
  const files = [
    {
      name: 'large.jpg',
      buffer: await cameraJpeg(4200, 2800, { orientation: 6 }),
      colour: TRUE_RED,
    },
    { name: 'small.jpg', buffer: await cameraJpeg(600, 400), colour: TRUE_RED },
    {
      name: 'srgb.jpg',
      buffer: await cameraJpeg(640, 400, { colourSpace: 1, index: 'R98' }),
      colour: STORED_RED,
    },
  ];
  const race = await api.race();
  await openSignedIn(page, api, race.userId);
  await openTab(page, 'Events');
  await button('Trail des Crêtes').click();
  await button(/Upload$/).click();
  const chooser = page.waitForEvent('filechooser');
  await button('Pick photos').click();
  await (
    await chooser
  ).setFiles(
    files.map(({ name, buffer }) => ({ name, buffer, mimeType: 'image/jpeg' })),
  );
  await expect(page.getByText('2333 × 3500')).toBeVisible();
  await button('Send 3 photos').click();
  await expect(page.getByText('3 sent')).toBeVisible();

  const { photos } = await ok(race.app.get(`/events/${race.eventId}/photos`));
  for (const { name, buffer, colour } of files) {
    const photo = photos.find((photo) => photo.sha256 === sha256(buffer));
    for (const link of [photo.url, photo.thumbnailUrl])
      expect(
        await colourError(await ok(api.nobody.get(link)), colour),
        name,
      ).toBeLessThan(5);
  }
});
