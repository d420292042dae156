import { onnx } from 'onnx-proto';

const { AttributeType } = onnx.AttributeProto;

interface Step {
  opType: string;
  input: string[];
  output: string[];
  attribute: onnx.IAttributeProto[];
}

type Attributes = Record<string, number | number[] | string>;

function toAttribute([name, value]: [string, Attributes[string]]) {
  if (Array.isArray(value))
    return { name, type: AttributeType.INTS, ints: value };
  if (typeof value === 'string')
    return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  return { name, type: AttributeType.INT, i: value };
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

/** An ONNX model being written. Steps are in the order that they run. */
export class OnnxGraph {
  readonly steps: Step[] = [];
  private readonly initializer: onnx.ITensorProto[] = [];

  constructor(private readonly model: onnx.IModelProto) {}

  /** Stores weights, and gives their name. */
  add(dims: number[], valueAt: (index: number) => number): string {
    const name = `weights-${this.initializer.length}`;
    const length = dims.reduce((size, side) => size * side, 1);
    const values = Float32Array.from({ length }, (_, index) => valueAt(index));
    this.initializer.push({
      name,
      dims,
      dataType: onnx.TensorProto.DataType.FLOAT,
      rawData: new Uint8Array(values.buffer),
    });
    return name;
  }

  makes = (name: string) => this.steps.some(({ output }) => output[0] === name);

  encode(): Uint8Array {
    const { steps: node, initializer } = this;
    const graph = { ...this.model.graph, node, initializer };
    return onnx.ModelProto.encode({ ...this.model, graph }).finish();
  }
}
