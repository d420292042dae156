import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** A teammate's latest position. A stopped share has no place, and keeps its time so that a late position cannot revive it. */
@Entity({ tableName: 'location_shares' })
export class LocationShareEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) userId!: string;
  @Property({ type: 'double', nullable: true }) lat!: number | null;
  @Property({ type: 'double', nullable: true }) lng!: number | null;
  @Property({ type: 'datetime' }) at!: Date;
  /** The share ends with this session, or with the user's token epoch. */
  @Property({ type: 'text', nullable: true }) sessionId!: string | null;
  @Property({ type: 'integer', nullable: true }) tokenEpoch!: number | null;
}
