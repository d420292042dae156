import { useState } from 'react';
import { View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { reported } from '@/services/error-reporter';
import { askToNotify } from '@/services/live/notification-permission';
import {
  type NotificationPrefs,
  usePreferences,
} from '@/stores/preferences.store';
import { SwitchRow } from '@/components/common/switch-row';

type AlertType = keyof NotificationPrefs;
const TYPES: AlertType[] = ['sale', 'request', 'bravo', 'online'];

export function NotificationSwitches() {
  const t = useT();
  const notifications = usePreferences(
    (preferences) => preferences.notifications,
  );
  const [refused, setRefused] = useState(false);

  async function choose(type: AlertType, on: boolean): Promise<void> {
    usePreferences.setState((preferences) => ({
      notifications: { ...preferences.notifications, [type]: on },
    }));
    if (on)
      setRefused(!(await askToNotify().catch(reported('Asking to notify'))));
  }

  return (
    <View>
      {TYPES.map((type) => (
        <SwitchRow
          key={type}
          label={t(`settings.types.${type}.title`)}
          hint={t(`settings.types.${type}.hint`)}
          value={notifications[type]}
          onChange={(on) => choose(type, on)}
        />
      ))}
      {refused && (
        <HelperText type="error" role="alert" padding="none">
          {t('settings.refused')}
        </HelperText>
      )}
    </View>
  );
}
