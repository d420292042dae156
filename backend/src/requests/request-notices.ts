import type { RequestNotice } from '@event-photo-sales/contract';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { log } from '../common/log';
import { Mailer } from '../mail/mailer';
import { Webhooks } from '../webhooks/webhooks';
import { decisionMail } from './decision-mail';
import { RequestsRepository } from './requests.repository';

/** Tells the runner and the website how a request stands. */
@Injectable()
export class RequestNotices implements OnApplicationBootstrap {
  /** Those that this installation has. */
  readonly ways: RequestNotice[] = [];

  constructor(
    private readonly requests: RequestsRepository,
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
    const facts = await this.requests.noticeFacts(id);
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
