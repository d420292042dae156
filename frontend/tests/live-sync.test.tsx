import { HOUR_MS, MINUTE_MS } from '@event-photo-sales/contract';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { useDay, useDayFeed } from '../src/hooks/today-queries';
import { useLiveUpdates } from '../src/hooks/use-live-updates';
import { http } from '../src/services/http';
import { createQueryClient } from '../src/services/query-cache';
import { useLive } from '../src/stores/live.store';
import { useLocalDay } from '../src/stores/local-day.store';
import { simulateApi } from './support/simulated-api';

const ZONE = 'Europe/Paris';
const DATE = '2026-06-14';
const START = Date.parse('2026-06-14T10:30:00+02:00');

beforeEach(() => jest.useFakeTimers({ now: START }));
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The app's data layer, with every state that it ever showed. */
function openPhone(api, filter = 'all', useMore = () => {}) {
  useLocalDay.setState({ timeZone: ZONE, today: DATE });
  const client = createQueryClient();
  const shown = [];
  const { result, unmount } = renderHook(
    () => {
      useLiveUpdates('lea');
      useMore();
      const state = {
        day: useDay(DATE),
        feed: useDayFeed(DATE, filter as never),
      };
      shown.push(state);
      return state;
    },
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    },
  );
  /** A good network, for that long. */
  async function flow(ms, stepMs = 250) {
    for (let spent = 0; spent < ms; spent += stepMs) {
      while (api.inFlight.length) api.step();
      api.push();
      api.heartbeat();
      await wait(stepMs);
    }
  }
  return {
    now: () => result.current,
    shown,
    flow,
    close: () => (unmount(), client.clear()),
  };
}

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

test('the first screen is one request, and 200 events cost none but one refresh of what else is shown', async () => {
  const api = simulateApi();
  const other = (path, meta) => ({
    queryKey: [path],
    queryFn: () => http.get(path).then(() => 1),
    meta,
  });
  const phone = openPhone(api, 'all', function useOthers() {
    useQuery(other('/sales', { staleOn: ['sale'] }));
    useQuery(other('/another-race', { staleOn: ['sale'], eventId: 'another' }));
    useQuery(other('/requests', { staleOn: ['request'] }));
  });
  await phone.flow(1_000);
  expect(
    api.requests.splice(0).filter((path) => path.startsWith('/today')),
  ).toEqual(['/today']);

  for (let sale = 0; sale < 200; sale++) {
    api.commit('sale', 1249);
    await phone.flow(5, 5);
  }
  await phone.flow(5_000);
  expect(phone.now().day.data).toMatchObject({
    net: '2498.00',
    salesCount: 200,
  });
  expect(api.requests).toEqual(['/sales']);
  expect(phone.now().day.data.feed).toHaveLength(100);
  expect(phone.now().feed.hasMore).toBe(true);
});

test('loaded pages outlast a refresh', async () => {
  const api = simulateApi();
  for (let sale = 0; sale < 30; sale++) api.commit('sale', 100, START - sale);
  const phone = openPhone(api);
  await phone.flow(1_000);
  await act(async () => phone.now().feed.loadMore());
  api.commit('sale', 100);
  await act(async () => void phone.now().feed.refetch());
  await phone.flow(5_000);
  expect(phone.now().feed.data).toHaveLength(25);
});

test('a silent connection is noticed, and reconnections back off', async () => {
  const api = simulateApi();
  const phone = openPhone(api);
  await phone.flow(1_000);
  const heardAt = Date.now();
  await wait(26_000);
  expect([useLive.getState().connected, api.connections]).toEqual([false, 2]);
  expect(heardAt - phone.now().day.updatedAt).toBeGreaterThanOrEqual(0);

  for (let tenth = 0; tenth < 600; tenth++) {
    api.drop();
    await wait(100);
  }
  expect(api.connections).toBeGreaterThan(5);
  expect(api.connections).toBeLessThan(12);
  api.commit('sale', 1249);
  await phone.flow(31_000, 1_000);
  expect([useLive.getState().connected, phone.now().day.data.net]).toEqual([
    true,
    '12.49',
  ]);
});

test('after a restored backup the day goes back, and counts new sales', async () => {
  const api = simulateApi();
  [1, 2, 3].forEach(() => api.commit('sale', 1000));
  const phone = openPhone(api);
  await phone.flow(1_000);
  api.log.length = 1;
  api.drop();
  await phone.flow(5_000);
  api.commit('sale', 249);
  await phone.flow(500);
  expect(phone.now().day.data.net).toBe('12.49');
});

test('the curve gains its hour with no request, and a sale dated ahead moves into it', async () => {
  jest.setSystemTime(START + 28 * MINUTE_MS);
  const api = simulateApi();
  api.commit('sale', 1000);
  const phone = openPhone(api);
  await phone.flow(1_000);
  api.commit('sale', 249, START + 31 * MINUTE_MS);
  await phone.flow(3 * MINUTE_MS, 5_000);
  expect(phone.now().day.data.curve.slice(-3)).toEqual([
    { at: '2026-06-14T07:00:00.000Z', net: '0.00' },
    { at: '2026-06-14T08:00:00.000Z', net: '10.00' },
    { at: '2026-06-14T09:00:00.000Z', net: '12.49' },
  ]);
  expect(api.requests).toEqual(['/today']);
});

test("yesterday's figure is read again while it can move, and when a late order changes it", async () => {
  const api = simulateApi();
  const curve = [{ at: '2026-06-13T08:00:00.000Z', net: '50.00' }];
  api.yesterday = { curve, netAtSameTime: '20.00' };
  const phone = openPhone(api);
  await phone.flow(1_000);
  api.yesterday = { curve, netAtSameTime: '50.00' };
  await phone.flow(5 * MINUTE_MS, 5_000);
  expect(phone.now().day.data.yesterday.netAtSameTime).toBe('50.00');
  expect(api.requests).toHaveLength(2);

  api.yesterday = { curve, netAtSameTime: '60.00' };
  api.commit('sale', 1000, START - 25 * HOUR_MS);
  await phone.flow(3_000);
  expect(phone.now().day.data).toMatchObject({
    net: '0.00',
    yesterday: { netAtSameTime: '60.00' },
  });
  expect(useLive.getState().lastSale).toBeUndefined();
});
