import { convertSecondsToFrames } from './audio/sample-format';

/** Silero's default of 0.5 drops quiet speech. */
const SPEECH_THRESHOLD = 0.25;
const MIN_SPEECH_FRAMES = 3;
export const MIN_PAUSE_FRAMES = convertSecondsToFrames(0.5);
export const PADDING_FRAMES = convertSecondsToFrames(0.2);

/** A half-open range of frame indexes. */
export interface FrameRange {
  start: number;
  end: number;
}

function findSpeechRanges(probabilities: Float32Array): FrameRange[] {
  const ranges: FrameRange[] = [];
  probabilities.forEach((probability, frame) => {
    if (probability < SPEECH_THRESHOLD) return;
    const previous = ranges.at(-1);
    if (previous && frame - previous.end < MIN_PAUSE_FRAMES) previous.end = frame + 1;
    else ranges.push({ start: frame, end: frame + 1 });
  });
  return ranges.filter(({ start, end }) => end - start >= MIN_SPEECH_FRAMES);
}

function splitLongWindow(
  window: FrameRange,
  probabilities: Float32Array,
  maxFrames: number,
): FrameRange[] {
  if (window.end - window.start <= maxFrames) return [window];
  const searchStart = window.start + Math.floor(maxFrames / 3);
  const candidates = probabilities.subarray(
    searchStart,
    window.start + maxFrames - MIN_PAUSE_FRAMES,
  );
  const boundary = searchStart + candidates.indexOf(Math.min(...candidates));
  return [
    { start: window.start, end: boundary },
    ...splitLongWindow({ start: boundary, end: window.end }, probabilities, maxFrames),
  ];
}

/** Returns disjoint ranges of at most `maxFrames` that cover all speech. */
export function findSpeechWindows(probabilities: Float32Array, maxFrames: number): FrameRange[] {
  return findSpeechRanges(probabilities)
    .map(({ start, end }) => ({
      start: Math.max(0, start - PADDING_FRAMES),
      end: Math.min(probabilities.length, end + PADDING_FRAMES),
    }))
    .flatMap((window) => splitLongWindow(window, probabilities, maxFrames));
}
