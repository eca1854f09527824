import type { FeatureVector } from '@saidso/relay/engines/classifier/feature-vector';
import type { TrainingLabel } from '@saidso/relay/engines/classifier/labels';
import { type TaggedSentence, tagSentence } from '@saidso/relay/engines/classifier/tagged-sentence';

import type { Corpus, TrainingConversation } from './corpora';
import { simulateRecognitionErrors } from './recognition-errors';
import type { SeededRandom } from './seeded-random';

const RECOGNITION_ERROR_RATE = 0.35;
const ISOLATED_SENTENCE_COUNT = 800;
const RECORDED_PASSAGE_LENGTH = 10;

export interface TrainingSentence extends TaggedSentence {
  corpus: Corpus;
  labels: string[];
}

export type FeaturizedSentence = TrainingSentence & { features: FeatureVector };

/** Consecutive sentences, which are each other's context. */
export type Passage = TrainingSentence[];

export function createPassage({
  corpus,
  utterances,
}: Pick<TrainingConversation, 'corpus' | 'utterances'>): Passage {
  return utterances.map((utterance) => tagSentence({ ...utterance, corpus }));
}

/** Returns `undefined` where the sentence's corpus does not say whether `label` applies. */
export function getTarget(
  { corpus, labels }: TrainingSentence,
  label: TrainingLabel,
): boolean | undefined {
  if (label === 'spontaneous') return corpus !== 'model-labelled';
  if (label === 'stated_decision') {
    if (corpus === 'model-labelled') return labels.includes('decision');
    return labels.includes('stated_decision') || labels.includes('proposal');
  }
  const isLabelled = labels.includes(label.replace('meeting_', ''));
  if (corpus === 'talks') return /decision|action|question/.test(label) ? false : undefined;
  if (corpus === 'model-labelled') return label.startsWith('meeting_') ? undefined : isLabelled;
  if (label === 'meeting_extract') return isLabelled;
  // ICSI does not separate decisions from actions.
  if (label.startsWith('meeting_')) return corpus === 'ami' ? isLabelled : undefined;
  return labels.length === 0 ? false : undefined;
}

/** Returns one epoch of passages for the statement labels, with fresh errors and excerpts. */
export function samplePassages(
  conversations: readonly TrainingConversation[],
  random: SeededRandom,
): Passage[] {
  const labelledPassages = conversations
    .filter(({ corpus }) => corpus === 'model-labelled')
    .map(({ corpus, utterances }) => {
      const hasErrors = random.nextFloat() < RECOGNITION_ERROR_RATE;
      return createPassage({
        corpus,
        utterances: hasErrors ? simulateRecognitionErrors(utterances, random) : utterances,
      });
    });

  // The label of a question or a rejected proposal depends on the reply, so those stay in context.
  const statements = random.shuffleItems(
    labelledPassages
      .flat()
      .filter(({ text, labels }) => !text.endsWith('?') && !labels.includes('rejected')),
  );
  const isolatedPassages = statements
    .slice(0, ISOLATED_SENTENCE_COUNT)
    .map((sentence) => [sentence]);
  const labelledStatements = statements.filter(({ labels }) => labels.length > 0);

  // Recorded speech has only negative examples. Without an inserted positive one, the classifier
  // would learn that nothing is ever decided in speech that sounds real.
  const recordedPassages = conversations
    .filter(({ corpus }) => corpus !== 'model-labelled')
    .map(({ corpus, utterances }) => {
      const startIndex = random.nextInteger(
        Math.max(1, utterances.length - RECORDED_PASSAGE_LENGTH + 1),
      );
      const passage = createPassage({
        corpus,
        utterances: utterances.slice(startIndex, startIndex + RECORDED_PASSAGE_LENGTH),
      });
      return passage.toSpliced(
        random.nextInteger(passage.length + 1),
        0,
        ...labelledStatements.splice(-1),
      );
    });

  return random.shuffleItems([...labelledPassages, ...isolatedPassages, ...recordedPassages]);
}
