import type {
  Earnings,
  RaceEvent,
  TeamMember,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import type { EventEntity } from './event.entity';
import type { MemberEntity } from './member.entity';

type EventRow = Omit<RaceEvent, keyof Earnings | 'endsAt' | 'currency'> & {
  endsAt: Date;
};

type ShareRow = Omit<TeamMember, 'eventId' | 'shareNet'> & { net: number };

@Injectable()
export class EventsRepository {
  constructor(private readonly db: Database) {}

  /** A user's events, newest first: all of them, or only that one. */
  joinedBy(userId: string, eventId?: string): Promise<EventRow[]> {
    return this.db.rows(sql`
      select id, name, start_date as "startDate", end_date as "endDate", time_zone as "timeZone",
        visibility, gallery_url as "galleryUrl", gallery_url as "qrPayload", ends_at as "endsAt",
        face_matching as "faceMatching", runner_count as "runnerCount", m.role,
        (select count(*) from members where event_id = e.id) as "memberCount",
        (select coalesce(sum(photos), 0) from photo_counts where event_id = e.id) as "photoCount"
      from members m join events e on e.id = m.event_id
      where m.user_id = ${userId} ${eventId ? sql`and e.id = ${eventId}` : empty}
      order by start_date desc, id`);
  }

  /** A row for the whole team, and one for each person with a role, a photo or earnings. */
  shares(eventId: string): Promise<ShareRow[]> {
    return this.db.rows(sql`
      select owner as "userId", max(role) as role, sum(photos) as "photoCount", sum(net) as net,
        (select display_name from users where id = owner) as name
      from (
        select user_id as owner, role, 0 as photos, 0 as net from members where event_id = ${eventId}
        union all
        select photographer_id, null, photos, 0 from photo_counts where event_id = ${eventId} and photos > 0
        union all
        select owner, null, 0, net from ledger_totals where event_id = ${eventId}
      ) parts
      group by owner order by net desc, "photoCount" desc, owner`);
  }

  /** Changes to an event, its photos or its plan take turns. MikroORM lacks this lock, which keeps no order waiting. */
  hold(id: string) {
    return this.db.row<Pick<EventEntity, 'visibility' | 'websiteVisibility'>>(
      prepared`select visibility, website_visibility as "websiteVisibility" from events where id = ${id} for no key update`,
    );
  }

  /** Returns those who joined, left or changed role. */
  replaceMembers(
    id: string,
    members: Omit<MemberEntity, 'eventId'>[],
  ): Promise<{ userId: string }[]> {
    const userIds = members.map((member) => member.userId);
    return this.db.rows(sql`
      with gone as (
        delete from members where event_id = ${id} and user_id <> all(${userIds}) returning user_id
      ), joined as (
        insert into members (event_id, user_id, role)
        select ${id}, * from unnest(${userIds}::text[], ${members.map((member) => member.role)}::text[])
        on conflict (event_id, user_id) do update set role = excluded.role where members.role <> excluded.role
        returning user_id
      )
      select user_id as "userId" from gone union select user_id from joined`);
  }
}
