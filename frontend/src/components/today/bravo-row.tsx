import type { BravoItem } from '@event-photo-sales/contract';
import { useFormat } from '@/hooks/use-format';
import { useOpenPhoto } from '@/hooks/use-open-photo';
import { useT } from '@/i18n/locale';
import { useLocalDay } from '@/stores/local-day.store';
import { useColors } from '@/styles/theme';
import { FeedRow } from '@/components/orders/feed-row';
import { PhotoStack } from '@/components/orders/photo-stack';
import { RowBadge } from '@/components/orders/row-badge';
import { ApplauseBurst } from './applause-burst';

interface BravoRowProps {
  item: BravoItem;
  /** It has just arrived. */
  fresh: boolean;
}

export function BravoRow({ item, fresh }: BravoRowProps) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const openPhoto = useOpenPhoto();
  const { timeZone } = useLocalDay();
  const { photo, count, eventName } = item;
  return (
    <FeedRow
      testID="bravo-row"
      picture={
        <>
          <PhotoStack photos={[photo]} />
          <RowBadge
            icon="hand-clap"
            color={colors.applause}
            ground={colors.applauseContainer}
          >
            {fresh && <ApplauseBurst key={item.id} color={colors.applause} />}
          </RowBadge>
        </>
      }
      title={t('today.applause.onPhoto', { count, number: photo.number })}
      detail={`${format.time(item.createdAt, timeZone)} · ${eventName}`}
      tint={fresh ? colors.applauseContainer : undefined}
      onPress={() => openPhoto(photo.id, [{ ...photo, eventName }])}
    />
  );
}
