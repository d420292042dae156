import type { PlacedSpot } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';

@Injectable()
export class SpotStore {
  constructor(private readonly db: Database) {}

  list(eventId: string): Promise<PlacedSpot[]> {
    return this.db.rows(sql`
      select id, event_id as "eventId", name, day, lat, lng, assignee_id as "assigneeId", position as "order"
      from spots where event_id = ${eventId} order by day, position, id`);
  }

  /** Returns how many are new or different. */
  save(spots: PlacedSpot[]): Promise<number> {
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
