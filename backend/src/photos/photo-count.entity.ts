import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** Photos that are not deleted. Only the triggers on `photos` write it. */
@Entity({ tableName: 'photo_counts' })
export class PhotoCountEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) photographerId!: string;
  @Property({ type: 'integer' }) photos!: number;
}
