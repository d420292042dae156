import { ok, plainJpeg, sha256 } from '../../../backend/test/support/clients';
import { phone, resetPhone } from './upload-phone';

jest.mock('expo-file-system', () => require('./upload-phone').fileSystem);
jest.mock('expo-crypto', () => require('./upload-phone').crypto);
jest.mock('expo-image-picker', () => require('./upload-phone').picker);
jest.mock(
  'expo-image-manipulator',
  () => require('./upload-phone').manipulator,
);

// Import this file before any of the app's.
const { closeUploads } = require('../../src/services/upload/running-queue');
const { BACKOFF } = require('../../src/services/upload/setbacks');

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
