import { isAxiosError } from 'axios';
import { reportError } from '@/services/error-reporter';
import { toFailure } from '@/services/failure';
import { http } from '@/services/http';
import { restAfter } from '@/services/retry';
import type { UploadFailure, UploadItem } from './upload-item';

const MOST_SERVER_ERRORS = 3;

export const BACKOFF = { firstMs: 2_000, longestMs: 30_000 };

interface Verdict {
  /** Set when the photo is not to be tried again. */
  failure?: UploadFailure;
  serverErrors: number;
  restMs: number;
}

/** Tells a restart, which fails every call, from trouble with one photo. */
const isServerAway = (signal: AbortSignal) =>
  http.get('/health', { signal }).then(
    () => false,
    (error) => reportError(error, 'Connection probe') ?? true,
  );

/** After any other failure, the photo may have been stored all the same. */
export const isRefusal = (failure?: UploadFailure): boolean =>
  Boolean(failure) && failure !== 'internal' && failure !== 'unavailable';

/** Decides what a failed call means for a photo. */
export class Setbacks {
  private drops = 0;

  succeeded(): void {
    this.drops = 0;
  }

  async judge(
    error: unknown,
    { serverErrors = 0 }: UploadItem,
    signal: AbortSignal,
  ): Promise<Verdict> {
    reportError(error, 'Uploading');
    const { code, transient, retryAfterSeconds } = toFailure(error);
    const status = isAxiosError(error) ? (error.response?.status ?? 0) : 0;
    const fail = (failure: UploadFailure) => ({
      failure,
      serverErrors,
      restMs: 0,
    });

    if (!isAxiosError(error)) return fail('device');
    // A proxy's refusal has a status and none of our codes.
    if (status === 413) return fail('too_large');
    if (
      !status ||
      status === 429 ||
      code === 'unauthorized' ||
      (retryAfterSeconds && (await isServerAway(signal)))
    )
      return { serverErrors, restMs: restAfter(error, ++this.drops, BACKOFF) };

    const cause =
      code === 'unreachable' || code === 'cancelled' ? 'unavailable' : code;
    if (!transient || serverErrors + 1 >= MOST_SERVER_ERRORS)
      return fail(cause);
    return {
      serverErrors: serverErrors + 1,
      restMs: restAfter(error, serverErrors + 1, BACKOFF),
    };
  }
}
