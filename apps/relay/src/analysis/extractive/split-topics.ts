import type { WordVectors } from '../../engines/glove/word-vectors';
import { findAnnouncedTopic } from './announced-topic';
import { formatTitle } from './format-title';
import { isEstablished, type KeyPhrase, scoreKeyPhrases, sortByScore } from './key-phrases';
import type { ScoredSentence } from './scored-sentence';
import { listTopicLemmas } from './topic-words';

const MAX_TOPIC_COUNT = 16;

/** The topic count grows with the square root of length: 5 for 15 minutes, 10 for an hour. */
const TOKENS_IN_SINGLE_TOPIC = 90;
const MAX_WINDOW_SENTENCE_COUNT = 30;

/** The shortest topic, as a fraction of the mean length. */
const MIN_LENGTH_FRACTION = 0.5;

export interface Topic {
  title: string;
  /** The phrases that distinguish it from the other topics, best first. */
  keyPhrases: KeyPhrase[];
  sentences: ScoredSentence[];
}

function measureCohesion(lemmasBefore: string[], lemmasAfter: string[]): number {
  const [before, after] = [new Set(lemmasBefore), new Set(lemmasAfter)];
  const sharedCount = [...before].filter((lemma) => after.has(lemma)).length;
  return (sharedCount + 1) / (Math.sqrt(before.size * after.size) + 1);
}

/** TextTiling: topics start where the sentences before and after share the least vocabulary. */
function findStartIndices(sentences: readonly ScoredSentence[], topicCount: number): number[] {
  const minLength = Math.ceil((MIN_LENGTH_FRACTION * sentences.length) / topicCount);
  const windowLength = Math.min(minLength, MAX_WINDOW_SENTENCE_COUNT);
  const lemmas = sentences.map(({ cleanTokens }) => listTopicLemmas(cleanTokens));
  const candidates = sentences.slice(minLength, -minLength).map(({ index }) => ({
    index,
    cohesion: measureCohesion(
      lemmas.slice(index - windowLength, index).flat(),
      lemmas.slice(index, index + windowLength).flat(),
    ),
  }));

  const startIndices = [0];
  for (const { index } of candidates.sort((first, second) => first.cohesion - second.cohesion)) {
    if (startIndices.length >= topicCount) break;
    if (startIndices.every((startIndex) => Math.abs(startIndex - index) >= minLength))
      startIndices.push(index);
  }
  return startIndices.sort((first, second) => first - second);
}

/** Scales each phrase's score by the share of it that falls in this topic, and sorts by the result. */
function listDistinctivePhrases(
  topicPhrases: ReadonlyMap<string, KeyPhrase>,
  overallPhrases: ReadonlyMap<string, KeyPhrase>,
): KeyPhrase[] {
  const phrases = Array.from(topicPhrases, ([key, phrase]) => {
    const shareInTopic = phrase.score / (overallPhrases.get(key)?.score || 1);
    return { ...phrase, score: phrase.score * shareInTopic };
  });
  return sortByScore(phrases);
}

export function splitTopics(
  sentences: readonly ScoredSentence[],
  wordVectors: WordVectors,
): Topic[] {
  const tokenCount = sentences.reduce((sum, sentence) => sum + sentence.tokens.length, 0);
  const topicCount = Math.min(
    Math.floor(Math.sqrt(tokenCount / TOKENS_IN_SINGLE_TOPIC)) || 1,
    MAX_TOPIC_COUNT,
  );
  const startIndices = findStartIndices(sentences, topicCount);
  const overallPhrases = scoreKeyPhrases(sentences, wordVectors);

  const topics: Topic[] = [];
  for (const [topicIndex, startIndex] of startIndices.entries()) {
    const topicSentences = sentences.slice(startIndex, startIndices[topicIndex + 1]);
    const keyPhrases = listDistinctivePhrases(
      scoreKeyPhrases(topicSentences, wordVectors),
      overallPhrases,
    );
    const previousTopic = topics.at(-1);
    // A passage whose best phrases are incidental continues the topic before it.
    if (previousTopic && !keyPhrases.slice(0, 2).some(isEstablished)) {
      previousTopic.sentences = [...previousTopic.sentences, ...topicSentences];
    } else {
      const title = findAnnouncedTopic(topicSentences) ?? formatTitle(keyPhrases);
      topics.push({ title, keyPhrases, sentences: topicSentences });
    }
  }
  return topics.filter((topic) => topic.title !== '');
}
