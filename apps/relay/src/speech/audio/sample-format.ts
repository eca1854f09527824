/** Every model takes mono samples at this rate. */
export const SAMPLE_RATE = 16_000;

/** The resolution of voice activity, and so of every time in a transcript. */
export const FRAME_SAMPLE_COUNT = 512;
export const FRAME_MS = (FRAME_SAMPLE_COUNT * 1000) / SAMPLE_RATE;

/** A half-open range of frame indexes. */
export interface FrameRange {
  start: number;
  end: number;
}

export function convertSecondsToFrames(seconds: number): number {
  return Math.round((seconds * 1000) / FRAME_MS);
}

export function countFrames(samples: Float32Array): number {
  return Math.ceil(samples.length / FRAME_SAMPLE_COUNT);
}

export function sliceFrames(samples: Float32Array, { start, end }: FrameRange): Float32Array {
  return samples.subarray(start * FRAME_SAMPLE_COUNT, end * FRAME_SAMPLE_COUNT);
}

export function computeRootMeanSquare(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += (samples[index] ?? 0) ** 2;
  return Math.sqrt(energy / samples.length);
}
