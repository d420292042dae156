import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import type { Membership, MemberScope } from './access.decorator';

const EVENT_OF: Record<MemberScope, (id: string) => Sql> = {
  event: (id) => sql`${id}`,
  photo: (id) => sql`(select event_id from photos where id = ${id})`,
  request: (id) => sql`(select event_id from requests where id = ${id})`,
};

@Injectable()
export class MembershipRepository {
  constructor(private readonly db: Database) {}

  async find(
    scope: MemberScope,
    id: string,
    userId: string,
  ): Promise<Membership | undefined> {
    if (id.includes('\0')) return undefined;
    return this.db.row(prepared`
      select user_id as "userId", event_id as "eventId", role
      from members where user_id = ${userId} and event_id = ${EVENT_OF[scope](id)}`);
  }
}
