import { addDays, type Day } from '@event-photo-sales/contract';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import {
  HEADING_MAX_SCALE,
  space,
  TOUCH_TARGET,
  useColors,
} from '@/styles/theme';
import { QuietText } from '@/components/common/quiet-text';
import { RoundButton } from '@/components/common/round-button';
import { Sheet } from '@/components/common/sheet';

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

/** Six weeks from a Monday, so that every month has the same height. */
function weeksAround(first: Day): Day[] {
  const sinceMonday = (new Date(first).getUTCDay() + 6) % 7;
  return Array.from({ length: 42 }, (_, index) =>
    addDays(first, index - sinceMonday),
  );
}

interface CalendarSheetProps {
  date: Day;
  today: Day;
  onPick: (date: Day) => void;
  onClose: () => void;
}

export function CalendarSheet({
  date,
  today,
  onPick,
  onClose,
}: CalendarSheetProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const [month, setMonth] = useState(firstOfMonth(date));
  const days = weeksAround(month);
  const inkOf = (day: Day) => {
    if (day === date) return colors.onPrimary;
    return day > today ? colors.onSurfaceDisabled : colors.onSurface;
  };
  return (
    <Sheet title={t('today.days.pick')} onClose={onClose}>
      <View style={styles.months}>
        <RoundButton
          icon="chevron-left"
          accessibilityLabel={t('today.days.previousMonth')}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Text variant="titleMedium" style={styles.month}>
          {format.day(month, 'LLLL yyyy')}
        </Text>
        <RoundButton
          icon="chevron-right"
          accessibilityLabel={t('today.days.nextMonth')}
          disabled={month === firstOfMonth(today)}
          onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
        />
      </View>
      <View role="radiogroup" style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <QuietText
            key={`weekday ${day}`}
            aria-hidden
            maxFontSizeMultiplier={HEADING_MAX_SCALE}
            style={[styles.cell, styles.weekday]}
          >
            {format.day(day, 'EEEEE')}
          </QuietText>
        ))}
        {days.map((day) => (
          <View key={day} style={[styles.cell, styles.slot]}>
            {firstOfMonth(day) === month && (
              <Pressable
                role="radio"
                aria-label={format.day(day, 'EEEE d MMMM yyyy')}
                aria-checked={day === date}
                disabled={day > today}
                onPress={() => onPick(day)}
                style={({ pressed }) => [
                  styles.day,
                  pressed && { backgroundColor: colors.surfaceVariant },
                  day === today && {
                    borderWidth: 1,
                    borderColor: colors.primary,
                  },
                  day === date && { backgroundColor: colors.primary },
                ]}
              >
                <Text
                  variant="bodyLarge"
                  maxFontSizeMultiplier={HEADING_MAX_SCALE}
                  style={{ color: inkOf(day) }}
                >
                  {Number(day.slice(8))}
                </Text>
              </Pressable>
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.sm,
  },
  month: { flex: 1, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md },
  cell: { width: '14.28%' },
  weekday: { textAlign: 'center', marginBottom: space.xs },
  slot: { height: TOUCH_TARGET, alignItems: 'center' },
  day: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
