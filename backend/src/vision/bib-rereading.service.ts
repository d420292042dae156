import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { logFailure } from '../common/log';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { Jobs, type Queue } from '../jobs/jobs';
import type { BibMark } from '../photos/bib-mark.entity';
import { PhotoFiles } from '../photos/photo-files';
import { PhotoLockRepository } from '../photos/photo-lock.repository';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { BibReadingRepository } from './bib-reading.repository';
import { ModelProcess } from './model-process';
import { PhotoToRereadEntity } from './photo-to-reread.entity';
import type { BibRead } from './vision-tasks';
import { readerMarks } from './weigh-reads';

/** How long to stand aside for new uploads before looking again. */
const YIELD_SECONDS = 2;

/** Release 0.1.0 kept no reads, so its photos are read once more when their start list changes. */
@Injectable()
export class BibRereadingService implements OnApplicationBootstrap {
  private readonly queue: Queue<object>;

  constructor(
    private readonly db: Database,
    private readonly waiting: BibReadingRepository,
    private readonly files: PhotoFiles,
    private readonly models: ModelProcess,
    private readonly tags: PhotoTagsService,
    private readonly locks: PhotoLockRepository,
    events: DomainEvents,
    jobs: Jobs,
  ) {
    events.on('photo.restored', () => this.resume());
    // Runs after the listener of `tags`, which is built first and locks the event's photos.
    events.on('startList.changed', async ({ eventId }) => {
      await this.waiting.markDueAgain(eventId);
      await this.resume();
    });
    this.queue = jobs.define(
      'reread-bibs',
      { policy: 'short', retryLimit: 5, retryDelay: 5, expireInSeconds: 300 },
      () => this.readNext(),
    );
  }

  /** Resumes at once what a kill interrupted, and tries again what failed. */
  async onApplicationBootstrap(): Promise<void> {
    await this.db.transaction(async () => {
      await this.db.em.nativeUpdate(
        PhotoToRereadEntity,
        { failed: true },
        { failed: false },
      );
      await this.resume();
    });
  }

  private async resume(): Promise<void> {
    if (await this.waiting.nextToReread())
      await this.queue.send({}, { singletonKey: randomUUID() });
  }

  /** One photo a job, and none while an upload waits to be read. */
  private async readNext(): Promise<void> {
    const photo = await this.waiting.nextToReread();
    if (!photo) return;
    const uploadsWait = await this.waiting.uploadsWait();
    if (!uploadsWait) {
      const read = async () =>
        this.models.run('bibs', await this.files.path(photo.fileKey, 'full'));
      const reads = await read()
        .catch(read)
        .catch((error) => void logFailure('Reading bibs again failed', error));
      await this.db.transaction(() => this.store(photo.id, reads));
    }
    // Only these follow-ups merge: a waiting job could run before a list is committed.
    await this.db.transaction(() =>
      this.queue.send(
        {},
        { singletonKey: 'next', startAfter: uploadsWait ? YIELD_SECONDS : 0 },
      ),
    );
  }

  private async store(photoId: string, reads?: BibRead[]): Promise<void> {
    const { em } = this.db;
    const [photo] = await this.locks.hold([photoId]);
    const due = await em.findOne(PhotoToRereadEntity, { photoId });
    if (!photo || !due) return;
    if (!reads) {
      await em.nativeUpdate(PhotoToRereadEntity, { photoId }, { failed: true });
      return;
    }
    await em.nativeDelete(PhotoToRereadEntity, { photoId });
    const marks = readerMarks(photoId, reads);
    const given = await this.givenAtFirst(photo.eventId, marks);
    await this.tags.settleInherited(photoId, given, due.byHand);
    await this.tags.announce(await this.tags.record(marks));
  }

  /** The bibs that the first reading gave the photo, under the start list of that time. */
  private async givenAtFirst(
    eventId: string,
    marks: BibMark[],
  ): Promise<number[]> {
    const listed = await this.waiting.listedAtFirst(
      eventId,
      marks.map(({ bib }) => bib),
    );
    return marks
      .filter(({ bib, verdict }) =>
        listed
          ? verdict !== 'doubtful' && listed.includes(bib)
          : verdict === 'sure',
      )
      .map(({ bib }) => bib);
  }
}
