import {
  HEARTBEAT_MS,
  type LiveEvent,
  type LiveSignal,
  rowOf,
} from '@event-photo-sales/contract';
import type { FastifyReply } from 'fastify';
import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { Viewer } from '../access/access.decorator';

export const TICK_MS = 2_000;
/** Past this much unread, a client is dropped. It loses nothing: it reconnects and replays. */
export const MAX_UNREAD_BYTES = 1024 * 1024;
const HISTORY_PER_TICK = 20;

const frame = (type: string, data: object, id?: number) =>
  `${id === undefined ? '' : `id: ${id}\n`}event: ${type}\ndata: ${JSON.stringify(data)}\n\n`;

/** Events in the wire's format: made once, for all of a user's streams. */
export class Parcel {
  readonly bytes: Buffer;
  readonly lastSeq?: number;
  /** How many are rows from before `recentFrom`. */
  readonly historyCount: number;
  private readonly recent: LiveEvent[];
  private lighter?: Parcel;

  constructor(
    events: LiveEvent[],
    private readonly recentFrom = '',
  ) {
    this.bytes = Buffer.from(
      events.map(({ type, data, seq }) => frame(type, data, seq)).join(''),
    );
    this.lastSeq = events.at(-1)?.seq;
    this.recent = events.filter(
      (event) => !rowOf(event) || event.data.createdAt >= recentFrom,
    );
    this.historyCount = events.length - this.recent.length;
  }

  get withoutHistory(): Parcel {
    return (this.lighter ??= new Parcel(this.recent, this.recentFrom));
  }
}

/** One client's response, as server-sent events. */
export class LiveStream {
  private readonly response: ServerResponse;
  private quietTicks = 0;
  private historyCount = 0;

  constructor(
    readonly viewer: Viewer,
    reply: FastifyReply,
    private lastId: number | undefined,
  ) {
    // Taken from Fastify, so that nothing compresses or buffers it.
    reply.hijack();
    this.response = reply.raw.writeHead(200, {
      ...(reply.getHeaders() as OutgoingHttpHeaders),
      'content-type': 'text/event-stream; charset=utf-8',
      'cache-control': 'no-store, no-transform',
      'x-accel-buffering': 'no',
      connection: 'close',
    });
  }

  /** An import of history is held back, so that today's sales never queue behind it. */
  send(parcel: Parcel): void {
    this.historyCount += parcel.historyCount;
    const { bytes, lastSeq } =
      this.historyCount > HISTORY_PER_TICK ? parcel.withoutHistory : parcel;
    if (lastSeq === undefined) return;
    this.lastId = lastSeq;
    this.write(bytes);
  }

  signal({ type, seq }: LiveSignal): void {
    this.write(frame(type, { seq }, seq === this.lastId ? undefined : seq));
    this.lastId = seq;
  }

  /** Every `TICK_MS`, with the place that all streams have reached. */
  tick(seq: number): void {
    if (this.historyCount > HISTORY_PER_TICK)
      this.signal({ type: 'history', seq });
    this.historyCount = 0;
    if (++this.quietTicks * TICK_MS >= HEARTBEAT_MS) this.write(':\n\n');
  }

  close(): void {
    if (this.response.writableLength) this.response.destroy();
    else this.response.end();
  }

  private write(bytes: Buffer | string): void {
    this.quietTicks = 0;
    if (this.response.writableLength > MAX_UNREAD_BYTES) this.close();
    else if (!this.response.writableEnded) this.response.write(bytes);
  }
}
