import type {
  WebsiteEvent,
  WebsiteEventPage,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { notFound } from '../common/api-error';
import { DEMO_PREFIX } from '../common/demo-ids';
import { toPage } from '../common/to-page';
import { Database } from '../database/database';
import type { RunnerDto } from './dto/put-runners.dto';
import { EventEntity } from './event.entity';
import { RunnersRepository } from './runners.repository';

const PAGE_EVENTS = 200;

const toListing = (event: EventEntity): WebsiteEvent => {
  const { id, name, startDate, endDate, timeZone, visibility, galleryUrl } =
    event;
  return { id, name, startDate, endDate, timeZone, visibility, galleryUrl };
};

/** Events as the website reads them. */
@Injectable()
export class WebsiteEventsService {
  constructor(
    private readonly db: Database,
    private readonly startLists: RunnersRepository,
  ) {}

  async listPublic(cursor = ''): Promise<WebsiteEventPage> {
    const rows = await this.db.em.find(
      EventEntity,
      {
        visibility: 'public',
        id: { $gt: cursor },
        $not: { id: { $like: `${DEMO_PREFIX}%` } },
      },
      { orderBy: { id: 'asc' }, limit: PAGE_EVENTS + 1 },
    );
    const [events, nextCursor] = toPage(rows, PAGE_EVENTS, (event) => event.id);
    return { events: events.map(toListing), nextCursor };
  }

  async get(id: string): Promise<WebsiteEvent> {
    const event = await this.db.em.findOne(EventEntity, id);
    if (!event) throw notFound('event');
    return toListing(event);
  }

  /** The start list by bib, in the form that it is sent in. */
  async runners(id: string): Promise<RunnerDto[]> {
    await this.get(id);
    const rows = await this.startLists.of(id);
    return rows.flatMap(({ bib, people }) =>
      people.map((person) => ({ bib, ...person })),
    );
  }
}
