import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { launchApi } from './support/api-process';
import { ok, plainJpeg, sha256 } from './support/clients';
import { gpxFile } from './support/race-plan';

let api, race;
beforeAll(async () => {
  api = await launchApi({
    NODE_OPTIONS: '--max-old-space-size=256',
    RUN_JOBS: 'false',
  });
  race = await api.race();
});
afterAll(() => api.stop());

const many = (length, make) =>
  Array.from({ length }, (_, index) => make(index));
const putRunners = (json) =>
  api.website
    .put(`/website/events/${race.eventId}/runners`)
    .type('json')
    .send(`{"runners":${json}}`);

test.each([
  ['objects and lists', 413, () => `[${'{},'.repeat(6e6)}{}]`],
  ['1000000 values', 413, () => `[${'0,'.repeat(9e6)}0]`],
  ['nested over 8', 400, () => '['.repeat(9e6) + ']'.repeat(9e6)],
  ['100 fields', 413, () => `{${many(90_000, (index) => `"f${index}":0`)}}`],
  [
    'runners must be a list of at most 100000',
    400,
    () => `[${many(100_001, () => '{"bib":1}')}]`,
  ],
  ['runners.0.bib must be', 400, () => `[${many(100_000, () => '{}')}]`],
  ['runners.1 must be an object', 400, () => '[{"bib":1},[]]'],
])(
  'under a memory cap, junk is refused with "%s"',
  async (cause, status, json) => {
    const reply = await putRunners(json());
    expect([reply.status, reply.body.message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  },
);

test('brackets and quotes inside text do not count as structure', async () => {
  const note = '\\"[{:,'.repeat(200);
  expect(
    await ok(putRunners(JSON.stringify([{ bib: 1, note }]))),
  ).toMatchObject({ runnerCount: 1 });
});

test.each([
  [
    'over 1000000 characters',
    () => `<gpx ${many(200_000, (index) => `a${index}=""`).join(' ')}/>`,
  ],
  ['over 100000 points', () => gpxFile(Array(600_000).fill([1, 1]))],
])(
  'under a memory cap, a GPX file is refused with "%s"',
  async (cause, gpx) => {
    const { body } = await api.website.put(
      `/website/events/${race.eventId}/courses/long`,
      {
        gpx: gpx(),
        startTime: '2026-06-14T08:00Z',
        paceMinPerKm: 6,
      },
    );
    expect(body.message).toMatch(cause);
  },
);

test('under a memory cap, a photo is refused by the size that its header claims', async () => {
  const jpeg = await plainJpeg();
  const sizeAt = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.writeUInt16BE(60_000, sizeAt);
  jpeg.writeUInt16BE(60_000, sizeAt + 2);
  await race.app
    .put(`/events/${race.eventId}/photos?sha256=${sha256(jpeg)}`, jpeg)
    .expect(413, /megapixels/);
});

test('a client that reads only after sending everything still gets an early reply', async () => {
  const body = Buffer.alloc(30e6);
  const statusOf = async (path, token, type) => {
    const socket = connect(api.port, '127.0.0.1').pause();
    socket.write(
      `PUT ${path} HTTP/1.1\r\nHost: api\r\nConnection: close\r\nAuthorization: Bearer ${token}\r\n` +
        `Content-Type: ${type}\r\nContent-Length: ${body.length}\r\n\r\n`,
    );
    socket.write(body);
    await once(socket, 'drain');
    return (await text(socket)).split(' ')[1];
  };
  const duplicate = `/events/${race.eventId}/photos?sha256=${sha256(race.photoId)}`;
  expect([
    await statusOf(duplicate, race.app.token, 'image/jpeg'),
    await statusOf(duplicate, 'expired', 'image/jpeg'),
    await statusOf(
      '/website/orders/big',
      api.website.token,
      'application/json',
    ),
  ]).toEqual(['200', '401', '413']);
});
