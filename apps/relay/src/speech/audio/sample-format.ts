/** Every model takes mono samples at this rate. */
export const SAMPLE_RATE = 16_000;

/** The resolution of voice activity, and so of every time in a transcript. */
export const FRAME_SAMPLE_COUNT = 512;
export const FRAME_MS = (FRAME_SAMPLE_COUNT * 1000) / SAMPLE_RATE;

export function convertSecondsToFrames(seconds: number): number {
  return Math.round((seconds * 1000) / FRAME_MS);
}
