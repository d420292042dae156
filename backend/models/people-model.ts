// MoveNet is published for TensorFlow.js. Its layers are carried over to ONNX, which runs them natively.
import '@tensorflow/tfjs-backend-wasm';
import { io, setBackend, type Tensor } from '@tensorflow/tfjs-core';
import { onnx } from 'onnx-proto';
import { POSE_MAPS } from '../src/vision/engine/poses';
import { OnnxGraph, step } from './onnx-graph';

interface Layer {
  name: string;
  op: string;
  input: string[];
  attr: Record<string, { s: string; list: { i: string[]; s: string[] } }>;
}

export interface TensorflowModel {
  modelTopology: { node: Layer[] };
  weightsManifest: io.WeightsManifestConfig;
}

const INPUT = 'pixels';

const floats = (name: string, sides?: (string | number)[]) => ({
  name,
  type: {
    tensorType: {
      elemType: onnx.TensorProto.DataType.FLOAT,
      shape: sides && {
        dim: sides.map((side) =>
          typeof side === 'number' ? { dimValue: side } : { dimParam: side },
        ),
      },
    },
  },
});

/** The model takes planes of levels from -1 to 1, and gives the maps that `posesIn` reads. */
export async function peopleModel(model: TensorflowModel, file: ArrayBuffer) {
  await setBackend('wasm');
  const layers = model.modelTopology.node;
  const tensors = io.decodeWeights(file, model.weightsManifest[0]!.weights);
  const graph = new OnnxGraph({
    irVersion: 8,
    opsetImport: [{ version: 13 }],
    graph: {
      name: 'movenet',
      input: [floats(INPUT, [1, 3, 'height', 'width'])],
      output: POSE_MAPS.map((name) => floats(name)),
    },
  });

  function store(tensor: Tensor, depthwise = false): string {
    const values = tensor.dataSync();
    if (tensor.rank === 1) return graph.add(tensor.shape, (at) => values[at]!);
    // From rows, columns, inputs, outputs to outputs, inputs, rows, columns.
    const [side = 0, , from = 0, to = 0] = tensor.shape;
    const [inputs, outputs] = depthwise ? [1, from] : [from, to];
    return graph.add([outputs, inputs, side, side], (at) => {
      const [cell, pair] = [at % side ** 2, Math.floor(at / side ** 2)];
      const [output, input] = [Math.floor(pair / inputs), pair % inputs];
      return values[(cell * inputs + input) * outputs + output]!;
    });
  }

  function convolve({ name, op, input, attr }: Layer): void {
    const [kernel, bias] = [tensors[input[1]!]!, tensors[input[2]!]];
    const depthwise = op.includes('Depthwise');
    const activation = atob(attr.fused_ops?.list.s[1] ?? '');
    const sums = activation ? `${name}/sums` : name;
    const source = carry(input[0]!);
    const weights = [store(kernel, depthwise), ...(bias ? [store(bias)] : [])];
    const stride = Number(attr.strides!.list.i[1]);
    // TensorFlow's "same" padding, on sides that the stride divides.
    const padding = Math.max(0, kernel.shape[0]! - stride);
    const [before, after] = [Math.floor(padding / 2), Math.ceil(padding / 2)];
    graph.steps.push(
      step('Conv', [source, ...weights], sums, {
        group: depthwise ? kernel.shape[2]! : 1,
        strides: [stride, stride],
        pads: [before, before, after, after],
      }),
    );
    if (activation === 'Relu') graph.steps.push(step('Relu', [sums], name));
    if (activation === 'Relu6') {
      const bounds = [0, 6].map((bound) => graph.add([], () => bound));
      graph.steps.push(step('Clip', [sums, ...bounds], name));
    }
  }

  /** Adds a layer after those that it needs, and gives its output's name. */
  function carry(name: string): string {
    if (graph.makes(name)) return name;
    const layer = layers.find((each) => each.name === name)!;
    const { op, input } = layer;
    // The last step of the model's own scaling of levels.
    if (op === 'Sub') return INPUT;
    if (op === 'AddV2') graph.steps.push(step('Add', input.map(carry), name));
    else if (op === 'ResizeBilinear') {
      const twice = graph.add([4], (axis) => (axis < 2 ? 1 : 2));
      const inputs = [carry(input[0]!), '', twice];
      graph.steps.push(step('Resize', inputs, name, { mode: 'linear' }));
    } else convolve(layer);
    return name;
  }

  for (const map of POSE_MAPS) {
    const { name } = layers.find(
      ({ name, op }) =>
        op === '_FusedConv2D' && name.includes(`/${map}_0/conv`),
    )!;
    graph.steps.push(step('Identity', [carry(name)], map));
  }
  return graph.encode();
}
