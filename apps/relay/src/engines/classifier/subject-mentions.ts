import { isContentToken, type Token } from '../../text/tag-tokens';
import type { TaggedSentence } from './tagged-sentence';

/** A mention at most this many sentences earlier belongs to the current discussion. */
const RECENT_SENTENCE_COUNT = 30;

/** How the conversation has used one subject of a sentence. */
export interface SubjectMentions {
  /** The earlier sentences that mention it. */
  earlierCount: number;
  /** Those of them that belong to the current discussion. */
  recentCount: number;
}

export interface SentenceWithSubjects extends TaggedSentence {
  /** An entry for each distinct noun and adjective. */
  subjects: SubjectMentions[];
}

export function isSubjectToken(token: Token): boolean {
  return isContentToken(token) && token.tag !== 'VERB' && token.tag !== 'NUM';
}

/** `sentences` are one conversation, in spoken order. */
export function countSubjectMentions<Sentence extends TaggedSentence>(
  sentences: readonly Sentence[],
): (Sentence & SentenceWithSubjects)[] {
  const indicesByLemma = new Map<string, number[]>();
  return sentences.map((sentence, index) => {
    const lemmas = new Set(sentence.tokens.filter(isSubjectToken).map((token) => token.lemma));
    const subjects: SubjectMentions[] = [];
    for (const lemma of lemmas) {
      const indices = indicesByLemma.get(lemma) ?? [];
      const recentIndices = indices
        .slice(-RECENT_SENTENCE_COUNT)
        .filter((earlierIndex) => index - earlierIndex <= RECENT_SENTENCE_COUNT);
      subjects.push({ earlierCount: indices.length, recentCount: recentIndices.length });
      indices.push(index);
      indicesByLemma.set(lemma, indices);
    }
    return { ...sentence, subjects };
  });
}
