import {
  paymentMethodKey,
  paymentMethodName,
  type SalesSlice,
  sum,
  toMoney,
} from '@event-photo-sales/contract';
import { toWireAmounts } from '../ledger/amounts';
import type { TotalRow, Turnout } from './sales.repository';

const total = <Key extends string>(rows: Record<Key, number>[], key: Key) =>
  sum(rows.map((row) => row[key]));

function breakdown<Key extends string>(
  rows: TotalRow[],
  keyOf: (row: TotalRow) => Key,
  currency: string,
): SalesSlice<Key>[] {
  const slices = new Map<Key, { net: number; sales: number }>();
  for (const row of rows) {
    const { net = 0, sales = 0 } = slices.get(keyOf(row)) ?? {};
    slices.set(keyOf(row), { net: net + row.net, sales: sales + row.sales });
  }
  return [...slices]
    .sort(
      ([a, first], [b, second]) => second.net - first.net || a.localeCompare(b),
    )
    .map(([key, { net, sales }]) => ({
      key,
      salesCount: sales,
      net: toMoney(net, currency),
    }));
}

/** Each method's spellings make one slice, named by the most used. */
function byPaymentMethod(rows: TotalRow[], currency: string): SalesSlice[] {
  const names = new Map(
    breakdown(rows, (row) => paymentMethodName(row.paymentMethod), currency)
      .sort((a, b) => a.salesCount - b.salesCount)
      .map(({ key }) => [paymentMethodKey(key), key]),
  );
  return breakdown(
    rows,
    (row) => names.get(paymentMethodKey(row.paymentMethod))!,
    currency,
  );
}

export function toTotals(rows: TotalRow[], currency: string) {
  const gross = total(rows, 'gross');
  const commission = total(rows, 'commission');
  const fees = total(rows, 'fees');
  const net = total(rows, 'net');
  return {
    ...toWireAmounts({ gross, commission, fees, net }, currency),
    refunds: toMoney(gross - commission - fees - net, currency),
    averageOrder: toMoney(
      Math.round(gross / (total(rows, 'sales') || 1)),
      currency,
    ),
    byType: breakdown(rows, (row) => row.type, currency),
    byPaymentMethod: byPaymentMethod(rows, currency),
    bySource: breakdown(rows, (row) => row.source, currency),
  };
}

export function toConversion(races: Turnout[]) {
  const runnerCount = total(races, 'runners');
  // Anonymous orders and bibs off the list can outnumber a race's runners, of which it may have none.
  const buyerCount = sum(
    races.map(({ buyers, runners }) =>
      runnerCount ? Math.min(buyers, runners) : buyers,
    ),
  );
  return {
    buyerCount,
    runnerCount,
    conversion: runnerCount && buyerCount / runnerCount,
  };
}
