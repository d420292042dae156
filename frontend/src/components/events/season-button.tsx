import { type EventList, seasonOf } from '@event-photo-sales/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n/locale';
import { shareAsImage } from '@/services/events/image-sharing';
import { useLocalDay } from '@/stores/local-day.store';
import { PillButton } from '@/components/common/pill-button';
import { Sheet } from '@/components/common/sheet';
import { SeasonPoster } from './season-poster';

interface SeasonButtonProps {
  list: EventList;
}

/** In December, offers the year's races as an image, shown before it is shared. */
export function SeasonButton({ list }: SeasonButtonProps) {
  const t = useT();
  const { today } = useLocalDay();
  const [year = '', month] = today.split('-');
  const [open, setOpen] = useState(false);
  const poster = useRef<View>(null);
  const title = t('events.season.title', { year });
  const share = useMutation({
    mutationFn: () => shareAsImage(poster.current!, title),
  });
  const season = seasonOf(list, today);
  if (month !== '12' || !season.length) return null;

  const invitation = t('events.season.open', { year });
  return (
    <>
      <PillButton
        mode="contained-tonal"
        icon="image-outline"
        onPress={() => setOpen(true)}
      >
        {invitation}
      </PillButton>
      {open && (
        <Sheet title={invitation} onClose={() => setOpen(false)}>
          <View ref={poster} collapsable={false}>
            <SeasonPoster
              title={title}
              races={season}
              currency={list.currency}
            />
          </View>
          <PillButton
            mode="contained"
            icon="share-variant"
            loading={share.isPending}
            disabled={share.isPending}
            onPress={() => share.mutate()}
          >
            {t('events.season.share')}
          </PillButton>
        </Sheet>
      )}
    </>
  );
}
