import type { StreetPhoto } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import sql from 'sql-template-tag';
import { LinkSigner } from '../access/link-signer';
import { Database } from '../database/database';
import { PhotoFiles } from '../photos/photo-files';
import type { PointDto } from './dto/position.dto';
import { PlanChanges } from './plan-changes';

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
    const rows = await this.db.rows<
      PointDto & { id: string; fileKey: string }
    >(sql`
      select id, lat, lng, file_key as "fileKey" from street_photos where event_id = ${eventId} order by id`);
    // Links name the file, so a replaced photo is never shown from a cache.
    return rows.map(({ fileKey, ...photo }) => ({
      ...photo,
      url: this.signer.sign(`/street-photos/${fileKey}/full`),
      thumbnailUrl: this.signer.sign(`/street-photos/${fileKey}/thumbnail`),
    }));
  }

  findFile(fileKey: string): Promise<{ fileKey: string } | undefined> {
    return this.db.row(
      sql`select file_key as "fileKey" from street_photos where file_key = ${fileKey} limit 1`,
    );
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
      const repeated = await this.db.row(sql`
        select from street_photos
        where event_id = ${eventId} and id = ${id} and lat = ${lat} and lng = ${lng} and sha256 = ${sha256}`);
      if (repeated) return;
      await this.replace(eventId, id, async () => {
        await this.changes.requireRoom(
          'street_photos',
          eventId,
          id,
          MAX_STREET_PHOTOS,
        );
        return this.db.run(
          sql`insert into street_photos values (${eventId}, ${id}, ${lat}, ${lng}, ${fileKey}, ${sha256})`,
        );
      });
    } finally {
      if (!(await this.findFile(fileKey))) await this.files.remove(fileKey);
    }
  }

  remove(eventId: string, id: string): Promise<void> {
    return this.replace(eventId, id);
  }

  /** The old file goes only once its row has. */
  private async replace(
    eventId: string,
    id: string,
    insert?: () => Promise<number>,
  ): Promise<void> {
    let old: { fileKey: string } | undefined;
    await this.changes.make(eventId, async () => {
      old = await this.db.row(sql`
        delete from street_photos where event_id = ${eventId} and id = ${id} returning file_key as "fileKey"`);
      return (await insert?.()) ?? old;
    });
    if (old) await this.files.retire(old.fileKey);
  }
}
