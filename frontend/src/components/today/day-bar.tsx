import { addDays, type Day } from '@event-photo-sales/contract';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useLargeText } from '@/hooks/use-large-text';
import { useT } from '@/i18n/locale';
import {
  HEADING_MAX_SCALE,
  space,
  TOUCH_TARGET,
  useColors,
} from '@/styles/theme';
import { Icon } from '@/components/common/icon';
import { QuietText } from '@/components/common/quiet-text';
import { RoundButton } from '@/components/common/round-button';
import { CalendarSheet } from './calendar-sheet';

interface DayBarProps {
  date: Day;
  today: Day;
  onPick: (date: Day) => void;
}

/** The day on show, with a step to either side and a calendar for the rest. */
export function DayBar({ date, today, onPick }: DayBarProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const [picking, setPicking] = useState(false);
  const thisYear = date.slice(0, 4) === today.slice(0, 4);
  const pattern = useLargeText() ? 'EEE d MMM' : 'EEEE d MMMM';
  const text = format.day(date, thisYear ? pattern : `${pattern} yyyy`);
  return (
    <View style={styles.bar}>
      <Pressable
        role="button"
        aria-label={`${text}. ${t('today.days.pick')}`}
        onPress={() => setPicking(true)}
        style={({ pressed }) => [styles.date, pressed && styles.pressed]}
      >
        <QuietText
          variant="bodyLarge"
          maxFontSizeMultiplier={HEADING_MAX_SCALE}
          style={styles.text}
        >
          {text[0]!.toUpperCase() + text.slice(1)}
        </QuietText>
        <Icon name="menu-down" color={colors.onSurfaceVariant} />
      </Pressable>
      <RoundButton
        icon="chevron-left"
        accessibilityLabel={t('today.days.previous')}
        onPress={() => onPick(addDays(date, -1))}
      />
      <RoundButton
        icon="chevron-right"
        accessibilityLabel={t('today.days.next')}
        disabled={date === today}
        onPress={() => onPick(addDays(date, 1))}
      />
      {picking && (
        <CalendarSheet
          date={date}
          today={today}
          onPick={(day) => {
            setPicking(false);
            onPick(day);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  date: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
