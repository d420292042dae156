import {
  type Amounts,
  type OrderDetail,
  paymentMethodName,
  sum,
  toInstant,
  toMoney,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { LinkSigner } from '../access/link-signer';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
import { toWireAmounts } from '../ledger/amounts';
import { TEAM } from '../ledger/books';
import { SHOWN_PHOTO_IDS } from '../ledger/feed-reader';
import { Settings } from '../settings/settings';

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
export class OrderDetailService {
  constructor(
    private readonly db: Database,
    private readonly signer: LinkSigner,
    private readonly settings: Settings,
  ) {}

  /** Open to the event's organizers, and to whoever has a share in it. */
  async get(id: string, userId: string): Promise<OrderDetail> {
    const order = await this.db.row<OrderRow>(sql`
      select o.event_id as "eventId", e.name as "eventName", o.created_at as at, o.type, o.source,
        o.payment_method as "paymentMethod", o.photo_ids = '{}' as "toReview",
        ${SHOWN_PHOTO_IDS} || ${ADDED_PHOTO_IDS} as shown,
        (select role from members where event_id = e.id and user_id = ${userId})
      from orders o join events e on e.id = o.event_id where o.id = ${id}`);
    const lines = await this.db.rows<LineRow>(sql`
      select kind, owner, gross, commission, fees, net, photos, (select display_name from users where id = owner) as name
      from ledger where order_id = ${id} order by net desc, owner`);
    if (
      !order ||
      (order.role !== 'organizer' &&
        !lines.some((line) => line.owner === userId))
    )
      throw notFound('order');

    const { at, shown, role, ...fields } = order;
    const { CURRENCY: currency } = this.settings;
    // Someone who has left the event keeps their own earnings, and sees nothing else of it.
    const owner = role ? TEAM : userId;
    const photoIds = role ? shown : [];
    const sales = lines.filter(
      (line) => line.kind === 'sale' && (role || line.owner === userId),
    );
    const refundedOf = (holder: string) => {
      const refunds = lines.filter(
        (line) => line.kind === 'refund' && line.owner === holder,
      );
      return toMoney(-sum(refunds.map((line) => line.net)), currency);
    };
    return {
      ...fields,
      ...toWireAmounts(
        sales.find((line) => line.owner === owner)!,
        currency,
      ),
      id,
      currency,
      createdAt: toInstant(at),
      paymentMethod: paymentMethodName(order.paymentMethod),
      refunded: refundedOf(owner),
      photoIds: order.toReview ? [] : photoIds,
      photos: photoIds.map((photoId) => this.signer.photoLinks(photoId)),
      shares: sales
        .filter((line) => line.owner !== TEAM)
        .map((line) => ({
          ...toWireAmounts(line, currency),
          userId: line.owner,
          name: line.name,
          photoCount: line.photos,
          refunded: refundedOf(line.owner),
        })),
    };
  }
}
