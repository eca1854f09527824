import { crc32 } from 'node:zlib';

import { LABELS } from '@saidso/relay/engines/classifier/labels';
import { SentenceClassifier } from '@saidso/relay/engines/classifier/sentence-classifier';
import { isClassifiable } from '@saidso/relay/engines/classifier/tagged-sentence';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';

import type { TrainingConversation } from './corpora';
import { computeMetrics, type Metrics } from './metrics';
import { createPassage } from './passages';
import { trainClassifier } from './train-classifier';

export const FOLD_COUNT = 4;

const THRESHOLDS = [0.1, 0.15, 0.2, 0.3, 0.4, 0.5];

/** Labels with these prefixes are scored on AMI. */
const RECORDED_PREFIX_PATTERN = /^(?:meeting|stated)_/;

/** AMI meetings whose ids differ only in the last letter have the same speakers, so they share a fold. */
function getFold({ corpus, id }: TrainingConversation): number {
  return crc32(corpus === 'ami' ? id.slice(0, -1) : id) % FOLD_COUNT;
}

/** Trains without one cross-validation fold, and scores each label on it at several thresholds. */
export function validateFold(
  conversations: readonly TrainingConversation[],
  fold: number,
  wordVectors: WordVectors,
): (Metrics & { label: string; threshold: number })[] {
  const weights = trainClassifier(
    conversations.filter((conversation) => getFold(conversation) !== fold),
    wordVectors,
    console.log,
  );
  const classifier = new SentenceClassifier(wordVectors, weights);
  const results = conversations
    .filter((conversation) => getFold(conversation) === fold)
    .map((conversation) => ({
      conversation,
      sentences: classifier.classifySentences(createPassage(conversation)),
    }));

  return LABELS.flatMap((label) =>
    THRESHOLDS.map((threshold) => {
      const corpus = RECORDED_PREFIX_PATTERN.test(label) ? 'ami' : 'model-labelled';
      const predictions = results
        .filter(({ conversation }) => conversation.corpus === corpus)
        .map(({ conversation, sentences }) => ({
          conversation,
          utteranceIndices: sentences.flatMap((sentence, index) =>
            isClassifiable(sentence) && sentence.getProbability(label) >= threshold ? index : [],
          ),
        }));
      return {
        label,
        threshold,
        ...computeMetrics(predictions, label.replace(RECORDED_PREFIX_PATTERN, '')),
      };
    }),
  );
}
