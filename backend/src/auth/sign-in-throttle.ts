import { DAY_MS } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { createHmac, type KeyObject } from 'node:crypto';
import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { countOf } from '../common/count-of';
import { Database } from '../database/database';
import { Secrets } from '../settings/secrets';
import { type Pair, SignInFailureEntity } from './sign-in-failure.entity';
import { SignInFailuresRepository } from './sign-in-failures.repository';

const TRIES = 5;
const TRIES_UNDER_PRESSURE = 2;
const FORGOTTEN_AFTER_MS = DAY_MS;

export interface Attempt {
  email: string;
  address: string;
  /** Set for a device that has signed in to this account before. */
  deviceId?: string;
}

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts.slice(0, 4).join(':')
    : parsed.toString();
}

/**
 * Only a pair is ever made to wait: an email from one address, or from one
 * known device. So guesses from elsewhere, or at a teammate, lock nobody out.
 */
@Injectable()
export class SignInThrottle {
  private readonly secret: KeyObject;
  private readonly lines = new Map<
    string,
    { inTurn: LimitFunction; length: number }
  >();

  constructor(
    private readonly db: Database,
    private readonly failures: SignInFailuresRepository,
    private readonly clock: Clock,
    secrets: Secrets,
  ) {
    this.secret = secrets.key('throttle-secret');
  }

  /** Runs `check`, or throws a 429. A try counts as failed until it passes, so parallel guesses gain nothing. */
  attempt(
    { email, address, deviceId }: Attempt,
    check: () => Promise<boolean>,
  ): Promise<boolean> {
    // People type passwords into the email field, so it is never stored as typed.
    const emailDigest = createHmac('sha256', this.secret)
      .update(email)
      .digest('base64url');
    const source = deviceId ?? networkOf(address);
    const pair = { emailDigest, source };
    return this.oneAtATime(`${emailDigest} ${source}`, async () => {
      const tries =
        !deviceId && (await this.failures.underPressure(pair))
          ? TRIES_UNDER_PRESSURE
          : TRIES;
      if (!(await this.failures.takeTry(pair, tries)))
        throw await this.refusal(pair);
      const passed = await check();
      if (passed) await this.db.em.nativeDelete(SignInFailureEntity, pair);
      return passed;
    });
  }

  async purge(): Promise<void> {
    await this.db.em.nativeDelete(SignInFailureEntity, {
      lastAt: { $lt: new Date(this.clock.now() - FORGOTTEN_AFTER_MS) },
    });
  }

  /** Right passwords sent together must not use up the tries while they wait. */
  private async oneAtATime<T>(
    pair: string,
    work: () => Promise<T>,
  ): Promise<T> {
    const line = this.lines.get(pair) ?? { inTurn: pLimit(1), length: 0 };
    this.lines.set(pair, line);
    line.length++;
    try {
      return await line.inTurn(work);
    } finally {
      if (--line.length === 0) this.lines.delete(pair);
    }
  }

  private async refusal(pair: Pair): Promise<ApiError> {
    const row = await this.db.em.findOne(SignInFailureEntity, pair);
    const waitMs = (row?.blockedUntil?.getTime() ?? 0) - this.clock.now();
    const seconds = Math.max(1, Math.ceil(waitMs / 1000));
    return new ApiError(
      'too_many_requests',
      `Too many failed sign-ins. Try again in ${countOf(seconds, 'second')}`,
      seconds,
    );
  }
}
