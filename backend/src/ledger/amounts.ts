import {
  type Amounts,
  MINUTE_MS,
  type Minor,
  type Money,
  sum,
  toMinor,
  toMoney,
} from '@event-photo-sales/contract';
import { ApiError } from '../common/api-error';

export const toWireAmounts = (
  { gross, commission, fees, net }: Amounts,
  currency: string,
): Amounts<Money> => ({
  gross: toMoney(gross, currency),
  commission: toMoney(commission, currency),
  fees: toMoney(fees, currency),
  net: toMoney(net, currency),
});

export const total = <Key extends string>(
  rows: Record<Key, number>[],
  key: Key,
) => sum(rows.map((row) => row[key]));

/** A refund lowers only the net, so refunds are what the other amounts leave unexplained. */
export function toWireTotals(rows: Amounts[], currency: string) {
  const gross = total(rows, 'gross');
  const commission = total(rows, 'commission');
  const fees = total(rows, 'fees');
  const net = total(rows, 'net');
  return {
    ...toWireAmounts({ gross, commission, fees, net }, currency),
    refunds: toMoney(gross - commission - fees - net, currency),
  };
}

/** Amounts are stored without a currency, so those stated in another would be booked as this one. */
export function requireCurrency(
  stated: string | undefined,
  currency: string,
): void {
  if (stated !== undefined && stated.toUpperCase() !== currency)
    throw new ApiError(
      'invalid',
      `currency must be this installation's, ${currency}, not "${stated}"`,
    );
}

export function readAmount(
  field: string,
  amount: Money,
  currency: string,
): Minor {
  try {
    return toMinor(amount, currency);
  } catch (error) {
    throw new ApiError('invalid', `${field}: ${(error as RangeError).message}`);
  }
}

/** Any age is welcome, but a clock that runs ahead would put money on a day to come. */
export function readCreatedAt(instant: string, now: number): Date {
  const createdAt = new Date(instant);
  if (createdAt.getTime() > now + 5 * MINUTE_MS)
    throw new ApiError('invalid', 'createdAt is over five minutes ahead');
  return createdAt;
}
