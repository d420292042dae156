import type { MoneyItem } from '@event-photo-sales/contract';
import { order } from '../i18n/messages/order';
import type { MessageKey, Translate } from '../i18n/translate';

/** The website names its own methods: an unknown one shows as sent. */
export const paymentLabel = (method: string, t: Translate): string =>
  Object.keys(order.en.payment).includes(method)
    ? t(`order.payment.${method}` as MessageKey)
    : method;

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
