import { DAY_MS } from '@event-photo-sales/contract';
import { randomBytes } from 'node:crypto';
import { readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import sharp from 'sharp';
import { IncomingSweepService } from '../src/photos/incoming-sweep.service';
import { ok, plainJpeg, sha256 } from './support/clients';
import { eventually } from './support/eventually';
import { useApi } from './support/test-api';

const api = useApi({ PHOTO_LONG_EDGE: '1000', RUN_JOBS: 'false' });
let race;
beforeEach(async () => void (race = await api.race()));

const upload = (body, hash = sha256(body)) =>
  race.app.put(`/events/${race.eventId}/photos?sha256=${hash}`, body);
const served = async (link) => sharp(await ok(api.nobody.get(link)));
const filesIn = (folder) =>
  readdirSync(join(api.dataDir, folder), {
    recursive: true,
    withFileTypes: true,
  }).filter((entry) => entry.isFile()).length;
const noise = () =>
  sharp(randomBytes(600 * 400 * 3), {
    raw: { width: 600, height: 400, channels: 3 },
  });

test('a photo is served upright, in sRGB, within the size limit and without its GPS tags', async () => {
  const source = await sharp(await plainJpeg(1500, 1200, '#c03020'))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 54/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const photo = await ok(upload(source));
  expect(photo).toMatchObject({
    status: 'processing',
    number: 2,
    width: 800,
    height: 1000,
    photographerId: race.userId,
  });
  const full = await served(photo.url);
  const { width, height, exif, icc, space } = await full.metadata();
  expect({ width, height, exif, icc, space }).toEqual({
    width: 800,
    height: 1000,
    space: 'srgb',
  });
  expect(Math.abs((await full.stats()).channels[0].mean - 0xc0)).toBeLessThan(
    4,
  );
  expect(await (await served(photo.thumbnailUrl)).metadata()).toMatchObject({
    width: 360,
    height: 450,
  });
});

test('a photo that the app has prepared is not compressed again', async () => {
  const source = await noise().jpeg().toBuffer();
  expect(sha256(await ok(api.nobody.get((await ok(upload(source))).url)))).toBe(
    sha256(source),
  );
});

test.each([false, true])(
  'it loses its tags and whatever trails it, and no pixel (progressive: %s)',
  async (progressive) => {
    const source = await noise()
      .withExif({ IFD0: { Artist: 'secret' } })
      .withIccProfile('srgb')
      .jpeg({ progressive })
      .toBuffer();
    const photo = await ok(
      upload(Buffer.concat([source, Buffer.from('secret')])),
    );
    const full = await ok(api.nobody.get(photo.url));
    const pixels = async (jpeg) =>
      sha256(await sharp(jpeg, { ignoreIcc: true }).raw().toBuffer());
    expect(full.includes('secret')).toBe(false);
    expect(await pixels(full)).toBe(await pixels(source));
  },
);

test('a small upright photo in another colour space is converted', async () => {
  const source = await sharp(await plainJpeg(64, 48, '#c03020'))
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const { channels } = await (
    await served((await ok(upload(source))).url)
  ).stats();
  expect(Math.abs(channels[0].mean - 0xc0)).toBeLessThan(4);
});

test("a photo finer than the platform's quality is compressed to it", async () => {
  const source = await noise().jpeg({ quality: 95 }).toBuffer();
  const full = await ok(api.nobody.get((await ok(upload(source))).url));
  expect(full.length).toBeLessThan(0.7 * source.length);
});

test("the operator's size and quality are published", async () => {
  expect(await ok(race.app.get('/upload-settings'))).toEqual({
    longEdge: 1000,
    quality: 80,
  });
});

test.each(['incoming', 'photos/drafts.tmp'])(
  "a killed process's leftovers in %s are swept, and a file under way is not",
  async (folder) => {
    const path = (name) => join(api.dataDir, folder, name);
    for (const name of ['old', 'new']) writeFileSync(path(name), 'half');
    utimesSync(path('old'), 0, 0);
    await api.get(IncomingSweepService).sweep();
    expect(readdirSync(path(''))).toEqual(['new']);
    rmSync(path('new'));
  },
);

test('simultaneous copies make one photo and one set of files', async () => {
  const source = await plainJpeg();
  const before = filesIn('photos');
  const photos = await Promise.all(
    [1, 2, 3, 4, 5].map(() => ok(upload(source))),
  );
  expect(new Set(photos.map((photo) => photo.id)).size).toBe(1);
  expect(filesIn('photos')).toBe(before + 2);
  const hashes = [sha256(source).toUpperCase(), sha256('another')];
  expect(
    await ok(race.app.post(`/events/${race.eventId}/photos/check`, { hashes })),
  ).toEqual({ online: [sha256(source)] });
});

test('a bad body is refused with its cause, and leaves nothing', async () => {
  const before = filesIn('photos');
  const whole = await noise().jpeg().toBuffer();
  expect((await upload(whole.subarray(0, whole.length / 2))).body).toEqual({
    code: 'unreadable_image',
    message: 'The JPEG is cut off or damaged',
  });
  expect((await upload(await noise().png().toBuffer())).body.message).toBe(
    'The body is PNG, not JPEG',
  );
  expect((await upload(Buffer.from('hello'))).status).toBe(415);
  expect((await upload(Buffer.alloc(0))).status).toBe(415);
  expect((await upload(whole, 'abc')).body.message).toMatch(/^sha256 must/);

  // A small file whose header claims 20,000 by 20,000 pixels.
  const huge = await plainJpeg();
  huge.writeUInt32BE(
    (20_000 << 16) | 20_000,
    huge.indexOf(Buffer.from([0xff, 0xc0])) + 5,
  );
  expect((await upload(huge)).body.message).toBe(
    'The photo is over 120 megapixels',
  );
  const progressive = await sharp(whole).jpeg({ progressive: true }).toBuffer();
  progressive.writeUInt32BE(
    (9_000 << 16) | 9_000,
    progressive.indexOf(Buffer.from([0xff, 0xc2])) + 5,
  );
  expect((await upload(progressive)).body.message).toBe(
    'The progressive JPEG is over 64 megapixels',
  );
  expect([filesIn('photos'), filesIn('incoming')]).toEqual([before, 0]);
});

test.each(['isFile', 'isDirectory'])(
  'a photo is refused, and leaves nothing, when a sync fails on what %s',
  async (isFaulty) => {
    const before = filesIn('photos');
    const source = await plainJpeg();
    const handle = await open(__filename);
    await handle.close();
    const sync = jest
      .spyOn(Object.getPrototypeOf(handle), 'sync')
      .mockImplementation(async function () {
        if ((await this.stat())[isFaulty]())
          throw Object.assign(new Error('Disk full'), { code: 'ENOSPC' });
      });
    const { status } = await upload(source);
    sync.mockRestore();
    expect([status, filesIn('photos')]).toEqual([507, before]);
    expect(await ok(upload(source))).toMatchObject({ number: 2 });
  },
);

const beginUpload = (length) =>
  request(
    `${api.url}/events/${race.eventId}/photos?sha256=${sha256('partial')}`,
    {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${race.app.token}`,
        'content-type': 'image/jpeg',
        'content-length': length,
      },
    },
  ).on('error', () => {});

test('an oversized body is refused before it is sent', async () => {
  const pending = beginUpload(61 * 2 ** 20);
  pending.flushHeaders();
  expect(
    await new Promise((resolve) => pending.on('response', resolve)),
  ).toMatchObject({ statusCode: 413 });
  pending.destroy();
});

test('stalled bodies hold up no other, and dropped ones leave nothing', async () => {
  const before = filesIn('photos');
  const stalled = Array.from({ length: 6 }, () => beginUpload(8 * 2 ** 20));
  for (const pending of stalled) pending.write(Buffer.alloc(1000));
  await eventually(() => expect(filesIn('incoming')).toBe(6));
  const source = await noise().jpeg().toBuffer();
  const { url } = await ok(upload(source));
  expect(sha256(await ok(api.nobody.get(url)))).toBe(sha256(source));
  for (const pending of stalled) pending.destroy();
  await eventually(() => expect(filesIn('incoming')).toBe(0));
  expect(filesIn('photos')).toBe(before + 2);
});

test("photos sent together take the numbers that follow the website's", async () => {
  await api.website.photo(race.eventId, race.userId, { number: 40 });
  const source = await plainJpeg();
  const photos = await Promise.all(
    ['a', 'b', 'c', 'd'].map((name) => ok(upload(source, sha256(name)))),
  );
  expect(photos.map((photo) => photo.number).sort()).toEqual([41, 42, 43, 44]);
  expect(await ok(race.app.get(`/photos/${photos[0].id}`))).toEqual(photos[0]);
});

test('a link can be cached, opens that one file, and expires', async () => {
  const { url, thumbnailUrl } = await ok(
    race.app.get(`/photos/${race.photoId}`),
  );
  expect((await api.nobody.get(url)).headers['cache-control']).toMatch(
    /^private, max-age=\d{5,}/,
  );
  for (const forged of [
    url.split('?')[0],
    thumbnailUrl.replace('thumbnail', 'full'),
    url.replace('expires=1', 'expires=2'),
  ]) {
    expect((await api.nobody.get(forged)).status).toBe(403);
  }
  api.clock.set(Date.now() + 2 * DAY_MS);
  expect((await api.nobody.get(url)).body.code).toBe('link_expired');
});
