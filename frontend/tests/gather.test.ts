import fc from 'fast-check';
import { gather } from '@/services/live/gather';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const paces = fc.constantFrom(
  { restMs: 100 },
  { quietMs: 80, longestMs: 300, restMs: 150 },
  { quietMs: 50, longestMs: 300, restMs: 400 },
);

test('every item is taken once, in order and in time, and batches rest between them', () => {
  const gaps = fc.array(fc.oneof(fc.constant(0), fc.nat(60), fc.nat(500)), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(paces, gaps, (pace, waits) => {
      const taken = [];
      const items = gather(pace, (batch) =>
        taken.push({ at: Date.now(), batch }),
      );
      const added = waits.map((ms) => {
        if (ms) jest.advanceTimersByTime(ms);
        items.add(Date.now());
        return Date.now();
      });
      jest.runAllTimers();
      expect(taken.flatMap(({ batch }) => batch)).toEqual(added);
      taken.forEach(({ at, batch }, index) => {
        const rested = (taken[index - 1]?.at ?? -Infinity) + pace.restMs;
        expect(at).toBeGreaterThanOrEqual(rested);
        expect(at).toBeLessThanOrEqual(
          Math.max(rested, batch[0] + (pace.longestMs ?? 0)),
        );
      });
    }),
    { numRuns: 1_000 },
  );
});

test('a clock that is set back holds nothing up', () => {
  const take = jest.fn();
  const items = gather({ restMs: 100 }, take);
  items.add(1);
  jest.advanceTimersByTime(10);
  jest.setSystemTime(Date.now() - 3_600_000);
  items.add(2);
  jest.advanceTimersByTime(100);
  expect(take.mock.calls).toEqual([[[1]], [[2]]]);
});

test('with timers stopped, hurrying takes what has rested', () => {
  const take = jest.fn();
  const items = gather({ quietMs: 500, longestMs: 3_000, restMs: 4_000 }, take);
  for (const item of [1, 2, 3]) {
    items.add(item);
    items.hurry();
    jest.setSystemTime(Date.now() + 2_500);
  }
  expect(take.mock.calls).toEqual([[[1]], [[2, 3]]]);
});
