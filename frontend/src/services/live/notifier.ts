import * as Notifications from 'expo-notifications';
import type { Alert } from './describe-alert';
import { ALERT_CHANNEL, openAlertChannel } from './notification-permission';

type AlertData = Pick<Alert, 'userId' | 'target' | 'quiet'>;

const dataOf = ({ request }: Notifications.Notification) =>
  request.content.data as Partial<AlertData>;

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async (notification) => {
    const loud = !dataOf(notification).quiet;
    return {
      shouldShowBanner: loud,
      shouldPlaySound: loud,
      shouldShowList: true,
      shouldSetBadge: false,
    };
  },
});

export async function showAlert(alert: Alert): Promise<void> {
  const { id, title, body, ...data } = alert;
  await openAlertChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: !alert.quiet,
      // The handler has no say in the background, where iOS would light the screen for each update.
      interruptionLevel: alert.quiet ? 'passive' : 'active',
    },
    trigger: { channelId: ALERT_CHANNEL },
  });
}

export const dismissAlerts = (): Promise<void> =>
  Notifications.dismissAllNotificationsAsync();

/** Also told of the tap that started the app. */
export function onAlertTap(listener: (alert: AlertData) => void): () => void {
  const onResponse = (response: Notifications.NotificationResponse | null) => {
    const data = response && dataOf(response.notification);
    if (!data?.target) return;
    Notifications.clearLastNotificationResponse();
    listener(data as AlertData);
  };
  onResponse(Notifications.getLastNotificationResponse());
  const taps =
    Notifications.addNotificationResponseReceivedListener(onResponse);
  return () => taps.remove();
}
