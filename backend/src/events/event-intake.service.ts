import { dayBounds, type Visibility } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { ApiError, requireAll, unknownReference } from '../common/api-error';
import { requireDistinct } from '../common/require-distinct';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { LiveLog } from '../live/live-log';
import type { PutEventDto } from './dto/put-event.dto';
import type { RunnerDto } from './dto/put-runners.dto';
import { EventEntity } from './event.entity';
import { peopleByBib } from './people-by-bib';

/** Stores an event, its members and its start list as the website sends them. */
@Injectable()
export class EventIntakeService {
  constructor(
    private readonly db: Database,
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
      requireAll(
        'members.userId',
        userIds,
        await this.db.rows(
          sql`select id from users where id = any(${userIds})`,
        ),
      );
      await this.db.em.upsert(EventEntity, {
        ...fields,
        id,
        endsAt,
        visibility: await this.visibilityAfter(id, fields.visibility),
        websiteVisibility: fields.visibility,
        faceMatching: fields.faceMatching ?? false,
      });
      const changed = await this.db.rows<{ userId: string }>(sql`
        with gone as (
          delete from members where event_id = ${id} and user_id <> all(${userIds}) returning user_id
        ), joined as (
          insert into members (event_id, user_id, role)
          select ${id}, * from unnest(${userIds}::text[], ${members.map((member) => member.role)}::text[])
          on conflict (event_id, user_id) do update set role = excluded.role where members.role <> excluded.role
          returning user_id
        )
        select user_id as "userId" from gone union select user_id from joined`);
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
      await this.db.run(sql`delete from runners where event_id = ${eventId}`);
      await this.db.run(sql`
        insert into runners (event_id, bib, people)
        select ${eventId}, * from jsonb_to_recordset(${JSON.stringify(rows)}) as (bib integer, people jsonb)`);
      const changed = await this.db.run(sql`
        update events set start_list_digest = digest from start_list_digest(${eventId}) digest
        where id = ${eventId} and start_list_digest is distinct from digest`);
      if (changed) await this.events.emit('startList.changed', { eventId });
      this.live.changed('event', eventId);
    });
    return rows.length;
  }

  /** A website that repeats its last word must not undo a change made in the app since. */
  private async visibilityAfter(
    id: string,
    sent: Visibility,
  ): Promise<Visibility> {
    const stored = await this.db.row<{
      visibility: Visibility;
      lastSent: Visibility | null;
    }>(sql`
      select visibility, website_visibility as "lastSent" from events where id = ${id} for no key update`);
    return stored?.lastSent === sent ? stored.visibility : sent;
  }
}
