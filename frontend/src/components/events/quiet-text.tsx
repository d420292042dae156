import type { ComponentProps } from 'react';
import { Text } from 'react-native-paper';
import { useColors } from '../../styles/theme';

/** A caption or a detail beside the main text. */
export function QuietText({
  style,
  ...props
}: ComponentProps<typeof Text<never>>) {
  return (
    <Text
      variant="bodyMedium"
      {...props}
      style={[{ color: useColors().onSurfaceVariant }, style]}
    />
  );
}
