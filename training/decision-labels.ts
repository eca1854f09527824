import indicesById from './data/recorded-decisions.json' with { type: 'json' };
import type { LabelledConversation } from './labelled-conversation';

const MODEL_LABELS = ['stated_decision', 'proposal'] as const;
const INDICES_BY_ID = new Map(Object.entries(indicesById));

/**
 * Adds a language model's labels to a recorded meeting. The corpus links a decision to a few
 * utterances that support it; these labels mark the utterances that state or firmly propose one.
 */
export function addDecisionLabels<Conversation extends LabelledConversation>(
  conversation: Conversation,
): Conversation {
  const indicesByLabel: Record<string, number[]> = INDICES_BY_ID.get(conversation.id) ?? {};
  const utterances = conversation.utterances.map((utterance, index) => ({
    ...utterance,
    labels: [
      ...utterance.labels,
      ...MODEL_LABELS.filter((label) => indicesByLabel[label]?.includes(index)),
    ],
  }));
  return { ...conversation, utterances };
}
