import type { OrderType } from '@event-photo-sales/contract';
import { Injectable } from '@nestjs/common';

export interface OrderFacts {
  id: string;
  eventId: string;
  type: OrderType;
  bib: number | null;
  photoIds: string[];
  requestIds: string[];
}

/** What one domain tells the others. The sender knows none of its listeners. */
export interface DomainEventMap {
  /** The website saved the event, and may have switched face matching. */
  'event.saved': { eventId: string };
  /** Its set of bibs is no longer the same. The sender holds the event's row. */
  'startList.changed': { eventId: string };

  'photo.stored': { eventId: string; photoId: string };
  /** An order brought a deleted photo back. */
  'photo.restored': { eventId: string; photoId: string };
  'photos.deleted': { photoIds: string[] };

  /** Its photos are not locked yet, so a listener can take the locks that come before theirs. */
  'order.placed': OrderFacts;
  /** In part or in whole. The sender holds the order's row. */
  'order.refunded': OrderFacts;
}

type Name = keyof DomainEventMap;
type Listener<N extends Name> = (event: DomainEventMap[N]) => Promise<unknown>;

/**
 * Listeners run one after another in the sender's transaction, so their writes
 * commit with its own, and a listener that throws undoes them all.
 */
@Injectable()
export class DomainEvents {
  private readonly listeners: { [N in Name]?: Listener<N>[] } = {};

  /** Call it from a constructor. A provider thus listens after those that it is given. */
  on<N extends Name>(name: N, listener: Listener<N>): void {
    const listeners: Listener<N>[] = (this.listeners[name] ??= []);
    listeners.push(listener);
  }

  async emit<N extends Name>(name: N, event: DomainEventMap[N]): Promise<void> {
    for (const listener of this.listeners[name] ?? []) await listener(event);
  }
}
