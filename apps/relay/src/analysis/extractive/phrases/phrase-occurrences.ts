import { STOP_WORDS } from '../../../engines/glove/stop-words';
import type { Token } from '../../../text/tag-tokens';
import { TIME_WORDS } from '../../../text/time-words';
import type { EditedSentence } from '../edited-sentence';

const MAX_PHRASE_TOKEN_COUNT = 4;
const WORD_PATTERN = /^(?:\p{L}[\p{L}\p{N}-]{2,}|\p{Lu}[\p{Lu}\p{N}])$/u;
const ARTICLES = new Set(['a', 'an', 'the']);
const PREPOSITIONS = new Set(['of', 'to', 'for', 'in', 'and']);

/** In the letters of `getWordClass`: "public speaking", "cost of living", "learn to code". */
const PHRASE_PATTERN = /^(?:[ANG]*[NG]|[ANG]*NPD?[ANG]*[NG]|[VG]D?[ANG]*N|[VG]P[VN])$/;

export interface PhraseOccurrence {
  text: string;
  /** The letters of its word classes. */
  pattern: string;
  /** Without articles and prepositions. */
  contentTokens: Token[];
  previousToken: Token | undefined;
  nextToken: Token | undefined;
  sentence: EditedSentence;
}

/** Determiner, Preposition, Adjective, Noun, Gerund, Verb, or "-" for any other word. */
export function getWordClass({ text, normal, tag }: Token): string {
  if (ARTICLES.has(normal)) return 'D';
  if (PREPOSITIONS.has(normal)) return 'P';
  if (STOP_WORDS.has(normal) || TIME_WORDS.has(normal) || !WORD_PATTERN.test(text)) return '-';
  if (tag === 'VERB') return normal.endsWith('ing') ? 'G' : 'V';
  return { ADJ: 'A', NOUN: 'N', PROPN: 'N' }[tag] ?? '-';
}

function* listOccurrences(sentence: EditedSentence): Generator<PhraseOccurrence> {
  const { cleanText, cleanTokens } = sentence;
  const wordClasses = cleanTokens.map(getWordClass).join('');
  const paddedText = ` ${cleanText.replace(/[^\p{L}\p{N} -]/gu, ' ')} `;
  for (let startIndex = 0; startIndex < cleanTokens.length; startIndex++) {
    const maxEndIndex = Math.min(startIndex + MAX_PHRASE_TOKEN_COUNT, cleanTokens.length);
    for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
      const pattern = wordClasses.slice(startIndex, endIndex);
      if (!PHRASE_PATTERN.test(pattern)) continue;
      const tokens = cleanTokens.slice(startIndex, endIndex);
      const text = tokens.map((token) => token.text).join(' ');
      // A run of tokens can start or end inside a word such as "and/or".
      if (!paddedText.includes(` ${text} `)) continue;
      yield {
        text,
        pattern,
        contentTokens: tokens.filter((_, index) => !'DP'.includes(pattern.charAt(index))),
        previousToken: cleanTokens[startIndex - 1],
        nextToken: cleanTokens[endIndex],
        sentence,
      };
    }
  }
}

/** Also drops a plural's "s", because the tagger gives "app" and "apps" different lemmas. */
export function getStem({ lemma }: Token): string {
  return lemma.toLowerCase().replace(/s$/, '');
}

/** Groups the inflections of each phrase that could name a subject. */
export function groupOccurrences(
  sentences: readonly EditedSentence[],
): Map<string, PhraseOccurrence[]> {
  const occurrencesByKey = new Map<string, PhraseOccurrence[]>();
  for (const sentence of sentences) {
    for (const occurrence of listOccurrences(sentence)) {
      const key = occurrence.contentTokens.map(getStem).join(' ');
      const occurrences = occurrencesByKey.get(key) ?? [];
      occurrences.push(occurrence);
      occurrencesByKey.set(key, occurrences);
    }
  }
  return occurrencesByKey;
}
