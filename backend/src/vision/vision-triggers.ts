import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { isDemoId } from '../common/demo-ids';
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
  ) {}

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

  /** After `runners` and the event's `runner_count` are written. */
  async startListSaved(eventId: string): Promise<void> {
    if (await this.tags.followStartList(eventId))
      await this.rereading.request(eventId);
  }

  /** The website saved the event, and may have switched face matching. */
  eventSaved(eventId: string): Promise<void> {
    return this.faces.followSetting(eventId);
  }
}
