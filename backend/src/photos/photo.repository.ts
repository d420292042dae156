import type { Photo } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { LinkSigner } from '../access/link-signer';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';

/** Of `photos p`. */
export const PHOTO_COLUMNS = sql`
  p.id, p.event_id as "eventId", p.number, p.photographer_id as "photographerId",
  p.bibs, p.tag_source as "tagSource", p.sold, p.likes, p.bravos, p.sha256, p.status, p.width, p.height,
  (select name from events where id = p.event_id) as "eventName"`;

/** Photos in their wire form. */
@Injectable()
export class PhotoRepository {
  constructor(
    private readonly db: Database,
    private readonly signer: LinkSigner,
  ) {}

  /** `clauses` follows `from photos p`: a where, an order and a limit. */
  list(clauses: Sql): Promise<Photo[]> {
    return this.read(sql`select ${PHOTO_COLUMNS} from photos p ${clauses}`);
  }

  /** `key` is a condition on `p` that an index answers. */
  async find(key: Sql): Promise<Photo | undefined> {
    const [photo] = await this.read(
      prepared`select ${PHOTO_COLUMNS} from photos p where ${key} limit 1`,
    );
    return photo;
  }

  byId(id: string): Promise<Photo | undefined> {
    return this.find(sql`p.id = ${id}`);
  }

  async get(id: string): Promise<Photo> {
    const photo = await this.byId(id);
    if (!photo) throw notFound('photo');
    return photo;
  }

  /** Not through the entity, which adds a quarter to the wait for each tile of a grid. */
  fileOf(id: string): Promise<{ fileKey: string } | undefined> {
    return this.db.row(
      sql`select file_key as "fileKey" from photos where id = ${id} and status <> 'deleted'`,
    );
  }

  /** Runs a statement that returns `PHOTO_COLUMNS`. */
  async read(statement: Sql): Promise<Photo[]> {
    const rows =
      await this.db.rows<Omit<Photo, 'url' | 'thumbnailUrl'>>(statement);
    return rows.map((row) => ({ ...row, ...this.signer.photoLinks(row.id) }));
  }
}
