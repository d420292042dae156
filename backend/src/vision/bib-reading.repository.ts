import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import type { PhotoEntity } from '../photos/photo.entity';

export type PhotoToRead = Pick<PhotoEntity, 'id' | 'fileKey'>;

/** Which photos wait for the bib reader. Deleted ones never do. */
@Injectable()
export class BibReadingRepository {
  constructor(private readonly db: Database) {}

  /** All of them, oldest first, or only that one. */
  unread(photoId?: string): Promise<PhotoToRead[]> {
    return this.db.rows(sql`
      select id, file_key as "fileKey" from unread_photos join photos on id = photo_id
      where status <> 'deleted' ${photoId ? sql`and id = ${photoId}` : empty} order by created_at`);
  }

  /** False for a photo that was read already. */
  async markUnread(photoId: string): Promise<boolean> {
    return !!(await this.db.run(prepared`
      insert into unread_photos
      select id from photos
      where id = ${photoId} and (status = 'processing' or exists (select from unread_photos where photo_id = id))
      on conflict (photo_id) do update set photo_id = excluded.photo_id`));
  }

  async uploadsWait(): Promise<boolean> {
    return !!(await this.db.row(sql`
      select from unread_photos join photos on id = photo_id where status = 'processing' limit 1`));
  }

  async markDueAgain(eventId: string): Promise<void> {
    await this.db.run(sql`
      update photos_to_reread set due_at = now(), failed = false
      where photo_id = any(array(select id from photos where event_id = ${eventId}))`);
  }

  /** The latest change first: it is likeliest to be today's race. */
  nextToReread(): Promise<PhotoToRead | undefined> {
    return this.db.row(sql`
      select id, file_key as "fileKey" from photos_to_reread join photos on id = photo_id
      where due_at is not null and not failed and status <> 'deleted'
      order by due_at desc limit 1`);
  }

  /** Those of the bibs that were on the event's start list in release 0.1.0. Undefined if it had none. */
  async listedAtFirst(
    eventId: string,
    bibs: number[],
  ): Promise<number[] | undefined> {
    const list = await this.db.row<{ listed: number[] }>(sql`
      select array(select bib from unnest(${bibs}::integer[]) bib where bib = any(l.bibs)) as listed
      from inherited_start_lists l where event_id = ${eventId}`);
    return list?.listed;
  }
}
