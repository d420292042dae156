import { newestFirst } from '@event-photo-sales/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import fc from 'fast-check';
import { ok } from '../../backend/test/support/clients';
import { navigationRef } from '@/navigation/routes';
import { plotDay, readDay } from '@/utils/today/day-curve';
import { holdFeed } from '@/utils/today/held-feed';
import { openAppAs } from './support/open-app';
import { useRealApi } from './support/real-api';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: 'light' },
}));

const api = useRealApi();

test('a sale that lands is felt, a refund is not, and a route opens the order', async () => {
  const { userId, eventId, photoId } = await api.race();
  const earlier = await api.website.order(eventId, [photoId]);
  await openAppAs(userId);
  await screen.findByText('Live');
  await api.website.refund(earlier, '1.00');
  await screen.findByText('Refund');
  expect(impactAsync).not.toHaveBeenCalled();

  const orderId = await api.website.order(eventId, [photoId], {
    paymentMethod: 'apple_pay',
  });
  await screen.findByText('€40.24');
  await waitFor(() =>
    expect(jest.mocked(impactAsync).mock.calls).toEqual([['light']]),
  );

  act(() =>
    navigationRef.navigate('Tabs', { screen: 'Today', params: { orderId } }),
  );
  expect(await screen.findByText('Apple Pay')).toBeTruthy();
});

test.each([
  ['2025-03-30', 23, 5],
  ['2025-03-31', 24, 6],
  ['2025-10-26', 25, 7],
  ['2025-10-27', 24, 6],
])('%s in Paris is drawn over %i hours', async (date, hours, hoursToSix) => {
  const { app } = await api.race();
  const { readings, yesterday, ticks } = readDay(
    await ok(app.get(`/today?timeZone=Europe/Paris&date=${date}`)),
  );
  expect(readings).toHaveLength(hours + 1);
  expect(readings.at(-1)).toMatchObject({ along: 1, time: '24:00' });
  expect(ticks[1]).toEqual({ time: '06:00', along: hoursToSix / hours });
  expect(readings[hoursToSix]).toMatchObject(ticks[1]);
  expect(yesterday).toContainEqual({ ...ticks[1], net: 0 });
  const places = yesterday.map(({ along }) => along);
  expect(places).toEqual([...new Set(places)].sort((a, b) => a - b));
});

test('the curve never passes its points, and stays in its box', () => {
  const nets = fc.array(fc.integer({ min: -1e8, max: 1e8 }), {
    minLength: 2,
    maxLength: 25,
  });
  fc.assert(
    fc.property(nets, (values) => {
      const readings = [0, ...values].map((net, hour) => ({
        along: hour / 25,
        time: '',
        net,
      }));
      const plot = plotDay(
        { readings, yesterday: [], ticks: [] },
        { width: 300, top: 10, bottom: 100 },
      );
      const segments = plot.line.split('C').slice(1);
      expect(segments).toHaveLength(values.length);
      // A Bézier segment lies between its control points.
      segments.forEach((segment, index) => {
        const [, first, , second] = segment.split(',').map(Number);
        const ends = [readings[index], readings[index + 1]].map(plot.y);
        expect(Math.min(first, second)).toBeGreaterThan(
          Math.max(10, Math.min(...ends)) - 0.01,
        );
        expect(Math.max(first, second)).toBeLessThan(
          Math.min(100, Math.max(...ends)) + 0.01,
        );
      });
    }),
  );
});

test('a held feed keeps every row in place, and each other row is either appended or counted', () => {
  const seconds = fc.uniqueArray(fc.integer({ min: 10, max: 59 }));
  const feedOf = (values) =>
    values
      .map((second) => ({
        kind: 'sale',
        id: `${second}`,
        createdAt: `2026-06-13T10:00:${second}Z`,
      }))
      .sort(newestFirst);
  fc.assert(
    fc.property(seconds, seconds, (before, added) => {
      const held = feedOf(before);
      const latest = feedOf([...new Set([...before, ...added])]);
      const { rows, unseen } = holdFeed(held, latest);
      expect(rows.slice(0, held.length)).toEqual(held);
      expect(rows).toEqual([...rows].sort(newestFirst));
      expect(new Set(rows.map(({ id }) => id)).size + unseen).toBe(
        latest.length,
      );
      expect(rows.at(-1)).toEqual(latest.at(-1));
    }),
  );
});
