import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastRoom, useTopModal } from '@/stores/toast-room.store';
import { expireToast, useToast } from '@/stores/toast.store';
import { Toast, useToastHeadroom } from './toast';

const SHOWN_MS = 5_000;

/** Times and announces toasts. It draws them above a sheet or a dialog, and under a screen that has no room for them. */
export function ToastHost() {
  const toast = useToast((state) => state.toast);
  const { top, bottom } = useSafeAreaInsets();
  const headroom = useToastHeadroom();
  const modal = useTopModal();
  const lastResort = useToastRoom('app');
  useEffect(() => {
    if (!toast) return;
    // A phone says this even while a dialog holds its screen reader. A browser reads the alert.
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(expireToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (lastResort) return <Toast style={{ marginBottom: bottom }} />;
  return (
    toast &&
    modal && (
      // The newest portal is drawn on top.
      <Portal key={modal}>
        <Toast style={{ marginTop: top, maxHeight: headroom }} />
      </Portal>
    )
  );
}
