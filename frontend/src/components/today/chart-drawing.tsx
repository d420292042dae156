import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text,
} from 'react-native-svg';
import { type AppTheme, fontSize } from '@/styles/theme';
import { type DayCurve, plotDay } from '@/utils/today/day-curve';

/** The marker may stand over the plot's sides by this much. */
const BLEED = 12;
const DASHES = '3 4';
const MAX_TEXT_SCALE = 1.3;

interface ChartDrawingProps {
  curve: DayCurve;
  size: { width: number; height: number };
  /** The reading under the finger. */
  hour: number | undefined;
  otherDay: string;
  /** Marks the curve's end while the day runs. */
  nowLabel: string | undefined;
  live: boolean;
}

export function ChartDrawing({
  curve,
  size: { width, height },
  hour,
  otherDay,
  nowLabel,
  live,
}: ChartDrawingProps) {
  const { colors, fonts } = useTheme<AppTheme>();
  const white = colors.onHero;
  const textSize =
    fontSize.caption *
    Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const bottom = height - textSize - BLEED;
  const hasYesterday = curve.yesterday.some(({ net }) => net !== 0);
  const dips = [...curve.readings, ...curve.yesterday].some(
    ({ net }) => net < 0,
  );
  // With a loss the curves start high, where the legend is.
  const top = hasYesterday && dips ? 2 * textSize : BLEED;
  const plot = plotDay(curve, { width, top, bottom });
  const now = curve.readings.at(-1)!;
  const marked = hour ? curve.readings[hour] : nowLabel && now;

  const markColor = live && !hour ? colors.live : white;

  const font = {
    fill: white,
    fontSize: textSize,
    fontFamily: fonts.bodySmall.fontFamily,
  };
  const place = (text: string, x: number) => {
    const half = text.length * textSize * 0.28;
    return { text, half, x: Math.max(half, Math.min(width - half, x)) };
  };
  const nowMark = nowLabel && place(nowLabel, plot.x(now));
  const roomy = width > 20 * textSize;
  const ticks = curve.ticks
    .filter((_, index) => roomy || index % 2 === 0)
    .map((tick) => place(tick.time, plot.x(tick)))
    .filter(
      ({ x, half }) =>
        !nowMark || Math.abs(x - nowMark.x) > half + nowMark.half + 12,
    );

  return (
    <Svg width={width + 2 * BLEED} height={height} style={styles.drawing}>
      <Defs>
        <LinearGradient id="under-curve" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={white} stopOpacity={0.35} />
          <Stop offset="1" stopColor={white} stopOpacity={0.06} />
        </LinearGradient>
      </Defs>
      <G transform={`translate(${BLEED} 0)`} strokeLinecap="round" fill="none">
        <Line
          testID="curve-axis"
          x2={width}
          y1={plot.zero}
          y2={plot.zero}
          stroke={colors.heroLine}
        />
        {hasYesterday && (
          <>
            <Path
              d={`M0 ${textSize}h17${plot.yesterday}`}
              stroke={white}
              strokeOpacity={0.7}
              strokeWidth={1.5}
              strokeDasharray={DASHES}
            />
            <Text {...font} x={24} y={textSize * 1.35}>
              {otherDay}
            </Text>
          </>
        )}
        <Path d={plot.area} fill="url(#under-curve)" />
        <Path
          d={plot.line}
          stroke={white}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {marked && (
          <G transform={`translate(${plot.x(marked)} 0)`}>
            <Line
              y1={hour ? 0 : plot.y(marked)}
              y2={bottom + 5}
              stroke={hour ? white : colors.heroLine}
            />
            <Circle cy={plot.y(marked)} r={11} fill={markColor} opacity={0.3} />
            <Circle
              testID="curve-marker"
              cy={plot.y(marked)}
              r={5.5}
              fill={markColor}
              stroke={white}
              strokeWidth={2}
            />
          </G>
        )}
        {[...ticks, ...(nowMark ? [nowMark] : [])].map((label) => (
          <Text
            {...font}
            key={label.x}
            x={label.x}
            y={height - 3}
            textAnchor="middle"
            fontWeight={label === nowMark ? '700' : '400'}
          >
            {label.text}
          </Text>
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: -BLEED, pointerEvents: 'none' },
});
