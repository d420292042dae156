import type { Photo } from '@event-photo-sales/contract';
import { useT } from '@/i18n/locale';
import { QuietText } from '@/components/common/quiet-text';

interface PhotoCaptionProps {
  photo: Photo;
}

/** Its number, and the bibs that it has now. */
export function PhotoCaption({ photo: { number, bibs } }: PhotoCaptionProps) {
  const t = useT();
  const tags = bibs.length
    ? t('gallery.bibs', { count: bibs.length, bibs: bibs.join(', ') })
    : t('requests.noBib');
  return (
    <QuietText variant="bodySmall">
      {`${t('gallery.photo', { number })} · ${tags}`}
    </QuietText>
  );
}
