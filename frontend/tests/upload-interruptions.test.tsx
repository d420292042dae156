import { fillLibrary, uploadedTo } from './support/uploads';

import { act, screen, waitFor } from '@testing-library/react-native';
import { closeUploads } from '@/services/upload/running-queue';
import { BACKOFF } from '@/services/upload/setbacks';
import { setOnline } from '@/stores/connection.store';
import { device } from './support/device';
import './support/narrow-window';
import { openApp, openAppAs } from './support/open-app';
import { useRealApi } from './support/real-api';
import { goToUpload, press, shown } from './support/screen';
import { hang, phone, refusal } from './support/upload-phone';

const api = useRealApi({ RUN_JOBS: 'false' });
let race;
beforeEach(async () => {
  race = await api.race();
  await openAppAs(race.userId);
  await goToUpload();
});

const sentHashes = () => phone.transfers.map(({ sha256 }) => sha256);

/** Picks and sends. The first transfer gets no reply, and reaches the API when the result is called. */
async function sendAndHold(count) {
  await fillLibrary(count);
  let deliver;
  phone.network = (call) => ((deliver = call), hang());
  await press('Pick photos');
  await shown('Ready', count);
  await press(/Send \d photo/);
  await waitFor(() => expect(deliver).toBeDefined());
  phone.network = (call) => call();
  return deliver;
}

/** Picks, and holds the photo after the first `brought` until the result is called. */
async function pickSlowly(brought) {
  let [moves, release] = [0, undefined];
  phone.beforeMove = (uri) =>
    uri.endsWith('.original') &&
    moves++ === brought &&
    new Promise((resolve) => (release = resolve));
  await press('Pick photos');
  await shown('Ready', brought);
  await waitFor(() => expect(release).toBeDefined());
  return release;
}

describe('Stop, while a photo is on its way,', () => {
  test('lists it as sent if it arrived', async () => {
    const deliver = await sendAndHold(2);
    await deliver();
    await press('Stop sending');
    await shown('Sent');
    await shown('Send 1 photo');
  });

  test('lists it as ready if it did not', async () => {
    await sendAndHold(2);
    await press('Stop sending');
    await shown('Ready', 2);
    expect(await uploadedTo(race)).toEqual([]);
  });

  test('finds it even if the API stores it after first saying no', async () => {
    BACKOFF.longestMs = 600_000;
    BACKOFF.firstMs = 200;
    const deliver = await sendAndHold(1);
    await press('Stop sending');
    await shown('Ready');
    await deliver();
    await shown('Sent');
  });

  test('says that it does not know while offline, and asks after a restart', async () => {
    const deliver = await sendAndHold(1);
    await deliver();
    device.apiUrl = 'http://127.0.0.1:0';
    act(() => setOnline(false));
    await press('Stop sending');
    await shown('May have arrived. Waiting for a connection to check');
    screen.unmount();
    await closeUploads();

    device.apiUrl = api.url;
    openApp();
    await waitFor(() => expect(phone.disk.size).toBe(0));
    await goToUpload();
    await shown('Sent');
  });
});

test('a photo removed on its way stays listed if it arrived', async () => {
  const deliver = await sendAndHold(1);
  await deliver();
  await press('Remove 1.jpg');
  await shown('Sent');
});

test('a photo removed on its way leaves the list if it did not arrive', async () => {
  await sendAndHold(1);
  await press('Remove 1.jpg');
  await shown('Pick photos');
  await waitFor(() => expect(phone.disk.size).toBe(0));
});

test('a photo that was stored at its last try, despite the error, is listed as sent', async () => {
  await fillLibrary(1);
  phone.network = async (deliver) => {
    if (phone.transfers.length === 3) await deliver();
    return refusal(503, 'unavailable');
  };
  await press('Pick photos');
  await press('Send 1 photo');
  await shown('Sent');
});

describe('while picked photos are being brought in,', () => {
  test('Send sends them all, once', async () => {
    const hashes = await fillLibrary(5);
    const release = await pickSlowly(2);
    await press('Send 5 photos');
    await shown('2 sent · 3 to go');
    release();
    await shown('5 sent');
    expect(sentHashes()).toEqual(hashes);
  });

  test('Stop also holds back those still to come', async () => {
    await fillLibrary(3);
    const release = await pickSlowly(1);
    await press('Send 3 photos');
    await shown('Sent');
    await press('Stop sending');
    release();
    await shown('Ready', 2);
    expect(sentHashes()).toHaveLength(1);
  });

  test('a restart keeps those that came, and says how many to pick again', async () => {
    await fillLibrary(5);
    const release = await pickSlowly(2);
    const atKill = new Map(phone.disk);
    screen.unmount();
    const closed = closeUploads();
    await new Promise((resolve) => setTimeout(resolve));
    release();
    await closed;
    phone.disk = atKill;

    openApp();
    await shown(/3 picked photos weren't added.*Open Upload/);
    await goToUpload();
    await shown('Ready', 2);
    await shown(/3 picked photos weren't added. Pick the same/);
    await press('Add photos');
    await shown('Ready', 5);
    await shown(/3 picked photos weren't added. Pick the same/, 0);
  });
});
