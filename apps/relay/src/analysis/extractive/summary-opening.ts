import { countWords } from '../../text/split-words';
import {
  getSpeakerName,
  listGuests,
  SPEAKER_LABEL_PATTERN,
  type SpokenSentence,
} from './introductions';

/** Someone who says less is an announcer, or asks one question from the audience. */
const MIN_WORD_FRACTION = 0.05;
const MAX_SPEAKER_COUNT = 5;
const MAX_UNNAMED_SPEAKER_COUNT = 3;
const MAX_GUEST_COUNT = 2;

/** The name that the app gives its user. */
const USER_NAME = 'Me';

const listFormat = new Intl.ListFormat('en-GB');

interface SummaryOpening {
  text: string;
  /** The sentences that `text` restates. */
  sentenceIndices: number[];
}

/** In order of first appearance. */
function listMainSpeakers(sentences: readonly SpokenSentence[]): string[] {
  const wordCountBySpeaker = new Map<string | null, number>();
  for (const { speaker, cleanText } of sentences)
    wordCountBySpeaker.set(speaker, (wordCountBySpeaker.get(speaker) ?? 0) + countWords(cleanText));
  const totalWordCount = [...wordCountBySpeaker.values()].reduce((sum, count) => sum + count, 0);
  return [...wordCountBySpeaker].flatMap(([speaker, wordCount]) =>
    speaker && wordCount >= totalWordCount * MIN_WORD_FRACTION ? speaker : [],
  );
}

/** A few labels such as "Speaker 2" are listed, because the app replaces them once they are named. */
function formatSubject(names: readonly string[]): string {
  const unnamedCount = names.filter((name) => SPEAKER_LABEL_PATTERN.test(name)).length;
  if (names.length === 1 && unnamedCount === 0)
    return names[0] === USER_NAME ? 'I talk' : `${names[0]} talks`;
  const isListable =
    names.length > 1 &&
    names.length <= MAX_SPEAKER_COUNT &&
    unnamedCount <= MAX_UNNAMED_SPEAKER_COUNT;
  const subjects = names.includes(USER_NAME)
    ? [...names.filter((name) => name !== USER_NAME), 'I']
    : names;
  return isListable ? `${listFormat.format(subjects)} talk` : 'This recording is';
}

/** Says who talks about which `topics`, and who the guests are. */
export function composeSummaryOpening(
  sentences: readonly SpokenSentence[],
  topics: readonly string[],
): SummaryOpening {
  if (topics.length === 0) return { text: '', sentenceIndices: [] };
  const names = listMainSpeakers(sentences).map((speaker) => getSpeakerName(speaker, sentences));
  const guests = listGuests(names, sentences).slice(0, MAX_GUEST_COUNT);
  return {
    text: [
      `${formatSubject(names)} about ${listFormat.format(topics)}.`,
      ...guests.map(({ name, role }) => `${name} is ${role}.`),
    ].join(' '),
    sentenceIndices: guests.map(({ sentenceIndex }) => sentenceIndex),
  };
}
