import { StyleSheet } from 'react-native';
import { IconButton, type IconButtonProps } from 'react-native-paper';
import { allowRepeat } from '@/stores/tap.store';
import { TOUCH_TARGET } from '@/styles/theme';

interface RoundButtonProps extends Omit<IconButtonProps, 'theme' | 'ref'> {
  accessibilityLabel: string;
}

/** Arrows step through days, photos and minutes: each tap counts, however quick. */
const STEPS: unknown[] = [
  'chevron-left',
  'chevron-right',
  'rewind-15',
  'fast-forward-15',
];

/** Paper's icon button, large enough for a thumb and never without a label. */
export function RoundButton({ style, onPress, ...props }: RoundButtonProps) {
  return (
    <IconButton
      {...props}
      onPress={(event) => {
        if (STEPS.includes(props.icon)) allowRepeat();
        onPress?.(event);
      }}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    margin: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
  },
});
