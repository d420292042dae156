/** A decimal string such as "20.62" or "-10.00". */
export type Money = string;

/** A whole number of the currency's smallest unit. All sums are made in these. */
export type Minor = number;

// ISO 4217. A table, so that the phone and the API cannot disagree.
const NO_DECIMALS =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND';

export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** Throws a RangeError rather than round an amount finer than the currency. */
export function toMinor(amount: Money, currency: string): Minor {
  const [, sign, whole, fraction = ''] =
    /^(-?)(\d+)(?:\.(\d+))?$/.exec(amount) ?? [];
  const decimals = decimalsOf(currency);
  const minor = Number(
    whole + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  if (!Number.isSafeInteger(minor) || /[1-9]/.test(fraction.slice(decimals))) {
    throw new RangeError(
      `"${amount}" is not an amount in ${currency}, which has ${decimals} decimals`,
    );
  }
  return sign ? 0 - minor : minor;
}

export function toMoney(minor: Minor, currency: string): Money {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(minor)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const fraction = decimals ? `.${digits.slice(point)}` : '';
  return `${minor < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);
