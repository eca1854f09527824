import { countWords } from '../../text/split-words';
import { countDisfluencies } from './disfluencies';
import type { OutcomeKind } from './insight-thresholds';
import { isAcceptance, isAnswered } from './replies';
import type { ScoredSentence } from './scored-sentence';

/** A shorter text is still clear despite a false start or a recognition error. */
const MAX_DISFLUENT_WORD_COUNT = 22;
const MAX_WORD_COUNT = 45;

const WISH_PATTERN = /\b(?:wants?|(?:would|'d) like|hoping)\b/;
const MIN_NEED_PROBABILITY = 0.5;

function isRambling(text: string): boolean {
  return (
    countWords(text) > (countDisfluencies(text) > 0 ? MAX_DISFLUENT_WORD_COUNT : MAX_WORD_COUNT)
  );
}

/** A need that someone welcomes, as in "We want 40 seats." "Great.", also scores as a decision. */
function statesNeed({ cleanText, getProbability }: ScoredSentence): boolean {
  return WISH_PATTERN.test(cleanText) && getProbability('key_point') >= MIN_NEED_PROBABILITY;
}

/** "Shall we?" decides nothing while its speaker talks on, or another question follows. */
function awaitsReply(
  { cleanText, speaker }: ScoredSentence,
  next: ScoredSentence | undefined,
): boolean {
  if (!cleanText.endsWith('?')) return false;
  return (
    !next ||
    next.cleanText.endsWith('?') ||
    (speaker !== null && next.speaker === speaker && !isAcceptance(next.text))
  );
}

/** Whether notes could show `text` unedited. An insight that fails is only suggested. */
export function isPresentable(
  kind: OutcomeKind,
  text: string,
  sentence: ScoredSentence,
  sentences: readonly ScoredSentence[],
): boolean {
  switch (kind) {
    case 'decision':
      return (
        !statesNeed(sentence) &&
        !isRambling(text) &&
        !awaitsReply(sentence, sentences[sentence.index + 1])
      );
    // A missed task costs more than an awkward one.
    case 'followup':
      return countWords(text) <= MAX_WORD_COUNT;
    case 'question':
      return !isAnswered(sentence, sentences) && countDisfluencies(text) === 0;
  }
}
