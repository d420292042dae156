import { fillLibrary, uploadedTo } from './support/uploads';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { PASSWORD } from '../../backend/test/support/clients';
import { signIn } from '../src/services/auth-service';
import { pickPhotos } from '../src/services/upload/device/pick-photos';
import {
  closeUploads,
  openUploads,
} from '../src/services/upload/running-queue';
import { hasStoredWork } from '../src/services/upload/stored-queue';
import { setOnline } from '../src/stores/connection.store';
import { useRealApi } from './support/real-api';
import { phone, refusal, resetPhone } from './support/upload-phone';

const api = useRealApi({ RUN_JOBS: 'false' });

test('through drops, lost replies, server errors and kills, each photo arrives once and leaves no file', async () => {
  const race = await api.race();
  await signIn({ email: `${race.userId}@example.com`, password: PASSWORD });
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
      await closeUploads();
      resetPhone();
      race.eventId = await api.website.event({ [race.userId]: 'photographer' });
      const hashes = await fillLibrary(count);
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
      await queue.add(race.eventId, await pickPhotos());
      await queue.send(race.eventId);

      // A kill leaves the disk as it was at that instant, whatever the app did next.
      let atKill;
      phone.onWrite = () => {
        if (!atKill && kills.length && --kills[0] === 0) {
          kills.shift();
          atKill = [
            new Map(phone.disk),
            { ...AsyncStorage['__INTERNAL_MOCK_STORAGE__'] },
          ];
        }
      };
      const shelvedFiles = () =>
        [...phone.disk.keys()].filter((uri) => uri.includes('documents'));
      while (atKill || shelvedFiles().length) {
        await new Promise((resolve) => setTimeout(resolve, 5));
        if (atKill) {
          await closeUploads();
          [phone.disk, AsyncStorage['__INTERNAL_MOCK_STORAGE__']] = atKill;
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
      const stored = (await uploadedTo(race)).map((photo) => photo.sha256);
      expect(stored.sort()).toEqual([...hashes].sort());
      // Only a kill can send a photo's bytes again after they arrived.
      if (!killed) expect(arrivals).toHaveLength(count);
    }),
    { numRuns: 30 },
  );
});
