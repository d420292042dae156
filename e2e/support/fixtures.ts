import { test as base, expect } from '@playwright/test';
import { launchApi } from '../../backend/test/support/api-process';
import { ok, PASSWORD } from '../../backend/test/support/clients';

type Api = Awaited<ReturnType<typeof launchApi>>;

/** Opens the app already signed in, as that user or else as a demo visitor. */
export async function openSignedIn(page, api, userId?) {
  const credentials = { email: `${userId}@example.com`, password: PASSWORD };
  const session = await ok(
    userId
      ? api.nobody.post('/auth/login', credentials)
      : api.nobody.post('/auth/demo'),
  );
  await page.goto(`${api.url}/health`);
  await page.evaluate(
    (text) => localStorage.setItem('session', text),
    JSON.stringify(session),
  );
  await page.goto(api.url);
}

/** Replies are stored up to a second after they are shown. */
export const expectStored = (page, text) =>
  expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(text);

/** Where something is, once it has stopped moving. */
export async function restingBox(locator) {
  let box;
  await expect(async () => {
    const before = box;
    box = await locator.boundingBox();
    expect(box).toBeTruthy();
    expect(box).toEqual(before);
  }).toPass({ intervals: [250] });
  return box;
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Each worker has a real API with the demo. `test.use({ apiEnv })` adds settings. */
export const test = base.extend<object, { api: Api; apiEnv: object }>({
  apiEnv: [{}, { option: true, scope: 'worker' }],
  api: [
    async ({ apiEnv }, use) => {
      const api = await launchApi({ DEMO: 'true', ...apiEnv });
      await use(api);
      await api.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ api }, use) => use(api.url),
  page: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    page.on('console', (message) => {
      if (message.text().startsWith('Unhandled rejection'))
        crashes.push(message.text());
    });
    await use(page);
    expect(crashes).toEqual([]);
  },
});

export { expect };
