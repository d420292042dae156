/** A page served over plain HTTP, and Safari on an iPhone, have no notifications. */
export const askToNotify = async (): Promise<boolean> =>
  'Notification' in window &&
  (await Notification.requestPermission()) === 'granted';
