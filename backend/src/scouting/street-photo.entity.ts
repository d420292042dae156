import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'street_photos' })
export class StreetPhotoEntity {
  @PrimaryKey({ type: 'text' }) eventId!: string;
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'double' }) lat!: number;
  @Property({ type: 'double' }) lng!: number;
  @Property({ type: 'text' }) fileKey!: string;
  /** Of the stored file, to recognise a repeat. Null where nothing was uploaded. */
  @Property({ type: 'text', nullable: true }) sha256!: string | null;
}
