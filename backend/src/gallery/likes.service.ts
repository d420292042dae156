import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { unknownReference } from '../common/api-error';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';

interface Like {
  id: string;
  photoId: string;
}

/** Likes under the website's ids. A withdrawn one is kept, so that a late repeat cannot count again. */
@Injectable()
export class LikesService {
  constructor(
    private readonly db: Database,
    private readonly live: LiveLog,
  ) {}

  async put(like: Like): Promise<void> {
    const insertion = sql`
      insert into likes (id, photo_id) select ${like.id}, id from photos where id = ${like.photoId}
      on conflict do nothing`;
    if (await this.count(insertion, 1)) return;
    const stored = await this.find(like.id);
    if (!stored) throw unknownReference('photoId', like.photoId);
    requireSame('Like', stored, like);
  }

  async withdraw(id: string): Promise<void> {
    const withdrawal = sql`update likes set withdrawn = true where id = ${id} and not withdrawn`;
    if (!(await this.count(withdrawal, -1)) && !(await this.find(id)))
      throw unknownReference('like', id);
  }

  /** Runs a change of `likes`, and moves its photo's count if it changed a row. */
  private count(change: Sql, step: 1 | -1): Promise<boolean> {
    return this.db.transaction(async () => {
      const photo = await this.db.row<{ id: string; eventId: string }>(sql`
        with changed as (${change} returning photo_id)
        update photos set likes = likes + ${step} where id = (select photo_id from changed)
        returning id, event_id as "eventId"`);
      if (photo) this.live.changed('photo', photo.eventId, photo.id);
      return !!photo;
    });
  }

  private find(id: string): Promise<Like | undefined> {
    return this.db.row(
      sql`select id, photo_id as "photoId" from likes where id = ${id}`,
    );
  }
}
