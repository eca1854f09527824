import { getStemPrefix } from '@saidso/core/search/stem-prefix';

import { quoteSearchTerm } from './search-sql';

/** A shorter prefix matches too many unrelated words. */
const MIN_PREFIX_LENGTH = 4;

const SUFFIXES = ['', 's', 'e', 'es', 'ed', 'ing'];

/**
 * Returns an FTS5 expression for the words that share the stem of `word`. The index itself holds
 * whole words, so that the Hub can match them while they are being typed.
 */
export function createStemExpression(word: string): string {
  const prefix = getStemPrefix(word);
  if (prefix.length >= MIN_PREFIX_LENGTH) return `${quoteSearchTerm(prefix)}*`;
  return [word, ...SUFFIXES.map((suffix) => prefix + suffix)].map(quoteSearchTerm).join(' OR ');
}
