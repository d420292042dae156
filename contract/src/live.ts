import type { Instant } from './days';
import type { BravoItem, MoneyItem } from './feed';

/** What a silent `change` event says is out of date. */
export type ChangeTopic =
  'account' | 'event' | 'photo' | 'request' | 'plan' | 'location';

export interface LiveSubject {
  id: string;
  eventId: string;
  /** When it happened. */
  createdAt: Instant;
}

export interface LiveBravo extends BravoItem {
  /** The photo's recent bravos by quarter hour, from which any zone's day adds up. None once it is deleted. */
  applause: { at: Instant; count: number }[];
}

/** The JSON data of each event on `GET /live`. */
export interface LiveData {
  sale: MoneyItem;
  refund: MoneyItem;
  bravo: LiveBravo;
  request: LiveSubject;
  online: LiveSubject;
  change: LiveSubject & { topic: ChangeTopic };
}

export type LiveType = keyof LiveData;

/** `seq` is the event id. It rises in commit order. */
export type LiveEvent = {
  [Type in LiveType]: { seq: number; type: Type; data: LiveData[Type] };
}[LiveType];

/**
 * What the stream says of itself. Its data is `{ seq }`.
 * - `ready`: everything up to `seq` has been sent.
 * - `reload`: the events missed cannot be sent, so read everything again.
 * - `history`: rows of earlier days were left out, so read those days again.
 */
export interface LiveSignal {
  seq: number;
  type: 'ready' | 'reload' | 'history';
}

/** One server-sent event of `GET /live`, with its `data` parsed as JSON. */
export type LiveMessage =
  | {
      [Type in LiveType]: { id: string; event: Type; data: LiveData[Type] };
    }[LiveType]
  | { id?: string; event: LiveSignal['type']; data: Pick<LiveSignal, 'seq'> };

/** An open stream is never silent for longer. */
export const HEARTBEAT_MS = 10_000;
