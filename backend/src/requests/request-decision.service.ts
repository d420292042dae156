import type {
  RequestDecision,
  RunnerRequest,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { ApiError } from '../common/api-error';
import { Database } from '../database/database';
import { LiveLog } from '../live/live-log';
import { Mailer } from '../mail/mailer';
import { PhotoSalesService } from '../photos/photo-sales.service';
import { PhotoTagsService } from '../photos/photo-tags.service';
import { Webhooks } from '../webhooks/webhooks';
import { decisionMail, type MailFacts } from './decision-mail';
import { RequestReader } from './request-reader';
import { PACK_ORDER_ID } from './request-rules';

@Injectable()
export class RequestDecisionService {
  constructor(
    private readonly db: Database,
    private readonly reader: RequestReader,
    private readonly tags: PhotoTagsService,
    private readonly photoSales: PhotoSalesService,
    private readonly mailer: Mailer,
    private readonly webhooks: Webhooks,
    private readonly live: LiveLog,
  ) {}

  decide(
    id: string,
    decision: RequestDecision,
    userId: string,
  ): Promise<RunnerRequest> {
    return this.db.transaction(async () => {
      // A simultaneous decision waits here, then finds the request no longer pending.
      const claim = await this.db.row<
        Pick<RunnerRequest, 'eventId' | 'photoId'>
      >(sql`
        update requests set state = ${decision} where id = ${id} and state = 'pending'
        returning event_id as "eventId", photo_id as "photoId"`);
      if (!claim) throw new ApiError('already_handled', 'Already handled');
      if (decision === 'approved') await this.grant(id, claim);

      const request = await this.reader.get(id);
      const { bib, kind, packOrderId } = request;
      await this.mailer.send(
        decisionMail(decision, await this.mailFacts(id, userId)),
      );
      await this.webhooks.send(`request.${decision}`, {
        ...claim,
        requestId: id,
        bib,
        kind,
        packOrderId,
      });
      this.live.changed('request', claim.eventId, id);
      return request;
    });
  }

  private async grant(
    id: string,
    { eventId, photoId }: Pick<RunnerRequest, 'eventId' | 'photoId'>,
  ): Promise<void> {
    // Held first, so that no deletion slips in after the check.
    const held = await this.photoSales.hold(eventId, [photoId]);
    const { approvable, kind, bib } = await this.reader.get(id);
    if (!approvable)
      throw new ApiError(
        'conflict',
        'The photo is deleted, so this request can only be rejected',
      );
    if (kind === 'add_to_pack') {
      await this.db.run(
        sql`update requests r set pack_order_id = ${PACK_ORDER_ID} where id = ${id}`,
      );
      await this.photoSales.markSold(held);
      this.live.changed('photo', eventId, photoId);
    }
    await this.tags.add([photoId], bib);
  }

  /** A runner whose language nobody gave is written to in that of whoever decided. */
  private async mailFacts(id: string, userId: string): Promise<MailFacts> {
    const facts = await this.db.row<MailFacts>(sql`
      select r.email, r.kind, r.bib, p.number as "photoNumber", e.name as "eventName", e.gallery_url as "galleryUrl",
        coalesce(
          r.locale,
          (select person.locale from runners, jsonb_to_recordset(people) as person (email text, locale text)
            where event_id = r.event_id and bib = r.bib and person.locale is not null
            order by person.email is distinct from r.email limit 1),
          (select locale from users where id = ${userId})) as locale
      from requests r join events e on e.id = r.event_id join photos p on p.id = r.photo_id
      where r.id = ${id}`);
    return facts!;
  }
}
