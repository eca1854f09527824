import { isContentToken, type Token } from '../../text/tag-tokens';
import { TIME_WORDS } from '../../text/time-words';
import { addScaledVector, normalizeVector } from '../glove/vector-math';
import { WORD_VECTOR_DIMENSIONS, type WordVectors } from '../glove/word-vectors';
import { type FeatureVector, FeatureVectorBuilder } from './feature-vector';
import type { TaggedSentence } from './tagged-sentence';

const CONTEXT_TOKEN_COUNT = 10;
const COMMON_WORD_COUNT = 1000;
const MIN_SENTENCE_COUNT_FOR_POSITION = 100;

const NOMINAL_TAGS = new Set(['NOUN', 'PROPN', 'ADJ', 'NUM']);
const CONTENT_TAGS = new Set([...NOMINAL_TAGS, 'VERB']);

function maskTokens(tokens: readonly Token[], maskedTags: ReadonlySet<string>): string[] {
  return tokens.map(({ normal, tag }) => {
    if (TIME_WORDS.has(normal)) return 'TIME';
    return maskedTags.has(tag) ? tag : normal;
  });
}

export function extractFeatures(
  sentences: readonly TaggedSentence[],
  wordVectors: WordVectors,
): FeatureVector[] {
  const commonVector = wordVectors.computeMeanVector(COMMON_WORD_COUNT);

  function embedTokens(tokens: readonly Token[]): Float32Array {
    const sum = new Float32Array(WORD_VECTOR_DIMENSIONS);
    const vectors = tokens
      .map((token) => wordVectors.getVector(token.normal))
      .filter((vector) => vector !== undefined);
    for (const vector of vectors) addScaledVector(sum, vector, 1);
    addScaledVector(sum, commonVector, -vectors.length);
    return normalizeVector(sum);
  }

  return sentences.map(({ tokens, text }, index) => {
    const builder = new FeatureVectorBuilder();
    builder.addFeature('bias', 1);
    builder.addNgrams(
      'words',
      tokens.map((token) => token.normal),
      2,
      1,
    );
    builder.addNgrams('patterns', maskTokens(tokens, NOMINAL_TAGS), 3, 1);
    builder.addNgrams('syntax', maskTokens(tokens, CONTENT_TAGS), 3, 1);
    for (const offset of [-1, 1]) {
      const contextTokens = sentences[index + offset]?.tokens.slice(0, CONTEXT_TOKEN_COUNT);
      if (contextTokens)
        builder.addNgrams(`context${offset}`, maskTokens(contextTokens, NOMINAL_TAGS), 2, 0.5);
    }
    builder.addDenseFeatures('meaning', embedTokens(tokens), 0.5);
    builder.addDenseFeatures(
      'verbs',
      embedTokens(tokens.filter((token) => token.tag === 'VERB')),
      0.5,
    );
    builder.addFeature('length', Math.log1p(Math.min(tokens.length, 30)) / 3);
    builder.addFeature(
      'content',
      Math.log1p(Math.min(tokens.filter(isContentToken).length, 10)) / 2,
    );
    builder.addFeature('question', text.endsWith('?') ? 0.3 : 0);
    if (sentences.length >= MIN_SENTENCE_COUNT_FOR_POSITION) {
      builder.addFeature(`decile${Math.floor((10 * index) / sentences.length)}`, 1);
    }
    return builder.build();
  });
}
