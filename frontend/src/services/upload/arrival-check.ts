import { reportError } from '@/services/error-reporter';
import { toFailure } from '@/services/failure';
import { askedWaitMs, restAfter, type Task } from '@/services/retry';
import { useConnection } from '@/stores/connection.store';
import { BACKOFF } from './setbacks';
import { isInDoubt, type UploadItem } from './upload-item';
import type { UploadList } from './upload-list';
import { findOnline } from './upload-service';

/**
 * Finds out whether a photo arrived after its transfer was stopped or failed.
 * The API may still be storing it, so one "no" is not enough: it is asked again for a while.
 */
export class ArrivalCheck {
  constructor(
    private readonly list: UploadList,
    private readonly stopped: AbortSignal,
  ) {}

  next(): Task | undefined {
    const items = this.list.state.items.filter(isInDoubt);
    if (!items.length || !useConnection.getState().online) return undefined;
    return async () => {
      for (const item of items) {
        const error = await this.ask(item).catch((error: unknown) => error);
        if (error) reportError(error, 'Checking an arrival');
        if (askedWaitMs(error)) return restAfter(error, 1, BACKOFF);
      }
      return BACKOFF.firstMs;
    };
  }

  private async ask(item: UploadItem): Promise<void> {
    const { id, eventId, cutAt } = item;
    const waitedMs = Math.abs(Date.now() - (cutAt ?? 0));
    const online = await findOnline(eventId, [item], this.stopped).catch(
      (error) => {
        if (toFailure(error).code !== 'not_found') throw error;
        return [];
      },
    );
    await this.list.changeOne(id, (now) => {
      if (online.length) return isInDoubt(now) && { state: 'done' };
      if (!isInDoubt(now) || now.cutAt !== cutAt) return false;
      if (waitedMs < BACKOFF.firstMs) return false;
      if (waitedMs < BACKOFF.longestMs) return !now.absent && { absent: true };
      return now.unwanted ? null : { tried: false };
    });
  }
}
