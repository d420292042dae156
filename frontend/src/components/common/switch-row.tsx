import { Pressable, StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';
import { isStrayChange } from '@/stores/tap.store';
import { space, TOUCH_TARGET } from '@/styles/theme';
import { QuietText } from './quiet-text';

interface SwitchRowProps {
  label: string;
  hint: string;
  value: boolean;
  disabled?: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({
  label,
  hint,
  value,
  disabled,
  onChange,
}: SwitchRowProps) {
  return (
    <View style={styles.row}>
      {/* The words widen the switch's target; a screen reader meets the switch alone. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        style={({ pressed }) => [styles.words, pressed && styles.pressed]}
        onPress={() => onChange(!value)}
      >
        <Text variant="bodyLarge">{label}</Text>
        <QuietText>{hint}</QuietText>
      </Pressable>
      <Switch
        aria-label={label}
        accessibilityHint={hint}
        hitSlop={space.md}
        value={value}
        disabled={disabled}
        // A phone's switch takes its touches itself, past the guard.
        onValueChange={(on) => {
          if (!isStrayChange()) onChange(on);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
  pressed: { opacity: 0.6 },
});
