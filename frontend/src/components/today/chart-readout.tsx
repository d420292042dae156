import { type Minor, toMoney } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import { figures, useColors } from '@/styles/theme';
import { type DayCurve, gainAt } from '@/utils/today/day-curve';
import { BigAmount, LABEL_HEIGHT } from './big-amount';

interface ChartReadoutProps {
  curve: DayCurve;
  hour: number;
  currency: string;
  isToday: boolean;
}

/** The hour under the finger. It takes the total's place, where the hand cannot hide it. */
export function ChartReadout({
  curve,
  hour,
  currency,
  isToday,
}: ChartReadoutProps) {
  const t = useT();
  const format = useFormat();
  const color = useColors().onHero;
  const { along, time, net } = curve.readings[hour]!;
  const before = curve.yesterday.find((reading) => reading.along === along);
  const money = (minor: Minor, signed = false) =>
    format.money(toMoney(minor, currency), currency, { signed });
  const details = [
    t('today.curve.thatHour', {
      amount: money(gainAt(curve.readings, hour), true),
    }),
    before &&
      `${t(isToday ? 'today.yesterday' : 'today.dayBefore')}\u00a0${money(before.net)}`,
  ];
  return (
    <View testID="chart-readout" style={styles.readout}>
      <View style={styles.label}>
        <Text variant="labelLarge" style={[figures, { color }]}>
          {t('today.curve.by', { time })}
        </Text>
      </View>
      <BigAmount>{money(net)}</BigAmount>
      <Text variant="bodyMedium" style={[figures, { color }]}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  label: { minHeight: LABEL_HEIGHT, justifyContent: 'center' },
});
