import type { ChangeTopic, LiveType } from '@event-photo-sales/contract';
import {
  BigIntType,
  Entity,
  type Opt,
  PrimaryKey,
  Property,
} from '@mikro-orm/core';

/** The live log: what happened, numbered in commit order. */
@Entity({ tableName: 'live_events' })
export class LiveEventEntity {
  @PrimaryKey({ type: new BigIntType('number') }) seq!: Opt<number>;
  @Property({ type: 'text' }) type!: LiveType;
  /** Only a `change` has one. */
  @Property({ type: 'text', nullable: true }) topic!: ChangeTopic | null;
  @Property({ type: 'text' }) eventId!: string;
  /** The id of what it is about, such as an order, a photo or a user. */
  @Property({ type: 'text' }) subjectId!: string;
  @Property({ type: 'datetime', defaultRaw: 'now()' }) loggedAt!: Opt<Date>;
}
