import { bibChanges, type Photo } from '@event-photo-sales/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, HelperText, Portal, TextInput } from 'react-native-paper';
import { useCorrectBibs } from '@/hooks/gallery/gallery-queries';
import { useT } from '@/i18n/locale';
import { describeFailure } from '@/services/failure';
import { space } from '@/styles/theme';
import { DialogCard } from '@/components/common/dialog-card';
import { BibPills } from './bib-pills';
import { numberField } from './number-field';

interface BibDialogProps {
  photo: Photo;
  onClose: () => void;
}

/** One bib at a time, since a number pad has no comma. A tap outside loses nothing. */
export function BibDialog({ photo, onClose }: BibDialogProps) {
  const t = useT();
  const correction = useCorrectBibs(photo);
  // Changes are measured from the bibs as they were shown, whatever the photo has gained since.
  const [opened] = useState(photo.bibs);
  const [listed, setListed] = useState(opened);
  const [kept, setKept] = useState(opened);
  const [digits, setDigits] = useState('');
  const withTyped = (bibs: number[]) =>
    digits ? [...new Set([...bibs, Number(digits)])] : bibs;
  const add = () => {
    setListed(withTyped(listed));
    setKept(withTyped(kept));
    setDigits('');
  };
  const save = () => {
    const changes = bibChanges(opened, withTyped(kept));
    if (!changes.add.length && !changes.remove.length) onClose();
    else correction.mutate(changes, { onSuccess: onClose });
  };
  return (
    <Portal>
      <DialogCard
        title={t('gallery.correct')}
        dismissable={false}
        escapable
        onCancel={onClose}
        action={{
          children: t('common.save'),
          loading: correction.isPending,
          disabled: correction.isPending,
          onPress: save,
        }}
        style={styles.dialog}
      >
        <Dialog.Content style={styles.content}>
          <TextInput
            {...numberField(digits, setDigits)}
            mode="outlined"
            label={t('gallery.bibField')}
            accessibilityLabel={t('gallery.bibField')}
            onSubmitEditing={add}
            right={
              <TextInput.Icon
                icon="plus"
                accessibilityLabel={t('gallery.addBib')}
                hitSlop={space.xs}
                onPress={add}
              />
            }
          />
          {/* Under the field, which so holds still when they take a new row. */}
          <BibPills listed={listed} kept={kept} onChange={setKept} />
          {correction.error && (
            <HelperText type="error" role="alert" padding="none">
              {describeFailure(correction.error, t)}
            </HelperText>
          )}
        </Dialog.Content>
      </DialogCard>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // At the top, clear of the keyboard.
  dialog: { marginBottom: 'auto' },
  content: { gap: space.sm, paddingBottom: space.sm },
});
