import { DAY_MS } from '@event-photo-sales/contract';
import sql from 'sql-template-tag';
import { AuthPurgeService } from '../src/auth/auth-purge.service';
import { SignInFailuresRepository } from '../src/auth/sign-in-failures.repository';
import { SignInThrottle } from '../src/auth/sign-in-throttle';
import { Secrets } from '../src/settings/secrets';
import { ok, PASSWORD } from './support/clients';
import { useApi } from './support/test-api';

// Addresses are only words in a header, as a proxy would send them.
const api = useApi({ TRUST_PROXY_HOPS: '1' });
const VENUE = '192.0.2.1';
const login = (
  id,
  { from = VENUE, password = PASSWORD, deviceKey = undefined } = {},
) =>
  api.nobody
    .post('/auth/login', { email: `${id}@example.com`, password, deviceKey })
    .set('x-forwarded-for', from);
const later = (ms) => api.clock.hold(api.clock.now() + ms);

/** Guesses at once, and counts the guesses that were checked. */
async function guess(id, times, options = {}) {
  const replies = await Promise.all(
    Array.from({ length: times }, () =>
      login(id, { ...options, password: 'wrong' }),
    ),
  );
  const checked = replies.filter(({ status }) => status === 401).length;
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(
    times - checked,
  );
  return checked;
}

beforeEach(() => later(2 * DAY_MS));

test('five failures bring a wait, which doubles up to 15 minutes and ends with a success', async () => {
  const id = await api.website.user();
  expect(await guess(id, 20)).toBe(5);
  for (const seconds of [30, 60, 120, 240, 480, 900, 900]) {
    const { status, body, headers } = await login(id);
    expect(status).toBe(429);
    expect(body.retryAfterSeconds).toBe(seconds);
    expect(headers['retry-after']).toBe(String(body.retryAfterSeconds));
    later(body.retryAfterSeconds * 1000);
    expect(await guess(id, 2)).toBe(1);
  }
  later(900_000);
  await ok(login(id));
  expect(await guess(id, 6)).toBe(5);
});

test('an unknown email is throttled alike, is not stored, and is forgotten after a day', async () => {
  expect(await guess('my-secret', 7)).toBe(5);
  const rows = () => api.db.rows(sql`select * from sign_in_failures`);
  await api.get(AuthPurgeService).purge();
  expect(await rows()).toHaveLength(1);
  expect(JSON.stringify(await rows())).not.toContain('my-secret');
  later(DAY_MS + 1000);
  await api.get(AuthPurgeService).purge();
  expect(await rows()).toEqual([]);
});

test('throttles that share only the database share the five tries', async () => {
  const check = jest.fn(async () => false);
  await Promise.allSettled(
    Array.from({ length: 12 }, () =>
      new SignInThrottle(
        api.db,
        api.get(SignInFailuresRepository),
        api.clock,
        api.get(Secrets),
      ).attempt({ email: 'lea@example.com', address: VENUE }, check),
    ),
  );
  expect(check).toHaveBeenCalledTimes(5);
});

test('right passwords sent together all pass', async () => {
  const id = await api.website.user();
  const replies = await Promise.all(
    Array.from({ length: 12 }, () => login(id)),
  );
  expect(replies.map(({ status }) => status)).toEqual(Array(12).fill(200));
});

test('guesses from many addresses get fewer tries each, and the owner still gets in', async () => {
  const id = await api.website.user();
  for (const host of [10, 11, 12, 13])
    await guess(id, 5, { from: `192.0.2.${host}` });
  expect(await guess(id, 5, { from: '192.0.2.14' })).toBe(2);
  expect(await guess(id, 1)).toBe(1);
  expect((await login(id)).status).toBe(200);
});

test("guesses at many emails from a venue get fewer tries each, and the venue's team still gets in", async () => {
  for (let n = 0; n < 10; n++) await guess(`stranger-${n}`, 5);
  expect(await guess('one-more', 5)).toBe(2);
  expect((await login(await api.website.user())).status).toBe(200);
});

test('one IPv6 network is one address', async () => {
  await guess('six', 5, { from: '2001:db8::1' });
  expect(await guess('six', 1, { from: '2001:db8::ffff:2' })).toBe(0);
  expect(await guess('six', 1, { from: '2001:db8:0:1::1' })).toBe(1);
});

test("a stranger at the same venue cannot lock out the owner's device, which has five tries of its own", async () => {
  const id = await api.website.user();
  const { deviceKey } = await ok(login(id));
  await guess(id, 5);
  expect((await ok(login(id, { deviceKey }))).deviceKey).toBe(deviceKey);
  expect((await login(id)).status).toBe(429);
  expect(await guess(id, 7, { deviceKey })).toBe(5);
});

test("a key that is made up, another account's or from an old password earns no tries", async () => {
  const id = await api.website.user();
  const old = (await ok(login(id))).deviceKey;
  const others = (await ok(login(await api.website.user()))).deviceKey;
  await api.website.user({ id, password: 'a new one' });
  await guess(id, 5);
  for (const deviceKey of ['made.up', 'é', others, old])
    expect(await guess(id, 1, { deviceKey })).toBe(0);
});
