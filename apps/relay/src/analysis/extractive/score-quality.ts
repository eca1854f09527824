import { loadWeights } from '../../engines/classifier/classifier-weights';
import { computeLogit } from '../../engines/classifier/feature-vector';
import { computeSigmoid } from '../../engines/classifier/tensor';
import type { WordVectors } from '../../engines/glove/word-vectors';
import { countDisfluencies } from './disfluencies';
import { extractQualityFeatures, QUALITY_WEIGHTS_URL, type QualityInput } from './quality-features';
import { isCourtesy } from './remove-courtesies';
import { countUnresolvedReferences, hasMainClause, isQuestion } from './sentence-grammar';
import { isTopicToken } from './topic-words';

const MIN_TOKEN_COUNT = 5;
const MAX_TOKEN_COUNT = 42;

async function loadQualityWeights(): Promise<Float32Array> {
  const weights = (await loadWeights(QUALITY_WEIGHTS_URL)).parameters.get('quality');
  if (!weights) throw new Error('parameter quality is missing; run npm run train:quality');
  return weights;
}

const weights = await loadQualityWeights();

/** Only a fluent, self-contained statement with a subject matter is worth scoring. */
function isCandidate({ cleanText, cleanTokens }: QualityInput): boolean {
  return (
    cleanTokens.length >= MIN_TOKEN_COUNT &&
    cleanTokens.length <= MAX_TOKEN_COUNT &&
    cleanTokens.some(isTopicToken) &&
    hasMainClause(cleanTokens) &&
    countUnresolvedReferences(cleanTokens) === 0 &&
    !isQuestion(cleanText) &&
    !isCourtesy(cleanText) &&
    countDisfluencies(cleanText) === 0
  );
}

/** Returns the probability that a reader would keep the sentence in the notes, read alone. */
export function scoreQuality(sentence: QualityInput, wordVectors: WordVectors): number {
  if (!isCandidate(sentence)) return 0;
  return computeSigmoid(computeLogit(extractQualityFeatures(sentence, wordVectors), weights));
}
