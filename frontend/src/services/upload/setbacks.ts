import { isAxiosError } from 'axios';
import { toFailure } from '@/services/failure';
import type { UploadFailure, UploadItem } from './upload-item';

const MOST_SERVER_ERRORS = 3;

/** A rest doubles with each setback in a row. */
export const BACKOFF = { firstMs: 2_000, longestMs: 30_000 };

interface Verdict {
  /** Set when the photo is not to be tried again. */
  failure?: UploadFailure;
  serverErrors: number;
  restMs: number;
}

const backoff = (setbacks: number) =>
  Math.min(BACKOFF.firstMs * 2 ** (setbacks - 1), BACKOFF.longestMs);

/** After any other failure, the photo may have been stored all the same. */
export const isRefusal = (failure?: UploadFailure): boolean =>
  Boolean(failure) && failure !== 'internal' && failure !== 'unavailable';

/** Decides what a failed call means for a photo. */
export class Setbacks {
  private drops = 0;

  succeeded(): void {
    this.drops = 0;
  }

  judge(error: unknown, { serverErrors = 0 }: UploadItem): Verdict {
    const { code, transient, retryAfterSeconds = 0 } = toFailure(error);
    const status = isAxiosError(error) ? (error.response?.status ?? 0) : 0;
    const fail = (failure: UploadFailure) => ({
      failure,
      serverErrors,
      restMs: 0,
    });

    if (!isAxiosError(error)) return fail('device');
    // A proxy's refusal has a status and none of our codes.
    if (status === 413) return fail('too_large');
    if (!status || status === 429 || code === 'unauthorized')
      return {
        serverErrors,
        restMs: Math.max(retryAfterSeconds * 1000, backoff(++this.drops)),
      };

    const cause =
      code === 'unreachable' || code === 'cancelled' ? 'unavailable' : code;
    if (!transient || serverErrors + 1 >= MOST_SERVER_ERRORS)
      return fail(cause);
    return {
      serverErrors: serverErrors + 1,
      restMs: backoff(serverErrors + 1),
    };
  }
}
