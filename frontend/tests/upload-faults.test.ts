import { fillLibrary, uploadedTo } from './support/uploads';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { PASSWORD } from '../../backend/test/support/clients';
import { eventually } from '../../backend/test/support/eventually';
import { signIn } from '@/services/sign-in/auth-service';
import { pickPhotos } from '@/services/upload/device/pick-photos';
import { closeUploads, openUploads } from '@/services/upload/running-queue';
import { hasStoredWork } from '@/services/upload/stored-queue';
import {
  isInDoubt,
  isOnItsWay,
  photosLeftIn,
} from '@/services/upload/upload-item';
import { setOnline } from '@/stores/connection.store';
import { useRealApi } from './support/real-api';
import { hang, phone, refusal, resetPhone } from './support/upload-phone';

const api = useRealApi({ RUN_JOBS: 'false' });

let race;
beforeEach(async () => {
  race = await api.race();
  await signIn({ email: `${race.userId}@example.com`, password: PASSWORD });
});

/** An empty phone and an empty race. Gives the hashes of the library's photos. */
async function startAfresh(count) {
  await closeUploads();
  resetPhone();
  race.eventId = await api.website.event({ [race.userId]: 'photographer' });
  return fillLibrary(count);
}

const onlineHashes = async () =>
  (await uploadedTo(race)).map((photo) => photo.sha256).sort();

/** A kill leaves the disk as it was at that instant, whatever the app did next. */
const snapshot = () => [
  new Map(phone.disk),
  { ...AsyncStorage['__INTERNAL_MOCK_STORAGE__'] },
];
async function killAt(atKill) {
  await closeUploads();
  [phone.disk, AsyncStorage['__INTERNAL_MOCK_STORAGE__']] = atKill;
}

/** Presses Send twice, just before the photo of that index is brought in. */
function sendBefore(index, queue) {
  let moves = 0;
  phone.beforeMove = (uri) => {
    if (!uri.endsWith('.original') || moves++ !== index) return;
    void queue.send(race.eventId);
    void queue.send(race.eventId);
  };
}

test('through drops, lost replies, server errors and kills, each photo arrives once and leaves no file', async () => {
  const fault = fc.constantFrom(
    'none',
    'drop',
    'replyLost',
    'serverError',
    'storedThenError',
  );
  const story = fc.tuple(
    fc.integer({ min: 1, max: 4 }),
    fc.array(fault, { maxLength: 8 }),
    // Each kill comes after that many changes to the disk.
    fc.array(fc.integer({ min: 1, max: 15 }), { maxLength: 3 }),
  );
  await fc.assert(
    fc.asyncProperty(story, async ([count, [...faults], [...kills]]) => {
      const hashes = await startAfresh(count);
      const arrivals = [];
      const killed = kills.length > 0;
      phone.network = async (deliver, call) => {
        const next = faults.shift() ?? 'none';
        if (next === 'drop') throw new Error('Dropped');
        if (next === 'serverError') return refusal(500, 'internal');
        const reply = await deliver();
        arrivals.push(call.sha256);
        if (next === 'replyLost') throw new Error('Dropped');
        return next === 'none' ? reply : refusal(503, 'unavailable');
      };
      let queue = await openUploads(race.userId);
      await queue.add(race.eventId, pickPhotos);
      await queue.send(race.eventId);

      let atKill;
      phone.onWrite = () => {
        if (!atKill && kills.length && --kills[0] === 0) {
          kills.shift();
          atKill = snapshot();
        }
      };
      const shelvedFiles = () =>
        [...phone.disk.keys()].filter((uri) => uri.includes('documents'));
      while (atKill || shelvedFiles().length) {
        await new Promise((resolve) => setTimeout(resolve, 5));
        if (atKill) {
          await killAt(atKill);
          atKill = undefined;
          if (shelvedFiles().length && !(await hasStoredWork(race.userId)))
            expect(
              shelvedFiles().map((uri) => String(phone.disk.get(uri))),
            ).not.toContainEqual(
              expect.stringMatching(/"state":"(queued|uploading)"/),
            );
          queue = await openUploads(race.userId);
        }
        setOnline(true);
        const failed = queue.list.state.items.filter(
          (item) => item.state === 'failed',
        );
        for (const item of failed)
          expect(item.failure).toMatch(/internal|unavailable/);
        if (failed.length) await queue.retry(failed.map((item) => item.id));
      }
      expect(await onlineHashes()).toEqual([...hashes].sort());
      // Only a kill can send a photo's bytes again after they arrived.
      if (!killed) expect(arrivals).toHaveLength(count);
    }),
    { numRuns: 30 },
  );
});

test('wherever Send and Stop fall, the list tells the truth and each photo arrives once', async () => {
  const story = fc.tuple(
    fc.integer({ min: 1, max: 5 }),
    fc.nat(4),
    fc.array(
      fc.record({
        arrives: fc.boolean(),
        then: fc.constantFrom('reply', 'stop', 'stopOffline'),
      }),
      { maxLength: 5 },
    ),
  );
  await fc.assert(
    fc.asyncProperty(story, async ([count, sendAt, [...transfers]]) => {
      const hashes = await startAfresh(count);
      const queue = await openUploads(race.userId);
      const items = () => queue.list.state.items;
      const arrivals = [];
      let stops = 0;
      phone.network = async (deliver, call) => {
        const { arrives, then = 'reply' } = transfers.shift() ?? {};
        if (arrives || then === 'reply') {
          const reply = await deliver();
          arrivals.push(call.sha256);
          if (then === 'reply') return reply;
        }
        stops++;
        if (then === 'stopOffline') setOnline(false);
        void queue.stopSending(race.eventId);
        return hang();
      };
      sendBefore(sendAt % count, queue);
      await queue.add(race.eventId, pickPhotos);

      for (let sends = 0; ; sends++) {
        await eventually(() => {
          setOnline(true);
          expect(
            items().filter((item) => isOnItsWay(item) || isInDoubt(item)),
          ).toEqual([]);
        });
        const sent = items().filter((item) => item.state === 'done');
        expect(sent.map((item) => item.sha256).sort()).toEqual(
          await onlineHashes(),
        );
        if (sent.length === count) break;
        // Only a Stop leaves a photo behind.
        expect(stops).toBeGreaterThan(sends);
        await queue.send(race.eventId);
      }
      expect(arrivals.sort()).toEqual([...hashes].sort());
    }),
    { numRuns: 25 },
  );
});

test('wherever a kill falls in a pick, each photo is kept or counted, and picking again completes it', async () => {
  const story = fc.tuple(
    fc.integer({ min: 1, max: 5 }),
    fc.nat(5),
    fc.nat(100),
  );
  await fc.assert(
    fc.asyncProperty(story, async ([count, sendAt, killIndex]) => {
      const hashes = await startAfresh(count);
      let queue = await openUploads(race.userId);
      const moments = [];
      const recorded = new Set();
      phone.onWrite = () => {
        for (const [uri, bytes] of phone.disk)
          if (uri.endsWith('.json') && bytes.includes('"item"'))
            recorded.add(uri);
        if (queue.list.state.intakes.length)
          moments.push({ atKill: snapshot(), brought: recorded.size });
      };
      sendBefore(sendAt, queue);
      await queue.add(race.eventId, pickPhotos);
      await closeUploads();
      resetPhone();
      const { atKill, brought } = moments[killIndex % moments.length];
      await killAt(atKill);
      if (brought < count) expect(await hasStoredWork(race.userId)).toBe(true);

      // The count holds through a second restart.
      await openUploads(race.userId);
      await closeUploads();
      queue = await openUploads(race.userId);
      const { intakes, items } = queue.list.state;
      expect(intakes.map(({ cut }) => cut)).toEqual(
        brought < count ? [true] : [],
      );
      // Before the picker has answered, there is no count to give.
      if (brought || intakes[0].left)
        expect(photosLeftIn(intakes)).toBe(count - brought);
      const online = await onlineHashes();
      for (const [index, hash] of hashes.slice(0, brought).entries())
        if (!online.includes(hash))
          expect(items.map(({ name }) => name)).toContain(`${index + 1}.jpg`);

      await fillLibrary(count);
      await Promise.all([
        queue.add(race.eventId, pickPhotos),
        queue.send(race.eventId),
      ]);
      await eventually(async () =>
        expect(await onlineHashes()).toEqual([...hashes].sort()),
      );
      expect(queue.list.state.intakes).toEqual([]);
    }),
    { numRuns: 25 },
  );
});
