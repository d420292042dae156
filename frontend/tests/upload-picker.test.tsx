import { fillLibrary, uploadedTo } from './support/uploads';

import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { sha256 } from '../../backend/test/support/clients';
import { locatedJpeg } from '../../backend/test/support/located-jpeg';
import { pickPhotos } from '@/services/upload/device/pick-photos';
import { closeUploads, openUploads } from '@/services/upload/running-queue';
import { hasStoredWork } from '@/services/upload/stored-queue';
import './support/narrow-window';
import { openApp, openAppAs } from './support/open-app';
import { useRealApi } from './support/real-api';
import { goToUpload, press, shown } from './support/screen';
import { hang, phone } from './support/upload-phone';

const api = useRealApi({ RUN_JOBS: 'false' });
let race;
beforeEach(async () => {
  race = await api.race();
  await openAppAs(race.userId);
  await goToUpload();
});
afterEach(() => void (Platform.OS = 'ios'));

const items = async () => (await openUploads(race.userId)).list.state.items;
const cached = () =>
  [...phone.disk.keys()].filter((uri) => uri.includes('/cache/ImagePicker'));

describe('on Android,', () => {
  beforeEach(() => void (Platform.OS = 'android'));

  test('a photo whose position was blanked is already online if the website has it', async () => {
    const { original, blanked } = await locatedJpeg();
    await api.website.photo(race.eventId, race.userId, {
      jpeg: original,
      sha256: sha256(original),
    });
    phone.library = { 'a.jpg': blanked };
    await press('Pick photos');
    await shown('Already online');
    expect(phone.transfers).toEqual([]);
  });

  test('such a photo, once sent, is known when the whole file is picked', async () => {
    const { original, blanked } = await locatedJpeg();
    phone.library = { 'a.jpg': blanked, 'copy.jpg': original };
    await press('Pick photos');
    await shown('copy.jpg is already in the list.');
    await press('Send 1 photo');
    await shown('Sent');
    phone.library = { 'copy.jpg': original };
    await press('Add photos');
    await shown('Already online');
  });

  test('a pick that reaches 100 says so, and offers more', async () => {
    await fillLibrary(102);
    await press('Pick photos');
    await shown(/Android lets you pick 100 photos at a time/);
    phone.library = Object.fromEntries(
      Object.entries(phone.library).slice(100),
    );
    await press('Pick more');
    await shown('Send 102 photos');
    await shown(/Android lets you pick/, 0);
  });

  async function killBehindPicker() {
    phone.whilePicking = hang;
    await press('Pick photos');
    await waitFor(() => expect(phone.disk.size).toBe(1));
    screen.unmount();
    await closeUploads();
    phone.whilePicking = () => {};
  }

  test('photos chosen while the app was killed come into their race', async () => {
    await fillLibrary(3);
    await killBehindPicker();
    phone.pendingPick = phone.library;
    openApp();
    await shown(/3 picked photos were kept/);
    await goToUpload();
    await shown('Ready', 3);
    await shown(/interrupted/, 0);
    await press('Send 3 photos');
    await shown('3 sent');
    expect(await uploadedTo(race)).toHaveLength(3);
  });

  test('a kill that left no result asks for the pick again', async () => {
    await killBehindPicker();
    openApp();
    await shown(/Your last pick was interrupted/);
    await waitFor(async () =>
      expect(await hasStoredWork(race.userId)).toBe(false),
    );
  });

  test('another account never gets them, not even in its own pick', async () => {
    await fillLibrary(3);
    await killBehindPicker();
    phone.pendingPick = phone.library;
    const other = await api.race();
    const queue = await openUploads(other.userId);
    await fillLibrary(1);
    phone.whilePicking = () =>
      waitFor(() => expect(phone.pendingPick).toBeUndefined());
    await queue.add(other.eventId, pickPhotos);
    expect(queue.list.state.items).toHaveLength(1);
    expect(cached()).toEqual([]);
  });

  test('they also come when only the screen was destroyed, and the picker never answers', async () => {
    await fillLibrary(2);
    phone.whilePicking = () => ((phone.pendingPick = phone.library), hang());
    await press('Pick photos');
    await shown('Ready', 2);

    // The module still counts its picker as open, and cancels.
    Object.assign(phone, { library: {}, whilePicking: () => {} });
    await press('Add photos');
    await shown(/Close the app and reopen it/);
  });
});

describe('on iOS, with a photo that iCloud cannot give,', () => {
  const names = async () => (await items()).map(({ name }) => name);

  test('the others arrive, and it is named', async () => {
    await fillLibrary(4);
    phone.onlyInCloud = ['2.jpg'];
    await press('Pick photos');
    await shown('Ready', 3);
    await shown(/1 photo couldn't be downloaded from iCloud: 2.jpg/);
    expect(await names()).toEqual(['1.jpg', '3.jpg', '4.jpg']);
    await press('Dismiss this message');
    await shown(/iCloud/, 0);
  });

  test("Expo Go's picker stops there: those before it arrive, and nothing from an older pick", async () => {
    const hashes = await fillLibrary(5);
    Object.assign(phone, { onlyInCloud: ['4.jpg'], pickerIsPatched: false });
    phone.disk.set('file:///cache/ImagePicker/old.jpg', phone.library['5.jpg']);
    await press('Pick photos');
    await shown('Ready', 3);
    await shown(/that photo and those after it weren't added/);
    expect((await items()).map((item) => item.sha256)).toEqual(
      hashes.slice(0, 3),
    );
  });
});
