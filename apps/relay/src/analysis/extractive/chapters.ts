import type { NotesRequest } from '@saidso/contracts/analyse';

import type { Chapter } from '../notes/note-schemas';
import { rankImportantSentences } from './rank-sentences';
import type { Topic } from './split-topics';

/** A bare title serves a listener better than a weak description. */
const MIN_DESCRIPTION_IMPORTANCE = 1;

/** Describes each topic by its best sentence that is neither in the summary nor a quote. */
export function composeChapters(
  topics: readonly Topic[],
  { summary, insights }: NotesRequest,
): Chapter[] {
  const quotes = new Set(insights.filter(({ kind }) => kind === 'quote').map(({ text }) => text));
  return topics.map(({ title, sentences }) => {
    const unusedSentences = sentences.filter(
      ({ text, cleanText }) => !summary.includes(cleanText) && !quotes.has(text),
    );
    return {
      segmentIndex: sentences[0]?.segmentIndex ?? 0,
      title,
      summary:
        rankImportantSentences(unusedSentences, 1, MIN_DESCRIPTION_IMPORTANCE)[0]?.cleanText ?? '',
    };
  });
}
