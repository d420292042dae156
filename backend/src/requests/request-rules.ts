import sql from 'sql-template-tag';

// Each of these is about a request `r` and its photo `p`.

export const CLAIM = sql`r.id, r.event_id as "eventId", r.photo_id as "photoId", r.bib, r.kind`;

/** Of an order `o`. */
export const NOT_REFUNDED = sql`
  coalesce((select sum(net) from refunds where order_id = o.id) < o.gross - o.commission - o.fees, true)`;

/** The bib's latest pack that still stands, or null. */
export const PACK_ORDER_ID = sql`(
  select o.id from orders o
  where o.event_id = r.event_id and o.bib = r.bib and o.type = 'pack' and ${NOT_REFUNDED}
  order by o.created_at desc, o.id limit 1)`;

// A count, since `exists` tempts the planner to scan the orders for an early hit.
export const TOPUP_IS_PAID = sql`(
  select count(*) > 0 from orders o
  where o.request_ids <> '{}' and o.request_ids @> array[r.id collate "default"] and ${NOT_REFUNDED})`;

/** Like an order, a paid top-up brings a deleted photo back while its files are kept. Nothing else undoes a deletion. */
export const APPROVABLE = sql`
  (p.status <> 'deleted' or (r.kind = 'add_to_pack' and not p.purged and ${TOPUP_IS_PAID}))`;
