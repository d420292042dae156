import type { Day, SalesWeek } from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSalesWeek } from '@/hooks/sales/sales-queries';
import { useEventDates } from '@/hooks/events/use-event-dates';
import { useT } from '@/i18n/locale';
import { TOUCH_TARGET } from '@/styles/theme';
import { Card } from '@/components/common/card';
import { QueryState } from '@/components/common/query-state';
import { QuietText } from '@/components/common/quiet-text';
import { RoundButton } from '@/components/common/round-button';
import { DayBars } from './day-bars';

export interface WeekView {
  /** The ends of the weeks stepped back to, the one shown last. With none, the latest week. */
  trail: Day[];
  /** The day whose orders are listed. */
  date?: Day;
}

interface WeekCardProps {
  eventId?: string;
  view: WeekView;
  onChange: (view: WeekView) => void;
}

/** Nothing is listed before the first sale: on race day, empty bars would push the orders out of sight. */
function sinceFirstSale({ days, earlier }: SalesWeek) {
  const first = days.findIndex((day) => day.salesCount || Number(day.net));
  return earlier || first < 0 ? days : days.slice(first);
}

export function WeekCard({
  eventId,
  view: { trail, date },
  onChange,
}: WeekCardProps) {
  const t = useT();
  const datesOf = useEventDates();
  const query = useSalesWeek(eventId, trail.at(-1));
  const days = query.data && sinceFirstSale(query.data);
  const earlier = query.data?.earlier;
  return (
    <Card testID="sales-week">
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="titleMedium">
            {t('sales.byDay')}
          </Text>
          <QuietText variant="bodySmall">
            {days
              ? datesOf({
                  startDate: days[0]!.date,
                  endDate: days.at(-1)!.date,
                })
              : ' '}
          </QuietText>
        </View>
        <RoundButton
          icon="chevron-left"
          accessibilityLabel={t('sales.earlier')}
          disabled={!earlier}
          onPress={() => onChange({ trail: [...trail, earlier!] })}
        />
        <RoundButton
          icon="chevron-right"
          accessibilityLabel={t('sales.later')}
          disabled={!trail.length}
          onPress={() => onChange({ trail: trail.slice(0, -1) })}
        />
      </View>
      <View style={!days && styles.week}>
        <QueryState query={query}>
          {(week) => (
            <DayBars
              week={{ ...week, days: sinceFirstSale(week) }}
              selected={date}
              onSelect={(day) => onChange({ trail, date: day })}
            />
          )}
        </QueryState>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  week: { minHeight: 7 * TOUCH_TARGET, justifyContent: 'center' },
});
