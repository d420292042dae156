import {
  type Day,
  MAX_SPOTS,
  movedSpot,
  overwritesUnseen,
  type PlacedSpot,
  type PlanEdit,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Membership } from '../access/access.decorator';
import { ApiError, requireAll, unknownReference } from '../common/api-error';
import { requireDistinct } from '../common/require-distinct';
import { Database } from '../database/database';
import { Webhooks } from '../webhooks/webhooks';
import type { PutSpotDto } from './dto/spot.dto';
import { PlanChanges } from './plan-changes';
import { SpotStore } from './spot-store';

@Injectable()
export class SpotsService {
  constructor(
    private readonly db: Database,
    private readonly store: SpotStore,
    private readonly changes: PlanChanges,
    private readonly webhooks: Webhooks,
  ) {}

  putFromWebsite(eventId: string, id: string, dto: PutSpotDto): Promise<void> {
    return this.changes.make(eventId, async () => {
      await this.requireInEvent(eventId, [dto]);
      await this.changes.requireRoom('spots', eventId, id, MAX_SPOTS);
      const { assigneeId = null, order = 1 } = dto;
      return this.store.save([{ ...dto, id, eventId, assigneeId, order }]);
    });
  }

  /** Returns the conflicts. An id that was applied before gets the same answer, and changes nothing. */
  async edit(
    editor: Membership,
    editId: string,
    edit: PlanEdit,
  ): Promise<string[]> {
    const { eventId } = editor;
    let conflicts: string[] = [];
    await this.changes.make(eventId, async () => {
      const earlier = await this.db.row<{ conflicts: string[] }>(
        sql`select conflicts from plan_edits where event_id = ${eventId} and id = ${editId}`,
      );
      conflicts = earlier?.conflicts ?? (await this.apply(editor, edit));
      return this.db.run(sql`
        insert into plan_edits values (${eventId}, ${editId}, ${conflicts}) on conflict do nothing`);
    });
    return conflicts;
  }

  private async apply(
    { eventId, userId }: Membership,
    { add, moves = [], removeId }: PlanEdit,
  ): Promise<string[]> {
    const named = [add?.id, removeId, ...moves.map((move) => move.id)].filter(
      (id) => id !== undefined,
    );
    if (!named.length)
      throw new ApiError('invalid', 'Send add, moves or removeId');
    requireDistinct('The edit', named);
    await this.requireInEvent(eventId, add ? [add, ...moves] : moves);
    const stored = new Map(
      (await this.store.list(eventId)).map((spot) => [spot.id, spot]),
    );
    const conflicts: string[] = [];
    const spots: PlacedSpot[] = moves.map((move) => {
      const spot = stored.get(move.id);
      if (!spot) throw unknownReference('moves.id', move.id);
      if (overwritesUnseen(spot, move)) conflicts.push(spot.id);
      return movedSpot(spot, move);
    });
    if (add) {
      if (stored.has(add.id))
        throw new ApiError('conflict', `add.id: "${add.id}" is taken`);
      await this.changes.requireRoom('spots', eventId, add.id, MAX_SPOTS);
      spots.push({ ...add, eventId });
    }
    await this.store.save(spots);
    if (removeId) await this.changes.remove('spots', eventId, removeId);
    await this.webhooks.send('plan.edited', {
      eventId,
      userId,
      spots,
      removedSpotIds: removeId ? [removeId] : [],
    });
    return conflicts;
  }

  private async requireInEvent(
    eventId: string,
    wanted: { day?: Day; assigneeId?: string }[],
  ): Promise<void> {
    requireAll(
      'assigneeId',
      wanted.flatMap(({ assigneeId }) => assigneeId ?? []),
      await this.db.rows(
        sql`select user_id as id from members where event_id = ${eventId} for key share`,
      ),
    );
    const { first, last } = (await this.db.row<{ first: Day; last: Day }>(
      sql`select start_date as first, end_date as last from events where id = ${eventId}`,
    ))!;
    if (wanted.some(({ day = first }) => day < first || day > last))
      throw new ApiError('invalid', `day must be from ${first} to ${last}`);
  }
}
