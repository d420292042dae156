import type { TodayView } from '@event-photo-sales/contract';
import { useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../i18n/locale';
import { useLive } from '../../stores/live.store';
import { radius, space, useColors } from '../../styles/theme';
import { isRunning, nearestHour, readDay } from '../../utils/day-curve';
import { describeCurve } from '../../utils/day-words';
import { ChartDrawing } from './chart-drawing';
import { ChartReadout } from './chart-readout';

const HOLD_MS = 250;

interface DayChartProps {
  day: TodayView;
  isToday: boolean;
  onPress: () => void;
}

/** The day's curve. A sideways drag or a hold reads out an hour; an upright drag is left to the scroll. */
export function DayChart({ day, isToday, onPress }: DayChartProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const live = useLive((state) => state.connected) && isToday;
  const [box, setBox] = useState<LayoutRectangle>();
  const [finger, setFinger] = useState<number>();
  const curve = useMemo(() => readDay(day), [day]);
  const gesture = useMemo(() => {
    const scrub = () =>
      Gesture.Pan()
        .runOnJS(true)
        .onStart(({ x }) => setFinger(x))
        .onUpdate(({ x }) => setFinger(x))
        .onEnd(() => setFinger(undefined));
    return Gesture.Race(
      scrub().activeOffsetX([-6, 6]).failOffsetY([-10, 10]),
      scrub().activateAfterLongPress(HOLD_MS),
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(HOLD_MS)
        .maxDistance(6)
        .onStart(onPress),
    );
  }, [onPress]);

  const hour =
    box && finger !== undefined
      ? nearestHour(curve.readings, finger / box.width)
      : undefined;
  const otherDay = t(isToday ? 'today.yesterday' : 'today.dayBefore');
  const lastTime = curve.readings.at(-1)!.time;
  const nowLabel = live ? t('today.curve.now') : lastTime;

  return (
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
        {box && !!hour && (
          <ChartReadout
            curve={curve}
            hour={hour}
            currency={day.currency}
            otherDay={otherDay}
            room={box.width}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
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
