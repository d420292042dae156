import type { Role } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { Books } from './books';

@Injectable()
export class BooksService {
  constructor(private readonly db: Database) {}

  async of(userId: string): Promise<Books> {
    const rows = await this.db.rows<{ role: Role; ids: string[] }>(sql`
      select role, json_agg(event_id) as ids from members where user_id = ${userId} group by role`);
    const organized = rows.find((row) => row.role === 'organizer')?.ids ?? [];
    return new Books(
      userId,
      organized,
      rows.flatMap((row) => row.ids),
    );
  }
}
