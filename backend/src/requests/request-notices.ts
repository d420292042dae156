import type { RequestNotice } from '@event-photo-sales/contract';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import sql from 'sql-template-tag';
import { log } from '../common/log';
import { Database } from '../database/database';
import { Mailer } from '../mail/mailer';
import { Webhooks } from '../webhooks/webhooks';
import { decisionMail, type MailFacts } from './decision-mail';

type Facts = MailFacts & {
  eventId: string;
  photoId: string;
  packOrderId: string | null;
};

/** Tells the runner and the website how a request stands. */
@Injectable()
export class RequestNotices implements OnApplicationBootstrap {
  /** Those that this installation has. */
  readonly ways: RequestNotice[] = [];

  constructor(
    private readonly db: Database,
    private readonly mailer: Mailer,
    private readonly webhooks: Webhooks,
  ) {
    if (mailer.sends) this.ways.push('mail');
    if (webhooks.sends) this.ways.push('website');
  }

  onApplicationBootstrap(): void {
    if (!this.ways.length)
      log.warn(
        'Runners are not told when their requests are decided. Set SMTP_URL and MAIL_FROM to mail them, or WEBHOOK_URL so that the website can',
      );
  }

  /** Queued with the open transaction, which it needs. */
  async send(
    id: string,
    news: 'approved' | 'rejected' | 'paid',
  ): Promise<void> {
    // A runner whose language nobody gave is written to in that of whoever decided.
    const facts = (await this.db.row<Facts>(sql`
      select r.event_id as "eventId", r.photo_id as "photoId", r.pack_order_id as "packOrderId", r.outcome,
        r.email, r.kind, r.bib, p.number as "photoNumber", e.name as "eventName", e.gallery_url as "galleryUrl",
        coalesce(
          r.locale,
          (select person.locale from runners, jsonb_to_recordset(people) as person (email text, locale text)
            where event_id = r.event_id and bib = r.bib and person.locale is not null
            order by person.email is distinct from r.email limit 1),
          (select locale from users where id = r.decided_by),
          'en') as locale
      from requests r join events e on e.id = r.event_id join photos p on p.id = r.photo_id
      where r.id = ${id}`))!;
    const { eventId, photoId, bib, kind, outcome, packOrderId } = facts;
    await this.mailer.send(decisionMail(facts));
    await this.webhooks.send(`request.${news}`, {
      eventId,
      photoId,
      requestId: id,
      bib,
      kind,
      outcome,
      packOrderId,
    });
  }
}
