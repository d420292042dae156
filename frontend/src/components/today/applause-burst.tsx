import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useOneShot } from '@/hooks/today/use-one-shot';
import { Icon } from '@/components/common/icon';

const DEGREES = [-170, -140, -110, -75, -45, -15];
const HAND = 14;

interface ApplauseBurstProps {
  color: string;
}

interface HandProps extends ApplauseBurstProps {
  progress: SharedValue<number>;
  degrees: number;
  reach: number;
}

function Hand({ color, progress, degrees, reach }: HandProps) {
  const angle = (degrees * Math.PI) / 180;
  const flight = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * reach * progress.get() },
      { translateY: Math.sin(angle) * reach * progress.get() },
      { scale: 0.5 + 0.6 * progress.get() },
    ],
  }));
  return (
    <Animated.View style={[styles.hand, flight]}>
      <Icon name="hand-clap" size={HAND} color={color} />
    </Animated.View>
  );
}

/** Small hands fly from the middle of its parent, once. Key it by the bravo. */
export function ApplauseBurst({ color }: ApplauseBurstProps) {
  const progress = useOneShot(1_200);
  return (
    <View testID="applause-burst" style={styles.origin}>
      {DEGREES.map((degrees, index) => (
        <Hand
          key={degrees}
          color={color}
          progress={progress}
          degrees={degrees}
          reach={index % 2 ? 40 : 30}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    pointerEvents: 'none',
  },
  hand: { position: 'absolute', left: -HAND / 2, top: -HAND / 2, width: HAND },
});
