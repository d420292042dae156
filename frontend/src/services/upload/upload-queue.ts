import { say } from '../../i18n/say';
import { useConnection } from '../../stores/connection.store';
import { showToast } from '../../stores/toast.store';
import { createTurns } from '../../utils/in-turn';
import { newId } from '../../utils/new-id';
import type { PickedPhoto } from './device/device.types';
import { shelf } from './device/shelf';
import { Lane } from './lane';
import { Preparer } from './preparer';
import { Sender } from './sender';
import {
  ALL_OFF,
  isOnItsWay,
  isSendable,
  originalOf,
  type Switches,
  switchesOf,
  TAKEN_BACK,
} from './upload-item';
import type { UploadList } from './upload-list';
import { fetchUploadSettings } from './upload-service';

/** What the user can do to their uploads. One photo is prepared while another is sent. */
export class UploadQueue {
  readonly sender: Sender;
  private readonly life = new AbortController();
  private readonly addInTurn = createTurns();
  private readonly lanes: Lane[];
  private readonly unsubscribes: (() => void)[];
  private settingsAreFresh = false;

  constructor(readonly list: UploadList) {
    const { signal } = this.life;
    const refreshSettings = async () => {
      if (!this.settingsAreFresh)
        await list.choose({ settings: await fetchUploadSettings(signal) });
      this.settingsAreFresh = true;
    };
    this.sender = new Sender(list, refreshSettings);
    this.lanes = [new Preparer(list, refreshSettings, signal), this.sender].map(
      (worker) => new Lane(() => worker.next(), signal),
    );
    const wake = () => this.lanes.forEach((lane) => lane.wake());
    this.unsubscribes = [
      list.store.subscribe(wake),
      useConnection.subscribe(wake),
    ];
    wake();
    // Offline, the last known settings serve. They are asked for again before anything is sent.
    refreshSettings().catch(() => undefined);
  }

  /** Resolves once nothing more will be written. What is stored stays. */
  async close(): Promise<void> {
    this.life.abort();
    this.sender.abort();
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    await Promise.all([
      ...this.lanes.map((lane) => lane.drained()),
      this.addInTurn(async () => undefined),
    ]);
    await this.list.settled();
  }

  add(eventId: string, photos: PickedPhoto[]): Promise<void> {
    this.settingsAreFresh = false;
    return this.addInTurn(async () => {
      let lost = 0;
      for (const { name, keepAs } of photos) {
        if (this.life.signal.aborted) return;
        const id = newId();
        try {
          await keepAs(originalOf({ id }));
          await this.list.add({ id, eventId, name });
        } catch {
          lost++;
          await shelf.remove(originalOf({ id })).catch(() => undefined);
        }
      }
      if (lost) showToast(say('upload.notAdded', { count: lost }));
    });
  }

  /** Photos already on their way keep the switches that they were sent with. */
  async setSwitch(
    eventId: string,
    name: keyof Switches,
    on: boolean,
  ): Promise<void> {
    const { switches } = this.list.state;
    const stored = Promise.all([
      this.list.choose({
        switches: {
          ...switches,
          [eventId]: { ...ALL_OFF, ...switches[eventId], [name]: on },
        },
      }),
      this.list.change(
        (item) =>
          item.eventId === eventId && item.failure === 'analysis' && TAKEN_BACK,
      ),
    ]);
    await this.act(stored);
  }

  send(eventId: string): Promise<void> {
    const { state } = this.list;
    return this.act(
      this.list.change(
        (item) =>
          item.eventId === eventId &&
          isSendable(item, state) && {
            state: 'queued',
            edits: switchesOf(item, state),
          },
      ),
    );
  }

  stopSending(eventId: string): Promise<void> {
    return this.list.change(
      (item) => item.eventId === eventId && isOnItsWay(item) && TAKEN_BACK,
    );
  }

  retry(ids: string[]): Promise<void> {
    return this.act(
      this.list.change(
        ({ id, state, edits, failure, prepared }) =>
          state === 'failed' &&
          ids.includes(id) && {
            ...TAKEN_BACK,
            edits,
            // Its file may be what went missing.
            prepared: failure === 'device' ? undefined : prepared,
            state: edits ? 'queued' : 'picked',
          },
      ),
    );
  }

  putBack(id: string): Promise<void> {
    return this.list.changeOne(id, () => ({ putBack: true }));
  }

  remove(id: string): Promise<void> {
    return this.list.changeOne(id, () => null);
  }

  /** Leaves the photos that are on their way. */
  clear(eventId: string): Promise<void> {
    return this.list.change(
      (item) => item.eventId === eventId && !isOnItsWay(item) && null,
    );
  }

  /** The user's own request does not wait for a backoff. */
  private act<Result>(change: Result): Result {
    this.lanes.forEach((lane) => lane.hurry());
    return change;
  }
}
