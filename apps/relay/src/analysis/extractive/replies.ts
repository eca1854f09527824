import { STOP_WORDS } from '../../engines/glove/stop-words';
import { isNumberWord } from '../../text/number-words';
import { countWords, splitWords } from '../../text/split-words';
import type { EditedSentence } from './edited-sentence';

const MAX_REPLY_SENTENCE_COUNT = 8;
const MIN_EXPLANATION_WORD_COUNT = 50;
const MAX_BARE_ANSWER_WORD_COUNT = 8;

const ACCEPTANCE_PATTERN =
  /^(?:yes|yeah|yep|sure|ok(?:ay)?|agreed|deal|fine|perfect|great|absolutely|good|sounds good|(?:that )?works|let's do|do it)\b/i;
const RESERVATION_PATTERN = /\b(?:no|not|but|if|only|unless|provided|as long as)\b|n['’]t\b|\?/i;

/** Whether a reply agrees without a reservation. */
export function isAcceptance(reply: string): boolean {
  return ACCEPTANCE_PATTERN.test(reply) && !RESERVATION_PATTERN.test(reply);
}

/** Returns the next speaker's turn, if it starts right after `sentence`. */
function listReplySentences(
  sentence: EditedSentence,
  sentences: readonly EditedSentence[],
): EditedSentence[] {
  const following = sentences.slice(
    sentence.index + 1,
    sentence.index + 1 + MAX_REPLY_SENTENCE_COUNT,
  );
  const speaker = following[0]?.speaker;
  if (speaker === sentence.speaker) return [];
  const endIndex = following.findIndex((candidate) => candidate.speaker !== speaker);
  return endIndex === -1 ? following : following.slice(0, endIndex);
}

/**
 * Recognizes the plainest answers: a long explanation, or a bare figure or choice ("Just late").
 * There are too many ways of not knowing to recognize those.
 */
export function isAnswered(
  question: EditedSentence,
  sentences: readonly EditedSentence[],
): boolean {
  const replies = listReplySentences(question, sentences);
  const [reply] = replies;
  if (!reply) return false;
  if (countWords(replies.map(({ text }) => text).join(' ')) >= MIN_EXPLANATION_WORD_COUNT)
    return true;
  if (countWords(reply.text) > MAX_BARE_ANSWER_WORD_COUNT || RESERVATION_PATTERN.test(reply.text))
    return false;
  const replyWords = splitWords(reply.cleanText).map((word) => word.normal);
  const questionWords = new Set(splitWords(question.cleanText).map((word) => word.normal));
  const contentWords = replyWords.filter((word) => !STOP_WORDS.has(word));
  return (
    contentWords.length > 0 &&
    contentWords.every((word) => isNumberWord(word) || questionWords.has(word))
  );
}
