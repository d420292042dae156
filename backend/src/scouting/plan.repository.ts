import type { PlacedSpot, Plan } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import type { CourseEntity } from './course.entity';

type PlanHead = Pick<
  Plan,
  'eventId' | 'timeZone' | 'startDate' | 'endDate' | 'runnerCount' | 'team'
> & { endsAt: Date };

@Injectable()
export class PlanRepository {
  constructor(private readonly db: Database) {}

  /** None of them can leave the event until the transaction ends. */
  holdMembers(eventId: string): Promise<{ id: string }[]> {
    return this.db.rows(
      sql`select user_id as id from members where event_id = ${eventId} for key share`,
    );
  }

  head(eventId: string): Promise<PlanHead | undefined> {
    return this.db.row(sql`
      select e.id as "eventId", time_zone as "timeZone", start_date as "startDate", end_date as "endDate",
        ends_at as "endsAt", runner_count as "runnerCount",
        (select coalesce(json_agg(json_build_object('userId', u.id, 'name', u.display_name) order by u.display_name, u.id), '[]')
          from members m join users u on u.id = m.user_id where m.event_id = e.id) as team
      from events e where e.id = ${eventId}`);
  }

  /** SQL, as is `spots`: read as entities, they make the plan take twice as long. */
  courses(eventId: string): Promise<CourseEntity[]> {
    return this.db.rows(sql`
      select event_id as "eventId", id, name, polyline, kms, south, west, north, east, start_time as "startTime",
        pace, fastest_pace as "fastestPace", slowest_pace as "slowestPace"
      from courses where event_id = ${eventId} order by start_time, id`);
  }

  spots(eventId: string): Promise<PlacedSpot[]> {
    return this.db.rows(sql`
      select event_id as "eventId", id, name, day, lat, lng, assignee_id as "assigneeId", position as "order"
      from spots where event_id = ${eventId} order by day, position, id`);
  }

  /** Returns 0 if it was stored just so already. */
  saveCourse(course: CourseEntity): Promise<number> {
    return this.db.run(sql`
      insert into courses values (
        ${course.eventId}, ${course.id}, ${course.name}, ${JSON.stringify(course.polyline)}, ${JSON.stringify(course.kms)},
        ${course.south}, ${course.west}, ${course.north}, ${course.east},
        ${course.startTime}, ${course.pace}, ${course.fastestPace}, ${course.slowestPace})
      on conflict (event_id, id) do update set
        name = excluded.name, polyline = excluded.polyline, kms = excluded.kms,
        south = excluded.south, west = excluded.west, north = excluded.north, east = excluded.east,
        start_time = excluded.start_time, pace = excluded.pace,
        fastest_pace = excluded.fastest_pace, slowest_pace = excluded.slowest_pace
      where courses is distinct from excluded`);
  }

  /** Returns how many are new or different. */
  saveSpots(spots: PlacedSpot[]): Promise<number> {
    return this.db.run(sql`
      insert into spots
      select * from jsonb_to_recordset(${JSON.stringify(spots)}::jsonb) as sent (
        "eventId" text, id text, name text, day date, lat float8, lng float8, "assigneeId" text, "order" integer)
      on conflict (event_id, id) do update set
        name = excluded.name, day = excluded.day, lat = excluded.lat, lng = excluded.lng,
        assignee_id = excluded.assignee_id, position = excluded.position
      where spots is distinct from excluded`);
  }
}
