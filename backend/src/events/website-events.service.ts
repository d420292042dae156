import type {
  WebsiteEvent,
  WebsiteEventPage,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { notFound } from '../common/api-error';
import { DEMO_PREFIX } from '../common/demo-ids';
import { toPage } from '../common/to-page';
import { Database } from '../database/database';
import type { RunnerDto } from './dto/put-runners.dto';
import type { BibPeople } from './people-by-bib';

const PAGE_EVENTS = 200;

export const LISTING_COLUMNS = sql`
  id, name, start_date as "startDate", end_date as "endDate", time_zone as "timeZone",
  visibility, gallery_url as "galleryUrl"`;

/** Events as the website reads them. */
@Injectable()
export class WebsiteEventsService {
  constructor(private readonly db: Database) {}

  async listPublic(cursor = ''): Promise<WebsiteEventPage> {
    const rows = await this.db.rows<WebsiteEvent>(sql`
      select ${LISTING_COLUMNS} from events
      where visibility = 'public' and id > ${cursor} and not starts_with(id, ${DEMO_PREFIX})
      order by id limit ${PAGE_EVENTS + 1}`);
    const [events, nextCursor] = toPage(rows, PAGE_EVENTS, (event) => event.id);
    return { events, nextCursor };
  }

  async get(id: string): Promise<WebsiteEvent> {
    const event = await this.db.row<WebsiteEvent>(
      sql`select ${LISTING_COLUMNS} from events where id = ${id}`,
    );
    if (!event) throw notFound('event');
    return event;
  }

  /** The start list by bib, in the form that it is sent in. */
  async runners(id: string): Promise<RunnerDto[]> {
    await this.get(id);
    const rows = await this.db.rows<BibPeople>(
      sql`select bib, people from runners where event_id = ${id} order by bib`,
    );
    return rows.flatMap(({ bib, people }) =>
      people.map((person) => ({ bib, ...person })),
    );
  }
}
