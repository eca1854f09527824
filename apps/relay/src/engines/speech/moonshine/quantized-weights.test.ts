import { expect, test } from 'vitest';

import { convertToSigned, quantizeKernel } from './quantized-weights';

function createKernel(dims, values) {
  return { dims, rawData: new Uint8Array(Float32Array.from(values).buffer) };
}

test('convertToSigned subtracts 128 from each value', () => {
  const { rawData } = convertToSigned({ dims: [3], rawData: Uint8Array.of(0, 128, 255) });

  expect([...new Int8Array(rawData.buffer)]).toEqual([-128, 0, 127]);
});

test('quantizeKernel orders rows by kernel position, then by input channel', () => {
  const { matrix } = quantizeKernel(createKernel([1, 2, 2], [1, 2, 3, 63]));

  expect([...new Int8Array(matrix.rawData.buffer)]).toEqual([1, 3, 2, 63]);
});

test('quantizeKernel scales each output channel separately', () => {
  const { scales } = quantizeKernel(createKernel([2, 1, 2], [1, -63, 126, 0]));

  expect([...scales]).toEqual([1, 2]);
});
