import {
  type BibChanges,
  type DeletionOutcome,
  mayEditPhoto,
  type Photo,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Membership } from '../access/access.decorator';
import { ApiError, requireAll } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import { PhotoRepository } from '../photos/photo.repository';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { VisionTriggers } from '../vision/vision-triggers';
import { Webhooks } from '../webhooks/webhooks';

type LockedPhoto = Pick<Photo, 'id' | 'photographerId' | 'sold'>;

const notYours = () =>
  new ApiError(
    'forbidden',
    'Only its photographer or an organizer can change this photo',
  );

function fateOf(photo: LockedPhoto, editor: Membership): keyof DeletionOutcome {
  if (photo.sold) return 'sold';
  return mayEditPhoto(editor, photo) ? 'deleted' : 'forbidden';
}

/** What a member changes in the gallery. */
@Injectable()
export class PhotoEditingService {
  constructor(
    private readonly db: Database,
    private readonly reader: PhotoRepository,
    private readonly tags: PhotoTagsService,
    private readonly vision: VisionTriggers,
    private readonly webhooks: Webhooks,
    private readonly live: LiveLog,
    private readonly clock: Clock,
  ) {}

  async correctBibs(
    editor: Membership,
    id: string,
    wanted: BibChanges | number[],
  ): Promise<Photo> {
    if (!mayEditPhoto(editor, await this.reader.get(id))) throw notYours();
    await this.tags.correct(id, wanted);
    return this.reader.get(id);
  }

  async deleteOne(editor: Membership, id: string): Promise<Photo> {
    const { sold, forbidden } = await this.deleteAll(editor, [id]);
    if (sold.length)
      throw new ApiError('photo_sold', 'Sold photos stay in the gallery');
    if (forbidden.length) throw notYours();
    return this.reader.get(id);
  }

  /** Deletes those that may go. Their files stay a while, for an order that is being paid. */
  deleteAll(editor: Membership, ids: string[]): Promise<DeletionOutcome> {
    const { eventId } = editor;
    return this.db.transaction(async () => {
      // The same locks, in the same order, as an order takes: one of the two comes wholly first.
      const photos = await this.db.rows<LockedPhoto>(sql`
        select id, photographer_id as "photographerId", sold from photos
        where id = any(${ids}) and event_id = ${eventId} order by id for no key update`);
      requireAll('photoIds', ids, photos);
      const outcome: DeletionOutcome = { deleted: [], sold: [], forbidden: [] };
      for (const photo of photos) outcome[fateOf(photo, editor)].push(photo.id);

      const going = await this.db.rows<{ id: string }>(sql`
        update photos set status = 'deleted', deleted_at = ${new Date(this.clock.now())}
        where id = any(${outcome.deleted}) and status <> 'deleted' returning id`);
      const photoIds = going.map((photo) => photo.id);
      if (photoIds.length) {
        await this.vision.photosDeleted(photoIds);
        await this.webhooks.send('photos.deleted', { eventId, photoIds });
        this.live.changed('photo', eventId, photoIds[0]);
        // Today's applause strip follows this topic, not the busier one above.
        this.live.changed('event', eventId);
      }
      return outcome;
    });
  }
}
