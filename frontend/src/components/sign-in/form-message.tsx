import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, useColors } from '@/styles/theme';
import { Icon, type IconName } from '@/components/common/icon';

interface FormMessageProps {
  text: string;
  icon: IconName;
  /** News, not the user's mistake. */
  calm?: boolean;
}

export function FormMessage({ text, icon, calm }: FormMessageProps) {
  const colors = useColors();
  const color = calm ? colors.onPrimaryContainer : colors.onErrorContainer;
  // A phone's screen reader does not read out an alert by itself.
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View
      role="alert"
      style={[
        styles.box,
        {
          backgroundColor: calm
            ? colors.primaryContainer
            : colors.errorContainer,
        },
      ]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodyMedium" style={[styles.text, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
