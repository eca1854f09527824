import { expect, test } from 'vitest';

import { WordVectors } from '../glove/word-vectors';
import { ComputationGraph } from './computation-graph';
import { RecurrentNetwork } from './recurrent-network';
import { tagSentence } from './tagged-sentence';
import { createTensor, type Tensor } from './tensor';

const STEP = 1e-3;

const createValues = (length: number) =>
  Float32Array.from({ length }, (_, index) => Math.sin(index * index + length) / 5);

test('backpropagation matches finite differences for every parameter', () => {
  const parameters: Tensor[] = [];
  const wordVectors = new WordVectors(new Map([['ship', 0]]), createValues(100));
  const network = new RecurrentNetwork(wordVectors, ['we'], (_name, rowCount, rowLength) => {
    parameters.push(createTensor(createValues(rowCount * rowLength)));
    return parameters.at(-1)!;
  });
  const sentences = ['We ship today.', 'Do we?'].map((text) =>
    tagSentence({ speaker: null, text }),
  );
  const sumLogits = () =>
    network
      .computeLogits(new ComputationGraph(() => 1), sentences)
      .flatMap(({ values }) => [...values])
      .reduce((sum, logit) => sum + logit);

  const graph = new ComputationGraph(() => 1);
  for (const logits of network.computeLogits(graph, sentences)) logits.gradients.fill(1);
  graph.backpropagate();

  for (const { values, gradients } of parameters) {
    const index = gradients.indexOf(Math.max(...gradients));
    const sumBefore = sumLogits();
    values[index] += STEP;
    expect((sumLogits() - sumBefore) / STEP / gradients[index]).toBeCloseTo(1, 1);
    values[index] -= STEP;
  }
});
