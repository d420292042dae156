import { AccessGuard } from '../src/access/access.guard';
import { clientFor } from './support/clients';
import { idFor, listRoutes, raceWithEverything } from './support/routes';
import { startApi, useApi } from './support/test-api';

const NOON = '2027-06-13T12:00Z';
const api = useApi({ DEMO: 'true', RUN_JOBS: 'false' }, NOON);
let routes, race;
beforeAll(async () => {
  ({ routes } = await listRoutes(api));
  race = await raceWithEverything(api);
});

/** The routes that answer otherwise. Each body is broken, so a refusal must come before validation. */
async function walk(caller, chosen, status) {
  expect(chosen.length).toBeGreaterThan(3);
  const strays = [];
  for (const route of chosen) {
    const pending = caller[route.method](
      route.path.replace('{id}', idFor(route, race)).replace(/\{\w+\}/g, '1'),
    );
    const reply = await (route.method === 'get'
      ? pending
      : pending.type('json').send('{'));
    if (reply.status !== status) strays.push(`${route.name}: ${reply.status}`);
  }
  return strays;
}

const appRoutes = () =>
  routes.filter(({ rule }) => rule !== 'public' && rule !== 'website');
const ownedRoutes = () =>
  appRoutes().filter(({ path }) => path.includes('{id}'));

test('every route names its rule, and only these are public', () => {
  expect(routes.filter(({ rule }) => !rule)).toEqual([]);
  expect(
    routes.filter(
      ({ rule, path }) => (rule === 'website') !== path.startsWith('/website/'),
    ),
  ).toEqual([]);
  expect(
    routes
      .filter(({ rule }) => rule === 'public')
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /demo/galleries/{id}',
    'GET /files/photos/{id}/{size}',
    'GET /files/street-photos/{id}/{size}',
    'GET /files/tiles/{eventId}/{userId}/{sourceId}',
    'GET /health',
    'POST /auth/demo',
    'POST /auth/login',
  ]);
});

test('a route that names no rule is refused', async () => {
  const context = {
    getHandler: () => () => {},
    switchToHttp: () => ({ getRequest: () => ({}) }),
  };
  const guard = new AccessGuard({ get: () => undefined }, null, null, {
    websiteKey: () => 'key',
  });
  await expect(guard.canActivate(context)).rejects.toThrow('open to nobody');
});

test('nobody gets 401, and so does a made-up token', async () => {
  const guarded = routes.filter(({ rule }) => rule !== 'public');
  expect(await walk(api.nobody, guarded, 401)).toEqual([]);
  expect(await walk(clientFor(api.url, 'a.b.c'), guarded, 401)).toEqual([]);
});

test("the website's key and a user's token open nothing of each other's", async () => {
  expect(await walk(api.website, appRoutes(), 401)).toEqual([]);
  expect(
    await walk(
      race.app,
      routes.filter(({ rule }) => rule === 'website'),
      401,
    ),
  ).toEqual([]);
});

test("a stranger gets 404 for all that is an event's", async () => {
  expect(await walk((await api.race()).app, ownedRoutes(), 404)).toEqual([]);
});

test('the demo gets 403 for every write, and 404 for real data', async () => {
  const demo = await api.demo();
  const writes = appRoutes().filter(
    ({ method, path }) =>
      method !== 'get' && !/^\/auth\/|\/photos\/check$/.test(path),
  );
  expect(await walk(demo, writes, 403)).toEqual([]);
  expect(
    await walk(
      demo,
      ownedRoutes().filter(({ method }) => method === 'get'),
      404,
    ),
  ).toEqual([]);
});

test('a runaway session gets 429, and neither its neighbour nor the website does', async () => {
  const limited = await startApi({ REQUESTS_PER_MINUTE: '3' }, NOON);
  try {
    const { app, userId, eventId, photoId } = await limited.race();
    const replies = [];
    for (let count = 0; count < 4; count++)
      replies.push(await app.get('/today?timeZone=UTC'));
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200, 429]);
    expect(Number(replies[3].headers['retry-after'])).toBeGreaterThan(0);
    for (let count = 0; count < 4; count++)
      await limited.website.order(eventId, [photoId]);
    expect(
      (await (await limited.signIn(userId)).get('/today?timeZone=UTC')).body
        .salesCount,
    ).toBe(4);
  } finally {
    await limited.stop();
  }
});
