import { expect, openSignedIn, openTab, test } from './support/fixtures';

test('every tab opens, and says when the phone is offline', async ({
  page,
  api,
  context,
}) => {
  await openSignedIn(page, api, await api.website.user());
  for (const name of ['Events', 'Sales', 'Requests', 'Settings', 'Today']) {
    await openTab(page, name);
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
  }
  await context.setOffline(true);
  const banner = page.getByRole('alert').filter({ hasText: 'Offline' });
  await expect(banner).toBeVisible();
  await context.setOffline(false);
  await expect(banner).toBeHidden();
});
