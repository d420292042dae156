import './support/uploads';

import { planEdit } from '@event-photo-sales/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { plainJpeg } from '../../backend/test/support/clients';
import { openImage } from '@/services/upload/device/open-image';
import { shelf, shelved } from '@/services/upload/device/shelf';
import { phone, read } from './support/upload-phone';

async function save(original, order) {
  phone.disk.set(shelved('in').uri, original);
  const image = await openImage('in');
  await image.saveJpeg('out', { rotate: 0, crop: null, quality: 95, ...order });
  return read(shelved('out').uri);
}
const grey = (image) => image.greyscale().raw().toBuffer();

test('shrinking averages grain away, and does not pass it on as detail', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const grain = await sharp({
    create: { width: 3000, height: 600, channels: 3, noise },
  })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const size = { width: 512, height: 102 };
  const spread = async (file) => (await sharp(file).stats()).channels[1].stdev;
  const ideal = await sharp(grain)
    .resize(size)
    .jpeg({ quality: 95 })
    .toBuffer();
  expect(await spread(await save(grain, { size }))).toBeLessThan(
    1.3 * (await spread(ideal)),
  );
});

test('a straightened photo is turned at about its final size, with the planned frame and no empty corner', async () => {
  const photo = { width: 1500, height: 1000 };
  const original = await sharp(
    Buffer.from(`<svg width="1500" height="1000">
      <rect width="1500" height="1000" fill="#fff"/>
      <rect x="500" y="300" width="420" height="330" fill="#888"/></svg>`),
  )
    .jpeg({ quality: 95 })
    .toBuffer();
  const share = fc.integer({ min: 0, max: 80 }).map((n) => n / 100);
  const story = fc.record({
    tilt: fc.integer({ min: -100, max: 100 }).map((n) => n / 10 || 1),
    runners: fc.option(
      fc.record({ x: share, y: share }).map((at) => ({
        ...at,
        width: 0.2,
        height: 0.2,
      })),
      { freq: 2 },
    ),
    longEdge: fc.integer({ min: 300, max: 1500 }),
  });
  await fc.assert(
    fc.asyncProperty(story, async ({ longEdge, ...analysis }) => {
      const { rotate, crop } = planEdit(
        photo,
        { ...analysis, keep: [] },
        { crop: true, straighten: true },
      );
      const scale = Math.min(1, longEdge / crop.width);
      const [width, height] = [crop.width, crop.height].map((side) =>
        Math.round(side * scale),
      );
      const size = { width, height };
      const got = await grey(
        sharp(await save(original, { rotate, crop, size })),
      );
      const turned = await sharp(original).rotate(rotate).toBuffer();
      const planned = await grey(
        sharp(turned)
          .extract({ ...crop, left: crop.originX, top: crop.originY })
          .resize({ ...size, fit: 'fill' }),
      );

      expect(got.length).toBe(planned.length);
      expect(got.reduce((a, b) => Math.min(a, b))).toBeGreaterThan(100);
      const error = got.reduce(
        (sum, v, at) => sum + Math.abs(v - planned[at]),
        0,
      );
      expect(error / got.length).toBeLessThan(1.5);
      expect(phone.rotated.at(-1)).toBeLessThan(1.5 * width * height);
    }),
    { numRuns: 30 },
  );
});

test('a quality is not lost to rounding', async () => {
  const original = await plainJpeg();
  const size = { width: 64, height: 48 };
  const [at56, at57] = [
    await save(original, { size, quality: 56 }),
    await save(original, { size, quality: 57 }),
  ];
  expect(at57.equals(at56)).toBe(false);
});

test('a kill while a record is replaced leaves the old one or the new one', async () => {
  await shelf.writeText('record', 'old');
  const moments = [];
  phone.onWrite = () => moments.push(new Map(phone.disk));
  await shelf.writeText('record', 'new');
  phone.onWrite = () => {};
  for (phone.disk of moments) {
    expect(await shelf.names()).toContain('record');
    expect(['old', 'new']).toContain(await shelf.readText('record'));
  }
  expect(moments.length).toBeGreaterThan(1);
});
