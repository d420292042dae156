import { createStore } from 'zustand';
import type { Task } from '@/services/retry';
import { useConnection } from '@/stores/connection.store';
import { isRefusal, Setbacks } from './setbacks';
import { isHashed, isOnItsWay, isReady, type UploadItem } from './upload-item';
import type { UploadList } from './upload-list';
import { findOnline, uploadPhoto } from './upload-service';

/** Sends the queued photos that are ready, oldest first. */
export class Sender {
  /** Of the photo under way, from 0 to 1. Apart from the list, so that only its row is drawn again. */
  readonly progress = createStore(() => 0);
  private readonly setbacks = new Setbacks();
  private current?: { id: string; transfer: AbortController };

  constructor(
    private readonly list: UploadList,
    private readonly refreshSettings: () => Promise<void>,
  ) {
    list.store.subscribe(({ items }) => {
      const id = this.current?.id;
      if (!items.some((item) => item.id === id && isOnItsWay(item)))
        this.abort();
    });
  }

  next(): Task | undefined {
    const item = useConnection.getState().online && this.firstReady();
    return item ? () => this.attempt(item) : undefined;
  }

  abort(): void {
    this.current?.transfer.abort();
  }

  private firstReady(): UploadItem | undefined {
    const { state } = this.list;
    return state.items.find(
      (item) =>
        item.state === 'queued' && isHashed(item) && isReady(item, state),
    );
  }

  private async attempt(item: UploadItem): Promise<number | void> {
    const transfer = new AbortController();
    this.current = { id: item.id, transfer };
    try {
      await this.send(item, transfer.signal);
      this.setbacks.succeeded();
    } catch (error) {
      // The user stopped it, or the session ended: that is no setback.
      const { restMs, ...verdict } = transfer.signal.aborted
        ? { restMs: 0, failure: undefined }
        : await this.setbacks.judge(error, item, transfer.signal);
      await this.list.changeOne(item.id, (now) => ({
        ...(isOnItsWay(now) && {
          ...verdict,
          state: verdict.failure ? 'failed' : 'queued',
        }),
        cutAt: Date.now(),
        tried: now.tried && !isRefusal(verdict.failure),
      }));
      return restMs;
    }
  }

  private async send(queued: UploadItem, signal: AbortSignal): Promise<void> {
    const { id, eventId, tried } = queued;
    await this.refreshSettings();
    // A few bytes can spare megabytes: the last reply was lost, or a teammate was first.
    if ((await findOnline(eventId, [queued], signal)).length)
      return this.list.changeOne(id, () => ({
        state: tried ? 'done' : 'duplicate',
      }));

    const item = this.firstReady();
    // New settings have it prepared again first.
    if (item?.id !== id) return;
    this.progress.setState(0, true);
    await this.list.changeOne(id, () => ({
      state: 'uploading',
      tried: true,
      cutAt: Date.now(),
      absent: false,
    }));
    const photo = await uploadPhoto(item, {
      file: item.prepared!.file,
      signal,
      onProgress: (share) => this.progress.setState(share, true),
    });
    await this.list.changeOne(id, () => ({ state: 'done', photo }));
  }
}
