import {
  type Day,
  MAX_SPOTS,
  movedSpot,
  overwritesUnseen,
  type PlacedSpot,
  type PlanEdit,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import type { Membership } from '../access/access.decorator';
import { ApiError, requireAll, unknownReference } from '../common/api-error';
import { requireDistinct } from '../common/require-distinct';
import { Database } from '../database/database';
import { EventEntity } from '../events/event.entity';
import { Webhooks } from '../webhooks/webhooks';
import type { PutSpotDto } from './dto/spot.dto';
import { PlanChanges } from './plan-changes';
import { PlanEditEntity } from './plan-edit.entity';
import { PlanRepository } from './plan.repository';
import { SpotEntity } from './spot.entity';

@Injectable()
export class SpotsService {
  constructor(
    private readonly db: Database,
    private readonly plans: PlanRepository,
    private readonly changes: PlanChanges,
    private readonly webhooks: Webhooks,
  ) {}

  put(eventId: string, sent: (PutSpotDto & { id: string })[]): Promise<void> {
    return this.changes.make(eventId, async () => {
      await this.requireInEvent(eventId, sent);
      const ids = sent.map(({ id }) => id);
      await this.changes.requireRoom('spots', eventId, ids, MAX_SPOTS);
      return this.plans.saveSpots(
        sent.map(({ assigneeId = null, order = 1, ...spot }) => ({
          ...spot,
          eventId,
          assigneeId,
          order,
        })),
      );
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
      const key = { eventId, id: editId };
      const earlier = await this.db.em.findOne(PlanEditEntity, key);
      conflicts = earlier?.conflicts ?? (await this.apply(editor, edit));
      if (!earlier)
        await this.db.em.insert(PlanEditEntity, { ...key, conflicts });
      return !earlier;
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
      (await this.db.em.find(SpotEntity, { eventId })).map((spot) => [
        spot.id,
        spot,
      ]),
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
      await this.changes.requireRoom('spots', eventId, [add.id], MAX_SPOTS);
      spots.push({ ...add, eventId });
    }
    await this.plans.saveSpots(spots);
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
      await this.plans.holdMembers(eventId),
    );
    const { startDate: first, endDate: last } = await this.db.em.findOneOrFail(
      EventEntity,
      eventId,
    );
    if (wanted.some(({ day = first }) => day < first || day > last))
      throw new ApiError('invalid', `day must be from ${first} to ${last}`);
  }
}
