import type { Point } from './area';
import { blobs } from './blobs';
import type { Frame } from './picture';

const TEXT_PIXEL = 0.2;
const FEWEST_PIXELS = 48;
const STEEPEST = Math.PI / 4;

/** Only the ends of each row can touch a rectangle around them all. */
function outline(points: Point[]): Point[] {
  const rows = new Map<number, [Point, Point]>();
  for (const point of points) {
    const ends = rows.get(point.y);
    if (!ends) rows.set(point.y, [point, point]);
    else if (point.x < ends[0].x) ends[0] = point;
    else if (point.x > ends[1].x) ends[1] = point;
  }
  return [...rows.values()].flat();
}

/** The smallest rectangle around the points, tried every two degrees. */
function tightestFrame(points: Point[]): Frame {
  let best: Frame | undefined;
  for (let angle = -STEEPEST; angle < STEEPEST; angle += STEEPEST / 22) {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { x, y } of points) {
      left = Math.min(left, x * cos + y * sin);
      right = Math.max(right, x * cos + y * sin);
      top = Math.min(top, y * cos - x * sin);
      bottom = Math.max(bottom, y * cos - x * sin);
    }
    const [width, height] = [right - left + 1, bottom - top + 1];
    if (best && width * height >= best.width * best.height) continue;
    const [along, across] = [(left + right) / 2, (top + bottom) / 2];
    const [x, y] = [along * cos - across * sin, along * sin + across * cos];
    best = { x, y, width, height, angle };
  }
  return best!;
}

/** The core of each line of text, from the detector's map of likelihoods. */
export function textFrames(map: Float32Array, width: number): Frame[] {
  const labels = new Uint8Array(map.length);
  for (let index = 0; index < map.length; index++)
    if (map[index]! >= TEXT_PIXEL) labels[index] = 1;
  return [...blobs(labels, width)]
    .filter((points) => points.length >= FEWEST_PIXELS)
    .map((points) => tightestFrame(outline(points)));
}
