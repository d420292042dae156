import {
  dayBounds,
  dayOf,
  MINUTE_MS,
  toInstant,
} from '@event-photo-sales/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ok } from '../../backend/test/support/clients';
import { setOnline } from '@/stores/connection.store';
import { useLive } from '@/stores/live/live.store';
import { useAppState } from './support/app-state';
import { device, zoneAt } from './support/device';
import { openApp, openAppAs } from './support/open-app';
import { rowsBecome } from './support/screen';
import { total, useLiveApp } from './support/live-app';

const { api, liveRace } = useLiveApp();
const moveApp = useAppState();

/** Keeps the app's stream from opening again, as in a suspended app or a tunnel. */
async function cutNetwork() {
  device.apiUrl = 'http://127.0.0.1:0';
  await act(async () => setOnline(false));
  await waitFor(() => expect(useLive.getState().connected).toBe(false));
}

test('a sale made while the app sleeps is in the total, the curve and the feed on return', async () => {
  const { sell } = await liveRace();
  await moveApp('background');
  await cutNetwork();
  await sell();
  device.apiUrl = api.url;
  await moveApp('active');
  await total('€12.49');
  await screen.findByText('Live');
  await rowsBecome(1);
  await screen.findByLabelText(/Net through the day.*€12\.49/);
});

test('a new password ends the stream, and with it the session', async () => {
  const { userId } = await liveRace();
  await ok(
    api.website.put(`/website/users/${userId}`, {
      email: `${userId}@example.com`,
      displayName: 'Léa',
      locale: 'en',
      password: 'another one entirely',
    }),
  );
  expect(await screen.findByText('Try the demo')).toBeTruthy();
});

test('what arrived live is in the stored day, which opens offline and is not called live', async () => {
  const { sell, userId } = await liveRace();
  await sell();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`account/${userId}/queries`)).toContain(
      '12.49',
    ),
  );
  screen.unmount();
  device.apiUrl = 'http://127.0.0.1:0';
  openApp();
  await screen.findByText(/Offline · last updated \d\d:\d\d/);
  await total('€12.49');
  expect(screen.queryByText('Live')).toBeNull();
});

test.each(['online', 'offline'])(
  'opened at 23:59 and resumed at 00:01 %s, a new day starts at 0',
  async (network) => {
    const { userId, eventId, photoId } = await api.race();
    const midnight = dayBounds(
      dayOf(Date.now(), device.timeZone),
      device.timeZone,
    ).start;
    await api.website.order(eventId, [photoId], {
      createdAt: toInstant(midnight - 5 * MINUTE_MS),
    });
    // Live events are paced by the clock, so it runs, but too slowly to reach midnight by itself.
    const start = performance.now();
    const from = (at) => () =>
      at + Math.floor((performance.now() - start) / 10);
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(from(midnight - MINUTE_MS));
    try {
      await openAppAs(userId);
      await total('€20.62');
      await rowsBecome(1);
      await moveApp('background');
      if (network === 'offline') await cutNetwork();
      clock.mockImplementation(from(midnight + MINUTE_MS));
      await moveApp('active');
      await total('€0.00');
      await rowsBecome(0);
    } finally {
      clock.mockRestore();
    }
  },
);

test("the day follows the phone's zone", async () => {
  const { sell } = await liveRace();
  await sell({ createdAt: toInstant(Date.now() - 11 * 60 * MINUTE_MS) });
  await total('€12.49');
  // Where it is now about 06:00, that sale was yesterday's.
  device.timeZone = zoneAt(6);
  await total('€0.00');
});
