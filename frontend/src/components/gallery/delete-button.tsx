import type { Photo } from '@event-photo-sales/contract';
import { useState } from 'react';
import { useDeletePhotos } from '@/hooks/gallery/gallery-queries';
import { useT } from '@/i18n/locale';
import { showToast } from '@/stores/toast.store';
import { ConfirmDialog } from '@/components/common/confirm-dialog';
import { PillButton } from '@/components/common/pill-button';

interface DeleteButtonProps {
  eventId: string;
  photos: Pick<Photo, 'id' | 'sold'>[];
  color: string;
  /** The server has answered, with the photos that went. */
  onDone: (deleted: string[]) => void;
}

export function DeleteButton({
  eventId,
  photos,
  color,
  onDone,
}: DeleteButtonProps) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const deletion = useDeletePhotos(eventId);
  const unsold = photos.filter((photo) => !photo.sold).length;
  const ask = () => {
    if (!unsold) showToast(t('common.failure.photo_sold'));
    else setAsking(!deletion.isPending);
  };
  const confirm = () => {
    setAsking(false);
    // Sold ones too, so that the reply counts all that stayed.
    const photoIds = photos.map((photo) => photo.id);
    deletion.mutate(photoIds, { onSuccess: ({ deleted }) => onDone(deleted) });
  };
  return (
    <>
      <PillButton
        icon="trash-can-outline"
        textColor={color}
        loading={deletion.isPending}
        disabled={!photos.length}
        onPress={ask}
      >
        {t('gallery.delete')}
      </PillButton>
      {asking && unsold > 0 && (
        <ConfirmDialog
          title={t(
            unsold < photos.length
              ? 'gallery.confirmUnsold'
              : 'gallery.confirm',
            { count: unsold },
          )}
          message={t('gallery.confirmHint')}
          confirmLabel={t('gallery.delete')}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
