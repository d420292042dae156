import {
  paymentMethodKey,
  paymentMethodName,
  type SalesSlice,
  sum,
  toMoney,
} from '@event-photo-sales/contract';
import { total, toWireTotals } from '../ledger/amounts';
import type { TotalRow, Turnout } from './sales.repository';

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
  const average = total(rows, 'gross') / (total(rows, 'sales') || 1);
  return {
    ...toWireTotals(rows, currency),
    averageOrder: toMoney(Math.round(average), currency),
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
