import { fillLibrary, uploadedTo } from './support/uploads';

import { bibPhoto } from '../../backend/test/support/bib-photo';
import {
  ok,
  PASSWORD,
  plainJpeg,
  sha256,
} from '../../backend/test/support/clients';
import { eventually } from '../../backend/test/support/eventually';
import { inspectScene, LEVEL } from '../../backend/test/support/level-scene';
import { signIn } from '@/services/sign-in/auth-service';
import { pickPhotos } from '@/services/upload/device/pick-photos';
import { shelved } from '@/services/upload/device/shelf';
import { closeUploads, openUploads } from '@/services/upload/running-queue';
import { hasStoredWork } from '@/services/upload/stored-queue';
import { isReady } from '@/services/upload/upload-item';
import { setOnline } from '@/stores/connection.store';
import { endSession, useSession } from '@/stores/session.store';
import { device } from './support/device';
import { useRealApi } from './support/real-api';
import { hang, phone, refusal } from './support/upload-phone';

const api = useRealApi({
  PHOTO_LONG_EDGE: '900',
  PHOTO_QUALITY: '70',
  RUN_JOBS: 'false',
});
let race, queue;

async function enter(userId, options?) {
  await signIn({ email: `${userId}@example.com`, password: PASSWORD }, options);
  queue = await openUploads(userId);
}
const items = () => queue.list.state.items;
const statesBecome = (...states) =>
  eventually(() => expect(items().map((item) => item.state)).toEqual(states));
const allReady = () =>
  eventually(() =>
    expect(items().every((item) => isReady(item, queue.list.state))).toBe(true),
  );
const pick = async () => queue.add(race.eventId, pickPhotos);

beforeEach(async () => {
  race = await api.race();
  await enter(race.userId);
});

test("photos take the operator's size, never enlarged, and the previewed file is the one served", async () => {
  phone.library = {
    large: await bibPhoto([412]),
    small: await plainJpeg(300, 400),
  };
  await pick();
  await allReady();
  const previews = items().map((item) =>
    sha256(phone.disk.get(shelved(item.prepared.file).uri)),
  );
  await queue.send(race.eventId);
  await statesBecome('done', 'done');
  const photos = await uploadedTo(race);
  expect(photos).toMatchObject([
    { width: 900, height: 600 },
    { width: 300, height: 400 },
  ]);
  for (const [index, { url }] of photos.entries())
    expect(sha256(await ok(api.nobody.get(url)))).toBe(previews[index]);
});

test('the last known settings serve after a restart with no connection', async () => {
  await eventually(() => expect(queue.list.state.settings.longEdge).toBe(900));
  await closeUploads();
  device.apiUrl = 'http://127.0.0.1:0';
  queue = await openUploads(race.userId);
  phone.library = { large: await bibPhoto([412]) };
  await pick();
  await allReady();
  expect(items()[0].prepared).toMatchObject({ width: 900 });
});

test('sent before its analysis, a tilted photo is levelled and a blurry one is set aside until put back', async () => {
  phone.library = {
    tilted: await bibPhoto([412], { tilt: 5 }),
    blurry: await bibPhoto([77], { blur: 8 }),
  };
  setOnline(false);
  await queue.setSwitch(race.eventId, 'straighten', true);
  await queue.setSwitch(race.eventId, 'skipBlurry', true);
  await pick();
  await queue.send(race.eventId);
  setOnline(true);
  await statesBecome('done', 'picked');

  expect(await inspectScene(phone.transfers[0].body)).toEqual(LEVEL);

  await queue.send(race.eventId);
  await statesBecome('done', 'picked');
  await queue.putBack(items()[1].id);
  await queue.send(race.eventId);
  await statesBecome('done', 'done');
});

test('a photo that cannot be analysed is not sent unedited', async () => {
  await fillLibrary(1);
  await pick();
  await allReady();
  phone.network = (deliver, call) =>
    call.sha256 ? deliver() : refusal(503, 'unavailable');
  await Promise.all([
    queue.setSwitch(race.eventId, 'crop', true),
    queue.send(race.eventId),
  ]);
  await statesBecome('failed');
  expect([items()[0].failure, phone.transfers]).toEqual(['analysis', []]);
  await queue.setSwitch(race.eventId, 'crop', false);
  await statesBecome('picked');
});

test("a proxy's 413 fails the photo, and a 429 only delays it", async () => {
  const [first] = await fillLibrary(2);
  phone.network = (deliver, call) =>
    call.sha256 === first
      ? refusal(413)
      : phone.transfers.length < 6
        ? refusal(429, 'too_many_requests')
        : deliver();
  await pick();
  await queue.send(race.eventId);
  await eventually(() => expect(items()[0].failure).toBe('too_large'));
  setOnline(true);
  await statesBecome('failed', 'done');
});

describe('with a transfer under way', () => {
  beforeEach(async () => {
    await fillLibrary(2);
    phone.network = hang;
    await pick();
    await queue.send(race.eventId);
    await eventually(() => expect(phone.transfers).toHaveLength(1));
    phone.network = (deliver) => deliver();
  });

  test('stopping takes the photos back, and clearing deletes their files', async () => {
    await queue.stopSending(race.eventId);
    await allReady();
    await statesBecome('picked', 'picked');
    await eventually(async () =>
      expect(await hasStoredWork(race.userId)).toBe(false),
    );
    await queue.clear(race.eventId);
    expect([phone.disk.size, await uploadedTo(race)]).toEqual([0, []]);
  });

  test('signing out stops it and leaves no file', async () => {
    await endSession();
    expect([phone.disk.size, await uploadedTo(race)]).toEqual([0, []]);
  });

  test('an expired session keeps the photos for their owner', async () => {
    await queue.stopSending(race.eventId);
    phone.network = () => refusal(401, 'unauthorized');
    await queue.send(race.eventId);
    await eventually(() =>
      expect(useSession.getState()).toMatchObject({ reason: 'expired' }),
    );
    await closeUploads();
    phone.network = (deliver) => deliver();
    await enter(race.userId);
    await statesBecome('done', 'done');
  });

  test('and not for the next account', async () => {
    await endSession({ expired: true });
    await enter(await api.website.user(), { eraseWork: true });
    expect([items(), phone.disk.size]).toEqual([[], 0]);
  });
});

test('of 1,000 picked photos, one is decoded at a time', async () => {
  await fillLibrary(1_000);
  await pick();
  await eventually(() => expect(items()[50].prepared).toBeDefined());
  await closeUploads();
  expect(items()).toHaveLength(1_000);
  // The source and its result.
  expect(phone.openImages).toEqual({ now: 0, most: 2 });
});
