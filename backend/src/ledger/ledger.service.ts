import { type Amounts, QUARTER_MS } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { bravoOwners } from './bravo-audience';

export interface LedgerLine extends Amounts {
  owner: string;
  photos: number;
  /** The owner's part in the order's split, which its refunds follow. */
  weight: number;
}

export interface Posting {
  kind: 'sale' | 'refund';
  id: string;
  at: Date;
  order: {
    id: string;
    eventId: string;
    type: string;
    paymentMethod: string;
    source: string;
  };
  lines: LedgerLine[];
}

const quarterOf = (at: Date) =>
  new Date(Math.floor(at.getTime() / QUARTER_MS) * QUARTER_MS);

/** The only writer of the ledger and its running sums, which therefore always agree. */
@Injectable()
export class LedgerService {
  constructor(private readonly db: Database) {}

  async post({ kind, id, at, order, lines }: Posting): Promise<void> {
    const sales = Number(kind === 'sale');
    // Rows are locked in owner order, so that two postings cannot deadlock.
    await this.db.run(prepared`
      with line as (
        select * from json_to_recordset(${JSON.stringify(lines)})
          as (owner text, gross bigint, commission bigint, fees bigint, net bigint, photos integer, weight integer)
        order by owner collate "C"
      ), entries as (
        insert into ledger (kind, id, owner, order_id, event_id, at, gross, commission, fees, net, photos, weight)
        select ${kind}, ${id}, owner, ${order.id}, ${order.eventId}, ${at}, gross, commission, fees, net, photos, weight
        from line
      ), quarters as (
        insert into ledger_quarters as q (event_id, owner, at, sales, refund_count, photos, gross, commission, fees, net)
        select ${order.eventId}, owner, ${quarterOf(at)}, ${sales}, ${1 - sales}, photos, gross, commission, fees, net
        from line
        on conflict (event_id, owner, at) do update set
          sales = q.sales + excluded.sales, refund_count = q.refund_count + excluded.refund_count,
          photos = q.photos + excluded.photos, gross = q.gross + excluded.gross,
          commission = q.commission + excluded.commission, fees = q.fees + excluded.fees, net = q.net + excluded.net
      )
      insert into ledger_totals as t
        (event_id, owner, type, payment_method, source, sales, photos, gross, commission, fees, net)
      select ${order.eventId}, owner, ${order.type}, ${order.paymentMethod}, ${order.source},
        ${sales}, photos, gross, commission, fees, net
      from line
      on conflict (event_id, owner, type, payment_method, source) do update set
        sales = t.sales + excluded.sales, photos = t.photos + excluded.photos, gross = t.gross + excluded.gross,
        commission = t.commission + excluded.commission, fees = t.fees + excluded.fees, net = t.net + excluded.net`);
  }

  async countBravo(
    eventId: string,
    photographerId: string,
    at: Date,
  ): Promise<void> {
    await this.db.run(prepared`
      insert into ledger_quarters as q (event_id, owner, at, bravos)
      select ${eventId}, unnest(${bravoOwners(photographerId)}::text[]), ${quarterOf(at)}, 1
      on conflict (event_id, owner, at) do update set bravos = q.bravos + 1`);
  }
}
