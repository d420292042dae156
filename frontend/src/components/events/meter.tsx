import { clamp } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/styles/theme';

interface MeterProps {
  /** From 0 to 1. The text beside it gives the figures. */
  share: number;
}

export function Meter({ share }: MeterProps) {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <View
        style={{
          width: `${clamp(share, 0, 1) * 100}%`,
          backgroundColor: colors.secondary,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
