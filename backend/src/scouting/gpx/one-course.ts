import { chainByEnds, chainInOrder } from './chain-by-ends';
import {
  asDrawn,
  backwards,
  gapsOf,
  type Link,
  type Section,
  sum,
} from './section';
import { areSeparateSegments, areSeparateTracks } from './separate-courses';

/** Comparing every end with every other is quadratic. */
export const MAX_UNORDERED_SECTIONS = 300;
/** Ends this close touch. */
const TOUCH_KM = 0.05;
const FASTEST_KM_PER_MS = 100 / 3_600_000;
const NAMES_A_SECTION =
  /\b(section|segment|part|partie|leg|lap|tronçon|relais|teil|tramo)\W*\d/i;

const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

/** The widest gaps that are bridged, by what vouches for the order. */
const bridgesFor = (km: number) => ({
  byEnds: clamp(km * 0.02, 0.25, 5),
  loopPause: Math.min(km * 0.1, 2),
  pause: Math.max(km * 0.25, 2),
});

/** Route planners invent times too, but not ones that a person could keep. */
const isRecording = (sections: Section[]) =>
  sections.every(
    ({ startedAt, finishedAt, km }, at) =>
      km <= (finishedAt - startedAt) * FASTEST_KM_PER_MS &&
      (at === 0 || startedAt >= sections[at - 1]!.finishedAt),
  );

/** In the order of their names, if those count them: "Stage 1", "Stage 2". */
function byNumber(sections: Section[]): Section[] | undefined {
  const numbers = sections.map(({ name }) => name.match(/\d+/g) ?? []);
  // The first number that differs: an earlier one may be the year.
  const place = numbers[0]!.findIndex((number, at) =>
    numbers.some((others) => others[at] !== number),
  );
  const sorted = sections
    .map((section, at) => ({ section, number: Number(numbers[at]![place]) }))
    .sort((a, b) => a.number - b.number);
  return sorted.every(({ number }, at) => number === sorted[0]!.number + at)
    ? sorted.map(({ section }) => section)
    : undefined;
}

/** What a chain misses, wherever it is taken to start. */
function slackOf(chain: Link[]): number {
  const gaps = gapsOf(chain);
  return sum(gaps) - Math.max(...gaps);
}

const widestGap = (chain: Link[]) => Math.max(...gapsOf(chain).slice(1));

/** The way that most sections run, from the widest gap or, in a loop, from the first section. */
function fromItsStart(chain: Link[], first: Section): Link[] {
  const votes = chain.map(
    ({ section, reversed }) =>
      (reversed ? -1 : 1) * (section === first ? 1.5 : 1),
  );
  const ring = sum(votes) < 0 ? backwards(chain) : chain;
  const gaps = gapsOf(ring);
  const widest = Math.max(...gaps);
  const firstAt = ring.findIndex(({ section }) => section === first);
  const at =
    widest - gaps[firstAt]! > TOUCH_KM ? gaps.indexOf(widest) : firstAt;
  return [...ring.slice(at), ...ring.slice(0, at)];
}

const fitsBetter = (chain: Link[], than: Link[]) =>
  2 * slackOf(chain) + TOUCH_KM < slackOf(than);

/** The order and directions given, unless the ends clearly call for others. */
function bestChain(sections: Section[]): { chain: Link[]; inOrder: boolean } {
  const [drawn, turned] = [asDrawn(sections), chainInOrder(sections)];
  const given = fitsBetter(turned, drawn) ? turned : drawn;
  const found =
    widestGap(given) > TOUCH_KM && sections.length <= MAX_UNORDERED_SECTIONS
      ? chainByEnds(sections)
      : given;
  const inOrder = !fitsBetter(found, given);
  return { chain: inOrder ? given : found, inOrder };
}

/** One track's segments as one course, or undefined if they are several. */
export function chainSegments(segments: Section[]): Link[] | undefined {
  if (segments.length === 1 || isRecording(segments)) return asDrawn(segments);
  const bridges = bridgesFor(sum(segments.map(({ km }) => km)));
  const best = bestChain(segments);
  const isAsWritten = (chain: Link[]) =>
    chain.every((link, at) => link.section === segments[at] && !link.reversed);
  // A loop with a pause must not be taken to start after the pause.
  const chain =
    isAsWritten(best.chain) && widestGap(best.chain) <= bridges.loopPause
      ? best.chain
      : fromItsStart(best.chain, segments[0]!);
  const asWritten = isAsWritten(chain);
  return widestGap(chain) > (asWritten ? bridges.pause : bridges.byEnds) ||
    (!asWritten && segments.length > MAX_UNORDERED_SECTIONS) ||
    areSeparateSegments(chain, asWritten)
    ? undefined
    : chain;
}

/** A file's tracks as one course, or undefined if they are several. */
export function chainTracks(tracks: Section[]): Link[] | undefined {
  if (tracks.length === 1) return asDrawn(tracks);
  const bridges = bridgesFor(sum(tracks.map(({ km }) => km)));
  const recorded = isRecording(tracks);
  const numbered = byNumber(tracks);
  const ordered = numbered ?? tracks;
  const declared =
    numbered && tracks.every(({ name }) => NAMES_A_SECTION.test(name));
  const best =
    recorded && !declared
      ? { chain: asDrawn(tracks), inOrder: true }
      : bestChain(ordered);
  const bridge =
    best.inOrder && (declared || recorded) ? bridges.pause : bridges.byEnds;
  const vouchedFor = best.inOrder && (numbered || recorded);
  const chain =
    vouchedFor && widestGap(best.chain) <= bridge
      ? best.chain
      : fromItsStart(best.chain, ordered[0]!);
  return widestGap(chain) > bridge || (!declared && areSeparateTracks(chain))
    ? undefined
    : chain;
}
