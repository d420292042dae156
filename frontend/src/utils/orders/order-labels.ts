import { type MoneyItem, PAYMENT_METHODS } from '@event-photo-sales/contract';
import type { Translate } from '@/i18n/translate';

/** The website names its own methods: an unknown one shows as sent. */
export function paymentLabel(method: string, t: Translate): string {
  const known = PAYMENT_METHODS.find((name) => name === method);
  return known ? t(`order.payment.${known}`) : method;
}

/** "Pack · 6 photos", and never "0 photos". */
export function orderTitle(
  {
    type,
    photoCount: count,
    toReview,
  }: Pick<MoneyItem, 'type' | 'photoCount' | 'toReview'>,
  t: Translate,
): string {
  const name = t(`order.type.${type}`);
  if (count === 0 || (type === 'single' && count === 1)) return name;
  return `${name} · ${t(toReview ? 'order.toReview' : 'order.photos', { count })}`;
}
