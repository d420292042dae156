import { CommonActions } from '@react-navigation/native';
import { navigationRef } from '@/navigation/routes';
import type { AlertTarget } from './describe-alert';
import { onAlertTap } from './notifier';

/** A tap on one of this user's notifications opens its subject, once the screens are up. */
export function followAlertTaps(userId: string): () => void {
  let waiting: AlertTarget | undefined;
  const open = () => {
    if (!waiting || !navigationRef.isReady()) return;
    const { name, params } = waiting;
    waiting = undefined;
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
  };
  const stopWaiting = navigationRef.addListener('ready', open);
  const stopTaps = onAlertTap((alert) => {
    if (alert.userId === userId) waiting = alert.target;
    open();
  });
  return () => {
    stopWaiting();
    stopTaps();
  };
}
