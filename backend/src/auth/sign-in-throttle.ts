import { DAY_MS, HOUR_MS } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { createHmac, type KeyObject } from 'node:crypto';
import pLimit, { type LimitFunction } from 'p-limit';
import sql, { type Sql } from 'sql-template-tag';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { countOf } from '../common/count-of';
import { Database } from '../database/database';
import { Secrets } from '../settings/secrets';

const TRIES = 5;
const TRIES_UNDER_PRESSURE = 2;
/** Failures that put an email or an address under pressure, from pairs heard in the last hour. */
const PRESSURE = { email: 20, address: 50 };
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 900;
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
    const digest = createHmac('sha256', this.secret)
      .update(email)
      .digest('base64url');
    const source = deviceId ?? networkOf(address);
    return this.oneAtATime(`${digest} ${source}`, async () => {
      const tries =
        !deviceId && (await this.underPressure(digest, source))
          ? TRIES_UNDER_PRESSURE
          : TRIES;
      const pair = sql`email_digest = ${digest} and source = ${source}`;
      if (!(await this.takeTry(digest, source, tries)))
        throw await this.refusal(pair);
      const passed = await check();
      if (passed)
        await this.db.run(sql`delete from sign_in_failures where ${pair}`);
      return passed;
    });
  }

  async purge(): Promise<void> {
    await this.db.run(sql`
      delete from sign_in_failures where last_at < ${new Date(this.clock.now() - FORGOTTEN_AFTER_MS)}`);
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

  private async underPressure(
    digest: string,
    source: string,
  ): Promise<boolean> {
    const reaches = (limit: number, whose: Sql) => sql`(
      select sum(failures) >= ${limit} from (
        select failures from sign_in_failures
        where ${whose} and last_at > ${new Date(this.clock.now() - HOUR_MS)} limit ${limit}
      ) recent)`;
    return !!(await this.db.row(sql`
      select true where ${reaches(PRESSURE.email, sql`email_digest = ${digest}`)}
        or ${reaches(PRESSURE.address, sql`source = ${source}`)}`));
  }

  /** One statement, so that it holds across processes. */
  private takeTry(
    digest: string,
    source: string,
    tries: number,
  ): Promise<number> {
    return this.db.run(sql`
      insert into sign_in_failures as pair (email_digest, source, failures, last_at)
      values (${digest}, ${source}, 1, ${new Date(this.clock.now())})
      on conflict (email_digest, source) do update set
        failures = pair.failures + 1,
        last_at = excluded.last_at,
        blocked_until = case when pair.failures + 1 >= ${tries} then
          excluded.last_at + make_interval(secs => least(
            ${FIRST_WAIT_SECONDS} * power(2, least(pair.failures + 1 - ${tries}, 20)),
            ${LONGEST_WAIT_SECONDS}))
        end
      where pair.blocked_until is null or pair.blocked_until <= excluded.last_at`);
  }

  private async refusal(pair: Sql): Promise<ApiError> {
    const row = await this.db.row<{ until: Date | null }>(sql`
      select blocked_until as until from sign_in_failures where ${pair}`);
    const waitMs = (row?.until?.getTime() ?? 0) - this.clock.now();
    const seconds = Math.max(1, Math.ceil(waitMs / 1000));
    return new ApiError(
      'too_many_requests',
      `Too many failed sign-ins. Try again in ${countOf(seconds, 'second')}`,
      seconds,
    );
  }
}
