import type { Photo } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import sql from 'sql-template-tag';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { LiveLog } from '../live/live-log';
import { VisionTriggers } from '../vision/vision-triggers';
import { PhotoFiles, type StoredFile } from './photo-files';
import { PHOTO_COLUMNS, PhotoReader } from './photo-reader';
import { PhotoTagsService } from './photo-tags.service';

interface Upload {
  eventId: string;
  photographerId: string;
  sha256: string;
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
    private readonly reader: PhotoReader,
    private readonly tags: PhotoTagsService,
    private readonly live: LiveLog,
    private readonly vision: VisionTriggers,
    private readonly clock: Clock,
  ) {}

  async knownHashes(eventId: string, hashes: string[]): Promise<string[]> {
    const rows = await this.db.rows<{ sha256: string }>(sql`
      select distinct sha256 from photos
      where event_id = ${eventId} and sha256 = any(${hashes}) and status <> 'deleted'`);
    return rows.map((row) => row.sha256);
  }

  fromApp(upload: Upload, body: IncomingMessage): Promise<Photo> {
    return this.store({ ...upload, id: randomUUID() }, body, () =>
      this.reader.find(sql`
        p.event_id = ${upload.eventId} and p.sha256 = ${upload.sha256} and p.status <> 'deleted'`),
    );
  }

  /** Kept under the website's id even when its hash is known, since orders will name that id. */
  async fromWebsite(photo: NewPhoto, body: IncomingMessage): Promise<Photo> {
    const { id, eventId, photographerId, sha256 } = photo;
    if (
      !(await this.db.row(prepared`select from events where id = ${eventId}`))
    )
      throw unknownReference('eventId', eventId);
    if (
      !(await this.db.row(
        prepared`select from users where id = ${photographerId}`,
      ))
    ) {
      throw unknownReference('photographerId', photographerId);
    }
    return this.store(photo, body, async () => {
      const stored = await this.reader.find(sql`p.id = ${id}`);
      if (stored)
        requireSame('Photo', stored, { id, eventId, photographerId, sha256 });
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
    { id, eventId, photographerId, sha256, number, bibs }: NewPhoto,
    { fileKey, width, height }: StoredFile,
  ): Promise<Photo | undefined> {
    const [stored] = await this.reader.read(prepared`
      insert into photos as p
        (id, event_id, photographer_id, sha256, file_key, width, height, status, created_at, number)
      values (${id}, ${eventId}, ${photographerId}, ${sha256}, ${fileKey}, ${width}, ${height},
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
