import type { Photo } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import sql, { type Sql } from 'sql-template-tag';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { LiveLog } from '../live/live-log';
import { VisionTriggers } from '../vision/vision-triggers';
import { PhotoFiles, type StoredFile } from './photo-files';
import { PHOTO_COLUMNS, PhotoRepository } from './photo.repository';
import { PhotoTagsService } from './photo-tags.service';

interface Upload {
  eventId: string;
  photographerId: string;
  sha256: string;
  /** The original's, where the body is not the original. */
  imageKey?: string;
}

interface NewPhoto extends Upload {
  id: string;
  number?: number;
  /** Set where the website has read them already. */
  bibs?: number[];
}

@Injectable()
export class PhotoIntakeService {
  constructor(
    private readonly db: Database,
    private readonly files: PhotoFiles,
    private readonly reader: PhotoRepository,
    private readonly tags: PhotoTagsService,
    private readonly live: LiveLog,
    private readonly vision: VisionTriggers,
    private readonly clock: Clock,
  ) {}

  fromApp(upload: Upload, body: IncomingMessage): Promise<Photo> {
    const find = (key: Sql) =>
      this.reader.find(
        sql`p.event_id = ${upload.eventId} and ${key} and p.status <> 'deleted'`,
      );
    return this.store(
      { ...upload, id: randomUUID() },
      body,
      async () =>
        (await find(sql`p.sha256 = ${upload.sha256}`)) ??
        (upload.imageKey
          ? find(sql`p.image_key = ${upload.imageKey}`)
          : undefined),
    );
  }

  async requireEvent(id: string): Promise<void> {
    if (!(await this.db.row(prepared`select from events where id = ${id}`)))
      throw unknownReference('eventId', id);
  }

  /** Kept under the website's id even when its hash is known, since orders will name that id. */
  async fromWebsite(photo: NewPhoto, body: IncomingMessage): Promise<Photo> {
    const { id, eventId, photographerId, sha256, imageKey } = photo;
    await this.requireEvent(eventId);
    if (
      !(await this.db.row(
        prepared`select from users where id = ${photographerId}`,
      ))
    ) {
      throw unknownReference('photographerId', photographerId);
    }
    return this.store(photo, body, async () => {
      const stored = await this.reader.find(sql`p.id = ${id}`);
      if (!stored) return undefined;
      requireSame('Photo', stored, { id, eventId, photographerId, sha256 });
      // How a photo stored without a key gets one.
      if (imageKey)
        await this.db.run(
          sql`update photos set image_key = ${imageKey} where id = ${id} and image_key is null`,
        );
      return stored;
    });
  }

  private async store(
    photo: NewPhoto,
    body: IncomingMessage,
    findTwin: () => Promise<Photo | undefined>,
  ): Promise<Photo> {
    const known = await findTwin();
    if (known) return known;
    const file = await this.files.receive(body);
    let inserted = false;
    try {
      return await this.db.transaction(async () => {
        // One at a time per event: this settles simultaneous copies, and numbers them.
        await this.db.run(
          prepared`select from events where id = ${photo.eventId} for no key update`,
        );
        const twin = await findTwin();
        if (twin) return twin;
        const stored = await this.insert(photo, file);
        // The same id came in meanwhile, under another event's lock.
        if (!stored) return (await findTwin())!;
        await this.vision.photoStored(photo.id);
        this.live.changed('photo', photo.eventId, photo.id);
        // From here a failure may still have committed, so the file stays.
        inserted = true;
        return stored;
      });
    } finally {
      if (!inserted) await this.files.remove(file.fileKey);
    }
  }

  private async insert(
    { id, eventId, photographerId, sha256, imageKey, number, bibs }: NewPhoto,
    { fileKey, width, height, imageKey: keyOfBody }: StoredFile,
  ): Promise<Photo | undefined> {
    const [stored] = await this.reader.read(prepared`
      insert into photos as p
        (id, event_id, photographer_id, sha256, image_key, file_key, width, height, status, created_at, number)
      values (${id}, ${eventId}, ${photographerId}, ${sha256}, ${imageKey ?? keyOfBody}, ${fileKey}, ${width}, ${height},
        ${bibs ? 'online' : 'processing'}, ${new Date(this.clock.now())},
        coalesce(${number}, (select number + 1 from photos where event_id = ${eventId} order by photos.number desc limit 1), 1))
      on conflict (id) do nothing returning ${PHOTO_COLUMNS}`);
    if (!stored || !bibs?.length) return stored;
    await this.tags.record(
      bibs.map((bib) => ({
        photoId: id,
        bib,
        source: 'website',
        verdict: 'present',
      })),
    );
    return this.reader.get(id);
  }
}
