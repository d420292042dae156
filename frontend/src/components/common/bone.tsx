import { useEffect } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Text, type TextProps } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { space, useColors } from '@/styles/theme';

interface BoneProps {
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** A piece of a skeleton: it holds the place of something that is loading. */
export function Bone({ color, style }: BoneProps) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        styles.bone,
        { backgroundColor: color ?? colors.surfaceVariant },
        style,
        pulse,
      ]}
    />
  );
}

interface TextBoneProps {
  variant: TextProps<never>['variant'];
  width: DimensionValue;
  color?: string;
}

/** Exactly as tall as a line of that text, at any text size. */
export function TextBone({ variant, width, color }: TextBoneProps) {
  return (
    <View aria-hidden style={{ width }}>
      <Text variant={variant}>{'\u00a0'}</Text>
      <Bone color={color} style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: space.xs },
  line: { position: 'absolute', left: 0, right: 0, top: '18%', bottom: '18%' },
});
