import type { SalesSlice, SalesSummary } from '@event-photo-sales/contract';
import { useT } from '@/i18n/locale';
import { paymentLabel } from '@/utils/orders/order-labels';
import { Card } from '@/components/common/card';
import { ShareList } from '@/components/orders/share-list';
import { Statement } from '@/components/orders/statement';

interface BreakdownCardProps {
  summary: SalesSummary;
}

/** How the gross became the net, and where that net came from. */
export function BreakdownCard({ summary }: BreakdownCardProps) {
  const t = useT();
  const { currency, refunds } = summary;
  const list = <Key extends string>(
    title: string,
    slices: SalesSlice<Key>[],
    nameOf: (key: Key) => string,
  ) => (
    <ShareList
      title={title}
      currency={currency}
      shares={slices.map(({ key, salesCount: count, net }) => ({
        id: key,
        label: `${nameOf(key)} · ${t('events.salesCount', { count })}`,
        net,
      }))}
    />
  );
  return (
    <Card>
      <Statement
        amounts={summary}
        currency={currency}
        grossLabel={t('order.gross')}
        netLabel={t(summary.team ? 'events.teamNet' : 'events.net')}
        refunds={
          Number(refunds)
            ? { label: t('sales.refunds'), amount: refunds }
            : undefined
        }
      />
      {list(t('sales.byType'), summary.byType, (type) =>
        t(`order.type.${type}`),
      )}
      {list(t('sales.byPaymentMethod'), summary.byPaymentMethod, (method) =>
        paymentLabel(method, t),
      )}
      {list(t('sales.bySource'), summary.bySource, (source) =>
        t(`order.source.${source}`),
      )}
    </Card>
  );
}
