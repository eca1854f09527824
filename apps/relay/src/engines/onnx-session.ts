import { InferenceSession, type Tensor } from 'onnxruntime-node';

/** The pool provides the parallelism: one single-threaded process for each core. */
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  // Input shapes differ on every run, so an arena only retains the peak allocation.
  enableCpuMemArena: false,
  enableMemPattern: false,
};

export function createSession(model: Uint8Array): Promise<InferenceSession> {
  return InferenceSession.create(model, SESSION_OPTIONS);
}

export function getOutput(outputs: InferenceSession.ReturnType, name: string): Tensor {
  const tensor = outputs[name];
  if (tensor === undefined) throw new Error(`model has no output named ${name}`);
  return tensor;
}

export function getFloats(tensor: Tensor): Float32Array {
  if (tensor.data instanceof Float32Array) return tensor.data;
  throw new Error(`tensor type is ${tensor.type}; expected float32`);
}

export function getRow(matrix: Tensor, row: number): Float32Array {
  const [, rowLength = 0] = matrix.dims;
  return getFloats(matrix).subarray(row * rowLength, (row + 1) * rowLength);
}
