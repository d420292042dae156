import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useToast } from '../../stores/toast.store';

const SHOWN_MS = 5_000;
const ABOVE_TABS = 60;

const dismiss = () => useToast.setState({ toast: null });

export function ToastHost() {
  const toast = useToast((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    toast && (
      <Snackbar
        visible
        role="alert"
        duration={Infinity}
        onDismiss={dismiss}
        wrapperStyle={styles.wrapper}
      >
        {toast.text}
      </Snackbar>
    )
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: ABOVE_TABS,
    maxWidth: 560,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
