import { dayOf, type MoneyItem } from '@event-photo-sales/contract';
import { useNavigation } from '@react-navigation/native';
import { useOrder } from '@/hooks/orders/order-queries';
import { useFormat } from '@/hooks/use-format';
import { useOpenPhoto } from '@/hooks/use-open-photo';
import { useT } from '@/i18n/locale';
import { useLocalDay } from '@/stores/local-day.store';
import { orderTitle } from '@/utils/orders/order-labels';
import { TextBone } from '@/components/common/bone';
import { PillButton } from '@/components/common/pill-button';
import { QueryState } from '@/components/common/query-state';
import { QuietText } from '@/components/common/quiet-text';
import { Sheet } from '@/components/common/sheet';
import { OrderFigures } from './order-figures';
import { OrderPhotos } from './order-photos';
import { Statement } from './statement';

const SKELETON_LINES = ['70%', '100%', '85%', '100%', '60%', '100%'] as const;

interface OrderSheetProps {
  orderId: string;
  /** Its row, if the opener has it: shown at once, and offline. */
  known?: { sale: MoneyItem; currency: string };
  onClose: () => void;
}

export function OrderSheet({ orderId, known, onClose }: OrderSheetProps) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const openPhoto = useOpenPhoto();
  const { timeZone } = useLocalDay();
  const query = useOrder(orderId);
  const order = query.data
    ? { ...query.data, photoCount: query.data.photos.length }
    : known?.sale;
  // A share's amounts are not the order's: they stand in only once it cannot load.
  const standIn =
    !query.data && (query.error || known?.sale.scope !== 'share')
      ? known
      : undefined;

  return (
    <Sheet
      title={order ? orderTitle(order, t) : t('order.title')}
      subtitle={
        order &&
        `${format.day(dayOf(Date.parse(order.createdAt), timeZone), 'EEE d MMM')} ${format.time(order.createdAt, timeZone)} · ${order.eventName}`
      }
      onClose={onClose}
    >
      {order && order.photos.length > 0 && (
        <OrderPhotos
          photos={order.photos}
          count={query.error ? order.photos.length : order.photoCount}
          onOpen={(photoId) =>
            openPhoto(
              photoId,
              order.photos.map((photo) => ({
                ...photo,
                eventName: order.eventName,
              })),
            )
          }
        />
      )}
      {order?.toReview && (
        <QuietText>
          {t(order.photoCount ? 'order.reviewHint' : 'order.nothingToReview')}
        </QuietText>
      )}
      {order?.toReview && order.photoCount > 0 && (
        <PillButton
          mode="outlined"
          onPress={() => {
            onClose();
            navigation.navigate('Tabs', { screen: 'Requests' });
          }}
        >
          {t('order.openRequests')}
        </PillButton>
      )}
      {standIn && (
        <Statement
          amounts={standIn.sale}
          currency={standIn.currency}
          grossLabel={t('order.gross')}
          netLabel={t(
            standIn.sale.scope === 'share'
              ? 'order.yourShareAsSold'
              : 'order.net',
          )}
        />
      )}
      <QueryState
        query={query}
        skeleton={SKELETON_LINES.slice(standIn ? -2 : 0).map((width, line) => (
          <TextBone key={line} variant="bodyLarge" width={width} />
        ))}
      >
        {(detail) => <OrderFigures order={detail} />}
      </QueryState>
    </Sheet>
  );
}
