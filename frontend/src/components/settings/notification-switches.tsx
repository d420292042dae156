import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { HelperText, Switch, Text } from 'react-native-paper';
import { useT } from '../../i18n/locale';
import { askToNotify } from '../../services/live/notification-permission';
import {
  type NotificationPrefs,
  usePreferences,
} from '../../stores/preferences.store';
import { space, TOUCH_TARGET } from '../../styles/theme';
import { QuietText } from '../common/quiet-text';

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
    if (on) setRefused(!(await askToNotify().catch(() => false)));
  }

  return (
    <View>
      {TYPES.map((type) => (
        <View key={type} style={styles.row}>
          {/* The words widen the switch's target; a screen reader meets the switch alone. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={({ pressed }) => [styles.words, pressed && styles.pressed]}
            onPress={() => choose(type, !notifications[type])}
          >
            <Text variant="bodyLarge">{t(`settings.types.${type}.title`)}</Text>
            <QuietText>{t(`settings.types.${type}.hint`)}</QuietText>
          </Pressable>
          <Switch
            aria-label={t(`settings.types.${type}.title`)}
            accessibilityHint={t(`settings.types.${type}.hint`)}
            hitSlop={space.md}
            value={notifications[type]}
            onValueChange={(on) => choose(type, on)}
          />
        </View>
      ))}
      {refused && (
        <HelperText type="error" role="alert" padding="none">
          {t('settings.refused')}
        </HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
  pressed: { opacity: 0.6 },
});
