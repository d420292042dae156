import type { User } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Viewer } from '../access/access.decorator';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';

type SessionKey = Pick<Viewer, 'id' | 'sessionId' | 'tokenEpoch'>;

/**
 * A session ends with a sign-out or a new password. It is asked of a row
 * `s (user_id, session_id, token_epoch)`, and is false if that names no session.
 */
export const SESSION_ENDED = sql`(
  exists (select from revoked_sessions where id = s.session_id)
  or not exists (select from users where id = s.user_id and token_epoch = coalesce(s.token_epoch, token_epoch)))`;

@Injectable()
export class SessionsRepository {
  constructor(private readonly db: Database) {}

  /** Nobody, once it has ended. */
  userOf({ id, sessionId, tokenEpoch }: SessionKey): Promise<User | undefined> {
    return this.db.row(prepared`
      select id, email, display_name as "displayName", locale, is_demo as "isDemo"
      from (values (${id}::text, ${sessionId}::text, ${tokenEpoch}::integer)) s (user_id, session_id, token_epoch)
      join users on id = s.user_id where not ${SESSION_ENDED}`);
  }

  /** The ids of those that have ended. */
  async endedAmong(sessions: SessionKey[]): Promise<Set<string>> {
    const keys = sessions.map(({ id, sessionId, tokenEpoch }) => ({
      user_id: id,
      session_id: sessionId,
      token_epoch: tokenEpoch,
    }));
    const rows = await this.db.rows<{ id: string }>(sql`
      select session_id as id
      from json_to_recordset(${JSON.stringify(keys)}) s (user_id text, session_id text, token_epoch integer)
      where ${SESSION_ENDED}`);
    return new Set(rows.map(({ id }) => id));
  }
}
