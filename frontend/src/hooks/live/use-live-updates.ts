import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { reported } from '@/services/error-reporter';
import { followAlertTaps } from '@/services/live/alert-taps';
import { scheduleCatchUp } from '@/services/live/background-catch-up';
import { cachedDays, readToday } from '@/services/live/day-cache';
import { followAlerts } from '@/services/live/live-alerts';
import { followFigures } from '@/services/live/live-figures';
import { dismissAlerts } from '@/services/live/notifier';
import type { PushChannel } from '@/services/live/push-channel';
import { createStreamChannel } from '@/services/live/stream-channel';
import { usePreferences } from '@/stores/preferences.store';
import { onSessionEnd, useIsDemo } from '@/stores/session.store';

/** Makes the app's channel. A provider above the app can put the scripted one in its place. */
export const PushChannelContext = createContext<
  (client: QueryClient) => PushChannel
>((client) => createStreamChannel(async () => (await readToday(client)).seq));

onSessionEnd(dismissAlerts);

/** Keeps figures and notifications live for as long as this account is signed in. */
export function useLiveUpdates(userId: string): void {
  const client = useQueryClient();
  const createChannel = useContext(PushChannelContext);
  const isDemo = useIsDemo();

  useEffect(() => {
    const channel = createChannel(client);
    const currencyOf = () =>
      cachedDays(client).find(({ state }) => state.data)?.state.data?.currency;
    channel.setPrefs(usePreferences.getState().notifications);
    const stops = [
      usePreferences.subscribe((next) => channel.setPrefs(next.notifications)),
      followFigures(client, channel),
      followAlerts(userId, channel, currencyOf),
      followAlertTaps(userId),
    ];
    const stop = () => stops.splice(0).forEach((each) => each());
    stops.push(onSessionEnd(stop));
    return stop;
  }, [client, createChannel, userId]);

  useEffect(() => {
    // A visitor who has left the demo should hear no more of it.
    if (!isDemo)
      scheduleCatchUp().catch(
        reported('Scheduling the catch-up', { expected: true }),
      );
  }, [isDemo]);
}
