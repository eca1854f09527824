import type { Label } from '../../engines/classifier/labels';
import type { Prediction } from '../../engines/classifier/sentence-classifier';

export const OUTCOME_KINDS = ['decision', 'followup', 'question'] as const;

export type OutcomeKind = (typeof OUTCOME_KINDS)[number];

interface Threshold {
  /** The thresholds apply to the mean of these labels' probabilities. */
  labels: Label[];
  suggested: number;
  confident: number;
}

/** Values come from cross-validation. */
const THRESHOLD_BY_KIND: Record<OutcomeKind, Threshold> = {
  decision: { labels: ['decision'], suggested: 0.2, confident: 0.3 },
  followup: { labels: ['action', 'minuted_action'], suggested: 0.15, confident: 0.33 },
  question: { labels: ['open_question'], suggested: 0.15, confident: 0.35 },
};

/** Returns 1 or more if the sentence reaches the threshold of `level`. */
export function measureConfidence(
  kind: OutcomeKind,
  { getProbability }: Prediction,
  level: 'suggested' | 'confident',
): number {
  const threshold = THRESHOLD_BY_KIND[kind];
  const sum = threshold.labels.reduce((total, label) => total + getProbability(label), 0);
  return sum / threshold.labels.length / threshold[level];
}
