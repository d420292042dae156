import type { CourseLine, LatLng } from '@event-photo-sales/contract';

const KEPT_WHOLE = 300;
const MAX_POINTS = 5_000;
const TOLERANCE_DEGREES = 4 / 111_195;
/** Splitting is quadratic at worst, so it runs on this many points at a time. */
const SPAN = 256;

/**
 * How far each point would be missed if it were dropped: Douglas-Peucker, but
 * measured against where its km falls on the shorter line. So a hairpin or a
 * step back survives, and each km stays in its place.
 */
function weigh({ polyline, kms }: CourseLine): Float64Array {
  const weights = new Float64Array(polyline.length);
  const split = (first: number, last: number, ceiling: number) => {
    const [from, to] = [polyline[first]!, polyline[last]!];
    const squeeze = Math.cos((from[0] * Math.PI) / 180);
    const length = kms[last]! - kms[first]!;
    let [worst, worstSquare] = [0, TOLERANCE_DEGREES ** 2];
    for (let index = first + 1; index < last; index++) {
      const share = (kms[index]! - kms[first]!) / length || 0;
      const point = polyline[index]!;
      const y = from[0] + (to[0] - from[0]) * share - point[0];
      const x = (from[1] + (to[1] - from[1]) * share - point[1]) * squeeze;
      if (x * x + y * y > worstSquare)
        [worst, worstSquare] = [index, x * x + y * y];
    }
    if (!worst) return;
    const weight = (weights[worst] = Math.min(worstSquare, ceiling));
    split(first, worst, weight);
    split(worst, last, weight);
  };
  for (let first = 0; first < polyline.length - 1; first += SPAN) {
    const last = Math.min(first + SPAN, polyline.length - 1);
    weights[first] = weights[last] = Infinity;
    split(first, last, Infinity);
  }
  return weights;
}

const round = (value: number, scale: number) =>
  Math.round(value * scale) / scale;

/** The same course in fewer points, each with the km that it had. */
export function thinLine(line: CourseLine): CourseLine {
  let kept = line.kms.map((_, index) => index);
  if (kept.length > KEPT_WHOLE) {
    const weights = weigh(line);
    const floor = weights.toSorted().at(-MAX_POINTS - 1) ?? 0;
    kept = kept.filter((index) => weights[index]! > floor);
  }
  return {
    polyline: kept.map(
      (index) =>
        line.polyline[index]!.map((value) => round(value, 1e6)) as LatLng,
    ),
    kms: kept.map((index) => round(line.kms[index]!, 1e3)),
  };
}
