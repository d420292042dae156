import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useT } from '@/i18n/locale';
import { ModalView } from './modal-view';
import { PillButton } from './pill-button';
import { useToastHeadroom } from './toast';

interface DialogCardProps {
  title: string;
  role?: 'alertdialog';
  /** A tap outside cancels. */
  dismissable?: boolean;
  /** Escape, or Android's back button, cancels. */
  escapable?: boolean;
  cancelLabel?: string;
  onCancel: () => void;
  /** The button beside Cancel. */
  action: ComponentProps<typeof PillButton>;
  style: ViewStyle;
  children: ReactNode;
}

/** A dialog's title, content and two buttons, with room for a toast above. It goes in a `Portal`. */
export function DialogCard({
  title,
  role,
  dismissable = true,
  escapable = dismissable,
  cancelLabel,
  onCancel,
  action,
  style,
  children,
}: DialogCardProps) {
  const t = useT();
  const headroom = useToastHeadroom();
  return (
    <Dialog
      visible
      dismissable={dismissable}
      dismissableBackButton={escapable}
      onDismiss={onCancel}
      style={[
        styles.card,
        { marginTop: headroom, marginBottom: headroom },
        style,
      ]}
    >
      <ModalView
        role={role}
        label={title}
        onEscape={escapable ? onCancel : undefined}
      >
        <Dialog.Title style={styles.title}>{title}</Dialog.Title>
        {children}
        <Dialog.Actions style={styles.actions}>
          <PillButton onPress={onCancel}>
            {cancelLabel ?? t('common.cancel')}
          </PillButton>
          <PillButton {...action} />
        </Dialog.Actions>
      </ModalView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: { width: '88%', maxWidth: 420, alignSelf: 'center' },
  title: { marginTop: 0 },
  actions: { flexWrap: 'wrap' },
});
