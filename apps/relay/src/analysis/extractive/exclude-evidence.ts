import type { ClaimDraft } from '../drafter';
import type { ScoredSentence } from './scored-sentence';

/** Drops the sentences that are the evidence of `claims`, so that the notes do not repeat them. */
export function excludeEvidence(
  sentences: readonly ScoredSentence[],
  claims: readonly Omit<ClaimDraft, 'text'>[],
): ScoredSentence[] {
  const evidenceBySegment = new Map<number, string[]>();
  for (const { segmentIndex, evidence } of claims)
    evidenceBySegment.set(segmentIndex, [...(evidenceBySegment.get(segmentIndex) ?? []), evidence]);
  return sentences.filter(
    ({ segmentIndex, text }) =>
      !evidenceBySegment.get(segmentIndex)?.some((evidence) => text.includes(evidence)),
  );
}
