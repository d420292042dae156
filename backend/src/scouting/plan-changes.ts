import { Injectable } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { ApiError, unknownReference } from '../common/api-error';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';

type PlanTable = 'courses' | 'spots' | 'street_photos';

/** Writes to one event's plan, one at a time. */
@Injectable()
export class PlanChanges {
  constructor(
    private readonly db: Database,
    private readonly live: LiveLog,
  ) {}

  /** `work` says whether it changed anything; if so, the team's apps are told. */
  make(eventId: string, work: () => Promise<unknown>): Promise<void> {
    return this.db.transaction(async () => {
      const event = await this.db.row(
        sql`select from events where id = ${eventId} for no key update`,
      );
      if (!event) throw unknownReference('event', eventId);
      if (await work()) this.live.changed('plan', eventId);
    });
  }

  remove(table: PlanTable, eventId: string, id: string): Promise<void> {
    return this.make(eventId, () =>
      this.db.run(
        sql`delete from ${raw(table)} where event_id = ${eventId} and id = ${id}`,
      ),
    );
  }

  async requireRoom(
    table: PlanTable,
    eventId: string,
    id: string,
    limit: number,
  ): Promise<void> {
    const others = await this.db.row<{ count: number }>(
      sql`select count(*) from ${raw(table)} where event_id = ${eventId} and id <> ${id}`,
    );
    if (others!.count >= limit)
      throw new ApiError(
        'too_large',
        `An event has at most ${limit} ${table.replace('_', ' ')}`,
      );
  }
}
