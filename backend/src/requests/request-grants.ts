import { outcomeOfApproving } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import { PhotoSalesService } from '../photos/photo-sales.service';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { type Claim, RequestEntity } from './request.entity';
import { RequestsRepository } from './requests.repository';

/** Gives an approved request what its runner has paid for. The caller has locked the request. */
@Injectable()
export class RequestGrants {
  constructor(
    private readonly db: Database,
    private readonly requests: RequestsRepository,
    private readonly tags: PhotoTagsService,
    private readonly photoSales: PhotoSalesService,
    private readonly live: LiveLog,
  ) {}

  async grant({ id, eventId, photoId, bib, kind }: Claim): Promise<void> {
    // Held first, so that no deletion slips in after the check.
    const held = await this.photoSales.hold(eventId, [photoId]);
    const { approvable, packId, topup } = await this.requests.standing(id);
    if (!approvable)
      throw new ApiError(
        'conflict',
        'The photo is deleted, so this request can only be rejected',
      );
    const outcome = outcomeOfApproving(kind, { pack: !!packId, topup });
    const packOrderId = outcome === 'added_to_pack' ? packId : null;
    await this.db.em.nativeUpdate(RequestEntity, id, { outcome, packOrderId });
    if (outcome !== 'tagged') {
      await this.photoSales.markSold(held);
      this.live.changed('photo', eventId, photoId);
    }
    await this.tags.add([photoId], bib);
  }
}
