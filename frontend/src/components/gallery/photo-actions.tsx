import { mayEditPhoto, type Photo } from '@event-photo-sales/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEvent } from '@/hooks/events/event-queries';
import { useT } from '@/i18n/locale';
import { useSession } from '@/stores/session.store';
import { useColors } from '@/styles/theme';
import { PillButton } from '@/components/common/pill-button';
import { QuietText } from '@/components/common/quiet-text';
import { BibDialog } from './bib-dialog';
import { DeleteButton } from './delete-button';

interface PhotoActionsProps {
  photo: Photo;
  onDeleted: () => void;
}

/** The viewer's buttons, on a dark ground: correct the bibs, delete. */
export function PhotoActions({ photo, onDeleted }: PhotoActionsProps) {
  const t = useT();
  const colors = useColors();
  const userId = useSession((state) => state.session?.user.id ?? '');
  const role = useEvent(photo.eventId).data?.role;
  const [correcting, setCorrecting] = useState(false);
  if (!mayEditPhoto({ userId, role: role ?? 'photographer' }, photo))
    return (
      role && <QuietText style={styles.note}>{t('gallery.notYours')}</QuietText>
    );
  return (
    <View style={styles.row}>
      <PillButton
        icon="pencil-outline"
        textColor={colors.onPhoto}
        onPress={() => setCorrecting(true)}
      >
        {t('gallery.correct')}
      </PillButton>
      <DeleteButton
        eventId={photo.eventId}
        photos={[photo]}
        color={colors.onPhoto}
        onDone={(deleted) => deleted.length && onDeleted()}
      />
      {correcting && (
        <BibDialog photo={photo} onClose={() => setCorrecting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
