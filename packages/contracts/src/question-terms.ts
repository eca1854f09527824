import type { InsightKind } from './analyse';
import { FUNCTION_WORDS, NEGATED_AUXILIARIES, SPOKEN_FILLERS } from './english-words';

/** They refer to the act of talking, and say nothing about its subject. */
const DISCOURSE_WORDS = `agree agreed anybody anyone anything ask asked came commit committed
conclude concluded conclusion conclusions conversation conversations decide decided decision
decisions discuss discussed discussing discussion discussions else everyone explain explained give
group happen happened idea ideas latest made make many meeting meetings mention mentioned opinion
opinions please promise promised promises propose proposed recap recommend recommended regarding
remind said say says show speak spoke suggest suggested summarise summarize summary takeaways talk
talked talking team tell thought thoughts told view views`.split(/\s+/);

const IGNORED_WORDS = new Set([
  ...FUNCTION_WORDS,
  ...NEGATED_AUXILIARIES,
  ...SPOKEN_FILLERS,
  ...DISCOURSE_WORDS,
]);

const CATEGORY_PATTERN =
  /\b(?:(?:key|main) (?:points?|topics?|takeaways?)|action items?|next steps?|follow[- ]?ups?|(?:open|unanswered) questions?|(?:still|left) open)\b/g;

const PATTERN_BY_INSIGHT_KIND: [InsightKind, RegExp][] = [
  [
    'followup',
    /\b(?:promis|commit(?:ted|ments?)?\b|action item|next step|follow[- ]?up|agreed? to do)/i,
  ],
  ['decision', /\b(?:decid|decision|agree|settle|conclu)/i],
  ['question', /\b(?:(?:open|unanswered) question|(?:still|left) open)/i],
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
  const words = foldText(text)
    .replaceAll('’', "'")
    .replace(CATEGORY_PATTERN, ' ')
    .replace(/'(?:d|ll|m|re|s|ve)\b/g, '')
    .match(/[\p{L}\p{M}\p{N}]+(?:'t\b)?/gu);
  return [...new Set(words)].filter((word) => !IGNORED_WORDS.has(word) && !/^[a-z]$/.test(word));
}

/** Returns the prefix that the regular inflections of an English word share. */
export function removeInflection(word: string): string {
  return word
    .replace(/(?<=..[^su])s$/, '')
    .replace(/(?<=..)([bdgmnprt])\1(?:ing|ed)$/, '$1')
    .replace(/(?<=...)(?:ied|ie|ying|y|ing|ed|e)$/, '');
}

/** Returns the kind of insight that `question` asks for, if it names one. */
export function detectInsightKind(question: string): InsightKind | undefined {
  return PATTERN_BY_INSIGHT_KIND.find(([, pattern]) => pattern.test(question))?.[0];
}
