import { StyleSheet } from 'react-native';
import { IconButton, type IconButtonProps } from 'react-native-paper';
import { TOUCH_TARGET } from '../../styles/theme';

interface RoundButtonProps extends Omit<IconButtonProps, 'theme' | 'ref'> {
  accessibilityLabel: string;
}

/** Paper's icon button, large enough for a thumb and never without a label. */
export function RoundButton({ style, ...props }: RoundButtonProps) {
  return <IconButton {...props} style={[styles.button, style]} />;
}

const styles = StyleSheet.create({
  button: {
    margin: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
  },
});
