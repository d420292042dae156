import { StyleSheet, Text, View } from 'react-native';
import { mapColors } from '@/styles/map-colors';
import { fontSize, radius, TOUCH_TARGET } from '@/styles/theme';
import type { MapMarker } from './map-scene';

interface MarkerDiscProps {
  marker: MapMarker;
}

/** For every map. It uses no theme hook, since a web view has no provider. */
export function MarkerDisc({
  marker: { kind, label, color },
}: MarkerDiscProps) {
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.disc, styles[kind], { borderColor: color }]}>
        {kind !== 'point' && (
          <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    backgroundColor: mapColors.paper,
    boxShadow: mapColors.shadow,
  },
  spot: { minWidth: 32, height: 32, borderRadius: radius.pill },
  teammate: { minWidth: 32, height: 28, paddingHorizontal: 3, borderRadius: 6 },
  point: { width: 18, height: 18, borderWidth: 5, borderRadius: radius.pill },
  label: { fontSize: fontSize.small, fontWeight: '700', color: mapColors.ink },
});
