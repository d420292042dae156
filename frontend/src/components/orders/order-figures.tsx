import {
  type OrderDetail,
  toMinor,
  toMoney,
} from '@event-photo-sales/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useLargeText } from '@/hooks/use-large-text';
import { useT } from '@/i18n/locale';
import { useSession } from '@/stores/session.store';
import { radius, space, useColors } from '@/styles/theme';
import { paymentLabel } from '@/utils/orders/order-labels';
import { QuietText } from '@/components/common/quiet-text';
import { ShareList } from './share-list';
import { Statement } from './statement';

interface OrderFiguresProps {
  order: OrderDetail;
}

/** Where an order's money went, and how it was bought. */
export function OrderFigures({ order }: OrderFiguresProps) {
  const t = useT();
  const colors = useColors();
  const large = useLargeText();
  const readerId = useSession((state) => state.session?.user.id);
  const { currency, shares } = order;
  const refunded = toMinor(order.refunded, currency);
  const kept = (part: Pick<OrderDetail, 'net' | 'refunded'>) =>
    toMoney(
      toMinor(part.net, currency) - toMinor(part.refunded, currency),
      currency,
    );
  const own = shares.find((share) => share.userId === readerId);
  const shared = shares.some((share) => share !== own);
  // An organizer may have no share in it.
  const ownShare = own ? kept(own) : toMoney(0, currency);
  const facts = [
    [t('order.paidWith'), paymentLabel(order.paymentMethod, t)],
    [t('order.cameFrom'), t(`order.source.${order.source}`)],
  ];
  return (
    <>
      <Statement
        amounts={{ ...order, net: kept(order) }}
        currency={currency}
        grossLabel={t('order.gross')}
        netLabel={t(refunded ? 'order.kept' : 'order.net')}
        refunds={
          refunded
            ? { label: t('order.refunded'), amount: order.refunded }
            : undefined
        }
        ownShare={shared ? ownShare : undefined}
      />
      {shared && (
        <ShareList
          title={t(refunded ? 'order.sharesAfterRefunds' : 'order.shares')}
          currency={currency}
          shares={shares.map(
            ({ userId, name, photoCount: count, ...share }) => ({
              id: userId,
              label:
                (userId === readerId ? t('order.you', { name }) : name) +
                (count ? ` · ${t('order.photos', { count })}` : ''),
              net: kept(share),
            }),
          )}
        />
      )}
      <View
        style={[
          styles.facts,
          !large && styles.row,
          { backgroundColor: colors.background },
        ]}
      >
        {facts.map(([label, value]) => (
          <View accessible key={label} style={!large && styles.fact}>
            <QuietText variant="bodySmall">{label}</QuietText>
            <Text variant="bodyLarge">{value}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facts: {
    gap: space.sm,
    marginTop: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row' },
  fact: { flexGrow: 1, flexShrink: 1 },
});
