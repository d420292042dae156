import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** The running count of distinct `countedAs` among an owner's buyers. */
@Entity({ tableName: 'ledger_buyer_counts' })
export class LedgerBuyerCountEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) owner!: string;
  @Property({ type: 'integer' }) buyers!: number;
}
