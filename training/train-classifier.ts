import type { ClassifierWeights } from '@saidso/relay/engines/classifier/classifier-weights';
import {
  type Label,
  MEETING_LABELS,
  STATEMENT_LABELS,
} from '@saidso/relay/engines/classifier/labels';
import { extractFeatures } from '@saidso/relay/engines/classifier/sentence-features';
import { isClassifiable } from '@saidso/relay/engines/classifier/tagged-sentence';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';

import type { TrainingConversation } from './corpora';
import { trainLogisticRegression } from './logistic-regression';
import {
  createPassage,
  type FeaturizedSentence,
  getTarget,
  type Passage,
  samplePassages,
} from './passages';
import { SeededRandom } from './seeded-random';
import { trainDecisionRegressions } from './train-decision-regressions';
import { trainNetwork } from './train-network';

/** The regressions see this many samples of the passages, each with different errors. */
const SAMPLE_COUNT = 3;
const STATEMENT_COST = 1.6;
const MEETING_COSTS = { meeting_action: 2, meeting_extract: 0.2 };

/** These balance the two classes, whose sizes differ by the inverse ratio. */
const SPONTANEOUS_COSTS = { recorded: 0.35, modelLabelled: 0.05 };

function featurizePassages(
  passages: readonly Passage[],
  wordVectors: WordVectors,
): FeaturizedSentence[] {
  return passages.flatMap((passage) =>
    passage.flatMap((sentence, index) =>
      isClassifiable(sentence)
        ? { ...sentence, features: extractFeatures(sentence, index, passage, wordVectors) }
        : [],
    ),
  );
}

function trainRegression(
  sentences: readonly FeaturizedSentence[],
  label: Label,
  cost: number,
  modelLabelledCost: number = cost,
): Float32Array {
  const examples = sentences.flatMap((sentence) => {
    const isPositive = getTarget(sentence, label);
    if (isPositive === undefined) return [];
    const { features, corpus } = sentence;
    return { features, isPositive, cost: corpus === 'model-labelled' ? modelLabelledCost : cost };
  });
  return trainLogisticRegression(examples);
}

export function trainClassifier(
  conversations: readonly TrainingConversation[],
  wordVectors: WordVectors,
  reportProgress: (message: string) => void,
): ClassifierWeights {
  const weights = trainNetwork(conversations, wordVectors, reportProgress);

  reportProgress('regressions: statement labels');
  const random = new SeededRandom(2);
  const passages = Array.from({ length: SAMPLE_COUNT }, () =>
    samplePassages(conversations, random),
  ).flat();
  const sampledSentences = featurizePassages(passages, wordVectors);
  for (const label of STATEMENT_LABELS) {
    weights.parameters.set(label, trainRegression(sampledSentences, label, STATEMENT_COST));
  }
  // Whole recordings would teach it that every long conversation is spontaneous.
  weights.parameters.set(
    'spontaneous',
    trainRegression(
      sampledSentences,
      'spontaneous',
      SPONTANEOUS_COSTS.recorded,
      SPONTANEOUS_COSTS.modelLabelled,
    ),
  );

  reportProgress('regressions: meeting labels');
  const recordings = conversations
    .filter(({ corpus }) => corpus !== 'model-labelled')
    .map(createPassage);
  const recordedSentences = featurizePassages(recordings, wordVectors);
  for (const label of MEETING_LABELS) {
    weights.parameters.set(label, trainRegression(recordedSentences, label, MEETING_COSTS[label]));
  }

  reportProgress('regressions: decision labels');
  for (const [label, values] of trainDecisionRegressions(conversations, wordVectors)) {
    weights.parameters.set(label, values);
  }
  return weights;
}
