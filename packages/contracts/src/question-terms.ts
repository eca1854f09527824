import type { InsightKind } from './analyse';
import {
  FUNCTION_WORDS,
  NEGATED_AUXILIARIES,
  removeClitics,
  SPOKEN_FILLERS,
} from './english-words';

/** They refer to the act of talking, and say nothing about its subject. */
const DISCOURSE_WORDS = new Set(
  `agree agreed ask asked commit commitments committed conclude concluded conclusion conclusions
  conversation conversations decide decided decision decisions discuss discussed discussing
  discussion discussions explain explained happen happened highlights meeting meetings mention
  mentioned promise promised promises propose proposed recap recommend recommended said say says speak
  spoke suggest suggested summarise summarize summary takeaways talk talked talking tell told`.split(
    /\s+/,
  ),
);

const GENERIC_WORDS = `anybody anyone anything came come current currently else everyone give go
going group idea ideas latest list long made make many often opinion opinions please recent recently
regarding remind show team thought thoughts view views`.split(/\s+/);

const IGNORED_WORDS = new Set([
  ...FUNCTION_WORDS,
  ...NEGATED_AUXILIARIES,
  ...SPOKEN_FILLERS,
  ...DISCOURSE_WORDS,
  ...GENERIC_WORDS,
]);

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:'t\b)?/gu;

const CATEGORY_PATTERN =
  /\b(?:(?:key|main) (?:points?|topics?|takeaways?)|action items?|next steps?|follow[- ]?ups?|(?:open|unanswered) questions?|(?:still|left) open|this (?:call|lecture|episode|interview|recording|about)|call with)\b/g;

const PATTERN_BY_INSIGHT_KIND: [InsightKind, RegExp][] = [
  [
    'followup',
    /\b(?:promis|commit(?:ted|ments?)?\b|action item|next step|follow[- ]?up|agreed? to do)/i,
  ],
  ['decision', /\b(?:decid|decision|agree|settle|conclu)/i],
  ['question', /\b(?:(?:open|unanswered) question|(?:still|left) open|ask(?:ed)?\W*$)/i],
];

/** Lowercases `text` and removes its diacritics. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/(?<=[a-z])[\u0300-\u036f]+/g, '')
    .normalize('NFC');
}

/**
 * Returns the distinct folded words that say what `text` is about. The app retrieves by these
 * words and the relay judges relevance by them, so both must use one definition.
 */
export function extractTopicWords(text: string): string[] {
  const topicText = foldText(text).replaceAll('’', "'").replace(CATEGORY_PATTERN, ' ');
  const words = removeClitics(topicText).match(WORD_PATTERN);
  return [...new Set(words)].filter((word) => !IGNORED_WORDS.has(word) && !/^[a-z]$/.test(word));
}

/** Returns the kind of insight that `question` asks for, if it names one. */
export function detectInsightKind(question: string): InsightKind | undefined {
  return PATTERN_BY_INSIGHT_KIND.find(([, pattern]) => pattern.test(question))?.[0];
}

/** Whether `question` asks what was said, as "what did we discuss" does and "what were sales" does not. */
export function refersToSpeech(question: string): boolean {
  const text = question.toLowerCase();
  const words = text.match(WORD_PATTERN) ?? [];
  return text.search(CATEGORY_PATTERN) !== -1 || words.some((word) => DISCOURSE_WORDS.has(word));
}

/** Whether `text` contains the whole `name` in any case, or one capitalised word of it. */
export function mentionsName(text: string, name: string): boolean {
  const words: string[] = text.match(WORD_PATTERN) ?? [];
  const nameWords = name.match(WORD_PATTERN) ?? [];
  const foldedName = foldText(nameWords.join(' '));
  if (foldedName === '') return false;
  // "Will" is a name only if it is capitalised inside the sentence.
  const hasCapitalisedWord = nameWords.some(
    (word) =>
      /^\p{Lu}../u.test(word) && words.includes(word, IGNORED_WORDS.has(foldText(word)) ? 1 : 0),
  );
  if (hasCapitalisedWord && !/\d/.test(name)) return true;
  return (
    !IGNORED_WORDS.has(foldedName) && ` ${foldText(words.join(' '))} `.includes(` ${foldedName} `)
  );
}

export function removeNames(text: string, names: readonly string[]): string {
  const nameWords = new Set(foldText(names.join(' ')).match(WORD_PATTERN));
  return text.replace(WORD_PATTERN, (word) => (nameWords.has(foldText(word)) ? '' : word));
}
