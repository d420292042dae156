import { Entity, type Opt, PrimaryKey, Property } from '@mikro-orm/core';

/** A photo of release 0.1.0, whose reads were not kept. */
@Entity({ tableName: 'photos_to_reread' })
export class PhotoToRereadEntity {
  @PrimaryKey({ type: 'text' }) photoId!: string;
  /** A person had corrected its bibs. */
  @Property({ type: 'boolean' }) byHand!: boolean;
  /** When its start list last changed. Until then it is left alone. */
  @Property({ type: 'datetime', nullable: true }) dueAt?: Date | null;
  @Property({ type: 'boolean', default: false }) failed!: Opt<boolean>;
}
