import type { Day, PlacedSpot } from '@event-photo-sales/contract';
import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'spots' })
export class SpotEntity implements PlacedSpot {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) name!: string;
  @Property({ type: 'date' }) day!: Day;
  @Property({ type: 'double' }) lat!: number;
  @Property({ type: 'double' }) lng!: number;
  /** Becomes null when that member leaves the event. */
  @Property({ type: 'text', nullable: true }) assigneeId!: string | null;
  /** Its place in the assignee's round of that day. */
  @Property({ type: 'integer', fieldName: 'position' }) order!: number;
}
