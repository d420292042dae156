import type { Plan, Spot } from '@event-photo-sales/contract';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, TOUCH_TARGET, useColors } from '@/styles/theme';
import { Icon } from '@/components/common/icon';
import { QuietText } from '@/components/common/quiet-text';
import { PassList } from './pass-list';

interface SpotSummaryProps {
  plan: Plan;
  spot: Spot;
  leading?: ReactNode;
  owner?: string;
  onPress: () => void;
}

export function SpotSummary({
  plan,
  spot,
  leading,
  owner,
  onPress,
}: SpotSummaryProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {leading}
      <View style={styles.text}>
        <View style={styles.head}>
          <Text variant="titleMedium" style={styles.name}>
            {spot.name}
            {owner && <QuietText>{` · ${owner}`}</QuietText>}
          </Text>
          <Icon name="chevron-right" color={colors.onSurfaceVariant} />
        </View>
        <PassList plan={plan} day={spot.day} passes={spot.passes} limit={3} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  text: { flex: 1, gap: 2 },
  head: { flexDirection: 'row' },
  name: { flex: 1 },
});
