import { type Minor, toMoney } from '@event-photo-sales/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '../../hooks/use-format';
import { useT } from '../../i18n/locale';
import { figures, radius, space, useColors } from '../../styles/theme';
import { type DayCurve, gainAt } from '../../utils/day-curve';

const WIDTH = 190;

interface ChartReadoutProps {
  curve: DayCurve;
  hour: number;
  currency: string;
  otherDay: string;
  /** The chart's width. */
  room: number;
}

/** The hour under the finger, above the chart so that the hand does not hide it. */
export function ChartReadout({
  curve,
  hour,
  currency,
  otherDay,
  room,
}: ChartReadoutProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const width = Math.min(room, WIDTH * useWindowDimensions().fontScale);
  const { along, time, net } = curve.readings[hour]!;
  const before = curve.yesterday.find((reading) => reading.along === along);
  const money = (minor: Minor, signed = false) =>
    format.money(toMoney(minor, currency), currency, { signed });
  const left = Math.max(0, Math.min(room - width, along * room - width / 2));
  const ink = [figures, { color: colors.ink }];
  return (
    <View
      testID="chart-readout"
      style={[
        styles.readout,
        {
          left,
          width,
          backgroundColor: colors.paper,
          boxShadow: colors.floatingShadow,
        },
      ]}
    >
      <View style={styles.line}>
        <Text variant="labelLarge" style={ink}>
          {t('today.curve.by', { time })}
        </Text>
        <Text variant="titleMedium" style={ink}>
          {money(net)}
        </Text>
      </View>
      {[
        [t('today.curve.thatHour'), money(gainAt(curve.readings, hour), true)],
        ...(before ? [[otherDay, money(before.net)]] : []),
      ].map(([label, amount]) => (
        <View key={label} style={styles.line}>
          <Text variant="bodySmall" style={ink}>
            {label}
          </Text>
          <Text variant="bodySmall" style={ink}>
            {amount}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    bottom: '100%',
    gap: 2,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
