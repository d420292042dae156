import { fillLibrary, uploadedTo } from './support/uploads';

import axios, { AxiosError } from 'axios';
import fc from 'fast-check';
import { PASSWORD } from '../../backend/test/support/clients';
import { eventually } from '../../backend/test/support/eventually';
import { http } from '@/services/http';
import { Lane, restAfter } from '@/services/retry';
import { signIn } from '@/services/sign-in/auth-service';
import { pickPhotos } from '@/services/upload/device/pick-photos';
import { openUploads } from '@/services/upload/running-queue';
import { useRealApi } from './support/real-api';
import { phone } from './support/upload-phone';

const PACE = { firstMs: 1_000, longestMs: 8_000 };
const refused = (status, data, headers = {}, config?) =>
  new AxiosError('Refused', undefined, config, undefined, {
    status,
    data,
    headers,
    config,
  });

describe('a rest', () => {
  test('doubles up to its limit', () => {
    const rests = [1, 2, 3, 4, 5, 5_000].map((failures) =>
      restAfter(new Error(), failures, PACE),
    );
    expect(rests).toEqual([1_000, 2_000, 4_000, 8_000, 8_000, 8_000]);
  });

  test.each([
    [
      "the API's 503",
      refused(503, { code: 'unavailable', retryAfterSeconds: 5 }),
      5_000,
    ],
    [
      "the API's 429",
      refused(429, { code: 'too_many_requests', retryAfterSeconds: 40 }),
      40_000,
    ],
    ["a proxy's 503", refused(503, '<h1>', { 'Retry-After': '12' }), 12_000],
    [
      'a wait of years',
      refused(503, '', { 'retry-after': '999999999' }),
      3_600_000,
    ],
    ['an unreadable wait', refused(503, '', { 'retry-after': 'soon' }), 1_000],
  ])('follows %s', (_, error, ms) => {
    expect(restAfter(error, 1, PACE)).toBe(ms);
  });

  test('is never cut below what was asked by its jitter', () => {
    fc.assert(
      fc.property(
        fc.nat(20),
        fc.integer({ min: 1, max: 9 }),
        (retryAfterSeconds, failures) => {
          const error = refused(503, {
            code: 'unavailable',
            retryAfterSeconds,
          });
          const rest = restAfter(error, failures, { ...PACE, jitter: true });
          expect(rest).toBeGreaterThanOrEqual(
            Math.max(retryAfterSeconds * 1000, 500),
          );
          expect(rest).toBeLessThanOrEqual(restAfter(error, failures, PACE));
        },
      ),
    );
  });
});

describe('a lane', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  test('rests through a wake, not through a hurry, and leaves no timer when stopped', async () => {
    const life = new AbortController();
    const task = jest.fn(async () => 5_000);
    const lane = new Lane(() => task, life.signal);
    const triesAfter = async (ms) => {
      await jest.advanceTimersByTimeAsync(ms);
      return task.mock.calls.length;
    };
    lane.wake();
    expect(await triesAfter(1_000)).toBe(1);
    lane.wake();
    expect(await triesAfter(3_999)).toBe(1);
    expect(await triesAfter(1)).toBe(2);
    lane.hurry();
    expect(await triesAfter(0)).toBe(3);
    life.abort();
    await lane.drained();
    expect(jest.getTimerCount()).toBe(0);
    lane.hurry();
    expect(await triesAfter(60_000)).toBe(3);
  });
});

describe('an upload answered with 503 and a wait', () => {
  const api = useRealApi({ RUN_JOBS: 'false' });
  const wire = axios.getAdapter('http');
  const away = { code: 'unavailable', retryAfterSeconds: 0.01 };
  const awayReply = { status: 503, headers: {}, body: JSON.stringify(away) };
  afterEach(() => void (http.defaults.adapter = wire));

  async function sendOne() {
    const race = await api.race();
    await signIn({ email: `${race.userId}@example.com`, password: PASSWORD });
    await fillLibrary(1);
    const queue = await openUploads(race.userId);
    await queue.add(race.eventId, pickPhotos);
    await queue.send(race.eventId);
    return { race, item: () => queue.list.state.items[0] };
  }

  test('outlasts a restart of the database', async () => {
    let refusals = 0;
    phone.network = (deliver) => {
      if (refusals) return deliver();
      http.defaults.adapter = (config) =>
        ++refusals > 20
          ? wire(config)
          : Promise.reject(refused(503, away, {}, config));
      return awayReply;
    };
    const { race, item } = await sendOne();
    await eventually(() => expect(item().state).toMatch(/done|failed/));
    expect(item().state).toBe('done');
    expect(await uploadedTo(race)).toHaveLength(1);
  });

  test('fails at the third if the API is well, so that it holds no other photo back', async () => {
    phone.network = () => awayReply;
    const { item } = await sendOne();
    await eventually(() => expect(item().failure).toBe('unavailable'));
    expect(phone.transfers).toHaveLength(3);
  });
});
