import {
  type OrderDetail,
  paymentMethodName,
  sum,
  toInstant,
  toMoney,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { LinkSigner } from '../access/link-signer';
import { notFound } from '../common/api-error';
import { toWireAmounts } from '../ledger/amounts';
import { TEAM } from '../ledger/books';
import { Settings } from '../settings/settings';
import { OrdersRepository } from './orders.repository';

@Injectable()
export class OrderDetailService {
  constructor(
    private readonly orders: OrdersRepository,
    private readonly signer: LinkSigner,
    private readonly settings: Settings,
  ) {}

  /** Open to the event's organizers, and to whoever has a share in it. */
  async get(id: string, userId: string): Promise<OrderDetail> {
    const order = await this.orders.find(id, userId);
    const lines = await this.orders.lines(id);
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
