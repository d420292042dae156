import { Injectable } from '@nestjs/common';
import { DomainEvents, type OrderFacts } from '../domain-events/domain-events';
import { LiveLog } from '../live/live-log';
import { PhotoSalesService } from '../photos/photo-sales.service';
import { RequestGrants } from './request-grants';
import { RequestNotices } from './request-notices';
import type { Claim } from './request.entity';
import { RequestsRepository } from './requests.repository';

/**
 * Carries orders and refunds over to requests, in their own transaction. Its
 * live events name only a request, since they reach members with no share.
 */
@Injectable()
export class RequestPayments {
  constructor(
    private readonly requests: RequestsRepository,
    private readonly grants: RequestGrants,
    private readonly notices: RequestNotices,
    private readonly photoSales: PhotoSalesService,
    private readonly live: LiveLog,
    events: DomainEvents,
  ) {
    events.on('order.placed', (order) => this.ordered(order));
    events.on('order.refunded', (order) => this.refunded(order));
  }

  /** Requests are locked before photos, as in a decision. */
  private async ordered(order: OrderFacts): Promise<void> {
    // With this lock, either a simultaneous approval sees the order, or the order sees it.
    const claims = await this.requests.holdClued(order);
    const unpaid = claims.filter((claim) => !claim.pending);
    if (unpaid.length) await this.complete(unpaid, order);
    if (claims[0]) this.live.changed('request', order.eventId, claims[0].id);
  }

  private async refunded(order: OrderFacts): Promise<void> {
    const request = await this.requests.findUnclued(order);
    if (request) this.live.changed('request', order.eventId, request.id);
  }

  /** Approvals that came before their payment end as if they had come after it. */
  private async complete(claims: Claim[], order: OrderFacts): Promise<void> {
    // With the order's own in one call, which keeps the locks in id order.
    await this.photoSales.hold(order.eventId, [
      ...order.photoIds,
      ...claims.map((claim) => claim.photoId),
    ]);
    for (const claim of await this.requests.stillDue(claims)) {
      await this.grants.grant(claim);
      await this.notices.send(claim.id, 'paid');
    }
  }
}
