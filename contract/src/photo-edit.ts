import type { Box, PhotoAnalysis } from './vision';

export interface PixelSize {
  width: number;
  height: number;
}

/** Rotate first, which grows the canvas, then crop that canvas. */
export interface PhotoEdit {
  /** Degrees clockwise; 0 for none. */
  rotate: number;
  crop: (PixelSize & { originX: number; originY: number }) | null;
}

/** Left, top, right and bottom, in pixels from the photo's centre. */
type Edges = [number, number, number, number];
type Point = [number, number];

/** A crop keeps at least this much of each side, so that it can still be printed. */
const SMALLEST_CROP = 0.5;
/** A crop that keeps more of each side gains nothing, and may clip someone at the edge. */
const LARGEST_CROP = 0.92;
/** Stretching to a head at the edge shortens the other side. Under this share, it costs the runner's legs. */
const LEAST_SIDE = 0.88;
/** Platforms round the grown canvas differently, and blend the rotated border. */
const BORDER_PIXELS = 3;

const corners = ([left, top, right, bottom]: Edges): Point[] => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

function turn(edges: Edges, degrees: number): Point[] {
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return corners(edges).map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
}

function bounds(points: Point[]): Edges {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

/** Moves the edges towards the goal for as long as they fit: together, then one by one. */
function grow(from: Edges, goal: Edges, fits: (edges: Edges) => boolean) {
  let reached = from;
  for (const moving of [[0, 1, 2, 3], [0], [1], [2], [3]]) {
    for (let step = 1; step > 1e-5; step /= 2) {
      const next = reached.map((edge, side) =>
        moving.includes(side) ? edge + (goal[side]! - edge) * step : edge,
      ) as Edges;
      if (fits(next)) reached = next;
    }
  }
  return reached;
}

/** The frame of the photo's shape around the subject, slid inside `whole`. */
function frameAround([left, top, right, bottom]: Edges, whole: Edges): Edges {
  const [, , reachX, reachY] = whole;
  const needed = Math.max((right - left) / reachX, (bottom - top) / reachY) / 2;
  const scale = needed > LARGEST_CROP ? 1 : Math.max(SMALLEST_CROP, needed);
  const slide = (centre: number, reach: number) =>
    Math.sign(centre) * Math.min(Math.abs(centre), reach * (1 - scale));
  const x = slide((left + right) / 2, reachX);
  const y = slide((top + bottom) / 2, reachY);
  const [halfWidth, halfHeight] = [reachX * scale, reachY * scale];
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

/**
 * What the two switches do to an upright photo of that size. No corner is
 * empty and nothing in `keep` is cut: a photo that cannot be levelled on those
 * terms is not rotated.
 */
export function planEdit(
  size: PixelSize,
  analysis: PhotoAnalysis,
  switches: { crop: boolean; straighten: boolean },
): PhotoEdit {
  const { width, height } = size;
  const rotate = (switches.straighten && analysis.tilt) || 0;
  const runners = switches.crop ? analysis.runners : null;
  if (!rotate && !runners) return { rotate: 0, crop: null };

  const place = (box: Box) => {
    const [left, top] = [(box.x - 0.5) * width, (box.y - 0.5) * height];
    return turn(
      [left, top, left + box.width * width, top + box.height * height],
      rotate,
    );
  };
  const border = rotate ? BORDER_PIXELS : -1e-6;
  const fits = (edges: Edges) =>
    turn(edges, -rotate).every(
      ([x, y]) =>
        Math.abs(x) <= width / 2 - border && Math.abs(y) <= height / 2 - border,
    );
  const canvas = bounds(place({ x: 0, y: 0, width: 1, height: 1 }));
  const scale = Math.min(
    (width / 2 - border) / canvas[2],
    (height / 2 - border) / canvas[3],
  );
  const [reachX, reachY] = [(width / 2) * scale, (height / 2) * scale];
  const whole: Edges = [-reachX, -reachY, reachX, reachY];

  const kept = analysis.keep.flatMap(place);
  const wanted = runners
    ? frameAround(bounds([...place(runners), ...kept]), whole)
    : whole;
  const core = bounds(
    kept.length
      ? kept
      : [[(wanted[0] + wanted[2]) / 2, (wanted[1] + wanted[3]) / 2]],
  );
  const edges = grow(core, bounds([...corners(wanted), ...kept]), fits);
  const squeezed = [0, 1].some(
    (side) =>
      edges[side + 2]! - edges[side]! <
      (wanted[side + 2]! - wanted[side]!) * LEAST_SIDE,
  );
  if (!fits(core) || squeezed) {
    return rotate
      ? planEdit(size, analysis, { ...switches, straighten: false })
      : { rotate: 0, crop: null };
  }
  const [originX, originY, right, bottom] = edges.map((edge, side) =>
    Math.max(0, Math.round(edge - canvas[side % 2]!)),
  ) as Edges;
  const crop = {
    originX,
    originY,
    width: right - originX,
    height: bottom - originY,
  };
  const untouched = !rotate && crop.width === width && crop.height === height;
  return { rotate, crop: untouched ? null : crop };
}
