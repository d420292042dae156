import type {
  Minor,
  OrderSource,
  OrderType,
} from '@event-photo-sales/contract';
import { Entity, PrimaryKey, Property } from '@mikro-orm/core';
import { minor } from '../ledger/minor-column';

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
  /** As the website sent them: a photo added to a pack later is on its request. */
  @Property({ type: 'string[]' }) photoIds!: string[];
  /** The requests that a top-up pays for. */
  @Property({ type: 'string[]' }) requestIds!: string[];
  @Property({ type: 'integer', nullable: true }) bib!: number | null;
  @Property({ type: 'text', nullable: true }) buyerId!: string | null;
}
