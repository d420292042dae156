import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import { Webhooks } from '../webhooks/webhooks';

/** Bibs set by a person, which the reader never overwrites. Each call returns the ids that it changed. */
@Injectable()
export class PhotoTagsService {
  constructor(
    private readonly db: Database,
    private readonly live: LiveLog,
    private readonly webhooks: Webhooks,
  ) {}

  replace(photoId: string, bibs: number[]): Promise<string[]> {
    return this.tag(sql`${[...new Set(bibs)]}`, sql`id = ${photoId}`);
  }

  add(photoIds: string[], bib: number): Promise<string[]> {
    return this.tag(
      sql`array_append(bibs, ${bib})`,
      sql`id = any(${photoIds}) and ${bib} <> all(bibs)`,
    );
  }

  private tag(bibs: Sql, which: Sql): Promise<string[]> {
    return this.db.transaction(async () => {
      const photos = await this.db.rows<{
        photoId: string;
        eventId: string;
        bibs: number[];
      }>(sql`
        update photos set bibs = ${bibs}, tag_source = 'hand'
        where id in (select id from photos where ${which} and status <> 'deleted' order by id for no key update)
        returning id as "photoId", event_id as "eventId", bibs`);
      for (const photo of photos) {
        await this.webhooks.send('photo.tagged', photo);
        this.live.changed('photo', photo.eventId, photo.photoId);
      }
      return photos.map((photo) => photo.photoId);
    });
  }
}
