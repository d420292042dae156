import type { Box } from '@event-photo-sales/contract';
import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** Kept only while its event has face matching. */
@Entity({ tableName: 'faces' })
export class FaceEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) photoId!: string;
  @Property({ type: 'text' }) eventId!: string;
  @Property({ type: 'json' }) box!: Box;
  /** See `packDescriptor`. */
  @Property({ type: 'blob' }) descriptor!: Buffer;
}
