import type { Label } from '@saidso/relay/engines/classifier/labels';

import type { TrainingConversation } from './corpora';

/** The loss ignores a label with this target. */
const UNKNOWN_TARGET = -1;

/** `proposal` also marks the sentences that may or may not be decisions. */
const PROPOSAL_DECISION_TARGET = 0.15;

function hasLabel({ corpus, annotation }: TrainingConversation, label: Label): boolean {
  if (label.startsWith('minuted_')) return corpus === 'ami';
  if (label === 'rejected') return corpus === 'written';
  if (label === 'proposal') return corpus !== 'written';
  return label !== 'topic_start' || (annotation?.topics.length ?? 0) > 0;
}

/** Returns the probability that the network should give `label` for an utterance with `labels`. */
export function getTarget(
  conversation: TrainingConversation,
  labels: readonly string[],
  label: Label,
): number {
  if (!hasLabel(conversation, label)) return UNKNOWN_TARGET;
  if (labels.includes(label) || (label === 'proposal' && labels.includes('decision'))) return 1;
  return label === 'decision' && labels.includes('proposal') ? PROPOSAL_DECISION_TARGET : 0;
}
