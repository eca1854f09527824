import type { CoachResponse } from '@saidso/contracts/coach';

/** An engine's judgement of what an answer said. */
export interface ContentReview extends Pick<
  CoachResponse,
  'coveredPointIndexes' | 'strengths' | 'suggestion' | 'engine'
> {
  ratings: { coverage: number; specifics: number };
}

/** The best-covered point counts most, because a spoken answer need not recite them all. */
export function rateCoverage(pointCoverages: number[]): number {
  const mean = pointCoverages.reduce((sum, coverage) => sum + coverage, 0) / pointCoverages.length;
  return (Math.max(...pointCoverages) + mean) / 2;
}
