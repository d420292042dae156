import {
  outcomeOfApproving,
  type RunnerRequest,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import { PhotoSalesService } from '../photos/photo-sales.service';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { APPROVABLE, PACK_ORDER_ID, TOPUP_IS_PAID } from './request-rules';

export type Claim = Pick<
  RunnerRequest,
  'id' | 'eventId' | 'photoId' | 'bib' | 'kind'
>;

interface Standing {
  approvable: boolean;
  packId: string | null;
  topup: boolean;
}

/** Gives an approved request what its runner has paid for. The caller has locked the request. */
@Injectable()
export class RequestGrants {
  constructor(
    private readonly db: Database,
    private readonly tags: PhotoTagsService,
    private readonly photoSales: PhotoSalesService,
    private readonly live: LiveLog,
  ) {}

  async grant({ id, eventId, photoId, bib, kind }: Claim): Promise<void> {
    // Held first, so that no deletion slips in after the check.
    const held = await this.photoSales.hold(eventId, [photoId]);
    const { approvable, packId, topup } = (await this.db.row<Standing>(sql`
      select ${APPROVABLE} as approvable, ${PACK_ORDER_ID} as "packId", ${TOPUP_IS_PAID} as topup
      from requests r join photos p on p.id = r.photo_id where r.id = ${id}`))!;
    if (!approvable)
      throw new ApiError(
        'conflict',
        'The photo is deleted, so this request can only be rejected',
      );
    const outcome = outcomeOfApproving(kind, { pack: !!packId, topup });
    await this.db.run(sql`
      update requests set outcome = ${outcome}, pack_order_id = ${outcome === 'added_to_pack' ? packId : null}
      where id = ${id}`);
    if (outcome !== 'tagged') {
      await this.photoSales.markSold(held);
      this.live.changed('photo', eventId, photoId);
    }
    await this.tags.add([photoId], bib);
  }
}
