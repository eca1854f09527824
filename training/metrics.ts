import type { LabelledConversation } from './labelled-conversation';

interface ConversationPredictions {
  conversation: LabelledConversation;
  /** The utterances predicted to have the label. */
  utteranceIndices: number[];
}

export interface Metrics {
  precision: number;
  recall: number;
  f1: number;
  itemCount: number;
}

/** Returns the items that an utterance states: the abstract's entries that it supports, or itself. */
function listItems(
  { abstract, utterances }: LabelledConversation,
  utteranceIndex: number,
  label: string,
): number[] {
  const utterance = utterances[utteranceIndex];
  if (!utterance?.labels.includes(label)) return [];
  const links = utterance.links.filter((link) => abstract[link]?.label === label);
  return links.length > 0 ? links : [utteranceIndex];
}

function countItems({ abstract, utterances }: LabelledConversation, label: string): number {
  const entryCount = abstract.filter((entry) => entry.label === label).length;
  return entryCount || utterances.filter(({ labels }) => labels.includes(label)).length;
}

function divideRounded(numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : Number((numerator / denominator).toFixed(3));
}

/** Precision counts predicted utterances that have `label`. Recall counts the items that they state. */
export function computeMetrics(
  predictions: readonly ConversationPredictions[],
  label: string,
): Metrics {
  const counts = { predicted: 0, correct: 0, items: 0, foundItems: 0 };
  for (const { conversation, utteranceIndices } of predictions) {
    const predictedItems = [...new Set(utteranceIndices)].map((index) =>
      listItems(conversation, index, label),
    );
    counts.predicted += predictedItems.length;
    counts.correct += predictedItems.filter((items) => items.length > 0).length;
    counts.items += countItems(conversation, label);
    counts.foundItems += new Set(predictedItems.flat()).size;
  }
  const precision = divideRounded(counts.correct, counts.predicted);
  const recall = divideRounded(counts.foundItems, counts.items);
  return {
    precision,
    recall,
    f1: divideRounded(2 * precision * recall, precision + recall),
    itemCount: counts.items,
  };
}
