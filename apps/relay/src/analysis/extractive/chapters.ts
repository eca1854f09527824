import { isContentToken, tagTokens } from '../../text/tag-tokens';
import type { Chapter } from '../notes/note-schemas';
import type { NoteLine } from './note-lines';
import { rankLines } from './rank-lines';
import { listTopicLines, type Topic } from './split-topics';

/** A bare title serves a listener better than a weak description. */
const MIN_DESCRIPTION_QUALITY = 0.7;

/** Describes each topic by the best of `lines` that mentions a word of its title. */
export function composeChapters(topics: readonly Topic[], lines: readonly NoteLine[]): Chapter[] {
  return topics.map((topic) => {
    const { title, sentences } = topic;
    const titleTokens = tagTokens(title.toLowerCase()).filter(isContentToken);
    const titleLemmas = new Set(titleTokens.map(({ lemma }) => lemma));
    const candidates = listTopicLines(topic, lines).filter(({ tokens }) =>
      tokens.some(({ lemma }) => titleLemmas.has(lemma)),
    );
    const [description] = rankLines(candidates, 1, MIN_DESCRIPTION_QUALITY);
    return {
      segmentIndex: sentences[0]?.segmentIndex ?? 0,
      title,
      summary: description?.text ?? '',
    };
  });
}
