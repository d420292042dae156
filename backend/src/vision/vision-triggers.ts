import { Injectable } from '@nestjs/common';

/** What other features tell photo analysis, inside their own transaction. */
@Injectable()
export class VisionTriggers {
  /** A new photo, or a deleted one that an order brought back. */
  async photoStored(_photoId: string): Promise<void> {}

  async photosDeleted(_photoIds: string[]): Promise<void> {}

  /** The website saved the event, and may have switched face matching. */
  async eventSaved(_eventId: string): Promise<void> {}
}
