import { Entity, PrimaryKey } from '@mikro-orm/core';

/** A photo whose bibs are still to be read. */
@Entity({ tableName: 'unread_photos' })
export class UnreadPhotoEntity {
  @PrimaryKey({ type: 'text' }) photoId!: string;
}
