import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** Someone to whom an owner has sold in a race. */
@Entity({ tableName: 'ledger_buyers' })
export class LedgerBuyerEntity {
  /** `bib:…`, else `buyer:…`, else `order:…`. */
  @PrimaryKey({ type: 'text' }) buyer!: string;
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) owner!: string;
  /** The same for two buyers who turn out to be one person. */
  @Property({ type: 'text', nullable: true }) countedAs!: string | null;
}
