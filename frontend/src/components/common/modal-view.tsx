import { useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useModalFocus } from '@/hooks/use-modal-focus';
import { useToastRoom } from '@/stores/toast-room.store';
import { TOAST_ID } from './toast';

interface ModalViewProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  role?: 'dialog' | 'alertdialog';
  /** Escape, or Android's back button. */
  onEscape?: () => void;
}

/** The content of a sheet or a dialog. It holds the keyboard and the screen reader while mounted, and toasts show above it. */
export function ModalView({
  label,
  role = 'dialog',
  onEscape,
  style,
  children,
}: ModalViewProps) {
  const view = useRef<View>(null);
  useModalFocus(view, onEscape);
  const topmost = useToastRoom('modal');
  return (
    <View
      ref={view}
      role={role}
      aria-modal
      aria-owns={topmost ? TOAST_ID : undefined}
      aria-label={label}
      tabIndex={-1}
      style={[styles.view, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
