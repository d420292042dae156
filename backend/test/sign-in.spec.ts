import { DAY_MS } from '@event-photo-sales/contract';
import * as argon2 from '@node-rs/argon2';
import * as bcrypt from '@node-rs/bcrypt';
import sql from 'sql-template-tag';
import { AuthPurgeService } from '../src/auth/auth-purge.service';
import { clientFor, ok, PASSWORD } from './support/clients';
import { useApi } from './support/test-api';

// Still the real checks: the tests only watch what the two libraries are given.
const mockChecks = jest.fn((check, _hash) => check());
jest.mock('@node-rs/argon2', () => {
  const real = jest.requireActual('@node-rs/argon2');
  const verify = (hash, password) =>
    mockChecks(() => real.verify(hash, password), hash);
  return { ...real, verify };
});
jest.mock('@node-rs/bcrypt', () => {
  const real = jest.requireActual('@node-rs/bcrypt');
  const verify = (password, hash) =>
    mockChecks(() => real.verify(password, hash), hash);
  return { ...real, verify };
});

const api = useApi();
const login = (email, password = PASSWORD) =>
  api.nobody.post('/auth/login', { email, password });
const status = async (app) => (await app.get('/today?timeZone=UTC')).status;
const later = (ms) => api.clock.set(api.clock.now() + ms);
const renew = async (app) =>
  clientFor(api.url, (await ok(app.post('/auth/refresh'))).token);
const imported = (passwordHash, fields = {}) =>
  api.website.user({ password: undefined, passwordHash, ...fields });
const storedHash = async (id) =>
  (await api.db.row<{ hash: string }>(
    sql`select password_hash as hash from users where id = ${id}`,
  ))!.hash;

describe('credentials', () => {
  test('the email ignores case and outer spaces, and the password is never trimmed', async () => {
    const id = await api.website.user({
      email: 'lea@example.com',
      password: ' secret ',
    });
    expect((await ok(login('Lea@Example.com ', ' secret '))).user).toEqual({
      id,
      email: 'lea@example.com',
      displayName: 'Léa Martin',
      locale: 'en',
      isDemo: false,
    });
    expect((await login('lea@example.com', 'secret')).status).toBe(401);
    expect(await storedHash(id)).toMatch(/^\$argon2id\$/);
  });

  test('an unknown email gets the same reply as a known one, after the same work', async () => {
    const users = [
      'nobody',
      await api.website.user(),
      await imported(await bcrypt.hash(PASSWORD, 5)),
      await imported(await bcrypt.hash(PASSWORD, 6)),
      await imported(await argon2.hash(PASSWORD, { memoryCost: 64 })),
    ];
    for (const id of users) {
      mockChecks.mockClear();
      const reply = await login(`${id}@example.com`, 'wrong');
      expect([reply.status, reply.body]).toEqual([
        401,
        { code: 'wrong_credentials', message: 'Wrong email or password' },
      ]);
      const costs = mockChecks.mock.calls.map(
        ([, hash]) => /m=\d+|^\$2b\$\d\d/.exec(hash)![0],
      );
      expect(costs.sort()).toEqual(['$2b$05', '$2b$06', 'm=19456', 'm=64']);
    }
    // The decoys are other people's hashes: matching one opens nothing.
    expect((await login('nobody@example.com', PASSWORD)).status).toBe(401);
  });

  test('at most two passwords are checked at once', async () => {
    const real = mockChecks.getMockImplementation()!;
    let running = 0;
    let most = 0;
    mockChecks.mockImplementation((check, hash) => {
      most = Math.max(most, ++running);
      return real(check, hash).finally(() => running--);
    });
    await Promise.all(
      [...'abcdefgh'].map((name) => login(`${name}@example.com`)),
    );
    mockChecks.mockImplementation(real);
    expect(most).toBeLessThanOrEqual(2);
  });

  test.each([
    [{ email: 'a@example.com' }, 'password'],
    [{ email: ['a@example.com'], password: 'x' }, 'email'],
    [{ email: 'a@example.com', password: 'x'.repeat(1025) }, 'password'],
  ])(
    'a malformed body gets a 400 that names the field (%#)',
    async (body, field) => {
      const reply = await api.nobody.post('/auth/login', body);
      expect([reply.status, reply.body.message]).toEqual([
        400,
        expect.stringContaining(field),
      ]);
    },
  );

  test('with the demo off, there is no demo sign-in', async () => {
    expect((await api.nobody.post('/auth/demo')).body.code).toBe('demo_off');
  });
});

describe("the website's users", () => {
  test('a bcrypt import moves to argon2 at sign-in, and sending it again ends no session', async () => {
    const hash = (await bcrypt.hash(PASSWORD, 4)).replace('$2b$', () => '$2y$');
    const id = await imported(hash);
    const app = await api.signIn(id);
    await imported(hash, { id, displayName: 'Léa Morel' });
    expect(await storedHash(id)).toMatch(/^\$argon2id\$/);
    expect(await status(app)).toBe(200);
    expect((await ok(login(`${id}@example.com`))).user.displayName).toBe(
      'Léa Morel',
    );
    await imported(await bcrypt.hash('another', 4), { id });
    expect(await status(app)).toBe(401);
  });

  test('a slip past the 72 bytes that bcrypt reads does not become the password', async () => {
    const long = 'x'.repeat(72);
    const id = await imported(await bcrypt.hash(`${long}right`, 4));
    await ok(login(`${id}@example.com`, `${long}slip`));
    expect((await login(`${id}@example.com`, `${long}right`)).status).toBe(200);
  });

  const argon = (cost) =>
    `$argon2id$v=19$${cost}$c29tZXNhbHQ$RdescudvJCsgt3ub+b+dWRWJTmaaJObG`;
  test.each([
    `$2b$15$${'.'.repeat(53)}`,
    `$2b$00$${'.'.repeat(53)}`,
    argon('m=4194304,t=1,p=1'),
    argon('m=65536,t=1000,p=1'),
    argon('m=65536,t=2,p=255'),
    argon('m=1,t=0,p=1'),
    '$argon2id$junk-that-cannot-be-decoded',
    '5f4dcc3b5aa765d61d8327deb882cf99',
  ])('a hash that is too costly or malformed is refused: %s', async (hash) => {
    await expect(imported(hash)).rejects.toThrow(/400 .*passwordHash must be/);
  });

  test("PHP's default argon2 cost is accepted", async () => {
    const id = await imported(argon('m=65536,t=4,p=1'));
    expect((await login(`${id}@example.com`)).status).toBe(401);
  });

  test('an email belongs to one user, and the same user can arrive twice at once', async () => {
    const hash = await bcrypt.hash(PASSWORD, 4);
    await Promise.all([1, 2, 3].map(() => imported(hash, { id: 'twice' })));
    await expect(
      api.website.user({ email: 'Twice@example.com' }),
    ).rejects.toThrow(/409 .*email_taken/);
  });
});

describe('tokens', () => {
  test('a token lasts 30 days, and a renewal 30 more', async () => {
    const first = await api.signIn(await api.website.user());
    later(29 * DAY_MS);
    const second = await renew(first);
    later(2 * DAY_MS);
    expect([await status(first), await status(second)]).toEqual([401, 200]);
    expect((await first.post('/auth/refresh')).status).toBe(401);
  });

  test("a sign-out ends that session's every token, and no other device's", async () => {
    const id = await api.website.user();
    const [phone, tablet] = [await api.signIn(id), await api.signIn(id)];
    later(DAY_MS);
    const renewed = await renew(phone);
    await ok(phone.post('/auth/logout'));
    expect([
      await status(phone),
      await status(renewed),
      await status(tablet),
    ]).toEqual([401, 401, 200]);

    const revoked = () => api.db.rows(sql`select id from revoked_sessions`);
    later(29 * DAY_MS);
    await api.get(AuthPurgeService).purge();
    expect(await status(renewed)).toBe(401);
    later(3 * DAY_MS);
    await api.get(AuthPurgeService).purge();
    expect([await revoked(), await status(renewed)]).toEqual([[], 401]);
  });

  test('a new password ends every session, and the same one none', async () => {
    const id = await api.website.user();
    const app = await api.signIn(id);
    await api.website.user({ id });
    expect(await status(app)).toBe(200);
    await api.website.user({ id, password: 'a new one' });
    expect(await status(app)).toBe(401);
    expect((await login(`${id}@example.com`, 'a new one')).status).toBe(200);
  });
});
