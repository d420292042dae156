import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, useColors } from '@/styles/theme';
import { Icon, type IconName } from './icon';
import { PillButton } from './pill-button';

interface NoticeProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty or failed state. */
export function Notice({ icon, title, hint, action }: NoticeProps) {
  const colors = useColors();
  return (
    <View style={styles.notice}>
      <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={30} color={colors.onPrimaryContainer} />
      </View>
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {hint && (
        <Text
          variant="bodyMedium"
          style={[styles.text, { color: colors.onSurfaceVariant }]}
        >
          {hint}
        </Text>
      )}
      {action && (
        <PillButton mode="outlined" onPress={action.onPress}>
          {action.label}
        </PillButton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  disc: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { textAlign: 'center', maxWidth: 360 },
});
