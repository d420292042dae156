import {
  toInstant,
  type WebhookData,
  type WebhookMessage,
  type WebhookType,
} from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { Clock } from '../common/clock';
import { isDemoId } from '../common/demo-ids';
import { log } from '../common/log';
import { Jobs, type Queue } from '../jobs/jobs';
import { Secrets } from '../settings/secrets';
import { WebhookSettings } from './webhook-settings';

const TIMEOUT_MS = 10_000;

interface Delivery {
  id: string;
  body: string;
}

/** Tells the website of changes made in the app, as Standard Webhooks. */
@Injectable()
export class Webhooks {
  private readonly queue?: Queue<Delivery>;

  constructor(
    { WEBHOOK_URL, WEBHOOK_SECRET }: WebhookSettings,
    secrets: Secrets,
    jobs: Jobs,
    private readonly clock: Clock,
  ) {
    if (!WEBHOOK_URL) {
      log.info(
        'WEBHOOK_URL is not set: set it to tell the website of changes made in the app',
      );
      return;
    }
    const signer = new Webhook(
      WEBHOOK_SECRET ?? secrets.text('webhook-secret'),
    );
    const options = {
      concurrency: 4,
      retryLimit: 1_000_000,
      retentionMinutes: 365 * 24 * 60,
      retryDelay: 1,
      retryBackoff: true,
      expireInSeconds: 30,
    };
    this.queue = jobs.define<Delivery>('webhook', options, (delivery) =>
      deliver(WEBHOOK_URL, signer, delivery),
    );
  }

  get sends(): boolean {
    return !!this.queue;
  }

  /** Queued with the open transaction, which it needs. The demo's events tell nobody. */
  send<Type extends WebhookType>(
    type: Type,
    data: WebhookData[Type],
  ): Promise<void> {
    return this.sendAll(type, [data]);
  }

  /** One webhook for each. */
  async sendAll<Type extends WebhookType>(
    type: Type,
    all: WebhookData[Type][],
  ): Promise<void> {
    const timestamp = toInstant(this.clock.now());
    await this.queue?.sendAll(
      all
        .filter(({ eventId }) => !isDemoId(eventId))
        .map((data) => ({
          id: `msg_${randomUUID()}`,
          body: JSON.stringify({
            type,
            timestamp,
            data,
          } satisfies WebhookMessage),
        })),
    );
  }
}

async function deliver(
  url: string,
  signer: Webhook,
  { id, body }: Delivery,
): Promise<void> {
  const now = new Date();
  const response = await fetch(url, {
    method: 'POST',
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': signer.sign(id, now, body),
    },
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The website answered ${response.status}`);
}
