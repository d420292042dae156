import { imageKeyBytes } from '@event-photo-sales/contract/camera';
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { ok, plainJpeg, sha256 } from './support/clients';
import { locatedJpeg } from './support/located-jpeg';
import { useApi } from './support/test-api';

const api = useApi({ PHOTO_LONG_EDGE: '1000', RUN_JOBS: 'false' });
const keyOf = (jpeg) => sha256(imageKeyBytes(jpeg));
let race, original, blanked, imageKey;
beforeEach(async () => {
  race = await api.race();
  ({ original, blanked } = await locatedJpeg());
  imageKey = keyOf(blanked);
});

const check = (client = race.app, root = '') =>
  ok(
    client.post(`${root}/events/${race.eventId}/photos/check`, {
      hashes: [sha256(blanked)],
      imageKeys: [imageKey],
    }),
  );
const onlineKeys = async () => (await check()).onlineImageKeys;
const fromWebsite = (fields) =>
  api.website.photo(race.eventId, race.userId, {
    sha256: sha256(original),
    ...fields,
  });
const fromApp = async (query) =>
  ok(
    race.app
      .put(`/events/${race.eventId}/photos`, await plainJpeg(90, 60))
      .query(query),
  );

test('no metadata or trailer changes the key, by our rule or by the one in the docs', async () => {
  const docs = readFileSync(join(__dirname, '../../docs/website.md'), 'utf8');
  const [code] = /function imageKey[^]*?\n}/.exec(docs);
  const documented = new Function('createHash', `return ${code}`)(createHash);
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const image = sharp({
    create: { width: 64, height: 64, channels: 3, noise },
  });
  const bare = [
    await image.jpeg().toBuffer(),
    await image.jpeg({ progressive: true }).toBuffer(),
  ];
  const bytes = fc.array(fc.constantFrom(0, 7, 0xd8, 0xd9, 0xda, 0xff));
  const segment = fc
    .tuple(fc.constantFrom(0xe0, 0xe1, 0xe2, 0xee, 0xef, 0xfe), bytes)
    .map(([marker, data]) => [0xff, marker, 0, data.length + 2, ...data]);
  fc.assert(
    fc.property(
      fc.constantFrom(...bare),
      fc.array(segment),
      bytes,
      (jpeg, segments, trailer) => {
        const file = Buffer.concat([
          Buffer.from([0xff, 0xd8, ...segments.flat()]),
          jpeg.subarray(2),
          Buffer.from(trailer),
        ]);
        expect(keyOf(file)).toBe(sha256(jpeg));
        expect(documented(file)).toBe(sha256(jpeg));
      },
    ),
  );
  for (const other of [await image.png().toBuffer(), bare[0].subarray(0, 900)])
    expect([imageKeyBytes(other), documented(other)]).toEqual([
      undefined,
      undefined,
    ]);
});

test("the website's photo is known without its position, in its own race, until it is deleted", async () => {
  await api.website.photo((await api.race()).eventId, race.userId, {
    jpeg: original,
  });
  expect(await onlineKeys()).toEqual([]);

  const id = await fromWebsite({ jpeg: original });
  expect(await check()).toEqual({ online: [], onlineImageKeys: [imageKey] });
  expect((await fromApp({ sha256: sha256(blanked), imageKey })).id).toBe(id);

  await ok(race.app.delete(`/photos/${id}`));
  expect(await onlineKeys()).toEqual([]);
});

test("a website that sends a resized copy states its original's key", async () => {
  const jpeg = await sharp(original).resize(600).toBuffer();
  await fromWebsite({ jpeg, imageKey: keyOf(original) });
  expect(await onlineKeys()).toEqual([imageKey]);
});

test('a photo stored without a key gets one when the website repeats it', async () => {
  const id = await fromWebsite({});
  await api.db.run(sql`update photos set image_key = null`);
  await fromWebsite({ id, imageKey });
  expect(await onlineKeys()).toEqual([imageKey]);
});

test('the website can ask whether a phone was first', async () => {
  await fromApp({ sha256: sha256(blanked), imageKey });
  expect((await check(api.website, '/website')).onlineImageKeys).toEqual([
    keyOf(original),
  ]);
  const unknown = await api.website.post('/website/events/no/photos/check', {
    hashes: [],
  });
  expect(unknown.body.code).toBe('unknown_reference');
});

test('two copies sent at once are stored once', async () => {
  const [first, second] = await Promise.all(
    [original, blanked].map((file) =>
      fromApp({ sha256: sha256(file), imageKey }),
    ),
  );
  expect(first.id).toBe(second.id);
});

test('a caller that states no key is judged by its hash alone', async () => {
  const first = await fromApp({ sha256: sha256('a') });
  expect((await fromApp({ sha256: sha256('b') })).id).not.toBe(first.id);
});
