import type { User } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import sql, { empty } from 'sql-template-tag';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import type { PutUserDto } from './dto/put-user.dto';
import { hashPassword, verifyPassword } from './passwords';

interface Password {
  hash: string;
  /** Recognises the website's hash after a sign-in has replaced it with argon2. */
  importedDigest: string | null;
}

@Injectable()
export class UsersService {
  /** A queue apart from sign-in's, so that an import keeps nobody waiting. */
  private readonly inTurn = pLimit(1);

  constructor(private readonly db: Database) {}

  async put(id: string, dto: PutUserDto): Promise<User> {
    const { email, displayName, locale } = dto;
    const stored = await this.db.row<Password>(sql`
      select password_hash as hash, imported_digest as "importedDigest" from users where id = ${id}`);
    const password = await this.passwordToKeep(dto, stored);
    const change = sql`,
      password_hash = excluded.password_hash, imported_digest = excluded.imported_digest,
      token_epoch = users.token_epoch + 1`;
    try {
      await this.db.run(sql`
        insert into users (id, email, display_name, locale, password_hash, imported_digest)
        values (${id}, ${email}, ${displayName}, ${locale}, ${password.hash}, ${password.importedDigest})
        on conflict (id) do update set
          email = excluded.email, display_name = excluded.display_name, locale = excluded.locale
          ${password === stored ? empty : change}`);
    } catch (error) {
      if ((error as { constraint?: string }).constraint !== 'users_email')
        throw error;
      // On a server, the same new user sent twice at once can trip this index first.
      if (
        !stored &&
        (await this.db.row(sql`select from users where id = ${id}`))
      )
        return this.put(id, dto);
      throw new ApiError('email_taken', 'email belongs to another user');
    }
    return { id, email, displayName, locale, isDemo: false };
  }

  /** The same password sent again keeps what is stored, and so its sessions. */
  private async passwordToKeep(
    { password, passwordHash }: PutUserDto,
    stored?: Password,
  ): Promise<Password> {
    if (passwordHash && !password) {
      const importedDigest = createHash('sha256')
        .update(passwordHash)
        .digest('hex');
      return stored?.importedDigest === importedDigest
        ? stored
        : { hash: passwordHash, importedDigest };
    }
    if (passwordHash || !password)
      throw new ApiError(
        'invalid',
        'password or passwordHash is needed, and not both',
      );
    return this.inTurn(async () =>
      stored && (await verifyPassword(password, stored.hash))
        ? stored
        : { hash: await hashPassword(password), importedDigest: null },
    );
  }
}
