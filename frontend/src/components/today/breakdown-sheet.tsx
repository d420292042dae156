import type { TodayView } from '@event-photo-sales/contract';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import { netLabel } from '@/utils/today/day-words';
import { Sheet } from '@/components/common/sheet';
import { ShareList } from '@/components/orders/share-list';
import { Statement, StatementLine } from '@/components/orders/statement';

interface BreakdownSheetProps {
  day: TodayView;
  isToday: boolean;
  onClose: () => void;
}

/** How a day's net adds up, and which races it came from. */
export function BreakdownSheet({ day, isToday, onClose }: BreakdownSheetProps) {
  const t = useT();
  const format = useFormat();
  const { currency } = day;
  return (
    <Sheet
      title={t(netLabel(isToday, day.team))}
      subtitle={format.day(day.date, 'EEEE d MMMM yyyy')}
      onClose={onClose}
    >
      <Statement
        amounts={day}
        currency={currency}
        grossLabel={t('order.gross')}
        netLabel={t('order.net')}
        refunds={{ label: t('today.breakdown.refunds'), amount: day.refunds }}
      />
      {day.team && (
        <StatementLine
          label={t('order.yourShare')}
          value={format.money(day.ownNet, currency)}
        />
      )}
      {day.races.length > 0 && (
        <ShareList
          title={t('today.breakdown.byRace')}
          currency={currency}
          shares={day.races.map(
            ({ eventId, name, net, salesCount: count }) => ({
              id: eventId,
              label: count
                ? `${name} · ${format.count(count)}\u00a0${t('today.sales', { count })}`
                : name,
              net,
            }),
          )}
        />
      )}
    </Sheet>
  );
}
