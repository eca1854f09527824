import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, INT64 } = TensorProto.DataType;
const { INT, INTS } = AttributeProto.AttributeType;

/** Builds an ONNX model with one input and one output. Each method returns a tensor's name. */
export class OnnxGraph {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly constants: onnx.ITensorProto[] = [];

  addConstant(values: Float32Array | BigInt64Array, dims: number[]): string {
    const name = `constant_${this.constants.length}`;
    const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    const dataType = values instanceof Float32Array ? FLOAT : INT64;
    this.constants.push({ name, dims, dataType, rawData });
    return name;
  }

  addNode(
    opType: string,
    inputs: string[],
    attributes: Record<string, number | number[]> = {},
  ): string {
    const output = `node_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
    );
    this.nodes.push({ opType, input: inputs, output: [output], attribute });
    return output;
  }

  /** The result of the last node becomes the output. */
  serializeModel(inputName: string, outputName: string): Uint8Array {
    const type = { tensorType: { elemType: FLOAT } };
    const outputNode = {
      opType: 'Identity',
      input: this.nodes.at(-1)?.output,
      output: [outputName],
    };
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 13 }],
      graph: {
        name: outputName,
        node: [...this.nodes, outputNode],
        initializer: this.constants,
        input: [{ name: inputName, type }],
        output: [{ name: outputName, type }],
      },
    }).finish();
  }
}
