import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { HEADING_MAX_SCALE, radius, TOUCH_TARGET } from '@/styles/theme';

/** Paper's button, tall enough for a thumb. */
export function PillButton({
  style,
  contentStyle,
  labelStyle,
  ...props
}: ButtonProps) {
  return (
    <Button
      maxFontSizeMultiplier={HEADING_MAX_SCALE}
      {...props}
      labelStyle={[styles.label, labelStyle]}
      style={[styles.pill, style]}
      contentStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, maxWidth: '100%' },
  label: { flexShrink: 1 },
  content: { minHeight: TOUCH_TARGET },
});
