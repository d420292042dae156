import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { FRESH_MS } from '@/hooks/today/use-arrivals';
import { radius } from '@/styles/theme';

const FADE_MS = 1_000;

interface ArrivalWashProps {
  color: string;
}

/** The ground of a row that has just arrived. It fades, which is no motion. */
export function ArrivalWash({ color }: ArrivalWashProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const reduceMotion = ReduceMotion.Never;
    const fade = withTiming(0, { duration: FADE_MS, reduceMotion });
    opacity.set(withDelay(FRESH_MS - FADE_MS, fade, reduceMotion));
  }, [opacity]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.wash, { backgroundColor: color }, fading]} />
  );
}

const styles = StyleSheet.create({
  wash: { ...StyleSheet.absoluteFill, borderRadius: radius.card },
});
