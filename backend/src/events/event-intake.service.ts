import { dayBounds } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { ApiError, requireAll, unknownReference } from '../common/api-error';
import { requireDistinct } from '../common/require-distinct';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { LiveLog } from '../live/live-log';
import { UserEntity } from '../users/user.entity';
import type { PutEventDto } from './dto/put-event.dto';
import type { RunnerDto } from './dto/put-runners.dto';
import { EventEntity } from './event.entity';
import { EventsRepository } from './events.repository';
import { peopleByBib } from './people-by-bib';
import { RunnersRepository } from './runners.repository';

/** Stores an event, its members and its start list as the website sends them. */
@Injectable()
export class EventIntakeService {
  constructor(
    private readonly db: Database,
    private readonly repository: EventsRepository,
    private readonly runners: RunnersRepository,
    private readonly live: LiveLog,
    private readonly events: DomainEvents,
  ) {}

  async put(id: string, { members, ...fields }: PutEventDto): Promise<void> {
    if (fields.endDate < fields.startDate)
      throw new ApiError('invalid', 'endDate is before startDate');
    const userIds = members.map((member) => member.userId);
    requireDistinct('members', userIds);
    const endsAt = new Date(
      fields.endsAt ?? dayBounds(fields.endDate, fields.timeZone).end,
    );
    await this.db.transaction(async () => {
      const { em } = this.db;
      requireAll(
        'members.userId',
        userIds,
        await em.find(UserEntity, { id: userIds }),
      );
      const stored = await this.repository.hold(id);
      // A website that repeats its last word must not undo a change made in the app since.
      const { visibility } =
        stored?.websiteVisibility === fields.visibility ? stored : fields;
      await em.upsert(EventEntity, {
        ...fields,
        id,
        endsAt,
        visibility,
        websiteVisibility: fields.visibility,
        faceMatching: fields.faceMatching ?? false,
      });
      const changed = await this.repository.replaceMembers(id, members);
      for (const { userId } of changed)
        this.live.changed('account', id, userId);
      this.live.changed('event', id);
      await this.events.emit('event.saved', { eventId: id });
    });
  }

  /** Replaces the whole start list, and returns its number of bibs. */
  async putRunners(eventId: string, runners: RunnerDto[]): Promise<number> {
    const rows = peopleByBib(runners);
    await this.db.transaction(async () => {
      const found = await this.db.em.nativeUpdate(EventEntity, eventId, {
        runnerCount: rows.length,
      });
      if (!found) throw unknownReference('event', eventId);
      if (await this.runners.replace(eventId, rows))
        await this.events.emit('startList.changed', { eventId });
      this.live.changed('event', eventId);
    });
    return rows.length;
  }

  /** Every row about it goes too, by cascade. Stored files do not. */
  async remove(id: string): Promise<void> {
    await this.db.em.nativeDelete(EventEntity, id);
  }
}
