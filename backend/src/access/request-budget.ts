import { MINUTE_MS } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../common/api-error';
import { countOf } from '../common/count-of';
import { Settings } from '../settings/settings';

/** Stops one runaway session from taking the whole process. The website is never counted. */
@Injectable()
export class RequestBudget {
  private readonly minutes = new LRUCache<string, { used: number }>({
    max: 50_000,
    ttl: MINUTE_MS,
    memoMethod: () => ({ used: 0 }),
  });

  constructor(private readonly settings: Settings) {}

  spend(sessionId: string): void {
    const limit = this.settings.REQUESTS_PER_MINUTE;
    if (++this.minutes.memo(sessionId).used <= limit) return;
    const seconds = Math.max(
      1,
      Math.ceil(this.minutes.getRemainingTTL(sessionId) / 1000),
    );
    throw new ApiError(
      'too_many_requests',
      `Over ${countOf(limit, 'request')} a minute. Wait ${seconds} s`,
      seconds,
    );
  }
}
