import type { WordVectors } from '../../engines/glove/word-vectors';
import { isNounToken, type Token } from '../../text/tag-tokens';
import { parseCommitments } from '../insights/parse-commitments';
import type { ScoredSentence } from './scored-sentence';
import { isTopicToken } from './topic-words';

const MAX_PHRASE_TOKEN_COUNT = 3;
const UNKNOWN_WORD_RANK = 10_000;
const BASE_SENTENCE_WEIGHT = 0.4;
const MIN_ACTION_PROBABILITY = 0.2;

/** These are too generic alone, but complete a compound: "branch hours", "corner case". */
const COMPOUND_HEADS = new Set(['case', 'hour', 'time', 'name']);

/** "My name is Ana Ruiz", or "What do you think, Ana?" */
const NAMED_PERSON_PATTERN =
  /(?<=\b[Mm]y name(?: is|'s) )\p{L}+(?: \p{Lu}\p{L}+)?|(?<=, )\p{Lu}\p{Ll}+(?=[.?]$)/u;

export interface KeyPhrase {
  text: string;
  lemmas: string[];
  occurrenceCount: number;
  score: number;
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

/** Scores noun phrases by how often they occur, in how important sentences, and by their rarity in English. */
export function scoreKeyPhrases(
  sentences: readonly ScoredSentence[],
  wordVectors: WordVectors,
): Map<string, KeyPhrase> {
  const personWords = listPersonWords(sentences);
  const phraseByKey = new Map<string, KeyPhrase>();
  for (const { cleanTokens, getProbability, cleanText, readability } of sentences) {
    // Greetings and garbled speech say little about the subject.
    const weight =
      Math.sqrt(readability) *
      (BASE_SENTENCE_WEIGHT + Math.max(getProbability('decision'), getProbability('key_point')));
    const paddedText = ` ${cleanText.toLowerCase().replace(/[^\p{L}\p{N} -]/gu, ' | ')} `;
    for (const phraseTokens of listNounPhrases(cleanTokens)) {
      const text = phraseTokens.map((token) => token.text).join(' ');
      // The tagger splits words at hyphens, so a run can start inside "low-level".
      const isContiguous = paddedText.includes(` ${text.toLowerCase()} `);
      if (!isContiguous || phraseTokens.some((token) => personWords.has(token.normal))) continue;
      const lemmas = phraseTokens.map((token) => token.lemma);
      const phrase = phraseByKey.get(lemmas.join(' ')) ?? {
        text,
        lemmas,
        occurrenceCount: 0,
        score: 0,
      };
      // A capital letter may only mark the start of a sentence.
      if (text === text.toLowerCase() && phrase.text !== phrase.text.toLowerCase())
        phrase.text = text;
      phrase.occurrenceCount++;
      // Words that recur together are a term, which says more than any one of them.
      const termWeight = phrase.occurrenceCount > 1 ? lemmas.length : 1;
      for (const token of phraseTokens)
        phrase.score +=
          (termWeight * weight * getSpecificity(token, wordVectors)) / Math.sqrt(lemmas.length);
      phraseByKey.set(lemmas.join(' '), phrase);
    }
  }
  return phraseByKey;
}
