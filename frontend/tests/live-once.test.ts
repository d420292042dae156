import { MINUTE_MS } from '@event-photo-sales/contract';
import { act } from '@testing-library/react-native';
import fc from 'fast-check';
import { useLive } from '@/stores/live/live.store';
import { simulateApi } from './support/simulated-api';
import {
  DATE,
  openPhone,
  START,
  useFakeClock,
  ZONE,
} from './support/live-phone';

useFakeClock();

const moneyIds = (rows) =>
  rows.filter((row) => row.kind !== 'bravo').map((row) => row.id);
const bravosIn = (rows) =>
  rows.reduce((total, row) => total + (row.count ?? 0), 0);

test("any order of pushes, repeats, refreshes, pages and reconnections ends on the server's day, and never counts twice", async () => {
  const row = fc.tuple(
    fc.constantFrom('sale', 'sale', 'refund', 'bravo'),
    fc.integer({ min: 1, max: 9_999 }),
    // Minutes late: some belong to yesterday, some deep in the feed, and many share an instant.
    fc.oneof(fc.constant(0), fc.nat(700)),
  );
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(fc.constant('commit'), row) },
    {
      weight: 4,
      arbitrary: fc.tuple(fc.constant('push'), fc.tuple(fc.nat(4), fc.nat(2))),
    },
    { weight: 5, arbitrary: fc.tuple(fc.constant('network'), fc.nat(2)) },
    {
      weight: 4,
      arbitrary: fc.tuple(
        fc.constant('wait'),
        fc.constantFrom(0, 120, 700, 2_500),
      ),
    },
    {
      weight: 3,
      arbitrary: fc.tuple(fc.constantFrom('refresh', 'loadMore', 'drop')),
    },
  );
  const scenario = fc.record({
    before: fc.array(row, { maxLength: 40, size: 'max' }),
    steps: fc.array(step, { maxLength: 80, size: 'max' }),
    filter: fc.constantFrom('all', 'all', 'sales', 'bravos'),
    replayLimit: fc.constantFrom(1, Infinity),
  });
  await fc.assert(
    fc.asyncProperty(
      scenario,
      async ({ before, steps, filter, replayLimit }) => {
        jest.setSystemTime(START);
        const api = Object.assign(simulateApi(), { replayLimit });
        const commit = ([kind, cents, late]) =>
          api.commit(kind, cents, START - late * MINUTE_MS);
        before.forEach(commit);
        const phone = openPhone(api, filter);
        const moves = {
          commit,
          push: ([count, repeat]) => api.push(count, repeat),
          network: api.step,
          wait: (ms) => jest.advanceTimersByTimeAsync(ms),
          refresh: () => void phone.now().day.refetch(),
          loadMore: () => phone.now().feed.loadMore(),
          drop: api.drop,
        };
        try {
          for (const [move, value] of steps)
            await act(async () => moves[move](value));
          await phone.flow(20_000, 1_000);
          for (let pages = 0; phone.now().feed.hasMore && pages < 30; pages++) {
            await act(async () => phone.now().feed.loadMore());
            await phone.flow(250);
          }

          const rows = api.rowsOf(ZONE, DATE);
          const { day, feed } = phone.now();
          expect(useLive.getState().connected).toBe(true);
          expect(day.data.net).toBe(api.netOf(rows));
          expect(day.data.bravoCount).toBe(bravosIn(rows));
          expect(moneyIds(feed.data)).toEqual(
            filter === 'bravos' ? [] : moneyIds(rows),
          );
          expect(bravosIn(feed.data)).toBe(
            filter === 'sales' ? 0 : bravosIn(rows),
          );

          // On the way, each total was the server's own at some moment, and no row showed twice.
          const netAt = (seq) =>
            api.netOf(rows.filter(({ id }) => Number(id.slice(4)) <= seq));
          for (const { day, feed } of phone.shown) {
            if (day.data) expect(day.data.net).toBe(netAt(day.data.seq));
            const ids = feed.data?.map(({ id }) => id) ?? [];
            expect(new Set(ids).size).toBe(ids.length);
          }
        } finally {
          phone.close();
        }
      },
    ),
    { numRuns: 150 },
  );
});
