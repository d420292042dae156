import type { Alert } from './describe-alert';

const shown = new Map<string, Notification>();
const tapListeners = new Set<(alert: Alert) => void>();

export async function showAlert(alert: Alert): Promise<void> {
  if (window.Notification?.permission !== 'granted') return;
  const { id, title, body, quiet } = alert;
  const notification = new Notification(title, {
    body,
    tag: id,
    silent: quiet,
  });
  shown.set(id, notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(alert));
  };
  notification.onclose = () => {
    if (shown.get(id) === notification) shown.delete(id);
  };
}

export async function dismissAlerts(): Promise<void> {
  shown.forEach((notification) => notification.close());
}

export function onAlertTap(listener: (alert: Alert) => void): () => void {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}
