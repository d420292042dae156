import { say } from '../../i18n/say';
import { showToast } from '../../stores/toast.store';
import { createTurns } from '../../utils/in-turn';
import { newId } from '../../utils/new-id';
import { describeCut } from './describe-cut';
import type { PickedPhoto } from './device/device.types';
import { shelf } from './device/shelf';
import { originalOf } from './upload-item';
import type { UploadList } from './upload-list';

/** Brings picked photos onto the shelf, one at a time, and keeps count of those still to come. */
export class Intakes {
  private readonly inTurn = createTurns();

  constructor(
    private readonly list: UploadList,
    private readonly stopped: AbortSignal,
  ) {
    // The picker's files do not outlast the run that picked them.
    const cut = list.state.intakes.filter(
      ({ cut, left }) => !cut && left !== 0,
    );
    if (cut.length)
      showToast(`${describeCut(cut, say)} ${say('upload.cut.elsewhere')}`);
    void list.changeIntakes(({ cut, left }) =>
      left === 0 ? null : !cut && { cut: true },
    );
  }

  /** Begins before the picker answers: a phone's takes long to hand many photos over. */
  async take(
    eventId: string,
    picking: PickedPhoto[] | Promise<PickedPhoto[]>,
  ): Promise<void> {
    const id = newId();
    void this.list.beginIntake({ id, eventId, nextId: newId() });
    const photos = await Promise.resolve(picking).catch(() => {
      showToast(say('upload.notPicked'));
      return [];
    });
    if (this.stopped.aborted) return;
    const counted = this.list.changeIntakes(
      (intake) => intake.id === id && { left: photos.length },
    );
    if (photos.length) void this.dismissCut(eventId);
    await this.inTurn(() => counted.then(() => this.bringIn(id, photos)));
  }

  isBusy(eventId: string): boolean {
    return this.list.state.intakes.some(
      (intake) => intake.eventId === eventId && !intake.cut,
    );
  }

  dismissCut(eventId: string): Promise<void> {
    return this.list.changeIntakes(
      (intake) => intake.eventId === eventId && intake.cut && null,
    );
  }

  /** Once stopped: resolves when the last copy is over. */
  drained(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  private async bringIn(id: string, photos: PickedPhoto[]): Promise<void> {
    let lost = 0;
    for (const { name, keepAs } of photos) {
      if (this.stopped.aborted) return;
      const original = originalOf({ id: this.list.intake(id).nextId });
      try {
        await keepAs(original);
        await this.list.add(id, name);
      } catch {
        lost++;
        await shelf.remove(original).catch(() => undefined);
      }
    }
    await this.list.changeIntakes((intake) => intake.id === id && null);
    if (lost) showToast(say('upload.notAdded', { count: lost }));
  }
}
