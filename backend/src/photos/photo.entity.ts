import type { PhotoStatus, TagSource } from '@event-photo-sales/contract';
import { Entity, type Opt, PrimaryKey, Property } from '@mikro-orm/core';
import { IntegerArrayType } from '../database/array-types';

/** A deleted photo keeps its row, so that a late order is still taken. */
@Entity({ tableName: 'photos' })
export class PhotoEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) eventId!: string;
  @Property({ type: 'text' }) photographerId!: string;
  @Property({ type: 'integer' }) number!: number;
  /** Of the original file. */
  @Property({ type: 'text' }) sha256!: string;
  /** Of the original's image, whatever its metadata. Photos of release 0.1.0 have none. */
  @Property({ type: 'text', nullable: true }) imageKey?: string | null;
  /** Names its files. Empty once they are removed. */
  @Property({ type: 'text' }) fileKey!: string;
  @Property({ type: 'integer' }) width!: number;
  @Property({ type: 'integer' }) height!: number;
  /** Derived from `bib_marks`, as is `tagSource`. */
  @Property({ type: IntegerArrayType, defaultRaw: "'{}'" }) bibs!: Opt<
    number[]
  >;
  @Property({ type: 'text', nullable: true }) tagSource?: TagSource | null;
  @Property({ type: 'text' }) status!: PhotoStatus;
  @Property({ type: 'boolean', default: false }) sold!: Opt<boolean>;
  @Property({ type: 'integer', default: 0 }) likes!: Opt<number>;
  @Property({ type: 'integer', default: 0 }) bravos!: Opt<number>;
  @Property({ type: 'datetime' }) createdAt!: Date;
  @Property({ type: 'datetime', nullable: true }) deletedAt?: Date | null;
  /** Deleted too long ago for an order to bring it back. */
  @Property({ type: 'boolean', default: false }) purged!: Opt<boolean>;
}
