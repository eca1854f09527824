import { type FeatureVector, FeatureVectorBuilder } from '../../engines/classifier/feature-vector';
import { embedTokens } from '../../engines/classifier/sentence-features';
import type { WordVectors } from '../../engines/glove/word-vectors';
import { countWords } from '../../text/split-words';
import type { Token } from '../../text/tag-tokens';
import { countMatches } from './count-matches';
import { countDisfluencies } from './disfluencies';
import {
  countFiniteVerbs,
  countSubordinators,
  countUnresolvedReferences,
  hasMainClause,
  hasNounSubject,
} from './sentence-grammar';
import { isTopicToken } from './topic-words';

export const QUALITY_WEIGHTS_URL = new URL('quality.weights.gz', import.meta.url);

const OPENING_TOKEN_COUNT = 3;
const WORDS_PER_LENGTH_BIN = 4;
const MAX_LENGTH_BIN = 8;

const HEDGE_PATTERN =
  /\b(?:(?:kind|sort) of|kinda|sorta|I (?:think|guess|don't know)|something|whatever|maybe|(?<!would |'d )like|stuff|things?)\b|\.\.\.| --? |—/gi;
const DEICTIC_PATTERN = /\b(?:this|these|those|here|that(?=[,.]))\b/gi;

/** The spoken text is a piece of a longer sentence, is interrupted, or trails off. */
const TRUNCATION_PATTERN = /^\p{Ll}(?=.*,)| -- |(?:,|\.\.\.)$/gu;

export interface QualityInput {
  /** The sentence as it was spoken. */
  text: string;
  /** The sentence as notes show it. */
  cleanText: string;
  /** The tokens of `cleanText`, with its punctuation. */
  cleanTokens: Token[];
}

/** Leaves only the function words, so that a pattern carries over to other subjects. */
function maskToken(token: Token): string {
  return isTopicToken(token) || ['VERB', 'NUM'].includes(token.tag) ? token.tag : token.normal;
}

function countStructures(
  { text, cleanText, cleanTokens: tokens }: QualityInput,
  wordVectors: WordVectors,
): Record<string, number> {
  // A lowercase word outside the vocabulary is either jargon or a recognition error.
  const unknownTokens = tokens.filter(
    (token) => /^[a-z]+$/.test(token.text) && wordVectors.getRank(token.normal) === undefined,
  );
  return {
    disfluencies: countDisfluencies(cleanText) + countMatches(text, TRUNCATION_PATTERN),
    hedges: countMatches(cleanText, HEDGE_PATTERN),
    deictics: countMatches(cleanText, DEICTIC_PATTERN),
    unresolvedReferences: countUnresolvedReferences(tokens),
    missingMainClauses: Number(!hasMainClause(tokens)),
    nounSubjects: Number(hasNounSubject(tokens)),
    commas: countMatches(cleanText, /, /g),
    pronouns: tokens.filter(({ tag }) => tag === 'PRON').length,
    topicWords: tokens.filter(isTopicToken).length,
    unknownWords: unknownTokens.length,
  };
}

/** Returns the input of the quality regression. It describes the sentence alone, without context. */
export function extractQualityFeatures(
  sentence: QualityInput,
  wordVectors: WordVectors,
  builder: FeatureVectorBuilder = new FeatureVectorBuilder(),
): FeatureVector {
  const tokens = sentence.cleanTokens;
  const words = tokens.map(({ normal }) => normal);
  const tags = tokens.map(({ tag }) => tag);
  const pattern = tokens.map(maskToken);
  const finiteVerbCount = countFiniteVerbs(tokens);
  const wordCount = countWords(sentence.cleanText);
  const lengthBin = Math.min(Math.floor(wordCount / WORDS_PER_LENGTH_BIN), MAX_LENGTH_BIN);

  builder.addFeature('bias', 1);
  builder.addNgrams('words', words, 2, 1);
  builder.addNgrams('pattern', pattern, 3, 1);
  builder.addNgrams('tags', tags, 3, 0.7);
  builder.addNgrams('opening', pattern.slice(0, OPENING_TOKEN_COUNT), 2, 0.7);
  builder.addDenseFeatures('meaning', embedTokens(tokens, wordVectors), 1);
  builder.addFeature(`length ${lengthBin}`, 0.5);
  builder.addFeature('deleted', 2 * (1 - wordCount / countWords(sentence.text)));
  builder.addFeature('no finite verb', Number(finiteVerbCount === 0));
  builder.addFeature(
    'only subordinate verbs',
    Number(finiteVerbCount <= countSubordinators(tokens)),
  );
  for (const [name, count] of Object.entries(countStructures(sentence, wordVectors)))
    builder.addFeature(name, Math.log1p(count) / 2);
  return builder.build();
}
