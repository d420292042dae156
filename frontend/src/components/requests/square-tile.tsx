import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';
import { radius, useColors } from '@/styles/theme';

interface SquareTileProps extends Omit<PressableProps, 'style'> {
  children: ReactNode;
}

/** As wide as its parent, with its content centred. */
export function SquareTile(props: SquareTileProps) {
  const backgroundColor = useColors().surfaceVariant;
  return (
    <Pressable
      role={props.onPress ? 'button' : undefined}
      focusable={!!props.onPress}
      accessible={!!props.onPress}
      {...props}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor },
        pressed && props.onPress && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.7 },
});
