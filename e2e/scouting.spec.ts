import { ok } from '../backend/test/support/clients';
import {
  placeAt,
  plannedRace,
  SECOND_DAY,
} from '../backend/test/support/race-plan';
import {
  expect,
  openSignedIn,
  openTab,
  restingBox,
  test,
} from './support/fixtures';

const button = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).last();
const toast = (page, hasText) => page.getByRole('alert').filter({ hasText });
const stops = (page) => page.getByRole('listitem');

async function openScouting(page) {
  await openTab(page, 'Events');
  await button(page, /Trail des Crêtes/).click();
  await button(page, 'Scouting').click();
}

async function openRace(page, api, eventFields?) {
  const race = await plannedRace(api, eventFields);
  await openSignedIn(page, api, race.lea);
  await openScouting(page);
  return race;
}

test('a tap on the course shows both passes, the best moment and directions, and adds a spot', async ({
  page,
  api,
}) => {
  const race = await openRace(page, api);
  // The course runs north through the middle of the map, between the markers at km 2 and km 6.
  const [south, north] = await Promise.all(
    [/Spot 1: Bridge/, /Spot H1: Chapel/].map((name) =>
      restingBox(page.getByLabel(name)),
    ),
  );
  await page.mouse.click(
    south.x + south.width / 2 + 8,
    (south.y + north.y + south.height) / 2,
  );
  const sheet = page.getByRole('dialog', { name: 'On the course' });
  await expect(sheet.getByText(/^km (3\.9|4|4\.1)$/)).toBeVisible();
  await expect(sheet.getByText(/^km (15\.9|16|16\.1)$/)).toBeVisible();
  await expect(sheet.getByText(/^Best moment: 08:(19|20)/)).toBeVisible();

  await page.evaluate(
    () => (window.open = (url) => void (window.opened = url)),
  );
  await button(page, 'Waze').click();
  expect(await page.evaluate(() => window.opened)).toMatch(
    /^https:\/\/waze\.com\/ul\?ll=45\.03\d+,6\.000000&navigate=yes$/,
  );

  await button(page, 'Add a spot here').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Old mill');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Spot 2: Old mill')).toBeVisible();
  await expect
    .poll(async () => (await race.spot('Old mill'))?.km)
    .toBeCloseTo(4, 0);
});

test("the next race's plan opens offline, though it never was before", async ({
  page,
  api,
}) => {
  const race = await plannedRace(api);
  const stored = page.waitForResponse('**/plan');
  await openSignedIn(page, api, race.lea);
  await (await stored).finished();
  await page.route('**/events/**', (route) => route.abort());
  await openScouting(page);
  await expect(page.getByLabel('Spot 1: Bridge')).toBeVisible();
});

test('on a slow device, the spinner gives way to the screen', async ({
  page,
  api,
  context,
}) => {
  test.slow();
  const race = await plannedRace(api);
  await openSignedIn(page, api, race.lea);
  await openTab(page, 'Events');
  await button(page, /Trail des Crêtes/).click();
  const device = await context.newCDPSession(page);
  await device.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await button(page, 'Scouting').click();
  await expect(page.getByRole('heading', { name: 'Scouting' })).toBeVisible({
    timeout: 240_000,
  });
});

test('a screen first opened offline says so, and appears once the network is back', async ({
  page,
  api,
  context,
}) => {
  const race = await plannedRace(api);
  await openSignedIn(page, api, race.lea);
  await openTab(page, 'Events');
  await button(page, /Trail des Crêtes/).click();
  await context.setOffline(true);
  await button(page, 'Scouting').click();
  await expect(page.getByText("Can't reach the server").last()).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByLabel('Spot 1: Bridge')).toBeVisible();
});

test('race watching says which dots are reported and which estimated', async ({
  page,
  api,
}) => {
  const race = await plannedRace(api);
  const runners = Array.from({ length: 5_000 }, (_, bib) => ({ bib }));
  await ok(api.website.put(`${race.site}/runners`, { runners }));
  const positions = [
    { bib: 7, ...placeAt(9), at: '2099-06-13T08:55:00+02:00' },
  ];
  await ok(api.website.put(`${race.site}/runner-positions`, { positions }));
  await openSignedIn(page, api, race.lea);
  await openScouting(page);
  await expect(
    page.getByText('5,000 runners estimated from pace'),
  ).toBeVisible();
  await button(page, '15 minutes later').click();
  await expect(page.getByText('08:55', { exact: true })).toBeVisible();
  await expect(
    page.getByText('1 position reported · 4,999 runners estimated from pace'),
  ).toBeVisible();
  const slider = page.getByRole('slider', { name: 'Race time' });
  const { x, y, width, height } = await restingBox(slider);
  await page.mouse.move(x + width / 3, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + height / 2, { steps: 3 });
  await page.mouse.up();
  // The slowest runner's finish.
  await expect(page.getByText('10:40', { exact: true })).toBeVisible();
  expect(await page.locator('*').count()).toBeLessThan(2_500);
});

test('My day: edits made offline show at once, outlast a restart and reach the website', async ({
  page,
  api,
}) => {
  const race = await openRace(page, api);
  await button(page, 'My day').click();
  await expect(stops(page)).toHaveText([
    /Bridge.*08:08 – 08:16.*Drive 22 min · 11.2 km \(estimated\)/,
    /Summit/,
  ]);

  await page.route('**/plan/edits/*', (route) => route.abort());
  await button(page, 'Add a spot').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Give the spot a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gate');
  await page.getByRole('radio', { name: 'On the course' }).click();
  await page.getByRole('textbox', { name: 'Kilometre' }).fill('21');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a number from 0 to 20.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Kilometre' }).fill('2,5');
  await button(page, 'Save').click();
  await expect(stops(page)).toHaveText([
    /Bridge.*Walk/,
    /Gate.*Can't be reached in time/,
    /Summit/,
  ]);

  await stops(page)
    .getByRole('button', { name: /Summit/ })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: 'Hugo Petit' })
    .click();
  await button(page, 'Close').click();
  await expect(stops(page)).toHaveText([/Bridge/, /Gate/]);

  await page.reload();
  await openScouting(page);
  await button(page, 'My day').click();
  await expect(
    page.getByText('2 changes waiting to sync').last(),
  ).toBeVisible();
  await expect(stops(page)).toHaveText([/Bridge/, /Gate/]);
  await ok(race.putSpot('Summit', 10, { assigneeId: null }));
  await page.unrouteAll();
  await expect(toast(page, 'Someone else also changed Summit')).toBeVisible();
  expect(await race.spot('Summit')).toMatchObject({ assigneeId: race.hugo });
  expect(await race.spot('Gate')).toMatchObject({ km: 2.5 });

  await button(page, 'Swap day').click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /14 Jun/ })
    .click();
  await button(page, /^Swap$/).click();
  await expect(page.getByText('No stops on this day')).toBeVisible();
  await expect.poll(async () => (await race.spot('Gate')).day).toBe(SECOND_DAY);
  // Someone else's change arrives by itself.
  await ok(race.putSpot('Finish', 0));
  await expect(stops(page)).toHaveText([/Finish/]);
});

test('the switch shares while the page is open, shows teammates, and goes off at the end', async ({
  page,
  api,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.01, longitude: 6 });
  await page.clock.install();
  const race = await openRace(page, api, {
    endsAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  const hugo = await api.signIn(race.hugo);
  const at = new Date(Date.now() - 5 * 60_000).toISOString();
  await ok(hugo.put(`/events/${race.eventId}/location`, { ...placeAt(5), at }));
  await expect(page.getByLabel(/^Hugo Petit, \d min ago$/)).toBeVisible();

  const sharers = async () =>
    (await ok(hugo.get(`/events/${race.eventId}/locations`))).locations.length;
  const share = page.getByRole('switch', { name: 'Share my location' });
  await share.click();
  await expect(page.getByText(/^Only while the app is open/)).toBeVisible();
  await expect.poll(sharers).toBe(2);
  await page.clock.fastForward('01:02:00');
  await expect(share).not.toBeChecked();
  await expect.poll(sharers).toBe(1);
});

test('acceptance check 10: in the demo, adding a spot is blocked with a message, offline too', async ({
  page,
  api,
  context,
}) => {
  await openSignedIn(page, api);
  await openTab(page, 'Events');
  await button(page, /Grand Tour du Lac/).click();
  await button(page, 'Scouting').click();
  await button(page, 'My day').click();
  await stops(page)
    .getByRole('button', { name: /Les Puisots/ })
    .click();
  await expect(
    page.getByRole('img', { name: 'Street-level photo' }).last(),
  ).toBeVisible();
  await button(page, 'Close').click();
  await context.setOffline(true);
  await button(page, 'Add a spot').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gate');
  await button(page, 'Save').click();
  await expect(toast(page, 'Not available in demo')).toBeVisible();
  await expect(stops(page)).toHaveCount(2);
});
