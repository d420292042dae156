import type { RequestState } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import type { PutRequestDto } from './dto/put-request.dto';

@Injectable()
export class RequestIntakeService {
  constructor(
    private readonly db: Database,
    private readonly live: LiveLog,
    private readonly clock: Clock,
  ) {}

  /** Returns the request's state: the first decision stands, and no call reopens it. */
  put(
    id: string,
    {
      eventId,
      photoId,
      bib,
      kind,
      email,
      locale,
      state = 'pending',
    }: PutRequestDto,
  ): Promise<RequestState> {
    const claim = { id, eventId, photoId, bib, kind };
    return this.db.transaction(async () => {
      if (!(await this.db.row(sql`select from events where id = ${eventId}`)))
        throw unknownReference('eventId', eventId);
      const inserted = await this.db.run(sql`
        insert into requests (id, event_id, photo_id, bib, kind, email, locale, state, created_at)
        select ${id}, event_id, id, ${bib}, ${kind}, ${email}, ${locale}, ${state}, ${new Date(this.clock.now())}
        from photos where id = ${photoId} and event_id = ${eventId}
        on conflict do nothing`);
      if (inserted) {
        if (state === 'pending') this.live.publish('request', eventId, id);
        return state;
      }
      const stored = await this.db.row<
        typeof claim & { state: RequestState }
      >(sql`
        select id, event_id as "eventId", photo_id as "photoId", bib, kind, state from requests where id = ${id} for update`);
      if (!stored) throw unknownReference('photoId', photoId);
      requireSame('Request', stored, claim);
      if (stored.state !== 'pending' || state === 'pending')
        return stored.state;
      await this.db.run(
        sql`update requests set state = ${state} where id = ${id}`,
      );
      this.live.changed('request', eventId, id);
      return state;
    });
  }
}
