import { removeFillers } from '../../text/remove-fillers';
import { countWords } from '../../text/split-words';
import { isContentToken } from '../../text/tag-tokens';
import { countMatches } from './count-matches';
import { MIN_READABILITY } from './readability';
import type { ScoredSentence } from './scored-sentence';
import { hasNounSubject } from './sentence-grammar';
import { listTopicLemmas } from './topic-words';

/** A sentence is skipped if better ones contain more than this fraction of its content words. */
const MAX_COVERED_FRACTION = 0.5;

/** A sentence below this importance, or this fraction of the best, would only pad the notes. */
const MIN_IMPORTANCE = 0.25;
const MIN_RELATIVE_IMPORTANCE = 0.12;

/** Below 1, because among relevant sentences the wording matters more than the classifier's score. */
const RELEVANCE_EXPONENT = 0.75;

// The factors are rounded odds ratios of a regression on model-labelled lines of talks and meetings.
const NOUN_SUBJECT_FACTOR = 1.6;
const COMMA_FACTOR = 0.77;
const EMPHASIS_FACTOR = 2.2;
const HESITATION_EXPONENT = 1.5;
const FACTOR_BY_PATTERN = new Map([
  [/\d\b(?<!100(?=%))/, 2],
  [/\b(?:should|needs?|must|have to|make sure|decided)\b/i, 2],
  [/\b(?:more|less|most|better|best|than|important|key|main)\b/i, 1.7],
  [/\b(?:I|me|my)\b/i, 0.65],
  [/\byour?\b/i, 0.7],
  [/\b(?:this|these|those|here|that(?=[,.]))\b/i, 0.5],
  [/\b(?:so|then)\b/i, 0.67],
]);

/** The speaker marks the sentence as a finding or a conclusion, or as the purpose of a call. */
const EMPHASIS_PATTERN =
  /\b(?:found|findings?|show(?:s|n|ed)|conclude|observed|results|takeaway|(?:tip|lesson) is|discovered|survey|bottom line|in (?:summary|short)|to sum\w*|I would like to|I'm calling)\b/i;

function scoreWording({ text, cleanText, cleanTokens }: ScoredSentence): number {
  const factors = [
    hasNounSubject(cleanTokens) ? NOUN_SUBJECT_FACTOR : 1,
    COMMA_FACTOR ** countMatches(cleanText, /, /g),
    (countWords(removeFillers(text)) / countWords(text)) ** HESITATION_EXPONENT,
    EMPHASIS_PATTERN.test(text) ? EMPHASIS_FACTOR : 1,
    ...Array.from(FACTOR_BY_PATTERN, ([pattern, factor]) => (pattern.test(cleanText) ? factor : 1)),
  ];
  return factors.reduce((product, factor) => product * factor);
}

function scoreImportance(
  sentence: ScoredSentence,
  countByLemma: ReadonlyMap<string, number>,
): number {
  const { getProbability, cleanTokens, readability } = sentence;
  const relevance =
    getProbability('meeting_extract') +
    getProbability('key_point') +
    getProbability('decision') +
    getProbability('quote');
  // Words that the conversation returns to mark its subject.
  const recurrence = [...new Set(listTopicLemmas(cleanTokens))].reduce(
    (sum, lemma) => sum + Math.log1p(countByLemma.get(lemma) ?? 0),
    0,
  );
  return (
    relevance ** RELEVANCE_EXPONENT * Math.log1p(recurrence) * readability * scoreWording(sentence)
  );
}

/** Returns up to `count` important sentences that do not repeat each other, the best first. */
export function rankImportantSentences(
  sentences: readonly ScoredSentence[],
  count: number,
  minImportance: number = MIN_IMPORTANCE,
): ScoredSentence[] {
  const countByLemma = new Map<string, number>();
  for (const lemma of sentences.flatMap(({ cleanTokens }) => listTopicLemmas(cleanTokens)))
    countByLemma.set(lemma, (countByLemma.get(lemma) ?? 0) + 1);
  const candidates = sentences
    .filter(({ readability }) => readability >= MIN_READABILITY)
    .map((sentence) => ({ sentence, importance: scoreImportance(sentence, countByLemma) }))
    .sort((first, second) => second.importance - first.importance);
  const bestImportance = candidates[0]?.importance ?? 0;
  const threshold = Math.max(minImportance, bestImportance * MIN_RELATIVE_IMPORTANCE);

  const coveredLemmas = new Set<string>();
  const rankedSentences: ScoredSentence[] = [];
  for (const { sentence, importance } of candidates) {
    if (rankedSentences.length >= count || importance < threshold) break;
    const lemmas = sentence.cleanTokens.filter(isContentToken).map((token) => token.lemma);
    const coveredCount = lemmas.filter((lemma) => coveredLemmas.has(lemma)).length;
    if (coveredCount > lemmas.length * MAX_COVERED_FRACTION) continue;
    rankedSentences.push(sentence);
    for (const lemma of lemmas) coveredLemmas.add(lemma);
  }
  return rankedSentences;
}
