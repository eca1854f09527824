import { countSharedTerms } from '../../analysis/insights/claim-terms';
import type { RankedEvidence } from './evidence';

const MIN_SHARED_TERM_COUNT = 2;

/** Of the shorter statement's terms. Two long sentences share a few by chance. */
const MIN_SHARED_TERM_FRACTION = 0.3;

/** Returns the candidates that are about the same thing as `subject`, the closest first. */
export function findRelatedEvidence(
  subject: RankedEvidence,
  candidates: RankedEvidence[],
): RankedEvidence[] {
  const countShared = ({ terms }: RankedEvidence): number => countSharedTerms(terms, subject.terms);
  return candidates
    .filter((candidate) => {
      const termCount = Math.min(candidate.terms.size, subject.terms.size);
      const minCount = Math.max(MIN_SHARED_TERM_COUNT, termCount * MIN_SHARED_TERM_FRACTION);
      return candidate !== subject && countShared(candidate) >= minCount;
    })
    .sort((first, second) => countShared(second) - countShared(first));
}
