import type { WordVectors } from '../../engines/glove/word-vectors';
import { capitalizeText } from '../../text/remove-fillers';
import { isContentToken, isNounToken, type Token } from '../../text/tag-tokens';
import { TIME_WORDS } from '../../text/time-words';
import type { ScoredSentence } from './scored-sentence';

const MAX_PHRASE_TOKEN_COUNT = 3;
const MAX_TITLE_LENGTH = 50;
const UNKNOWN_WORD_RANK = 10_000;

/** Frequent in speech but not in written text, so their GloVe rank overstates their specificity. */
const GENERIC_WORDS = new Set(
  `anybody anyone anything bad big bit bye case cool couple day different end everybody everyone
  everything example fact few fine first folk good goodbye great guy hello hey hi hour idea last little
  lot many meeting minute moment name next nice nobody nothing one part people percent person point
  question reason second somebody someone sorry stuff sure talk thank thanks time way whole wow year`.split(
    /\s+/,
  ),
);

export interface KeyPhrase {
  /** As first spoken. */
  text: string;
  lemmas: string[];
  score: number;
}

export function isTopicToken(token: Token): boolean {
  return (
    (isNounToken(token) || (token.tag === 'ADJ' && isContentToken(token))) &&
    /^\p{L}[\p{L}\p{N}-]+$/u.test(token.text) &&
    !GENERIC_WORDS.has(token.lemma) &&
    !TIME_WORDS.has(token.lemma)
  );
}

/** Yields each run of up to three topic tokens that ends in a noun. */
function* listNounPhrases(tokens: readonly Token[]): Generator<Token[]> {
  let run: Token[] = [];
  for (const token of tokens) {
    run = isTopicToken(token) ? [...run, token].slice(-MAX_PHRASE_TOKEN_COUNT) : [];
    if (isNounToken(token)) yield* run.map((_, startIndex) => run.slice(startIndex));
  }
}

export function getSpecificity(token: Token, wordVectors: WordVectors): number {
  return Math.log1p(
    Math.min(wordVectors.getRank(token.normal) ?? Infinity, UNKNOWN_WORD_RANK) / 100,
  );
}

/** Scores noun phrases by how often they occur, in how important sentences, and by their rarity in English. */
export function scoreKeyPhrases(
  sentences: readonly ScoredSentence[],
  wordVectors: WordVectors,
): Map<string, KeyPhrase> {
  const phraseByKey = new Map<string, KeyPhrase>();
  for (const { tokens, probabilities, cleanText } of sentences) {
    const importance = 0.5 + Math.max(probabilities.decision, probabilities.key_point);
    for (const phraseTokens of listNounPhrases(tokens)) {
      const text = phraseTokens.map((token) => token.text).join(' ');
      // Tokens omit punctuation, so a run can cross a comma.
      if (!cleanText.includes(text)) continue;
      const lemmas = phraseTokens.map((token) => token.lemma);
      const phrase = phraseByKey.get(lemmas.join(' ')) ?? { text, lemmas, score: 0 };
      for (const token of phraseTokens)
        phrase.score += importance * getSpecificity(token, wordVectors);
      phraseByKey.set(lemmas.join(' '), phrase);
    }
  }
  return phraseByKey;
}

/** Joins the two best phrases that share no word: "Launch date and marketing budget". */
export function formatTitle(phrases: Iterable<KeyPhrase>): string {
  const [best, ...others] = [...phrases].sort((a, b) => b.score - a.score);
  if (!best) return '';
  const second = others.find(({ lemmas }) => !lemmas.some((lemma) => best.lemmas.includes(lemma)));
  const title = second ? `${best.text} and ${second.text}` : best.text;
  return capitalizeText(title.length <= MAX_TITLE_LENGTH ? title : best.text);
}
