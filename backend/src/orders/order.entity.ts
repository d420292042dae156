import type {
  Minor,
  OrderSource,
  OrderType,
} from '@event-photo-sales/contract';
import { BigIntType, Entity, PrimaryKey, Property } from '@mikro-orm/core';

const minor = () => ({ type: new BigIntType('number') });

@Entity({ tableName: 'orders' })
export class OrderEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) eventId!: string;
  @Property({ type: 'datetime' }) createdAt!: Date;
  @Property({ type: 'text' }) type!: OrderType;
  @Property(minor()) gross!: Minor;
  @Property(minor()) commission!: Minor;
  @Property(minor()) fees!: Minor;
  @Property({ type: 'text' }) paymentMethod!: string;
  @Property({ type: 'text' }) source!: OrderSource;
  @Property({ type: 'string[]' }) photoIds!: string[];
  @Property({ type: 'string[]' }) requestIds!: string[];
  @Property({ type: 'integer', nullable: true }) bib!: number | null;
  @Property({ type: 'text', nullable: true }) buyerId!: string | null;
}

@Entity({ tableName: 'refunds' })
export class RefundEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) orderId!: string;
  @Property({ type: 'datetime' }) createdAt!: Date;
  /** The positive amount taken back. */
  @Property(minor()) net!: Minor;
}
