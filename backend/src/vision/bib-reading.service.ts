import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { Jobs, type Queue } from '../jobs/jobs';
import { LiveLog } from '../live/live-log';
import type { TaggedPhoto } from '../photos/bib-rule';
import { PhotoFiles } from '../photos/photo-files';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { Webhooks } from '../webhooks/webhooks';
import { ModelProcess } from './model-process';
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
    private readonly files: PhotoFiles,
    private readonly models: ModelProcess,
    private readonly tags: PhotoTagsService,
    private readonly live: LiveLog,
    private readonly webhooks: Webhooks,
    jobs: Jobs,
  ) {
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
      const photos = await this.db.rows<{ id: string }>(sql`
        select id from unread_photos join photos on id = photo_id
        where status <> 'deleted' order by created_at`);
      for (const { id } of photos) await this.send(id);
    });
  }

  /** In the transaction that stores or restores the photo. One that was read is left alone. */
  async request(photoId: string): Promise<void> {
    const unread = await this.db.run(prepared`
      insert into unread_photos
      select id from photos
      where id = ${photoId} and (status = 'processing' or exists (select from unread_photos where photo_id = id))
      on conflict (photo_id) do update set photo_id = excluded.photo_id`);
    if (unread) await this.send(photoId);
  }

  private send(photoId: string): Promise<void> {
    return this.queue.send({ photoId }, { singletonKey: photoId });
  }

  private async read(photoId: string): Promise<void> {
    const photo = await this.db.row<{ fileKey: string }>(sql`
      select file_key as "fileKey" from unread_photos join photos on id = photo_id
      where id = ${photoId} and status <> 'deleted'`);
    if (!photo) return;
    const path = await this.files.path(photo.fileKey, 'full');
    await this.publish(photoId, await this.models.run('bibs', path));
  }

  /** Without `reads`, the photo goes online and stays unread. */
  private publish(photoId: string, reads?: BibRead[]): Promise<void> {
    return this.db.transaction(async () => {
      const photo = await this.db.row<{ eventId: string; status: string }>(sql`
        select event_id as "eventId", status from photos
        where id = ${photoId} and status <> 'deleted' for no key update`);
      if (!photo) return;
      const { eventId, status } = photo;
      const tagged = reads ? await this.tag(photoId, reads) : [];
      if (status === 'online') return this.tags.announce(tagged);
      const stored = await this.db.row<{ bibs: number[] }>(sql`
        update photos set status = 'online' where id = ${photoId} returning bibs`);
      await this.webhooks.send('photo.online', {
        eventId,
        photoId,
        ...stored!,
      });
      this.live.publish('online', eventId, photoId);
    });
  }

  private async tag(photoId: string, reads: BibRead[]): Promise<TaggedPhoto[]> {
    const unread = await this.db.run(
      sql`delete from unread_photos where photo_id = ${photoId}`,
    );
    return unread ? this.tags.record(readerMarks(photoId, reads)) : [];
  }
}
