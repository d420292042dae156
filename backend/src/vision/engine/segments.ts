import { mean, type Point } from './area';
import { blobs } from './blobs';
import { brightness, type Picture } from './picture';

const LEAST_CONTRAST = 8;
const NEAR_AXIS = 0.4;
const MOST_SEGMENTS = 300;

export interface Segment extends Point {
  upright: boolean;
  /** In fractions of the photo's long edge. */
  length: number;
  /** Degrees clockwise from level or plumb. */
  lean: number;
}

/** The straight edges that are nearly level or plumb. */
export async function segmentsOf(picture: Picture): Promise<Segment[]> {
  const { width, height } = picture;
  const grey = await brightness(picture, 1);
  const labels = new Uint8Array(grey.length);
  for (let y = 3; y < height - 3; y++) {
    for (let at = y * width + 3; at < (y + 1) * width - 3; at++) {
      const dx = grey[at + 1]! - grey[at - 1]!;
      const dy = grey[at + width]! - grey[at - width]!;
      const [across, down] = [Math.abs(dx), Math.abs(dy)];
      if (across >= LEAST_CONTRAST && down < across * NEAR_AXIS)
        labels[at] = dx > 0 ? 1 : 2;
      if (down >= LEAST_CONTRAST && across < down * NEAR_AXIS)
        labels[at] = dy > 0 ? 3 : 4;
    }
  }
  const segments: Segment[] = [];
  for (const points of blobs(labels, width)) {
    if (points.length < 40) continue;
    const centre = mean(points);
    let [xx, yy, xy] = [0, 0, 0];
    for (const { x, y } of points) {
      xx += (x - centre.x) ** 2 / points.length;
      yy += (y - centre.y) ** 2 / points.length;
      xy += ((x - centre.x) * (y - centre.y)) / points.length;
    }
    const gap = Math.hypot(xx - yy, 2 * xy);
    const [long, thick] = [xx + yy + gap, xx + yy - gap].map((twice) =>
      Math.sqrt(6 * twice),
    ) as [number, number];
    const length = long / Math.max(width, height);
    if (length < 0.04 || thick > 8 || long < thick * 9) continue;
    const upright = yy > xx;
    const lean = (Math.atan((2 * xy) / (xx - yy)) * 90) / Math.PI;
    segments.push({ ...centre, upright, length, lean });
  }
  return segments.sort((a, b) => b.length - a.length).slice(0, MOST_SEGMENTS);
}
