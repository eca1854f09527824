import { INSIGHT_KINDS, type InsightKind } from '@saidso/contracts/analyse';

import { isClassifiable } from '../../engines/classifier/tagged-sentence';
import type { InsightDraft } from '../drafter';
import { announcesRevision } from '../insights/compare-insights';
import { composeClaims } from './compose-claims';
import { selectThresholds, type Threshold } from './insight-thresholds';
import { hasExpectedForm, isWorthReading } from './review-insights';
import type { ScoredSentence } from './scored-sentence';

const MAX_REVISION_DISTANCE = 5;
const REVISION_THRESHOLD = 0.1;

interface Candidate {
  kind: InsightKind;
  sentence: ScoredSentence;
  /** 1 or more for a confident insight. */
  confidence: number;
}

function multiplyProbabilities(sentence: ScoredSentence, { labels }: Threshold): number {
  return labels.reduce((product, label) => product * sentence.getProbability(label), 1);
}

/** Returns 1 or more if the sentence reaches one of the thresholds of `level`. */
function measureConfidence(
  sentence: ScoredSentence,
  thresholds: readonly Threshold[],
  level: 'suggested' | 'confident',
): number {
  return Math.max(
    ...thresholds.map((threshold) => multiplyProbabilities(sentence, threshold) / threshold[level]),
  );
}

function listCandidates(
  kind: InsightKind,
  sentences: readonly ScoredSentence[],
  thresholds: readonly Threshold[],
): Candidate[] {
  const candidates = sentences
    .filter(
      (sentence) =>
        isClassifiable(sentence) && measureConfidence(sentence, thresholds, 'suggested') >= 1,
    )
    .map((sentence) => ({
      kind,
      sentence,
      confidence: measureConfidence(sentence, thresholds, 'confident'),
    }));
  if (kind === 'decision' || kind === 'followup') return candidates;

  // Of the other kinds, only the best few are worth reading.
  return candidates
    .filter(({ sentence }) => isWorthReading(kind, sentence))
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, Math.ceil(Math.log(sentences.length + 1)));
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
  const thresholdsByKind = selectThresholds(sentences);
  const candidates = INSIGHT_KINDS.flatMap((kind) =>
    listCandidates(kind, sentences, thresholdsByKind[kind]),
  );
  candidates.push(...candidates.flatMap((candidate) => listRevisions(candidate, sentences)));
  const confidentSentences = new Set(
    candidates.filter(({ confidence }) => confidence >= 1).map(({ sentence }) => sentence),
  );
  return candidates.flatMap(({ kind, sentence, confidence }) => {
    if (confidence < 1 && confidentSentences.has(sentence)) return [];
    const suggested = confidence < 1 || !hasExpectedForm(kind, sentence, sentences);
    return composeClaims(kind, sentence, sentences).map((claim) => ({ ...claim, kind, suggested }));
  });
}
