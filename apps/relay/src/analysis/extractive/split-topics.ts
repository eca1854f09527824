import { findAnnouncedTopic } from './announced-topic';
import type { NoteLine } from './note-lines';
import { formatTitle } from './phrases/format-title';
import { type KeyPhrase, rankKeyPhrases } from './phrases/key-phrases';
import type { PhraseCandidateFinder } from './phrases/phrase-candidates';
import type { ScoredSentence } from './scored-sentence';

const MAX_TOPIC_COUNT = 16;

/** The topic count grows with the square root of length: 5 for 15 minutes, 10 for an hour. */
const TOKENS_IN_SINGLE_TOPIC = 100;

/** The shortest topic, as a fraction of the mean length. */
const MIN_LENGTH_FRACTION = 0.4;

/** A passage without a likelier title continues the topic before it. */
const MIN_TITLE_PROBABILITY = 0.2;

export interface Topic {
  title: string;
  /** Best first. */
  keyPhrases: KeyPhrase[];
  sentences: ScoredSentence[];
}

function findStartIndices(sentences: readonly ScoredSentence[]): number[] {
  const tokenCount = sentences.reduce((sum, sentence) => sum + sentence.tokens.length, 0);
  const topicCount = Math.min(
    Math.floor(Math.sqrt(tokenCount / TOKENS_IN_SINGLE_TOPIC)) || 1,
    MAX_TOPIC_COUNT,
  );
  const minLength = Math.ceil((MIN_LENGTH_FRACTION * sentences.length) / topicCount);
  const candidates = sentences
    .slice(minLength, -minLength)
    .sort(
      (first, second) => second.getProbability('topic_start') - first.getProbability('topic_start'),
    );

  const startIndices = [0];
  for (const { index } of candidates) {
    if (startIndices.length >= topicCount) break;
    if (startIndices.every((startIndex) => Math.abs(startIndex - index) >= minLength))
      startIndices.push(index);
  }
  return startIndices.sort((first, second) => first - second);
}

export function splitTopics(
  sentences: readonly ScoredSentence[],
  phraseFinder: PhraseCandidateFinder,
): Topic[] {
  const startIndices = findStartIndices(sentences);
  const topics: Topic[] = [];
  const isUnused = (text: string): boolean =>
    !topics.some(({ title }) => title.toLowerCase().includes(text.toLowerCase()));
  for (const [topicIndex, startIndex] of startIndices.entries()) {
    const topicSentences = sentences.slice(startIndex, startIndices[topicIndex + 1]);
    const keyPhrases = rankKeyPhrases(phraseFinder.listCandidates(topicSentences)).filter(
      ({ text }) => isUnused(text),
    );
    const previousTopic = topics.at(-1);
    if (previousTopic && (keyPhrases[0]?.probability ?? 0) < MIN_TITLE_PROBABILITY) {
      previousTopic.sentences = [...previousTopic.sentences, ...topicSentences];
    } else {
      // An announcement at the start names the whole conversation, not the first of its topics.
      const isOpening = topicIndex === 0 && startIndices.length > 1;
      const announcedTopic = isOpening ? undefined : findAnnouncedTopic(topicSentences);
      const title =
        announcedTopic && isUnused(announcedTopic) ? announcedTopic : formatTitle(keyPhrases);
      topics.push({ title, keyPhrases, sentences: topicSentences });
    }
  }
  return topics.filter((topic) => topic.title !== '');
}

export function listTopicLines({ sentences }: Topic, lines: readonly NoteLine[]): NoteLine[] {
  const topicSentences = new Set(sentences);
  return lines.filter(({ sentence }) => topicSentences.has(sentence));
}
