import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { isDemoId } from '../common/demo-ids';
import { DomainEvents } from '../domain-events/domain-events';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { BibReadingService } from './bib-reading.service';
import { BibRereadingService } from './bib-rereading.service';
import { FaceIndexService } from './face-index.service';

/** What other features tell photo analysis, inside their own transaction. */
@Injectable()
export class VisionTriggers {
  constructor(
    private readonly bibs: BibReadingService,
    private readonly rereading: BibRereadingService,
    private readonly tags: PhotoTagsService,
    private readonly faces: FaceIndexService,
    events: DomainEvents,
  ) {
    events.on('event.saved', ({ eventId }) => faces.followSetting(eventId));
    events.on('startList.changed', async ({ eventId }) => {
      await tags.followStartList(eventId);
      await rereading.request(eventId);
    });
  }

  async photoStored(photoId: string): Promise<void> {
    if (isDemoId(photoId)) return;
    await this.bibs.request(photoId);
    await this.faces.request(
      sql`e.id = (select event_id from photos where id = ${photoId})`,
    );
  }

  /** An order brought it back. Its start list may have changed while it was deleted. */
  async photoRestored(photoId: string): Promise<void> {
    await this.tags.reapply([photoId]);
    await this.rereading.resume();
    await this.photoStored(photoId);
  }

  photosDeleted(photoIds: string[]): Promise<void> {
    return this.faces.forgetPhotos(photoIds);
  }
}
