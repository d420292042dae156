import type { HashCheck, HashCheckReply } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Database } from '../database/database';

/** Tells which photos a race has already, before they are sent. */
@Injectable()
export class PhotoIntakeRepository {
  constructor(private readonly db: Database) {}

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
