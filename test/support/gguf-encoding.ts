const GGUF_VERSION = 3;
const ALIGNMENT_BYTES = 32;
const TENSOR_TYPE_FLOAT32 = 0;
const VALUE_TYPE_IDS = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };

interface GgufValue {
  typeId: number;
  bytes: Buffer;
}

export interface GgufTensor {
  name: string;
  shape: number[];
  values: Float32Array;
}

function encodeUint32(value: number): Buffer {
  return Buffer.from(Uint32Array.of(value).buffer);
}

function encodeUint64(value: number): Buffer {
  return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}

function encodeString(value: string): Buffer {
  return Buffer.concat([encodeUint64(Buffer.byteLength(value)), Buffer.from(value)]);
}

function padToAlignment(bytes: Buffer): Buffer {
  return Buffer.concat([bytes], Math.ceil(bytes.length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES);
}

export const ggufValue = {
  uint32: (value: number) => ({ typeId: VALUE_TYPE_IDS.uint32, bytes: encodeUint32(value) }),
  int32: (value: number) => ({ typeId: VALUE_TYPE_IDS.int32, bytes: encodeUint32(value) }),
  float32: (value: number) => ({
    typeId: VALUE_TYPE_IDS.float32,
    bytes: Buffer.from(Float32Array.of(value).buffer),
  }),
  bool: (value: boolean) => ({ typeId: VALUE_TYPE_IDS.bool, bytes: Buffer.of(Number(value)) }),
  string: (value: string) => ({ typeId: VALUE_TYPE_IDS.string, bytes: encodeString(value) }),
  array: (items: GgufValue[]) => ({
    typeId: VALUE_TYPE_IDS.array,
    bytes: Buffer.concat([
      encodeUint32(items[0]?.typeId ?? VALUE_TYPE_IDS.uint32),
      encodeUint64(items.length),
      ...items.map((item) => item.bytes),
    ]),
  }),
};

/** Encodes a little-endian GGUF file of float32 tensors. */
export function encodeGguf(metadata: Record<string, GgufValue>, tensors: GgufTensor[]): Buffer {
  const headerParts = [
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(Object.keys(metadata).length),
  ];
  for (const [key, value] of Object.entries(metadata)) {
    headerParts.push(encodeString(key), encodeUint32(value.typeId), value.bytes);
  }

  const dataParts: Buffer[] = [];
  let dataOffset = 0;
  for (const { name, shape, values } of tensors) {
    headerParts.push(encodeString(name), encodeUint32(shape.length), ...shape.map(encodeUint64));
    headerParts.push(encodeUint32(TENSOR_TYPE_FLOAT32), encodeUint64(dataOffset));
    const data = padToAlignment(Buffer.from(values.buffer));
    dataParts.push(data);
    dataOffset += data.length;
  }
  return Buffer.concat([padToAlignment(Buffer.concat(headerParts)), ...dataParts]);
}
