import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import type { BravoEntity } from './bravo.entity';

type Owners = 'eventId' | 'photographerId';

@Injectable()
export class BravoRepository {
  constructor(private readonly db: Database) {}

  /** Undefined if its id is taken or its photo is unknown. */
  insert({ id, photoId, createdAt }: Omit<BravoEntity, Owners>) {
    return this.db.row<Pick<BravoEntity, Owners>>(sql`
      insert into bravos (id, photo_id, event_id, photographer_id, created_at)
      select ${id}, id, event_id, photographer_id, ${createdAt} from photos where id = ${photoId}
      on conflict do nothing returning event_id as "eventId", photographer_id as "photographerId"`);
  }
}
