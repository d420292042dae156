import { reported } from '@/services/error-reporter';
import { Lane } from '@/services/retry';
import { useConnection } from '@/stores/connection.store';
import { ArrivalCheck } from './arrival-check';
import { Intakes } from './intakes';
import type { Picker } from './device/device.types';
import { Preparer } from './preparer';
import { Sender } from './sender';
import {
  ALL_OFF,
  isFinished,
  isOnItsWay,
  isSendable,
  type Switches,
  TAKEN_BACK,
  type UploadItem,
} from './upload-item';
import type { UploadList } from './upload-list';
import { fetchUploadSettings } from './upload-service';

/** A photo that may have arrived must not vanish as if it had not. */
const removal = (item: UploadItem) =>
  item.tried && !isFinished(item) ? { ...TAKEN_BACK, unwanted: true } : null;

/** What the user can do to their uploads. One photo is prepared while another is sent. */
export class UploadQueue {
  readonly sender: Sender;
  readonly intakes: Intakes;
  private readonly life = new AbortController();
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
    this.intakes = new Intakes(list, signal);
    this.lanes = [
      new Preparer(list, refreshSettings, signal),
      this.sender,
      new ArrivalCheck(list, signal),
    ].map((worker) => new Lane(() => worker.next(), signal));
    const wake = () => this.lanes.forEach((lane) => lane.wake());
    this.unsubscribes = [
      list.store.subscribe(wake),
      useConnection.subscribe(wake),
    ];
    wake();
    // Offline, the last known settings serve. They are asked for again before anything is sent.
    refreshSettings().catch(reported('Reading upload settings'));
  }

  /** Resolves once nothing more will be written. What is stored stays. */
  async close(): Promise<void> {
    this.life.abort();
    this.sender.abort();
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    await Promise.all([
      ...this.lanes.map((lane) => lane.drained()),
      this.intakes.drained(),
    ]);
    await this.list.settled();
  }

  add(eventId: string, picker: Picker): Promise<void> {
    this.settingsAreFresh = false;
    return this.intakes.take(eventId, picker);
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

  /** Also sends the picked photos that are still being brought in. A second call changes nothing. */
  async send(eventId: string): Promise<void> {
    const { state } = this.list;
    const edits = state.switches[eventId] ?? ALL_OFF;
    await this.act(
      Promise.all([
        this.list.changeIntakes(
          (intake) => intake.eventId === eventId && !intake.edits && { edits },
        ),
        this.list.change(
          (item) =>
            item.eventId === eventId &&
            isSendable(item, state) && { state: 'queued', edits },
        ),
      ]),
    );
  }

  async stopSending(eventId: string): Promise<void> {
    await Promise.all([
      this.list.changeIntakes(
        (intake) => intake.eventId === eventId && { edits: undefined },
      ),
      this.list.change(
        (item) => item.eventId === eventId && isOnItsWay(item) && TAKEN_BACK,
      ),
    ]);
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
    return this.list.changeOne(id, removal);
  }

  /** Leaves the photos that are on their way. */
  clear(eventId: string): Promise<void> {
    return this.list.change(
      (item) => item.eventId === eventId && !isOnItsWay(item) && removal(item),
    );
  }

  /** The user's own request does not wait for a backoff. */
  private act<Result>(change: Result): Result {
    this.lanes.forEach((lane) => lane.hurry());
    return change;
  }
}
