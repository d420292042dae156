import { onnx } from 'onnx-proto';

const { AttributeType } = onnx.AttributeProto;

export interface Step {
  opType: string;
  input: string[];
  output: string[];
  attribute: onnx.IAttributeProto[];
}

export interface Weights {
  dims: number[];
  values: Float32Array;
}

type Attributes = Record<string, number | number[] | string>;

function toAttribute([name, value]: [string, Attributes[string]]) {
  if (Array.isArray(value))
    return { name, type: AttributeType.INTS, ints: value };
  if (typeof value === 'string')
    return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  return Number.isInteger(value)
    ? { name, type: AttributeType.INT, i: value }
    : { name, type: AttributeType.FLOAT, f: value };
}

export const step = (
  opType: string,
  input: string[],
  output: string,
  attributes: Attributes = {},
): Step => ({
  opType,
  input,
  output: [output],
  attribute: Object.entries(attributes).map(toAttribute),
});

/** An ONNX model, open for editing. Steps stay in the order that they run. */
export class OnnxGraph {
  steps: Step[] = [];
  readonly weights = new Map<string, Weights>();

  constructor(private readonly model: onnx.IModelProto) {
    for (const node of model.graph!.node as Step[]) {
      const tensor = node.opType === 'Constant' && node.attribute[0]!.t;
      if (!tensor || tensor.dataType !== onnx.TensorProto.DataType.FLOAT) {
        this.steps.push(node);
        continue;
      }
      this.weights.set(node.output[0]!, {
        dims: tensor.dims!.map(Number),
        values: tensor.floatData!.length
          ? Float32Array.from(tensor.floatData!)
          : new Float32Array(new Uint8Array(tensor.rawData!).buffer),
      });
    }
  }

  static decode = (file: Uint8Array) =>
    new OnnxGraph(onnx.ModelProto.decode(file));

  /** Stores weights, and gives their name. */
  add(dims: number[], valueAt: (index: number) => number): string {
    const name = `weights-${this.weights.size}`;
    const length = dims.reduce((size, side) => size * side, 1);
    const values = Float32Array.from({ length }, (_, index) => valueAt(index));
    this.weights.set(name, { dims, values });
    return name;
  }

  values = (name?: string) => this.weights.get(name!)!.values;

  scalar(name?: string): number | undefined {
    const values = this.weights.get(name!)?.values;
    return values?.length === 1 ? values[0] : undefined;
  }

  maker = (name?: string) =>
    this.steps.find(({ output }) => output[0] === name)!;

  users = ({ output }: Step) =>
    this.steps.filter(({ input }) => input.includes(output[0]!));

  /** The new steps take the place of the last old one. */
  replace(old: Step[], steps: Step[] = []): void {
    this.steps = this.steps.flatMap((each) =>
      each === old.at(-1) ? steps : old.includes(each) ? [] : each,
    );
  }

  encode(): Uint8Array {
    const used = new Set(this.steps.flatMap(({ input }) => input));
    const initializer = [...this.weights]
      .filter(([name]) => used.has(name))
      .map(([name, { dims, values }]) => ({
        name,
        dims,
        dataType: onnx.TensorProto.DataType.FLOAT,
        rawData: new Uint8Array(values.buffer),
      }));
    const { name, input, output } = this.model.graph!;
    const graph = { name, input, output, node: this.steps, initializer };
    return onnx.ModelProto.encode({ ...this.model, graph }).finish();
  }
}
