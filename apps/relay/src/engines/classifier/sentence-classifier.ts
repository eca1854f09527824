import type { WordVectors } from '../glove/word-vectors';
import { loadCentredWordVectors } from './centred-word-vectors';
import { type ClassifierWeights, loadWeights } from './classifier-weights';
import { ComputationGraph } from './computation-graph';
import { extractDecisionFeatures } from './decision-features';
import { computeLogit, FEATURE_COUNT } from './feature-vector';
import { DECISION_LABELS, type Label, LABELS, NETWORK_LABELS } from './labels';
import { RecurrentNetwork } from './recurrent-network';
import { extractFeatures } from './sentence-features';
import { countSubjectMentions } from './subject-mentions';
import type { TaggedSentence } from './tagged-sentence';
import { computeSigmoid, createTensor } from './tensor';

export interface Prediction {
  getProbability: (label: Label) => number;
}

/** Averages the logits of a recurrent network and of logistic regressions, whose errors differ. */
export class SentenceClassifier {
  private readonly network: RecurrentNetwork;

  constructor(
    readonly wordVectors: WordVectors,
    private readonly weights: ClassifierWeights,
  ) {
    this.network = new RecurrentNetwork(
      wordVectors,
      weights.trainedWords,
      (name, rowCount, rowLength) => createTensor(this.getParameter(name, rowCount * rowLength)),
    );
  }

  /** `sentences` are one conversation, in spoken order. */
  classifySentences<Sentence extends TaggedSentence>(
    sentences: readonly Sentence[],
  ): (Sentence & Prediction)[] {
    const networkLogits = this.network.computeLogits(new ComputationGraph(), sentences);
    return countSubjectMentions(sentences).map((sentence, index) => {
      const baseFeatures = extractFeatures(sentence, index, sentences, this.wordVectors);
      const decisionFeatures = extractDecisionFeatures(sentence, index, sentences, baseFeatures);
      const probabilities = LABELS.map((label) => {
        const isDecisionLabel = DECISION_LABELS.some((decisionLabel) => decisionLabel === label);
        const features = isDecisionLabel ? decisionFeatures : baseFeatures;
        const regressionLogit = computeLogit(features, this.getParameter(label, FEATURE_COUNT));
        const outputIndex = NETWORK_LABELS.findIndex((networkLabel) => networkLabel === label);
        const networkLogit = networkLogits[index]?.values[outputIndex];
        return computeSigmoid(
          networkLogit === undefined ? regressionLogit : (regressionLogit + networkLogit) / 2,
        );
      });
      return { ...sentence, getProbability: (label) => probabilities[LABELS.indexOf(label)] ?? 0 };
    });
  }

  private getParameter(name: string, length: number): Float32Array {
    const values = this.weights.parameters.get(name);
    if (values?.length === length) return values;
    throw new Error(
      `parameter ${name} has length ${values?.length}, expected ${length}; run npm run train`,
    );
  }
}

export async function loadSentenceClassifier(): Promise<SentenceClassifier> {
  return new SentenceClassifier(await loadCentredWordVectors(), await loadWeights());
}
