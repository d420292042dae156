import type { Day, SalesWeek } from '@event-photo-sales/contract';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import {
  figures,
  radius,
  space,
  TOUCH_TARGET,
  useColors,
} from '@/styles/theme';
import { QuietText } from '@/components/common/quiet-text';

interface DayBarsProps {
  week: SalesWeek;
  selected?: Day;
  onSelect: (date?: Day) => void;
}

/** One bar a day, newest first, laid sideways so that each has room for its exact net. */
export function DayBars({
  week: { days, currency },
  selected,
  onSelect,
}: DayBarsProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const nets = days.map((day) => Number(day.net));
  const lowest = Math.min(0, ...nets);
  const span = Math.max(0, ...nets) - lowest || 1;
  const percent = (amount: number) => `${(100 * amount) / span}%` as const;
  return (
    <View style={styles.bars}>
      {[...days].reverse().map(({ date, net, salesCount }) => {
        const amount = Number(net);
        const chosen = date === selected;
        return (
          <Pressable
            key={date}
            role="button"
            aria-selected={chosen}
            onPress={() => onSelect(chosen ? undefined : date)}
            style={({ pressed }) => [
              styles.day,
              (chosen || pressed) && { backgroundColor: colors.surfaceVariant },
            ]}
          >
            <View style={styles.line}>
              <Text variant="bodyMedium">{format.day(date, 'EEE d MMM')}</Text>
              <QuietText variant="bodySmall" style={styles.count}>
                {salesCount > 0 &&
                  t('events.salesCount', { count: salesCount })}
              </QuietText>
              <Text
                variant={amount ? 'labelLarge' : 'bodyMedium'}
                style={figures}
              >
                {format.money(net, currency)}
              </Text>
            </View>
            <View
              style={[
                styles.bar,
                {
                  marginLeft: percent(Math.min(0, amount) - lowest),
                  width: percent(Math.abs(amount)),
                  backgroundColor:
                    amount < 0
                      ? colors.error
                      : amount
                        ? colors.primary
                        : colors.outlineVariant,
                },
              ]}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { marginHorizontal: -space.xs },
  day: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
    borderRadius: radius.tile,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  count: { flexGrow: 1 },
  bar: { height: 10, minWidth: 2, borderRadius: 3 },
});
