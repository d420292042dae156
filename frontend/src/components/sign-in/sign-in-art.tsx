import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, type StyleProp, View, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { type AppTheme, radius } from '@/styles/theme';
import { PhotoFan } from './photo-fan';

const PRINT_SIZE = { least: 70, most: 320 };

const RIDGES = [
  'M0 46 14 24 23 36 38 8 52 34 61 25 74 42 88 14 100 32V100H0Z',
  'M0 58 10 50 27 68 44 48 60 66 79 46 100 64V100H0Z',
  'M0 80Q25 66 52 80T100 76V100H0Z',
];

interface SignInArtProps {
  style: StyleProp<ViewStyle>;
}

/** Decoration: screen readers skip it. */
export function SignInArt({ style }: SignInArtProps) {
  const { dark, colors } = useTheme<AppTheme>();
  const { top } = useSafeAreaInsets();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const size = Math.min(room.width * 0.43, room.height * 0.72, PRINT_SIZE.most);
  return (
    <View aria-hidden style={[styles.art, style]}>
      <LinearGradient
        colors={dark ? colors.heroGradient : colors.brandGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.ridges}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          {RIDGES.map((ridge) => (
            <Path
              key={ridge}
              d={ridge}
              fill={dark ? colors.ink : colors.heroGradient[1]}
              opacity={0.17}
            />
          ))}
        </Svg>
      </View>
      <View
        style={[styles.stage, { top }]}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {size >= PRINT_SIZE.least && <PhotoFan size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: radius.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  art: { overflow: 'hidden' },
  ridges: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '48%' },
});
