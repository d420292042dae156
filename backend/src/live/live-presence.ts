import { Injectable } from '@nestjs/common';
import { EventEmitter } from 'node:events';

/** Who has a live stream open on this process. */
@Injectable()
export class LivePresence extends EventEmitter<{ opened: [userId: string] }> {
  private readonly streams = new Map<string, number>();

  isWatching(userId: string): boolean {
    return this.streams.has(userId);
  }

  enter(userId: string): void {
    this.streams.set(userId, (this.streams.get(userId) ?? 0) + 1);
    this.emit('opened', userId);
  }

  leave(userId: string): void {
    const left = (this.streams.get(userId) ?? 0) - 1;
    if (left > 0) this.streams.set(userId, left);
    else this.streams.delete(userId);
  }
}
