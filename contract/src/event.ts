import { type Day, dayOf, type Instant } from './days';
import { type Money, sum, toMinor, toMoney } from './money';

export const VISIBILITIES = ['public', 'unlisted'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const ROLES = ['photographer', 'organizer'] as const;
export type Role = (typeof ROLES)[number];

/** A reader's earnings: their own share, or the whole event's for an organizer. */
export interface Earnings {
  net: Money;
  /** The reader's own share of the net. */
  ownNet: Money;
  /** The figures include other people's money. */
  team: boolean;
  salesCount: number;
  photosSold: number;
}

/** `GET /events/{id}`. */
export interface RaceEvent extends Earnings {
  id: string;
  name: string;
  startDate: Day;
  endDate: Day;
  timeZone: string;
  endsAt: Instant;
  visibility: Visibility;
  /** A demo event's is a path on the API, as is its `qrPayload`. */
  galleryUrl: string;
  qrPayload: string;
  faceMatching: boolean;
  role: Role;
  memberCount: number;
  /** The whole gallery's, deleted photos aside. */
  photoCount: number;
  runnerCount: number;
  currency: string;
}

export interface LifetimeRace extends Earnings {
  eventId: string;
  name: string;
  startDate: Day;
}

export type SeasonRace = Omit<LifetimeRace, 'eventId'>;

export interface Milestone {
  amount: Money;
  reached: boolean;
}

export interface Lifetime extends Earnings {
  /** Every race with a sale, newest first, those that the reader has left included. */
  races: LifetimeRace[];
  /** Those reached, then the next. */
  milestones: Milestone[];
}

/** `GET /events`. */
export interface EventList {
  currency: string;
  /** Newest first. */
  events: RaceEvent[];
  lifetime: Lifetime;
}

export interface TeamMember {
  userId: string;
  eventId: string;
  name: string;
  /** Null for someone who is no longer a member. */
  role: Role | null;
  photoCount: number;
  shareNet: Money;
}

/** `GET /events/{id}/team`. The shares and `unassignedNet` add up to `net`. */
export interface TeamShares {
  currency: string;
  net: Money;
  members: TeamMember[];
  /** From top-ups that arrived while the event had no member. */
  unassignedNet: Money;
}

export interface VisibilityChange {
  visibility: Visibility;
}

/** An event as the website reads it. */
export type WebsiteEvent = Pick<
  RaceEvent,
  | 'id'
  | 'name'
  | 'startDate'
  | 'endDate'
  | 'timeZone'
  | 'visibility'
  | 'galleryUrl'
>;

export interface WebsiteEventPage {
  events: WebsiteEvent[];
  nextCursor: string | null;
}

export const hasTeamView = ({
  role,
  memberCount,
}: Pick<RaceEvent, 'role' | 'memberCount'>): boolean =>
  role === 'organizer' || memberCount > 1;

export const EVENT_PHASES = ['today', 'upcoming', 'past'] as const;
export type EventPhase = (typeof EVENT_PHASES)[number];

/** Judged by the calendar where the race is run. */
export function phaseOf(
  event: Pick<RaceEvent, 'startDate' | 'endDate' | 'timeZone'>,
  now: number,
): EventPhase {
  const day = dayOf(now, event.timeZone);
  if (day < event.startDate) return 'upcoming';
  return day > event.endDate ? 'past' : 'today';
}

export function addEarnings(
  parts: readonly Earnings[],
  currency: string,
): Earnings {
  const total = (key: 'net' | 'ownNet') =>
    toMoney(sum(parts.map((part) => toMinor(part[key], currency))), currency);
  return {
    net: total('net'),
    ownNet: total('ownNet'),
    team: parts.some((part) => part.team),
    salesCount: sum(parts.map((part) => part.salesCount)),
    photosSold: sum(parts.map((part) => part.photosSold)),
  };
}

/** The year's races that have begun, sold or not, and any that has sold ahead of its start. */
export function seasonOf(
  { events, lifetime }: EventList,
  today: Day,
): SeasonRace[] {
  const sold = new Set(lifetime.races.map((race) => race.eventId));
  const unsold = events.filter(
    (event) => !sold.has(event.id) && event.startDate <= today,
  );
  return [...lifetime.races, ...unsold].filter((race) =>
    race.startDate.startsWith(today.slice(0, 4)),
  );
}

/** 100, 250, 500, 1,000, 2,500 and so on, up to the first that is not reached. */
export function milestonesOf(net: Money, currency: string): Milestone[] {
  const milestones = [];
  for (let base = toMinor('100', currency); ; base *= 10) {
    for (const amount of [base, base * 2.5, base * 5]) {
      const reached = toMinor(net, currency) >= amount;
      milestones.push({ amount: toMoney(amount, currency), reached });
      if (!reached) return milestones;
    }
  }
}
