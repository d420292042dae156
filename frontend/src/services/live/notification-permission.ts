import * as Notifications from 'expo-notifications';
import { say } from '@/i18n/say';

export const ALERT_CHANNEL = 'race-day';

/** Without it, Android 13 shows no prompt, and an older one files alerts under "Miscellaneous". */
export const openAlertChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
    name: say('alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Whether alerts may show. The system's prompt appears if it still can. */
export async function askToNotify(): Promise<boolean> {
  await openAlertChannel();
  const current = await Notifications.getPermissionsAsync();
  if (current.granted || !current.canAskAgain) return current.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}
