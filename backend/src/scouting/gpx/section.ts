import {
  type CourseLine,
  kmBetween,
  type LatLng,
  measureLine,
} from '@event-photo-sales/contract';

/** A stretch of a file: a segment, or a whole track or route. */
export interface Section extends CourseLine {
  name: string;
  km: number;
  start: LatLng;
  finish: LatLng;
  /** In milliseconds, or NaN where the file has no times. */
  startedAt: number;
  finishedAt: number;
}

/** A section in its place in a course. */
export interface Link {
  section: Section;
  reversed: boolean;
}

export function toSection(
  name: string,
  points: LatLng[],
  [startedAt, finishedAt]: [number, number],
): Section {
  const line = measureLine(points);
  const ends = { start: points[0]!, finish: points.at(-1)! };
  return {
    ...line,
    ...ends,
    name,
    km: line.kms.at(-1)!,
    startedAt,
    finishedAt,
  };
}

export const entryOf = ({ section, reversed }: Link): LatLng =>
  reversed ? section.finish : section.start;
export const exitOf = ({ section, reversed }: Link): LatLng =>
  reversed ? section.start : section.finish;

export const asDrawn = (sections: Section[]): Link[] =>
  sections.map((section) => ({ section, reversed: false }));

export const backwards = (chain: Link[]): Link[] =>
  chain.map((link) => ({ ...link, reversed: !link.reversed })).reverse();

/** The gap before each link, in km. The first is from the finish back to the start. */
export const gapsOf = (chain: Link[]): number[] =>
  chain.map((link, at) => kmBetween(exitOf(chain.at(at - 1)!), entryOf(link)));

export const pointsAlong = (chain: Link[]): LatLng[] =>
  chain.flatMap(({ section: { polyline }, reversed }) =>
    reversed ? polyline.toReversed() : polyline,
  );

export const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);
