import type { WordVectors } from '../../engines/glove/word-vectors';
import { isNounToken, type Token } from '../../text/tag-tokens';
import { parseCommitments } from '../insights/parse-commitments';
import type { ScoredSentence } from './scored-sentence';
import { isTopicToken } from './topic-words';

const MAX_PHRASE_TOKEN_COUNT = 3;
const UNKNOWN_WORD_RANK = 10_000;
const BASE_SENTENCE_WEIGHT = 0.4;
/** A question has a quality of 0, but still names its subject. */
const MIN_SENTENCE_QUALITY = 0.03;
const MIN_SUBJECT_OCCURRENCE_COUNT = 3;
const MIN_PLURAL_FRACTION = 0.3;
const MIN_LOWERCASE_FRACTION = 0.25;
const MIN_ACTION_PROBABILITY = 0.2;

/** One capitalized word is more often a colleague than a subject. */
const LONE_NAME_PATTERN = /^\p{Lu}\p{Ll}+$/u;
const LONE_NAME_FACTOR = 0.4;

/** These are too generic alone, but complete a compound: "branch hours", "corner case". */
const COMPOUND_HEADS = new Set(['case', 'hour', 'time', 'name']);

/** "My name is Ana Ruiz", or "What do you think, Ana?" */
const NAMED_PERSON_PATTERN =
  /(?<=\b[Mm]y name(?: is|'s) )\p{L}+(?: \p{Lu}\p{L}+)?|(?<=, )\p{Lu}\p{Ll}+(?=[.?]$)/u;

export interface KeyPhrase {
  text: string;
  lemmas: string[];
  occurrenceCount: number;
  /** The fraction of the sentences that lie between its first and last occurrence. */
  spread: number;
  score: number;
}

interface Occurrence {
  tokens: Token[];
  sentenceIndex: number;
  /** The importance of its sentence. */
  weight: number;
}

/** Yields each run of up to three topic tokens that ends in a noun. */
function* listNounPhrases(tokens: readonly Token[]): Generator<Token[]> {
  let run: Token[] = [];
  for (const token of tokens) {
    const isCompoundHead = COMPOUND_HEADS.has(token.lemma) && run.at(-1)?.tag === 'NOUN';
    run =
      isTopicToken(token) || isCompoundHead ? [...run, token].slice(-MAX_PHRASE_TOKEN_COUNT) : [];
    if (isNounToken(token)) yield* run.map((_, startIndex) => run.slice(startIndex));
  }
}

function getSpecificity(token: Token, wordVectors: WordVectors): number {
  return Math.log1p(
    Math.min(wordVectors.getRank(token.normal) ?? Infinity, UNKNOWN_WORD_RANK) / 100,
  );
}

/** The participants and the owners of tasks are not what a conversation is about. */
function listPersonWords(sentences: readonly ScoredSentence[]): Set<string> {
  const names = sentences.flatMap(({ speaker, text, getProbability }) => [
    speaker,
    NAMED_PERSON_PATTERN.exec(text)?.[0],
    ...(getProbability('action') > MIN_ACTION_PROBABILITY ? parseCommitments(text) : []).map(
      ({ name }) => name,
    ),
  ]);
  return new Set(names.join(' ').toLowerCase().split(' '));
}

function joinTokens(tokens: readonly Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}

function listOccurrences(sentence: ScoredSentence): Occurrence[] {
  const { cleanText, cleanTokens, getProbability, quality } = sentence;
  const relevance = Math.max(getProbability('decision'), getProbability('key_point'));
  // Greetings and garbled speech say little about the subject.
  const weight =
    Math.sqrt(Math.max(quality, MIN_SENTENCE_QUALITY)) * (BASE_SENTENCE_WEIGHT + relevance);
  const paddedText = ` ${cleanText.replace(/[^\p{L}\p{N} -]/gu, ' ')} `;
  // The tagger splits words at hyphens, so a run can start inside "low-level".
  return [...listNounPhrases(cleanTokens)]
    .filter((tokens) => paddedText.includes(` ${joinTokens(tokens)} `))
    .map((tokens) => ({ tokens, sentenceIndex: sentence.index, weight }));
}

/** Prefers the plural, which suits a heading, and lowercase, as a capital may only start a sentence. */
function pickSpelling(occurrences: readonly Occurrence[]): string {
  const texts = occurrences.map(({ tokens }) => joinTokens(tokens));
  const plurals = texts.filter((text) => text.endsWith('s'));
  const candidates = plurals.length >= texts.length * MIN_PLURAL_FRACTION ? plurals : texts;
  const lowercaseTexts = candidates.filter((text) => text === text.toLowerCase());
  const isName = lowercaseTexts.length < candidates.length * MIN_LOWERCASE_FRACTION;
  return (
    (isName ? candidates.find((text) => text !== text.toLowerCase()) : lowercaseTexts[0]) ?? ''
  );
}

function scoreOccurrences(occurrences: readonly Occurrence[], wordVectors: WordVectors): number {
  let score = 0;
  for (const [index, { tokens, weight }] of occurrences.entries()) {
    // A term says more than any one of its words.
    const termWeight = index > 0 ? tokens.length : 1;
    for (const token of tokens)
      score +=
        (termWeight * weight * getSpecificity(token, wordVectors)) / Math.sqrt(tokens.length);
  }
  return score;
}

/** Scores noun phrases by how often they occur, in how important sentences, and by their rarity in English. */
export function scoreKeyPhrases(
  sentences: readonly ScoredSentence[],
  wordVectors: WordVectors,
): Map<string, KeyPhrase> {
  const personWords = listPersonWords(sentences);
  const occurrencesByKey = new Map<string, Occurrence[]>();
  for (const occurrence of sentences.flatMap(listOccurrences)) {
    if (occurrence.tokens.some((token) => personWords.has(token.normal))) continue;
    const key = occurrence.tokens.map((token) => token.lemma).join(' ');
    const occurrences = occurrencesByKey.get(key) ?? [];
    occurrences.push(occurrence);
    occurrencesByKey.set(key, occurrences);
  }

  const phraseByKey = new Map<string, KeyPhrase>();
  for (const [key, occurrences] of occurrencesByKey) {
    const text = pickSpelling(occurrences);
    const factor = LONE_NAME_PATTERN.test(text) ? LONE_NAME_FACTOR : 1;
    const distance =
      (occurrences.at(-1)?.sentenceIndex ?? 0) - (occurrences[0]?.sentenceIndex ?? 0);
    phraseByKey.set(key, {
      text,
      lemmas: key.split(' '),
      occurrenceCount: occurrences.length,
      spread: distance / sentences.length,
      score: factor * scoreOccurrences(occurrences, wordVectors),
    });
  }
  return phraseByKey;
}

/** Several words that recur together are a technical term. */
export function isTerm({ lemmas, occurrenceCount }: KeyPhrase): boolean {
  return lemmas.length > 1 && occurrenceCount > 1;
}

/** Whether the phrase was said often enough to name a subject. */
export function isEstablished(phrase: KeyPhrase): boolean {
  return isTerm(phrase) || phrase.occurrenceCount >= MIN_SUBJECT_OCCURRENCE_COUNT;
}

export function sortByScore(phrases: readonly KeyPhrase[]): KeyPhrase[] {
  return phrases.toSorted((first, second) => second.score - first.score);
}
