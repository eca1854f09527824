import type { InsightDraft } from '../drafter';
import type { NoteLine } from './note-lines';
import { rankLines } from './rank-lines';
import { createClaim } from './scored-sentence';

const MIN_QUALITY = 0.5;
const KEY_POINT_THRESHOLDS = { suggested: 0.3, confident: 0.4 };
const QUOTE_THRESHOLDS = { suggested: 0.012, confident: 0.15 };
const MIN_QUOTE_QUALITY = 0.2;
const MAX_QUOTE_TOKEN_COUNT = 28;
const MAX_QUOTE_COUNT = 3;

/** A quote stays verbatim, so it must be a whole sentence in one segment that needs no editing. */
function isVerbatim({ text, sentence }: NoteLine): boolean {
  return (
    !sentence.spansSegments && sentence.text.replaceAll('’', "'") === text && !/["“”]/.test(text)
  );
}

/** The geometric mean of the sentence's probability in its context and the line's alone. */
function scoreQuote({ sentence, getGradeProbability }: NoteLine): number {
  return Math.sqrt(sentence.getProbability('quote') * getGradeProbability('quotable'));
}

function pickQuotes(lines: readonly NoteLine[]): InsightDraft[] {
  return lines
    .filter((line) => isVerbatim(line) && line.getGradeProbability('good') >= MIN_QUOTE_QUALITY)
    .filter((line) => line.tokens.length <= MAX_QUOTE_TOKEN_COUNT)
    .filter((line) => scoreQuote(line) >= QUOTE_THRESHOLDS.suggested)
    .sort((first, second) => scoreQuote(second) - scoreQuote(first))
    .slice(0, MAX_QUOTE_COUNT)
    .map((line) => ({
      ...createClaim(line.sentence),
      kind: 'quote',
      suggested: scoreQuote(line) < QUOTE_THRESHOLDS.confident,
    }));
}

function pickFindings(lines: readonly NoteLine[], maxCount: number): InsightDraft[] {
  const candidates = lines.filter(
    ({ sentence }) => sentence.getProbability('key_point') >= KEY_POINT_THRESHOLDS.suggested,
  );
  return rankLines(candidates, maxCount, MIN_QUALITY).map(({ sentence, text }) => ({
    ...createClaim(sentence, text),
    kind: 'insight',
    suggested: sentence.getProbability('key_point') < KEY_POINT_THRESHOLDS.confident,
  }));
}

/** Returns the insights and quotes, of which only the best few are worth reading. */
export function pickHighlights(lines: readonly NoteLine[], sentenceCount: number): InsightDraft[] {
  const maxCount = Math.ceil(Math.log(sentenceCount + 1));
  return [...pickFindings(lines, maxCount), ...pickQuotes(lines)];
}
