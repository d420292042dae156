import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { readCreatedAt } from '../ledger/amounts';
import { LedgerService } from '../ledger/ledger.service';
import { LiveLog } from '../live/live-log';
import type { PutBravoDto } from './dto/put-bravo.dto';

@Injectable()
export class BravoIntakeService {
  constructor(
    private readonly db: Database,
    private readonly ledger: LedgerService,
    private readonly live: LiveLog,
    private readonly clock: Clock,
  ) {}

  async put(id: string, dto: PutBravoDto): Promise<void> {
    const bravo = {
      id,
      photoId: dto.photoId,
      createdAt: readCreatedAt(dto.createdAt, this.clock.now()),
    };
    await this.db.transaction(async () => {
      const photo = await this.db.row<{
        eventId: string;
        photographerId: string;
      }>(sql`
        with bravo as (
          insert into bravos (id, photo_id, event_id, photographer_id, created_at)
          select ${id}, id, event_id, photographer_id, ${bravo.createdAt} from photos where id = ${bravo.photoId}
          on conflict do nothing returning photo_id
        )
        update photos set bravos = bravos + 1 where id = (select photo_id from bravo)
        returning event_id as "eventId", photographer_id as "photographerId"`);
      if (!photo) {
        const stored = await this.db.row<typeof bravo>(sql`
          select id, photo_id as "photoId", created_at as "createdAt" from bravos where id = ${id}`);
        if (!stored) throw unknownReference('photoId', bravo.photoId);
        return requireSame('Bravo', stored, bravo);
      }
      await this.ledger.countBravo(
        photo.eventId,
        photo.photographerId,
        bravo.createdAt,
      );
      this.live.publish('bravo', photo.eventId, id);
    });
  }
}
