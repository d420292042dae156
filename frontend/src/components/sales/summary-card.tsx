import type { SalesSummary } from '@event-photo-sales/contract';
import { Divider } from 'react-native-paper';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import { Card } from '@/components/common/card';
import { QuietText } from '@/components/common/quiet-text';
import { NetFigure } from '@/components/events/net-figure';
import { StatRow } from '@/components/events/stat-row';

interface SummaryCardProps {
  summary: SalesSummary;
}

export function SummaryCard({ summary }: SummaryCardProps) {
  const t = useT();
  const format = useFormat();
  const { currency, buyerCount, runnerCount } = summary;
  return (
    <Card testID="sales-summary">
      <NetFigure earnings={summary} currency={currency} />
      <Divider />
      <StatRow
        stats={[
          { unit: 'sales.orderStat', count: summary.salesCount },
          {
            label: t('sales.averageOrder'),
            value: format.money(summary.averageOrder, currency),
          },
          {
            label: t('sales.conversion'),
            value: t('sales.percent', { count: summary.conversion * 100 }),
          },
        ]}
      />
      <QuietText variant="bodySmall">
        {runnerCount
          ? t('sales.buyers', {
              buyers: format.count(buyerCount),
              runners: format.count(runnerCount),
            })
          : t('sales.noRunners')}
      </QuietText>
    </Card>
  );
}
