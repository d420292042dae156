import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { radius, TOUCH_TARGET } from '../../styles/theme';

/** Paper's button, tall enough for a thumb. */
export function PillButton({ style, contentStyle, ...props }: ButtonProps) {
  return (
    <Button
      {...props}
      style={[styles.pill, style]}
      contentStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill },
  content: { minHeight: TOUCH_TARGET },
});
