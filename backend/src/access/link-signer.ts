import { DAY_MS, type PhotoLinks } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import { createHmac, type KeyObject, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Secrets } from '../settings/secrets';

/**
 * Signs the links to photos and tiles, which are fetched without a token. They
 * stay the same for a UTC day, so caches hit, and last one to two days.
 */
@Injectable()
export class LinkSigner {
  private readonly key: KeyObject;
  private readonly signatures = new LRUCache<string, string>({
    max: 20_000,
    memoMethod: (text) =>
      createHmac('sha256', this.key)
        .update(text)
        .digest('base64url')
        .slice(0, 22),
  });

  constructor(
    secrets: Secrets,
    private readonly clock: Clock,
  ) {
    this.key = secrets.key('link-secret');
  }

  photoLinks(id: string): PhotoLinks {
    return {
      id,
      url: this.sign(`/photos/${id}/full`),
      thumbnailUrl: this.sign(`/photos/${id}/thumbnail`),
    };
  }

  sign(path: `/${string}`): string {
    const expires =
      ((Math.floor(this.clock.now() / DAY_MS) + 2) * DAY_MS) / 1000;
    return `/files${path}?expires=${expires}&signature=${this.signatures.memo(`${path}:${expires}`)}`;
  }

  /** Refuses a forged or expired link. Returns the seconds for which it may still be cached. */
  verify(path: string, expires: number, signature: string): number {
    const expected = Buffer.from(this.signatures.memo(`${path}:${expires}`));
    const given = Buffer.from(signature);
    const genuine =
      given.length === expected.length && timingSafeEqual(given, expected);
    const seconds = expires - Math.ceil(this.clock.now() / 1000);
    if (genuine && seconds > 0) return seconds;
    throw new ApiError(
      'link_expired',
      'This link is not valid, or has expired',
    );
  }
}
