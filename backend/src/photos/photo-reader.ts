import type { Photo } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { LinkSigner } from '../access/link-signer';
import { notFound } from '../common/api-error';
import { Database } from '../database/database';

/** Photos in their wire form. */
@Injectable()
export class PhotoReader {
  constructor(
    private readonly db: Database,
    private readonly signer: LinkSigner,
  ) {}

  /** `clauses` follows `from photos p`: a where, an order and a limit. */
  async list(clauses: Sql): Promise<Photo[]> {
    const rows = await this.db.rows<Omit<Photo, 'url' | 'thumbnailUrl'>>(sql`
      select p.id, p.event_id as "eventId", p.number, p.photographer_id as "photographerId",
        p.bibs, p.tag_source as "tagSource", p.sold, p.likes, p.bravos, p.sha256, p.status, p.width, p.height,
        (select name from events where id = p.event_id) as "eventName"
      from photos p ${clauses}`);
    return rows.map((row) => ({ ...row, ...this.signer.photoLinks(row.id) }));
  }

  async get(id: string): Promise<Photo> {
    const [photo] = await this.list(sql`where p.id = ${id}`);
    if (!photo) throw notFound('photo');
    return photo;
  }
}
