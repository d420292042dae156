import { writeFile } from 'node:fs/promises';
import { bibPhoto } from '../backend/test/support/bib-photo';
import { withCameraTags } from '../backend/test/support/camera-jpeg';
import { ok } from '../backend/test/support/clients';
import { runCommand } from '../backend/test/support/command-line';
import { gpx, road, track } from '../backend/test/support/gpx-files';
import { upload } from '../backend/test/support/vision';
import { expect, openSignedIn, test } from './support/fixtures';
import { NOON_ZONE } from './support/today';

test.use({ timezoneId: NOON_ZONE });

const START_LIST = [
  'Trail des Crêtes : inscrits',
  'N°;Nom;Dossard;Courriel',
  '1;Ana;W87;ana@example.com',
  '2;Ben;;ben@example.com',
  '3;Cléo;120-1;cleo@example.com',
  '4;Dan;120-2;n/a',
  '',
];

test("an organizer's own files and a runner's orders give the right figures on Today", async ({
  page,
  api,
}) => {
  test.slow();
  const { app, eventId, userId } = await api.race();
  const load = async (command, text, ...options) => {
    const file = test.info().outputPath(command);
    await writeFile(file, text);
    const env = { ...api.env, PORT: String(api.port) };
    const run = await runCommand([command, eventId, file, ...options], env);
    expect(run.code, run.stderr).toBe(0);
    return run.stdout;
  };

  expect(await load('import-runners', START_LIST.join('\r\n'))).toContain(
    'Bibs are from "Dossard"',
  );
  const sections = gpx(
    track('Départ & col', road(0, 5, 10)),
    track('Arrivée', road(30, 25, 20)),
    track('Crêtes', road(10, 15, 20)),
  );
  const start = ['--start', new Date().toISOString(), '--pace', '6:30'];
  expect(await load('import-course', sections, ...start)).toContain('30.0 km');

  const jpeg = withCameraTags(await bibPhoto([412], { width: 4200 }));
  const { id } = await upload(app, eventId, jpeg);
  const photo = () => ok(app.get(`/photos/${id}`));
  await expect.poll(photo).toMatchObject({ status: 'online', bibs: [] });
  const withLateEntrant = [...START_LIST, '5;Éva;412;eva@example.com'];
  await load('import-runners', withLateEntrant.join('\r\n'));
  expect((await photo()).bibs).toEqual([412]);

  await openSignedIn(page, api, userId);
  const total = page.getByTestId('net-today');
  await expect(total).toHaveText('€0.00');
  const eva = { buyerId: 'eva', currency: 'EUR' };
  const order = await api.website.order(eventId, [id], { ...eva, bib: 412 });
  await api.website.order(eventId, [id], { ...eva, paymentMethod: 'Card' });
  await api.website.refund(order, '9.33');
  await expect(
    api.website.order(eventId, [id], { currency: 'JPY' }),
  ).rejects.toThrow(/400.*currency/);
  await expect(total).toHaveText('€31.91');
  await expect(page.getByTestId('money-row')).toHaveCount(3);
  expect(await ok(app.get(`/events/${eventId}`))).toMatchObject({
    runnerCount: 3,
    salesCount: 2,
  });
});
