import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';

interface Purchase {
  id: string;
  eventId: string;
  bib: number | null;
  buyerId: string | null;
}

function buyerOf({ id, bib, buyerId }: Purchase): string {
  if (bib !== null) return `bib:${bib}`;
  return buyerId === null ? `order:${id}` : `buyer:${buyerId}`;
}

/**
 * Keeps each owner's running count of a race's buyers. The database's
 * `buyer_counted_as` says which buyers are one person.
 */
@Injectable()
export class BuyerCount {
  constructor(private readonly db: Database) {}

  /** In the transaction that stored the order. */
  async add(order: Purchase, owners: string[]): Promise<void> {
    const { eventId, bib, buyerId } = order;
    const buyer = buyerOf(order);
    // A race's orders take turns from here, so that the next statement sees every earlier one.
    const noted = await this.db.row<{ isNew: boolean }>(prepared`
      with noted as (
        insert into ledger_buyers (event_id, owner, buyer)
        select ${eventId}, unnest(${owners}::text[]), ${buyer}
        from pg_advisory_xact_lock(hashtext('buyers'), hashtext(${eventId}))
        on conflict do nothing returning owner
      )
      select count(*) > 0 as "isNew" from noted`);

    // An order bears on its own buyer, on its id, and on the other ids of a bib that is new to an owner.
    const touched = buyerId === null ? [buyer] : [buyer, `buyer:${buyerId}`];
    const newBib = noted?.isNew ? bib : null;
    await this.db.run(prepared`
      with judged as materialized (
        select buyer, owner, counted_as as was, buyer_counted_as(event_id, owner, buyer) as now
        from ledger_buyers
        where event_id = ${eventId} and buyer = any(${touched}::text[] || array(
          select 'buyer:' || buyer_id from orders where event_id = ${eventId} and bib = ${newBib}))
      ), saved as (
        insert into ledger_buyers (event_id, owner, buyer, counted_as)
        select ${eventId}, owner, buyer, now from judged where was is distinct from now
        on conflict (buyer, event_id, owner) do update set counted_as = excluded.counted_as
      ), people as (
        select owner, sum(step) as gained, (
          select count(*) from ledger_buyers b
          where b.counted_as = person and b.event_id = ${eventId} and b.owner = judged.owner) as had
        from judged, lateral (values (was, -1), (now, 1)) as move (person, step)
        where was is distinct from now and person is not null
        group by owner, person
      )
      insert into ledger_buyer_counts as c (event_id, owner, buyers)
      select ${eventId}, owner, sum((had + gained > 0)::integer - (had > 0)::integer) from people group by owner
      on conflict (event_id, owner) do update set buyers = c.buyers + excluded.buyers`);
  }
}
