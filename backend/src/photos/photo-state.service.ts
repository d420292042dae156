import { raw } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { LiveLog } from '../live/live-log';
import { Webhooks } from '../webhooks/webhooks';
import type { HeldPhoto } from './photo-lock.repository';
import { PhotoEntity } from './photo.entity';

/** What other domains change in a photo, inside their own transaction. */
@Injectable()
export class PhotoStateService {
  constructor(
    private readonly db: Database,
    private readonly events: DomainEvents,
    private readonly live: LiveLog,
    private readonly webhooks: Webhooks,
    private readonly clock: Clock,
  ) {}

  async markOnline({ id, eventId, bibs }: HeldPhoto): Promise<void> {
    await this.db.em.nativeUpdate(PhotoEntity, id, { status: 'online' });
    await this.webhooks.send('photo.online', { eventId, photoId: id, bibs });
    this.live.publish('online', eventId, id);
  }

  /** Their files stay a while, for an order that is being paid. */
  async markDeleted(eventId: string, photos: HeldPhoto[]): Promise<void> {
    const photoIds = photos
      .filter(({ status }) => status !== 'deleted')
      .map(({ id }) => id);
    if (!photoIds.length) return;
    await this.db.em.nativeUpdate(PhotoEntity, photoIds, {
      status: 'deleted',
      deletedAt: new Date(this.clock.now()),
    });
    await this.events.emit('photos.deleted', { photoIds });
    await this.webhooks.send('photos.deleted', { eventId, photoIds });
    this.live.changed('photo', eventId, photoIds[0]);
    // Today's applause strip follows this topic, not the busier one above.
    this.live.changed('event', eventId);
  }

  async count(
    id: string,
    what: 'likes' | 'bravos',
    step: 1 | -1,
  ): Promise<void> {
    await this.db.em.nativeUpdate(PhotoEntity, id, {
      [what]: raw<PhotoEntity, number>('?? + ?', [what, step]),
    });
  }
}
