import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ok } from './support/clients';
import { eventually } from './support/eventually';
import { openLive } from './support/live-client';
import {
  packUp,
  readEverything,
  scout,
  sell,
  shoot,
} from './support/race-life';
import { FIRST_DAY, plannedRace } from './support/race-plan';
import { startReceiver } from './support/receiver';
import { faultFinder, recordReplies, routeOf } from './support/reply-check';
import { listRoutes } from './support/routes';
import { startApi } from './support/test-api';
import { startTileServer } from './support/tile-server';

jest.setTimeout(300_000);
let api, receiver, tiles, document, routes, faultsOf;

beforeAll(async () => {
  receiver = await startReceiver();
  tiles = await startTileServer();
  api = await startApi(
    { ...receiver.env, ...tiles.env, DEMO: 'true' },
    `${FIRST_DAY}T10:00Z`,
  );
  document = await ok(api.nobody.get('/api-json'));
  ({ routes } = await listRoutes(api));
  faultsOf = faultFinder(document);
});

afterAll(async () => {
  await api?.stop();
  receiver.stop();
  tiles.stop();
});

test('/api-json is valid OpenAPI', () => {
  const file = join(api.dataDir, 'openapi.json');
  writeFileSync(file, JSON.stringify(document));
  // Through its command, since Jest cannot load this package.
  const { status, stdout } = spawnSync('npx', ['--no', 'validate-api', file], {
    encoding: 'utf8',
  });
  expect(stdout).toContain('"valid": true');
  expect(status).toBe(0);
});

test('every reply with a body has a schema: a route returns a named type of the contract, or has @RepliesWith', () => {
  const bare = routes.flatMap(({ name, operation }) =>
    Object.entries(operation.responses)
      .filter(([status, { content }]) => status !== '204' && !content)
      .map(([status]) => `${name} ${status}`),
  );
  expect(bare).toEqual([]);
});

test('the check catches a field that is undeclared, missing or of another form', () => {
  const schema = { $ref: '#/components/schemas/SalesWeek' };
  const faults = (day) =>
    faultsOf(schema, { currency: 'EUR', earlier: null, days: [day] }).join();
  const day = { date: FIRST_DAY, net: '-1.50', salesCount: 1 };
  expect(faults(day)).toBe('');
  expect(faults({ ...day, email: 'zoe@example.com' })).toContain('email');
  expect(faults({ ...day, net: undefined })).toContain('net');
  expect(faults({ ...day, net: '1,50' })).toContain('net');
});

describe("over a race's life and a visit to the demo", () => {
  let replies, stream;

  beforeAll(async () => {
    replies = recordReplies();
    await ok(api.nobody.get('/health'));
    const race = await plannedRace(api, { faceMatching: true });
    const app = await api.signIn(race.lea);
    stream = await openLive(api.url, app.token);
    await readEverything(app, race.eventId);
    await scout(api, app, race, tiles);
    await sell(api, app, race, await shoot(api, app, race));
    await readEverything(app, race.eventId);
    await packUp(api, app, race);

    const demo = await api.demo();
    for (const { id, galleryUrl } of (await ok(demo.get('/events'))).events) {
      await readEverything(demo, id);
      await ok(api.nobody.get(galleryUrl));
    }
    await ok(demo.post('/auth/refresh'));
    await ok(demo.post('/auth/logout'));
    await demo.get('/events').expect(401);
    await app.get('/today').expect(400);
  });

  afterAll(() => stream?.close());

  test('every route succeeds at least once', () => {
    const seen = replies
      .filter((reply) => reply.ok)
      .map((reply) => routeOf(routes, reply));
    // The stream has its own test, below.
    expect(
      routes.filter((route) => !seen.includes(route)).map(({ name }) => name),
    ).toEqual(['GET /live']);
  });

  test('every reply fits its schema', () => {
    const faults = replies.flatMap((reply) => {
      const { status, type, body } = reply;
      const { name, operation } = routeOf(routes, reply);
      const declared = operation.responses[reply.ok ? status : 'default'];
      if (declared && status === 204) return [];
      const schema = declared?.content[type]?.schema;
      if (!schema) return [`${name}: ${status} ${type} is not declared`];
      if (type !== 'application/json') return [];
      return faultsOf(schema, body).map((fault) => `${name}: ${fault}`);
    });
    expect([...new Set(faults)]).toEqual([]);
  });

  test('every kind of live event comes, and fits its schema', async () => {
    const { anyOf } = document.components.schemas.LiveMessage;
    const kinds = anyOf.flatMap(
      ({ properties }) => properties.event.const ?? [],
    );
    for (const kind of ['ready', ...kinds]) await stream.until(kind);
    const { content } = document.paths['/live'].get.responses[200];
    const [type] = stream.response.headers['content-type'].split(';');
    const messages = stream.messages.map(({ type, seq, data }) => ({
      id: String(seq),
      event: type,
      data,
    }));
    expect(faultsOf(content[type].schema, messages)).toEqual([]);
  });

  test('every kind of webhook comes, and fits its schema', async () => {
    await eventually(() =>
      expect(new Set(receiver.taken.map(({ type }) => type))).toEqual(
        new Set(Object.keys(document.webhooks)),
      ),
    );
    const faults = receiver.taken.flatMap((hook) => {
      const { content } = document.webhooks[hook.type].post.requestBody;
      return faultsOf(content['application/json'].schema, hook).map(
        (fault) => `${hook.type}: ${fault}`,
      );
    });
    expect(faults).toEqual([]);
  });
});
