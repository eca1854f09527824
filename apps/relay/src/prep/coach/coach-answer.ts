import {
  type CoachRequest,
  type CoachResponse,
  MAX_SCORE,
  MIN_ANSWER_DURATION_MS,
  MIN_SCORE,
  RUBRIC_CRITERIA,
  RUBRIC_WEIGHTS,
} from '@saidso/contracts/coach';

import { RelayError } from '../../relay-error';
import type { PrepEngines } from '../prep-engines';
import { generateReview } from './generate-review';

/** Fluent delivery cannot make up for an answer that covers nothing. */
const MAX_SCORE_WITHOUT_COVERAGE = 2;

function computeScore(ratings: CoachResponse['ratings']): number {
  const total = RUBRIC_CRITERIA.reduce(
    (sum, name) => sum + RUBRIC_WEIGHTS[name] * ratings[name],
    0,
  );
  const score = Math.round(MIN_SCORE + (MAX_SCORE - MIN_SCORE) * total);
  if (ratings.coverage === 0) return Math.min(score, MAX_SCORE_WITHOUT_COVERAGE);
  return Object.values(ratings).includes(0) ? Math.min(score, MAX_SCORE - 1) : score;
}

/** The engines differ only in how they review the content. Delivery and the score are computed. */
export async function coachAnswer(
  { language, textWorker }: PrepEngines,
  request: CoachRequest,
  signal: AbortSignal,
): Promise<CoachResponse> {
  if (request.durationMs < MIN_ANSWER_DURATION_MS) {
    const message = `durationMs is ${request.durationMs}; the minimum is ${MIN_ANSWER_DURATION_MS}`;
    throw new RelayError('answer_not_heard', message);
  }
  const taskOptions = { priority: 'live', signal } as const;
  const delivery = await textWorker.runTask('measureDelivery', request, taskOptions);
  if (delivery.wordCount === 0) throw new RelayError('answer_not_heard', 'transcript has no words');

  const review = language
    ? await generateReview(language, request, delivery, signal)
    : await textWorker.runTask('measureReview', { request, delivery }, taskOptions);
  const ratings = { ...review.ratings, ...delivery.ratings };
  const { fillerCount, fillerWords, wordsPerMinute } = delivery;
  return {
    ...review,
    ratings,
    score: computeScore(ratings),
    fillerCount,
    fillerWords,
    wordsPerMinute,
  };
}
