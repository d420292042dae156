import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** A photo that was searched for faces. Deleting it deletes those faces. */
@Entity({ tableName: 'face_scans' })
export class FaceScanEntity {
  @PrimaryKey({ type: 'text' }) photoId!: string;
  @Property({ type: 'text' }) eventId!: string;
  @Property({ type: 'boolean' }) failed!: boolean;
}
