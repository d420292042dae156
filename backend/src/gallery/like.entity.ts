import { Entity, type Opt, PrimaryKey, Property } from '@mikro-orm/core';

/** Under the website's id. A withdrawn one is kept, so that a late repeat cannot count again. */
@Entity({ tableName: 'likes' })
export class LikeEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) photoId!: string;
  @Property({ type: 'boolean', default: false }) withdrawn!: Opt<boolean>;
}
