import { say } from '@/i18n/say';
import { reportError } from '@/services/error-reporter';
import type { Task } from '@/services/retry';
import { useConnection } from '@/stores/connection.store';
import { showToast } from '@/stores/toast.store';
import { shelf } from './device/shelf';
import { keysOf } from './keys-of';
import {
  renderAnalysisCopy,
  renderForSending,
  UnreadablePhoto,
} from './render-jpeg';
import { Setbacks } from './setbacks';
import {
  isFinished,
  isHashed,
  isReady,
  isSetAside,
  isWaiting,
  needsAnalysis,
  recipeOf,
  TAKEN_BACK,
  type UploadFailure,
  type UploadItem,
} from './upload-item';
import type { UploadList } from './upload-list';
import { analysePhoto, findOnline } from './upload-service';

/** Marks show as they are found, without a request for each photo. */
const HASHES_PER_CHECK = 50;
/** A screenful does not wait for a thousand others to be hashed. */
const FIRST_PREVIEWS = 10;

/** Takes picked photos to their previews: hash, check, analyse, render. */
export class Preparer {
  private readonly setbacks = new Setbacks();

  constructor(
    private readonly list: UploadList,
    private readonly refreshSettings: () => Promise<void>,
    private readonly stopped: AbortSignal,
  ) {}

  next(): Task | undefined {
    const { state } = this.list;
    const { online } = useConnection.getState();
    const waiting = state.items.filter(isWaiting);
    const unhashed = waiting.find((item) => !isHashed(item));
    const unchecked = waiting.filter(
      (item) => online && isHashed(item) && !item.checked,
    );
    if (unchecked.length >= (unhashed ? HASHES_PER_CHECK : 1))
      return () => this.check(unchecked);

    const doable = (
      unhashed ? waiting.slice(0, FIRST_PREVIEWS) : waiting
    ).filter(
      (item) =>
        isHashed(item) &&
        (item.checked || !online) &&
        (needsAnalysis(item, state) ? online : !isReady(item, state)),
    );
    const item = doable.find(({ state }) => state === 'queued') ?? doable[0];
    if (!item)
      return unhashed && this.task(unhashed, () => this.hash(unhashed));
    return this.task(item, () =>
      needsAnalysis(item, state) ? this.analyse(item) : this.render(item),
    );
  }

  private task(item: UploadItem, work: Task): Task {
    return () =>
      work().catch((error) => {
        const expected = error instanceof UnreadablePhoto;
        reportError(error, 'Preparing a photo', { expected });
        return this.fail(item, expected ? 'unreadable' : 'device');
      });
  }

  /** Without its edits, so that a retry leads back to the preview. */
  private fail({ id }: UploadItem, failure: UploadFailure): Promise<void> {
    return this.list.changeOne(
      id,
      (item) => isWaiting(item) && { ...TAKEN_BACK, state: 'failed', failure },
    );
  }

  private async hash(item: UploadItem): Promise<void> {
    const keys = await keysOf(item);
    const twin = this.list.state.items.find(
      (other) =>
        other.id !== item.id &&
        other.eventId === item.eventId &&
        (other.sha256 === keys.sha256 ||
          (keys.imageKey && other.imageKey === keys.imageKey)),
    );
    // An old outcome gives way: the photo may have been deleted from the gallery since.
    const repeat =
      twin && !isFinished(twin) && twin.state !== 'failed' && !twin.unwanted;
    if (repeat) showToast(say('upload.pickedTwice', { name: item.name }));
    await this.list.change(({ id }) =>
      id === (repeat ? item : twin)?.id ? null : id === item.id && keys,
    );
  }

  private async check(unchecked: UploadItem[]): Promise<void> {
    const { eventId } = unchecked[0]!;
    const batch = unchecked
      .filter((item) => item.eventId === eventId)
      .slice(0, HASHES_PER_CHECK);
    let online: string[] = [];
    try {
      await this.refreshSettings();
      online = await findOnline(eventId, batch, this.stopped);
    } catch (error) {
      reportError(error, 'Checking photos');
      // Offline, previews go on and the check waits. After a refusal, the one before each transfer has the last word.
      if (!useConnection.getState().online || this.stopped.aborted) return;
    }
    const ids = new Set(batch.map((item) => item.id));
    await this.list.change(
      (item) =>
        ids.has(item.id) &&
        isWaiting(item) &&
        (online.includes(item.id)
          ? { state: item.tried ? 'done' : 'duplicate' }
          : { checked: true }),
    );
  }

  private async analyse(item: UploadItem): Promise<number | void> {
    const file = await renderAnalysisCopy(item);
    try {
      const analysis = await analysePhoto(item.eventId, {
        file,
        signal: this.stopped,
      });
      this.setbacks.succeeded();
      await this.list.changeOne(item.id, (now) => ({
        analysis,
        serverErrors: 0,
        // Send may have been pressed before the photo was found blurry.
        ...(now.state === 'queued' &&
          isSetAside({ ...now, analysis }, this.list.state) &&
          TAKEN_BACK),
      }));
    } catch (error) {
      const { failure, serverErrors, restMs } = await this.setbacks.judge(
        error,
        item,
        this.stopped,
      );
      if (!failure)
        await this.list.changeOne(item.id, () => ({ serverErrors }));
      else if (this.stillWaits(item.id, needsAnalysis))
        await this.fail(item, failure === 'not_found' ? failure : 'analysis');
      return restMs;
    } finally {
      await shelf.remove(file);
    }
  }

  private async render(item: UploadItem): Promise<void> {
    const prepared = await renderForSending(item, this.list.state);
    // It may have been removed, or a switch flipped, in the meantime.
    if (
      this.stillWaits(
        item.id,
        (now, choices) => recipeOf(now, choices) === prepared.recipe,
      )
    )
      return this.list.changeOne(item.id, () => ({ prepared }));
    await shelf.remove(prepared.file);
    await shelf.remove(prepared.thumbnail);
  }

  private stillWaits(id: string, holds: typeof needsAnalysis): boolean {
    const { state } = this.list;
    return state.items.some(
      (item) => item.id === id && isWaiting(item) && holds(item, state),
    );
  }
}
