import { DAY_MS, DELETED_PHOTO_DAYS } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { PhotoFiles } from './photo-files';
import { PhotoLockRepository } from './photo-lock.repository';
import { PhotoEntity } from './photo.entity';

const BATCH = 200;

/** Removes the files of photos deleted long ago. The row stays, so a very late order is still taken. */
@Injectable()
export class PhotoPurgeService {
  constructor(
    private readonly db: Database,
    private readonly locks: PhotoLockRepository,
    private readonly files: PhotoFiles,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.define('purge-photos', { cron: '17 * * * *' }, () => this.purge());
  }

  async purge(): Promise<void> {
    const cutoff = new Date(this.clock.now() - DELETED_PHOTO_DAYS * DAY_MS);
    for (;;) {
      // Marked first, so that no order brings one back; the key is cleared last, so that a crash leaks no file.
      const photos = await this.locks.markPurged(cutoff, BATCH);
      if (!photos.length) return;
      for (const { fileKey } of photos) await this.files.retire(fileKey);
      await this.db.em.nativeUpdate(
        PhotoEntity,
        photos.map(({ id }) => id),
        { fileKey: '' },
      );
    }
  }
}
