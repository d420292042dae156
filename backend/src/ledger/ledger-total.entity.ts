import type {
  Minor,
  OrderSource,
  OrderType,
} from '@event-photo-sales/contract';
import { Entity, PrimaryKey, Property } from '@mikro-orm/core';
import { minor } from './minor-column';

/** Running sums of the ledger over all time, for each kind of order. */
@Entity({ tableName: 'ledger_totals' })
export class LedgerTotalEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) owner!: string;
  @PrimaryKey({ type: 'text' }) type!: OrderType;
  @PrimaryKey({ type: 'text' }) paymentMethod!: string;
  @PrimaryKey({ type: 'text' }) source!: OrderSource;
  @Property({ type: 'integer' }) sales!: number;
  @Property({ type: 'integer' }) photos!: number;
  @Property(minor()) gross!: Minor;
  @Property(minor()) commission!: Minor;
  @Property(minor()) fees!: Minor;
  @Property(minor()) net!: Minor;
}
