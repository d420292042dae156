import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import sql from 'sql-template-tag';
import { unavailable } from '../common/api-error';
import { Database } from '../database/database';
import { hashPassword, isArgon2, verifyPassword } from './passwords';

// Hashes run on Node's four worker threads, which files and photos need too.
const AT_ONCE = 2;
const MAX_WAITING = 200;
const BCRYPT_BYTES = 72;

interface StoredPassword {
  id: string;
  passwordHash: string | null;
}

@Injectable()
export class PasswordCheck {
  private readonly limit = pLimit(AT_ONCE);

  constructor(private readonly db: Database) {}

  requireRoom(): void {
    if (this.limit.pendingCount >= MAX_WAITING)
      throw unavailable(`${MAX_WAITING} sign-ins already wait. Try again`);
  }

  /**
   * Every refusal costs one check of each kind of hash in the database, so its
   * time tells nothing of whether the email is known, or how it was imported.
   */
  async passes(
    password: string,
    user: StoredPassword | null,
  ): Promise<boolean> {
    const decoys = await this.oneHashOfEachKind(user?.id ?? '');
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

  /** Hops along the index, so it reads one row per kind. */
  private async oneHashOfEachKind(exceptKindOf: string): Promise<string[]> {
    const rows = await this.db.rows<{ hash: string }>(sql`
      with recursive kinds (kind, hash) as (
        (select password_kind, password_hash from users
         where password_kind is not null order by password_kind limit 1)
        union all
        select later.* from kinds, lateral (
          select password_kind, password_hash from users
          where password_kind > kind order by password_kind limit 1
        ) later
      )
      select hash from kinds
      where kind is distinct from (select password_kind from users where id = ${exceptKindOf})`);
    return rows.map(({ hash }) => hash);
  }

  private async moveToArgon2(
    password: string,
    id: string,
    hash: string,
  ): Promise<void> {
    // bcrypt has not checked the end of a longer password, which may be mistyped.
    if (isArgon2(hash) || Buffer.byteLength(password) >= BCRYPT_BYTES) return;
    await this.db.run(sql`
      update users set password_hash = ${await hashPassword(password)}
      where id = ${id} and password_hash = ${hash}`);
  }
}
