import { ok, plainJpeg } from '../backend/test/support/clients';
import { groupPhoto, portrait } from '../backend/test/support/vision';
import { expect, openSignedIn, openTab, test } from './support/fixtures';

const PHONE = { width: 390, height: 844 };
const UNFOLDED = { width: 884, height: 800 };

const button = (page, name) => page.getByRole('button', { name });
const badge = (page) => page.getByRole('tab', { name: 'Requests' });

/** Bib 412, who has one photo and a pack, claims a second. Bib 7 claims it too, later. */
async function openRequests(page, api) {
  const race = await api.race();
  const { eventId, userId, photoId } = race;
  await ok(
    api.website.put(`/website/events/${eventId}/runners`, {
      runners: [{ bib: 412, email: 'runner@example.com' }],
    }),
  );
  const packId = await api.website.order(eventId, [photoId], {
    type: 'pack',
    bib: 412,
  });
  const missedId = await api.website.photo(eventId, userId, {
    bibs: '',
    jpeg: await plainJpeg(600, 400, '#d35400'),
  });
  const claim = (fields) => api.website.request(eventId, missedId, fields);
  const fair = await claim({ kind: 'add_to_pack' });
  const doubtful = await claim({ bib: 7 });
  await openSignedIn(page, api, userId);
  await openTab(page, 'Requests');
  const stateOf = async (id) =>
    (await ok(race.app.get(`/requests/${id}`))).state;
  return { ...race, packId, missedId, claim, fair, doubtful, stateOf };
}

test('acceptance check 6: one tap in the sheet approves, and the request leaves the list', async ({
  page,
  api,
}) => {
  const { fair, stateOf } = await openRequests(page, api);
  await expect(badge(page)).toContainText('2');
  await button(page, 'Bib 412 · Add to pack').click();
  const sheet = page.getByRole('dialog');
  for (const words of [
    'Bib registered under this email',
    'Pack already bought',
    'Face matching is off for this race',
  ])
    await expect(sheet).toContainText(words);

  await button(sheet, 'Open photo 1 of 1 of bib 412').click();
  await expect(page.getByText('Photo 1', { exact: true })).toBeVisible();
  await button(page, 'Back').click();

  await expect(button(sheet, 'Approve')).toBeInViewport({ ratio: 1 });
  await button(sheet, 'Approve').click();
  await expect(sheet).toBeHidden();
  await expect(button(page, /Bib \d+ ·/)).toHaveText([/Bib 7/]);
  await expect(badge(page)).toContainText('1');
  expect(await stateOf(fair)).toBe('approved');
});

test('acceptance check 7: rejecting what the staff has handled says "Already handled"', async ({
  page,
  api,
}) => {
  // With the stream up, the buttons would be gone before the tap.
  await page.route('**/live*', () => undefined);
  const { claim, doubtful, stateOf } = await openRequests(page, api);
  await button(page, 'Bib 7').click();
  await expect(page.getByText('No other photo yet')).toBeVisible();
  await claim({ id: doubtful, bib: 7, state: 'resolved_by_staff' });
  await button(page, 'Reject').click();
  await expect(
    page.getByText('Already handled', { exact: true }),
  ).toBeVisible();
  await expect(button(page, /Bib \d+ ·/)).toHaveText([/Bib 412/]);
  expect(await stateOf(doubtful)).toBe('resolved_by_staff');
});

test('two panes keep their request through arrivals, folding and its decision', async ({
  page,
  api,
}) => {
  await page.setViewportSize(UNFOLDED);
  const { claim, fair, stateOf } = await openRequests(page, api);
  const pane = page.getByRole('region', { name: /^Bib/ });
  await expect(pane).toContainText('Bib 7 ·');
  await claim({ bib: 9 });
  await expect(button(page, 'Bib 9')).toBeVisible();
  await expect(pane).toContainText('Bib 7 ·');

  await button(page, 'Bib 412 ·').click();
  await page.setViewportSize(PHONE);
  await expect(page.getByRole('dialog')).toContainText('Bib 412 ·');
  await page.setViewportSize(UNFOLDED);
  await expect(pane).toContainText('Bib 412 ·');

  await button(pane, 'Reject').click();
  await expect(pane.getByRole('status')).toContainText('Rejected');
  expect(await stateOf(fair)).toBe('rejected');
  await button(pane, 'Next request').click();
  await expect(pane).toContainText('Bib 9 ·');
});

test('offline, a request opens but waits for a connection, and a deleted photo cannot be approved', async ({
  page,
  context,
  api,
}) => {
  const { app, missedId, fair, stateOf } = await openRequests(page, api);
  await expect(button(page, 'Bib 412')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Bib 412').click();
  await expect(page.getByText('Deciding needs a connection.')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('Pack already bought');
  await expect(button(page, 'Reject')).toBeDisabled();

  await ok(app.delete(`/photos/${missedId}`));
  await context.setOffline(false);
  await expect(page.getByText('can only be rejected')).toBeVisible();
  await expect(button(page, 'Approve')).toBeDisabled();
  await expect(button(page, 'Reject')).toBeEnabled();
  expect(await stateOf(fair)).toBe('pending');
});

test('the demo shows requests and a face’s photos, and changes nothing', async ({
  page,
  api,
}) => {
  await openSignedIn(page, api);
  await openTab(page, 'Requests');
  await button(page, /That’s me.*Trail des Crêtes.*under this email/).click();
  await page.getByTestId('face-ring').click();
  await expect(page.getByText(/Tag 2 other photos with bib \d+/)).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(page.getByText('Not available in demo')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Approve')).toBeEnabled();
});

test('tapping a face shows the photos that it would tag, and tags only those left ticked', async ({
  page,
  api,
}) => {
  test.slow();
  const { app, userId, eventId } = await api.race({ faceMatching: true });
  const add = (jpeg) => api.website.photo(eventId, userId, { jpeg, bibs: '' });
  const claimed = await add(await portrait(0));
  const others = [
    await add(await portrait(0)),
    await add(await groupPhoto()),
    await add(await portrait(1)),
  ];
  const id = await api.website.request(eventId, claimed, { bib: 88 });
  await expect
    .poll(
      async () => (await ok(app.get(`/photos/${others[2]}/faces`))).matching,
      { timeout: 240_000 },
    )
    .toBe('ready');
  await openSignedIn(page, api, userId);
  await openTab(page, 'Requests');
  await button(page, 'Bib 88').click();
  await button(page, 'Face 1').click();
  await expect(page.getByText('Tag 2 other photos with bib 88')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Photo 3' }).click();
  await expect(page.getByText('Tag 1 other photo with bib 88')).toBeVisible();
  await button(page, 'Confirm').click();

  await expect(page.getByText('1 photo tagged with bib 88.')).toBeVisible();
  await expect(button(page, 'Open photo 1 of 1 of bib 88')).toBeVisible();
  const photos = await Promise.all(
    others.map((other) => ok(app.get(`/photos/${other}`))),
  );
  expect(photos.map(({ bibs }) => bibs)).toEqual([[], [88], []]);
  expect((await ok(app.get(`/requests/${id}`))).state).toBe('pending');
});

test('an open request follows a refund, then a decision taken elsewhere', async ({
  page,
  api,
}) => {
  const { app, packId, fair } = await openRequests(page, api);
  await button(page, 'Bib 412 · Add to pack').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Pack already bought');
  await api.website.refund(packId, '20.62');
  await expect(button(sheet, 'Approve: bib only')).toBeInViewport({ ratio: 1 });
  await ok(app.post(`/requests/${fair}/approve`));
  await expect(sheet.getByRole('status')).toContainText('Already handled');
  await expect(button(sheet, 'Reject')).toBeHidden();
});
