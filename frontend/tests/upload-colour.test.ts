import { uploadedTo } from './support/uploads';

import {
  cameraJpeg,
  colourError,
  STORED_RED,
  TRUE_RED,
} from '../../backend/test/support/camera-jpeg';
import { ok, PASSWORD, sha256 } from '../../backend/test/support/clients';
import { eventually } from '../../backend/test/support/eventually';
import { signIn } from '@/services/sign-in/auth-service';
import { pickPhotos } from '@/services/upload/device/pick-photos';
import { openUploads } from '@/services/upload/running-queue';
import { useRealApi } from './support/real-api';
import { phone } from './support/upload-phone';

const api = useRealApi({ PHOTO_LONG_EDGE: '900', RUN_JOBS: 'false' });

test.each([
  ['Adobe RGB', { orientation: 6 }, TRUE_RED],
  ['sRGB', { colourSpace: 1, index: 'R98' }, STORED_RED],
])(
  "a camera's %s photo keeps its colours when the phone resizes it",
  async (_, tags, colour) => {
    const race = await api.race();
    await signIn({ email: `${race.userId}@example.com`, password: PASSWORD });
    const queue = await openUploads(race.userId);
    const original = await cameraJpeg(1200, 800, tags);
    phone.library = { 'camera.jpg': original };
    await queue.add(race.eventId, pickPhotos);
    await queue.send(race.eventId);
    await eventually(async () =>
      expect(await uploadedTo(race)).toHaveLength(1),
    );

    const [photo] = await uploadedTo(race);
    expect(photo.sha256).toBe(sha256(original));
    expect(
      await colourError(await ok(api.nobody.get(photo.url)), colour),
    ).toBeLessThan(5);
    expect(
      [...phone.disk.keys()].filter((uri) => uri.includes('/cache/')),
    ).toEqual([]);
  },
);
