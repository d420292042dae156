import { toInstant } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import pLimit from 'p-limit';
import type { Viewer } from '../access/access.decorator';
import { TokensService } from '../auth/tokens.service';
import { ApiError, unavailable } from '../common/api-error';
import { Clock } from '../common/clock';
import { countOf } from '../common/count-of';
import { Database } from '../database/database';
import { LiveAudience } from './live-audience';
import { LiveEntriesRepository } from './live-entries.repository';
import { LiveLog } from './live-log';
import { LivePresence } from './live-presence';
import { LiveSettings } from './live-settings';
import { LiveStream, Parcel } from './live-stream';
import { RECENT_MS } from './live-subjects.repository';

const BATCH = 500;

/**
 * Carries the log to this process's streams. Its steps take turns, so every
 * stream stands at `position`, and a new one joins with no gap or repeat.
 */
@Injectable()
export class LiveHub {
  private readonly inTurn = pLimit(1);
  private position = 0;
  private stopped = false;

  constructor(
    private readonly db: Database,
    private readonly log: LiveLog,
    private readonly entries: LiveEntriesRepository,
    private readonly audience: LiveAudience,
    private readonly presence: LivePresence,
    private readonly tokens: TokensService,
    private readonly settings: LiveSettings,
    private readonly clock: Clock,
  ) {}

  open(viewer: Viewer, reply: FastifyReply, lastId?: number): Promise<void> {
    return this.inTurn(async () => {
      if (reply.raw.destroyed) return;
      this.requireRoom(viewer.id);
      await this.catchUp();
      const seq = this.position;
      const missed = await this.replay(viewer.id, lastId ?? seq);
      if (reply.raw.destroyed) return;
      const stream = new LiveStream(viewer, reply, lastId);
      if (missed) stream.send(missed);
      else stream.signal({ type: 'reload', seq });
      stream.signal({ type: 'ready', seq });
      if (reply.request.method === 'HEAD') return void reply.raw.end();
      reply.raw.once('close', () => this.presence.leave(stream));
      this.presence.enter(stream);
    });
  }

  /** Sends what has been committed since the last time. */
  deliver(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.presence.isEmpty) await this.sendNew();
    });
  }

  /** Heartbeats go out only if the log can be read, so that a stream never looks live when it is not. */
  tick(): Promise<void> {
    return this.inTurn(async () => {
      if (this.presence.isEmpty) return;
      await this.catchUp();
      const streams = await this.keepValid(this.presence.streamsOf());
      for (const stream of streams) stream.tick(this.position);
    });
  }

  stop(): Promise<void> {
    this.stopped = true;
    return this.inTurn(() => this.closeAll());
  }

  private requireRoom(userId: string): void {
    if (this.stopped) throw unavailable('The server is stopping');
    const limit = this.settings.LIVE_STREAMS_PER_USER;
    if (this.presence.countOf(userId) >= limit)
      throw new ApiError(
        'too_many_requests',
        `This account already has ${countOf(limit, 'stream')} open`,
        30,
      );
  }

  private async catchUp(): Promise<void> {
    const last = await this.log.lastSeq();
    // The log went back, as after a restore: clients reconnect and are told to reload.
    if (last < this.position) this.closeAll();
    if (this.presence.isEmpty) this.position = last;
    else if (last > this.position) await this.sendNew();
  }

  private async sendNew(): Promise<void> {
    for (let more = true; more;) {
      const { entries, mail, streams } = await this.db.snapshot(async () => {
        const entries = await this.entries.after(this.position, BATCH);
        const mail = await this.audience.address(entries, (userId) =>
          this.presence.isWatching(userId),
        );
        const addressed = this.presence.streamsOf(mail.keys());
        const streams = await this.keepValid(addressed);
        return { entries, mail, streams };
      });
      const recentFrom = toInstant(this.clock.now() - RECENT_MS);
      const parcels = new Map(
        [...mail].map(([id, events]) => [id, new Parcel(events, recentFrom)]),
      );
      for (const stream of streams) stream.send(parcels.get(stream.viewer.id)!);
      this.position = entries.at(-1)?.seq ?? this.position;
      more = entries.length === BATCH;
    }
  }

  private async replay(
    userId: string,
    after: number,
  ): Promise<Parcel | undefined> {
    const entries = await this.entries.missed(userId, after, this.position);
    if (!entries) return undefined;
    const mail = await this.audience.address(entries, (id) => id === userId);
    return new Parcel(mail.get(userId) ?? []);
  }

  /** The guard saw each token only once, when its stream opened. Closes those that have ended since. */
  private async keepValid(streams: LiveStream[]): Promise<LiveStream[]> {
    const valid = await this.tokens.stillValid(
      streams.map(({ viewer }) => viewer),
    );
    for (const stream of streams) if (!valid.has(stream.viewer)) stream.close();
    return streams.filter(({ viewer }) => valid.has(viewer));
  }

  private closeAll(): void {
    for (const stream of this.presence.streamsOf()) {
      stream.close();
      this.presence.leave(stream);
    }
  }
}
