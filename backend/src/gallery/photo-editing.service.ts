import {
  type BibChanges,
  type DeletionOutcome,
  mayEditPhoto,
  type Photo,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import type { Membership } from '../access/access.decorator';
import { ApiError, requireAll } from '../common/api-error';
import { Database } from '../database/database';
import {
  type HeldPhoto,
  PhotoLockRepository,
} from '../photos/photo-lock.repository';
import { PhotoStateService } from '../photos/photo-state.service';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { PhotoRepository } from '../photos/photo.repository';

const notYours = () =>
  new ApiError(
    'forbidden',
    'Only its photographer or an organizer can change this photo',
  );

function fateOf(photo: HeldPhoto, editor: Membership): keyof DeletionOutcome {
  if (photo.sold) return 'sold';
  return mayEditPhoto(editor, photo) ? 'deleted' : 'forbidden';
}

/** What a member changes in the gallery. */
@Injectable()
export class PhotoEditingService {
  constructor(
    private readonly db: Database,
    private readonly photos: PhotoRepository,
    private readonly tags: PhotoTagsService,
    private readonly locks: PhotoLockRepository,
    private readonly state: PhotoStateService,
  ) {}

  async correctBibs(
    editor: Membership,
    id: string,
    wanted: BibChanges | number[],
  ): Promise<Photo> {
    if (!mayEditPhoto(editor, await this.photos.get(id))) throw notYours();
    await this.tags.correct(id, wanted);
    return this.photos.get(id);
  }

  async deleteOne(editor: Membership, id: string): Promise<Photo> {
    const { sold, forbidden } = await this.deleteAll(editor, [id]);
    if (sold.length)
      throw new ApiError('photo_sold', 'Sold photos stay in the gallery');
    if (forbidden.length) throw notYours();
    return this.photos.get(id);
  }

  /** Deletes those that may go. */
  deleteAll(editor: Membership, ids: string[]): Promise<DeletionOutcome> {
    const { eventId } = editor;
    return this.db.transaction(async () => {
      // The same locks, in the same order, as an order takes: one of the two comes wholly first.
      const photos = await this.locks.hold(ids, eventId);
      requireAll('photoIds', ids, photos);
      const outcome: DeletionOutcome = { deleted: [], sold: [], forbidden: [] };
      for (const photo of photos) outcome[fateOf(photo, editor)].push(photo.id);
      await this.state.markDeleted(
        eventId,
        photos.filter(({ id }) => outcome.deleted.includes(id)),
      );
      return outcome;
    });
  }
}
