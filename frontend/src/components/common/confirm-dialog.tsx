import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { useColors } from '@/styles/theme';
import { ModalView } from './modal-view';
import { PillButton } from './pill-button';
import { useToastHeadroom } from './toast';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Nothing is lost by a yes. */
  harmless?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks first, mostly before something is lost. Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  harmless,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const t = useT();
  const colors = useColors();
  const headroom = useToastHeadroom();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[styles.dialog, { marginVertical: headroom }]}
      >
        <ModalView role="alertdialog" label={title} onEscape={onCancel}>
          <Dialog.Title style={styles.title}>{title}</Dialog.Title>
          <ScrollView>
            <Dialog.Content>
              <Text variant="bodyMedium">{message}</Text>
            </Dialog.Content>
          </ScrollView>
          <Dialog.Actions style={styles.actions}>
            <PillButton onPress={onCancel}>
              {cancelLabel ?? t('common.cancel')}
            </PillButton>
            <PillButton
              textColor={harmless ? undefined : colors.error}
              onPress={onConfirm}
            >
              {confirmLabel}
            </PillButton>
          </Dialog.Actions>
        </ModalView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 420, alignSelf: 'center', flexShrink: 1 },
  title: { marginTop: 0 },
  actions: { flexWrap: 'wrap' },
});
