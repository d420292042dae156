import { type Tensor, tensor4d, tidy } from '@tensorflow/tfjs-core';
import {
  type Area,
  around,
  centreOf,
  clip,
  heightOf,
  holds,
  widthOf,
  distance,
  mean,
  type Point,
  union,
  widen,
} from './area';
import { part, type Picture, scaled } from './picture';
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
  /** Degrees clockwise from upright. */
  lean: number;
  eyes: [Point, Point];
}

function toPerson(row: number[], view: Area, picture: Picture): Person {
  const at = (index: number): Point => ({
    x: view.left + row[index + 1]! * widthOf(view),
    y: view.top + row[index]! * heightOf(view),
  });
  const keypoints = (...indexes: number[]) =>
    indexes.map((index) => at(index * 3));
  const face = keypoints(0, 1, 2, 3, 4);
  const [shoulders, hips] = [keypoints(5, 6), keypoints(11, 12)];
  const [neck, waist] = [mean(shoulders), mean(hips)];
  // Any one measure shrinks when the runner turns, leans or is cut off.
  const headSize = Math.max(
    distance(face[3]!, face[4]!) * 1.3,
    distance(mean(face), neck),
    distance(neck, waist) * 0.42,
  );
  const head = widen(around([mean(face)]), headSize * 0.55, headSize * 0.8);
  const torso = widen(around([...shoulders, ...hips]), headSize * 0.5, 0);
  torso.bottom += headSize;
  const box = around([at(KEYPOINTS * 3), at(KEYPOINTS * 3 + 2)]);
  return {
    body: clip(union([box, head]), picture),
    head: clip(head, picture),
    torso: clip(torso, picture),
    core: clip(around([...shoulders, ...hips]), picture),
    lean: (Math.atan2(neck.x - waist.x, waist.y - neck.y) * 180) / Math.PI,
    eyes: [face[1]!, face[2]!],
  };
}

/** Finds people and their joints, with MoveNet. */
export class PeopleFinder {
  private constructor(private readonly model: Graph) {}

  static async load(): Promise<PeopleFinder> {
    return new PeopleFinder(await loadGraph('movenet-multipose'));
  }

  find(picture: Picture): Promise<Person[]> {
    const { width: right, height: bottom } = picture;
    return this.look(picture, { left: 0, top: 0, right, bottom });
  }

  /** Looks again, closer, around those found: people side by side are easily taken for one. */
  async findAll(picture: Picture): Promise<Person[]> {
    const first = await this.find(picture);
    if (!first.length) return first;
    const group = union(first.map(({ body }) => body));
    const view = widen(group, heightOf(group) * 0.3, heightOf(group) * 0.15);
    const closer = await this.look(picture, clip(view, picture));
    const isNew = (person: Person) =>
      !first.some(({ head }) => holds(head, centreOf(person.head)));
    return [...first, ...closer.filter(isNew)];
  }

  private async look(picture: Picture, view: Area): Promise<Person[]> {
    const { data, width, height } = await scaled(
      part(picture, view),
      LONG_EDGE,
    );
    const [rows] = tidy(() => {
      const input = tensor4d(data, [1, height, width, 3], 'int32');
      return (this.model.execute(input) as Tensor).arraySync() as number[][][];
    });
    return rows!
      .filter((row) => row.at(-1)! >= LEAST_SCORE)
      .map((row) => toPerson(row, view, picture));
  }
}
