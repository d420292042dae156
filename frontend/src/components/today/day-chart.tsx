import type { TodayView } from '@event-photo-sales/contract';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useIsLive } from '@/hooks/live/use-is-live';
import { useScrub } from '@/hooks/today/use-scrub';
import { useT } from '@/i18n/locale';
import { feelTick } from '@/services/haptics';
import { radius, space, useColors } from '@/styles/theme';
import { isRunning, nearestHour, readDay } from '@/utils/today/day-curve';
import { describeCurve } from '@/utils/today/day-words';
import { ChartDrawing } from './chart-drawing';
import { ChartReadout } from './chart-readout';

interface DayChartProps {
  day: TodayView;
  isToday: boolean;
  onPress: () => void;
  /** Above the curve. An hour's readout takes its place. */
  summary: ReactNode;
}

/** The day's curve, which a finger can read hour by hour. */
export function DayChart({ day, isToday, onPress, summary }: DayChartProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const live = useIsLive() && isToday;
  const [box, setBox] = useState<LayoutRectangle>();
  const { gesture, finger } = useScrub(onPress);
  const curve = useMemo(() => readDay(day), [day]);

  const hour =
    box && finger !== undefined
      ? nearestHour(curve.readings, finger / box.width)
      : undefined;
  useEffect(() => {
    if (hour) feelTick();
  }, [hour]);
  const otherDay = t(isToday ? 'today.yesterday' : 'today.dayBefore');
  const lastTime = curve.readings.at(-1)!.time;
  const nowLabel = live ? t('today.curve.now') : lastTime;

  return (
    <>
      <View>
        <View style={!!hour && styles.hidden}>{summary}</View>
        {!!hour && (
          <ChartReadout
            curve={curve}
            hour={hour}
            currency={day.currency}
            isToday={isToday}
          />
        )}
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          testID="day-chart"
          collapsable={false}
          style={styles.chart}
          onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
        >
          <View
            accessible
            role="img"
            aria-label={describeCurve(curve.readings, day.currency, t, format)}
            style={StyleSheet.absoluteFill}
          >
            {box && box.width > 0 && (
              <ChartDrawing
                curve={curve}
                size={box}
                hour={hour}
                otherDay={otherDay}
                live={live}
                nowLabel={isRunning(day) ? nowLabel : undefined}
              />
            )}
          </View>
          {day.salesCount + day.refundCount === 0 && (
            <Text
              variant="titleMedium"
              style={[
                styles.empty,
                { color: colors.onHero, backgroundColor: colors.heroChip },
              ]}
            >
              {t(isToday ? 'today.noSalesToday' : 'today.noSalesThatDay')}
            </Text>
          )}
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  chart: {
    flexGrow: 1,
    minHeight: 95,
    marginTop: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  empty: {
    marginVertical: space.lg,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
