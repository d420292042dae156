import { HOUR_MS } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import type { Pair } from './sign-in-failure.entity';

/** Failures that put an email or an address under pressure, from pairs heard in the last hour. */
const PRESSURE = { email: 20, address: 50 };
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 900;

@Injectable()
export class SignInFailuresRepository {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async underPressure({ emailDigest, source }: Pair): Promise<boolean> {
    const reaches = (limit: number, whose: Sql) => sql`(
      select sum(failures) >= ${limit} from (
        select failures from sign_in_failures
        where ${whose} and last_at > ${new Date(this.clock.now() - HOUR_MS)} limit ${limit}
      ) recent)`;
    return !!(await this.db.row(sql`
      select true where ${reaches(PRESSURE.email, sql`email_digest = ${emailDigest}`)}
        or ${reaches(PRESSURE.address, sql`source = ${source}`)}`));
  }

  /** False if the pair must wait. One statement, so that it holds across processes. */
  async takeTry(
    { emailDigest, source }: Pair,
    tries: number,
  ): Promise<boolean> {
    return !!(await this.db.run(sql`
      insert into sign_in_failures as pair (email_digest, source, failures, last_at)
      values (${emailDigest}, ${source}, 1, ${new Date(this.clock.now())})
      on conflict (email_digest, source) do update set
        failures = pair.failures + 1,
        last_at = excluded.last_at,
        blocked_until = case when pair.failures + 1 >= ${tries} then
          excluded.last_at + make_interval(secs => least(
            ${FIRST_WAIT_SECONDS} * power(2, least(pair.failures + 1 - ${tries}, 20)),
            ${LONGEST_WAIT_SECONDS}))
        end
      where pair.blocked_until is null or pair.blocked_until <= excluded.last_at`));
  }
}
