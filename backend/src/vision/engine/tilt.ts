import { type Area, holds, mean, type Point } from './area';
import { blobs } from './blobs';
import { brightness, type Picture } from './picture';

/** Less is not seen, and more was meant. */
const [LEAST_TILT, MOST_TILT] = [0.8, 12];
const AGREEMENT_DEGREES = 1;
const LEAST_CONTRAST = 8;
const NEAR_AXIS = 0.4;

interface Segment extends Point {
  upright: boolean;
  /** In fractions of the photo's long edge. */
  length: number;
  /** Degrees clockwise from level or plumb. */
  lean: number;
}

/** The straight edges that are nearly level or plumb. */
async function segmentsOf(picture: Picture): Promise<Segment[]> {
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
  return segments;
}

const total = (segments: Segment[]) =>
  segments.reduce((sum, { length }) => sum + length, 0);

/**
 * The degrees clockwise that level the photo. Roads, shadows and hills slope by
 * themselves and perspective splays posts, so most straight edges must agree,
 * on both sides of the photo, and either stand upright or cross nearly all of it.
 */
export async function findTilt(
  picture: Picture,
  people: Area[],
): Promise<number | null> {
  const segments = (await segmentsOf(picture)).filter(
    (segment) => !people.some((body) => holds(body, segment)),
  );
  const [agreed = []] = segments
    .map(({ lean }) =>
      segments.filter(
        (other) => Math.abs(other.lean - lean) <= AGREEMENT_DEGREES,
      ),
    )
    .sort((a, b) => total(b) - total(a));
  const lean =
    agreed.reduce((sum, { lean, length }) => sum + lean * length, 0) /
    total(agreed);
  const outweighs = (kind: (segment: Segment) => boolean, least: number) =>
    total(agreed.filter(kind)) >=
    Math.max(least, total(segments.filter(kind)) * 0.6);

  const breadth = picture.width / Math.max(picture.width, picture.height);
  const posts =
    outweighs(({ upright }) => upright, 0.5) &&
    [-1, 1].every((side) =>
      agreed.some(
        ({ upright, x }) => upright && side * (x / picture.width - 0.5) > 0.05,
      ),
    );
  const slope = Math.tan((lean * Math.PI) / 180);
  const level = agreed.filter(({ upright }) => !upright);
  const horizon =
    outweighs(() => true, 0) &&
    outweighs(({ upright }) => upright, 0) &&
    level.some(
      (one) =>
        total(
          level.filter(
            ({ x, y }) => Math.abs(y - one.y - (x - one.x) * slope) < 3,
          ),
        ) >=
        breadth * 0.65,
    );
  const size = Math.abs(lean);
  return (posts || horizon) && size >= LEAST_TILT && size <= MOST_TILT
    ? Math.round(-lean * 10) / 10
    : null;
}
