import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { space, useColors } from '@/styles/theme';
import { Card } from './card';
import { Icon } from './icon';

interface ChoosableCardProps {
  /** It is the one that the second pane shows. */
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A list's row that opens a detail. */
export function ChoosableCard({
  selected,
  onPress,
  children,
}: ChoosableCardProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-selected={selected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Card
        style={[
          styles.card,
          { borderColor: selected ? colors.primary : colors.surface },
        ]}
      >
        <View style={styles.text}>{children}</View>
        <Icon name="chevron-right" color={colors.onSurfaceVariant} />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: space.md, marginBottom: space.sm },
  pressed: { opacity: 0.6 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: space.md - 2,
    paddingRight: space.xs,
    borderWidth: 2,
  },
  text: { flex: 1, gap: 2 },
});
