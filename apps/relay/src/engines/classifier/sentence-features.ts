import { isContentToken, type Token } from '../../text/tag-tokens';
import { TIME_WORDS } from '../../text/time-words';
import { WORD_VECTOR_DIMENSIONS, type WordVectors } from '../glove/word-vectors';
import { addScaledVector, normalizeVector } from '../vector-math';
import { type FeatureVector, FeatureVectorBuilder } from './feature-vector';
import type { TaggedSentence } from './tagged-sentence';

const CONTEXT_TOKEN_COUNT = 10;
const REPLY_TOKEN_COUNT = 4;
const MAX_SKIP_DISTANCE = 8;

/** Only a long meeting has a structure, such as tasks being assigned at its end. */
const MIN_SENTENCE_COUNT_FOR_POSITION = 100;

const NOMINAL_TAGS = new Set(['NOUN', 'PROPN', 'ADJ', 'NUM']);
const NOMINAL_AND_VERB_TAGS = new Set([...NOMINAL_TAGS, 'VERB']);

function maskTokens(tokens: readonly Token[], maskedTags: ReadonlySet<string>): string[] {
  return tokens.map(({ normal, tag }) => {
    if (TIME_WORDS.has(normal)) return 'TIME';
    return maskedTags.has(tag) ? tag : normal;
  });
}

function addWordingFeatures(builder: FeatureVectorBuilder, { tokens, text }: TaggedSentence): void {
  const pattern = maskTokens(tokens, NOMINAL_TAGS);
  builder.addNgrams(
    'words',
    tokens.map((token) => token.normal),
    2,
    1,
  );
  builder.addNgrams('pattern', pattern, 3, 1);
  builder.addSkipGrams('pairs', pattern, MAX_SKIP_DISTANCE);
  builder.addNgrams('syntax', maskTokens(tokens, NOMINAL_AND_VERB_TAGS), 3, 1);
  builder.addFeature('length', Math.log1p(Math.min(tokens.length, 30)) / 3);
  builder.addFeature('content', Math.log1p(Math.min(tokens.filter(isContentToken).length, 10)) / 2);
  builder.addFeature('question', text.endsWith('?') ? 0.5 : 0);
}

function addContextFeatures(
  builder: FeatureVectorBuilder,
  sentences: readonly TaggedSentence[],
  index: number,
): void {
  const previousTokens = sentences[index - 1]?.tokens.slice(0, CONTEXT_TOKEN_COUNT) ?? [];
  const nextTokens = sentences[index + 1]?.tokens.slice(0, CONTEXT_TOKEN_COUNT) ?? [];
  builder.addNgrams('previous', maskTokens(previousTokens, NOMINAL_TAGS), 2, 0.5);
  builder.addNgrams('next', maskTokens(nextTokens, NOMINAL_TAGS), 2, 0.5);
  builder.addNgrams(
    'reply',
    nextTokens.slice(0, REPLY_TOKEN_COUNT).map((token) => token.normal),
    2,
    0.7,
  );
  if (sentences.length >= MIN_SENTENCE_COUNT_FOR_POSITION) {
    builder.addFeature(`decile ${Math.floor((10 * index) / sentences.length)}`, 1);
  }
}

export function embedTokens(tokens: readonly Token[], wordVectors: WordVectors): Float32Array {
  const sum = new Float32Array(WORD_VECTOR_DIMENSIONS);
  for (const token of tokens) {
    const vector = wordVectors.getVector(token.normal);
    if (vector) addScaledVector(sum, vector, 1);
  }
  return normalizeVector(sum);
}

/** Returns the input of the logistic regressions for `sentence`, which is `sentences[index]`. */
export function extractFeatures(
  sentence: TaggedSentence,
  index: number,
  sentences: readonly TaggedSentence[],
  wordVectors: WordVectors,
): FeatureVector {
  const builder = new FeatureVectorBuilder();
  builder.addFeature('bias', 1);
  addWordingFeatures(builder, sentence);
  addContextFeatures(builder, sentences, index);
  const verbs = sentence.tokens.filter((token) => token.tag === 'VERB');
  builder.addDenseFeatures('meaning', embedTokens(sentence.tokens, wordVectors), 0.7);
  builder.addDenseFeatures('verbs', embedTokens(verbs, wordVectors), 0.5);
  return builder.build();
}
