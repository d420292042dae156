import { Injectable } from '@nestjs/common';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { readCreatedAt } from '../ledger/amounts';
import { LedgerService } from '../ledger/ledger.service';
import { LiveLog } from '../live/live-log';
import { PhotoStateService } from '../photos/photo-state.service';
import { BravoEntity } from './bravo.entity';
import { BravoRepository } from './bravo.repository';
import type { PutBravoDto } from './dto/put-bravo.dto';

@Injectable()
export class BravoIntakeService {
  constructor(
    private readonly db: Database,
    private readonly bravos: BravoRepository,
    private readonly state: PhotoStateService,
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
      const added = await this.bravos.insert(bravo);
      if (!added) {
        const stored = await this.db.em.findOne(BravoEntity, id);
        if (!stored) throw unknownReference('photoId', bravo.photoId);
        return requireSame('Bravo', stored, bravo);
      }
      const { eventId, photographerId } = added;
      await this.state.count(bravo.photoId, 'bravos', 1);
      await this.ledger.countBravo(eventId, photographerId, bravo.createdAt);
      this.live.publish('bravo', eventId, id);
    });
  }
}
