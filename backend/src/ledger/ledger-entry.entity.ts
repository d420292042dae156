import type { Minor } from '@event-photo-sales/contract';
import { Entity, PrimaryKey, Property } from '@mikro-orm/core';
import { minor } from './minor-column';

/** One owner's part of a sale or a refund. */
@Entity({ tableName: 'ledger' })
export class LedgerEntryEntity {
  @PrimaryKey({ type: 'text' }) kind!: 'sale' | 'refund';
  /** The order's or the refund's. */
  @PrimaryKey({ type: 'text' }) id!: string;
  /** A user's id, or `TEAM` for the whole amount. So it is in every ledger table. */
  @PrimaryKey({ type: 'text' }) owner!: string;
  @Property({ type: 'text' }) orderId!: string;
  @Property({ type: 'text' }) eventId!: string;
  @Property({ type: 'datetime' }) at!: Date;
  @Property(minor()) gross!: Minor;
  @Property(minor()) commission!: Minor;
  @Property(minor()) fees!: Minor;
  /** Negative for a refund, whose other amounts are zero. */
  @Property(minor()) net!: Minor;
  @Property({ type: 'integer' }) photos!: number;
  /** The owner's part in the order's split, which its refunds follow. */
  @Property({ type: 'integer' }) weight!: number;
}
