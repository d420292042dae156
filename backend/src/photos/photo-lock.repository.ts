import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import type { PhotoEntity } from './photo.entity';

export type HeldPhoto = Pick<
  PhotoEntity,
  'id' | 'eventId' | 'photographerId' | 'status' | 'sold' | 'purged' | 'bibs'
>;

/**
 * A change to photos holds them first, in id order, so that two callers cannot deadlock. The lock
 * is `for no key update`, which MikroORM lacks: it lets other rows refer to a photo meanwhile.
 */
@Injectable()
export class PhotoLockRepository {
  constructor(private readonly db: Database) {}

  hold(ids: string[], eventId?: string): Promise<HeldPhoto[]> {
    return this.db.rows(prepared`
      select id, event_id as "eventId", photographer_id as "photographerId", status, sold, purged, bibs from photos
      where id = any(${ids}) ${eventId ? sql`and event_id = ${eventId}` : empty} order by id for no key update`);
  }

  async holdEvent(eventId: string): Promise<string[]> {
    const photos = await this.db.rows<{ id: string }>(
      sql`select id from photos where event_id = ${eventId} order by id for no key update`,
    );
    return photos.map(({ id }) => id);
  }

  /** Of those deleted before the cutoff that still have files, and that nobody holds. */
  markPurged(
    cutoff: Date,
    limit: number,
  ): Promise<Pick<PhotoEntity, 'id' | 'fileKey'>[]> {
    return this.db.rows(sql`
      update photos set purged = true where id = any(array(
        select id from photos where status = 'deleted' and file_key <> '' and deleted_at < ${cutoff}
        limit ${limit} for no key update skip locked))
      returning id, file_key as "fileKey"`);
  }
}
