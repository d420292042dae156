import { type Day, dayOf, MINUTE_MS, toInstant } from '../days';
import { kmBetween, type LatLng, leastBy, visitsTo } from './course-line';
import { type Light, lightOf, sunAt } from './light';
import type { Course, Pass, PlacedSpot, Plan, Spot, StreetPhoto } from './plan';

/** How far from a course a photographer can stand and still shoot it. */
export const LENS_REACH_KM = 0.15;
const LIGHT_WORTH: Record<Light, number> = { golden: 1, harsh: 0.6, low: 0.25 };
const MOMENTS_PER_PASS = 24;

export function passesAt(courses: Course[], point: LatLng): Pass[] {
  return courses
    .flatMap((course) =>
      visitsTo(course, point, LENS_REACH_KM).map((visit): Pass => {
        const km = Math.round(visit.km * 1000) / 1000;
        const timeAt = (pace: number) =>
          Date.parse(course.startTime) + Math.round(km * pace * 60) * 1000;
        const at = timeAt(course.paceMinPerKm);
        return {
          courseId: course.id,
          km,
          from: toInstant(timeAt(course.fastestPaceMinPerKm)),
          at: toInstant(at),
          to: toInstant(timeAt(course.slowestPaceMinPerKm)),
          light: lightOf(sunAt(at, ...point).altitude),
        };
      }),
    )
    .sort((a, b) => Date.parse(a.from) - Date.parse(b.from));
}

type Timetable = Pick<Plan, 'courses' | 'timeZone'>;

/** A window that crosses midnight belongs to each day that it touches. */
export const passesOn = (
  { courses, timeZone }: Timetable,
  point: LatLng,
  day: Day,
): Pass[] =>
  passesAt(courses, point).filter(
    ({ from, to }) =>
      dayOf(Date.parse(from), timeZone) <= day &&
      day <= dayOf(Date.parse(to), timeZone),
  );

export function timeSpot(spot: PlacedSpot, plan: Timetable): Spot {
  const passes = passesOn(plan, [spot.lat, spot.lng], spot.day);
  const [first] = passes;
  return {
    ...spot,
    passes,
    km: first?.km ?? null,
    passFrom: first?.from ?? null,
    passTo: first?.to ?? null,
    light: first?.light ?? null,
  };
}

export interface Moment {
  at: number;
  light: Light;
  sun: ReturnType<typeof sunAt>;
}

/** Where the flow of runners, which peaks with the pack, meets the best light. */
export function bestMoment(passes: Pass[], point: LatLng): Moment | undefined {
  const moments = passes.flatMap((pass) => {
    const peak = Date.parse(pass.at);
    return [pass.from, pass.to].flatMap((edge) =>
      Array.from({ length: MOMENTS_PER_PASS / 2 }, (_, step) => {
        const share = step / (MOMENTS_PER_PASS / 2);
        const minutes = ((Date.parse(edge) - peak) * share) / MINUTE_MS;
        const at = peak + Math.trunc(minutes) * MINUTE_MS;
        const sun = sunAt(at, ...point);
        return { at, sun, light: lightOf(sun.altitude), flow: 1 - share };
      }),
    );
  });
  return leastBy(moments, ({ flow, light }) => -flow * LIGHT_WORTH[light]);
}

export function streetPhotoAt(
  photos: StreetPhoto[],
  point: LatLng,
): StreetPhoto | undefined {
  const away = ({ lat, lng }: StreetPhoto) => kmBetween([lat, lng], point);
  const nearest = leastBy(photos, away);
  return nearest && away(nearest) <= LENS_REACH_KM ? nearest : undefined;
}
