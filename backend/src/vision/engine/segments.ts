import type { Point } from './area';
import { type Picture, toSharp } from './picture';

const LONG_EDGE = 768;
/** A segment's length, in pixels. A long edge gives many, and so counts for more. */
const SPAN = 40;
/** Pixels across for each one down, up to about 20 degrees. */
const SLOPES = Array.from({ length: 17 }, (_, index) => (index - 8) * 0.05);
/** The steepest line, and the pixels beside it, stay in the photo. */
const MARGIN = 12;
const FAINT_CONTRAST = 5;
const LEAST_STRENGTH = 0.3;

/** Placed from the photo's centre, in fractions of its long edge. */
export interface Segment extends Point {
  /** Degrees clockwise from plumb. */
  lean: number;
  /** The share of its length along which the edge is clear. */
  strength: number;
}

/** From -1 to 1 at each pixel. A faint post counts nearly as much as a bold one. */
function plumbEdges(grey: Buffer, width: number): Float32Array {
  const edges = new Float32Array(grey.length);
  for (let at = width; at < grey.length - width; at++) {
    const dx = grey[at + 1]! - grey[at - 1]!;
    const dy = grey[at + width]! - grey[at - width]!;
    edges[at] = (dx * Math.abs(dx)) / (dx * dx + dy * dy + FAINT_CONTRAST ** 2);
  }
  return edges;
}

const shift = (slope: number, row: number) =>
  Math.round(slope * ((SPAN - 1) / 2 - row));

/** The best line through each column of a band. Along a line, foliage cancels out and a trunk adds up. */
function bestLines(band: Float32Array, width: number) {
  const means = new Float32Array(width);
  const slopes = new Float32Array(width);
  for (const slope of SLOPES) {
    const sums = new Float32Array(width);
    for (let row = 0; row < SPAN; row++) {
      const start = row * width + shift(slope, row);
      for (let x = MARGIN; x < width - MARGIN; x++)
        sums[x]! += band[start + x]!;
    }
    for (let x = MARGIN; x < width - MARGIN; x++) {
      if (Math.abs(sums[x]!) <= Math.abs(means[x]!) * SPAN) continue;
      means[x] = sums[x]! / SPAN;
      slopes[x] = slope;
    }
  }
  return { means, slopes };
}

/** The slope of the edge near that line, by least squares on its middle in each row. */
function fitSlope(
  rise: (row: number, column: number) => number,
  slope: number,
): number {
  let [total, x, y, xy, yy] = [0, 0, 0, 0, 0];
  for (let row = 0; row < SPAN; row++) {
    const middle = shift(slope, row);
    let [sum, moment] = [0, 0];
    for (let column = middle - 3; column <= middle + 3; column++) {
      const weight = Math.max(0, rise(row, column)) ** 2;
      sum += weight;
      moment += weight * column;
    }
    if (!sum) continue;
    total++;
    x += moment / sum;
    y += row;
    xy += (moment / sum) * row;
    yy += row * row;
  }
  return (x * y - total * xy) / (total * yy - y * y);
}

/** The short straight edges that are nearly plumb, once the photo is turned by that many degrees. */
export async function segmentsOf(
  picture: Picture,
  turn: 0 | 90,
): Promise<Segment[]> {
  const { data: grey, info } = await toSharp(picture)
    .greyscale()
    .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside' })
    .rotate(turn)
    .blur({ sigma: 0.8, minAmplitude: 0.02 })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const edges = plumbEdges(grey, width);
  const segments: Segment[] = [];
  for (let top = 1; top + SPAN < height; top += SPAN / 2) {
    const { means, slopes } = bestLines(edges.subarray(top * width), width);
    means.forEach((mean, x) => {
      const strength = Math.abs(mean);
      if (
        strength < LEAST_STRENGTH ||
        strength < Math.abs(means[x - 1]!) ||
        strength <= Math.abs(means[x + 1]!)
      )
        return;
      const slope = fitSlope((row, column) => {
        const at = (top + row) * width + x + column;
        return (grey[at + 1]! - grey[at - 1]!) * mean;
      }, slopes[x]!);
      segments.push({
        x: (x - width / 2) / LONG_EDGE,
        y: (top + (SPAN - height) / 2) / LONG_EDGE,
        lean: (Math.atan(slope) * 180) / Math.PI,
        strength,
      });
    });
  }
  return segments;
}
