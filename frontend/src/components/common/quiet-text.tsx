import { Text, type TextProps } from 'react-native-paper';
import { useColors } from '@/styles/theme';

/** Secondary text. */
export function QuietText({ style, ...props }: TextProps<never>) {
  const color = useColors().onSurfaceVariant;
  return <Text variant="bodyMedium" {...props} style={[{ color }, style]} />;
}
