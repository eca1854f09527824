import type { InsightKind } from '@saidso/contracts/analyse';

import type { Label } from '../../engines/classifier/labels';
import { isClassifiable } from '../../engines/classifier/tagged-sentence';
import type { ScoredSentence } from './scored-sentence';

export interface Threshold {
  /** The thresholds apply to the product of these labels' probabilities. */
  labels: Label[];
  suggested: number;
  confident: number;
}

/** A sentence needs to reach only one threshold of a kind. Values come from cross-validation. */
type ThresholdsByKind = Record<InsightKind, Threshold[]>;

const DIRECT_THRESHOLDS: ThresholdsByKind = {
  decision: [{ labels: ['decision'], suggested: 0.25, confident: 0.35 }],
  followup: [{ labels: ['action'], suggested: 0.25, confident: 0.35 }],
  question: [{ labels: ['open_question'], suggested: 0.2, confident: 0.35 }],
  insight: [{ labels: ['key_point'], suggested: 0.4, confident: 0.5 }],
  quote: [{ labels: ['quote'], suggested: 0.1, confident: 0.25 }],
};

/** In long, unscripted talk, most sentences that sound like a decision are someone thinking aloud. */
const SPONTANEOUS_THRESHOLDS: ThresholdsByKind = {
  decision: [
    { labels: ['stated_decision', 'meeting_decision'], suggested: 0.016, confident: 0.07 },
    // `meeting_decision` was trained on one field and is low in others.
    { labels: ['stated_decision', 'decision'], suggested: 0.2, confident: 0.35 },
  ],
  followup: [
    { labels: ['action'], suggested: 0.6, confident: 0.85 },
    { labels: ['meeting_action'], suggested: 0.15, confident: 0.2 },
  ],
  question: [{ labels: ['open_question'], suggested: 0.35, confident: 0.6 }],
  insight: [{ labels: ['key_point'], suggested: 0.4, confident: 0.6 }],
  quote: [{ labels: ['quote'], suggested: 0.08, confident: 0.25 }],
};

const MIN_SPONTANEOUS_SENTENCE_COUNT = 40;

export function selectThresholds(allSentences: readonly ScoredSentence[]): ThresholdsByKind {
  const sentences = allSentences.filter(isClassifiable);
  const spontaneousCount = sentences.reduce(
    (sum, sentence) => sum + sentence.getProbability('spontaneous'),
    0,
  );
  const isSpontaneous =
    sentences.length >= MIN_SPONTANEOUS_SENTENCE_COUNT && spontaneousCount > sentences.length / 2;
  return isSpontaneous ? SPONTANEOUS_THRESHOLDS : DIRECT_THRESHOLDS;
}
