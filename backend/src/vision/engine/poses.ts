import type { Area, Point } from './area';

export const CELL_PIXELS = 4;

/** MoveNet's outputs: planes of cells. Pairs of planes hold y, then x. */
export const POSE_MAPS = [
  'center',
  'box_offset',
  'box_scale',
  'kpt_regress',
  'kpt_heatmap',
  'kpt_offset',
] as const;
export type PoseMaps = Record<(typeof POSE_MAPS)[number], Float32Array>;

const JOINTS = 17;
const SEEN_JOINT = 0.127;
const PEAK_RADIUS = 2;

/** In cells. */
export interface Pose {
  joints: Point[];
  box: Area;
  score: number;
}

const likelihood = (logit: number) => 1 / (1 + Math.exp(-logit));

/** The likeliest cells that top those around them. */
function peaks(map: Float32Array, width: number, least: number): number[] {
  const cells = [...map.keys()].filter((at) => likelihood(map[at]!) >= least);
  const near = (a: number, b: number) =>
    Math.abs((a % width) - (b % width)) <= PEAK_RADIUS &&
    Math.abs(Math.floor(a / width) - Math.floor(b / width)) <= PEAK_RADIUS;
  return cells
    .filter((a) => !cells.some((b) => map[b]! > map[a]! && near(a, b)))
    .sort((a, b) => map[b]! - map[a]!);
}

/** Of the `most` likeliest people, those who score at least `least`, from 0 to 1. */
export function posesIn(
  maps: PoseMaps,
  width: number,
  most: number,
  least: number,
): Pose[] {
  const size = maps.center.length;
  const height = size / width;
  const reach = 0.3 * Math.min(width, height);
  const pairAt = (map: Float32Array, pair: number, cell: number): Point => ({
    x: map[(pair * 2 + 1) * size + cell]!,
    y: map[pair * 2 * size + cell]!,
  });
  const moved = (map: Float32Array, pair: number, cell: number): Point => {
    const { x, y } = pairAt(map, pair, cell);
    return { x: x + (cell % width), y: y + Math.floor(cell / width) };
  };

  function boxAt(cell: number): Area {
    const { x, y } = moved(maps.box_offset, 0, cell);
    const sides = pairAt(maps.box_scale, 0, cell);
    const [across, down] = [Math.max(0, sides.x), Math.max(0, sides.y)];
    return {
      left: Math.max(0, x - across / 2),
      top: Math.max(0, y - down / 2),
      right: Math.min(width, x + across / 2),
      bottom: Math.min(height, y + down / 2),
    };
  }

  /** The likeliest place in the box, favouring those near the guess made from the centre. */
  function jointAt(cell: number, joint: number, box: Area) {
    const guess = moved(maps.kpt_regress, joint, cell);
    let best = { at: 0, score: 0 };
    for (let y = Math.ceil(box.top); y < box.bottom; y++) {
      for (let x = Math.ceil(box.left); x < box.right; x++) {
        const at = y * width + x;
        const score =
          likelihood(maps.kpt_heatmap[joint * size + at]!) *
          Math.exp(-((x - guess.x) ** 2 + (y - guess.y) ** 2) / reach);
        if (score > best.score) best = { at, score };
      }
    }
    return { ...moved(maps.kpt_offset, joint, best.at), score: best.score };
  }

  return peaks(maps.center, width, least)
    .slice(0, most)
    .map((cell) => {
      const box = boxAt(cell);
      const joints = Array.from({ length: JOINTS }, (_, joint) =>
        jointAt(cell, joint, box),
      );
      const seen = joints.filter(({ score }) => score > SEEN_JOINT);
      const sum = seen.reduce((total, { score }) => total + score, 0);
      const score = (likelihood(maps.center[cell]!) * sum) / (seen.length || 1);
      return { joints, box, score };
    })
    .filter(({ score }) => score >= least);
}
