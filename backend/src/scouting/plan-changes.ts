import type { EntityClass } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { ApiError, unknownReference } from '../common/api-error';
import { Database } from '../database/database';
import { EventsRepository } from '../events/events.repository';
import { LiveLog } from '../live/live-log';
import { CourseEntity } from './course.entity';
import { SpotEntity } from './spot.entity';
import { StreetPhotoEntity } from './street-photo.entity';

type PlanPart = 'courses' | 'spots' | 'street photos';

const PARTS: Record<PlanPart, EntityClass<{ eventId: string; id: string }>> = {
  courses: CourseEntity,
  spots: SpotEntity,
  'street photos': StreetPhotoEntity,
};

/** Writes to one event's plan, one at a time. */
@Injectable()
export class PlanChanges {
  constructor(
    private readonly db: Database,
    private readonly events: EventsRepository,
    private readonly live: LiveLog,
  ) {}

  /** `work` says whether it changed anything; if so, the team's apps are told. */
  make(eventId: string, work: () => Promise<unknown>): Promise<void> {
    return this.db.transaction(async () => {
      if (!(await this.events.hold(eventId)))
        throw unknownReference('event', eventId);
      if (await work()) this.live.changed('plan', eventId);
    });
  }

  remove(part: PlanPart, eventId: string, id: string): Promise<void> {
    return this.make(eventId, () =>
      this.db.em.nativeDelete(PARTS[part], { eventId, id }),
    );
  }

  async requireRoom(
    part: PlanPart,
    eventId: string,
    ids: string[],
    limit: number,
  ): Promise<void> {
    const others = await this.db.em.count(PARTS[part], {
      eventId,
      id: { $nin: ids },
    });
    if (others + ids.length > limit)
      throw new ApiError('too_large', `An event has at most ${limit} ${part}`);
  }
}
