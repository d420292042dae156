import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

/** The failed sign-ins to one email from one source. */
@Entity({ tableName: 'sign_in_failures' })
export class SignInFailureEntity {
  @PrimaryKey({ type: 'text' }) emailDigest!: string;
  /** A known device's id, or else a network. */
  @PrimaryKey({ type: 'text' }) source!: string;
  @Property({ type: 'integer' }) failures!: number;
  @Property({ type: 'datetime' }) lastAt!: Date;
  @Property({ type: 'datetime', nullable: true }) blockedUntil!: Date | null;
}

export type Pair = Pick<SignInFailureEntity, 'emailDigest' | 'source'>;
