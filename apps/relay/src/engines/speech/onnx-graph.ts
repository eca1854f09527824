import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { INT, INTS } = AttributeProto.AttributeType;
export const { FLOAT, INT64 } = TensorProto.DataType;

/** onnxruntime's own operators, which are written as `com.microsoft/Name`. */
const CONTRIB_DOMAIN = 'com.microsoft';

/** Builds an ONNX model. Each `add` method returns the name of the tensor that it adds. */
export class OnnxGraph {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly constants: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];

  addInput(name: string, elemType = FLOAT): string {
    this.inputs.push({ name, type: { tensorType: { elemType } } });
    return name;
  }

  addOutput(name: string, source: string, elemType = FLOAT): string {
    this.nodes.push({ opType: 'Identity', input: [source], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType } } });
    return name;
  }

  addTensor(tensor: onnx.ITensorProto): string {
    const name = `constant_${this.constants.length}`;
    this.constants.push({ ...tensor, name });
    return name;
  }

  addConstant(values: Float32Array | BigInt64Array, dims = [values.length]): string {
    const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    return this.addTensor({
      dims,
      rawData,
      dataType: values instanceof Float32Array ? FLOAT : INT64,
    });
  }

  addNode(
    operator: string,
    inputs: string[],
    attributes: Record<string, number | number[]> = {},
  ): string {
    const [opType, domain] = operator.split('/').reverse();
    const output = `node_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
    );
    this.nodes.push({ opType, domain, input: inputs, output: [output], attribute });
    return output;
  }

  addReshape(input: string, shape: number[]): string {
    return this.addNode('Reshape', [input, this.addConstant(BigInt64Array.from(shape, BigInt))]);
  }

  addTopK(input: string, count: number): { values: string; indexes: string } {
    const values = this.addNode('TopK', [input, this.addConstant(BigInt64Array.of(BigInt(count)))]);
    const indexes = `${values}_indexes`;
    this.nodes.at(-1)?.output?.push(indexes);
    return { values, indexes };
  }

  serializeModel(): Uint8Array {
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 17 }, { domain: CONTRIB_DOMAIN, version: 1 }],
      graph: {
        name: 'graph',
        node: this.nodes,
        initializer: this.constants,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }
}
