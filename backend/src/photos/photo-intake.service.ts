import type { Photo } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { DomainEvents } from '../domain-events/domain-events';
import { EventEntity } from '../events/event.entity';
import { EventsRepository } from '../events/events.repository';
import { LiveLog } from '../live/live-log';
import { UserEntity } from '../users/user.entity';
import { PhotoFiles, type StoredFile } from './photo-files';
import {
  type NewPhoto,
  PhotoIntakeRepository,
  type ReadyPhoto,
  type Upload,
} from './photo-intake.repository';
import { PhotoTagsService } from './photo-tags.service';
import { PhotoEntity } from './photo.entity';
import { PhotoRepository } from './photo.repository';

@Injectable()
export class PhotoIntakeService {
  constructor(
    private readonly db: Database,
    private readonly files: PhotoFiles,
    private readonly intake: PhotoIntakeRepository,
    private readonly races: EventsRepository,
    private readonly photos: PhotoRepository,
    private readonly tags: PhotoTagsService,
    private readonly live: LiveLog,
    private readonly events: DomainEvents,
    private readonly clock: Clock,
  ) {}

  fromApp(upload: Upload, body: IncomingMessage): Promise<Photo> {
    return this.store({ ...upload, id: randomUUID() }, body, () =>
      this.intake.twinOf(upload),
    );
  }

  async requireEvent(id: string): Promise<void> {
    if (!(await this.db.em.count(EventEntity, id)))
      throw unknownReference('eventId', id);
  }

  /** Kept under the website's id even when its hash is known, since orders will name that id. */
  async fromWebsite(photo: NewPhoto, body: IncomingMessage): Promise<Photo> {
    const { id, eventId, photographerId, sha256, imageKey } = photo;
    await this.requireEvent(eventId);
    if (!(await this.db.em.count(UserEntity, photographerId)))
      throw unknownReference('photographerId', photographerId);
    return this.store(photo, body, async () => {
      const stored = await this.photos.byId(id);
      if (!stored) return undefined;
      requireSame('Photo', stored, { id, eventId, photographerId, sha256 });
      // How a photo stored without a key gets one.
      if (imageKey)
        await this.db.em.nativeUpdate(
          PhotoEntity,
          { id, imageKey: null },
          { imageKey },
        );
      return stored;
    });
  }

  /** In an open transaction, for photos whose files are drawn on demand. They are online at once, and not analysed. */
  async addWithoutUpload(
    eventId: string,
    photos: ReadyPhoto[],
    at: Date,
  ): Promise<void> {
    await this.intake.insertAll(eventId, photos, at);
    this.live.changed('photo', eventId);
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
        await this.races.hold(photo.eventId);
        const twin = await findTwin();
        if (twin) return twin;
        const stored = await this.insert(photo, file);
        // The same id came in meanwhile, under another event's lock.
        if (!stored) return (await findTwin())!;
        await this.events.emit('photo.stored', {
          eventId: photo.eventId,
          photoId: photo.id,
        });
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
    photo: NewPhoto,
    file: StoredFile,
  ): Promise<Photo | undefined> {
    const { id, bibs } = photo;
    const stored = await this.intake.insert(
      photo,
      file,
      new Date(this.clock.now()),
    );
    if (!stored || !bibs?.length) return stored;
    await this.tags.record(
      bibs.map((bib) => ({
        photoId: id,
        bib,
        source: 'website',
        verdict: 'present',
      })),
    );
    return this.photos.get(id);
  }
}
