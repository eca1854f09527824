import type { CoachRequest } from '@saidso/contracts/coach';

import { compareAnswer, isCovered } from './compare-answer';
import { type ContentReview, rateCoverage } from './content-review';
import { describeStrengths } from './describe-strengths';
import type { Delivery } from './measure-delivery';
import { suggestImprovement } from './suggest-improvement';

/** A name counts half, because anyone can address the other side by name. */
const TARGET_SPECIFIC_COUNT = 2;

/** The built-in engine: reviews an answer by the words and figures that it shares with the brief. */
export function measureReview(request: CoachRequest, delivery: Delivery): ContentReview {
  const comparison = compareAnswer(request);
  const { points, specifics } = comparison;
  const specificCount = specifics.reduce((sum, { kind }) => sum + (kind === 'name' ? 0.5 : 1), 0);
  return {
    ratings: {
      coverage: rateCoverage(points.map(({ coverage }) => coverage)),
      specifics: Math.min(1, specificCount / TARGET_SPECIFIC_COUNT),
    },
    coveredPointIndexes: points
      .slice(0, request.expectedPoints.length)
      .flatMap((point, index) => (isCovered(point) ? [index] : [])),
    strengths: describeStrengths(request.transcript, comparison, delivery),
    suggestion: suggestImprovement(request, comparison, delivery),
    engine: { kind: 'extractive', model: 'rubric-v1' },
  };
}
