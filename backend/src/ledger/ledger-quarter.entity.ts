import type { Minor } from '@event-photo-sales/contract';
import { Entity, type Opt, PrimaryKey, Property } from '@mikro-orm/core';
import { minor } from './minor-column';

/** Running sums of the ledger and of bravos, for one quarter hour. */
@Entity({ tableName: 'ledger_quarters' })
export class LedgerQuarterEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) owner!: string;
  /** The quarter hour's start. */
  @PrimaryKey({ type: 'datetime' }) at!: Date;
  @Property({ type: 'integer', default: 0 }) sales!: Opt<number>;
  @Property({ type: 'integer', default: 0 }) photos!: Opt<number>;
  @Property({ ...minor(), default: 0 }) gross!: Opt<Minor>;
  @Property({ ...minor(), default: 0 }) commission!: Opt<Minor>;
  @Property({ ...minor(), default: 0 }) fees!: Opt<Minor>;
  @Property({ ...minor(), default: 0 }) net!: Opt<Minor>;
  @Property({ type: 'integer', default: 0 }) refundCount!: Opt<number>;
  @Property({ type: 'integer', default: 0 }) bravos!: Opt<number>;
}
