import type { ClassifierWeights } from '@saidso/relay/engines/classifier/classifier-weights';
import { ComputationGraph } from '@saidso/relay/engines/classifier/computation-graph';
import { NETWORK_LABELS } from '@saidso/relay/engines/classifier/labels';
import {
  RecurrentNetwork,
  TRAINED_WORD_COUNT,
} from '@saidso/relay/engines/classifier/recurrent-network';
import { computeSigmoid, createTensor, type Tensor } from '@saidso/relay/engines/classifier/tensor';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';

import { AdamOptimizer } from './adam-optimizer';
import type { TrainingConversation } from './corpora';
import { getTarget, type Passage, samplePassages } from './passages';
import { SeededRandom } from './seeded-random';

const EPOCH_COUNT = 7;
const INITIAL_LEARNING_RATE = 0.004;
const MIN_BATCH_SENTENCE_COUNT = 64;

/** Labels are rare. From a bias of zero, the first updates would saturate the network to learn that. */
const INITIAL_OUTPUT_BIAS = -2.5;

function listFrequentWords(passages: readonly Passage[]): string[] {
  const countByWord = new Map<string, number>();
  for (const { normal } of passages.flat().flatMap((sentence) => sentence.tokens)) {
    countByWord.set(normal, (countByWord.get(normal) ?? 0) + 1);
  }
  return [...countByWord]
    .sort(([, first], [, second]) => second - first)
    .slice(0, TRAINED_WORD_COUNT)
    .map(([word]) => word);
}

/** Accumulates the gradients of the passage's binary cross-entropy. */
function backpropagatePassage(
  network: RecurrentNetwork,
  passage: Passage,
  random: SeededRandom,
): void {
  const graph = new ComputationGraph(() => random.nextFloat());
  for (const [index, logits] of network.computeLogits(graph, passage).entries()) {
    const errors = NETWORK_LABELS.map((label, labelIndex) => {
      const target = passage[index] && getTarget(passage[index], label);
      return target === undefined
        ? 0
        : computeSigmoid(logits.values[labelIndex] ?? 0) - Number(target);
    });
    logits.gradients.set(errors);
  }
  graph.backpropagate();
}

export function trainNetwork(
  conversations: readonly TrainingConversation[],
  wordVectors: WordVectors,
  reportProgress: (message: string) => void,
): ClassifierWeights {
  const random = new SeededRandom(1);
  const trainedWords = listFrequentWords(samplePassages(conversations, random));
  const tensorByName = new Map<string, Tensor>();
  const network = new RecurrentNetwork(wordVectors, trainedWords, (name, rowCount, rowLength) => {
    const values = Float32Array.from({ length: rowCount * rowLength }, (_, index) => {
      const weight = (2 * random.nextFloat() - 1) / Math.sqrt(rowLength);
      return name === 'output' && index % rowLength === rowLength - 1
        ? INITIAL_OUTPUT_BIAS
        : weight;
    });
    const tensor = createTensor(values);
    tensorByName.set(name, tensor);
    return tensor;
  });
  const optimizer = new AdamOptimizer(tensorByName.values());

  let batchSentenceCount = 0;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    reportProgress(`network: epoch ${epoch + 1} of ${EPOCH_COUNT}`);
    const passages = samplePassages(conversations, random);
    for (const [index, passage] of passages.entries()) {
      backpropagatePassage(network, passage, random);
      batchSentenceCount += passage.length;
      if (batchSentenceCount < MIN_BATCH_SENTENCE_COUNT) continue;
      const completedFraction = (epoch + index / passages.length) / EPOCH_COUNT;
      optimizer.updateParameters(INITIAL_LEARNING_RATE * (1 - completedFraction));
      batchSentenceCount = 0;
    }
  }
  return {
    trainedWords,
    parameters: new Map(Array.from(tensorByName, ([name, { values }]) => [name, values])),
  };
}
