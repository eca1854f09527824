import { deduplicateBy } from '../../text/deduplicate-by-text';
import { isContentToken } from '../../text/tag-tokens';
import { measureRelevance, type NoteLine } from './note-lines';
import { getStem } from './phrases/phrase-occurrences';

/** A line is skipped if better ones contain more than this fraction of its content words. */
const MAX_COVERED_FRACTION = 0.5;

/** Below 1, because the grade predicts a reader's choice better than the relevance does. */
const RELEVANCE_EXPONENT = 0.4;

/** Applies to a line that mentions one of the main topics. */
const TOPIC_FACTOR = 1.8;

function scoreImportance(
  { getGradeProbability, sentence, tokens }: NoteLine,
  topicStems: readonly string[],
): number {
  const isOnTopic = tokens.some((token) => topicStems.includes(getStem(token)));
  const quality = getGradeProbability('good') + getGradeProbability('highlight');
  return (
    (isOnTopic ? TOPIC_FACTOR : 1) * quality * measureRelevance(sentence) ** RELEVANCE_EXPONENT
  );
}

/**
 * Returns up to `count` important lines that do not repeat each other, the best first.
 * `minQuality` bounds the probability that a reader would keep a line.
 */
export function rankLines(
  lines: readonly NoteLine[],
  count: number,
  minQuality: number,
  topicStems: readonly string[] = [],
): NoteLine[] {
  const candidates = lines
    .filter(({ getGradeProbability }) => getGradeProbability('good') >= minQuality)
    .sort(
      (first, second) => scoreImportance(second, topicStems) - scoreImportance(first, topicStems),
    );

  const coveredLemmas = new Set<string>();
  const rankedLines: NoteLine[] = [];
  for (const line of deduplicateBy(candidates, ({ sentence }) => String(sentence.index))) {
    if (rankedLines.length >= count) break;
    const lemmas = line.tokens.filter(isContentToken).map((token) => token.lemma);
    const coveredCount = lemmas.filter((lemma) => coveredLemmas.has(lemma)).length;
    if (coveredCount > lemmas.length * MAX_COVERED_FRACTION) continue;
    rankedLines.push(line);
    for (const lemma of lemmas) coveredLemmas.add(lemma);
  }
  return rankedLines;
}
