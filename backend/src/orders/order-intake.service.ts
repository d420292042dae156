import { paymentMethodKey, splitOrder, sum } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { ApiError, requireAll, unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { readAmount, readCreatedAt, requireCurrency } from '../ledger/amounts';
import { TEAM } from '../ledger/books';
import { BuyerCount } from '../ledger/buyer-count';
import { type LedgerLine, LedgerService } from '../ledger/ledger.service';
import { LiveLog } from '../live/live-log';
import {
  type HeldPhoto,
  PhotoSalesService,
} from '../photos/photo-sales.service';
import { RequestPayments } from '../requests/request-payments';
import { Settings } from '../settings/settings';
import type { PutOrderDto } from './dto/put-order.dto';
import { OrderEntity } from './order.entity';

@Injectable()
export class OrderIntakeService {
  constructor(
    private readonly db: Database,
    private readonly ledger: LedgerService,
    private readonly buyers: BuyerCount,
    private readonly photoSales: PhotoSalesService,
    private readonly requests: RequestPayments,
    private readonly live: LiveLog,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async put(id: string, dto: PutOrderDto): Promise<void> {
    const order = this.read(id, dto);
    await this.db.transaction(async () => {
      if (!(await this.insert(order))) {
        const stored = await this.db.em.findOne(OrderEntity, id);
        if (!stored) throw unknownReference('eventId', order.eventId);
        return requireSame('Order', comparable(stored), comparable(order));
      }
      await this.requests.ordered(order);
      const photos = await this.photoSales.hold(order.eventId, order.photoIds);
      requireAll('photoIds', order.photoIds, photos);
      const lines = toLines(order, await this.earners(order, photos));
      await this.photoSales.markSold(photos);
      await this.ledger.post({
        kind: 'sale',
        id,
        at: order.createdAt,
        order,
        lines,
      });
      await this.buyers.add(
        order,
        lines.map((line) => line.owner),
      );
      this.live.publish('sale', order.eventId, id);
    });
  }

  private read(id: string, { currency, ...dto }: PutOrderDto): OrderEntity {
    if (dto.type !== 'topup' && !dto.photoIds.length)
      throw new ApiError('invalid', 'photoIds may be empty only for a topup');
    const { CURRENCY } = this.settings;
    requireCurrency(currency, CURRENCY);
    return {
      ...dto,
      id,
      createdAt: readCreatedAt(dto.createdAt, this.clock.now()),
      gross: readAmount('gross', dto.gross, CURRENCY),
      commission: readAmount('commission', dto.commission, CURRENCY),
      fees: readAmount('fees', dto.fees, CURRENCY),
      photoIds: [...new Set(dto.photoIds)],
      requestIds: [...new Set(dto.requestIds)],
      bib: dto.bib ?? null,
      buyerId: dto.buyerId ?? null,
    };
  }

  /** Inserts nothing for a known id or an unknown event. A simultaneous copy waits here. */
  private insert(order: OrderEntity): Promise<number> {
    return this.db.run(prepared`
      insert into orders
        (id, event_id, created_at, type, gross, commission, fees, payment_method, source, photo_ids, request_ids, bib, buyer_id)
      select ${order.id}, id, ${order.createdAt}, ${order.type}, ${order.gross}, ${order.commission}, ${order.fees},
        ${order.paymentMethod}, ${order.source}, ${order.photoIds}, ${order.requestIds}, ${order.bib}, ${order.buyerId}
      from events where id = ${order.eventId}
      on conflict do nothing`);
  }

  /** Who is paid, named once for each part that they get. */
  private async earners(
    { eventId, requestIds }: OrderEntity,
    photos: HeldPhoto[],
  ): Promise<string[]> {
    const requests = requestIds.length
      ? await this.db.rows<{
          id: string;
          photoId: string;
          photographerId: string;
        }>(sql`
          select r.id, p.id as "photoId", p.photographer_id as "photographerId"
          from requests r join photos p on p.id = r.photo_id
          where r.id = any(${requestIds}) and r.event_id = ${eventId}`)
      : [];
    requireAll('requestIds', requestIds, requests);
    if (photos.length) return photos.map((photo) => photo.photographerId);
    if (requests.length)
      return [
        ...new Map(
          requests.map((row) => [row.photoId, row.photographerId]),
        ).values(),
      ];
    const members = await this.db.rows<{ id: string; role: string }>(sql`
      select user_id as id, role from members where event_id = ${eventId}`);
    const photographers = members.filter(
      (member) => member.role === 'photographer',
    );
    // An organizer who works alone is the event's photographer.
    return (photographers.length ? photographers : members).map(
      (member) => member.id,
    );
  }
}

function toLines(
  { gross, commission, fees, photoIds }: OrderEntity,
  earners: string[],
): LedgerLine[] {
  const whole = { gross, commission, fees, net: gross - commission - fees };
  const owners = [...new Set(earners)].sort();
  const weights = owners.map(
    (owner) => earners.filter((earner) => earner === owner).length,
  );
  const shares = splitOrder(whole, weights).map((share, index) => {
    const weight = weights[index]!;
    return {
      ...share,
      owner: owners[index]!,
      weight,
      photos: photoIds.length ? weight : 0,
    };
  });
  return [
    { ...whole, owner: TEAM, weight: sum(weights), photos: photoIds.length },
    ...shares,
  ];
}

/** A repeat may spell its payment method another way. */
const comparable = (order: OrderEntity): OrderEntity => ({
  ...order,
  paymentMethod: paymentMethodKey(order.paymentMethod),
});
