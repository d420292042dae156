import type { Area } from './area';
import { brightness, type Picture } from './picture';

/** The share of an edge's rise that one pixel makes. This much is a blur of about 1.4 pixels. */
const SOFTEST = 0.255;
const EDGE_PIXELS = 6;
const LEAST_CONTRAST = 10;
/** A smaller patch may be smooth by chance. */
const LEAST_PIXELS = 200;
const TILES = 4;
const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [-1, 1],
] as const;

/** In the softest direction, since motion blurs one only. Unset where there is no edge to judge. */
function crispness(
  grey: Buffer,
  width: number,
  area: Area,
): number | undefined {
  const shares = DIRECTIONS.flatMap(([dx, dy]) => {
    const step = dy * width + dx;
    let [fine, coarse, count] = [0, 0, 0];
    for (let y = Math.ceil(area.top); y < area.bottom - EDGE_PIXELS - 1; y++) {
      const end = y * width + area.right - EDGE_PIXELS - 1;
      for (
        let at = y * width + Math.ceil(area.left) + EDGE_PIXELS;
        at < end;
        at++
      ) {
        // The fourth power lets strong edges count, and not grain.
        fine += (grey[at + step]! - grey[at]!) ** 4;
        coarse += (grey[at + step * EDGE_PIXELS]! - grey[at]!) ** 4;
        count++;
      }
    }
    const hasEdges =
      count >= LEAST_PIXELS && coarse > count * LEAST_CONTRAST ** 4;
    return hasEdges ? (fine / coarse) ** 0.25 : [];
  });
  return shares.length ? Math.min(...shares) : undefined;
}

const tilesOf = ({ width, height }: Picture): Area[] =>
  Array.from({ length: TILES ** 2 }, (_, index) => {
    const left = ((index % TILES) * width) / TILES;
    const top = (Math.floor(index / TILES) * height) / TILES;
    return {
      left,
      top,
      right: left + width / TILES,
      bottom: top + height / TILES,
    };
  });

/** True when no runner is sharp or, without any, no part of the photo. */
export async function isBlurry(
  picture: Picture,
  runners: Area[],
): Promise<boolean> {
  const grey = await brightness(picture, 0.5);
  const judged = (runners.length ? runners : tilesOf(picture)).flatMap(
    (area) => crispness(grey, picture.width, area) ?? [],
  );
  return judged.length > 0 && Math.max(...judged) < SOFTEST;
}
