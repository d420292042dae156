import { type Tensor, tensor4d, tidy } from '@tensorflow/tfjs-core';
import {
  type Area,
  around,
  clip,
  distance,
  mean,
  type Point,
  union,
  widen,
} from './area';
import { type Picture, scaled } from './picture';
import { type Graph, loadGraph } from './tensorflow';

/** MoveNet reports no more, so a photo with this many may hold others. */
export const MOST_PEOPLE = 6;
/** The size that it was trained at: larger, it loses the nearest runners. */
const LONG_EDGE = 256;
const LEAST_SCORE = 0.2;
const KEYPOINTS = 17;

export interface Person {
  body: Area;
  head: Area;
  /** From the shoulders to the thighs, where a bib is worn. */
  torso: Area;
  /** Within the outline, so that it holds no background. */
  core: Area;
  eyes: [Point, Point];
}

function toPerson(row: number[], picture: Picture): Person {
  const at = (index: number): Point => ({
    x: row[index + 1]! * picture.width,
    y: row[index]! * picture.height,
  });
  const keypoints = (...indexes: number[]) =>
    indexes.map((index) => at(index * 3));
  const face = keypoints(0, 1, 2, 3, 4);
  const [shoulders, hips] = [keypoints(5, 6), keypoints(11, 12)];
  const spine = distance(mean(shoulders), mean(hips));
  // Any one measure shrinks when the runner turns, leans or is cut off.
  const headSize = Math.max(
    distance(face[3]!, face[4]!) * 1.3,
    distance(mean(face), mean(shoulders)),
    spine * 0.42,
  );
  const head = widen(around([mean(face)]), headSize * 0.55, headSize * 0.7);
  const torso = widen(around([...shoulders, ...hips]), headSize * 0.5, 0);
  torso.bottom += headSize;
  const box = around([at(KEYPOINTS * 3), at(KEYPOINTS * 3 + 2)]);
  return {
    body: clip(union([box, head]), picture),
    head: clip(head, picture),
    torso: clip(torso, picture),
    core: clip(around([...shoulders, ...hips]), picture),
    eyes: [face[1]!, face[2]!],
  };
}

/** Finds people and their joints, with MoveNet. */
export class PeopleFinder {
  private constructor(private readonly model: Graph) {}

  static async load(): Promise<PeopleFinder> {
    return new PeopleFinder(await loadGraph('movenet-multipose'));
  }

  async find(picture: Picture): Promise<Person[]> {
    const { data, width, height } = await scaled(picture, LONG_EDGE);
    const [rows] = tidy(() => {
      const input = tensor4d(data, [1, height, width, 3], 'int32');
      return (this.model.execute(input) as Tensor).arraySync() as number[][][];
    });
    return rows!
      .filter((row) => row.at(-1)! >= LEAST_SCORE)
      .map((row) => toPerson(row, picture));
  }
}
