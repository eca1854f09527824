import type { TranscribeQuery } from '@saidso/contracts/transcribe';

import { convertSecondsToFrames, type FrameRange } from './audio/sample-format';
import {
  FILE_WINDOW_LIMITS,
  joinPhrases,
  LIVE_WINDOW_LIMITS,
  padWindows,
  type WindowLimits,
} from './speech-windows';

/** A word can begin this long before the voice activity model is confident of it. */
const ONSET_FRAMES = convertSecondsToFrames(0.8);

/** Returns the frame at which the window starts that later audio could still extend. */
function findOpenWindowStart(
  phrases: FrameRange[],
  probabilities: Float32Array,
  limits: WindowLimits,
): number {
  const frameCount = probabilities.length;
  const lastWindow = padWindows(joinPhrases(phrases, probabilities, limits), frameCount).at(-1);
  const trailingPauseFrames = frameCount - (phrases.at(-1)?.end ?? 0);
  if (lastWindow && trailingPauseFrames < limits.pauseFrames) return lastWindow.start;
  return Math.max(lastWindow?.end ?? 0, frameCount - ONSET_FRAMES);
}

/** Returns the frame at which the next chunk must start. It is never inside a phrase. */
export function findFinalizedFrame(
  phrases: FrameRange[],
  probabilities: Float32Array,
  { live, continues }: Pick<TranscribeQuery, 'live' | 'continues'>,
): number {
  const frameCount = probabilities.length;
  if (live) return findOpenWindowStart(phrases, probabilities, LIVE_WINDOW_LIMITS);
  if (!continues) return frameCount;

  // A file chunk must advance, however short it is.
  const maxFrames = Math.min(FILE_WINDOW_LIMITS.maxFrames, frameCount / 2);
  const start = findOpenWindowStart(phrases, probabilities, { ...FILE_WINDOW_LIMITS, maxFrames });
  return start > 0 ? start : frameCount;
}
