import {
  addEarnings,
  type Amounts,
  type Day,
  type OrderSource,
  type OrderType,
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
import { RaceEarnings } from '../events/race-earnings';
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

/** Totals and breakdowns, from the ledger's running totals. */
@Injectable()
export class SalesTotals {
  constructor(
    private readonly db: Database,
    private readonly earnings: RaceEarnings,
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
      byPaymentMethod: breakdown(rows, (row) => row.paymentMethod, currency),
      bySource: breakdown(rows, (row) => row.source, currency),
    };
  }

  /** Over all events, it leaves out start lists that the user has lost, and runners who could not buy yet. */
  private async conversion({ books }: Scope, eventId?: string) {
    const all = await this.db.rows<Turnout>(sql`
      select start_date as "startDate", end_date as "endDate", time_zone as "timeZone", runner_count as runners,
        (select coalesce(sum(new_buyers), 0) from ledger_totals where event_id = e.id and owner = book.owner) as buyers
      from ${books.table(eventId ? [eventId] : books.joined)} join events e on e.id = book.event_id`);
    const now = this.clock.now();
    const races = all.filter(
      (race) => eventId || race.buyers || phaseOf(race, now) !== 'upcoming',
    );
    const runnerCount = total(races, 'runners');
    // Buyers at a race with no start list have nothing to be a share of.
    const buyerCount = total(
      runnerCount ? races.filter((race) => race.runners) : races,
      'buyers',
    );
    return {
      buyerCount,
      runnerCount,
      conversion: runnerCount && buyerCount / runnerCount,
    };
  }
}
