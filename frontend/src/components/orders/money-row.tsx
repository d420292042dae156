import { dayOf, type MoneyItem } from '@event-photo-sales/contract';
import { useFormat } from '@/hooks/use-format';
import { useT } from '@/i18n/locale';
import { useLocalDay } from '@/stores/local-day.store';
import { useColors } from '@/styles/theme';
import { orderTitle } from '@/utils/orders/order-labels';
import { FeedRow } from './feed-row';
import { PhotoStack } from './photo-stack';
import { RowBadge } from './row-badge';

interface MoneyRowProps {
  item: MoneyItem;
  currency: string;
  /** For a list that spans several days. */
  showDay?: boolean;
  /** It has just arrived. */
  fresh?: boolean;
  onOpen: (orderId: string) => void;
}

export function MoneyRow({
  item,
  currency,
  showDay,
  fresh,
  onOpen,
}: MoneyRowProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const { timeZone } = useLocalDay();
  const refund = item.kind === 'refund';
  const day = showDay
    ? `${format.day(dayOf(Date.parse(item.createdAt), timeZone), 'd MMM')} `
    : '';
  const notes = {
    own: undefined,
    share: t('order.yourShare'),
    team: t('order.teamShare', { amount: format.money(item.ownNet, currency) }),
  };
  return (
    <FeedRow
      testID="money-row"
      picture={
        <>
          <PhotoStack photos={item.photos.slice(0, refund ? 1 : undefined)} />
          {refund && (
            <RowBadge
              icon="arrow-u-left-top"
              color={colors.onErrorContainer}
              ground={colors.errorContainer}
            />
          )}
        </>
      }
      title={refund ? t('order.refund') : orderTitle(item, t)}
      detail={`${day}${format.time(item.createdAt, timeZone)} · ${item.eventName}`}
      figure={{
        text: format.money(item.net, currency, { signed: true }),
        color: Number(item.net) < 0 ? colors.error : colors.gain,
      }}
      note={notes[item.scope]}
      tint={fresh ? colors.gainContainer : undefined}
      onPress={() => onOpen(item.orderId)}
    />
  );
}
