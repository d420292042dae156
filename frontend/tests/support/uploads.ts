import { join } from 'node:path';
import { ok, plainJpeg, sha256 } from '../../../backend/test/support/clients';
import { phone, resetPhone } from './upload-phone';

// Each library's own JavaScript runs. Only the file that loads its native module is replaced.
for (const [library, file, fake] of [
  ['expo-file-system', 'ExpoFileSystem', './native-files'],
  ['expo-crypto', 'ExpoCrypto', './native-crypto'],
  ['expo-image-picker', 'ExponentImagePicker', './native-picker'],
  [
    'expo-image-manipulator',
    'NativeImageManipulatorModule',
    './native-manipulator',
  ],
])
  jest.doMock(join(require.resolve(library), '..', file), () => require(fake));

// Import this file before any of the app's.
const { closeUploads } = require('@/services/upload/running-queue');
const { BACKOFF } = require('@/services/upload/setbacks');

beforeEach(() => {
  resetPhone();
  Object.assign(BACKOFF, { firstMs: 2, longestMs: 20 });
});
afterEach(closeUploads);

/** Fills the library with that many different photos, 1.jpg onwards, and gives their hashes. */
export async function fillLibrary(count) {
  phone.library = {};
  for (let number = 1; number <= count; number++)
    phone.library[`${number}.jpg`] = await plainJpeg(
      60 + (number % 40),
      40 + Math.floor(number / 40),
    );
  return Object.values(phone.library).map(sha256);
}

/** The race's photos besides the one that it starts with, oldest first. */
export async function uploadedTo(race) {
  const { photos } = await ok(race.app.get(`/events/${race.eventId}/photos`));
  return photos.filter(({ id }) => id !== race.photoId).reverse();
}
