import {
  type Box,
  type FaceMatches,
  MAX_FACE_MATCHES,
  type PhotoFaces,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { DEMO_PREFIX } from '../common/demo-ids';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { PhotoRepository } from '../photos/photo.repository';
import type { PhotoToRead } from './bib-reading.repository';
import type { FaceEntity } from './face.entity';

const PAGE = 1_000;

type Described = Pick<FaceEntity, 'id' | 'descriptor'>;

/** Of an event `e`. The demo's photos are drawings. */
const IS_SCANNED = sql`(e.face_matching and not starts_with(e.id, ${DEMO_PREFIX}))`;

/** The event's photos, as `p`, whose faces are still to be found. */
const unscannedPhotos = (eventId: string): Sql => sql`
  from photos p join events e on e.id = p.event_id
  where e.id = ${eventId} and ${IS_SCANNED} and p.status <> 'deleted'
    and not exists (select from face_scans where photo_id = p.id)`;

@Injectable()
export class FaceRepository {
  constructor(
    private readonly db: Database,
    private readonly photos: PhotoRepository,
  ) {}

  /** All of them, or only that one. */
  scannedEvents(eventId?: string): Promise<{ id: string }[]> {
    return this.db.rows(prepared`
      select e.id from events e where ${IS_SCANNED} ${eventId ? sql`and e.id = ${eventId}` : empty}`);
  }

  /** Photos that a runner asks about go first. */
  nextToScan(eventId: string): Promise<PhotoToRead | undefined> {
    return this.db.row(sql`
      select p.id, p.file_key as "fileKey" ${unscannedPhotos(eventId)}
      order by p.id in (select photo_id from requests where event_id = ${eventId} and state = 'pending') desc, p.number
      limit 1`);
  }

  async countUnscanned(eventId: string): Promise<number> {
    const unscanned = await this.db.row<{ count: number }>(
      sql`select count(*) ${unscannedPhotos(eventId)}`,
    );
    return unscanned!.count;
  }

  stateOf(photoId: string) {
    return this.db.row<{
      eventId: string;
      matching: PhotoFaces['matching'];
    }>(sql`
      select e.id as "eventId",
        case
          when not e.face_matching then 'off'
          when not ${IS_SCANNED} or p.status = 'deleted' or exists (select from face_scans where photo_id = p.id) then 'ready'
          else 'pending'
        end as matching
      from photos p join events e on e.id = p.event_id where p.id = ${photoId}`);
  }

  /** The faces in the event's other photos, a page at a time. */
  async *others(eventId: string, photoId: string): AsyncGenerator<Described[]> {
    for (let after: string | undefined = ''; after !== undefined;) {
      const page: Described[] = await this.db.rows(sql`
        select id, descriptor from faces
        where event_id = ${eventId} and id > ${after} and photo_id <> ${photoId}
        order by id limit ${PAGE}`);
      yield page;
      after = page[PAGE - 1]?.id;
    }
  }

  /** The photos of those faces that lack the bib, each once, in the faces' order. */
  async photosWithout(
    bib: number,
    faceIds: string[],
  ): Promise<FaceMatches['matches']> {
    const found = await this.db.rows<{ id: string; box: Box }>(sql`
      select id, box from (
        select distinct on (p.id) p.id, f.box, rank
        from unnest(${faceIds}::text[]) with ordinality as near (id, rank)
        join faces f on f.id = near.id join photos p on p.id = f.photo_id
        where ${bib} <> all(p.bibs)
        order by p.id, rank
      ) closest order by rank limit ${MAX_FACE_MATCHES}`);
    const photos = await this.photos.list(
      sql`where p.id = any(${found.map(({ id }) => id)})`,
    );
    return found.flatMap(({ id, box }) =>
      photos
        .filter((photo) => photo.id === id)
        .map((photo) => ({ photo, box })),
    );
  }
}
