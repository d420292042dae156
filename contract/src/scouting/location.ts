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
