import {
  addEarnings,
  type Amounts,
  type Day,
  type OrderSource,
  type OrderType,
  paymentMethodKey,
  paymentMethodName,
  phaseOf,
  type SalesSlice,
  type SalesSummary,
  sum,
  toMoney,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { RaceEarningsRepository } from '../events/race-earnings.repository';
import { toWireAmounts } from '../ledger/amounts';
import { Settings } from '../settings/settings';
import type { Scope } from './sales-scope';

interface TotalRow extends Amounts {
  type: OrderType;
  paymentMethod: string;
  source: OrderSource;
  sales: number;
}

interface Turnout {
  startDate: Day;
  endDate: Day;
  timeZone: string;
  runners: number;
  buyers: number;
}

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

/** Totals and breakdowns, from the ledger's running totals. */
@Injectable()
export class SalesTotals {
  constructor(
    private readonly db: Database,
    private readonly earnings: RaceEarningsRepository,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async of(scope: Scope, eventId?: string): Promise<SalesSummary> {
    const currency = this.settings.CURRENCY;
    const rows = await this.db.rows<TotalRow>(sql`
      select type, payment_method as "paymentMethod", source, sum(sales) as sales,
        sum(gross) as gross, sum(commission) as commission, sum(fees) as fees, sum(net) as net
      from ${scope.books.rowsOf('ledger_totals')} t where event_id = any(${scope.eventIds}) group by 1, 2, 3`);
    const gross = total(rows, 'gross');
    const commission = total(rows, 'commission');
    const fees = total(rows, 'fees');
    const net = total(rows, 'net');
    return {
      currency,
      ...addEarnings(await this.earnings.of(scope.books, eventId), currency),
      ...toWireAmounts({ gross, commission, fees, net }, currency),
      refunds: toMoney(gross - commission - fees - net, currency),
      averageOrder: toMoney(
        Math.round(gross / (total(rows, 'sales') || 1)),
        currency,
      ),
      ...(await this.conversion(scope, eventId)),
      byType: breakdown(rows, (row) => row.type, currency),
      byPaymentMethod: byPaymentMethod(rows, currency),
      bySource: breakdown(rows, (row) => row.source, currency),
    };
  }

  /** Over all events, it leaves out start lists that the user has lost, and runners who could not buy yet. */
  private async conversion({ books }: Scope, eventId?: string) {
    const all = await this.db.rows<Turnout>(sql`
      select start_date as "startDate", end_date as "endDate", time_zone as "timeZone", runner_count as runners,
        coalesce((select buyers from ledger_buyer_counts where event_id = e.id and owner = book.owner), 0) as buyers
      from ${books.table(eventId ? [eventId] : books.joined)} join events e on e.id = book.event_id`);
    const now = this.clock.now();
    const races = all.filter(
      (race) => eventId || race.buyers || phaseOf(race, now) !== 'upcoming',
    );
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
}
