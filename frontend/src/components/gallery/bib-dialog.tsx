import type { Photo } from '@event-photo-sales/contract';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, HelperText, Portal, TextInput } from 'react-native-paper';
import { useCorrectBibs } from '../../hooks/gallery-queries';
import { useT } from '../../i18n/locale';
import { describeFailure } from '../../services/failure';
import { space, TOUCH_TARGET } from '../../styles/theme';
import { ModalView } from '../common/modal-view';
import { PillButton } from '../common/pill-button';
import { QuietText } from '../common/quiet-text';
import { numberField } from './number-field';

interface BibDialogProps {
  photo: Photo;
  onClose: () => void;
}

/** One bib at a time, since a number pad has no comma. A tap outside loses nothing. */
export function BibDialog({ photo, onClose }: BibDialogProps) {
  const t = useT();
  const correction = useCorrectBibs(photo);
  const [bibs, setBibs] = useState(photo.bibs);
  const [digits, setDigits] = useState('');
  const withTyped = digits ? [...new Set([...bibs, Number(digits)])] : bibs;
  const add = () => {
    setBibs(withTyped);
    setDigits('');
  };
  return (
    <Portal>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onClose}
        style={styles.dialog}
      >
        <ModalView label={t('gallery.correct')} onEscape={onClose}>
          <Dialog.Title style={styles.title}>
            {t('gallery.correct')}
          </Dialog.Title>
          <Dialog.Content style={styles.content}>
            <ScrollView
              horizontal
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.bibs}
            >
              {bibs.map((bib) => (
                <PillButton
                  key={bib}
                  mode="contained-tonal"
                  icon="close"
                  accessibilityLabel={t('gallery.removeBib', { bib })}
                  onPress={() => setBibs(bibs.filter((other) => other !== bib))}
                >
                  {String(bib)}
                </PillButton>
              ))}
              {!bibs.length && <QuietText>{t('gallery.noBib')}</QuietText>}
            </ScrollView>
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
            {correction.error && (
              <HelperText type="error" role="alert" padding="none">
                {describeFailure(correction.error, t)}
              </HelperText>
            )}
          </Dialog.Content>
          <Dialog.Actions>
            <PillButton onPress={onClose}>{t('common.cancel')}</PillButton>
            <PillButton
              loading={correction.isPending}
              disabled={correction.isPending}
              onPress={() =>
                correction.mutate(withTyped, { onSuccess: onClose })
              }
            >
              {t('common.save')}
            </PillButton>
          </Dialog.Actions>
        </ModalView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // At the top, clear of the keyboard.
  dialog: {
    width: '88%',
    maxWidth: 420,
    alignSelf: 'center',
    marginTop: space.lg,
    marginBottom: 'auto',
  },
  title: { marginTop: 0 },
  content: { gap: space.sm, paddingBottom: space.sm },
  bibs: { minHeight: TOUCH_TARGET, alignItems: 'center', gap: space.xs },
});
