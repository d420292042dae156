import type { MoneyItem, SalesSummary } from '@event-photo-sales/contract';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useT } from '@/i18n/locale';
import { space } from '@/styles/theme';
import { ChoiceChip } from '@/components/common/choice-chip';
import { OrderSheet } from '@/components/orders/order-sheet';
import { BreakdownCard } from './breakdown-card';
import { OrderList } from './order-list';
import { SummaryCard } from './summary-card';
import { WeekCard, type WeekView } from './week-card';

interface SalesReportProps {
  eventId?: string;
  summary: SalesSummary;
}

/** Every choice is kept here, above the two layouts, so that folding or rotating loses none. */
export function SalesReport({ eventId, summary }: SalesReportProps) {
  const t = useT();
  const format = useFormat();
  const twoColumns = useTwoPanes();
  const [view, setView] = useState<WeekView>({ trail: [] });
  const [breakdownChosen, setBreakdownChosen] = useState(false);
  const [opened, setOpened] = useState<MoneyItem>();
  const { currency } = summary;
  const { trail, date } = view;
  const showBreakdown = breakdownChosen && !twoColumns;

  const show = (next: WeekView) => {
    setView(next);
    setBreakdownChosen(false);
  };
  const figures = (
    <>
      <SummaryCard summary={summary} />
      <WeekCard eventId={eventId} view={view} onChange={show} />
    </>
  );
  const choices = (
    <View role="radiogroup" style={styles.choices}>
      {date && (
        <ChoiceChip
          label={format.day(date, 'EEE d MMM')}
          selected={!showBreakdown}
          onPress={() => show(view)}
        />
      )}
      <ChoiceChip
        label={t('sales.allOrders')}
        selected={!showBreakdown && !date}
        onPress={() => show({ trail })}
      />
      {!twoColumns && (
        <ChoiceChip
          label={t('sales.breakdown')}
          selected={showBreakdown}
          onPress={() => setBreakdownChosen(true)}
        />
      )}
    </View>
  );
  const breakdown = <BreakdownCard summary={summary} />;
  return (
    <View style={styles.columns}>
      {twoColumns && (
        <ScrollView
          style={styles.column}
          contentContainerStyle={styles.figures}
        >
          {figures}
          {breakdown}
        </ScrollView>
      )}
      <View style={styles.column}>
        <OrderList
          eventId={eventId}
          date={date}
          currency={currency}
          header={
            <>
              {!twoColumns && figures}
              {choices}
            </>
          }
          instead={showBreakdown && breakdown}
          onOpen={setOpened}
        />
      </View>
      {opened && (
        <OrderSheet
          orderId={opened.orderId}
          known={
            opened.kind === 'sale' ? { sale: opened, currency } : undefined
          }
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  figures: { gap: space.md, padding: space.md, paddingTop: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
