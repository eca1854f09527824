import { computeSigmoid } from '../../../engines/vector-math';
import { computeLogit } from './feature-vector';
import type { PhraseCandidate } from './phrase-candidates';
import weightByName from './phrase.weights.json' with { type: 'json' };

const WEIGHTS: ReadonlyMap<string, number> = new Map(Object.entries(weightByName));

const FREQUENCY_EXPONENT = 0.3;

export interface KeyPhrase extends Omit<PhraseCandidate, 'features'> {
  /** Whether a reader would accept it as a title. Undersampled negatives make it an overestimate. */
  probability: number;
}

/** Of two acceptable titles, the more frequent one covers more of the speech. */
export function scorePhrase({ probability, occurrenceCount }: KeyPhrase): number {
  return probability * occurrenceCount ** FREQUENCY_EXPONENT;
}

/** Returns the best first. */
export function rankKeyPhrases(candidates: readonly PhraseCandidate[]): KeyPhrase[] {
  return candidates
    .map(({ features, ...phrase }) => ({
      ...phrase,
      probability: computeSigmoid(computeLogit(features, WEIGHTS)),
    }))
    .sort((first, second) => scorePhrase(second) - scorePhrase(first));
}
