import type { Locale, User } from '@event-photo-sales/contract';
import { Entity, PrimaryKey, Property } from '@mikro-orm/core';

@Entity({ tableName: 'users' })
export class UserEntity implements User {
  @PrimaryKey({ type: 'text' }) id!: string;
  @Property({ type: 'text' }) email!: string;
  @Property({ type: 'text' }) displayName!: string;
  @Property({ type: 'text' }) locale!: Locale;
  @Property({ type: 'text', nullable: true }) passwordHash!: string | null;
  @Property({ type: 'boolean' }) isDemo!: boolean;
  /** Raised by a password change, which ends every token of an earlier epoch. */
  @Property({ type: 'integer' }) tokenEpoch!: number;
}

export const toUser = ({
  id,
  email,
  displayName,
  locale,
  isDemo,
}: User): User => ({ id, email, displayName, locale, isDemo });
