import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { useColors } from '@/styles/theme';
import { DialogCard } from './dialog-card';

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
  const colors = useColors();
  return (
    <Portal>
      <DialogCard
        role="alertdialog"
        title={title}
        cancelLabel={cancelLabel}
        onCancel={onCancel}
        action={{
          children: confirmLabel,
          textColor: harmless ? undefined : colors.error,
          onPress: onConfirm,
        }}
        style={styles.dialog}
      >
        <ScrollView>
          <Dialog.Content>
            <Text variant="bodyMedium">{message}</Text>
          </Dialog.Content>
        </ScrollView>
      </DialogCard>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
});
