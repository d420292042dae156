import { addDays, type Day, MINUTE_MS, toInstant } from '../days';
import { kmBetween } from './course-line';
import type { Leg, Plan, Spot } from './plan';

/** Paths and roads are longer than the straight line. */
const DETOUR = 1.4;
const LONGEST_WALK_KM = 1.5;
const WALK_KMH = 4.5;
const DRIVE_KMH = 40;
const PARKING_MINUTES = 5;
const MAX_DAYS = 366;

/** A spot that no runner passes comes last among its equals. */
const firstRunnerAt = ({ passFrom }: Spot) =>
  passFrom ? Date.parse(passFrom) : Number.MAX_SAFE_INTEGER;

/** One person's stops on one day, in order. */
export const roundOf = (
  spots: Spot[],
  assigneeId: string | null,
  day: Day,
): Spot[] =>
  spots
    .filter((spot) => spot.assigneeId === assigneeId && spot.day === day)
    .sort(
      (a, b) =>
        a.order - b.order ||
        firstRunnerAt(a) - firstRunnerAt(b) ||
        (a.id < b.id ? -1 : 1),
    );

/** The `order` that slots a spot into its round by pass time, and moves no other stop. */
export function orderFor(spot: Spot, spots: Spot[]): number {
  const others = roundOf(spots, spot.assigneeId, spot.day).filter(
    ({ id }) => id !== spot.id,
  );
  const earlier = others.filter(
    (other) => firstRunnerAt(other) <= firstRunnerAt(spot),
  );
  return (earlier.at(-1) ?? others[0])?.order ?? 1;
}

function travel(from: Spot, to: Spot): Pick<Leg, 'mode' | 'minutes' | 'km'> {
  const km = kmBetween([from.lat, from.lng], [to.lat, to.lng]) * DETOUR;
  const walk = km <= LONGEST_WALK_KM;
  const minutes = walk
    ? (km / WALK_KMH) * 60
    : (km / DRIVE_KMH) * 60 + PARKING_MINUTES;
  return {
    mode: walk ? 'walk' : 'drive',
    minutes: Math.ceil(minutes),
    km: Math.round(km * 10) / 10,
  };
}

function legsOfRound(round: Spot[]): Leg[] {
  let shot = round[0]?.passes[0];
  let freeAt = shot ? Date.parse(shot.to) : -Infinity;
  return round.slice(1).map((to, index) => {
    const from = round[index]!;
    const way = travel(from, to);
    const arrival = freeAt + way.minutes * MINUTE_MS;
    const firstSeen = shot ? Date.parse(shot.from) : -Infinity;
    // Where the course comes by again, a later pass will do.
    shot =
      to.passes.find((pass) => Date.parse(pass.from) >= arrival) ??
      to.passes.at(-1);
    const due = shot ? Date.parse(shot.from) : Infinity;
    freeAt = Math.max(arrival, shot ? Date.parse(shot.to) : -Infinity);
    const leaveBy = due - way.minutes * MINUTE_MS;
    const late =
      arrival > due
        ? {
            minutes: Math.ceil((arrival - due) / MINUTE_MS),
            leaveBy: leaveBy > firstSeen ? toInstant(leaveBy) : null,
          }
        : null;
    return { fromSpotId: from.id, toSpotId: to.id, ...way, late };
  });
}

export function legsOf(spots: Spot[]): Leg[] {
  const rounds = new Map(
    spots
      .filter((spot) => spot.assigneeId)
      .map((spot) => [`${spot.day} ${spot.assigneeId}`, spot]),
  );
  return [...rounds.values()].flatMap(({ assigneeId, day }) =>
    legsOfRound(roundOf(spots, assigneeId, day)),
  );
}

/** The event's days, and any other on which a spot was left when its dates moved. */
export function daysOf({ startDate, endDate, spots }: Plan): Day[] {
  const days = new Set(spots.map((spot) => spot.day));
  for (let count = 0; count < MAX_DAYS; count++) {
    const day = addDays(startDate, count);
    if (day > endDate) break;
    days.add(day);
  }
  return [...days].sort();
}
