import {
  type Box,
  type Face,
  type FaceMatches,
  type FaceTagging,
  type FaceTaggingReply,
  MAX_FACE_MATCHES,
  type PhotoFaces,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { setImmediate as nextTurn } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { ApiError, notFound } from '../common/api-error';
import { Database } from '../database/database';
import { PhotoRepository } from '../photos/photo.repository';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { faceDistance, SAME_FACE } from './face-descriptor';
import { IS_SCANNED, unscannedPhotos } from './face-index.service';

const PAGE = 1_000;

interface Described {
  id: string;
  descriptor: Uint8Array;
}

@Injectable()
export class FaceMatchService {
  constructor(
    private readonly db: Database,
    private readonly photos: PhotoRepository,
    private readonly tags: PhotoTagsService,
  ) {}

  async list(photoId: string): Promise<PhotoFaces> {
    const { matching } = await this.stateOf(photoId);
    const faces = await this.db.rows<Face>(
      sql`select id, box from faces where photo_id = ${photoId} order by box -> 'x'`,
    );
    return { matching, faces };
  }

  async matches(
    photoId: string,
    faceId: string,
    bib: number,
  ): Promise<FaceMatches> {
    const { eventId, faceIds } = await this.lookalikes(photoId, faceId);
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
    const pending = await this.db.row<{ count: number }>(
      sql`select count(*) ${unscannedPhotos(eventId)}`,
    );
    return {
      matches: found.flatMap(({ id, box }) =>
        photos
          .filter((photo) => photo.id === id)
          .map((photo) => ({ photo, box })),
      ),
      pendingCount: pending!.count,
    };
  }

  async tag(
    photoId: string,
    faceId: string,
    { bib, photoIds }: FaceTagging,
  ): Promise<FaceTaggingReply> {
    const { faceIds } = await this.lookalikes(photoId, faceId);
    const confirmed = await this.db.rows<{ id: string }>(sql`
      select photo_id as id from faces where id = any(${faceIds}) and photo_id = any(${photoIds})`);
    return {
      photoIds: await this.tags.add(
        confirmed.map(({ id }) => id),
        bib,
      ),
    };
  }

  private async stateOf(photoId: string) {
    const state = await this.db.row<{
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
    if (!state) throw notFound('photo');
    return state;
  }

  /** The same face in the event's other photos, closest first. */
  private async lookalikes(photoId: string, faceId: string) {
    const { eventId, matching } = await this.stateOf(photoId);
    if (matching === 'off')
      throw new ApiError(
        'face_matching_off',
        'Face matching is off for this event',
      );
    const face = await this.db.row<Described>(
      sql`select id, descriptor from faces where id = ${faceId} and photo_id = ${photoId}`,
    );
    if (!face) throw notFound('face');
    const near: { id: string; distance: number }[] = [];
    // By pages, so that other requests are answered while a large event is searched.
    for (
      let after: string | undefined = '';
      after !== undefined;
      await nextTurn()
    ) {
      const page: Described[] = await this.db.rows(sql`
        select id, descriptor from faces
        where event_id = ${eventId} and id > ${after} and photo_id <> ${photoId}
        order by id limit ${PAGE}`);
      for (const { id, descriptor } of page) {
        const distance = faceDistance(face.descriptor, descriptor);
        if (distance <= SAME_FACE) near.push({ id, distance });
      }
      after = page[PAGE - 1]?.id;
    }
    near.sort((a, b) => a.distance - b.distance);
    return { eventId, faceIds: near.map(({ id }) => id) };
  }
}
