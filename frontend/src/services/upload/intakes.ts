import { createStore } from 'zustand';
import { say } from '@/i18n/say';
import { reported, reportError } from '@/services/error-reporter';
import { showToast } from '@/stores/toast.store';
import { createTurns } from '@/utils/in-turn';
import { newId } from '@/utils/new-id';
import { describeCut } from './describe-cut';
import type {
  PhotoPick,
  PickedPhoto,
  Picker,
  Shortfall,
} from './device/device.types';
import { takePendingPick } from './device/pick-photos';
import { shelf } from './device/shelf';
import { type Intake, originalOf } from './upload-item';
import type { UploadList } from './upload-list';

/** Brings picked photos onto the shelf, one at a time, and keeps count of those still to come. */
export class Intakes {
  /** By event, what its last pick left out. */
  readonly shortfalls = createStore<Record<string, Shortfall | undefined>>(
    () => ({}),
  );
  private readonly inTurn = createTurns();

  constructor(
    private readonly list: UploadList,
    private readonly stopped: AbortSignal,
  ) {
    const unfinished = list.state.intakes.filter(({ cut }) => !cut);
    if (unfinished.length)
      this.inTurn(() => this.resume(unfinished)).catch(
        reported('Resuming a pick'),
      );
  }

  /** Begins before the picker answers: a phone's takes long to hand many photos over. */
  async take(eventId: string, picker: Picker): Promise<void> {
    const intake = { id: newId(), eventId, nextId: newId() };
    void this.list.beginIntake(intake);
    const pick = await picker(this.stopped).catch((error) => {
      reportError(error, 'Picking photos');
      showToast(say('upload.notPicked'));
      return { photos: [] };
    });
    if (this.stopped.aborted) return;
    const counted = this.count(intake, pick);
    await this.inTurn(() =>
      counted.then(() => this.bringIn(intake.id, pick.photos)),
    );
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

  dismissShortfall(eventId: string): void {
    this.shortfalls.setState({ [eventId]: undefined });
  }

  /** Once stopped: resolves when the last copy is over. */
  drained(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  /** The picker's files do not outlast the run that picked them, unless it was killed with the picker open. */
  private async resume(unfinished: Intake[]): Promise<void> {
    const [open, ...others] = unfinished.filter(
      ({ left }) => left === undefined,
    );
    // With two, nothing tells which race the photos were for.
    const pick =
      open &&
      !others.length &&
      (await takePendingPick().catch(reported('Resuming a pick')));
    const ended = unfinished.filter((intake) => !pick || intake !== open);
    const cut = ended.filter(({ left }) => left !== 0);
    if (cut.length)
      showToast(`${describeCut(cut, say)} ${say('upload.cut.elsewhere')}`);
    await this.list.changeIntakes(
      ({ id, left }) =>
        ended.some((intake) => intake.id === id) &&
        (left === 0 ? null : { cut: true }),
    );
    if (!pick) return;
    await this.count(open, pick);
    if (this.stopped.aborted) return;
    showToast(say('upload.recovered', { count: pick.photos.length }));
    await this.bringIn(open.id, pick.photos);
  }

  private count(
    { id, eventId }: Intake,
    { photos, shortfall }: PhotoPick,
  ): Promise<void> {
    const counted = this.list.changeIntakes(
      (intake) => intake.id === id && { left: photos.length },
    );
    if (photos.length) void this.dismissCut(eventId);
    if (photos.length || shortfall)
      this.shortfalls.setState({ [eventId]: shortfall });
    return counted;
  }

  private async bringIn(id: string, photos: PickedPhoto[]): Promise<void> {
    let lost = 0;
    for (const { name, keepAs } of photos) {
      if (this.stopped.aborted) return;
      const original = originalOf({ id: this.list.intake(id).nextId });
      try {
        await keepAs(original);
        await this.list.add(id, name);
      } catch (error) {
        reportError(error, 'Adding a photo');
        lost++;
        await shelf.remove(original).catch(reported('Adding a photo'));
      }
    }
    await this.list.changeIntakes((intake) => intake.id === id && null);
    if (lost) showToast(say('upload.notAdded', { count: lost }));
  }
}
