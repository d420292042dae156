import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { isDemoId } from '../common/demo-ids';
import { BibReadingService } from './bib-reading.service';
import { FaceIndexService } from './face-index.service';

/** What other features tell photo analysis, inside their own transaction. */
@Injectable()
export class VisionTriggers {
  constructor(
    private readonly bibs: BibReadingService,
    private readonly faces: FaceIndexService,
  ) {}

  /** A new photo, or a deleted one that an order brought back. */
  async photoStored(photoId: string): Promise<void> {
    if (isDemoId(photoId)) return;
    await this.bibs.request(photoId);
    await this.faces.request(
      sql`e.id = (select event_id from photos where id = ${photoId})`,
    );
  }

  photosDeleted(photoIds: string[]): Promise<void> {
    return this.faces.forgetPhotos(photoIds);
  }

  /** The website saved the event, and may have switched face matching. */
  eventSaved(eventId: string): Promise<void> {
    return this.faces.followSetting(eventId);
  }
}
