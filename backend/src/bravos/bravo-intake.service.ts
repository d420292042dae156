import { Injectable } from '@nestjs/common';
import { unknownReference } from '../common/api-error';
import { Clock } from '../common/clock';
import { requireSame } from '../common/require-same';
import { Database } from '../database/database';
import { readCreatedAt } from '../ledger/amounts';
import { LedgerService } from '../ledger/ledger.service';
import { LiveLog } from '../live/live-log';
import { PhotoStateService } from '../photos/photo-state.service';
import { PhotoEntity } from '../photos/photo.entity';
import { BravoEntity } from './bravo.entity';
import type { PutBravoDto } from './dto/put-bravo.dto';

@Injectable()
export class BravoIntakeService {
  constructor(
    private readonly db: Database,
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
      const photo = await this.db.em.findOne(PhotoEntity, bravo.photoId);
      if (photo && (await this.store(bravo, photo))) return;
      const stored = await this.db.em.findOne(BravoEntity, id);
      if (!stored) throw unknownReference('photoId', bravo.photoId);
      requireSame('Bravo', stored, bravo);
    });
  }

  /** False if its id is taken. */
  private async store(
    { id, createdAt }: Pick<BravoEntity, 'id' | 'createdAt'>,
    { id: photoId, eventId, photographerId }: PhotoEntity,
  ): Promise<boolean> {
    const bravo = { id, photoId, eventId, photographerId, createdAt };
    if (!(await this.db.insertNew(BravoEntity, bravo))) return false;
    await this.state.count(photoId, 'bravos', 1);
    await this.ledger.countBravo(eventId, photographerId, createdAt);
    this.live.publish('bravo', eventId, id);
    return true;
  }
}
