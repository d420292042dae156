import { fillLibrary, uploadedTo } from './support/uploads';

import { act, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { bibPhoto } from '../../backend/test/support/bib-photo';
import { ok, plainJpeg, sha256 } from '../../backend/test/support/clients';
import { enterDemo } from '@/services/sign-in/auth-service';
import { closeUploads } from '@/services/upload/running-queue';
import { setOnline } from '@/stores/connection.store';
import { useToast } from '@/stores/toast.store';
import { device } from './support/device';
import './support/narrow-window';
import { openApp, openAppAs } from './support/open-app';
import { useRealApi } from './support/real-api';
import { flip, goToUpload, press, shown } from './support/screen';
import { phone, refusal } from './support/upload-phone';

const api = useRealApi({ DEMO: 'true', RUN_JOBS: 'false' });

async function pickInNewRace(before = async (_race) => {}) {
  const race = await api.race();
  await before(race);
  await openAppAs(race.userId);
  await goToUpload();
  await press('Pick photos');
  return race;
}

test('acceptance check 4: of 5 picked photos, 2 already online are marked and 3 are sent', async () => {
  const hashes = await fillLibrary(5);
  const race = await pickInNewRace(async ({ eventId, userId }) => {
    for (const hash of [hashes[1], hashes[3]])
      await api.website.photo(eventId, userId, { sha256: hash });
  });
  await shown('Already online', 2);
  await shown('Ready', 3);
  expect(screen.getAllByRole('switch').map(({ props }) => props.value)).toEqual(
    [false, false, false],
  );
  expect(phone.transfers).toEqual([]);

  await press('Send 3 photos');
  await shown('3 sent · 2 already online');
  expect(phone.transfers.map((transfer) => transfer.sha256)).toEqual([
    hashes[0],
    hashes[2],
    hashes[4],
  ]);
  expect(await uploadedTo(race)).toHaveLength(5);
  await waitFor(() => expect([...phone.disk.keys()]).toEqual([]));
});

test('a photo that was sent is already online when picked again with crop on, until it is deleted', async () => {
  const jpeg = await bibPhoto([412]);
  phone.library = { 'a.jpg': jpeg, 'copy.jpg': jpeg };
  const race = await pickInNewRace();
  await shown('copy.jpg is already in the list.');
  await press('Send 1 photo');
  await shown('Sent');

  phone.library = { 'a.jpg': jpeg };
  await flip('Crop to the runners');
  await press('Add photos');
  await shown('Already online');
  expect(phone.transfers).toHaveLength(1);

  await ok(race.app.delete(`/photos/${(await uploadedTo(race))[0].id}`));
  await press('Add photos');
  await press('Send 1 photo');
  await shown('Sent');
  expect(await uploadedTo(race)).toMatchObject([{ sha256: sha256(jpeg) }]);
});

test('the network drops on photo 2 of 3 and the app is closed: after a restart all three arrive, once each', async () => {
  const hashes = await fillLibrary(3);
  let drop;
  phone.network = (deliver, call) =>
    call.sha256 === hashes[1]
      ? new Promise((_, reject) => (drop = reject))
      : deliver();
  const race = await pickInNewRace();
  await press('Send 3 photos');
  await shown('Sending, 25%');
  await waitFor(() => expect(drop).toBeDefined());
  device.apiUrl = 'http://127.0.0.1:0';
  drop(new Error('Network lost'));
  await shown('Queued, waiting for a connection', 2);
  screen.unmount();
  await closeUploads();

  device.apiUrl = api.url;
  phone.network = (deliver) => deliver();
  openApp();
  await waitFor(async () =>
    expect((await uploadedTo(race)).map((photo) => photo.sha256)).toEqual(
      hashes,
    ),
  );
  expect(screen.queryByText('Crop to the runners')).toBeNull();
});

test('a portrait HEIF goes as an upright JPEG', async () => {
  // sharp writes HEIF with AV1 only. Stored on its side, it turns as an iPhone's does.
  const sideways = sharp(await plainJpeg(80, 60, '#00f'))
    .composite([{ input: await plainJpeg(40, 60, '#f00'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 });
  phone.library = {
    'IMG_5195.HEIC': await sideways
      .heif({ compression: 'av1', effort: 0 })
      .toBuffer(),
  };
  const race = await pickInNewRace();
  await press('Send 1 photo');
  await shown('Sent');
  const served = sharp(
    await ok(api.nobody.get((await uploadedTo(race))[0].url)),
  );
  expect(await served.metadata()).toMatchObject({
    format: 'jpeg',
    width: 60,
    height: 80,
  });
  const [red] = await served
    .extract({ left: 55, top: 5, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(200);
});

test('three server errors fail a photo, a refusal fails it at once, and both can be retried', async () => {
  const [first, second] = await fillLibrary(2);
  phone.library['notes.jpg'] = Buffer.from('not a photo');
  phone.network = (_, call) =>
    call.sha256 === first
      ? refusal(500, 'internal')
      : refusal(413, 'too_large');
  await pickInNewRace();
  await shown(/can't be opened here/);
  await press('Send 2 photos');
  await shown('The server failed three times.');
  await shown('The server refuses a photo this large.');
  expect(phone.transfers.map((transfer) => transfer.sha256)).toEqual([
    first,
    first,
    first,
    second,
  ]);

  phone.network = (deliver) => deliver();
  await press('Try again, 1.jpg');
  await shown('1 sent · 2 failed');
  await press('Retry all');
  await shown('2 sent · 1 failed');
  await press('Remove notes.jpg');
  await waitFor(() => expect(phone.disk.size).toBe(0));
});

test('offline, a switch says that it needs a connection, and photos still queue and go later', async () => {
  const race = await api.race();
  await fillLibrary(2);
  await openAppAs(race.userId);
  await goToUpload();
  await screen.findByText('Pick photos');
  device.apiUrl = 'http://127.0.0.1:0';
  await press('Pick photos');
  await shown('Ready', 2);
  act(() => setOnline(false));
  await flip('Straighten the horizon');
  await shown(/This edit needs a connection/);
  await press('Send 2 photos');
  await shown('Queued, waiting for a connection', 2);
  device.apiUrl = api.url;
  await shown('2 sent');
});

test('the demo previews photos, and refuses a switch and sending', async () => {
  await fillLibrary(1);
  await enterDemo();
  openApp();
  await goToUpload();
  await press('Pick photos');
  await shown('Ready');
  await flip('Set blurry photos aside');
  await shown('Not available in demo');
  expect(screen.getByLabelText('Set blurry photos aside').props.value).toBe(
    false,
  );
  act(() => useToast.setState({ toast: null }));
  await press('Send 1 photo');
  await shown('Not available in demo');
  await shown('Ready');
  expect(phone.transfers).toEqual([]);
});
