import {
  type Day,
  decimalsOf,
  type Instant,
  type Locale,
  type Money,
  wallClock,
} from '@event-photo-sales/contract';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { en: enGB, fr };
const numberFormats = new Map<string, Intl.NumberFormat>();

function numberFormat(
  locale: Locale,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const key = locale + JSON.stringify(options);
  if (!numberFormats.has(key))
    numberFormats.set(key, new Intl.NumberFormat(locale, options));
  return numberFormats.get(key)!;
}

export const formatCount = (count: number, locale: Locale): string =>
  numberFormat(locale, { maximumFractionDigits: 1 }).format(count);

export interface MoneyStyle {
  /** Puts a plus before a gain. */
  signed?: boolean;
  /** Drops the decimals: for round amounts such as a milestone, never for earnings. */
  whole?: boolean;
}

/** Signs are added here because Hermes on iOS has no `signDisplay`. */
export function formatMoney(
  amount: Money,
  currency: string,
  locale: Locale,
  { signed, whole }: MoneyStyle = {},
): string {
  const value = Number(amount);
  const digits = whole ? 0 : decimalsOf(currency);
  const options = {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  } as const;
  const sign = value < 0 ? '−' : signed && value > 0 ? '+' : '';
  return sign + numberFormat(locale, options).format(Math.abs(value));
}

/** `pattern` is date-fns's. */
export function formatDay(
  day: Day,
  locale: Locale,
  pattern = 'd MMM yyyy',
): string {
  return format(parseISO(`${day}T12:00`), pattern, {
    locale: DATE_LOCALES[locale],
  });
}

export const formatTime = (at: Instant | number, timeZone: string): string =>
  wallClock(new Date(at).getTime(), timeZone).time;
