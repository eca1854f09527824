import { measureSpecificity } from '../../../engines/classifier/subject-features';
import { WORD_VECTOR_DIMENSIONS, type WordVectors } from '../../../engines/glove/word-vectors';
import { addScaledVector, computeDotProduct, normalizeVector } from '../../../engines/vector-math';
import { isContentToken, isNounToken, type Token } from '../../../text/tag-tokens';
import type { EditedSentence } from '../edited-sentence';
import type { FeatureVector } from './feature-vector';
import { getStem, getWordClass, type PhraseOccurrence } from './phrase-occurrences';

export function countStems(sentences: readonly EditedSentence[]): Map<string, number> {
  const countByStem = new Map<string, number>();
  for (const { cleanTokens } of sentences) {
    for (const stem of cleanTokens.filter(isContentToken).map(getStem))
      countByStem.set(stem, (countByStem.get(stem) ?? 0) + 1);
  }
  return countByStem;
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** A function word stands for itself, and any other for its class. */
function describeToken(token: Token | undefined): string {
  if (!token) return '';
  return isContentToken(token) ? getWordClass(token) : token.normal;
}

/** Describes how well a phrase represents `sentences`, which are a topic or a whole conversation. */
export class PhraseFeatureExtractor {
  private readonly countByStem: ReadonlyMap<string, number>;
  private readonly meanVector: Float32Array;

  constructor(
    private readonly sentences: readonly EditedSentence[],
    private readonly overallCountByStem: ReadonlyMap<string, number>,
    private readonly wordVectors: WordVectors,
    private readonly scope: 'topic' | 'conversation',
  ) {
    this.countByStem = countStems(sentences);
    this.meanVector = this.embedTokens(
      sentences.flatMap(({ cleanTokens }) => cleanTokens.filter(isNounToken)),
    );
  }

  /** `spelling` is the one of `occurrences` that a title would show. */
  extractFeatures(
    spelling: PhraseOccurrence,
    occurrences: readonly PhraseOccurrence[],
  ): FeatureVector {
    const { contentTokens, pattern, text } = spelling;
    const vector = this.embedTokens(contentTokens);
    const statistics = Object.entries({
      bias: 1,
      length: Math.log(this.sentences.length) - 4,
      similarity: 2 * computeDotProduct(vector, this.meanVector),
      capitalized: Number(/^\p{Lu}\p{Ll}/u.test(text) && spelling.previousToken !== undefined),
      ...this.measureWords(contentTokens),
      ...this.measureOccurrences(occurrences),
    });
    const size = contentTokens.length === 1 ? 'word' : 'phrase';
    return [
      ...[this.scope, size].flatMap((prefix) =>
        statistics.map(([name, value]) => [`${prefix} ${name}`, value] as const),
      ),
      [`pattern ${pattern}`, 2],
      ...Array.from(vector, (value, index) => [`vector ${index}`, 2 * value] as const),
      ...contentTokens.map((token) => [`stem ${getStem(token)}`, 1] as const),
      ...occurrences.flatMap(({ previousToken, nextToken }) => [
        [`previous ${describeToken(previousToken)}`, 1.5 / occurrences.length] as const,
        [`next ${describeToken(nextToken)}`, 1.5 / occurrences.length] as const,
      ]),
    ];
  }

  private measureWords(tokens: readonly Token[]): Record<string, number> {
    const stems = tokens.map(getStem);
    const logCounts = stems.map((stem) => Math.log(this.countByStem.get(stem) ?? 1));
    const shares = stems.map(
      (stem) => (this.countByStem.get(stem) ?? 1) / (this.overallCountByStem.get(stem) ?? 1),
    );
    const specificities = tokens.map(({ normal }) => measureSpecificity(normal, this.wordVectors));
    return {
      minWordCount: Math.min(...logCounts) - 1,
      maxWordCount: Math.max(...logCounts) - 1,
      meanShare: computeMean(shares),
      maxShare: Math.max(...shares),
      maxSpecificity: Math.max(...specificities),
    };
  }

  private measureOccurrences(occurrences: readonly PhraseOccurrence[]): Record<string, number> {
    const sentences = [...new Set(occurrences.map(({ sentence }) => sentence))];
    const offsets = sentences.map(({ index }) => index - (this.sentences[0]?.index ?? 0));
    const [firstOffset = 0, lastOffset = 0] = [offsets[0], offsets.at(-1)];
    return {
      count: Math.log(sentences.length),
      repeated: Number(sentences.length > 1),
      firstOffset: Math.log1p(firstOffset) - 2,
      firstPosition: firstOffset / this.sentences.length,
      spread: (lastOffset - firstOffset) / this.sentences.length,
      shared: Number(new Set(sentences.map(({ speaker }) => speaker)).size > 1),
      asked: Number(sentences.some(({ cleanText }) => cleanText.endsWith('?'))),
    };
  }

  private embedTokens(tokens: readonly Token[]): Float32Array {
    const sum = new Float32Array(WORD_VECTOR_DIMENSIONS);
    for (const { normal } of tokens) {
      const vector = this.wordVectors.getVector(normal);
      if (vector) addScaledVector(sum, vector, measureSpecificity(normal, this.wordVectors));
    }
    return normalizeVector(sum);
  }
}
