import {
  type Course,
  legsOf,
  type Plan,
  timeSpot,
  toInstant,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
import { SpotStore } from './spot-store';
import { StreetPhotosService } from './street-photos.service';

type PlanHead = Omit<Plan, 'courses' | 'spots' | 'legs' | 'streetPhotos'>;

@Injectable()
export class PlanReader {
  constructor(
    private readonly db: Database,
    private readonly spots: SpotStore,
    private readonly streetPhotos: StreetPhotosService,
  ) {}

  async read(eventId: string): Promise<Plan> {
    const stored = await this.db.snapshot(async () => ({
      ...(await this.head(eventId)),
      courses: await this.courses(eventId),
      spots: await this.spots.list(eventId),
      streetPhotos: await this.streetPhotos.list(eventId),
    }));
    const spots = stored.spots.map((spot) => timeSpot(spot, stored));
    return { ...stored, spots, legs: legsOf(spots) };
  }

  private async head(eventId: string): Promise<PlanHead> {
    const head = await this.db.row<
      Omit<PlanHead, 'endsAt'> & { endsAt: Date }
    >(sql`
      select e.id as "eventId", time_zone as "timeZone", start_date as "startDate", end_date as "endDate",
        ends_at as "endsAt", runner_count as "runnerCount",
        (select coalesce(json_agg(json_build_object('userId', u.id, 'name', u.display_name) order by u.display_name, u.id), '[]')
          from members m join users u on u.id = m.user_id where m.event_id = e.id) as team
      from events e where e.id = ${eventId}`);
    if (!head) throw notFound('event');
    return { ...head, endsAt: toInstant(head.endsAt) };
  }

  private async courses(eventId: string): Promise<Course[]> {
    const rows = await this.db.rows<
      Omit<Course, 'startTime' | 'lengthKm'> & { startTime: Date }
    >(sql`
      select id, event_id as "eventId", name, polyline, kms, start_time as "startTime", pace as "paceMinPerKm",
        fastest_pace as "fastestPaceMinPerKm", slowest_pace as "slowestPaceMinPerKm"
      from courses where event_id = ${eventId} order by start_time, id`);
    return rows.map((row) => ({
      ...row,
      startTime: toInstant(row.startTime),
      lengthKm: row.kms.at(-1)!,
    }));
  }
}
