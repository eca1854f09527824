import { editSentences } from '@saidso/relay/analysis/extractive/edited-sentence';
import { PhraseCandidateFinder } from '@saidso/relay/analysis/extractive/phrases/phrase-candidates';
import { extractClaimTerms } from '@saidso/relay/analysis/insights/claim-terms';
import type { WordVectors } from '@saidso/relay/engines/glove/word-vectors';

import type { TrainingConversation } from './corpora';
import { type Example, trainLogisticRegression } from './logistic-regression';
import { SeededRandom } from './seeded-random';

const COST = 0.15;
const NEGATIVE_SAMPLE_RATE = 1 / 3;

/** Smaller weights change no ranking, and are most of the file. */
const MIN_WEIGHT_MAGNITUDE = 0.05;

function getPhraseKey(text: string): string {
  return [...extractClaimTerms(text).subjectTerms].sort().join(' ');
}

function listExamples(
  { annotation, utterances }: TrainingConversation,
  wordVectors: WordVectors,
): Example[] {
  if (!annotation) return [];
  const sentences = editSentences(utterances);
  const finder = new PhraseCandidateFinder(sentences, wordVectors);
  const rankings = [
    { phrases: annotation.phrases, candidates: finder.listCandidates() },
    ...annotation.topics.map(({ startIndex, phrases }, index, topics) => ({
      phrases,
      candidates: finder.listCandidates(sentences.slice(startIndex, topics[index + 1]?.startIndex)),
    })),
  ];
  return rankings.flatMap(({ phrases, candidates }) => {
    const titleKeys = new Set(
      phrases.flatMap((phrase) => [phrase, ...phrase.split(' and ')]).map(getPhraseKey),
    );
    const examples = candidates.map(({ text, features }) => ({
      features,
      isPositive: titleKeys.has(getPhraseKey(text)),
      cost: COST,
    }));
    // A title in other words says nothing about the candidates.
    return examples.some(({ isPositive }) => isPositive) ? examples : [];
  });
}

/** Returns the weights of the regression that ranks phrases as titles. */
export function trainPhrases(
  conversations: readonly TrainingConversation[],
  wordVectors: WordVectors,
): Record<string, number> {
  const random = new SeededRandom(1);
  const examples = conversations.flatMap((conversation) =>
    listExamples(conversation, wordVectors).filter(
      ({ isPositive }) => isPositive || random.nextFloat() < NEGATIVE_SAMPLE_RATE,
    ),
  );
  const entries = [...trainLogisticRegression(examples)]
    .filter(([, weight]) => Math.abs(weight) >= MIN_WEIGHT_MAGNITUDE)
    .map(([name, weight]) => [name, Number(weight.toFixed(2))] as const);
  return Object.fromEntries(entries);
}
