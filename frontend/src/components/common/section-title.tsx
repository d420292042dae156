import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { fontSize, HEADING_MAX_SCALE } from '@/styles/theme';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({ children }: SectionTitleProps) {
  return (
    <Text
      role="heading"
      variant="titleMedium"
      maxFontSizeMultiplier={HEADING_MAX_SCALE}
      style={styles.title}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { fontSize: fontSize.heading } });
