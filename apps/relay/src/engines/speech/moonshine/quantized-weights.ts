import type { onnx } from 'onnx-proto';

import { INT8 } from '../onnx-graph';

/** AVX2 sums pairs of products in 16 bits, which larger weights could saturate. */
const MAX_KERNEL_VALUE = 63;
const SIGN_BIT = 0x80;

interface QuantizedKernel {
  /** `[kernelSize * inputChannels, outputChannels]` */
  matrix: onnx.ITensorProto;
  /** One for each output channel. */
  scales: Float32Array;
  kernelSize: number;
}

/** Subtracts 128 from each value of a uint8 tensor. Signed weights multiply faster on x86. */
export function convertToSigned({ dims, rawData }: onnx.ITensorProto): onnx.ITensorProto {
  return { dims, dataType: INT8, rawData: rawData?.map((value) => value ^ SIGN_BIT) };
}

/** `kernel` is a float32 tensor of `[outputChannels, inputChannels, kernelSize]`. */
export function quantizeKernel(kernel: onnx.ITensorProto): QuantizedKernel {
  const [outputCount = 0, inputCount = 0, kernelSize = 0] = (kernel.dims ?? []).map(Number);
  const values = new Float32Array(new Uint8Array(kernel.rawData ?? []).buffer);
  const rowCount = inputCount * kernelSize;
  const matrix = new Int8Array(values.length);
  const scales = new Float32Array(outputCount);

  for (let column = 0; column < outputCount; column++) {
    const filter = values.subarray(column * rowCount, (column + 1) * rowCount);
    const scale = Math.max(...filter.map(Math.abs)) / MAX_KERNEL_VALUE;
    scales[column] = scale;
    for (const [index, value] of filter.entries()) {
      const row = (index % kernelSize) * inputCount + Math.floor(index / kernelSize);
      matrix[row * outputCount + column] = Math.round(value / scale);
    }
  }
  const rawData = new Uint8Array(matrix.buffer);
  return { matrix: { dims: [rowCount, outputCount], dataType: INT8, rawData }, scales, kernelSize };
}
