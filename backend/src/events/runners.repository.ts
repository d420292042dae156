import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import type { BibPeople } from './people-by-bib';

/** Whole start lists, which are too long to pass through entities. */
@Injectable()
export class RunnersRepository {
  constructor(private readonly db: Database) {}

  of(eventId: string): Promise<BibPeople[]> {
    return this.db.rows(
      sql`select bib, people from runners where event_id = ${eventId} order by bib`,
    );
  }

  /** For an event that the open transaction holds. False if its bibs are as they were. */
  async replace(eventId: string, rows: BibPeople[]): Promise<boolean> {
    await this.db.run(sql`delete from runners where event_id = ${eventId}`);
    await this.db.run(sql`
      insert into runners (event_id, bib, people)
      select ${eventId}, * from jsonb_to_recordset(${JSON.stringify(rows)}) as (bib integer, people jsonb)`);
    return !!(await this.db.run(sql`
      update events set start_list_digest = digest from start_list_digest(${eventId}) digest
      where id = ${eventId} and start_list_digest is distinct from digest`));
  }
}
