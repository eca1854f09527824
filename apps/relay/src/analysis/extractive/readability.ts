import { countWords } from '../../text/split-words';
import type { ScoredSentence } from './scored-sentence';

const MIN_READABLE_WORD_COUNT = 7;
const MAX_READABLE_WORD_COUNT = 28;

/** Each match multiplies the score by its factor. */
const PENALTIES: [RegExp, number][] = [
  // It refers to something outside the sentence.
  [/^(?:It|That|They|Those|These|He|She|Which|Because|Or|This(?= (?:is|was|means)))\b/g, 0.45],
  // It is a question, unfinished, or restarted.
  [/\?$|\.\.\.| --? |—|\b(?:a|the|of|to|in|for|with|like|I|we|that)\.$/g, 0.5],
  // It is a greeting or an introduction.
  [/^(?:I'm \p{Lu}|(?:My name|Welcome|Thanks?|Hello|Hi|Sorry)\b)/gu, 0.3],
  // It is vague.
  [
    /\b(?:(?:kind|sort) of|I (?:think|guess|mean|reckon)|you know|or something|whatever|maybe|like|stuff|things?|yeah|okay)\b/gi,
    0.8,
  ],
];

/** Returns how well a sentence reads outside the transcript, from 0 to 1. */
export function scoreReadability({ cleanText, tokens }: ScoredSentence): number {
  const wordCount = countWords(cleanText);
  let score =
    Math.min(1, wordCount / MIN_READABLE_WORD_COUNT, MAX_READABLE_WORD_COUNT / wordCount) ** 2;
  for (const [pattern, factor] of PENALTIES)
    score *= factor ** (cleanText.match(pattern)?.length ?? 0);
  const hasVerb = tokens.some(({ tag }) => tag === 'VERB' || tag === 'AUX');
  const hasUnclosedQuote = cleanText.split('"').length % 2 === 0;
  return hasVerb && !hasUnclosedQuote ? score : score / 2;
}
