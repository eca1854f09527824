import type { onnx } from 'onnx-proto';

// An `.ort` file is a FlatBuffer. These are field indexes from onnxruntime's schema, `ort.fbs`.
const SESSION = { model: 1 };
const MODEL = { graph: 7 };
const GRAPH = { initializers: 0, nodes: 2 };
const NODE = { name: 0, inputs: 8, attributes: 10 };
const ATTRIBUTE = { graph: 7 };
const TENSOR = { name: 0, dims: 2, dataType: 3, rawData: 4 };

/** A FlatBuffers table or vector. A string is a vector of bytes. */
class FlatBufferValue {
  constructor(
    private readonly file: Buffer,
    private readonly position: number,
  ) {}

  static follow(file: Buffer, pointerPosition: number): FlatBufferValue {
    return new FlatBufferValue(file, pointerPosition + file.readUInt32LE(pointerPosition));
  }

  hasField(field: number): boolean {
    return this.getFieldOffset(field) !== 0;
  }

  getField(field: number): FlatBufferValue {
    return FlatBufferValue.follow(this.file, this.position + this.getFieldOffset(field));
  }

  getIntegerField(field: number): number {
    return this.file.readInt32LE(this.position + this.getFieldOffset(field));
  }

  getElements(): FlatBufferValue[] {
    return Array.from({ length: this.file.readUInt32LE(this.position) }, (_, index) =>
      FlatBufferValue.follow(this.file, this.position + 4 + 4 * index),
    );
  }

  getBytes(bytesPerElement = 1): Buffer {
    const start = this.position + 4;
    return this.file.subarray(
      start,
      start + bytesPerElement * this.file.readUInt32LE(this.position),
    );
  }

  private getFieldOffset(field: number): number {
    const vtable = this.position - this.file.readInt32LE(this.position);
    const entry = 4 + 2 * field;
    return entry < this.file.readUInt16LE(vtable) ? this.file.readUInt16LE(vtable + entry) : 0;
  }
}

function readTensor(tensor: FlatBufferValue): onnx.ITensorProto {
  const dimsBytes = Uint8Array.from(tensor.getField(TENSOR.dims).getBytes(8));
  return {
    dims: Array.from(new BigInt64Array(dimsBytes.buffer), Number),
    dataType: tensor.getIntegerField(TENSOR.dataType),
    rawData: tensor.getField(TENSOR.rawData).getBytes(),
  };
}

function listGraphs(graph: FlatBufferValue): FlatBufferValue[] {
  const subgraphs = graph
    .getField(GRAPH.nodes)
    .getElements()
    .flatMap((node) => node.getField(NODE.attributes).getElements())
    .filter((attribute) => attribute.hasField(ATTRIBUTE.graph))
    .map((attribute) => attribute.getField(ATTRIBUTE.graph));
  return [graph, ...subgraphs];
}

export type WeightsByNodeName = Map<string, onnx.ITensorProto[]>;

/** Returns the constant inputs of each node, in the order in which the node takes them. */
export function readOrtWeights(file: Buffer): WeightsByNodeName {
  const model = FlatBufferValue.follow(file, 0).getField(SESSION.model);
  const tensorByName = new Map<string, onnx.ITensorProto>();
  const weights: WeightsByNodeName = new Map();
  for (const graph of listGraphs(model.getField(MODEL.graph))) {
    for (const tensor of graph.getField(GRAPH.initializers).getElements()) {
      tensorByName.set(tensor.getField(TENSOR.name).getBytes().toString(), readTensor(tensor));
    }
    for (const node of graph.getField(GRAPH.nodes).getElements()) {
      const inputs = node.getField(NODE.inputs).getElements();
      const tensors = inputs.flatMap((name) => tensorByName.get(name.getBytes().toString()) ?? []);
      weights.set(node.getField(NODE.name).getBytes().toString(), tensors);
    }
  }
  return weights;
}
