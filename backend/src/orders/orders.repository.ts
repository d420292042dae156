import type {
  Amounts,
  OrderDetail,
  RefundableShare,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { SHOWN_PHOTO_IDS } from '../ledger/feed-reader';
import type { OrderEntity } from './order.entity';

/** Those that approved requests added to the pack `o`. */
const ADDED_PHOTO_IDS = sql`
  array(select distinct photo_id collate "default" from requests where pack_order_id = o.id and photo_id <> all(o.photo_ids))`;

type OrderRow = Pick<
  OrderDetail,
  'eventId' | 'eventName' | 'type' | 'paymentMethod' | 'source' | 'toReview'
> & {
  at: Date;
  shown: string[];
  role: string | null;
};

interface LineRow extends Amounts {
  kind: string;
  owner: string;
  name: string;
  photos: number;
}

@Injectable()
export class OrdersRepository {
  constructor(private readonly db: Database) {}

  /** Inserts nothing for a known id or an unknown event. A simultaneous copy waits here. */
  insert(order: OrderEntity): Promise<number> {
    return this.db.run(prepared`
      insert into orders
        (id, event_id, created_at, type, gross, commission, fees, payment_method, source, photo_ids, request_ids, bib, buyer_id)
      select ${order.id}, id, ${order.createdAt}, ${order.type}, ${order.gross}, ${order.commission}, ${order.fees},
        ${order.paymentMethod}, ${order.source}, ${order.photoIds}, ${order.requestIds}, ${order.bib}, ${order.buyerId}
      from events where id = ${order.eventId}
      on conflict do nothing`);
  }

  requestsOf({
    eventId,
    requestIds,
  }: OrderEntity): Promise<
    { id: string; photoId: string; photographerId: string }[]
  > {
    return this.db.rows(sql`
      select r.id, p.id as "photoId", p.photographer_id as "photographerId"
      from requests r join photos p on p.id = r.photo_id
      where r.id = any(${requestIds}) and r.event_id = ${eventId}`);
  }

  /** With the user's role in its event. */
  find(id: string, userId: string): Promise<OrderRow | undefined> {
    return this.db.row(sql`
      select o.event_id as "eventId", e.name as "eventName", o.created_at as at, o.type, o.source,
        o.payment_method as "paymentMethod", o.photo_ids = '{}' as "toReview",
        ${SHOWN_PHOTO_IDS} || ${ADDED_PHOTO_IDS} as shown,
        (select role from members where event_id = e.id and user_id = ${userId})
      from orders o join events e on e.id = o.event_id where o.id = ${id}`);
  }

  lines(id: string): Promise<LineRow[]> {
    return this.db.rows(sql`
      select kind, owner, gross, commission, fees, net, photos, (select display_name from users where id = owner) as name
      from ledger where order_id = ${id} order by net desc, owner`);
  }

  balances(orderId: string): Promise<(RefundableShare & { owner: string })[]> {
    return this.db.rows(sql`
      select owner, weight, sum(net) filter (where kind = 'sale') as net,
        coalesce(-sum(net) filter (where kind = 'refund'), 0) as refunded
      from ledger where order_id = ${orderId} group by owner, weight order by owner`);
  }
}
