import { extractDecisionFeatures } from '@saidso/relay/engines/classifier/decision-features';
import { DECISION_LABELS, type DecisionLabel } from '@saidso/relay/engines/classifier/labels';
import { extractFeatures } from '@saidso/relay/engines/classifier/sentence-features';
import { countSubjectMentions } from '@saidso/relay/engines/classifier/subject-mentions';
import { isClassifiable } from '@saidso/relay/engines/classifier/tagged-sentence';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';

import type { TrainingConversation } from './corpora';
import { trainLogisticRegression } from './logistic-regression';
import {
  createPassage,
  type FeaturizedSentence,
  getTarget,
  type Passage,
  type TrainingSentence,
} from './passages';
import { SeededRandom } from './seeded-random';

const COSTS = { meeting_decision: 0.25, stated_decision: 2 };

/** Only some proposals are adopted. */
const PROPOSAL_COST = 1;

function getCost({ labels }: TrainingSentence, label: DecisionLabel): number {
  return label === 'stated_decision' && labels.includes('proposal') ? PROPOSAL_COST : COSTS[label];
}

function featurizePassage(passage: Passage, wordVectors: WordVectors): FeaturizedSentence[] {
  return countSubjectMentions(passage).flatMap((sentence, index) => {
    if (!isClassifiable(sentence)) return [];
    const features = extractFeatures(sentence, index, passage, wordVectors);
    return { ...sentence, features: extractDecisionFeatures(sentence, index, passage, features) };
  });
}

/** Returns copies of `recordings`, with each of `sentences` at a random position in one of them. */
function insertSentences(sentences: Passage, recordings: readonly Passage[]): Passage[] {
  const random = new SeededRandom(3);
  const copies = recordings.map((recording) => [...recording]);
  for (const sentence of sentences) {
    const copy = copies[random.nextInteger(copies.length)] ?? [];
    const index = random.nextInteger(copy.length);
    copy.splice(index, 0, { ...sentence, speaker: copy[index]?.speaker ?? null });
  }
  return copies;
}

export function trainDecisionRegressions(
  conversations: readonly TrainingConversation[],
  wordVectors: WordVectors,
): [DecisionLabel, Float32Array][] {
  const recordings = conversations
    .filter(({ corpus }) => corpus !== 'model-labelled')
    .map(createPassage);
  // The recordings cover two fields; these statements add the wording of others. A question is a
  // decision only through its reply, which the recorded context replaces.
  const statements = conversations
    .filter(({ corpus }) => corpus === 'model-labelled')
    .flatMap(createPassage)
    .filter(({ text, labels }) => !(text.endsWith('?') && labels.includes('decision')));
  const sentences = [
    ...recordings.flatMap((passage) => featurizePassage(passage, wordVectors)),
    ...insertSentences(statements, recordings).flatMap((passage) =>
      featurizePassage(passage, wordVectors).filter(({ corpus }) => corpus === 'model-labelled'),
    ),
  ];

  return DECISION_LABELS.map((label) => {
    const examples = sentences.flatMap((sentence) => {
      const isPositive = getTarget(sentence, label);
      if (isPositive === undefined) return [];
      return { features: sentence.features, isPositive, cost: getCost(sentence, label) };
    });
    return [label, trainLogisticRegression(examples)];
  });
}
