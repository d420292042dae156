import type {
  RequestDecision,
  RunnerRequest,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import type { Viewer } from '../access/access.decorator';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import { RequestGrants } from './request-grants';
import { RequestNotices } from './request-notices';
import { RequestViewsRepository } from './request-views.repository';
import { RequestEntity } from './request.entity';

@Injectable()
export class RequestDecisionService {
  constructor(
    private readonly db: Database,
    private readonly views: RequestViewsRepository,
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
      const decided = await this.db.em.nativeUpdate(
        RequestEntity,
        { id, state: 'pending' },
        {
          state: decision,
          decidedBy: viewer.id,
          decidedInSession: viewer.sessionId,
          notices: this.notices.ways,
        },
      );
      if (!decided) throw new ApiError('already_handled', 'Already handled');
      const claim = await this.db.em.findOneOrFail(RequestEntity, id);
      if (decision === 'approved') await this.grants.grant(claim);
      await this.notices.send(id, decision);
      this.live.changed('request', claim.eventId, id);
      return this.views.get(id, viewer);
    });
  }
}
