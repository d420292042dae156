import { type Day, dayOf, MINUTE_MS } from '../days';
import { type LatLng, leastBy, pointAtKm, visitsTo } from './course-line';
import type { LocationFix } from './location';
import { LENS_REACH_KM } from './passes';
import type { Course } from './plan';

/** A report this close to the time shown is drawn where it was made. */
const FRESH_MS = 5 * MINUTE_MS;
/** Nearer the start than this, a report says little of the runner's pace. */
const PACE_KNOWN_KM = 0.3;

export interface RunnerPosition extends LocationFix {
  bib: number;
}

export interface RunnerPositions {
  /** For each runner with any, the report nearest to the time asked for. */
  positions: RunnerPosition[];
}

export interface TimeSpan {
  from: number;
  to: number;
}

interface Runner {
  course: Course;
  start: number;
  pace: number;
  report?: { at: number; position: LatLng };
}

const spanOf = (course: Course): TimeSpan => {
  const from = Date.parse(course.startTime);
  const minutes = course.lengthKm * course.slowestPaceMinPerKm;
  return { from, to: from + Math.ceil(minutes) * MINUTE_MS };
};

/** The courses that have runners on them that day. */
export const coursesOn = (
  courses: Course[],
  day: Day,
  timeZone: string,
): Course[] =>
  courses.filter((course) => {
    const { from, to } = spanOf(course);
    return dayOf(from, timeZone) <= day && day <= dayOf(to, timeZone);
  });

/** From the first start to the last finish. */
export function raceSpan(courses: Course[]): TimeSpan | undefined {
  if (!courses.length) return undefined;
  const spans = courses.map(spanOf);
  return {
    from: Math.min(...spans.map((span) => span.from)),
    to: Math.max(...spans.map((span) => span.to)),
  };
}

/** Paces from the fastest to the slowest, thickest at the course's own. */
function paceAtRank(course: Course, rank: number): number {
  const { fastestPaceMinPerKm: fast, slowestPaceMinPerKm: slow } = course;
  const ahead = (slow - fast) * (course.paceMinPerKm - fast);
  const behind = (slow - fast) * (slow - course.paceMinPerKm);
  return rank * (slow - fast) < course.paceMinPerKm - fast
    ? fast + Math.sqrt(rank * ahead)
    : slow - Math.sqrt((1 - rank) * behind);
}

/** The runner that a report implies, on the pass that needs the likeliest pace. */
function reportedRunner(
  courses: Course[],
  report: NonNullable<Runner['report']>,
): Runner | undefined {
  const guesses = courses.flatMap((course) => {
    const start = Date.parse(course.startTime);
    const minutes = (report.at - start) / MINUTE_MS;
    return visitsTo(course, report.position, LENS_REACH_KM).map(({ km }) => {
      const known = km >= PACE_KNOWN_KM && minutes > 0;
      const pace = known ? minutes / km : course.paceMinPerKm;
      const miss = Math.abs(minutes - km * course.paceMinPerKm);
      return { course, start, pace, report, miss };
    });
  });
  return leastBy(guesses, (guess) => guess.miss);
}

/**
 * One entry per runner, worked out once so that moving through time is cheap.
 * A start list names no course, so runners without a report are shared evenly.
 */
export function fieldOf(
  courses: Course[],
  runnerCount: number,
  positions: RunnerPosition[],
): Runner[] {
  const span = raceSpan(courses);
  if (!span) return [];
  const size = Math.max(runnerCount, positions.length);
  const starts = courses.map((course) => Date.parse(course.startTime));
  return Array.from({ length: size }, (_, index) => {
    const sent = positions[index];
    const at = sent ? Date.parse(sent.at) : -Infinity;
    // A report from another stage says nothing of this one.
    const report =
      sent && at >= span.from - FRESH_MS
        ? { at, position: [sent.lat, sent.lng] as LatLng }
        : undefined;
    const course = courses[index % courses.length]!;
    return (
      (report && at <= span.to && reportedRunner(courses, report)) || {
        course,
        start: starts[index % courses.length]!,
        pace: paceAtRank(course, (index + 0.5) / size),
        report,
      }
    );
  });
}

export function dotsAt(
  field: Runner[],
  at: number,
): { dots: LatLng[]; reported: number } {
  let reported = 0;
  const dots = field.map(({ course, start, pace, report }) => {
    if (!report || Math.abs(at - report.at) > FRESH_MS)
      return pointAtKm(course, (at - start) / MINUTE_MS / pace);
    reported++;
    return report.position;
  });
  return { dots, reported };
}
