import { useEffect, useEffectEvent } from 'react';
import { useGallery } from '@/hooks/gallery/gallery-queries';
import { useT } from '@/i18n/locale';
import type { KnownPhoto, StackRoutes } from '@/navigation/routes';
import { loadMore } from '@/components/common/more-pages';
import { QuietText } from '@/components/common/quiet-text';

const READ_AHEAD = 5;

interface GalleryPositionProps {
  gallery: NonNullable<StackRoutes['Photo']['gallery']>;
  photoIds: string[];
  index: number;
  onMore: (photos: KnownPhoto[]) => void;
}

/** "3 of 60+": near the end, it reads the grid's next page and hands over the photos that follow. */
export function GalleryPosition({
  gallery: { eventId, filter, search },
  photoIds,
  index,
  onMore,
}: GalleryPositionProps) {
  const t = useT();
  const query = useGallery(eventId, filter, search);
  const { data, hasNextPage } = query;
  const count = photoIds.length;

  // Only ever added to: a photo that leaves the filter, once corrected, stays in the viewer.
  const readAhead = useEffectEvent(() => {
    if (!data || index < count - READ_AHEAD) return;
    const held = new Set(photoIds);
    const last = data.map(({ id }) => held.has(id)).lastIndexOf(true);
    const following = data.slice(last + 1);
    if (following.length) onMore(following);
    else void loadMore(query);
  });
  useEffect(() => readAhead(), [index, data]);

  const total = hasNextPage ? `${count}+` : count;
  return (
    count > 1 && (
      <QuietText>
        {t('photo.position', { position: index + 1, total })}
      </QuietText>
    )
  );
}
