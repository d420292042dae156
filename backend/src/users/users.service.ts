import type { User } from '@event-photo-sales/contract';
import { raw, UniqueConstraintViolationException } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { PutUserDto } from './dto/put-user.dto';
import { hashPassword, verifyPassword } from './passwords';
import { UserEntity } from './user.entity';

type Password = Pick<UserEntity, 'passwordHash' | 'importedDigest'>;

@Injectable()
export class UsersService {
  /** A queue apart from sign-in's, so that an import keeps nobody waiting. */
  private readonly inTurn = pLimit(1);

  constructor(private readonly db: Database) {}

  async put(id: string, dto: PutUserDto): Promise<User> {
    const { email, displayName, locale } = dto;
    const profile = { email, displayName, locale };
    const { em } = this.db;
    const stored = await em.findOne(UserEntity, id);
    const password = await this.newPassword(dto, stored);
    try {
      if (stored)
        await em.nativeUpdate(UserEntity, id, {
          ...profile,
          ...(password && { ...password, tokenEpoch: raw('token_epoch + 1') }),
        });
      else await em.insert(UserEntity, { id, ...profile, ...password });
    } catch (error) {
      if (!(error instanceof UniqueConstraintViolationException)) throw error;
      // The same new user was sent twice at once.
      if (!stored && (await em.count(UserEntity, id))) return this.put(id, dto);
      throw new ApiError('email_taken', 'email belongs to another user');
    }
    return { id, ...profile, isDemo: false };
  }

  /** They have no password and can change nothing. Those that exist are left as they are. */
  async addDemoUsers(
    users: Pick<User, 'id' | 'email' | 'displayName'>[],
  ): Promise<void> {
    await this.db.insertNew(
      UserEntity,
      ...users.map((user) => ({
        ...user,
        locale: 'en' as const,
        isDemo: true,
      })),
    );
  }

  /** None if the same password is sent again, so that its sessions go on. */
  private async newPassword(
    { password, passwordHash }: PutUserDto,
    stored: Password | null,
  ): Promise<Password | undefined> {
    if (passwordHash && !password) {
      const importedDigest = createHash('sha256')
        .update(passwordHash)
        .digest('hex');
      return stored?.importedDigest === importedDigest
        ? undefined
        : { passwordHash, importedDigest };
    }
    if (passwordHash || !password)
      throw new ApiError(
        'invalid',
        'password or passwordHash is needed, and not both',
      );
    return this.inTurn(async () =>
      stored?.passwordHash &&
      (await verifyPassword(password, stored.passwordHash))
        ? undefined
        : { passwordHash: await hashPassword(password), importedDigest: null },
    );
  }
}
