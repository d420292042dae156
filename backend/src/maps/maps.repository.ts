import type { Bounds, LatLng } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';

const PLACES_PER_COURSE = 200;

@Injectable()
export class MapsRepository {
  constructor(private readonly db: Database) {}

  /** An even sample of each course's points. */
  placesAlongCourses(eventId: string): Promise<{ place: LatLng }[]> {
    return this.db.rows(sql`
      select place from courses,
        jsonb_array_length(polyline) as points,
        jsonb_array_elements(polyline) with ordinality as line (place, position)
      where event_id = ${eventId} and position % (points / ${PLACES_PER_COURSE}::int + 1) = 0`);
  }

  /** Empty for someone who has left the event. */
  courseBounds(eventId: string, userId: string): Promise<Bounds[]> {
    return this.db.rows(sql`
      select south, west, north, east from courses join members using (event_id)
      where event_id = ${eventId} and user_id = ${userId}`);
  }
}
