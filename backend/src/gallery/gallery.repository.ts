import type {
  GalleryPage,
  GalleryQuery,
  PhotoFilter,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { toPage } from '../common/to-page';
import { Database } from '../database/database';
import { PhotoRepository } from '../photos/photo.repository';
import type { OnlinePhotosQuery } from './dto/gallery.dto';
import type { LikeEntity } from './like.entity';

const APP_PAGE = 60;
const WEBSITE_PAGE = 200;

/** Each repeats the condition of a partial index. */
const FILTERS: Record<PhotoFilter, Sql> = {
  all: sql`true`,
  no_bib: sql`bibs = '{}'`,
  sold: sql`sold`,
  unsold: sql`not sold`,
  liked: sql`likes > 0`,
  applauded: sql`bravos > 0`,
  hand: sql`tag_source = 'hand'`,
  ai: sql`tag_source = 'ai'`,
};

const idsWithBib = (eventId: string, bib: number) =>
  sql`select id from photos where bib_keys(event_id, bibs) @> bib_keys(${eventId}, ${[bib]})`;

// Found first, as a list: otherwise the planner may walk the whole event in order, looking for them.
const among = (ids: Sql) => sql`p.id = any(array(${ids}))`;

@Injectable()
export class GalleryRepository {
  constructor(
    private readonly db: Database,
    private readonly photos: PhotoRepository,
  ) {}

  forApp(
    eventId: string,
    { filter = 'all', search, cursor }: GalleryQuery,
  ): Promise<GalleryPage> {
    const scope =
      search === undefined
        ? sql`event_id = ${eventId}`
        : among(sql`${idsWithBib(eventId, search)}
            union all select id from photos where event_id = ${eventId} and number = ${search}`);
    return this.page(sql`${scope} and ${FILTERS[filter]}`, APP_PAGE, cursor);
  }

  forWebsite(
    eventId: string,
    { bib, cursor }: OnlinePhotosQuery,
  ): Promise<GalleryPage> {
    const scope =
      bib === undefined
        ? sql`event_id = ${eventId}`
        : among(idsWithBib(eventId, bib));
    return this.page(sql`${scope} and status = 'online'`, WEBSITE_PAGE, cursor);
  }

  /** Returns its photo, or nothing if its id is taken or the photo is unknown. */
  addLike({ id, photoId }: Pick<LikeEntity, 'id' | 'photoId'>) {
    return this.db.row<{ id: string; eventId: string }>(sql`
      insert into likes (id, photo_id) select ${id}, id from photos where id = ${photoId} on conflict do nothing
      returning photo_id as id, (select event_id from photos p where p.id = photo_id) as "eventId"`);
  }

  private async page(
    condition: Sql,
    size: number,
    cursor?: string,
  ): Promise<GalleryPage> {
    const [number, id] = cursor?.split('~') ?? [];
    const rows = await this.photos.list(sql`
      where ${condition} and status <> 'deleted' ${cursor ? sql`and (number, p.id) < (${number}, ${id})` : empty}
      order by number desc, p.id desc limit ${size + 1}`);
    const [photos, nextCursor] = toPage(
      rows,
      size,
      (photo) => `${photo.number}~${photo.id}`,
    );
    return { photos, nextCursor };
  }
}
