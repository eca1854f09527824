import type { WordVectors } from '../glove/word-vectors';
import { extractSubjectFeatures } from './subject-features';
import type { TaggedSentence } from './tagged-sentence';

/** Whoever speaks most in this many sentences at each end of a conversation probably leads it. */
const OPENING_SENTENCE_COUNT = 30;
const TURN_SENTENCE_COUNT = 8;

/** The network has seen no longer conversations, so larger counts are clamped. */
const MAX_SENTENCE_COUNT = 500;

function countTokens(sentences: readonly TaggedSentence[]): number {
  return sentences.reduce((sum, { tokens }) => sum + tokens.length, 0);
}

function measureSpeakerShare(speaker: string | null, sentences: readonly TaggedSentence[]): number {
  const ownSentences = sentences.filter((sentence) => sentence.speaker === speaker);
  return countTokens(ownSentences) / (countTokens(sentences) + 1);
}

/** Returns what each sentence's words do not say: its position, its speaker's role and its relevance. */
export function extractContextFeatures(
  sentences: readonly TaggedSentence[],
  wordVectors: WordVectors,
): number[][] {
  const subjectFeatures = extractSubjectFeatures(sentences, wordVectors);
  return sentences.map(({ speaker }, index) => {
    const passages = [
      sentences.slice(0, OPENING_SENTENCE_COUNT),
      sentences.slice(-OPENING_SENTENCE_COUNT),
      sentences.slice(Math.max(0, index - TURN_SENTENCE_COUNT), index),
      sentences.slice(index + 1, index + 1 + TURN_SENTENCE_COUNT),
    ];
    const sentenceCounts = [index, sentences.length - index, sentences.length];
    return [
      Number(speaker !== sentences[index - 1]?.speaker),
      index / sentences.length,
      ...sentenceCounts.map((count) => Math.log1p(Math.min(count, MAX_SENTENCE_COUNT))),
      ...passages.map((passage) => measureSpeakerShare(speaker, passage)),
      ...(subjectFeatures[index] ?? []),
    ];
  });
}
