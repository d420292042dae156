// The shapes that give away two courses whose ends happen to meet.
import { kmBetween, type LatLng, pointAtKm } from '@event-photo-sales/contract';
import { entryOf, exitOf, type Link, type Section } from './section';

/** A start or finish area. */
const AREA_KM = 0.25;
const SAME_ROAD_KM = 0.04;
const SHORTEST_LOOP_KM = 0.3;
const LAP_SPREAD = 1.05;
const NAMES_A_RACE = /\d\s*(km?|mi|miles?)\b|marathon|\bsemi\b|\bhalf\b/i;
const NAMES_A_PART =
  /(stage|[ée]tape|day|jour|section|part|leg)\W*\d|\d-\d|\s(-|–|to|à)\s\D|[>→]/i;
const STATED_DISTANCE = /(\d+(?:[.,]\d+)?)\s*(?:km?|(mi|miles?))\b/i;
const KM_PER_MILE = 1.609;
const MARATHON_KM = 42.195;
/** A race's name rounds its length. */
const NAME_TOLERANCE = 0.1;

/** Short sections must be closer, or neighbours would count as one place. */
const meet = (one: LatLng, other: LatLng, km: number) =>
  kmBetween(one, other) < Math.min(AREA_KM, km / 5);

const isLoop = ({ start, finish, km }: Section) =>
  km > SHORTEST_LOOP_KM && meet(start, finish, km);

/** From one start or to one finish along the same road, or with both ends in common. */
function areRivals(one: Section, other: Section): boolean {
  const km = Math.min(one.km, other.km);
  const oneStart = meet(one.start, other.start, km);
  const oneFinish = meet(one.finish, other.finish, km);
  const along = Math.min(2 * AREA_KM, km / 2);
  const together = (oneKm: number, otherKm: number) =>
    kmBetween(pointAtKm(one, oneKm), pointAtKm(other, otherKm)) <
    SAME_ROAD_KM + (oneStart ? kmBetween(one.start, other.start) : 0);
  return (
    (oneStart && oneFinish) ||
    (oneStart && together(along, along)) ||
    (oneFinish && together(one.km - along, other.km - along))
  );
}

const hasRivals = (chain: Link[]) =>
  chain.some((one, at) =>
    chain.slice(at + 1).some((other) => areRivals(one.section, other.section)),
  );

/** It is back at its start, or at its finish already, where two tracks meet. */
function endsEarly(chain: Link[]): boolean {
  const [start, finish] = [entryOf(chain[0]!), exitOf(chain.at(-1)!)];
  return chain.slice(1).some((next, at) => {
    const last = chain[at]!;
    return (
      meet(exitOf(last), start, last.section.km) ||
      meet(entryOf(next), finish, next.section.km)
    );
  });
}

/** Two tracks that leave one start, or two races by name that reach one finish. */
function isFork([first, second, third]: Link[]): boolean {
  if (third || first!.reversed === second!.reversed) return false;
  return (
    first!.reversed ||
    [first, second].every((link) => NAMES_A_RACE.test(link!.section.name))
  );
}

/** NaN where the name states no distance. */
function statedKm(name: string): number {
  const [, figure, miles] = STATED_DISTANCE.exec(name) ?? [];
  if (figure)
    return Number(figure.replace(',', '.')) * (miles ? KM_PER_MILE : 1);
  if (/\bsemi\b|half.?marathon/i.test(name)) return MARATHON_KM / 2;
  return /marathon/i.test(name) ? MARATHON_KM : NaN;
}

/** As long as the race that it names, so a track that touches it is another race, or the way there. */
const isWholeRace = ({ section: { name, km } }: Link) =>
  !NAMES_A_PART.test(name) &&
  Math.abs(km / statedKm(name) - 1) <= NAME_TOLERANCE;

export const areSeparateTracks = (chain: Link[]): boolean =>
  chain.some(isWholeRace) ||
  isFork(chain) ||
  endsEarly(chain) ||
  hasRivals(chain);

/** A track claims to be one course, so its segments may be laps, and may repeat a road. */
export function areSeparateSegments(
  chain: Link[],
  asWritten: boolean,
): boolean {
  if (!asWritten) return hasRivals(chain);
  const kms = chain.map(({ section }) => section.km);
  return (
    chain.every(({ section }) => isLoop(section)) &&
    Math.max(...kms) > LAP_SPREAD * Math.min(...kms)
  );
}
