// PP-OCRv4 as published follows each convolution with eight passes over its output.
// These rewrites give the same results in fewer, which onnxruntime does not find by itself.
import { OnnxGraph, type Step, step } from './onnx-graph';

function channelsOf(graph: OnnxGraph, name: string): number {
  const { opType, input } = graph.maker(name);
  return opType === 'Conv'
    ? graph.values(input[2]).length
    : channelsOf(
        graph,
        input.find((each) => !graph.weights.has(each))!,
      );
}

/** a * x + b as a convolution, since other steps make onnxruntime leave its fast memory layout. */
function scaling(
  graph: OnnxGraph,
  x: string,
  a: number,
  b: number,
  output: string,
): Step {
  const group = channelsOf(graph, x);
  const weights = [
    graph.add([group, 1, 1, 1], () => a),
    graph.add([group], () => b),
  ];
  return step('Conv', [x, ...weights], output, { group });
}

/** x * clip(x + 3, 0, 6) / 6 is x * hardSigmoid(x). */
function joinHardSwishes(graph: OnnxGraph): void {
  for (const divide of graph.steps) {
    if (divide.opType !== 'Div' || graph.scalar(divide.input[1]) !== 6)
      continue;
    const times = graph.maker(divide.input[0]);
    const clip = graph.maker(times.input[1]);
    const [x, gate] = [times.input[0]!, clip.output[0]!];
    graph.replace(
      [graph.maker(clip.input[0]), clip, times, divide],
      [
        scaling(graph, x, 1, 0, clip.input[0]!),
        step('HardSigmoid', [clip.input[0]!], gate, { alpha: 1 / 6 }),
        step('Mul', [x, gate], divide.output[0]!),
      ],
    );
  }
}

const isUnpaddedConv = ({ opType, attribute }: Step) =>
  opType === 'Conv' &&
  !attribute.some(({ name, ints }) => name === 'pads' && ints!.some(Number));

/** a * x + b goes into the weights of the convolution before it, or of those after it. */
function foldScalings(graph: OnnxGraph): void {
  for (const times of graph.steps) {
    const a = times.opType === 'Mul' && graph.scalar(times.input[0]);
    if (!a) continue;
    const plus = graph.users(times)[0]!;
    const [x, b] = [times.input[1]!, graph.scalar(plus.input[1])!];
    const [before, after] = [graph.maker(x), graph.users(plus)];
    const scale = (name?: string, shift = 0) =>
      graph.values(name).forEach((value, at, all) => {
        all[at] = a * value + shift;
      });
    if (before.opType === 'Conv') {
      scale(before.input[1]);
      scale(before.input[2], b);
      before.output = plus.output;
      graph.replace([times, plus]);
    } else if (after.every(isUnpaddedConv)) {
      for (const { input } of after) {
        const [kernels, biases] = [input[1], input[2]].map(graph.values);
        const size = kernels!.length / biases!.length;
        kernels!.forEach((value, at) => {
          biases![Math.floor(at / size)]! += b * value;
        });
        scale(input[1]);
        input[0] = x;
      }
      graph.replace([times, plus]);
    } else {
      // Padding would not be shifted, so this one pass stays.
      graph.replace([times, plus], [scaling(graph, x, a, b, plus.output[0]!)]);
    }
  }
}

/** x + x * gate is x * (gate + 1), where the gate is one number a channel. */
function joinGatedSums(graph: OnnxGraph): void {
  for (const plus of graph.steps) {
    const times = plus.opType === 'Add' && graph.maker(plus.input[1]);
    if (!times || times.opType !== 'Mul' || times.input[0] !== plus.input[0])
      continue;
    const [[x, gate], raised] = [times.input, times.output[0]!];
    graph.replace(
      [times, plus],
      [
        step('Add', [gate!, graph.add([], () => 1)], raised),
        step('Mul', [x!, raised], plus.output[0]!),
      ],
    );
  }
}

/** The detector ends by doubling its map twice. This works out each pixel's 16 results first, and spreads them last. */
function enlargeLast(graph: OnnxGraph): void {
  const start = graph.steps.findIndex(
    ({ opType }) => opType === 'ConvTranspose',
  );
  if (start < 0) return;
  const old = graph.steps
    .slice(start, -1)
    .filter(({ opType }) => opType !== 'Constant');
  const [first, shift, norm, , second, lastShift] = old as Step[];
  const [wide, narrow] = [first!.input[1], second!.input[1]].map(graph.values);
  const [gain, offset, mean, variance] = norm!.input.slice(1).map(graph.values);
  const epsilon = norm!.attribute.find(({ name }) => name === 'epsilon')!.f!;
  const gains = gain!.map(
    (value, at) => value / Math.sqrt(variance![at]! + epsilon),
  );
  const size = gains.length;
  // Channel 4c + q is channel c in quarter q of the pixel.
  const quarters = [
    graph.add([size * 4, size, 1, 1], (at) => {
      const [to, from] = [Math.floor(at / size), at % size];
      return wide![from * size * 4 + to]! * gains[to >> 2]!;
    }),
    graph.add([size * 4], (to) => {
      const centred = graph.values(shift!.input[1])[to >> 2]! - mean![to >> 2]!;
      return centred * gains[to >> 2]! + offset![to >> 2]!;
    }),
  ];
  const sixteenths = [
    graph.add([16, size * 4, 1, 1], (at) => {
      const [cell, from] = [Math.floor(at / size / 4), at % (size * 4)];
      const [row, column] = [cell >> 2, cell % 4];
      return from % 4 === (row >> 1) * 2 + (column >> 1)
        ? narrow![(from >> 2) * 4 + (row % 2) * 2 + (column % 2)]!
        : 0;
    }),
    graph.add([16], () => graph.scalar(lastShift!.input[1])!),
  ];
  graph.replace(old, [
    step('Conv', [first!.input[0]!, ...quarters], 'quarters'),
    step('Relu', ['quarters'], 'lit'),
    step('Conv', ['lit', ...sixteenths], 'sixteenths'),
    step('DepthToSpace', ['sixteenths'], lastShift!.output[0]!, {
      blocksize: 4,
    }),
  ]);
}

export function fasterTextModel(file: Uint8Array): Uint8Array {
  const graph = OnnxGraph.decode(file);
  joinHardSwishes(graph);
  foldScalings(graph);
  joinGatedSums(graph);
  enlargeLast(graph);
  return graph.encode();
}
