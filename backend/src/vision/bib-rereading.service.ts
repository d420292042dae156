import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { logFailure } from '../common/log';
import { Database } from '../database/database';
import { Jobs, type Queue } from '../jobs/jobs';
import type { BibMark } from '../photos/bib-rule';
import { PhotoFiles } from '../photos/photo-files';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { ModelProcess } from './model-process';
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
    private readonly files: PhotoFiles,
    private readonly models: ModelProcess,
    private readonly tags: PhotoTagsService,
    jobs: Jobs,
  ) {
    this.queue = jobs.define(
      'reread-bibs',
      { policy: 'short', retryLimit: 5, retryDelay: 5, expireInSeconds: 300 },
      () => this.readNext(),
    );
  }

  /** Resumes at once what a kill interrupted, and tries again what failed. */
  async onApplicationBootstrap(): Promise<void> {
    await this.db.transaction(async () => {
      await this.db.run(
        sql`update photos_to_reread set failed = false where failed`,
      );
      await this.resume();
    });
  }

  /** In the transaction that changed the event's start list. */
  async request(eventId: string): Promise<void> {
    await this.db.run(sql`
      update photos_to_reread set due_at = now(), failed = false
      where photo_id = any(array(select id from photos where event_id = ${eventId}))`);
    await this.resume();
  }

  /** In an open transaction. */
  async resume(): Promise<void> {
    if (await this.next())
      await this.queue.send({}, { singletonKey: randomUUID() });
  }

  /** The latest change first: it is likeliest to be today's race. */
  private next(): Promise<{ id: string; fileKey: string } | undefined> {
    return this.db.row(sql`
      select id, file_key as "fileKey" from photos_to_reread join photos on id = photo_id
      where due_at is not null and not failed and status <> 'deleted'
      order by due_at desc limit 1`);
  }

  /** One photo a job, and none while an upload waits to be read. */
  private async readNext(): Promise<void> {
    const photo = await this.next();
    if (!photo) return;
    const uploadsWait = await this.db.row(sql`
      select from unread_photos join photos on id = photo_id where status = 'processing' limit 1`);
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
    await this.db.run(
      sql`select from photos where id = ${photoId} for no key update`,
    );
    if (!reads) {
      await this.db.run(
        sql`update photos_to_reread set failed = true where photo_id = ${photoId}`,
      );
      return;
    }
    const due = await this.db.row<{ byHand: boolean }>(
      sql`delete from photos_to_reread where photo_id = ${photoId} returning by_hand as "byHand"`,
    );
    if (!due) return;
    const marks = readerMarks(photoId, reads);
    const given = await this.givenAtFirst(photoId, marks);
    // Of those, a person removed the ones that are gone. Any other inherited bib came from the website, and stays.
    await this.db.run(
      due.byHand
        ? sql`
          insert into bib_marks (photo_id, bib, source, verdict)
          select ${photoId}, unnest(${given}::integer[]), 'hand', 'absent' on conflict do nothing`
        : sql`
          delete from bib_marks where photo_id = ${photoId} and source = 'inherited' and bib = any(${given})`,
    );
    await this.tags.announce(await this.tags.record(marks));
  }

  /** The bibs that the first reading gave the photo, under the start list of that time. */
  private async givenAtFirst(
    photoId: string,
    marks: BibMark[],
  ): Promise<number[]> {
    const list = await this.db.row<{ listed: number[] }>(sql`
      select array(select bib from unnest(${marks.map(({ bib }) => bib)}::integer[]) bib where bib = any(l.bibs)) as listed
      from inherited_start_lists l join photos p using (event_id) where p.id = ${photoId}`);
    return marks
      .filter(({ bib, verdict }) =>
        list
          ? verdict !== 'doubtful' && list.listed.includes(bib)
          : verdict === 'sure',
      )
      .map(({ bib }) => bib);
  }
}
