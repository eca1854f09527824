import { convertSecondsToFrames, type FrameRange } from './audio/sample-format';
import { measurePause } from './find-phrases';

const RECOGNITION_PADDING_FRAMES = convertSecondsToFrames(0.2);

export interface SpeechRange extends FrameRange {
  speakerIndex?: number;
}

export interface WindowLimits {
  /** A pause of this length ends a window. */
  pauseFrames: number;
  maxFrames: number;
}

/** Context improves recognition, so a file's windows span short pauses. */
export const FILE_WINDOW_LIMITS: WindowLimits = {
  pauseFrames: convertSecondsToFrames(1.2),
  maxFrames: convertSecondsToFrames(14),
};

/** A live window is recognized again on every call until it ends, so it is kept short. */
export const LIVE_WINDOW_LIMITS: WindowLimits = {
  pauseFrames: convertSecondsToFrames(0.5),
  maxFrames: convertSecondsToFrames(6.5),
};

function splitAtClearestPauses(
  phrases: SpeechRange[],
  probabilities: Float32Array,
  maxFrames: number,
): SpeechRange[] {
  const [first, ...others] = phrases;
  const last = others.at(-1);
  if (first === undefined || last === undefined) return phrases;
  if (last.end - first.start <= maxFrames) return [{ ...first, end: last.end }];

  const pauses = others.map((phrase, index) =>
    measurePause(probabilities, { start: phrases[index]?.end ?? 0, end: phrase.start }),
  );
  const splitIndex = pauses.indexOf(Math.max(...pauses)) + 1;
  return [phrases.slice(0, splitIndex), phrases.slice(splitIndex)].flatMap((part) =>
    splitAtClearestPauses(part, probabilities, maxFrames),
  );
}

/** Joins consecutive phrases of one speaker into the windows that are recognized as a whole. */
export function joinPhrases(
  phrases: SpeechRange[],
  probabilities: Float32Array,
  { pauseFrames, maxFrames }: WindowLimits,
): SpeechRange[] {
  const turns: SpeechRange[][] = [];
  for (const [index, phrase] of phrases.entries()) {
    const previous = phrases[index - 1];
    const continuesTurn =
      previous !== undefined &&
      previous.speakerIndex === phrase.speakerIndex &&
      phrase.start - previous.end < pauseFrames;
    if (continuesTurn) turns.at(-1)?.push(phrase);
    else turns.push([phrase]);
  }
  return turns.flatMap((turn) => splitAtClearestPauses(turn, probabilities, maxFrames));
}

/** Extends each window into the silence around it, without overlap and not past `endFrame`. */
export function padWindows(
  windows: SpeechRange[],
  endFrame: number,
  paddingFrames = RECOGNITION_PADDING_FRAMES,
): SpeechRange[] {
  const boundaries = windows.map((window, index) => {
    const next = windows[index + 1];
    return next === undefined ? endFrame : Math.floor((window.end + next.start) / 2);
  });
  return windows.map((window, index) => ({
    ...window,
    start: Math.max(window.start - paddingFrames, boundaries[index - 1] ?? 0),
    end: Math.min(window.end + paddingFrames, boundaries[index] ?? endFrame),
  }));
}
