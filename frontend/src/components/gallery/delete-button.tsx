import { useState } from 'react';
import { useDeletePhotos } from '../../hooks/gallery-queries';
import { useT } from '../../i18n/locale';
import { ConfirmDialog } from '../common/confirm-dialog';
import { PillButton } from '../common/pill-button';

interface DeleteButtonProps {
  eventId: string;
  photoIds: string[];
  color: string;
  /** The server has answered, with the photos that went. */
  onDone: (deleted: string[]) => void;
}

export function DeleteButton({
  eventId,
  photoIds,
  color,
  onDone,
}: DeleteButtonProps) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const deletion = useDeletePhotos(eventId);
  const confirm = () => {
    setAsking(false);
    deletion.mutate(photoIds, { onSuccess: ({ deleted }) => onDone(deleted) });
  };
  return (
    <>
      <PillButton
        icon="trash-can-outline"
        textColor={color}
        loading={deletion.isPending}
        disabled={!photoIds.length}
        onPress={() => setAsking(!deletion.isPending)}
      >
        {t('gallery.delete')}
      </PillButton>
      {asking && (
        <ConfirmDialog
          title={t('gallery.confirm', { count: photoIds.length })}
          message={t('gallery.confirmHint')}
          confirmLabel={t('gallery.delete')}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
