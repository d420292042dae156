import * as Notifications from 'expo-notifications';
import { say } from '../../i18n/say';

export const ALERT_CHANNEL = 'race-day';

/** Whether alerts may show. The system's prompt appears if it still can. */
export async function askToNotify(): Promise<boolean> {
  // Android 13 shows no prompt until the app has a channel.
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
    name: say('alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const current = await Notifications.getPermissionsAsync();
  if (current.granted || !current.canAskAgain) return current.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}
