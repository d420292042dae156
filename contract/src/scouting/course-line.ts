export type LatLng = [lat: number, lng: number];

export interface CourseLine {
  polyline: LatLng[];
  /** Each point's distance from the start, measured before the line was thinned. */
  kms: number[];
}

export interface CoursePlace {
  km: number;
  position: LatLng;
  /** From the point that was asked about. */
  awayKm: number;
}

const RADIANS = Math.PI / 180;
const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;
/** Two stretches this close together are the same place: both sides of a road. */
const SAME_PLACE_KM = 0.04;
/** Further apart than this along the course, they are two visits to it. */
const NEW_VISIT_KM = 0.15;
const SEGMENTS_PER_STRETCH = 32;

export function kmBetween([lat1, lng1]: LatLng, [lat2, lng2]: LatLng): number {
  const haversine =
    Math.sin(((lat2 - lat1) * RADIANS) / 2) ** 2 +
    Math.cos(lat1 * RADIANS) *
      Math.cos(lat2 * RADIANS) *
      Math.sin(((lng2 - lng1) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function measureLine(polyline: LatLng[]): CourseLine {
  let km = 0;
  const kms = polyline.map(
    (point, index) => (km += kmBetween(polyline[index - 1] ?? point, point)),
  );
  return { polyline, kms };
}

export const partWay = (from: LatLng, to: LatLng, share: number): LatLng => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

/** The start before it, and the finish after it. */
export function pointAtKm({ polyline, kms }: CourseLine, km: number): LatLng {
  let [low, high] = [0, kms.length - 1];
  if (km <= 0) return polyline[low]!;
  if (km >= kms[high]!) return polyline[high]!;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (kms[middle]! <= km) low = middle;
    else high = middle;
  }
  const share = (km - kms[low]!) / (kms[high]! - kms[low]!);
  return partWay(polyline[low]!, polyline[high]!, share);
}

/** Every segment that comes within reach, in course order, by its nearest point. */
function placesWithin(
  { polyline, kms }: CourseLine,
  [lat, lng]: LatLng,
  reachKm: number,
): CoursePlace[] {
  const kmPerLng = KM_PER_DEGREE * Math.cos(lat * RADIANS);
  const places: CoursePlace[] = [];
  const last = polyline.length - 1;
  for (let index = 0; index < last; index++) {
    const from = polyline[index]!;
    const x = (from[1] - lng) * kmPerLng;
    const y = (from[0] - lat) * KM_PER_DEGREE;
    // A stretch that starts further off than its own length cannot come near.
    const end = Math.min(last, index + SEGMENTS_PER_STRETCH);
    const range = (kms[end]! - kms[index]!) * 1.1 + reachKm;
    if (x * x + y * y > range * range) {
      index = end - 1;
      continue;
    }
    const to = polyline[index + 1]!;
    const dx = (to[1] - from[1]) * kmPerLng;
    const dy = (to[0] - from[0]) * KM_PER_DEGREE;
    const along = -(x * dx + y * dy) / (dx * dx + dy * dy) || 0;
    const share = Math.max(0, Math.min(1, along));
    const awayKm = Math.sqrt((x + dx * share) ** 2 + (y + dy * share) ** 2);
    if (awayKm > reachKm) continue;
    places.push({
      km: kms[index]! + (kms[index + 1]! - kms[index]!) * share,
      position: partWay(from, to, share),
      awayKm,
    });
  }
  return places;
}

/** Each separate time that the course comes by a point, in course order. */
export function visitsTo(
  line: CourseLine,
  point: LatLng,
  reachKm: number,
): CoursePlace[] {
  const places = placesWithin(line, point, reachKm);
  const nearest = places.reduce(
    (least, { awayKm }) => Math.min(least, awayKm),
    Infinity,
  );
  const visits: CoursePlace[] = [];
  let previousKm = -Infinity;
  for (const place of places) {
    if (place.awayKm > nearest + SAME_PLACE_KM) continue;
    if (place.km - previousKm > NEW_VISIT_KM) visits.push(place);
    else if (place.awayKm < visits.at(-1)!.awayKm)
      visits[visits.length - 1] = place;
    previousKm = place.km;
  }
  return visits;
}

export function leastBy<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
): Item | undefined {
  let least: Item | undefined;
  let leastValue = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value < leastValue) [least, leastValue] = [item, value];
  }
  return least;
}

/** The nearest point of any course, if one is within reach. */
export const snapToCourse = (
  lines: CourseLine[],
  point: LatLng,
  reachKm: number,
): LatLng | undefined =>
  leastBy(
    lines.flatMap((line) => placesWithin(line, point, reachKm)),
    (place) => place.awayKm,
  )?.position;
