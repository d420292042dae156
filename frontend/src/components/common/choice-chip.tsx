import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, TOUCH_TARGET, useColors } from '@/styles/theme';

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** A filter or option. It looks 32 points tall and takes a 44-point touch. */
export function ChoiceChip({ label, selected, onPress }: ChoiceChipProps) {
  const colors = useColors();
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: selected
              ? colors.secondaryContainer
              : colors.surfaceVariant,
          },
        ]}
      >
        <Text
          variant="labelLarge"
          style={
            selected && [styles.chosen, { color: colors.onSecondaryContainer }]
          }
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingVertical: 3,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  chosen: { fontWeight: '700' },
});
