import { stemmer } from 'stemmer';

import type { EmbeddingModel } from '../../engines/embedding-model';
import { extractTerms, listContentWords } from '../terms';
import type { Evidence } from './evidence';
import { measureSimilarities } from './measure-similarities';
import { HEADING_BY_KIND } from './section-headings';

/** "Pricing" reaches "discount" and "fees" at this similarity, and not "security". */
const MIN_RELATED_WORD_SIMILARITY = 0.5;

function getSearchText({ text, heading }: Evidence): string {
  return `${heading ?? ''}\n${text}`;
}

/** "Leave out the tasks" names a section, and not a word in its points. */
function isSectionName(topicTerms: string[], { kind }: Evidence): boolean {
  const sectionTerms = extractTerms(`${kind} ${HEADING_BY_KIND[kind]}`);
  return topicTerms.every((term) => sectionTerms.has(term));
}

/** Returns the candidates that mention every word of `topic`, or a word that is close to it. */
export async function filterByTopic<Candidate extends Evidence>(
  embedding: EmbeddingModel,
  topic: string,
  candidates: Candidate[],
  signal: AbortSignal,
): Promise<Candidate[]> {
  const topicWords = listContentWords(topic);
  if (topicWords.length === 0)
    return candidates.filter(({ text }) => /\d/.test(topic) && text.includes(topic));

  const vocabulary = [...new Set(listContentWords(candidates.map(getSearchText).join('\n')))];
  const alternativeTerms: string[][] = [];
  for (const word of topicWords) {
    const similarities = await measureSimilarities(embedding, word, vocabulary, signal);
    const relatedWords = vocabulary.filter(
      (_word, index) => (similarities[index] ?? 0) >= MIN_RELATED_WORD_SIMILARITY,
    );
    alternativeTerms.push([word, ...relatedWords].map(stemmer));
  }
  return candidates.filter((candidate) => {
    const terms = extractTerms(getSearchText(candidate));
    return (
      isSectionName(topicWords.map(stemmer), candidate) ||
      alternativeTerms.every((alternatives) => alternatives.some((term) => terms.has(term)))
    );
  });
}
