import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { Jobs, type Queue } from '../jobs/jobs';
import type { TaggedPhoto } from '../photos/bib-rule.repository';
import { PhotoFiles } from '../photos/photo-files';
import { PhotoLockRepository } from '../photos/photo-lock.repository';
import { PhotoStateService } from '../photos/photo-state.service';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { BibReadingRepository } from './bib-reading.repository';
import { ModelProcess } from './model-process';
import { UnreadPhotoEntity } from './unread-photo.entity';
import type { BibRead } from './vision-tasks';
import { readerMarks } from './weigh-reads';

interface Reading {
  photoId: string;
}

/** Takes a photo from "processing" to "online", with its bibs if they can be read. */
@Injectable()
export class BibReadingService implements OnApplicationBootstrap {
  private readonly queue: Queue<Reading>;

  constructor(
    private readonly db: Database,
    private readonly waiting: BibReadingRepository,
    private readonly files: PhotoFiles,
    private readonly models: ModelProcess,
    private readonly tags: PhotoTagsService,
    private readonly locks: PhotoLockRepository,
    private readonly state: PhotoStateService,
    events: DomainEvents,
    jobs: Jobs,
  ) {
    events.on('photo.stored', ({ photoId }) => this.request(photoId));
    events.on('photo.restored', ({ photoId }) => this.request(photoId));
    const deadLetter = 'publish-unread';
    jobs.define<Reading>(
      deadLetter,
      { retryLimit: 20, retryDelay: 5, expireInSeconds: 60 },
      ({ photoId }) => this.publish(photoId),
    );
    this.queue = jobs.define<Reading>(
      'read-bibs',
      {
        policy: 'short',
        retryLimit: 2,
        retryDelay: 1,
        expireInSeconds: 300,
        deadLetter,
      },
      ({ photoId }) => this.read(photoId),
    );
  }

  /** Resumes at once what a kill interrupted, and tries again what could not be read. */
  async onApplicationBootstrap(): Promise<void> {
    await this.db.transaction(async () => {
      for (const { id } of await this.waiting.unread()) await this.send(id);
    });
  }

  private async request(photoId: string): Promise<void> {
    if (await this.waiting.markUnread(photoId)) await this.send(photoId);
  }

  private send(photoId: string): Promise<void> {
    return this.queue.send({ photoId }, { singletonKey: photoId });
  }

  private async read(photoId: string): Promise<void> {
    const [photo] = await this.waiting.unread(photoId);
    if (!photo) return;
    const path = await this.files.path(photo.fileKey, 'full');
    await this.publish(photoId, await this.models.run('bibs', path));
  }

  /** Without `reads`, the photo goes online and stays unread. */
  private publish(photoId: string, reads?: BibRead[]): Promise<void> {
    return this.db.transaction(async () => {
      const [photo] = await this.locks.hold([photoId]);
      if (!photo || photo.status === 'deleted') return;
      const tagged = reads ? await this.tag(photoId, reads) : [];
      if (photo.status === 'online') return this.tags.announce(tagged);
      await this.state.markOnline({
        ...photo,
        bibs: tagged[0]?.bibs ?? photo.bibs,
      });
    });
  }

  private async tag(photoId: string, reads: BibRead[]): Promise<TaggedPhoto[]> {
    const unread = await this.db.em.nativeDelete(UnreadPhotoEntity, {
      photoId,
    });
    return unread ? this.tags.record(readerMarks(photoId, reads)) : [];
  }
}
