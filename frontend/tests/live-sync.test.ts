import { HOUR_MS, MINUTE_MS } from '@event-photo-sales/contract';
import { useQuery } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act } from '@testing-library/react-native';
import { claimAccountStorage } from '@/services/account-storage';
import { http } from '@/services/http';
import { storedCacheOf } from '@/services/query-cache';
import { setOnline } from '@/stores/connection.store';
import { useLive } from '@/stores/live/live.store';
import { simulateApi } from './support/simulated-api';
import { openPhone, START, useFakeClock, wait } from './support/live-phone';

useFakeClock();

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

test('a refresh that shows a row which the stream never brings replaces the pages', async () => {
  const api = simulateApi();
  for (let sale = 0; sale < 30; sale++) api.commit('sale', 100, START - sale);
  const phone = openPhone(api);
  await phone.flow(1_000);
  const pageSize = phone.now().feed.data.length;
  await act(async () => phone.now().feed.loadMore());
  await phone.flow(500);
  api.commit('sale', 249);
  await act(async () => void phone.now().feed.refetch());
  while (api.inFlight.length) api.step();
  await wait(2_500);
  const { day, feed } = phone.now();
  expect([day.data.net, feed.data[0].net]).toEqual(['32.49', '2.49']);
  expect(feed.data).toHaveLength(pageSize);
});

test('older pages are not stored with their day', async () => {
  const api = simulateApi();
  for (let sale = 0; sale < 30; sale++) api.commit('sale', 100, START - sale);
  const phone = openPhone(api);
  await phone.flow(1_000);
  const { feed, nextCursor } = phone.now().day.data;
  await act(async () => phone.now().feed.loadMore());
  await phone.flow(500);
  expect(phone.now().feed.data.length).toBeGreaterThan(feed.length);

  await claimAccountStorage({ id: 'lea' } as never);
  const stored = storedCacheOf('lea');
  await persistQueryClientSave({ ...stored, queryClient: phone.client });
  const { clientState } = await stored.persister.restoreClient();
  const day = clientState.queries[0].state.data;
  expect(day).toMatchObject({ feed, nextCursor });
  expect(day).not.toHaveProperty('older');
});

test('back at the top, a long feed lets its later pages go, unless they could not be read again', async () => {
  const api = simulateApi();
  for (let sale = 0; sale < 320; sale++) api.commit('sale', 100, START - sale);
  const phone = openPhone(api);
  await phone.flow(1_000);
  const firstPage = phone.now().feed.data;
  while (phone.now().feed.hasMore) {
    await act(async () => phone.now().feed.loadMore());
    await phone.flow(250);
  }
  const release = async () => {
    phone.now().feed.release();
    await wait(0);
  };
  await act(async () => setOnline(false));
  await release();
  expect(phone.now().feed.data).toHaveLength(320);
  await act(async () => setOnline(true));
  await release();
  expect(phone.now().feed).toMatchObject({ data: firstPage, hasMore: true });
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
