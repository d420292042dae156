import type { Day, Visibility } from '@event-photo-sales/contract';
import { Entity, type Opt, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'events' })
export class EventEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) name!: string;
  @Property({ type: 'date' }) startDate!: Day;
  @Property({ type: 'date' }) endDate!: Day;
  @Property({ type: 'text' }) timeZone!: string;
  @Property({ type: 'datetime' }) endsAt!: Date;
  @Property({ type: 'text' }) visibility!: Visibility;
  /** What the website last sent, which the app may have changed since. */
  @Property({ type: 'text', nullable: true }) websiteVisibility?: Visibility;
  @Property({ type: 'text' }) galleryUrl!: string;
  @Property({ type: 'boolean', default: false }) faceMatching!: Opt<boolean>;
  @Property({ type: 'integer', default: 0 }) runnerCount!: Opt<number>;
  /** Of the start list's bibs, to tell a repeat from a change. */
  @Property({ type: 'blob', nullable: true }) startListDigest?: Buffer;
}
