import { StyleSheet, View } from 'react-native';
import { type ButtonProps, Text } from 'react-native-paper';
import { fontSize, INPUT_HEIGHT, space, useColors } from '@/styles/theme';
import { PillButton } from '@/components/common/pill-button';

interface EntryButtonProps extends ButtonProps {
  hint: string;
  children: string;
}

export function EntryButton({ hint, children, ...props }: EntryButtonProps) {
  const colors = useColors();
  return (
    <View style={styles.entry}>
      <PillButton
        {...props}
        accessibilityLabel={children}
        // Its label is one line, which must fit a small phone.
        maxFontSizeMultiplier={1.6}
        style={{ borderColor: colors.primary }}
        contentStyle={styles.content}
        labelStyle={styles.label}
      >
        {children}
      </PillButton>
      <Text
        variant="bodySmall"
        style={[styles.hint, { color: colors.onSurfaceVariant }]}
      >
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.xs, marginTop: space.xs },
  content: { minHeight: INPUT_HEIGHT },
  label: { fontSize: fontSize.body, fontWeight: '700' },
  hint: { textAlign: 'center', letterSpacing: 0 },
});
