import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { log } from '../common/log';
import { OperatorError } from '../common/operator-error';
import { Jobs, type Queue } from '../jobs/jobs';
import { Settings } from '../settings/settings';
import { bySmtp, toFolder } from './mail-delivery';
import { MailSettings } from './mail-settings';

/** Plain text only, so nothing that a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

type QueuedMail = Mail & { id: string };

// With waits that settle at five to ten minutes, the tries last two to three days.
const QUEUE = {
  concurrency: 2,
  retryLimit: 500,
  retryDelay: 1,
  retryBackoff: true,
  expireInSeconds: 300,
};

@Injectable()
export class Mailer {
  /** False when mail is only written to a folder. */
  readonly sends: boolean;
  private readonly queue: Queue<QueuedMail>;

  constructor(
    { SMTP_URL, MAIL_FROM }: MailSettings,
    { DATA_DIR }: Settings,
    jobs: Jobs,
  ) {
    if (SMTP_URL && !MAIL_FROM)
      throw new OperatorError('Bad setting: SMTP_URL needs a MAIL_FROM');
    this.sends = !!SMTP_URL;
    const folder = resolve(DATA_DIR, 'mail');
    if (!SMTP_URL)
      log.info(
        `SMTP_URL is not set: mail is written to ${folder}, not sent. Set SMTP_URL and MAIL_FROM to send it`,
      );
    const deliver = SMTP_URL ? bySmtp(SMTP_URL) : toFolder(folder);
    const from = MAIL_FROM ?? 'no-reply@localhost';
    const domain = /@([^@>]+)>?$/.exec(from)![1];
    this.queue = jobs.define<QueuedMail>(
      'mail',
      QUEUE,
      ({ id, to, ...words }) =>
        deliver(id, {
          ...words,
          from,
          to: { name: '', address: to },
          // The same on every try, so that a mailbox can drop a repeat.
          messageId: `<${id}@${domain}>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
        }),
    );
  }

  /** Queued with the open transaction, which it needs. */
  send(mail: Mail): Promise<void> {
    return this.queue.send({ ...mail, id: randomUUID() });
  }
}
