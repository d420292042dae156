import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { LiveLog } from '../live/live-log';
import { Webhooks } from '../webhooks/webhooks';
import { type HeldPhoto, PhotoLockRepository } from './photo-lock.repository';
import { PhotoTagsService } from './photo-tags.service';
import { PhotoEntity } from './photo.entity';

/** Marks photos as sold, inside the transaction of the order or request that sells them. */
@Injectable()
export class PhotoSalesService {
  constructor(
    private readonly db: Database,
    private readonly locks: PhotoLockRepository,
    private readonly tags: PhotoTagsService,
    private readonly events: DomainEvents,
    private readonly live: LiveLog,
    private readonly webhooks: Webhooks,
  ) {}

  /** Locks them against a deletion. */
  hold(eventId: string, ids: string[]): Promise<HeldPhoto[]> {
    return this.locks.hold(ids, eventId);
  }

  /** A photo that was deleted while the runner paid comes back, as long as its files are kept. */
  async markSold(photos: HeldPhoto[]): Promise<void> {
    for (const photo of photos)
      if (photo.status === 'deleted' && !photo.purged)
        await this.restore(photo);
    const unsold = photos.filter(({ sold }) => !sold).map(({ id }) => id);
    if (unsold.length)
      await this.db.em.nativeUpdate(PhotoEntity, unsold, { sold: true });
  }

  private async restore({ id, eventId }: HeldPhoto): Promise<void> {
    await this.db.em.nativeUpdate(PhotoEntity, id, {
      status: 'online',
      deletedAt: null,
    });
    // Its start list may have changed while it was deleted.
    await this.tags.reapply([id]);
    await this.events.emit('photo.restored', { eventId, photoId: id });
    await this.webhooks.send('photo.restored', { eventId, photoId: id });
    this.live.changed('photo', eventId, id);
  }
}
