import type { Minor } from '@event-photo-sales/contract';
import { Entity, PrimaryKey, Property } from '@mikro-orm/core';
import { minor } from '../ledger/minor-column';

@Entity({ tableName: 'refunds' })
export class RefundEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) orderId!: string;
  @Property({ type: 'datetime' }) createdAt!: Date;
  /** The positive amount taken back. */
  @Property(minor()) net!: Minor;
}
