import sharp from 'sharp';
import {
  cameraJpeg,
  colourError,
  STORED_RED,
  TRUE_RED,
  withCameraTags,
} from './support/camera-jpeg';
import { ok, plainJpeg, sha256 } from './support/clients';
import { useApi } from './support/test-api';

const api = useApi({ PHOTO_LONG_EDGE: '1000', RUN_JOBS: 'false' });
let race;
beforeEach(async () => void (race = await api.race()));

const routes = {
  app: (jpeg) =>
    ok(
      race.app.put(
        `/events/${race.eventId}/photos?sha256=${sha256(jpeg)}`,
        jpeg,
      ),
    ),
  async website(jpeg) {
    const id = await api.website.photo(race.eventId, race.userId, { jpeg });
    return ok(race.app.get(`/photos/${id}`));
  },
};

async function expectServed(photo, colour) {
  for (const link of [photo.url, photo.thumbnailUrl])
    expect(
      await colourError(await ok(api.nobody.get(link)), colour),
    ).toBeLessThan(4);
}

describe.each(Object.keys(routes))("by the %s's route", (route) => {
  test.each([
    ['that needs no other change', () => cameraJpeg(600, 400)],
    ['that is too large', () => cameraJpeg(1500, 1000)],
    ['that lies on its side', () => cameraJpeg(600, 400, { orientation: 6 })],
    [
      'marked by its colour space alone',
      () => cameraJpeg(60, 40, { colourSpace: 2, index: 'R98' }),
    ],
    [
      'too heavy to be held in memory',
      async () => Buffer.concat([await cameraJpeg(60, 40), Buffer.alloc(9e6)]),
    ],
  ])('an Adobe RGB photo %s is served in sRGB', async (_, jpeg) => {
    await expectServed(await routes[route](await jpeg()), TRUE_RED);
  });
});

test.each([
  [
    'sRGB from the camera',
    () => cameraJpeg(60, 40, { colourSpace: 1, index: 'R98' }),
  ],
  [
    'converted by an editor that left the index',
    () => cameraJpeg(60, 40, { colourSpace: 1 }),
  ],
  [
    'uncalibrated, with no Adobe mark',
    () => cameraJpeg(60, 40, { index: 'R98' }),
  ],
  [
    'under a profile of its own',
    async () =>
      withCameraTags(
        await sharp(await plainJpeg(60, 40, `rgb(${STORED_RED})`))
          .withIccProfile('p3')
          .jpeg({ quality: 95 })
          .toBuffer(),
      ),
  ],
  [
    'with damaged tags',
    async () => (await cameraJpeg(60, 40)).fill(0xee, 12, 40),
  ],
])('a photo keeps its colours when it is %s', async (_, jpeg) => {
  await expectServed(await routes.app(await jpeg()), STORED_RED);
});
