import type { Day, Instant } from '../days';
import type { PhotoLinks } from '../photo';
import type { CourseLine } from './course-line';
import type { Light } from './light';

export const MAX_SPOTS = 500;
export const MAX_SPOT_NAME = 80;

export interface Course extends CourseLine {
  id: string;
  eventId: string;
  name: string | null;
  lengthKm: number;
  startTime: Instant;
  paceMinPerKm: number;
  fastestPaceMinPerKm: number;
  slowestPaceMinPerKm: number;
}

/** One time that a course goes by a place. */
export interface Pass {
  courseId: string;
  km: number;
  /** The fastest runner, the pack and the slowest runner. */
  from: Instant;
  at: Instant;
  to: Instant;
  /** As the pack goes by. */
  light: Light;
}

/** What is stored of a spot. The rest follows from the courses. */
export interface PlacedSpot {
  id: string;
  eventId: string;
  name: string;
  day: Day;
  lat: number;
  lng: number;
  assigneeId: string | null;
  order: number;
}

export interface Spot extends PlacedSpot {
  /** Those of the spot's day. */
  passes: Pass[];
  /** Of the first pass; null where there is none. */
  km: number | null;
  passFrom: Instant | null;
  passTo: Instant | null;
  light: Light | null;
}

export interface Leg {
  fromSpotId: string;
  toSpotId: string;
  mode: 'walk' | 'drive';
  /** Estimated from the distance. */
  minutes: number;
  km: number;
  /**
   * Set when leaving after the last runner misses the next spot's first.
   * `leaveBy` is null if it would come before any runner has been seen.
   */
  late: { minutes: number; leaveBy: Instant | null } | null;
}

export interface StreetPhoto extends PhotoLinks {
  lat: number;
  lng: number;
}

/** Everything that Scouting and My day need offline. */
export interface Plan {
  eventId: string;
  timeZone: string;
  startDate: Day;
  endDate: Day;
  endsAt: Instant;
  runnerCount: number;
  team: { userId: string; name: string }[];
  courses: Course[];
  spots: Spot[];
  legs: Leg[];
  streetPhotos: StreetPhoto[];
}
