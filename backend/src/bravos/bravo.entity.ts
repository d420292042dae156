import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** A runner's applause for a photo, under the website's id. */
@Entity({ tableName: 'bravos' })
export class BravoEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) photoId!: string;
  @Property({ type: 'text' }) eventId!: string;
  @Property({ type: 'text' }) photographerId!: string;
  @Property({ type: 'datetime' }) createdAt!: Date;
}
