import type {
  HashCheck,
  HashCheckReply,
  Photo,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import type { StoredFile } from './photo-files';
import type { PhotoEntity } from './photo.entity';
import { PHOTO_COLUMNS, PhotoRepository } from './photo.repository';

export interface Upload {
  eventId: string;
  photographerId: string;
  sha256: string;
  /** The original's, where the body is not the original. */
  imageKey?: string;
}

export interface NewPhoto extends Upload {
  id: string;
  number?: number;
  /** Set where the website has read them already. */
  bibs?: number[];
}

export type ReadyPhoto = Pick<
  PhotoEntity,
  'id' | 'photographerId' | 'number' | 'sha256' | 'fileKey' | 'width' | 'height'
> & { likes: number };

@Injectable()
export class PhotoIntakeRepository {
  constructor(
    private readonly db: Database,
    private readonly photos: PhotoRepository,
  ) {}

  /** Tells which photos a race has already, before they are sent. */
  async check(
    eventId: string,
    { hashes, imageKeys }: HashCheck,
  ): Promise<HashCheckReply> {
    return {
      online: await this.known(eventId, sql`sha256`, hashes),
      onlineImageKeys:
        imageKeys && (await this.known(eventId, sql`image_key`, imageKeys)),
    };
  }

  async twinOf({
    eventId,
    sha256,
    imageKey,
  }: Upload): Promise<Photo | undefined> {
    const find = (key: Sql) =>
      this.photos.find(
        sql`p.event_id = ${eventId} and ${key} and p.status <> 'deleted'`,
      );
    return (
      (await find(sql`p.sha256 = ${sha256}`)) ??
      (imageKey ? find(sql`p.image_key = ${imageKey}`) : undefined)
    );
  }

  /** Undefined if its id is taken. */
  async insert(
    { id, eventId, photographerId, sha256, imageKey, number, bibs }: NewPhoto,
    { fileKey, width, height, imageKey: keyOfBody }: StoredFile,
    at: Date,
  ): Promise<Photo | undefined> {
    const [stored] = await this.photos.read(prepared`
      insert into photos as p
        (id, event_id, photographer_id, sha256, image_key, file_key, width, height, status, created_at, number)
      values (${id}, ${eventId}, ${photographerId}, ${sha256}, ${imageKey ?? keyOfBody}, ${fileKey}, ${width}, ${height},
        ${bibs ? 'online' : 'processing'}, ${at},
        coalesce(${number}, (select number + 1 from photos where event_id = ${eventId} order by photos.number desc limit 1), 1))
      on conflict (id) do nothing returning ${PHOTO_COLUMNS}`);
    return stored;
  }

  async insertAll(
    eventId: string,
    photos: ReadyPhoto[],
    at: Date,
  ): Promise<void> {
    await this.db.run(sql`
      insert into photos (event_id, status, created_at, id, photographer_id, number, sha256, file_key, width, height, likes)
      select ${eventId}, 'online', ${at}, * from json_to_recordset(${JSON.stringify(photos)}) as (
        id text, "photographerId" text, number integer, sha256 text, "fileKey" text, width integer, height integer, likes integer)`);
  }

  private async known(
    eventId: string,
    column: Sql,
    keys: string[],
  ): Promise<string[]> {
    const rows = await this.db.rows<{ key: string }>(sql`
      select distinct ${column} as key from photos
      where event_id = ${eventId} and ${column} = any(${keys}) and status <> 'deleted'`);
    return rows.map((row) => row.key);
  }
}
