import type { InsightKind } from '@saidso/contracts/analyse';

import type { Label } from '../../engines/classifier/sentence-classifier';
import { isClassifiable } from '../../engines/classifier/tagged-sentence';
import type { InsightDraft } from '../drafter';
import { createClaim, type ScoredSentence, selectTopSentences } from './scored-sentence';

interface InsightRule {
  kind: InsightKind;
  label: Label;
  suggestedThreshold: number;
  confidentThreshold: number;
  maxCount: number;
}

const INSIGHT_RULES: InsightRule[] = [
  {
    kind: 'decision',
    label: 'decision',
    suggestedThreshold: 0.25,
    confidentThreshold: 0.45,
    maxCount: Infinity,
  },
  {
    kind: 'followup',
    label: 'action',
    suggestedThreshold: 0.25,
    confidentThreshold: 0.45,
    maxCount: Infinity,
  },
  {
    kind: 'question',
    label: 'open_question',
    suggestedThreshold: 0.3,
    confidentThreshold: 0.5,
    maxCount: 10,
  },
  {
    kind: 'insight',
    label: 'key_point',
    suggestedThreshold: 0.5,
    confidentThreshold: 0.5,
    maxCount: 5,
  },
  { kind: 'quote', label: 'quote', suggestedThreshold: 0.3, confidentThreshold: 0.5, maxCount: 5 },
];

export function pickInsights(sentences: readonly ScoredSentence[]): InsightDraft[] {
  return INSIGHT_RULES.flatMap(
    ({ kind, label, suggestedThreshold, confidentThreshold, maxCount }) => {
      const getProbability = (sentence: ScoredSentence): number => sentence.probabilities[label];
      const candidates = sentences.filter(
        (sentence) => isClassifiable(sentence) && getProbability(sentence) >= suggestedThreshold,
      );
      return selectTopSentences(candidates, maxCount, getProbability).map((sentence) => ({
        ...createClaim(sentence),
        kind,
        suggested: getProbability(sentence) < confidentThreshold,
      }));
    },
  );
}
