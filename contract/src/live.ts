import type { BravoItem, MoneyItem } from './feed';

/** What a silent `change` event says is out of date. */
export type ChangeTopic =
  'account' | 'event' | 'photo' | 'request' | 'plan' | 'location';

export interface LiveSubject {
  id: string;
  eventId: string;
}

/** The JSON data of each event on `GET /live`. */
export interface LiveData {
  sale: MoneyItem;
  refund: MoneyItem;
  bravo: BravoItem;
  request: LiveSubject;
  online: LiveSubject;
  change: LiveSubject & { topic: ChangeTopic };
}

export type LiveType = keyof LiveData;

/** `seq` is the event id. It rises in commit order. */
export type LiveEvent = {
  [Type in LiveType]: { seq: number; type: Type; data: LiveData[Type] };
}[LiveType];
