import { DAY_MS, type Session, type User } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { randomUUID } from 'node:crypto';
import type { Viewer } from '../access/access.decorator';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { Settings } from '../settings/settings';
import { toUser } from '../users/user.entity';
import { RevokedSessionEntity } from './revoked-session.entity';
import { SessionsRepository } from './sessions.repository';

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
    private readonly sessions: SessionsRepository,
    private readonly clock: Clock,
    private readonly settings: Settings,
  ) {}

  issue(
    user: User & Pick<Viewer, 'tokenEpoch'>,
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
    const token = {
      id: sub,
      sessionId: sid,
      tokenEpoch: epoch,
      tokenExpiresAt: exp * 1000,
    };
    if (this.hasExpired(token)) return undefined;
    const user = await this.sessions.userOf(token);
    if (!user || (user.isDemo && !this.settings.DEMO)) return undefined;
    return { ...user, ...token };
  }

  /** Looks again at viewers who were let in earlier, at many in one query. */
  async stillValid(viewers: Viewer[]): Promise<Set<Viewer>> {
    if (!viewers.length) return new Set();
    const ended = await this.sessions.endedAmong(viewers);
    return new Set(
      viewers.filter(
        (viewer) => !this.hasExpired(viewer) && !ended.has(viewer.sessionId),
      ),
    );
  }

  async revoke({ sessionId: id }: Viewer): Promise<void> {
    const expiresAt = new Date(this.clock.now() + TOKEN_LIFE_MS);
    await this.db.insertNew(RevokedSessionEntity, { id, expiresAt });
  }

  /** The extra day covers a renewal that raced the sign-out, and clocks that differ. */
  async purge(): Promise<void> {
    await this.db.em.nativeDelete(RevokedSessionEntity, {
      expiresAt: { $lt: new Date(this.clock.now() - DAY_MS) },
    });
  }

  private hasExpired(token: { tokenExpiresAt: number }): boolean {
    return token.tokenExpiresAt <= this.clock.now();
  }
}
