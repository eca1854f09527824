import type { ClaimDraft } from '../drafter';
import type { NoteLine } from './note-lines';

/** Drops the lines whose sentences are the evidence of `claims`, so that the notes do not repeat them. */
export function excludeEvidence(
  lines: readonly NoteLine[],
  claims: readonly Omit<ClaimDraft, 'text'>[],
): NoteLine[] {
  const evidenceBySegment = new Map<number, string[]>();
  for (const { segmentIndex, evidence } of claims)
    evidenceBySegment.set(segmentIndex, [...(evidenceBySegment.get(segmentIndex) ?? []), evidence]);
  return lines.filter(
    ({ sentence: { segmentIndex, text } }) =>
      !evidenceBySegment.get(segmentIndex)?.some((evidence) => text.includes(evidence)),
  );
}
