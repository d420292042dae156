import { splitRefund, toMoney } from '@event-photo-sales/contract';
import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { ApiError, unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { readAmount, readCreatedAt, requireCurrency } from '../ledger/amounts';
import { TEAM } from '../ledger/books';
import { LedgerService } from '../ledger/ledger.service';
import { LiveLog } from '../live/live-log';
import { Settings } from '../settings/settings';
import type { PutRefundDto } from './dto/put-order.dto';
import { OrderEntity } from './order.entity';
import { OrdersRepository } from './orders.repository';
import { RefundEntity } from './refund.entity';

@Injectable()
export class RefundIntakeService {
  constructor(
    private readonly db: Database,
    private readonly orders: OrdersRepository,
    private readonly ledger: LedgerService,
    private readonly events: DomainEvents,
    private readonly live: LiveLog,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async put(id: string, dto: PutRefundDto): Promise<void> {
    const { CURRENCY } = this.settings;
    requireCurrency(dto.currency, CURRENCY);
    const { orderId } = dto;
    const net = readAmount('net', dto.net, CURRENCY);
    const createdAt = readCreatedAt(dto.createdAt, this.clock.now());
    if (net === 0) throw new ApiError('invalid', 'net must be more than zero');
    await this.db.transaction(async () => {
      // The lock makes one order's refunds take turns.
      const order = await this.db.em.findOne(OrderEntity, orderId, {
        lockMode: LockMode.PESSIMISTIC_WRITE,
      });
      const refund = { id, orderId, createdAt, net };
      if (!order || !(await this.db.insertNew(RefundEntity, refund))) {
        const stored = await this.db.em.findOne(RefundEntity, id);
        if (!stored) throw unknownReference('orderId', orderId);
        return requireSame('Refund', stored, refund);
      }

      const balances = await this.orders.balances(orderId);
      const team = balances.find((balance) => balance.owner === TEAM)!;
      if (team.refunded + net > order.gross) {
        const left = toMoney(order.gross - team.refunded, CURRENCY);
        throw new ApiError(
          'refund_exceeds_gross',
          `net is more than the ${left} left of order "${orderId}"'s gross`,
        );
      }
      const shares = balances.filter((balance) => balance !== team);
      const taken = [net, ...splitRefund(net, shares)];
      const lines = [team, ...shares]
        .map(({ owner, weight }, index) => ({
          owner,
          weight,
          net: -taken[index]!,
          gross: 0,
          commission: 0,
          fees: 0,
          photos: 0,
        }))
        .filter((line) => line.net !== 0);
      await this.ledger.post({
        kind: 'refund',
        id,
        at: createdAt,
        order,
        lines,
      });
      this.live.publish('refund', order.eventId, id);
      await this.events.emit('order.refunded', order);
    });
  }
}
