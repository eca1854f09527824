import { isContentToken } from '../../text/tag-tokens';
import { scoreReadability } from './readability';
import { type ScoredSentence, sortInSpokenOrder } from './scored-sentence';
import { isTopicToken } from './topic-words';

/** A sentence is skipped if better ones contain more than this fraction of its content words. */
const MAX_COVERED_FRACTION = 0.5;

/** A sentence that scores below this fraction of the best would only pad the notes. */
const MIN_RELATIVE_IMPORTANCE = 0.15;

/** The speaker marks the sentence as a conclusion, or as the purpose of a call. */
const EMPHASIS_PATTERN =
  /\b(?:takeaway|bottom line|in (?:summary|short)|to sum|main (?:point|finding)|we found|I would like to|I'm calling|(?:research|studies) (?:has |have )?show)/i;
const EMPHASIS_WEIGHT = 2;

/** Above 1, so that a fluent but trivial sentence ranks below an awkward fact. */
const RELEVANCE_EXPONENT = 1.5;

const SUMMARY_SENTENCE_COUNT = 3;

function listTopicLemmas({ tokens }: ScoredSentence): string[] {
  return tokens.filter(isTopicToken).map((token) => token.lemma);
}

function scoreImportance(
  sentence: ScoredSentence,
  countByLemma: ReadonlyMap<string, number>,
): number {
  const { getProbability } = sentence;
  const relevance =
    getProbability('meeting_extract') +
    getProbability('key_point') +
    getProbability('decision') +
    getProbability('quote');
  // Words that the conversation returns to mark its subject.
  const recurrence = [...new Set(listTopicLemmas(sentence))].reduce(
    (sum, lemma) => sum + Math.log1p(countByLemma.get(lemma) ?? 0),
    0,
  );
  const emphasis = EMPHASIS_PATTERN.test(sentence.cleanText) ? EMPHASIS_WEIGHT : 1;
  return (
    emphasis * relevance ** RELEVANCE_EXPONENT * Math.log1p(recurrence) * scoreReadability(sentence)
  );
}

/** Returns up to `count` important sentences that do not repeat each other, the best first. */
export function rankImportantSentences(
  sentences: readonly ScoredSentence[],
  count: number,
): ScoredSentence[] {
  const countByLemma = new Map<string, number>();
  for (const lemma of sentences.flatMap(listTopicLemmas))
    countByLemma.set(lemma, (countByLemma.get(lemma) ?? 0) + 1);
  const candidates = sentences
    .map((sentence) => ({ sentence, importance: scoreImportance(sentence, countByLemma) }))
    .sort((first, second) => second.importance - first.importance);
  const minImportance = (candidates[0]?.importance ?? 0) * MIN_RELATIVE_IMPORTANCE;

  const coveredLemmas = new Set<string>();
  const rankedSentences: ScoredSentence[] = [];
  for (const { sentence, importance } of candidates) {
    if (rankedSentences.length >= count || importance <= minImportance) break;
    const lemmas = sentence.tokens.filter(isContentToken).map((token) => token.lemma);
    const coveredCount = lemmas.filter((lemma) => coveredLemmas.has(lemma)).length;
    if (coveredCount > lemmas.length * MAX_COVERED_FRACTION) continue;
    rankedSentences.push(sentence);
    for (const lemma of lemmas) coveredLemmas.add(lemma);
  }
  return rankedSentences;
}

/** Key points repeat the summary only if the conversation is too short to have others. */
export function pickSummary(
  sentences: readonly ScoredSentence[],
): Record<'summary' | 'keyPoints', ScoredSentence[]> {
  const keyPointCount = Math.ceil(Math.log(sentences.length + 1)) + 1;
  const rankedSentences = rankImportantSentences(sentences, SUMMARY_SENTENCE_COUNT + keyPointCount);
  const summaryCount = Math.min(SUMMARY_SENTENCE_COUNT, Math.ceil(rankedSentences.length / 2));
  const keyPoints =
    rankedSentences.length > SUMMARY_SENTENCE_COUNT
      ? rankedSentences.slice(summaryCount)
      : rankedSentences;
  return {
    summary: sortInSpokenOrder(rankedSentences.slice(0, summaryCount)),
    keyPoints: sortInSpokenOrder(keyPoints),
  };
}
