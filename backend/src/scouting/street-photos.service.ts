import type { StreetPhoto } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { LinkSigner } from '../access/link-signer';
import { Database } from '../database/database';
import { PhotoFiles } from '../photos/photo-files';
import type { PointDto } from './dto/position.dto';
import { PlanChanges } from './plan-changes';
import { StreetPhotoEntity } from './street-photo.entity';

const MAX_STREET_PHOTOS = 1_000;

@Injectable()
export class StreetPhotosService {
  constructor(
    private readonly db: Database,
    private readonly files: PhotoFiles,
    private readonly signer: LinkSigner,
    private readonly changes: PlanChanges,
  ) {}

  async list(eventId: string): Promise<StreetPhoto[]> {
    const photos = await this.db.em.find(
      StreetPhotoEntity,
      { eventId },
      { orderBy: { id: 'asc' } },
    );
    // Links name the file, so a replaced photo is never shown from a cache.
    return photos.map(({ id, lat, lng, fileKey }) => ({
      id,
      lat,
      lng,
      url: this.signer.sign(`/street-photos/${fileKey}/full`),
      thumbnailUrl: this.signer.sign(`/street-photos/${fileKey}/thumbnail`),
    }));
  }

  findFile(fileKey: string): Promise<StreetPhotoEntity | null> {
    return this.db.em.findOne(StreetPhotoEntity, { fileKey });
  }

  async put(
    eventId: string,
    id: string,
    { lat, lng }: PointDto,
    body: IncomingMessage,
  ): Promise<void> {
    const { fileKey } = await this.files.receive(body);
    try {
      const sha256 = createHash('sha256')
        .update(await readFile(await this.files.path(fileKey, 'full')))
        .digest('hex');
      const photo = { eventId, id, lat, lng, sha256 };
      const repeated = await this.db.em.count(StreetPhotoEntity, photo);
      if (!repeated) await this.place({ ...photo, fileKey });
    } finally {
      if (!(await this.findFile(fileKey))) await this.files.remove(fileKey);
    }
  }

  /** For a photo whose files can be served already. */
  place(photo: StreetPhotoEntity): Promise<void> {
    return this.replace(photo.eventId, photo.id, photo);
  }

  remove(eventId: string, id: string): Promise<void> {
    return this.replace(eventId, id);
  }

  /** The old file goes only once its row has. */
  private async replace(
    eventId: string,
    id: string,
    photo?: StreetPhotoEntity,
  ): Promise<void> {
    let oldFile: string | undefined;
    await this.changes.make(eventId, async () => {
      const { em } = this.db;
      oldFile = (await em.findOne(StreetPhotoEntity, { eventId, id }))?.fileKey;
      const removed = await em.nativeDelete(StreetPhotoEntity, { eventId, id });
      if (!photo) return removed;
      await this.changes.requireRoom(
        'street photos',
        eventId,
        [id],
        MAX_STREET_PHOTOS,
      );
      await em.insert(StreetPhotoEntity, photo);
      return true;
    });
    if (oldFile) await this.files.retire(oldFile);
  }
}
