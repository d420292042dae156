import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, useColors } from '@/styles/theme';

const DOT_SIZE = 32;

interface StopDotProps {
  label: string;
  /** The user's own stops are filled. */
  filled: boolean;
}

export function StopDot({ label, filled }: StopDotProps) {
  const colors = useColors();
  const look = filled
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View style={[styles.dot, look]}>
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={1.2}
        style={[styles.label, filled && { color: colors.onPrimary }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  label: { fontWeight: '700', letterSpacing: 0 },
});
