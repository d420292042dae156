import { clientFor, PASSWORD } from '../backend/test/support/clients';
import {
  expect,
  expectStored,
  openSignedIn,
  openTab,
  test,
} from './support/fixtures';
import { NOON_ZONE } from './support/today';

test.use({ timezoneId: NOON_ZONE });

const field = (page, name) => page.getByLabel(name, { exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const alert = (page, hasText) => page.getByRole('alert').filter({ hasText });
const todayTab = (page) => page.getByRole('tab', { name: 'Today' });
const API_CALLS = /\/(auth|today|live|events|requests|health)\b/;

async function submit(page, userId, password = PASSWORD) {
  await field(page, 'Email').fill(`${userId}@example.com`);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function signOut(page) {
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText('is waiting to be sent')).toBeVisible();
  await button(page, 'Sign out').last().click();
  await expect(field(page, 'Email')).toBeVisible();
}

/** From the next load on, notes whether that text is ever on the page. */
async function watchFor(page, text) {
  await page.addInitScript(`new MutationObserver(() => {
    window.seen ||= document.getElementById('root')?.textContent.includes(${JSON.stringify(text)});
  }).observe(document, { childList: true, subtree: true, characterData: true })`);
  return () => page.evaluate('!!window.seen');
}

test('the demo opens in one tap, and its badge leads back to sign-in', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Try the demo').click();
  await expect(todayTab(page)).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Demo · Sign in').click();
  await expect(field(page, 'Email')).toBeVisible();
});

test('a photographer signs in with the keyboard alone, and a restart offline goes straight to Today', async ({
  page,
  api,
}) => {
  const { userId, eventId, photoId } = await api.race();
  await api.website.order(eventId, [photoId]);
  await page.goto('/');
  await expect(field(page, 'Email')).toHaveAttribute(
    'autocomplete',
    'username',
  );
  await expect(field(page, 'Password')).toHaveAttribute(
    'autocomplete',
    'current-password',
  );
  await field(page, 'Email').fill(`${userId.toUpperCase()}@Example.com `);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByText('€20.62').first()).toBeVisible();
  await expectStored(page, '20.62');

  await page.route(API_CALLS, (route) => route.abort());
  const sawSignIn = await watchFor(page, 'Try the demo');
  await page.reload();
  await expect(alert(page, 'Offline')).toBeVisible();
  await expect(page.getByText('€20.62').first()).toBeVisible();
  expect(await sawSignIn()).toBe(false);
});

test('each failure says what to do, and keeps the form filled', async ({
  page,
  api,
}) => {
  const userId = await api.website.user();
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(alert(page, 'Enter your email address.')).toBeVisible();
  await expect(alert(page, 'Enter your password.')).toBeVisible();

  for (const who of ['nobody', userId]) {
    const reply = page.waitForResponse('**/auth/login');
    await submit(page, who, 'wrong');
    await reply;
    await expect(alert(page, 'Wrong email or password')).toBeVisible();
  }
  await expect(field(page, 'Password')).toHaveAttribute('type', 'password');
  await button(page, 'Show password').click();
  await expect(field(page, 'Password')).toHaveJSProperty('type', 'text');

  await page.route(API_CALLS, (route) => route.abort());
  await button(page, 'Try the demo').click();
  await expect(alert(page, "Can't reach the server")).toBeVisible();
  await submit(page, userId);
  await expect(alert(page, "Can't reach the server")).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(`${userId}@example.com`);
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);
  await page.unrouteAll();
  await button(page, 'Sign in').click();
  await expect(todayTab(page)).toBeVisible();
});

test("a stranger's guesses bring a wait, but not for a device that signed in before", async ({
  page,
  api,
}) => {
  const [known, other] = [await api.website.user(), await api.website.user()];
  await page.goto('/');
  await submit(page, known);
  await signOut(page);
  // The wait lasts 30 seconds, so each begins just before it is met.
  const guessAt = async (id) => {
    for (let tries = 0; tries < 5; tries++)
      await api.nobody.post('/auth/login', {
        email: `${id}@example.com`,
        password: 'wrong',
      });
  };
  await guessAt(other);
  await submit(page, other);
  await expect(
    alert(page, /Too many tries. Try again in \d0 seconds/),
  ).toBeVisible();
  await guessAt(known);
  await submit(page, known);
  await expect(todayTab(page)).toBeVisible();
});

test('a server fault keeps the session, and a password change ends it with a word why', async ({
  page,
  api,
}) => {
  const id = await api.website.user();
  await page.route(/\/today\b/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await openSignedIn(page, api, id);
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(todayTab(page)).toBeVisible();
  // An open app could hear of the change first, and a restart would then lose its message.
  await page.goto('about:blank');
  await page.unrouteAll();
  await api.website.user({ id, password: 'a new one' });
  await page.goto('/');
  await expect(alert(page, 'your password changed')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(`${id}@example.com`);
});

test('a sign-out made offline is revoked once a connection returns', async ({
  page,
  api,
  context,
}) => {
  await openSignedIn(page, api, await api.website.user());
  await expect(todayTab(page)).toBeVisible();
  const { token } = JSON.parse(await page.evaluate(() => localStorage.session));
  const status = async () =>
    (await clientFor(api.url, token).get('/today?timeZone=UTC')).status;
  await context.setOffline(true);
  await signOut(page);
  expect(await status()).toBe(200);
  await context.setOffline(false);
  await expect.poll(status).toBe(401);
  await page.waitForFunction(
    (old) => !JSON.stringify(localStorage).includes(old),
    token,
  );
});

test('nothing of one account shows in the next, not even a reply that was under way', async ({
  page,
  api,
}) => {
  const { userId, eventId, photoId } = await api.race();
  await api.website.order(eventId, [photoId]);
  await watchFor(page, '20.62');
  await openSignedIn(page, api, userId);
  await expectStored(page, '20.62');
  const held = new Promise<() => Promise<void>>((resolve) =>
    page.route(
      /\/today\b/,
      async (route) => {
        const response = await route.fetch();
        resolve(() => route.fulfill({ response }));
      },
      { times: 1 },
    ),
  );
  await page.reload();
  const deliver = await held;
  await signOut(page);
  await page.evaluate('window.seen = false');
  await submit(page, await api.website.user());
  await expect(page.getByText('No sales yet today')).toBeVisible();
  await deliver();
  await openTab(page, 'Settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  expect(await page.evaluate('window.seen')).toBe(false);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${userId}|20\\.62`),
  );
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('acceptance check 12: the app is in French, until another language is chosen', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(field(page, 'Mot de passe')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
    await button(page, 'Essayer la démo').click();
    await openTab(page, 'Réglages');
    await page.getByRole('switch', { name: 'Ventes' }).click();
    await page.getByRole('radio', { name: 'English' }).click();

    const sawFrench = await watchFor(page, 'Réglages');
    await page.reload();
    await openTab(page, 'Settings');
    await expect(page.getByRole('switch', { name: 'Sales' })).not.toBeChecked();
    await expect(page.getByRole('switch', { name: 'Bravos' })).toBeChecked();
    expect(await sawFrench()).toBe(false);
    await page.getByRole('radio', { name: 'Same as device' }).click();
    await button(page, 'Se déconnecter').click();
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(button(page, 'Try the demo')).toBeVisible();
  });
});
