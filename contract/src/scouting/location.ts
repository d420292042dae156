import type { Instant } from '../days';

export interface LocationFix {
  lat: number;
  lng: number;
  at: Instant;
}

export interface LocationShare extends LocationFix {
  userId: string;
  eventId: string;
  active: boolean;
}

export interface TeamLocations {
  locations: LocationShare[];
}

/** The reply to a position: when sharing must stop, as the website now has it. */
export interface LocationReceipt {
  endsAt: Instant;
}
