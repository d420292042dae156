import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useColors } from '@/styles/theme';

export function Card({ style, ...props }: ViewProps) {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[
        styles.card,
        { backgroundColor: colors.surface, boxShadow: colors.cardShadow },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, borderRadius: radius.card },
});
