import { type Tensor, tensor3d, tensor4d, tidy } from '@tensorflow/tfjs-core';
import '@tensorflow/tfjs-core/dist/public/chained_ops/register_all_chained_ops';
import { FaceRecognitionNet } from '@vladmandic/face-api';
import { MODELS_DIR } from '../../paths';
import {
  type Area,
  around,
  centreOf,
  distance,
  heightOf,
  holds,
  mean,
  type Point,
  widthOf,
} from './area';
import type { Person } from './people-finder';
import { cut, type Frame, type Picture, pointIn } from './picture';
import { type Graph, loadGraph } from './tensorflow';

const MESH_SIZE = 192;
const CHIP_SIZE = 150;
const LEAST_PRESENCE = 0.9;
/** Between the eyes' outer corners. Smaller faces all look alike to the model. */
const FEWEST_PIXELS = 14;

/** Mesh points (eye corners from left to right, then under the nose), and where dlib's face chip has them. */
const ANCHORS = [
  { index: 33, x: -0.253, y: -0.191 },
  { index: 133, x: -0.111, y: -0.181 },
  { index: 362, x: 0.097, y: -0.181 },
  { index: 263, x: 0.24, y: -0.191 },
  { index: 2, x: -0.007, y: 0.085 },
];

export interface FoundFace {
  area: Area;
  descriptor: Float32Array;
}

function square(area: Area, zoom: number, from: Point, to: Point): Frame {
  const size = Math.max(widthOf(area), heightOf(area)) * zoom;
  const angle = Math.atan((to.y - from.y) / (to.x - from.x)) || 0;
  return { ...centreOf(area), width: size, height: size, angle };
}

/** The frame that puts the anchors nearest to their places, by least squares. */
function chipFrame(mesh: Point[]): Frame {
  const points = ANCHORS.map(({ index }) => mesh[index]!);
  const [from, to] = [mean(ANCHORS), mean(points)];
  let [along, across, spread] = [0, 0, 0];
  ANCHORS.forEach((anchor, index) => {
    const [ax, ay] = [anchor.x - from.x, anchor.y - from.y];
    const [px, py] = [points[index]!.x - to.x, points[index]!.y - to.y];
    along += ax * px + ay * py;
    across += ax * py - ay * px;
    spread += ax * ax + ay * ay;
  });
  const size = Math.hypot(along, across) / spread;
  const frame = {
    ...to,
    width: size,
    height: size,
    angle: Math.atan2(across, along),
  };
  return { ...frame, ...pointIn(frame, -from.x, -from.y) };
}

/** Confirms a face on a head with Face Mesh, and describes it with dlib's network. */
export class FaceReader {
  private constructor(
    private readonly mesher: Graph,
    private readonly describer: FaceRecognitionNet,
  ) {}

  static async load(): Promise<FaceReader> {
    const mesher = await loadGraph('facemesh');
    const describer = new FaceRecognitionNet();
    await describer.loadFromDisk(MODELS_DIR);
    return new FaceReader(mesher, describer);
  }

  async read(picture: Picture, people: Person[]): Promise<FoundFace[]> {
    const faces: FoundFace[] = [];
    for (const person of people) {
      const face = await this.faceOf(picture, person);
      // Two people who overlap can lead to the same face.
      if (face && !faces.some(({ area }) => holds(area, centreOf(face.area))))
        faces.push(face);
    }
    return faces;
  }

  private async faceOf(
    picture: Picture,
    { head, eyes }: Person,
  ): Promise<FoundFace | undefined> {
    let fit = this.mesh(picture, square(head, 1, ...eyes));
    // Each fit frames the face better for the next.
    for (let round = 0; round < 2; round++) {
      const { mesh } = fit;
      fit = this.mesh(
        picture,
        square(around(mesh), 1.5, mesh[33]!, mesh[263]!),
      );
    }
    const { mesh, presence } = fit;
    if (
      presence < LEAST_PRESENCE ||
      distance(mesh[33]!, mesh[263]!) < FEWEST_PIXELS
    )
      return;
    const { data } = cut(picture, chipFrame(mesh), CHIP_SIZE, CHIP_SIZE);
    const chip = tensor3d(data, [CHIP_SIZE, CHIP_SIZE, 3]);
    const descriptor = await this.describer
      .computeFaceDescriptor(chip)
      .finally(() => chip.dispose());
    return { area: around(mesh), descriptor: descriptor as Float32Array };
  }

  private mesh(picture: Picture, frame: Frame) {
    const { data } = cut(picture, frame, MESH_SIZE, MESH_SIZE);
    const [points, [presence]] = tidy(() => {
      const input = tensor4d(
        new Float32Array(data).map((value) => value / 255),
        [1, MESH_SIZE, MESH_SIZE, 3],
      );
      const outputs = this.mesher.execute(input, [
        'output_mesh',
        'output_faceflag',
      ]);
      return (outputs as Tensor[]).map((output) => [...output.dataSync()]);
    }) as [number[], [number]];
    const mesh = Array.from({ length: points.length / 3 }, (_, index) =>
      pointIn(
        frame,
        points[index * 3]! / MESH_SIZE - 0.5,
        points[index * 3 + 1]! / MESH_SIZE - 0.5,
      ),
    );
    return { mesh, presence };
  }
}
