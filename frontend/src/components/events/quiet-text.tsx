import { Text, type TextProps } from 'react-native-paper';
import { useColors } from '../../styles/theme';

/** A caption or a detail beside the main text. */
export function QuietText({ style, ...props }: TextProps<never>) {
  return (
    <Text
      variant="bodyMedium"
      {...props}
      style={[{ color: useColors().onSurfaceVariant }, style]}
    />
  );
}
