import { DEFAULT_UPLOAD_SETTINGS } from '@event-photo-sales/contract';
import { createStore, type StoreApi } from 'zustand';
import { say } from '../../i18n/say';
import { showToast } from '../../stores/toast.store';
import { createTurns } from '../../utils/in-turn';
import { accountStorage } from '../account-storage';
import { readItems, storeChange } from './item-records';
import { markStoredWork } from './stored-queue';
import { type Choices, isOnItsWay, type UploadItem } from './upload-item';

const CHOICES_KEY = 'upload-choices.v1';

export interface UploadState extends Choices {
  items: UploadItem[];
}

/** What to change in an item: `null` removes it, and nothing leaves it as it is. */
type Change = (
  item: UploadItem,
) => Partial<UploadItem> | null | undefined | false;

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
    const choices = await accountStorage(userId).getItem(CHOICES_KEY);
    const list = new UploadList(userId, {
      settings: DEFAULT_UPLOAD_SETTINGS,
      switches: {},
      ...JSON.parse(choices ?? '{}'),
      items: await readItems(userId),
    });
    await list.save([]);
    return list;
  }

  get state(): UploadState {
    return this.store.getState();
  }

  /** Shown only once it is stored. */
  add(fields: Pick<UploadItem, 'id' | 'eventId' | 'name'>): Promise<void> {
    return this.inTurn(async () => {
      const position = (this.state.items.at(-1)?.position ?? 0) + 1;
      const item: UploadItem = { ...fields, position, state: 'picked' };
      await storeChange(this.userId, undefined, item);
      this.store.setState({ items: [...this.state.items, item] });
    });
  }

  /** Shows at once, and resolves when it is stored. */
  change(change: Change): Promise<void> {
    const changes: [UploadItem, UploadItem?][] = [];
    const items = this.state.items.flatMap((item) => {
      const fields = change(item);
      if (!fields && fields !== null) return item;
      const after = fields ? { ...item, ...fields } : undefined;
      changes.push([item, after]);
      return after ?? [];
    });
    if (!changes.length) return Promise.resolve();
    const saved = this.save(changes, items);
    this.store.setState({ items });
    return saved;
  }

  changeOne(id: string, change: Change): Promise<void> {
    return this.change((item) => item.id === id && change(item));
  }

  choose(choices: Partial<Choices>): Promise<void> {
    this.store.setState(choices);
    const { settings, switches } = this.state;
    return this.write(() =>
      accountStorage(this.userId).setItem(
        CHOICES_KEY,
        JSON.stringify({ settings, switches }),
      ),
    );
  }

  /** Resolves when every change so far is stored. */
  settled(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  private save(
    changes: [UploadItem, UploadItem?][],
    items = this.state.items,
  ): Promise<void> {
    const waiting = items.some(isOnItsWay);
    const mark = async () => {
      if (waiting !== this.markedAsWork)
        await markStoredWork(this.userId, waiting);
      this.markedAsWork = waiting;
    };
    // The mark goes on first and off last, so that no kill hides work from the next start.
    return this.write(async () => {
      if (waiting) await mark();
      for (const [before, after] of changes)
        await storeChange(this.userId, before, after);
      await mark();
    });
  }

  /** On a full disk the queue goes on from memory: sending is what frees the space. */
  private write(work: () => Promise<void>): Promise<void> {
    return this.inTurn(work).catch(() => showToast(say('upload.notStored')));
  }
}
