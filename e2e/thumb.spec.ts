import { ok } from '../backend/test/support/clients';
import {
  expect,
  openSignedIn,
  openTab,
  restingBox,
  test,
} from './support/fixtures';
import { scaleText } from './support/large-text';
import {
  centreOf,
  doubleTap,
  expectRoomOfItsOwn,
  holdToasts,
} from './support/thumb';

const PHONE = { width: 390, height: 844 };
const WIDE = { width: 884, height: 700 };
const REFUSED = 'Not available in demo';

const button = (scope, name) =>
  scope.getByRole('button', { name }).filter({ visible: true }).last();
const rows = (page) => page.getByRole('button', { name: /Bib \d+ ·/ });
const approve = (scope) => button(scope, /^Approve/);

/** Enough requests to fill the screen. */
async function openRequests(page, api) {
  const { app, userId, eventId, photoId } = await api.race();
  const ids = [];
  for (let bib = 1; bib <= 8; bib++)
    ids.push(await api.website.request(eventId, photoId, { bib }));
  await openSignedIn(page, api, userId);
  await openTab(page, 'Requests');
  return async () => {
    const all = await Promise.all(
      ids.map((id) => ok(app.get(`/requests/${id}`))),
    );
    return all.filter(({ state }) => state !== 'pending').length;
  };
}

async function openDemoRace(page, api) {
  await openSignedIn(page, api);
  await openTab(page, 'Events');
  await button(page, /Trail des Crêtes/).click();
}

for (const hasTouch of [true, false])
  test.describe(hasTouch ? 'with a finger' : 'with a mouse', () => {
    test.use({ hasTouch });

    test('a double-tap on the way to a request decides nothing, and one on Approve opens nothing', async ({
      page,
      api,
    }) => {
      const decided = await openRequests(page, api);
      const sheet = page.getByRole('dialog');
      await rows(page).first().click();
      await expect(sheet.getByText('No other photo yet')).toBeVisible();
      const { x, y, height } = await restingBox(approve(sheet));
      const atApprove = { x: x + 40, y: y + height / 3 };
      await button(sheet, 'Close').click();

      await doubleTap(page, atApprove, async () => {
        await expect(sheet.getByText('No other photo yet')).toBeVisible();
        await restingBox(approve(sheet));
      });
      await restingBox(approve(sheet));
      expect(await decided()).toBe(0);

      await approve(sheet).click({ trial: true, position: { x: 40, y: 15 } });
      await doubleTap(page, atApprove, () => expect(sheet).toBeHidden());
      await restingBox(rows(page).first());
      await expect(sheet).toBeHidden();
      expect(await decided()).toBe(1);
    });

    test('a second tap neither closes the sheet that the first opened, nor goes back twice, but arrows count each', async ({
      page,
      api,
    }) => {
      await openSignedIn(page, api);
      const sheet = page.getByRole('dialog');
      const day = button(page, 'Pick a day');
      await doubleTap(page, await centreOf(day), () => restingBox(sheet));
      const month = sheet.getByText(/^\w+ \d{4}$/);
      await restingBox(sheet);
      const before = await month.textContent();
      await doubleTap(page, await centreOf(button(sheet, 'Previous month')));
      await button(sheet, 'Next month').click();
      await expect(month).not.toHaveText(before);
      await button(sheet, 'Next month').click();
      await expect(month).toHaveText(before);
      await page.mouse.click(20, 20);
      await expect(sheet).toBeHidden();

      await openTab(page, 'Events');
      await button(page, /Trail des Crêtes/).click();
      await button(page, /^Photos/).click();
      await doubleTap(page, await centreOf(button(page, 'Select')), () =>
        expect(button(page, 'Cancel')).toBeVisible(),
      );
      await restingBox(button(page, 'Cancel'));
      await doubleTap(page, await centreOf(button(page, 'Back')), () =>
        expect(button(page, 'Scouting')).toBeVisible(),
      );
      await restingBox(button(page, 'Scouting'));
    });
  });

test('the keyboard is never held back', async ({ page, api }) => {
  await openDemoRace(page, api);
  await button(page, /^Photos/).click();
  await doubleTap(page, await centreOf(button(page, 'Select')), async () => {
    await button(page, 'Cancel').press('Enter');
    await expect(button(page, 'Select')).toBeVisible();
  });
});

for (const [name, viewport, scale] of [
  ['on a phone', PHONE, 1],
  ['at 200% text', PHONE, 2],
  ['in two panes', WIDE, 1],
] as const)
  test(`${name}, a decision's toast leaves the next request's buttons free and still`, async ({
    page,
    api,
  }) => {
    await page.setViewportSize(viewport);
    if (scale > 1) await scaleText(page, scale);
    const decided = await openRequests(page, api);
    const scope =
      viewport === WIDE ? page.locator('body') : page.getByRole('dialog');
    await expectRoomOfItsOwn(page, scope, /^Rejected/, async () => {
      await button(page, 'Bib 8 ·').click();
      await button(page, 'Reject').click();
      await expect(button(page, 'Bib 8 ·')).toBeHidden();
      await button(page, 'Bib 7 ·').click();
      await expect(scope.getByText('No other photo yet')).toBeVisible();
      await restingBox(approve(page));
      const { x, y } = await centreOf(page.getByRole('alert'));
      await page.mouse.click(x, y);
      await restingBox(approve(page));
    });
    expect(await decided()).toBe(1);
  });

test('a toast has room in the viewer, and above a bottom bar', async ({
  page,
  api,
}) => {
  const { userId, eventId, photoId } = await api.race();
  await api.website.order(eventId, [photoId]);
  await openSignedIn(page, api, userId);
  await openTab(page, 'Events');
  await button(page, /Trail des Crêtes/).click();
  await button(page, /^Photos/).click();
  const refuseDeletion = () =>
    expectRoomOfItsOwn(page, page.locator('body'), 'Sold photos', () =>
      button(page, 'Delete').click(),
    );
  await button(page, /^Photo \d+/).click();
  await refuseDeletion();
  await button(page, 'Back').click();
  await button(page, 'Select').click();
  await page.getByRole('checkbox').click();
  await refuseDeletion();
});

test('a toast has room under a list, beside the map and above a dialog', async ({
  page,
  api,
}) => {
  const body = page.locator('body');
  const refused = (scope, raise) =>
    expectRoomOfItsOwn(page, scope, REFUSED, raise);
  await openDemoRace(page, api);
  await refused(body, () =>
    page.getByRole('radio', { name: 'Unlisted' }).click(),
  );

  await button(page, 'Scouting').click();
  await restingBox(page.getByLabel(/^Spot 1:/).first());
  const refuseSharing = () => page.getByRole('switch').click();
  await refused(body, refuseSharing);
  await refused(body, async () => {
    await refuseSharing();
    await button(page, 'My day').click();
    await restingBox(button(page, 'Add a spot'));
  });
  await button(page, 'Back').click();
  const dialog = page.getByRole('dialog');
  await refused(dialog, async () => {
    await refuseSharing();
    await button(page, 'My day').click();
    await button(page, 'Add a spot').click();
    await expect(dialog).toHaveAttribute('aria-owns', 'toast');
  });
});

test('a toast that the user has scrolled above waits for their next tap, since its leaving would shift the list', async ({
  page,
  api,
}) => {
  await openDemoRace(page, api);
  const letGo = await holdToasts(page);
  await page.getByRole('radio', { checked: false }).last().click();
  await expect(page.getByText(REFUSED)).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2_000);
  const box = await restingBox(button(page, 'Share'));
  await letGo();
  expect(await restingBox(button(page, 'Share'))).toEqual(box);
  await page.getByText(REFUSED).click();
  await expect(page.getByText(REFUSED)).toBeHidden();
});

test('choosing the visibility already shown does not undo a teammate’s change', async ({
  page,
  api,
}) => {
  await page.route('**/live*', () => undefined);
  const { userId } = await api.race();
  await openSignedIn(page, api, userId);
  await openTab(page, 'Events');
  await button(page, /Trail des Crêtes/).click();
  const writes = [];
  page.on('request', (sent) => sent.method() === 'GET' || writes.push(sent));
  await page.getByRole('radio', { checked: true }).last().click();
  await restingBox(page.getByRole('radio', { checked: true }).last());
  expect(writes).toHaveLength(0);
  await page.getByRole('radio', { checked: false }).last().click();
  await expect.poll(() => writes.length).toBe(1);
});

test.describe('in French on a narrow phone', () => {
  test.use({ locale: 'fr-FR', viewport: { width: 360, height: 740 } });

  test('Reject never takes Approve’s place when an order changes its words', async ({
    page,
    api,
  }) => {
    const { userId, eventId, photoId } = await api.race();
    await api.website.request(eventId, photoId, { kind: 'add_to_pack' });
    await openSignedIn(page, api, userId);
    await openTab(page, 'Demandes');
    await button(page, 'Dossard 412 ·').click();
    const aimedAt = await restingBox(button(page, 'Accepter sans vendre'));
    const cutOff = await page
      .getByText('Accepter sans vendre')
      .evaluate((label) => label.scrollWidth > label.clientWidth);
    expect(cutOff).toBe(false);

    const bought = await api.website.photo(eventId, userId);
    await api.website.order(eventId, [bought], { type: 'pack', bib: 412 });
    await expect(page.getByText('Accepter sans vendre')).toBeHidden();
    const reject = await restingBox(button(page, 'Refuser'));
    expect(reject.x + reject.width).toBeLessThan(aimedAt.x);
  });
});
