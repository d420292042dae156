import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { useT } from '@/i18n/locale';
import { radius, space, useColors } from '@/styles/theme';
import { Icon, type IconName } from '@/components/common/icon';

const SPRING = { damping: 15, stiffness: 110, mass: 1 };
/** Below this size the tags would hide the runners. */
const LEAST_TAGGED_SIZE = 120;

/** Places are in sizes of the middle print, from its centre. */
const PRINTS = [
  {
    source: require('@assets/sign-in/left.jpg') as number,
    x: -0.64,
    y: 0.1,
    turn: -10,
    scale: 0.8,
  },
  {
    source: require('@assets/sign-in/right.jpg') as number,
    x: 0.64,
    y: 0.1,
    turn: 10,
    scale: 0.8,
  },
  {
    source: require('@assets/sign-in/middle.jpg') as number,
    x: 0,
    y: 0,
    turn: 0,
    scale: 1,
  },
];

interface ArrivalProps {
  x: number;
  y: number;
  turn?: number;
  /** Pops up in place after this long, where a print slides out from the centre. */
  popAfterMs?: number;
  children: ReactNode;
}

/** Reanimated skips the motion when the system asks for less. */
function Arrival({ x, y, turn = 0, popAfterMs, children }: ArrivalProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withDelay(popAfterMs ?? 150, withSpring(1, SPRING));
  }, [progress, popAfterMs]);
  const motion = useAnimatedStyle(() => {
    const way = popAfterMs ? 1 : progress.value;
    return {
      transform: [
        { translateX: x * way },
        { translateY: y * way },
        { rotate: `${turn * way}deg` },
        { scale: popAfterMs ? progress.value : 1 },
      ],
    };
  });
  return (
    <Animated.View style={[styles.placed, motion]}>{children}</Animated.View>
  );
}

interface TagProps {
  icon: IconName;
  color: string;
  label: string;
}

function Tag({ icon, color, label }: TagProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: colors.surface, boxShadow: colors.cardShadow },
      ]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text
        variant="labelLarge"
        allowFontScaling={false}
        style={styles.tagLabel}
      >
        {label}
      </Text>
    </View>
  );
}

interface PhotoFanProps {
  /** The side of the middle print. */
  size: number;
}

/** Three prints fan out, then one sells and one is applauded: the app in two seconds. */
export function PhotoFan({ size }: PhotoFanProps) {
  const t = useT();
  const colors = useColors();
  const frame = {
    padding: size * 0.028,
    borderRadius: size * 0.08,
    backgroundColor: colors.paper,
    boxShadow: `0 ${size * 0.05}px ${size * 0.14}px ${colors.heroChip}`,
  };
  return (
    <>
      {PRINTS.map(({ source, x, y, turn, scale }) => (
        <Arrival key={x} x={x * size} y={y * size} turn={turn}>
          <View style={[frame, { width: size * scale, height: size * scale }]}>
            <Image
              source={source}
              alt=""
              style={[styles.photo, { borderRadius: size * 0.055 }]}
            />
          </View>
        </Arrival>
      ))}
      {size >= LEAST_TAGGED_SIZE && (
        <>
          <Arrival x={size * 0.56} y={size * -0.47} popAfterMs={650}>
            <Tag
              icon="check-circle"
              color={colors.gain}
              label={t('signIn.sold')}
            />
          </Arrival>
          <Arrival x={size * -0.56} y={size * 0.52} popAfterMs={1000}>
            <Tag
              icon="hand-clap"
              color={colors.applause}
              label={t('signIn.bravos')}
            />
          </Arrival>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  photo: { flex: 1 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
  tagLabel: { fontWeight: '700' },
});
