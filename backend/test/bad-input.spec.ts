import fc from 'fast-check';
import { plainJpeg } from './support/clients';
import { idFor, listRoutes, raceWithEverything } from './support/routes';
import { useApi } from './support/test-api';

const api = useApi({ RUN_JOBS: 'false' });
const TRIES_PER_ROUTE = Number(process.env.TRIES_PER_ROUTE ?? 40);

const nasty = fc.oneof(
  fc.constantFrom(
    ...[
      null,
      true,
      '',
      ' ',
      '\0',
      '\ud800',
      "'; --",
      '../..',
      '%',
      '__proto__',
      'x'.repeat(3000),
      'NaN',
      '-0',
    ],
    ...[
      -1,
      0.5,
      2 ** 31,
      2 ** 53,
      1e308,
      '9'.repeat(30),
      '0000-00-00',
      '9999-12-31',
      '2026-02-30T25:00Z',
    ],
    ...[
      [],
      [[]],
      [null],
      ['\0'],
      [[1e9, 'a']],
      {},
      { toString: 1 },
      { constructor: null },
    ],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Mostly right values with a few wrong ones, so that a request gets past the first check. */
function valueFor(name, schema, known) {
  const { schemas, ids } = known;
  const reference = schema.$ref ?? schema.allOf?.[0].$ref;
  if (reference)
    return valueFor(name, schemas[reference.split('/').pop()], known);
  const right = () => {
    if (schema.properties) {
      const fields = Object.entries(schema.properties).map(([key, field]) => [
        key,
        valueFor(key, field, known),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    if (schema.type === 'array')
      return fc.array(
        valueFor(name.replace(/s$/, ''), schema.items ?? {}, known),
        { maxLength: 3 },
      );
    if (ids[name]) return fc.constant(ids[name]);
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'integer' || schema.type === 'number') {
      return fc.integer({
        min: Math.ceil(schema.minimum ?? -90),
        max: Math.floor(schema.maximum ?? 90),
      });
    }
    if (schema.pattern)
      return fc.stringMatching(new RegExp(schema.pattern), { size: 'xsmall' });
    const samples = {
      date: ['1971-01-01', '2026-06-14', '2999-12-31'],
      'date-time': [
        '1971-01-01T00:00+14:00',
        new Date().toISOString(),
        '2999-12-31T23:59-12:00',
      ],
      email: ['runner@example.com'],
      uri: ['https://photos.example.com'],
    };
    return fc.constantFrom(
      ...(samples[schema.format] ?? [schema.example ?? '12']),
    );
  };
  return fc.oneof(
    { arbitrary: right(), weight: 9 },
    { arbitrary: nasty, weight: 1 },
  );
}

const asText = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );

test('no route answers bad input with a 5xx, a shapeless error or silence', async () => {
  const { routes, schemas } = await listRoutes(api);
  const jpeg = await plainJpeg();
  const faults = new Set();
  // The stream never ends, and has tests of its own.
  for (const route of routes.filter(({ path }) => path !== '/live')) {
    const race = await raceWithEverything(api);
    const known = {
      schemas,
      ids: {
        ...race,
        photographerId: race.userId,
        assigneeId: race.userId,
        id: idFor(route, race),
      },
    };
    const { parameters = [], requestBody } = route.operation;
    const json = requestBody?.content['application/json'];
    const requests = fc.record({
      values: fc.tuple(
        ...parameters.map(({ name, schema, required }) =>
          fc.option(valueFor(name, schema, known), {
            nil: undefined,
            freq: required ? 30 : 2,
          }),
        ),
      ),
      body: json
        ? valueFor('', json.schema, {
            schemas,
            ids: { ...known.ids, id: undefined },
          })
        : fc.constantFrom(jpeg, jpeg.subarray(0, 200), {}),
    });
    for (const { values, body } of fc.sample(requests, TRIES_PER_ROUTE)) {
      let path = `${route.path}?`;
      parameters.forEach(({ name, in: place }, index) => {
        if (values[index] === undefined) return;
        if (place === 'path')
          path = path.replace(`{${name}}`, () => asText(values[index]));
        if (place === 'query') path += `&${name}=${asText(values[index])}`;
      });
      const caller = route.rule === 'website' ? api.website : race.app;
      const pending = caller[route.method](path).timeout(60_000);
      if (requestBody)
        pending
          .type(Buffer.isBuffer(body) ? 'jpeg' : 'json')
          .send(Buffer.isBuffer(body) ? body : JSON.stringify(body));
      const reply = await pending;
      const shapeless =
        reply.status >= 400 && !/^[a-z_]+$/.test(reply.body.code);
      if (reply.status >= 500 || shapeless)
        faults.add(
          `${reply.status} ${route.method} ${path.slice(0, 200)} ${JSON.stringify(body).slice(0, 400)}`,
        );
    }
  }
  expect([...faults]).toEqual([]);
}, 600_000);
