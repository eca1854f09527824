import { loadWordVectors } from '../glove/load-word-vectors';
import type { WordVectors } from '../glove/word-vectors';
import { loadWeights } from './classifier-weights';
import { computeLogit, computeSigmoid } from './feature-vector';
import { extractFeatures } from './sentence-features';
import type { TaggedSentence } from './tagged-sentence';

export const VOCABULARY_SIZE = 30_000;

export const LABELS = [
  'decision',
  'action',
  'open_question',
  'key_point',
  'definition',
  'quote',
  'extract',
] as const;

export type Label = (typeof LABELS)[number];
export type Probabilities = Record<Label, number>;

export class SentenceClassifier {
  constructor(
    readonly wordVectors: WordVectors,
    private readonly weightsByLabel: Float32Array[],
  ) {}

  classifySentences<Sentence extends TaggedSentence>(
    sentences: readonly Sentence[],
  ): (Sentence & { probabilities: Probabilities })[] {
    const features = extractFeatures(sentences, this.wordVectors);
    return sentences.map((sentence, index) => {
      const predict = (label: Label): number => {
        const weights = this.weightsByLabel[LABELS.indexOf(label)];
        return weights && features[index]
          ? computeSigmoid(computeLogit(features[index], weights))
          : 0;
      };
      const probabilities = {
        decision: predict('decision'),
        action: predict('action'),
        open_question: predict('open_question'),
        key_point: predict('key_point'),
        definition: predict('definition'),
        quote: predict('quote'),
        extract: predict('extract'),
      };
      return { ...sentence, probabilities };
    });
  }
}

export async function loadSentenceClassifier(): Promise<SentenceClassifier> {
  return new SentenceClassifier(await loadWordVectors(VOCABULARY_SIZE), await loadWeights());
}
