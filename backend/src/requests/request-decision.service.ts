import type {
  RequestDecision,
  RunnerRequest,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Viewer } from '../access/access.decorator';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import { type Claim, RequestGrants } from './request-grants';
import { RequestNotices } from './request-notices';
import { RequestReader } from './request-reader';
import { CLAIM } from './request-rules';

@Injectable()
export class RequestDecisionService {
  constructor(
    private readonly db: Database,
    private readonly reader: RequestReader,
    private readonly grants: RequestGrants,
    private readonly notices: RequestNotices,
    private readonly live: LiveLog,
  ) {}

  decide(
    id: string,
    decision: RequestDecision,
    viewer: Viewer,
  ): Promise<RunnerRequest> {
    return this.db.transaction(async () => {
      // A simultaneous decision waits here, then finds the request no longer pending.
      const claim = await this.db.row<Claim>(sql`
        update requests r
        set state = ${decision}, decided_by = ${viewer.id}, decided_in_session = ${viewer.sessionId},
          notices = ${this.notices.ways}
        where id = ${id} and state = 'pending'
        returning ${CLAIM}`);
      if (!claim) throw new ApiError('already_handled', 'Already handled');
      if (decision === 'approved') await this.grants.grant(claim);
      await this.notices.send(id, decision);
      this.live.changed('request', claim.eventId, id);
      return this.reader.get(id, viewer);
    });
  }
}
