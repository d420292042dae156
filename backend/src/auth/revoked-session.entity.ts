import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** A session that was signed out, kept until its last token has expired. */
@Entity({ tableName: 'revoked_sessions' })
export class RevokedSessionEntity {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'datetime' }) expiresAt!: Date;
}
