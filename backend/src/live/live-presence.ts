import { Injectable } from '@nestjs/common';
import { EventEmitter } from 'node:events';
import type { LiveStream } from './live-stream';

/** Who has a live stream open on this process. */
@Injectable()
export class LivePresence extends EventEmitter<{ opened: [userId: string] }> {
  private readonly streams = new Map<string, Set<LiveStream>>();

  isWatching(userId: string): boolean {
    return this.streams.has(userId);
  }

  get isEmpty(): boolean {
    return this.streams.size === 0;
  }

  countOf(userId: string): number {
    return this.streams.get(userId)?.size ?? 0;
  }

  /** Those users' streams, or everyone's. */
  streamsOf(userIds: Iterable<string> = this.streams.keys()): LiveStream[] {
    return [...userIds].flatMap((id) => [...(this.streams.get(id) ?? [])]);
  }

  enter(stream: LiveStream): void {
    const userId = stream.viewer.id;
    this.streams.set(
      userId,
      (this.streams.get(userId) ?? new Set<LiveStream>()).add(stream),
    );
    this.emit('opened', userId);
  }

  leave(stream: LiveStream): void {
    const streams = this.streams.get(stream.viewer.id);
    streams?.delete(stream);
    if (!streams?.size) this.streams.delete(stream.viewer.id);
  }
}
