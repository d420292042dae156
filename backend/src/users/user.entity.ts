import type { Locale, User } from '@event-photo-sales/contract';
import { Entity, type Opt, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'users' })
export class UserEntity implements User {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) email!: string;
  @Property({ type: 'text' }) displayName!: string;
  @Property({ type: 'text' }) locale!: Locale;
  @Property({ type: 'text', nullable: true }) passwordHash!: string | null;
  /** Recognises the website's hash after a sign-in has replaced it with argon2. */
  @Property({ type: 'text', nullable: true }) importedDigest!: string | null;
  /** The hash's algorithm and cost, which the database derives from it. */
  @Property({ type: 'text', nullable: true }) readonly passwordKind?: string;
  @Property({ type: 'boolean', default: false }) isDemo!: Opt<boolean>;
  /** Raised by a password change, which ends every token of an earlier epoch. */
  @Property({ type: 'integer', default: 0 }) tokenEpoch!: Opt<number>;
}

export const toUser = ({
  id,
  email,
  displayName,
  locale,
  isDemo,
}: User): User => ({ id, email, displayName, locale, isDemo });
