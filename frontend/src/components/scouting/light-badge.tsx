import type { Light } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { Icon } from '@/components/common/icon';

const LOOKS = {
  golden: ['weather-sunset', 'warningContainer', 'onWarningContainer'],
  harsh: ['white-balance-sunny', 'primaryContainer', 'onPrimaryContainer'],
  low: ['weather-night', 'inverseSurface', 'inverseOnSurface'],
} as const;

interface LightBadgeProps {
  light: Light;
}

export function LightBadge({ light }: LightBadgeProps) {
  const t = useT();
  const colors = useColors();
  const [icon, ground, ink] = LOOKS[light];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} size={14} color={colors[ink]} />
      <Text variant="labelMedium" style={{ color: colors[ink] }}>
        {t(`scouting.light.${light}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
