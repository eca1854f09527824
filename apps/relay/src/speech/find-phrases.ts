import { convertSecondsToFrames, type FrameRange } from './audio/sample-format';

/** Silero's default of 0.5 drops the soft edges of words. */
const SPEECH_THRESHOLD = 0.25;
/** Clicks, breaths and notes pass `SPEECH_THRESHOLD`, but seldom stay above this one. */
const CONFIDENT_THRESHOLD = 0.8;
const MIN_CONFIDENT_FRAMES = 3;

const MIN_PAUSE_FRAMES = convertSecondsToFrames(0.3);
const MAX_PHRASE_FRAMES = convertSecondsToFrames(2.4);
const MIN_SPLIT_FRAMES = convertSecondsToFrames(0.8);
const PAUSE_RADIUS_FRAMES = 2;

/** Returns the expected number of silent frames in and just around `gap`, which can be empty. */
export function measurePause(probabilities: Float32Array, gap: FrameRange): number {
  return probabilities
    .subarray(Math.max(0, gap.start - PAUSE_RADIUS_FRAMES), gap.end + PAUSE_RADIUS_FRAMES + 1)
    .reduce((sum, probability) => sum + 1 - probability, 0);
}

function findSpeechRanges(probabilities: Float32Array): FrameRange[] {
  const ranges: FrameRange[] = [];
  for (const [frame, probability] of probabilities.entries()) {
    if (probability < SPEECH_THRESHOLD) continue;
    const previous = ranges.at(-1);
    if (previous && frame - previous.end < MIN_PAUSE_FRAMES) previous.end = frame + 1;
    else ranges.push({ start: frame, end: frame + 1 });
  }
  return ranges.filter(({ start, end }) => {
    const confidentFrames = probabilities
      .subarray(start, end)
      .filter((probability) => probability >= CONFIDENT_THRESHOLD);
    return confidentFrames.length >= MIN_CONFIDENT_FRAMES;
  });
}

function splitRange({ start, end }: FrameRange, probabilities: Float32Array): FrameRange[] {
  if (end - start <= MAX_PHRASE_FRAMES) return [{ start, end }];
  let best = { frame: Math.floor((start + end) / 2), pause: 0 };
  for (let frame = start + MIN_SPLIT_FRAMES; frame <= end - MIN_SPLIT_FRAMES; frame++) {
    const pause = measurePause(probabilities, { start: frame, end: frame });
    if (pause > best.pause) best = { frame, pause };
  }
  return [
    ...splitRange({ start, end: best.frame }, probabilities),
    ...splitRange({ start: best.frame, end }, probabilities),
  ];
}

/**
 * Divides speech at its clearest pauses into phrases: ranges that are short enough to have one
 * speaker. Turns, recognition windows and chunks all end between phrases.
 */
export function findPhrases(probabilities: Float32Array): FrameRange[] {
  return findSpeechRanges(probabilities).flatMap((range) => splitRange(range, probabilities));
}
