import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useDay, useDayFeed } from '@/hooks/today/today-queries';
import { useLiveUpdates } from '@/hooks/live/use-live-updates';
import { createQueryClient } from '@/services/query-cache';
import { useLocalDay } from '@/stores/local-day.store';

export const ZONE = 'Europe/Paris';
export const DATE = '2026-06-14';
export const START = Date.parse('2026-06-14T10:30:00+02:00');

/** Time stands at `START` until a test moves it, and the app's jitter is the same in every run. */
export function useFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: START });
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
  });
  afterEach(() => {
    jest.mocked(Math.random).mockRestore();
    jest.useRealTimers();
  });
}

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The app's data layer, with every state that it ever showed. */
export function openPhone(api, filter = 'all', useMore = () => {}) {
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
    client,
    shown,
    flow,
    close: () => (unmount(), client.clear()),
  };
}
