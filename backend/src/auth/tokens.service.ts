import { DAY_MS, type Session, type User } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Viewer } from '../access/access.decorator';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { Settings } from '../settings/settings';
import { toUser, type UserEntity } from '../users/user.entity';

const TOKEN_LIFE_MS = 30 * DAY_MS;
const RENEW_AFTER_MS = DAY_MS;

export interface Claims {
  sub: string;
  sid: string;
  epoch: number;
  exp: number;
}

/** A session is stored only once it is revoked, so demo visitors leave no rows. */
@Injectable()
export class TokensService {
  constructor(
    private readonly jwt: JwtService,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  issue(
    user: User & Pick<UserEntity, 'tokenEpoch'>,
    sessionId: string = randomUUID(),
  ): Session {
    const exp = Math.floor((this.clock.now() + TOKEN_LIFE_MS) / 1000);
    const claims: Claims = {
      sub: user.id,
      sid: sessionId,
      epoch: user.tokenEpoch,
      exp,
    };
    return {
      token: this.jwt.sign(claims),
      user: toUser(user),
      renewAfter: new Date(this.clock.now() + RENEW_AFTER_MS).toISOString(),
    };
  }

  async viewerOf({
    sub,
    sid,
    epoch,
    exp,
  }: Claims): Promise<Viewer | undefined> {
    if (exp * 1000 <= this.clock.now()) return undefined;
    const user = await this.db.row<Viewer>(prepared`
      select id, email, display_name as "displayName", locale, is_demo as "isDemo"
      from users
      where id = ${sub} and token_epoch = ${epoch} and (${this.settings.DEMO} or not is_demo)
        and not exists (select from revoked_sessions where id = ${sid})`);
    return (
      user && {
        ...user,
        sessionId: sid,
        tokenEpoch: epoch,
        tokenExpiresAt: exp * 1000,
      }
    );
  }

  async revoke({ sessionId }: Viewer): Promise<void> {
    await this.db.run(sql`
      insert into revoked_sessions values (${sessionId}, ${new Date(this.clock.now() + TOKEN_LIFE_MS)})
      on conflict do nothing`);
  }

  /** The extra day covers a renewal that raced the sign-out, and clocks that differ. */
  async purge(): Promise<void> {
    await this.db.run(sql`
      delete from revoked_sessions where expires_at < ${new Date(this.clock.now() - DAY_MS)}`);
  }
}
