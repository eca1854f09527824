import { isClassifiable } from '../../engines/classifier/tagged-sentence';
import type { InsightDraft } from '../drafter';
import { announcesRevision } from '../insights/compare-insights';
import { composeClaims } from './compose-claims';
import { measureConfidence, OUTCOME_KINDS, type OutcomeKind } from './insight-thresholds';
import { isPresentable } from './review-insights';
import type { ScoredSentence } from './scored-sentence';

const MAX_REVISION_DISTANCE = 5;
const REVISION_THRESHOLD = 0.1;

interface Candidate {
  kind: OutcomeKind;
  sentence: ScoredSentence;
  /** 1 or more for a confident insight. */
  confidence: number;
}

function listCandidates(kind: OutcomeKind, sentences: readonly ScoredSentence[]): Candidate[] {
  return sentences
    .filter(
      (sentence) => isClassifiable(sentence) && measureConfidence(kind, sentence, 'suggested') >= 1,
    )
    .map((sentence) => ({
      kind,
      sentence,
      confidence: measureConfidence(kind, sentence, 'confident'),
    }));
}

/** "Actually, make it Thursday" is a weak decision alone, but as certain as the one that it follows. */
function listRevisions(candidate: Candidate, sentences: readonly ScoredSentence[]): Candidate[] {
  if (candidate.kind !== 'decision') return [];
  const startIndex = candidate.sentence.index + 1;
  return sentences
    .slice(startIndex, startIndex + MAX_REVISION_DISTANCE)
    .filter(
      ({ text, getProbability }) =>
        announcesRevision(text) && getProbability('decision') >= REVISION_THRESHOLD,
    )
    .map((sentence) => ({ ...candidate, sentence }));
}

export function pickInsights(sentences: readonly ScoredSentence[]): InsightDraft[] {
  const candidates = OUTCOME_KINDS.flatMap((kind) => listCandidates(kind, sentences));
  candidates.push(...candidates.flatMap((candidate) => listRevisions(candidate, sentences)));
  const confidentSentences = new Set(
    candidates.filter(({ confidence }) => confidence >= 1).map(({ sentence }) => sentence),
  );
  return candidates.flatMap(({ kind, sentence, confidence }) => {
    if (confidence < 1 && confidentSentences.has(sentence)) return [];
    return composeClaims(kind, sentence, sentences).map((claim) => ({
      ...claim,
      kind,
      suggested: confidence < 1 || !isPresentable(kind, claim.text, sentence, sentences),
    }));
  });
}
