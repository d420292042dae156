import type { Instant } from './days';
import type { Money } from './money';
import type { PhotoLinks } from './photo';
import type { Amounts } from './split';

export const ORDER_TYPES = ['pack', 'single', 'topup'] as const;
export type OrderType = (typeof ORDER_TYPES)[number];

export const ORDER_SOURCES = ['gallery', 'search', 'invite'] as const;
export type OrderSource = (typeof ORDER_SOURCES)[number];

export interface OrderShare extends Amounts<Money> {
  userId: string;
  name: string;
  photoCount: number;
  /** Its part of the refunds so far, as a positive amount. `net` is before them. */
  refunded: Money;
}

/** `GET /orders/{id}`. Its own amounts are the whole order's, or their share for someone who has left the event. */
export interface OrderDetail extends Amounts<Money> {
  id: string;
  eventId: string;
  eventName: string;
  createdAt: Instant;
  type: OrderType;
  paymentMethod: string;
  source: OrderSource;
  currency: string;
  /** Taken back so far, as a positive amount. */
  refunded: Money;
  photoIds: string[];
  /** Empty for someone who has left the event. */
  photos: PhotoLinks[];
  /** True for a top-up without photos: `photos` are then its requests' photos. */
  toReview: boolean;
  shares: OrderShare[];
}
