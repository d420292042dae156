import type { Day, Money } from '@event-photo-sales/contract';
import { useMemo } from 'react';
import { useLocale } from '@/i18n/locale';
import {
  formatCount,
  formatDay,
  formatMoney,
  formatTime,
  type MoneyStyle,
} from '@/utils/format';

/** The formatters, in the app's language. */
export function useFormat() {
  const locale = useLocale();
  return useMemo(
    () => ({
      money: (amount: Money, currency: string, style?: MoneyStyle) =>
        formatMoney(amount, currency, locale, style),
      count: (count: number) => formatCount(count, locale),
      day: (day: Day, pattern?: string) => formatDay(day, locale, pattern),
      time: formatTime,
    }),
    [locale],
  );
}
