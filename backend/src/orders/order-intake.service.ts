import { paymentMethodKey, splitOrder, sum } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { ApiError, requireAll, unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { MemberEntity } from '../events/member.entity';
import { readAmount, readCreatedAt, requireCurrency } from '../ledger/amounts';
import { TEAM } from '../ledger/books';
import { BuyerCount } from '../ledger/buyer-count';
import { type LedgerLine, LedgerService } from '../ledger/ledger.service';
import { LiveLog } from '../live/live-log';
import type { HeldPhoto } from '../photos/photo-lock.repository';
import { PhotoSalesService } from '../photos/photo-sales.service';
import { Settings } from '../settings/settings';
import type { PutOrderDto } from './dto/put-order.dto';
import { OrderEntity } from './order.entity';
import { OrdersRepository } from './orders.repository';

@Injectable()
export class OrderIntakeService {
  constructor(
    private readonly db: Database,
    private readonly orders: OrdersRepository,
    private readonly ledger: LedgerService,
    private readonly buyers: BuyerCount,
    private readonly photoSales: PhotoSalesService,
    private readonly events: DomainEvents,
    private readonly live: LiveLog,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async put(id: string, dto: PutOrderDto): Promise<void> {
    const order = this.read(id, dto);
    await this.db.transaction(async () => {
      if (!(await this.orders.insert(order))) {
        const stored = await this.db.em.findOne(OrderEntity, id);
        if (!stored) throw unknownReference('eventId', order.eventId);
        return requireSame('Order', comparable(stored), comparable(order));
      }
      await this.events.emit('order.placed', order);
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

  /** Who is paid, named once for each part that they get. */
  private async earners(
    order: OrderEntity,
    photos: HeldPhoto[],
  ): Promise<string[]> {
    const { eventId, requestIds } = order;
    const requests = requestIds.length
      ? await this.orders.requestsOf(order)
      : [];
    requireAll('requestIds', requestIds, requests);
    if (photos.length) return photos.map((photo) => photo.photographerId);
    if (requests.length)
      return [
        ...new Map(
          requests.map((row) => [row.photoId, row.photographerId]),
        ).values(),
      ];
    const members = await this.db.em.find(MemberEntity, { eventId });
    const photographers = members.filter(
      (member) => member.role === 'photographer',
    );
    // An organizer who works alone is the event's photographer.
    return (photographers.length ? photographers : members).map(
      (member) => member.userId,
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
