import type { PhotoStatus, TagSource } from '@event-photo-sales/contract';
import { ArrayType, Entity, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'photos' })
export class PhotoEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) eventId!: string;
  @Property({ type: 'text' }) photographerId!: string;
  @Property({ type: 'integer' }) number!: number;
  /** The picked original's, not the stored file's. */
  @Property({ type: 'text' }) sha256!: string;
  @Property({ type: 'text' }) fileKey!: string;
  @Property({ type: 'integer' }) width!: number;
  @Property({ type: 'integer' }) height!: number;
  @Property({ type: new ArrayType(Number), columnType: 'integer[]' })
  bibs!: number[];
  @Property({ type: 'text', nullable: true }) tagSource!: TagSource | null;
  @Property({ type: 'text' }) status!: PhotoStatus;
  @Property({ type: 'boolean' }) sold!: boolean;
  @Property({ type: 'integer' }) likes!: number;
  @Property({ type: 'integer' }) bravos!: number;
  @Property({ type: 'datetime' }) createdAt!: Date;
  @Property({ type: 'datetime', nullable: true }) deletedAt!: Date | null;
}
