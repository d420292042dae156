import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import type { OrderEntity } from '../orders/order.entity';
import { PhotoSalesService } from '../photos/photo-sales.service';
import { type Claim, RequestGrants } from './request-grants';
import { RequestNotices } from './request-notices';
import {
  APPROVABLE,
  CLAIM,
  NOT_REFUNDED,
  TOPUP_IS_PAID,
} from './request-rules';

/** Selects the requests `r` for which an order is a clue. Most orders can have none. */
function cluedBy({
  eventId,
  type,
  bib,
  requestIds,
}: OrderEntity): Sql | undefined {
  const packBib = type === 'pack' ? bib : null;
  if (packBib === null && !requestIds.length) return undefined;
  return sql`r.event_id = ${eventId} and (r.bib = ${packBib} or r.id = any(${requestIds}))`;
}

/**
 * Carries orders and refunds over to requests, in their own transaction. Its
 * live events name only a request, since they reach members with no share.
 */
@Injectable()
export class RequestPayments {
  constructor(
    private readonly db: Database,
    private readonly grants: RequestGrants,
    private readonly notices: RequestNotices,
    private readonly photoSales: PhotoSalesService,
    private readonly live: LiveLog,
  ) {}

  /** Call it before locking the order's photos: a decision too locks its request first. */
  async ordered(order: OrderEntity): Promise<void> {
    const clued = cluedBy(order);
    if (!clued) return;
    // With this lock, either a simultaneous approval sees the order, or the order sees it.
    const claims = await this.db.rows<Claim & { pending: boolean }>(sql`
      select ${CLAIM}, r.state = 'pending' as pending from requests r
      where ${clued} and (r.state = 'pending' or (r.kind = 'add_to_pack' and r.outcome = 'tagged'))
      order by r.id for no key update`);
    const unpaid = claims.filter((claim) => !claim.pending);
    if (unpaid.length) await this.complete(unpaid, order);
    if (claims[0]) this.live.changed('request', order.eventId, claims[0].id);
  }

  async refunded(order: OrderEntity): Promise<void> {
    const clued = cluedBy(order);
    if (!clued) return;
    const request = await this.db.row<{ id: string }>(sql`
      select r.id from requests r, orders o
      where ${clued} and r.state = 'pending' and o.id = ${order.id} and not ${NOT_REFUNDED} limit 1`);
    if (request) this.live.changed('request', order.eventId, request.id);
  }

  /** Approvals that came before their payment end as if they had come after it. */
  private async complete(claims: Claim[], order: OrderEntity): Promise<void> {
    // With the order's own in one call, which keeps the locks in id order.
    await this.photoSales.hold(order.eventId, [
      ...order.photoIds,
      ...claims.map((claim) => claim.photoId),
    ]);
    // A bib taken off since was a mistaken approval, which a pack must not revive.
    const due = await this.db.rows<Claim>(sql`
      select ${CLAIM} from requests r join photos p on p.id = r.photo_id
      where r.id = any(${claims.map((claim) => claim.id)})
        and ${APPROVABLE} and (r.bib = any(p.bibs) or ${TOPUP_IS_PAID})`);
    for (const claim of due) {
      await this.grants.grant(claim);
      await this.notices.send(claim.id, 'paid');
    }
  }
}
