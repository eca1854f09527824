import { STOP_WORDS } from '../../engines/glove/stop-words';
import { isNumberWord } from '../../text/number-words';
import { countWords, splitWords } from '../../text/split-words';
import type { EditedSentence } from './edited-sentence';
import { joinAnswer } from './join-answer';

const MAX_REPLY_SENTENCE_COUNT = 8;
const MIN_EXPLANATION_WORD_COUNT = 50;
const MAX_BARE_ANSWER_WORD_COUNT = 6;

const ACCEPTANCE_PATTERN =
  /^(?:yes|yeah|yep|sure|ok(?:ay)?|agreed|deal|fine|perfect|great|absolutely|good|sounds good|(?:that )?works|let's do|do it)\b/i;
const RESERVATION_PATTERN =
  /\b(?:no|not|but|if|depends|only|unless|provided|as long as)\b|n['’]t\b|\?/i;

/** Whether a reply agrees without a reservation. */
export function isAcceptance(reply: string): boolean {
  return ACCEPTANCE_PATTERN.test(reply) && !RESERVATION_PATTERN.test(reply);
}

/** Returns the next speaker's turn, if it starts soon after `sentence`. */
function listReplySentences(
  { index, speaker }: EditedSentence,
  sentences: readonly EditedSentence[],
): EditedSentence[] {
  const following = sentences.slice(index + 1, index + 1 + MAX_REPLY_SENTENCE_COUNT);
  const startIndex = following.findIndex((sentence) => sentence.speaker !== speaker);
  const replies = startIndex === -1 ? [] : following.slice(startIndex);
  const endIndex = replies.findIndex((sentence) => sentence.speaker !== replies[0]?.speaker);
  return endIndex === -1 ? replies : replies.slice(0, endIndex);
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
  if (joinAnswer(question, reply) !== undefined) return true;
  if (countWords(replies.map(({ text }) => text).join(' ')) >= MIN_EXPLANATION_WORD_COUNT)
    return true;
  if (
    countWords(reply.cleanText) > MAX_BARE_ANSWER_WORD_COUNT ||
    RESERVATION_PATTERN.test(reply.text)
  )
    return false;
  const replyWords = splitWords(reply.cleanText).map((word) => word.normal);
  const questionWords = new Set(splitWords(question.cleanText).map((word) => word.normal));
  const contentWords = replyWords.filter((word) => !STOP_WORDS.has(word));
  const answerWords = contentWords.filter((word) => isNumberWord(word) || questionWords.has(word));
  return answerWords.length > 0 && answerWords.length >= contentWords.length / 2;
}
