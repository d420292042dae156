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
import { CENTRED, loadModel, type Model } from './onnx-model';
import { part, type Picture, scaled } from './picture';
import { CELL_PIXELS, type Pose, type PoseMaps, posesIn } from './poses';

/** MoveNet was trained for no more, so a photo with this many may hold others. */
export const MOST_PEOPLE = 6;
/** The size that it was trained at: larger, it loses the nearest runners. */
const LONG_EDGE = 256;
const LEAST_SCORE = 0.2;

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

function toPerson(
  { joints, box }: Pose,
  place: (cell: Point) => Point,
  picture: Picture,
): Person {
  const keypoints = (...indexes: number[]) =>
    indexes.map((index) => place(joints[index]!));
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
  const outline = around([
    place({ x: box.left, y: box.top }),
    place({ x: box.right, y: box.bottom }),
  ]);
  return {
    body: clip(union([outline, head]), picture),
    head: clip(head, picture),
    torso: clip(torso, picture),
    core: clip(around([...shoulders, ...hips]), picture),
    lean: (Math.atan2(neck.x - waist.x, waist.y - neck.y) * 180) / Math.PI,
    eyes: [face[1]!, face[2]!],
  };
}

const whole = ({ width, height }: Picture): Area => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

/** One person found twice has a head whose centre is within the other. */
export const isNewHead = (head: Area, known: Area[]) =>
  !known.some((other) => holds(other, centreOf(head)));

function joined(first: Person[], more: Person[]): Person[] {
  const known = first.map(({ head }) => head);
  return [...first, ...more.filter(({ head }) => isNewHead(head, known))];
}

/** Finds people and their joints, with MoveNet. */
export class PeopleFinder {
  private constructor(private readonly model: Model) {}

  static async load(): Promise<PeopleFinder> {
    return new PeopleFinder(await loadModel('people', CENTRED));
  }

  find(picture: Picture): Promise<Person[]> {
    return this.look(picture, whole(picture));
  }

  /** A large photo has readable bibs on people too small for the first look, so it gets a second. */
  async findNearAndFar(picture: Picture): Promise<Person[]> {
    const near = await this.find(picture);
    const edge = Math.max(picture.width, picture.height) / 4;
    if (edge < LONG_EDGE * 1.5) return near;
    return joined(
      near,
      await this.look(picture, whole(picture), edge, MOST_PEOPLE * 2),
    );
  }

  /** Looks again, closer, around those found: people side by side are easily taken for one. */
  async findAll(picture: Picture): Promise<Person[]> {
    const first = await this.find(picture);
    if (!first.length) return first;
    const group = union(first.map(({ body }) => body));
    const view = widen(group, heightOf(group) * 0.3, heightOf(group) * 0.15);
    return joined(first, await this.look(picture, clip(view, picture)));
  }

  private async look(
    picture: Picture,
    view: Area,
    edge = LONG_EDGE,
    most = MOST_PEOPLE,
  ): Promise<Person[]> {
    const input = await scaled(part(picture, view), edge);
    const maps = (await this.model(input)) as PoseMaps;
    const place = ({ x, y }: Point): Point => ({
      x: view.left + (x * CELL_PIXELS * widthOf(view)) / input.width,
      y: view.top + (y * CELL_PIXELS * heightOf(view)) / input.height,
    });
    return posesIn(maps, input.width / CELL_PIXELS, most, LEAST_SCORE).map(
      (pose) => toPerson(pose, place, picture),
    );
  }
}
