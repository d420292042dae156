/** Those that the app has a name for. The website may send any other. */
export const PAYMENT_METHODS = [
  'card',
  'paypal',
  'apple_pay',
  'google_pay',
  'bank_transfer',
] as const;

/** The same for every spelling of one method: letter case, spaces, `-` and `_` aside. */
export const paymentMethodKey = (spelling: string): string =>
  spelling
    .normalize()
    .toLowerCase()
    .replace(/[\s_-]/g, '');

/** A known method under its own name, and any other as the website spelled it. */
export const paymentMethodName = (spelling: string): string =>
  PAYMENT_METHODS.find(
    (method) => paymentMethodKey(method) === paymentMethodKey(spelling),
  ) ?? spelling.trim();
