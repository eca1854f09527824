import { type InferenceSession, Tensor } from 'onnxruntime-node';

import type { WordVectors } from '../glove/word-vectors';
import { getOutput, getRow } from '../onnx-session';
import { computeSigmoid } from '../vector-math';
import { extractContextFeatures } from './context-features';
import { type Label, LABELS } from './labels';
import type { SentenceEncoder } from './sentence-encoder';
import type { TaggedSentence } from './tagged-sentence';

export interface Prediction {
  getProbability: (label: Label) => number;
}

function createMatrix(rows: readonly Iterable<number>[]): Tensor {
  const values = Float32Array.from(rows.flatMap((row) => [...row]));
  return new Tensor(values, [rows.length, values.length / rows.length]);
}

export class SentenceClassifier {
  constructor(
    private readonly encoder: SentenceEncoder,
    private readonly labeller: InferenceSession,
    private readonly wordVectors: WordVectors,
  ) {}

  /** `sentences` are one conversation, in spoken order. */
  async classifySentences<Sentence extends TaggedSentence>(
    sentences: readonly Sentence[],
  ): Promise<(Sentence & Prediction)[]> {
    if (sentences.length === 0) return [];
    const encodings = await this.encoder.encodeSentences(sentences);
    const outputs = await this.labeller.run({
      encodings: createMatrix(encodings),
      features: createMatrix(extractContextFeatures(sentences, this.wordVectors)),
    });
    return sentences.map((sentence, index) => {
      const probabilities = getRow(getOutput(outputs, 'outputs'), index).map(computeSigmoid);
      return { ...sentence, getProbability: (label) => probabilities[LABELS.indexOf(label)] ?? 0 };
    });
  }
}
