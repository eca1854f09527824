import { isContentToken, tagTokens } from '../../text/tag-tokens';
import type { Chapter } from '../notes/note-schemas';
import { rankImportantSentences } from './rank-sentences';
import type { ScoredSentence } from './scored-sentence';
import type { Topic } from './split-topics';

/** A bare title serves a listener better than a weak description. */
const MIN_DESCRIPTION_QUALITY = 0.55;

/** Describes each topic by the best of `unusedSentences` that mentions a word of its title. */
export function composeChapters(
  topics: readonly Topic[],
  unusedSentences: ReadonlySet<ScoredSentence>,
): Chapter[] {
  return topics.map(({ title, sentences }) => {
    const titleTokens = tagTokens(title.toLowerCase()).filter(isContentToken);
    const titleLemmas = new Set(titleTokens.map(({ lemma }) => lemma));
    const candidates = sentences.filter(
      (sentence) =>
        unusedSentences.has(sentence) &&
        sentence.cleanTokens.some(({ lemma }) => titleLemmas.has(lemma)),
    );
    const [description] = rankImportantSentences(candidates, 1, MIN_DESCRIPTION_QUALITY);
    return {
      segmentIndex: sentences[0]?.segmentIndex ?? 0,
      title,
      summary: description?.cleanText ?? '',
    };
  });
}
