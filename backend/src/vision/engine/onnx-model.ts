import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { MODELS_DIR } from '../../paths';
import type { Picture } from './picture';

/** The mean and spread of red, green and blue that a model was trained on. */
export type Levels = [mean: number, spread: number][];
export const CENTRED: Levels = Array<Levels[number]>(3).fill([127.5, 127.5]);

export type Model = (picture: Picture) => Promise<Record<string, Float32Array>>;

const THREADS = Math.min(2, availableParallelism());

function toPlanes({ data, width, height }: Picture, levels: Levels) {
  const size = width * height;
  const planes = new Float32Array(size * 3);
  levels.forEach(([mean, spread], plane) => {
    const scaledLevel = Float32Array.from(
      { length: 256 },
      (_, level) => (level - mean) / spread,
    );
    for (let from = plane, to = plane * size; from < size * 3; from += 3)
      planes[to++] = scaledLevel[data[from]!]!;
  });
  return new Tensor(planes, [1, 3, height, width]);
}

export async function loadModel(name: string, levels: Levels): Promise<Model> {
  const session = await InferenceSession.create(
    join(MODELS_DIR, `${name}.onnx`),
    { intraOpNumThreads: THREADS, logSeverityLevel: 3 },
  );
  return async (picture) => {
    const outputs = await session.run({
      [session.inputNames[0]!]: toPlanes(picture, levels),
    });
    return Object.fromEntries(
      Object.entries(outputs).map(([key, { data }]) => [
        key,
        data as Float32Array,
      ]),
    );
  };
}
