import type { CoachRequest } from '@saidso/contracts/coach';

import { countFillers, type FillerCount } from './count-fillers';

/** A rating is 1 from `min` to `max`, and falls linearly to 0 at `floor` and `ceiling`. */
interface TargetRange {
  floor: number;
  min: number;
  max: number;
  ceiling: number;
}

export const WORD_COUNT_RANGE: TargetRange = { floor: 5, min: 25, max: 170, ceiling: 340 };
export const PACE_RANGE: TargetRange = { floor: 50, min: 110, max: 190, ceiling: 260 };
const FILLER_PERCENT_RANGE: TargetRange = { floor: -1, min: 0, max: 2, ceiling: 10 };

/** Unlike `countWords`, this counts words and not characters in Chinese, Japanese and Thai. */
const WORD_SEGMENTER = new Intl.Segmenter('en', { granularity: 'word' });

export interface Delivery extends FillerCount {
  wordCount: number;
  wordsPerMinute: number;
  ratings: { length: number; pace: number; fillers: number };
}

function rateValue(value: number, { floor, min, max, ceiling }: TargetRange): number {
  return Math.max(
    0,
    Math.min(1, (value - floor) / (min - floor), (ceiling - value) / (ceiling - max)),
  );
}

export function measureDelivery(request: CoachRequest): Delivery {
  const { transcript, language, durationMs, speechDurationMs = durationMs } = request;
  let wordCount = 0;
  for (const { isWordLike } of WORD_SEGMENTER.segment(transcript)) if (isWordLike) wordCount++;
  const wordsPerMinute = Math.round((wordCount * 60_000) / speechDurationMs);
  const fillers = countFillers(transcript, language);
  return {
    ...fillers,
    wordCount,
    wordsPerMinute,
    ratings: {
      length: rateValue(wordCount, WORD_COUNT_RANGE),
      pace: rateValue(wordsPerMinute, PACE_RANGE),
      fillers: rateValue((100 * (fillers.fillerCount ?? 0)) / wordCount, FILLER_PERCENT_RANGE),
    },
  };
}
