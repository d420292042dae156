import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import type { OrderFacts } from '../domain-events/domain-events';
import type { MailFacts } from './decision-mail';
import type { Claim, RequestEntity } from './request.entity';

// Each of these is about a request `r` and its photo `p`.

export const CLAIM = sql`r.id, r.event_id as "eventId", r.photo_id as "photoId", r.bib, r.kind`;

/** Of an order `o`. */
const NOT_REFUNDED = sql`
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

const packBibOf = ({ type, bib }: OrderFacts) => (type === 'pack' ? bib : null);

/** Most orders are a clue for no request, and need no query. */
const mayClue = (order: OrderFacts) =>
  packBibOf(order) !== null || order.requestIds.length > 0;

const cluedBy = (order: OrderFacts) => sql`
  r.event_id = ${order.eventId} and (r.bib = ${packBibOf(order)} or r.id = any(${order.requestIds}))`;

type Standing = { approvable: boolean; packId: string | null; topup: boolean };

type NoticeFacts = MailFacts &
  Pick<RequestEntity, 'eventId' | 'photoId' | 'packOrderId'>;

@Injectable()
export class RequestsRepository {
  constructor(private readonly db: Database) {}

  /** Inserts nothing for a known id, or a photo that the event lacks. A simultaneous copy waits here. */
  insert(
    r: Claim & Pick<RequestEntity, 'email' | 'locale' | 'state' | 'createdAt'>,
  ): Promise<number> {
    return this.db.run(sql`
      insert into requests (id, event_id, photo_id, bib, kind, email, locale, state, created_at)
      select ${r.id}, event_id, id, ${r.bib}, ${r.kind}, ${r.email}, ${r.locale}, ${r.state}, ${r.createdAt}
      from photos where id = ${r.photoId} and event_id = ${r.eventId}
      on conflict do nothing`);
  }

  async standing(id: string): Promise<Standing> {
    return (await this.db.row<Standing>(sql`
      select ${APPROVABLE} as approvable, ${PACK_ORDER_ID} as "packId", ${TOPUP_IS_PAID} as topup
      from requests r join photos p on p.id = r.photo_id where r.id = ${id}`))!;
  }

  /** Locks those for which the order is a clue: the pending ones, and those approved but unpaid. */
  async holdClued(
    order: OrderFacts,
  ): Promise<(Claim & { pending: boolean })[]> {
    if (!mayClue(order)) return [];
    return this.db.rows(sql`
      select ${CLAIM}, r.state = 'pending' as pending from requests r
      where ${cluedBy(order)} and (r.state = 'pending' or (r.kind = 'add_to_pack' and r.outcome = 'tagged'))
      order by r.id for no key update`);
  }

  /** One pending request that has lost this order as a clue, since it is refunded in whole. */
  async findUnclued(order: OrderFacts): Promise<{ id: string } | undefined> {
    if (!mayClue(order)) return undefined;
    return this.db.row(sql`
      select r.id from requests r, orders o
      where ${cluedBy(order)} and r.state = 'pending' and o.id = ${order.id} and not ${NOT_REFUNDED} limit 1`);
  }

  /** A bib taken off since was a mistaken approval, which a pack must not revive. */
  stillDue(claims: Claim[]): Promise<Claim[]> {
    return this.db.rows(sql`
      select ${CLAIM} from requests r join photos p on p.id = r.photo_id
      where r.id = any(${claims.map((claim) => claim.id)})
        and ${APPROVABLE} and (r.bib = any(p.bibs) or ${TOPUP_IS_PAID})`);
  }

  /** A runner whose language nobody gave is written to in that of whoever decided. */
  async noticeFacts(id: string): Promise<NoticeFacts> {
    return (await this.db.row<NoticeFacts>(sql`
      select r.event_id as "eventId", r.photo_id as "photoId", r.pack_order_id as "packOrderId", r.outcome,
        r.email, r.kind, r.bib, p.number as "photoNumber", e.name as "eventName", e.gallery_url as "galleryUrl",
        coalesce(
          r.locale,
          (select person.locale from runners, jsonb_to_recordset(people) as person (email text, locale text)
            where event_id = r.event_id and bib = r.bib and person.locale is not null
            order by person.email is distinct from r.email limit 1),
          (select locale from users where id = r.decided_by),
          'en') as locale
      from requests r join events e on e.id = r.event_id join photos p on p.id = r.photo_id
      where r.id = ${id}`))!;
  }
}
