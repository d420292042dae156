import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import type { LiveStream } from './live-stream';

/** The guard sees a token once, when its stream opens. This looks again, at many in one query. */
@Injectable()
export class LiveSessions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Closes the streams whose token has ended, and returns the others. */
  async keepValid(streams: LiveStream[]): Promise<LiveStream[]> {
    if (!streams.length) return [];
    const distinct = (key: 'id' | 'sessionId') =>
      JSON.stringify([...new Set(streams.map(({ viewer }) => viewer[key]))]);
    const { epochs, revoked } = (await this.db.row<{
      epochs: [userId: string, epoch: number][] | null;
      revoked: string[] | null;
    }>(sql`
      select
        (select json_agg(json_build_array(id, token_epoch)) from users
          where id in (select json_array_elements_text(${distinct('id')}))) as epochs,
        (select json_agg(id) from revoked_sessions
          where id in (select json_array_elements_text(${distinct('sessionId')}))) as revoked`))!;
    const epochOf = new Map(epochs);
    const signedOut = new Set(revoked);
    const now = this.clock.now();
    return streams.filter((stream) => {
      const { id, sessionId, tokenEpoch, tokenExpiresAt } = stream.viewer;
      const valid =
        now < tokenExpiresAt &&
        epochOf.get(id) === tokenEpoch &&
        !signedOut.has(sessionId);
      if (!valid) stream.close();
      return valid;
    });
  }
}
