import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, View, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import type { AppTheme } from '../../styles/theme';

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
    </View>
  );
}

const styles = StyleSheet.create({
  art: { overflow: 'hidden' },
  ridges: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '48%' },
});
