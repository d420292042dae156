import {
  type RefundableShare,
  splitRefund,
  toMoney,
} from '@event-photo-sales/contract';
import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { ApiError, unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { readAmount, readCreatedAt, requireCurrency } from '../ledger/amounts';
import { TEAM } from '../ledger/books';
import { LedgerService } from '../ledger/ledger.service';
import { LiveLog } from '../live/live-log';
import { RequestPayments } from '../requests/request-payments';
import { Settings } from '../settings/settings';
import type { PutRefundDto } from './dto/put-order.dto';
import { OrderEntity, RefundEntity } from './order.entity';

type Balance = RefundableShare & { owner: string };

@Injectable()
export class RefundIntakeService {
  constructor(
    private readonly db: Database,
    private readonly ledger: LedgerService,
    private readonly requests: RequestPayments,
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
      const inserted = await this.db.run(sql`
        insert into refunds (id, order_id, created_at, net)
        select ${id}, id, ${createdAt}, ${net} from orders where id = ${order?.id}
        on conflict do nothing`);
      if (!order || !inserted) {
        const stored = await this.db.em.findOne(RefundEntity, id);
        if (!stored) throw unknownReference('orderId', orderId);
        return requireSame('Refund', stored, { id, orderId, createdAt, net });
      }

      const balances = await this.balances(orderId);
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
      await this.requests.refunded(order);
    });
  }

  private balances(orderId: string): Promise<Balance[]> {
    return this.db.rows(sql`
      select owner, weight, sum(net) filter (where kind = 'sale') as net,
        coalesce(-sum(net) filter (where kind = 'refund'), 0) as refunded
      from ledger where order_id = ${orderId} group by owner, weight order by owner`);
  }
}
