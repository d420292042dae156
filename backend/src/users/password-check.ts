import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { unavailable } from '../common/api-error';
import { Database } from '../database/database';
import { hashPassword, isArgon2, verifyPassword } from './passwords';
import { UserEntity } from './user.entity';
import { UsersRepository } from './users.repository';

// Hashes run on Node's four worker threads, which files and photos need too.
const AT_ONCE = 2;
const MAX_WAITING = 200;
const BCRYPT_BYTES = 72;

@Injectable()
export class PasswordCheck {
  private readonly limit = pLimit(AT_ONCE);

  constructor(
    private readonly db: Database,
    private readonly users: UsersRepository,
  ) {}

  requireRoom(): void {
    if (this.limit.pendingCount >= MAX_WAITING)
      throw unavailable(`${MAX_WAITING} sign-ins already wait. Try again`);
  }

  /**
   * Every refusal costs one check of each kind of hash in the database, so its
   * time tells nothing of whether the email is known, or how it was imported.
   */
  async passes(password: string, user: UserEntity | null): Promise<boolean> {
    const decoys = await this.users.oneHashOfEachKind(user?.id ?? '');
    return this.limit(async () => {
      if (
        user?.passwordHash &&
        (await verifyPassword(password, user.passwordHash))
      ) {
        await this.moveToArgon2(password, user.id, user.passwordHash);
        return true;
      }
      for (const decoy of decoys) await verifyPassword(password, decoy);
      return false;
    });
  }

  private async moveToArgon2(
    password: string,
    id: string,
    hash: string,
  ): Promise<void> {
    // bcrypt has not checked the end of a longer password, which may be mistyped.
    if (isArgon2(hash) || Buffer.byteLength(password) >= BCRYPT_BYTES) return;
    await this.db.em.nativeUpdate(
      UserEntity,
      { id, passwordHash: hash },
      { passwordHash: await hashPassword(password) },
    );
  }
}
