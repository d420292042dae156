import { DEFAULT_UPLOAD_SETTINGS } from '@event-photo-sales/contract';
import { createStore, type StoreApi } from 'zustand';
import { say } from '@/i18n/say';
import { reportError } from '@/services/error-reporter';
import { showToast } from '@/stores/toast.store';
import { createTurns } from '@/utils/in-turn';
import { newId } from '@/utils/new-id';
import { accountStorage } from '@/services/account-storage';
import { applyChange, type Change } from './apply-change';
import {
  readQueue,
  removeIntake,
  storeChange,
  storeIntake,
} from './item-records';
import { markStoredWork } from './stored-queue';
import {
  type Choices,
  type Intake,
  isInDoubt,
  isOnItsWay,
  type UploadItem,
} from './upload-item';

export interface UploadState extends Choices {
  items: UploadItem[];
  intakes: Intake[];
}

function warnNotStored(error: unknown): void {
  reportError(error, 'Storing the upload queue');
  showToast(say('upload.notStored'));
}

/** Whether the next start has something to send, to find out or to tell. */
const hasWork = ({ items, intakes }: UploadState) =>
  items.some((item) => isOnItsWay(item) || isInDoubt(item)) ||
  intakes.some((intake) => !intake.cut);

/** One account's photos, in memory and on the shelf. */
export class UploadList {
  readonly store: StoreApi<UploadState>;
  private readonly inTurn = createTurns();
  private markedAsWork?: boolean;

  private constructor(
    private readonly userId: string,
    state: UploadState,
  ) {
    this.store = createStore(() => state);
  }

  static async read(userId: string): Promise<UploadList> {
    const choices = await accountStorage(userId).getItem('uploadChoices');
    const list = new UploadList(userId, {
      settings: DEFAULT_UPLOAD_SETTINGS,
      switches: {},
      ...choices,
      ...(await readQueue(userId)),
    });
    await list.save({}, async () => undefined);
    return list;
  }

  get state(): UploadState {
    return this.store.getState();
  }

  intake(id: string): Intake {
    return this.state.intakes.find((intake) => intake.id === id)!;
  }

  /** The intake's next photo, whose original is on the shelf. Shown only once it is stored. */
  add(intakeId: string, name: string): Promise<void> {
    const intakeNow = () => this.intake(intakeId);
    const itemOf = ({ nextId: id, eventId, edits }: Intake): UploadItem => ({
      id,
      eventId,
      name,
      position: (this.state.items.at(-1)?.position ?? 0) + 1,
      state: edits ? 'queued' : 'picked',
      edits,
    });
    return this.inTurn(async () => {
      let item: UploadItem;
      // Send or Stop may be pressed during the write.
      do
        await storeChange(this.userId, undefined, (item = itemOf(intakeNow())));
      while (item.edits !== intakeNow().edits);
      const intake = {
        ...intakeNow(),
        left: intakeNow().left! - 1,
        nextId: newId(),
      };
      this.store.setState(({ items, intakes }) => ({
        items: [...items, item],
        intakes: intakes.map((each) => (each.id === intakeId ? intake : each)),
      }));
      await storeIntake(this.userId, intake).catch(warnNotStored);
    });
  }

  beginIntake(intake: Intake): Promise<void> {
    return this.save({ intakes: [...this.state.intakes, intake] }, () =>
      storeIntake(this.userId, intake),
    );
  }

  changeIntakes(change: Change<Intake>): Promise<void> {
    const [intakes, changes] = applyChange(this.state.intakes, change);
    return this.save({ intakes }, async () => {
      for (const [before] of changes) {
        // As it is by now: a photo may have been added since.
        const now = this.state.intakes.find(({ id }) => id === before.id);
        await (now ? storeIntake(this.userId, now) : removeIntake(before));
      }
    });
  }

  /** Shows at once, and resolves when it is stored. */
  change(change: Change<UploadItem>): Promise<void> {
    const [items, changes] = applyChange(this.state.items, change);
    if (!changes.length) return Promise.resolve();
    return this.save({ items }, async () => {
      for (const [before, after] of changes)
        await storeChange(this.userId, before, after);
    });
  }

  changeOne(id: string, change: Change<UploadItem>): Promise<void> {
    return this.change((item) => item.id === id && change(item));
  }

  choose(choices: Partial<Choices>): Promise<void> {
    this.store.setState(choices);
    const { settings, switches } = this.state;
    return this.write(() =>
      accountStorage(this.userId).setItem('uploadChoices', {
        settings,
        switches,
      }),
    );
  }

  /** Resolves when every change so far is stored. */
  settled(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  private save(
    changed: Partial<UploadState>,
    storeRecords: () => Promise<void>,
  ): Promise<void> {
    const waiting = hasWork({ ...this.state, ...changed });
    const mark = async () => {
      if (waiting !== this.markedAsWork)
        await markStoredWork(this.userId, waiting);
      this.markedAsWork = waiting;
    };
    // The mark goes on first and off last, so that no kill hides work from the next start.
    const saved = this.write(async () => {
      if (waiting) await mark();
      await storeRecords();
      await mark();
    });
    this.store.setState(changed);
    return saved;
  }

  /** On a full disk the queue goes on from memory: sending is what frees the space. */
  private write(work: () => Promise<void>): Promise<void> {
    return this.inTurn(work).catch(warnNotStored);
  }
}
