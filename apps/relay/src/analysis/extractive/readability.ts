import type { WordVectors } from '../../engines/glove/word-vectors';
import { countWords } from '../../text/split-words';
import type { Token } from '../../text/tag-tokens';
import { countMatches } from './count-matches';
import { countDisfluencies } from './disfluencies';
import { isCourtesy } from './remove-courtesies';
import { countUnresolvedReferences, hasMainClause, isQuestion } from './sentence-grammar';

/** A sentence below this score is left out of the notes. */
export const MIN_READABILITY = 0.5;

const MIN_READABLE_WORD_COUNT = 6;
const MAX_READABLE_WORD_COUNT = 26;

/** Each fault multiplies the score by a factor. One major fault excludes a sentence. */
const MAJOR_FAULT_FACTOR = 0.4;
const MINOR_FAULT_FACTOR = 0.78;

const SPEECH_VERB = String.raw`talk(?:ed|ing)? (?:about|of)|(?:tell|show) you|discuss|summari[sz]e|start (?:off|by|telling)|come (?:back )?to|thank|acknowledge|hear`;

/** It points at something that the reader cannot see, or only steers the conversation. */
const SITUATIONAL_PATTERN = new RegExp(
  [
    String.raw`\b(?:slides?|as (?:you|we) (?:can )?see|th(?:is|ese) (?:graph|chart|image|picture))`,
    String.raw`\b(?:I|we|let)(?:'\w+)? (?:\w+ ){0,3}(?:${SPEECH_VERB})`,
    String.raw`\bthank you|^(?:Here|Hello|Tell me|Imagine|The fact that)\b`,
  ].join('|'),
  'gi',
);

/** It is vague, trails off or is interrupted. */
const HEDGE_PATTERN =
  /\b(?:(?:kind|sort) of|kinda|sorta|I (?:think|guess|reckon|don't know)|or something|whatever|maybe|(?<!would |'d )like|stuff|things?|here)\b|\.\.\.| --? |—/gi;

/** Returns how close an edited sentence is to written English, from 0 to 1. */
export function scoreFluency(text: string, wordVectors: WordVectors): number {
  // A lowercase word outside the vocabulary is either jargon or a recognition error.
  const unknownWords = (text.match(/(?<= )[a-z]+(?=[ ,.])/g) ?? []).filter(
    (word) => wordVectors.getRank(word) === undefined,
  );
  return (
    Math.min(1, MAX_READABLE_WORD_COUNT / countWords(text)) ** 2 *
    MAJOR_FAULT_FACTOR ** countDisfluencies(text) *
    MINOR_FAULT_FACTOR ** (countMatches(text, HEDGE_PATTERN) + unknownWords.length)
  );
}

/** Returns how much of an edited sentence's meaning survives without its context, from 0 to 1. */
export function scoreIndependence(text: string, tokens: readonly Token[]): number {
  if (isCourtesy(text)) return 0;
  const isStatement = hasMainClause(tokens) && !isQuestion(text);
  const faultCount =
    countUnresolvedReferences(tokens) +
    countMatches(text, SITUATIONAL_PATTERN) +
    (isStatement ? 0 : 1);
  return (
    Math.min(1, countWords(text) / MIN_READABLE_WORD_COUNT) ** 2 * MAJOR_FAULT_FACTOR ** faultCount
  );
}
