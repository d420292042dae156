import { UniqueConstraintViolationException } from '@mikro-orm/core';
import type { User } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { PutUserDto } from './dto/put-user.dto';
import { hashPassword, verifyPassword } from './passwords';
import { toUser, UserEntity } from './user.entity';

@Injectable()
export class UsersService {
  constructor(private readonly db: Database) {}

  async put(id: string, dto: PutUserDto): Promise<User> {
    const stored = await this.db.em.findOne(UserEntity, id);
    const passwordHash = await this.hashToKeep(dto, stored?.passwordHash);
    const tokenEpoch = stored
      ? stored.tokenEpoch + Number(passwordHash !== stored.passwordHash)
      : 0;
    const user = {
      id,
      email: dto.email,
      displayName: dto.displayName,
      locale: dto.locale,
      isDemo: false,
    };
    try {
      await this.db.em.upsert(UserEntity, {
        ...user,
        passwordHash,
        tokenEpoch,
      });
    } catch (error) {
      if (!(error instanceof UniqueConstraintViolationException)) throw error;
      throw new ApiError('email_taken', 'email belongs to another user');
    }
    return toUser(user);
  }

  /** The same password sent again keeps its hash, and so its sessions. */
  private async hashToKeep(
    { password, passwordHash }: PutUserDto,
    stored?: string | null,
  ): Promise<string> {
    if (passwordHash && !password) return passwordHash;
    if (passwordHash || !password)
      throw new ApiError(
        'invalid',
        'password or passwordHash is needed, and not both',
      );
    return stored && (await verifyPassword(password, stored))
      ? stored
      : hashPassword(password);
  }
}
