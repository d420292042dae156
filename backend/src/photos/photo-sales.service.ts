import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { LiveLog } from '../live/live-log';
import { VisionTriggers } from '../vision/vision-triggers';
import { Webhooks } from '../webhooks/webhooks';

export interface HeldPhoto {
  id: string;
  eventId: string;
  photographerId: string;
  deleted: boolean;
}

/** Marks photos as sold, inside the transaction of the order or request that sells them. */
@Injectable()
export class PhotoSalesService {
  constructor(
    private readonly db: Database,
    private readonly live: LiveLog,
    private readonly vision: VisionTriggers,
    private readonly webhooks: Webhooks,
  ) {}

  /** Locks them against a deletion, in id order so that two callers cannot deadlock. */
  hold(eventId: string, ids: string[]): Promise<HeldPhoto[]> {
    return this.db.rows(prepared`
      select id, event_id as "eventId", photographer_id as "photographerId", status = 'deleted' and not purged as deleted
      from photos where id = any(${ids}) and event_id = ${eventId}
      order by id for no key update`);
  }

  /** A photo that was deleted while the runner paid comes back, as long as its files are kept. */
  async markSold(photos: HeldPhoto[]): Promise<void> {
    await this.db.run(prepared`
      update photos
      set sold = true, deleted_at = case when purged then deleted_at end,
        status = case when status = 'deleted' and not purged then 'online' else status end
      where id = any(${photos.map((photo) => photo.id)}) and not sold`);
    for (const { id, eventId } of photos.filter((photo) => photo.deleted)) {
      await this.vision.photoRestored(id);
      await this.webhooks.send('photo.restored', { eventId, photoId: id });
      this.live.changed('photo', eventId, id);
    }
  }
}
